import { useEffect } from 'react';
import {
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
  type ComposedGesture,
} from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Mark } from '../../api';
import {
  getCornerDragFactor,
  moveBox,
  projectBox,
  scaleBox,
  toFractions,
  containsPoint,
  type Box,
  type Point,
} from './geometry';
import { findBoxIndex, findDragTarget, TOUCH_TARGET, type DragTarget } from './hitTest';
import { getPageFrame, panPage, scalePage, type PageLayout, type Zoom } from './zoom';

// In points.
const MIN_DRAG_DISTANCE = 6;
const MIN_SWIPE_DISTANCE = 60;

/** Where a mark is during a drag, before the draft has the change. */
export interface DraggedBox {
  index: number;
  box: Box;
}

export interface CanvasInteraction {
  marks: Mark[];
  selectedIndex: number | undefined;
  /** A tap adds a mark, so only a direct hit selects one. */
  isPlacing: boolean;
  onSelect(index: number | undefined): void;
  onBoxChange(index: number, box: Box): void;
  /** `point` is in fractions of the page. */
  onTapPage(point: Point): void;
  /** `step` is 1 for the next page, and -1 for the previous one. */
  onSwipe(step: number): void;
}

function applyDrag(box: Box, { isResizing }: DragTarget, offset: Point, pageFrame: Box): Box {
  'worklet';
  return isResizing
    ? scaleBox(box, getCornerDragFactor(projectBox(box, pageFrame), offset))
    : moveBox(box, { x: offset.x / pageFrame.width, y: offset.y / pageFrame.height });
}

/** One gesture serves the page and its marks, since marks are often smaller than a fingertip. */
export function useCanvasGesture(
  zoom: SharedValue<Zoom>,
  layout: PageLayout,
  interaction: CanvasInteraction,
): { gesture: ComposedGesture; draggedBox: SharedValue<DraggedBox | undefined> } {
  const { marks, selectedIndex, isPlacing, onSelect, onBoxChange, onTapPage, onSwipe } =
    interaction;
  const boxes = marks.map(({ x, y, width, height }) => ({ x, y, width, height }));
  const dragOrigin = useSharedValue<Point>({ x: 0, y: 0 });
  const dragTarget = useSharedValue<DragTarget | undefined>(undefined);
  const draggedBox = useSharedValue<DraggedBox | undefined>(undefined);
  const isSwipe = useSharedValue(false);

  // A dropped mark stays at its dragged position until the draft has that position.
  useEffect(() => draggedBox.set(undefined), [draggedBox, marks]);

  function getMarkFrames(): Box[] {
    'worklet';
    const pageFrame = getPageFrame(zoom.get(), layout);
    return boxes.map(box => projectBox(box, pageFrame));
  }

  const tap = useTapGesture({
    onActivate: ({ x, y }) => {
      const pageFrame = getPageFrame(zoom.get(), layout);
      const index = findBoxIndex(getMarkFrames(), { x, y }, isPlacing ? 0 : TOUCH_TARGET);
      if (index !== -1) {
        scheduleOnRN(onSelect, index);
      } else if (isPlacing && containsPoint(pageFrame, { x, y }, 0)) {
        scheduleOnRN(onTapPage, toFractions({ x, y }, pageFrame));
      } else {
        scheduleOnRN(onSelect, undefined);
      }
    },
  });

  const pan = usePanGesture({
    minDistance: MIN_DRAG_DISTANCE,
    averageTouches: true,
    onBegin: ({ x, y }) => {
      const target = findDragTarget(getMarkFrames(), selectedIndex, { x, y });
      dragOrigin.set({ x, y });
      dragTarget.set(target);
      isSwipe.set(target === undefined && zoom.get().scale === 1);
    },
    onUpdate: ({ x, y, changeX, changeY, numberOfPointers }) => {
      if (numberOfPointers > 1) {
        dragTarget.set(undefined);
        draggedBox.set(undefined);
        isSwipe.set(false);
      }
      const target = dragTarget.get();
      const box = target && boxes[target.index];
      if (target && box) {
        const offset = { x: x - dragOrigin.get().x, y: y - dragOrigin.get().y };
        const pageFrame = getPageFrame(zoom.get(), layout);
        draggedBox.set({ index: target.index, box: applyDrag(box, target, offset, pageFrame) });
      } else {
        zoom.set(panPage(zoom.get(), layout, { x: changeX, y: changeY }));
      }
    },
    onDeactivate: ({ translationX, translationY }) => {
      const drag = draggedBox.get();
      const minSwipeDistance = Math.max(MIN_SWIPE_DISTANCE, Math.abs(translationY));
      if (drag) {
        scheduleOnRN(onBoxChange, drag.index, drag.box);
      } else if (isSwipe.get() && Math.abs(translationX) > minSwipeDistance) {
        scheduleOnRN(onSwipe, -Math.sign(translationX));
      }
    },
  });

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      zoom.set(scalePage(zoom.get(), layout, scaleChange, { x: focalX, y: focalY }));
    },
  });

  const gesture = useCompetingGestures(useSimultaneousGestures(pan, pinch), tap);
  return { gesture, draggedBox };
}
