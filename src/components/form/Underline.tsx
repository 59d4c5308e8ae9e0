import styled from 'styled-components/native';

/** The line under an input. It thickens on focus without moving the layout. */
export const Underline = styled.View<{ $hasError: boolean; $isFocused?: boolean }>`
  flex-direction: row;
  align-items: center;
  margin-bottom: ${({ $isFocused }) => ($isFocused ? -1 : 0)}px;
  border-bottom-width: ${({ $isFocused }) => ($isFocused ? 2 : 1)}px;
  border-bottom-color: ${({ theme, $hasError }) => theme.colors[$hasError ? 'danger' : 'accent']};
`;
