// Boxes and points here are on the canvas, in points.
import { containsPoint, getCenter, measureDistance, type Box, type Point } from './geometry';

export const TOUCH_TARGET = 44;

/** The gap between a selected mark and its outline. */
export const OUTLINE_MARGIN = 4;

/** From a mark's bottom right corner to the centre of its resize handle, along each axis. */
export const HANDLE_OFFSET = 10;

/** Small, so that panning a page seldom moves a mark. */
const UNSELECTED_DRAG_TARGET = 24;

export interface DragTarget {
  index: number;
  isResizing: boolean;
}

/** Returns the index of the box at `point`, the nearest one when several overlap, or -1. */
export function findBoxIndex(boxes: Box[], point: Point, minSide: number): number {
  'worklet';
  const distances = boxes.map(box =>
    containsPoint(box, point, minSide) ? measureDistance(getCenter(box), point) : Infinity,
  );
  const minDistance = Math.min(...distances);
  return minDistance === Infinity ? -1 : distances.lastIndexOf(minDistance);
}

function isOnHandle(box: Box, point: Point): boolean {
  'worklet';
  const corner = { x: box.x + box.width, y: box.y + box.height };
  const handle = { x: corner.x + HANDLE_OFFSET, y: corner.y + HANDLE_OFFSET };
  // The handle's target would otherwise cover all of a small mark.
  const isPastCorner = point.x > corner.x || point.y > corner.y;
  return isPastCorner && measureDistance(handle, point) <= TOUCH_TARGET / 2;
}

/** Returns undefined when a drag from `point` pans the page. */
export function findDragTarget(
  boxes: Box[],
  selectedIndex: number | undefined,
  point: Point,
): DragTarget | undefined {
  'worklet';
  const selectedBox = selectedIndex === undefined ? undefined : boxes[selectedIndex];
  if (selectedIndex !== undefined && selectedBox) {
    const isResizing = isOnHandle(selectedBox, point);
    if (isResizing || containsPoint(selectedBox, point, TOUCH_TARGET)) {
      return { index: selectedIndex, isResizing };
    }
  }
  const index = findBoxIndex(boxes, point, UNSELECTED_DRAG_TARGET);
  return index === -1 ? undefined : { index, isResizing: false };
}
