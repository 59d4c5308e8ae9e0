import styled, { css } from 'styled-components/native';

export type CardStyleProps = { $isSelected?: boolean };

export const cardStyle = css<CardStyleProps>`
  padding: 12px;
  border-radius: ${({ theme }) => theme.radius}px;
  background-color: ${({ theme, $isSelected }) => theme.colors[$isSelected ? 'surfaceSelected' : 'surface']};
`;

export const Card = styled.View<CardStyleProps>`
  ${cardStyle}
`;
