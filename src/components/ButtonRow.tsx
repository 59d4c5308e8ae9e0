import { Children, type ReactElement, type ReactNode } from 'react';
import styled from 'styled-components/native';
import { Row } from './Row';

const Cell = styled.View`
  flex-grow: 1;
  max-width: 100%;
`;

/** Buttons that share a row's width, and wrap when their labels do not fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return <Row $wrap>{Children.map(children, child => child && <Cell>{child}</Cell>)}</Row>;
}
