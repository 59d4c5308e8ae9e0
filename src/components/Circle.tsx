import styled from 'styled-components/native';

/** A grey disc that centres an icon or initials. */
export const Circle = styled.View<{ $size: number }>`
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  align-items: center;
  justify-content: center;
  border-radius: ${({ $size }) => $size / 2}px;
  background-color: ${({ theme }) => theme.colors.surfaceRaised};
`;
