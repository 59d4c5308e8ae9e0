import styled from 'styled-components/native';

/** A vertically centred row whose children are `$gap` points apart. */
export const Row = styled.View<{ $gap?: number; $wrap?: boolean }>`
  flex-direction: row;
  flex-wrap: ${({ $wrap }) => ($wrap ? 'wrap' : 'nowrap')};
  align-items: center;
  gap: ${({ $gap = 8 }) => $gap}px;
`;
