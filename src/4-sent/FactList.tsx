import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { RowGroup } from '../components/RowGroup';
import { Text } from '../components/Text';
import { useIsCompact } from '../theme/useIsCompact';
import type { Fact } from './confirmationFacts';

const LABEL_WIDTH = 84;

const FactRow = styled.View<{ $isStacked: boolean }>`
  flex-direction: ${({ $isStacked }) => ($isStacked ? 'column' : 'row')};
  column-gap: 12px;
  padding: 12px 0px;
`;

const Label = styled(Text)<{ $isStacked: boolean }>`
  ${({ $isStacked }) => !$isStacked && `width: ${LABEL_WIDTH}px;`}
`;

const Value = styled(Text)<{ $isStacked: boolean }>`
  ${({ $isStacked }) => !$isStacked && 'flex: 1 1 0%; min-width: 0px;'}
`;

/** A card of labelled values, which the user can select and copy. */
export function FactList({ facts }: { facts: Fact[] }): ReactElement {
  const isStacked = useIsCompact();
  return (
    <RowGroup>
      {facts.map(({ label, value }) => (
        <FactRow
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          $isStacked={isStacked}
        >
          <Label variant="secondary" color="textMuted" $isStacked={isStacked}>
            {label}
          </Label>
          <Value selectable $isStacked={isStacked}>
            {value}
          </Value>
        </FactRow>
      ))}
    </RowGroup>
  );
}
