import type { ReactElement } from 'react';
import { useReorderableDrag } from 'react-native-reorderable-list';
import styled from 'styled-components/native';
import type { SwipeAction } from '../../api';
import { Card } from '../../components/Card';
import { Fill } from '../../components/Fill';
import { GroupRow } from '../../components/GroupRow';
import { Icon } from '../../components/Icon';
import { Gutter } from '../../components/screen/Gutter';
import { usePickOption } from '../../components/sheet/usePickOption';
import { SWIPE_ACTION_STYLES } from '../../components/swipeActions';
import { RemoveButton } from '../common/RemoveButton';
import { ActionIcon } from './ActionIcon';

interface ChosenActionRowProps {
  action: SwipeAction;
  index: number;
  actionCount: number;
  onMove(toIndex: number): void;
  onRemove(): void;
}

const Container = styled(Card)`
  flex-direction: row;
  align-items: center;
  margin-bottom: 4px;
  padding: 0px 12px 0px 0px;
`;

const Handle = styled.Pressable`
  align-items: center;
  align-self: stretch;
  justify-content: center;
  width: ${({ theme }) => theme.touchTarget}px;
`;

/** Dragging the handle reorders the row. Pressing the row does the same without a gesture. */
export function ChosenActionRow({
  action,
  index,
  actionCount,
  onMove,
  onRemove,
}: ChosenActionRowProps): ReactElement {
  const startDrag = useReorderableDrag();
  const pickOption = usePickOption();
  const { label } = SWIPE_ACTION_STYLES[action];

  async function pickPosition(): Promise<void> {
    const toIndex = await pickOption({
      title: label,
      options: [
        { value: index - 1, label: 'Move up', icon: 'arrow-up', isDisabled: index === 0 },
        {
          value: index + 1,
          label: 'Move down',
          icon: 'arrow-down',
          isDisabled: index === actionCount - 1,
        },
      ],
    });
    if (toIndex !== undefined) {
      onMove(toIndex);
    }
  }

  return (
    <Gutter>
      <Container>
        <Handle aria-hidden tabIndex={-1} testID={`drag-handle-${action}`} onPressIn={startDrag}>
          <Icon name="reorder-three-outline" size={24} color="textMuted" />
        </Handle>
        <Fill>
          <GroupRow
            aria-label={`Move ${label}, ${index + 1} of ${actionCount}`}
            label={label}
            leading={<ActionIcon action={action} />}
            hasChevron={false}
            onPress={pickPosition}
          />
        </Fill>
        <RemoveButton name={label} onPress={onRemove} />
      </Container>
    </Gutter>
  );
}
