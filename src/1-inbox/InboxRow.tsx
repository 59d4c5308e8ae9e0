import { memo, type ReactElement } from 'react';
import styled from 'styled-components/native';
import type { Fax, SwipeAction } from '../api';
import { describeFaxAction } from '../components/faxActions/describeFaxAction';
import type { RunFaxAction } from '../components/faxActions/useFaxAction';
import { TouchableCard } from '../components/TouchableCard';
import { toggleSelection, useAppDispatch, useIsFaxSelected } from '../store';
import { InboxRowContent } from './InboxRowContent';
import { SwipeableRow, type OpenRowRef, type RowAction } from './SwipeableRow';
import { useRowSummary } from './useRowSummary';

interface InboxRowProps {
  fax: Fax;
  swipeActions: SwipeAction[];
  isSelecting: boolean;
  /** The fax is shown beside the list. */
  isOpen: boolean;
  onOpen(fax: Fax): void;
  onAction: RunFaxAction;
  openRowRef: OpenRowRef;
}

const SELECT_ACTION = { name: 'longpress', label: 'Select' };

const Container = styled(TouchableCard)<{ $isOutlined: boolean }>`
  padding: 11px;
  border-width: 1px;
  border-color: ${({ theme, $isOutlined }) => ($isOutlined ? theme.colors.accent : 'transparent')};
`;

function UnmemoizedInboxRow({
  fax,
  swipeActions,
  isSelecting,
  isOpen,
  onOpen,
  onAction,
  openRowRef,
}: InboxRowProps): ReactElement {
  const dispatch = useAppDispatch();
  const summary = useRowSummary(fax);
  const isChecked = useIsFaxSelected(fax.id);
  const actions = (isSelecting ? [] : swipeActions).flatMap((name): RowAction[] => {
    const style = describeFaxAction(name, fax);
    return style ? [{ ...style, name }] : [];
  });

  function toggleChecked(): void {
    dispatch(toggleSelection(fax.id));
  }

  function runAccessibilityAction(actionName: string): void {
    const action = actions.find(({ name }) => name === actionName);
    if (action) {
      onAction(action.name, fax);
    } else {
      toggleChecked();
    }
  }

  return (
    <SwipeableRow
      itemId={fax.id}
      actions={actions}
      onAction={name => onAction(name, fax)}
      openRowRef={openRowRef}
    >
      {isDragged => (
        <Container
          testID={`fax-row-${fax.id}`}
          role={isSelecting ? 'checkbox' : 'button'}
          aria-label={summary.accessibilityLabel}
          aria-checked={isSelecting ? isChecked : undefined}
          accessibilityActions={[
            ...actions.map(({ name, label }) => ({ name, label })),
            SELECT_ACTION,
          ]}
          onAccessibilityAction={event => runAccessibilityAction(event.nativeEvent.actionName)}
          onPress={() => !isDragged && (isSelecting ? toggleChecked() : onOpen(fax))}
          onLongPress={() => !isDragged && toggleChecked()}
          $isSelected={isSelecting ? isChecked : isOpen}
          $isOutlined={isOpen && !isSelecting}
        >
          <InboxRowContent
            fax={fax}
            summary={summary}
            isChecked={isSelecting ? isChecked : undefined}
          />
        </Container>
      )}
    </SwipeableRow>
  );
}

export const InboxRow = memo(UnmemoizedInboxRow);
