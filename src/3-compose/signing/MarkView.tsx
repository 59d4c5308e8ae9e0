import type { ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import Svg from 'react-native-svg';
import styled from 'styled-components/native';
import type { Mark } from '../../api';
import { moveBox, projectBox, scaleBox, type Box, type Size } from './geometry';
import { HANDLE_OFFSET, OUTLINE_MARGIN } from './hitTest';
import { getPixelBox, MarkInk, MAX_PEN_RADIUS } from './MarkInk';
import { describeMark } from './marks';
import type { DraggedBox } from './useCanvasGesture';

const HANDLE_SIZE = 18;
const MOVE_STEP = 0.01;
export const RESIZE_STEP = 1.15;

const BOX_ACTIONS: { name: string; label: string; changeBox(box: Box): Box }[] = [
  { name: 'moveLeft', label: 'Move left', changeBox: box => moveBox(box, { x: -MOVE_STEP, y: 0 }) },
  {
    name: 'moveRight',
    label: 'Move right',
    changeBox: box => moveBox(box, { x: MOVE_STEP, y: 0 }),
  },
  { name: 'moveUp', label: 'Move up', changeBox: box => moveBox(box, { x: 0, y: -MOVE_STEP }) },
  { name: 'moveDown', label: 'Move down', changeBox: box => moveBox(box, { x: 0, y: MOVE_STEP }) },
  { name: 'enlarge', label: 'Make larger', changeBox: box => scaleBox(box, RESIZE_STEP) },
  { name: 'shrink', label: 'Make smaller', changeBox: box => scaleBox(box, 1 / RESIZE_STEP) },
];

const ACCESSIBILITY_ACTIONS = [
  { name: 'activate' },
  ...BOX_ACTIONS.map(({ name, label }) => ({ name, label })),
];

interface MarkViewProps {
  mark: Mark;
  index: number;
  isSelected: boolean;
  /** Of the rotated page, in pixels. */
  pageSize: Size;
  pageFrame: DerivedValue<Box>;
  draggedBox: DerivedValue<DraggedBox | undefined>;
  onSelect(index: number): void;
  onBoxChange(index: number, box: Box): void;
}

const Outline = styled.View`
  position: absolute;
  inset: ${-OUTLINE_MARGIN}px;
  border-width: 1.5px;
  border-radius: 3px;
  border-color: ${({ theme }) => theme.colors.solidBlue};
`;

const Handle = styled.View`
  position: absolute;
  right: ${-HANDLE_OFFSET - HANDLE_SIZE / 2}px;
  bottom: ${-HANDLE_OFFSET - HANDLE_SIZE / 2}px;
  width: ${HANDLE_SIZE}px;
  height: ${HANDLE_SIZE}px;
  border-width: 2px;
  border-radius: ${HANDLE_SIZE / 2}px;
  border-color: ${({ theme }) => theme.colors.paper};
  background-color: ${({ theme }) => theme.colors.solidBlue};
`;

/** Fills its parent's box, with a margin for the ink that a pen leaves outside the box. */
function Ink({ mark, pageSize }: Pick<MarkViewProps, 'mark' | 'pageSize'>): ReactElement {
  const { x, y, width, height } = getPixelBox(mark, pageSize);
  const margin = MAX_PEN_RADIUS;
  const horizontalInset = `${(-100 * margin) / width}%` as const;
  const verticalInset = `${(-100 * margin) / height}%` as const;
  const insets: ViewStyle = {
    left: horizontalInset,
    right: horizontalInset,
    top: verticalInset,
    bottom: verticalInset,
  };
  const viewBox = [x - margin, y - margin, width + 2 * margin, height + 2 * margin].join(' ');
  return (
    <View aria-hidden style={[styles.positioned, insets]}>
      <Svg width="100%" height="100%" viewBox={viewBox}>
        <MarkInk mark={mark} pageSize={pageSize} />
      </Svg>
    </View>
  );
}

/** Is laid out at its zoomed size, because a scale transform would blur the ink and the handle. */
export function MarkView({
  mark,
  index,
  isSelected,
  pageSize,
  pageFrame,
  draggedBox,
  onSelect,
  onBoxChange,
}: MarkViewProps): ReactElement {
  const { x, y, width, height } = mark;
  const frameStyle = useAnimatedStyle(() => {
    const drag = draggedBox.get();
    const box = drag?.index === index ? drag.box : { x, y, width, height };
    const frame = projectBox(box, pageFrame.get());
    return {
      width: frame.width,
      height: frame.height,
      transform: [{ translateX: frame.x }, { translateY: frame.y }],
    };
  });

  function handleAction({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    const action = BOX_ACTIONS.find(({ name }) => name === actionName);
    if (action) {
      onBoxChange(index, action.changeBox(mark));
    } else {
      onSelect(index);
    }
  }

  const position = `${Math.round(100 * x)}% across, ${Math.round(100 * y)}% down`;
  return (
    <Animated.View
      accessible
      role="button"
      aria-label={`${describeMark(mark)}, ${position}${isSelected ? ', selected' : ''}`}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAction}
      style={[styles.positioned, frameStyle]}
    >
      <Ink mark={mark} pageSize={pageSize} />
      {isSelected && (
        <>
          <Outline />
          <Handle testID="resize-handle" />
        </>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ positioned: { position: 'absolute' } });
