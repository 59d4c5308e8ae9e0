import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import { Row } from './Row';

const Container = styled.View<{ $isSpaced: boolean }>`
  padding-top: ${({ $isSpaced }) => ($isSpaced ? 8 : 0)}px;
  flex-direction: row;
  flex-wrap: wrap;
  align-items: center;
  justify-content: flex-end;
  column-gap: 12px;
  row-gap: 4px;
`;

const Content = styled.View`
  flex-grow: 1;
  max-width: 100%;
`;

/** `content` with buttons after it, which move below it when both do not fit on one line. */
export function ActionRow({
  content,
  isSpaced = false,
  children,
}: {
  content?: ReactNode;
  /** Adds a gap above, which an outlined button needs after text. */
  isSpaced?: boolean;
  children: ReactNode;
}): ReactElement {
  return (
    <Container $isSpaced={isSpaced}>
      <Content>{content}</Content>
      <Row $gap={16}>{children}</Row>
    </Container>
  );
}
