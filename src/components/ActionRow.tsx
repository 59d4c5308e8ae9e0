import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import { Row } from './Row';

const Container = styled.View`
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
  children,
}: {
  content?: ReactNode;
  children: ReactNode;
}): ReactElement {
  return (
    <Container>
      <Content>{content}</Content>
      <Row $gap={16}>{children}</Row>
    </Container>
  );
}
