import styled from 'styled-components/native';

/** A column inside the side gutters, centred and limited in width on a tablet. */
export const Gutter = styled.View`
  align-self: center;
  gap: 8px;
  width: 100%;
  max-width: ${({ theme }) => theme.maxContentWidth}px;
  padding: 0px ${({ theme }) => theme.gutter}px;
`;
