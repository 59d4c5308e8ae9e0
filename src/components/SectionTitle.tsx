import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import { Row } from './Row';
import { Text } from './Text';

type SectionTitleProps = {
  title: string;
  /** A caption at the end of the line, such as "2 of 10". */
  detail?: string;
  /** A control at the end of the line. */
  children?: ReactNode;
};

const Container = styled(Row)`
  justify-content: space-between;
  padding-top: 8px;
`;

/** Expects the 8-point gap of a `ScreenBody` or `Stack` around it. */
export function SectionTitle({ title, detail, children }: SectionTitleProps): ReactElement {
  return (
    <Container $wrap>
      <Text variant="sectionTitle" role="heading" aria-level={2}>
        {title}
      </Text>
      {detail !== undefined && <Text variant="caption">{detail}</Text>}
      {children}
    </Container>
  );
}
