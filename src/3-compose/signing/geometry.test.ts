import fc from 'fast-check';
import { getCornerDragFactor, MIN_MARK_HEIGHT, moveBox, scaleBox } from './geometry';
import { createSignatureMark, createTextMark, createTickMark } from './marks';

const BOX = { x: 0.25, y: 0.5, width: 0.25, height: 0.125 };

const between = (min, max) => fc.double({ min, max, noNaN: true });
const point = fc.record({ x: between(-2, 2), y: between(-2, 2) });
const pageSize = fc.record({ width: between(100, 8000), height: between(100, 8000) });
const mark = fc.oneof(
  fc.tuple(point, pageSize).map(([center, size]) => createTickMark(center, size)),
  fc
    .tuple(between(0.25, 200), point, pageSize)
    .map(([emWidth, start, size]) => createTextMark({ text: 'a', emWidth }, start, size)),
  fc
    .tuple(between(0.05, 20), point, pageSize)
    .map(([aspectRatio, center, size]) =>
      createSignatureMark({ aspectRatio, strokes: [[0, 0]] }, center, size),
    ),
);

test('a mark stays within the page, in proportion, through any moves and resizes', () => {
  fc.assert(
    fc.property(mark, fc.array(fc.oneof(point, between(-5, 50))), (placed, changes) => {
      const actual = changes.reduce(
        (box, change) =>
          typeof change === 'number' ? scaleBox(box, change) : moveBox(box, change),
        placed,
      );

      expect(Math.min(actual.x, actual.y)).toBeGreaterThanOrEqual(0);
      expect(Math.min(actual.width, actual.height)).toBeGreaterThan(0);
      expect(Math.max(actual.x + actual.width, actual.y + actual.height)).toBeLessThanOrEqual(1);
      expect(actual.width / actual.height / (placed.width / placed.height)).toBeCloseTo(1, 6);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('a move stops at the edge of the page', () => {
  expect(moveBox(BOX, { x: 1, y: -1 })).toEqual({ ...BOX, x: 0.75, y: 0 });
});

test('a resize keeps the top left corner', () => {
  expect(scaleBox(BOX, 2)).toEqual({ ...BOX, width: 0.5, height: 0.25 });
});

test('a resize stops at the minimum height', () => {
  expect(scaleBox(BOX, 0).height).toBeCloseTo(MIN_MARK_HEIGHT, 6);
});

test('dragging the corner by the size of the box doubles it', () => {
  expect(getCornerDragFactor({ width: 80, height: 20 }, { x: 80, y: 20 })).toBe(2);
});
