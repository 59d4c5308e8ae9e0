import { clamp, getCenter, toFractions, type Box, type Point, type Size } from './geometry';

export const MAX_ZOOM_SCALE = 6;

/** `x` and `y` are the point at the centre of the view, in fractions of the page. */
export type Zoom = { scale: number; x: number; y: number };

export const FITTED_ZOOM: Zoom = { scale: 1, x: 0.5, y: 0.5 };

export interface PageLayout {
  /** Of the rotated page. Only its proportions matter. */
  pageSize: Size;
  /** The part of the canvas, in points, that the page fits at scale 1. */
  area: Box;
}

/** Centres a page that is shorter than the area, and leaves no gap beside a longer one. */
function clampCenter(fraction: number, pageLength: number, areaLength: number): number {
  'worklet';
  const margin = Math.min(0.5, areaLength / pageLength / 2);
  return clamp(fraction, margin, 1 - margin);
}

/** Returns where the page is on the canvas, in points. */
export function getPageFrame(zoom: Zoom, { pageSize, area }: PageLayout): Box {
  'worklet';
  const scale = zoom.scale * Math.min(area.width / pageSize.width, area.height / pageSize.height);
  const width = pageSize.width * scale;
  const height = pageSize.height * scale;
  const center = getCenter(area);
  return {
    x: center.x - clampCenter(zoom.x, width, area.width) * width,
    y: center.y - clampCenter(zoom.y, height, area.height) * height,
    width,
    height,
  };
}

/** Moves the page by `offset` points. */
export function panPage(zoom: Zoom, layout: PageLayout, offset: Point): Zoom {
  'worklet';
  const frame = getPageFrame(zoom, layout);
  const movedFrame = { ...frame, x: frame.x + offset.x, y: frame.y + offset.y };
  return { scale: zoom.scale, ...toFractions(getCenter(layout.area), movedFrame) };
}

/** Multiplies the scale by `factor`, keeping the part of the page under `focus` where it is. */
export function scalePage(zoom: Zoom, layout: PageLayout, factor: number, focus: Point): Zoom {
  'worklet';
  const scale = clamp(zoom.scale * factor, 1, MAX_ZOOM_SCALE);
  const frame = getPageFrame(zoom, layout);
  const anchor = toFractions(focus, frame);
  const center = toFractions(getCenter(layout.area), frame);
  return {
    scale,
    x: anchor.x + ((center.x - anchor.x) * zoom.scale) / scale,
    y: anchor.y + ((center.y - anchor.y) * zoom.scale) / scale,
  };
}
