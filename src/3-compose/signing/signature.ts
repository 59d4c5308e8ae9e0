import { z } from 'zod';
import { measureDistance, toFractions, type Box, type Point } from './geometry';

/** The API's limit. */
export const MAX_STROKE_COUNT = 200;

/** In all strokes together. The API allows 2,000 in each, and 100,000 in one fax. */
export const MAX_POINT_COUNT = 1000;

// Lengths on the pad, in points.
const MIN_POINT_SPACING = 1;
const MIN_INK_LENGTH = 24;

const SMOOTHING_PASS_COUNT = 3;
const FRACTION_DIGIT_COUNT = 4;

export const signatureSchema = z.object({
  /** Width divided by height. */
  aspectRatio: z.number().positive(),
  /** Each stroke is x0, y0, x1, y1… in fractions of the ink's bounds. */
  strokes: z.array(z.array(z.number().min(0).max(1)).min(2)).min(1),
});

export type Signature = z.infer<typeof signatureSchema>;

export type Stroke = Point[];

function cutCorners(stroke: Stroke): Stroke {
  'worklet';
  const innerPoints = stroke.flatMap((start, index) => {
    const end = stroke[index + 1];
    if (!end) {
      return [];
    }
    return [0.25, 0.75].map(ratio => ({
      x: start.x + (end.x - start.x) * ratio,
      y: start.y + (end.y - start.y) * ratio,
    }));
  });
  return [...stroke.slice(0, 1), ...innerPoints, ...stroke.slice(-1)];
}

/** Chaikin's algorithm. The server draws straight segments, so the curves are in the points. */
export function smoothStroke(stroke: Stroke): Stroke {
  'worklet';
  let smoothed = stroke;
  for (let pass = 0; pass < SMOOTHING_PASS_COUNT; pass++) {
    smoothed = cutCorners(smoothed);
  }
  return smoothed;
}

/** Returns SVG path data. With round caps, a stroke of one point draws a dot. */
export function toPathData(stroke: Stroke): string {
  'worklet';
  const pairs = stroke.map(({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`);
  return pairs.length === 0 ? '' : `M${pairs[0]}L${pairs.join(' ')}`;
}

/** Keeps both ends, and drops each other point that is within `spacing` of the last one kept. */
function thinStroke(stroke: Stroke, spacing: number): Stroke {
  const keptPoints: Stroke = [];
  for (const [index, point] of stroke.entries()) {
    const previous = keptPoints.at(-1);
    if (!previous || index === stroke.length - 1 || measureDistance(previous, point) >= spacing) {
      keptPoints.push(point);
    }
  }
  return keptPoints;
}

function thinToLimit(strokes: Stroke[], spacing: number): Stroke[] {
  const thinned = strokes.map(stroke => thinStroke(stroke, spacing));
  return thinned.flat().length <= MAX_POINT_COUNT ? thinned : thinToLimit(strokes, spacing * 1.25);
}

/** Returns bounds of at least `MIN_INK_LENGTH` each way, so that a straight line has an area. */
function measureBounds(points: Point[]): Box {
  function measureAxis(values: number[]): [start: number, length: number] {
    const [min, max] = [Math.min(...values), Math.max(...values)];
    const length = Math.max(max - min, MIN_INK_LENGTH);
    return [(min + max - length) / 2, length];
  }
  const [x, width] = measureAxis(points.map(point => point.x));
  const [y, height] = measureAxis(points.map(point => point.y));
  return { x, y, width, height };
}

/** Smooths the pad's strokes and crops them to their ink. Returns undefined for a mere speck. */
export function createSignature(padStrokes: Stroke[]): Signature | undefined {
  if (padStrokes.length === 0) {
    return undefined;
  }
  const strokes = thinToLimit(
    padStrokes.slice(0, MAX_STROKE_COUNT).map(smoothStroke),
    MIN_POINT_SPACING,
  );
  const bounds = measureBounds(strokes.flat());
  if (Math.max(bounds.width, bounds.height) <= MIN_INK_LENGTH) {
    return undefined;
  }
  const toCoordinates = (point: Point): number[] => {
    const { x, y } = toFractions(point, bounds);
    return [x, y].map(fraction => Math.abs(Number(fraction.toFixed(FRACTION_DIGIT_COUNT))));
  };
  return {
    aspectRatio: bounds.width / bounds.height,
    strokes: strokes.map(stroke => stroke.flatMap(toCoordinates)),
  };
}
