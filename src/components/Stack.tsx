import styled from 'styled-components/native';

/** A column whose children are `$gap` points apart. */
export const Stack = styled.View<{ $gap?: number }>`
  gap: ${({ $gap = 8 }) => $gap}px;
`;
