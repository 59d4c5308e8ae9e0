import { memo, type ReactElement, type ReactNode } from 'react';
import styled from 'styled-components/native';

type ListCellProps<Item> = {
  item: Item;
  renderItem: (item: Item) => ReactNode;
  isGrouped: boolean;
  isFirst: boolean;
  isLast: boolean;
};

const Cell = styled.View<{ $hasGap: boolean }>`
  padding: 0px ${({ theme }) => theme.gutter}px ${({ $hasGap }) => ($hasGap ? 8 : 0)}px;
`;

// A segment overlaps the next by a point, because the list may place rows up to a point apart.
const GroupSegment = styled.View<{ $isFirst: boolean; $isLast: boolean }>`
  padding: ${({ $isFirst }) => ($isFirst ? 4 : 0)}px 12px ${({ $isLast }) => ($isLast ? 5 : 1)}px;
  margin-bottom: -1px;
  border-top-left-radius: ${({ theme, $isFirst }) => ($isFirst ? theme.radius : 0)}px;
  border-top-right-radius: ${({ theme, $isFirst }) => ($isFirst ? theme.radius : 0)}px;
  border-bottom-left-radius: ${({ theme, $isLast }) => ($isLast ? theme.radius : 0)}px;
  border-bottom-right-radius: ${({ theme, $isLast }) => ($isLast ? theme.radius : 0)}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

function UnmemoizedListCell<Item>({
  item,
  renderItem,
  isGrouped,
  isFirst,
  isLast,
}: ListCellProps<Item>): ReactElement {
  return (
    <Cell $hasGap={!isGrouped || isLast}>
      {isGrouped ? (
        <GroupSegment $isFirst={isFirst} $isLast={isLast}>
          {renderItem(item)}
        </GroupSegment>
      ) : (
        renderItem(item)
      )}
    </Cell>
  );
}

// `memo` drops the type parameter.
export const ListCell = memo(UnmemoizedListCell) as typeof UnmemoizedListCell;
