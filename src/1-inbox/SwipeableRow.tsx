import {
  type ReactElement,
  type ReactNode,
  type RefObject,
  useEffect,
  useRef,
  useState,
} from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import styled, { useTheme } from 'styled-components/native';
import type { SwipeAction } from '../api';
import { Icon } from '../components/Icon';
import type { SwipeActionStyle } from '../components/swipeActions';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import type { ColorName } from '../theme/colors';

const BUTTON_WIDTH = 64;

export type RowAction = SwipeActionStyle & { name: SwipeAction };

/** Shared by a list's rows, so that opening one closes the other. */
export type OpenRowRef = RefObject<SwipeableMethods | null>;

interface SwipeableRowProps {
  /** The row closes when it is recycled for another item. */
  itemId: string;
  actions: RowAction[];
  onAction(name: SwipeAction): void;
  openRowRef: OpenRowRef;
  /** `isDragged` is true when the latest touch opens or closes the row, and so is not a press. */
  children(isDragged: boolean): ReactNode;
}

const Buttons = styled.View<{ $count: number }>`
  flex-direction: row;
  width: ${({ $count }) => $count * BUTTON_WIDTH}px;
`;

const ActionButton = styled(Touchable)<{ $fill: ColorName }>`
  flex: 1 1 0%;
  align-items: center;
  justify-content: center;
  gap: 4px;
  background-color: ${({ theme, $fill }) => theme.colors[$fill]};
`;

export function SwipeableRow({
  itemId,
  actions,
  onAction,
  openRowRef,
  children,
}: SwipeableRowProps): ReactElement {
  const { colors, radius } = useTheme();
  const rowRef = useRef<SwipeableMethods>(null);
  const [swipedItemId, setSwipedItemId] = useState<string>();
  const [isDragged, setIsDragged] = useState(false);
  const isEnabled = actions.length > 0;
  const isSwiped = isEnabled && swipedItemId === itemId;

  useEffect(() => {
    if (swipedItemId !== undefined && !isSwiped) {
      // `reset` skips the animation, and only `close` disables the row's tap-to-close gesture.
      rowRef.current?.reset();
      rowRef.current?.close();
      setSwipedItemId(undefined);
    }
  }, [swipedItemId, isSwiped]);

  function startSwipe(): void {
    if (openRowRef.current !== rowRef.current) {
      openRowRef.current?.close();
    }
    openRowRef.current = rowRef.current;
    setSwipedItemId(itemId);
    setIsDragged(true);
  }

  function endSwipe(): void {
    setSwipedItemId(undefined);
    setIsDragged(false);
  }

  function observeTouchStart(): boolean {
    if (isSwiped) {
      rowRef.current?.close();
    }
    setIsDragged(isSwiped);
    return false;
  }

  function runAction(name: SwipeAction): void {
    rowRef.current?.close();
    onAction(name);
  }

  // A closed row mounts no buttons: they would slow scrolling, and be read by a screen reader.
  function renderButtons(): ReactElement {
    return (
      <Buttons $count={actions.length}>
        {isSwiped &&
          actions.map(({ name, label, shortLabel, icon, fill }) => (
            <ActionButton
              key={name}
              aria-label={label}
              $fill={fill}
              onPress={() => runAction(name)}
            >
              <Icon name={icon} size={22} color="onPrimary" />
              <Text variant="chip" color="onPrimary" align="center" maxFontSizeMultiplier={1.3}>
                {shortLabel}
              </Text>
            </ActionButton>
          ))}
      </Buttons>
    );
  }

  return (
    <Swipeable
      ref={rowRef}
      enabled={isEnabled}
      overshootRight={false}
      rightThreshold={BUTTON_WIDTH / 2}
      renderRightActions={renderButtons}
      onSwipeableOpenStartDrag={startSwipe}
      onSwipeableClose={endSwipe}
      containerStyle={{ borderRadius: radius }}
      childrenContainerStyle={{ backgroundColor: colors.surface }}
    >
      <View onStartShouldSetResponderCapture={observeTouchStart}>{children(isDragged)}</View>
    </Swipeable>
  );
}
