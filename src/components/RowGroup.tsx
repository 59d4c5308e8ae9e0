import { Children, type ReactElement, type ReactNode } from 'react';
import styled from 'styled-components/native';
import { Card } from './Card';
import { Divider } from './Divider';

const Container = styled(Card)`
  padding: 0px 12px;
`;

/** A card of `GroupRow`s and `SwitchRow`s with a divider between each pair of direct children. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Container>
      {Children.map(Children.toArray(children), (child, index) => (
        <>
          {index > 0 && <Divider />}
          {child}
        </>
      ))}
    </Container>
  );
}
