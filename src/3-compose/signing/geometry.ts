// The functions marked 'worklet' also run on the UI thread, during a gesture.

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** `x` and `y` locate the top left corner. A mark's box is in fractions of the rotated page. */
export type Box = Point & Size;

/** Resizing stops at this fraction of the page's height: about 2 mm. */
export const MIN_MARK_HEIGHT = 0.008;

export function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.max(min, Math.min(max, value));
}

export function getCenter({ x, y, width, height }: Box): Point {
  'worklet';
  return { x: x + width / 2, y: y + height / 2 };
}

export function rotateSize({ width, height }: Size, degrees: number): Size {
  return degrees % 180 === 0 ? { width, height } : { width: height, height: width };
}

/** Converts `box` from fractions of `frame` to the units of `frame`. */
export function projectBox(box: Box, frame: Box): Box {
  'worklet';
  return {
    x: frame.x + box.x * frame.width,
    y: frame.y + box.y * frame.height,
    width: box.width * frame.width,
    height: box.height * frame.height,
  };
}

/** Converts `point` from the units of `frame` to fractions of `frame`. */
export function toFractions(point: Point, frame: Box): Point {
  'worklet';
  return { x: (point.x - frame.x) / frame.width, y: (point.y - frame.y) / frame.height };
}

/** Returns the nearest box within the page that has the proportions of `box`. */
export function fitOnPage(box: Box): Box {
  'worklet';
  const excess = Math.max(1, box.width, box.height);
  const width = box.width / excess;
  const height = box.height / excess;
  return { x: clamp(box.x, 0, 1 - width), y: clamp(box.y, 0, 1 - height), width, height };
}

export function moveBox(box: Box, offset: Point): Box {
  'worklet';
  return fitOnPage({ ...box, x: box.x + offset.x, y: box.y + offset.y });
}

/** Scales `box` from its top left corner, which moves only to keep the box within the page. */
export function scaleBox(box: Box, factor: number): Box {
  'worklet';
  const boundedFactor = Math.max(factor, Math.min(1, MIN_MARK_HEIGHT / box.height));
  return fitOnPage({
    ...box,
    width: box.width * boundedFactor,
    height: box.height * boundedFactor,
  });
}

/** Returns the scale factor that brings the bottom right corner of `size` nearest to `offset` away. */
export function getCornerDragFactor({ width, height }: Size, offset: Point): number {
  'worklet';
  return 1 + (offset.x * width + offset.y * height) / (width * width + height * height);
}

/** Tests `point` against `box`, enlarged about its centre to at least `minSide` each way. */
export function containsPoint(box: Box, point: Point, minSide: number): boolean {
  'worklet';
  const center = getCenter(box);
  return (
    Math.abs(point.x - center.x) <= Math.max(box.width, minSide) / 2 &&
    Math.abs(point.y - center.y) <= Math.max(box.height, minSide) / 2
  );
}

export function measureDistance(first: Point, second: Point): number {
  'worklet';
  return Math.hypot(first.x - second.x, first.y - second.y);
}
