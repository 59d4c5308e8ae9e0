import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { FilterButton } from '../FilterButton';
import { Sheet } from '../sheet/Sheet';

interface PageNumberSheetProps {
  pageNumber: number;
  pageCount: number;
  onSelect(pageNumber: number): void;
  onClose(): void;
}

const Grid = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  column-gap: 8px;
`;

const Cell = styled.View`
  min-width: 52px;
`;

export function PageNumberSheet({
  pageNumber,
  pageCount,
  onSelect,
  onClose,
}: PageNumberSheetProps): ReactElement {
  const pageNumbers = Array.from({ length: pageCount }, (_, index) => index + 1);
  return (
    <Sheet isOpen title="Go to page" onClose={onClose}>
      <Grid role="radiogroup" aria-label="Page">
        {pageNumbers.map(option => (
          <Cell key={option}>
            <FilterButton
              role="radio"
              label={String(option)}
              aria-checked={option === pageNumber}
              isSelected={option === pageNumber}
              onPress={() => onSelect(option)}
            />
          </Cell>
        ))}
      </Grid>
    </Sheet>
  );
}
