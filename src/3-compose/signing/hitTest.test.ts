import { findBoxIndex, findDragTarget } from './hitTest';

const TICK = { x: 100, y: 100, width: 10, height: 10 };

test('a tap between two small marks selects the nearer', () => {
  expect(findBoxIndex([TICK, { ...TICK, x: 120 }], { x: 113, y: 105 }, 44)).toBe(0);
});

test('a drag inside a small selected mark moves it', () => {
  expect(findDragTarget([TICK], 0, { x: 109, y: 109 })).toEqual({ index: 0, isResizing: false });
});

test('a drag on the handle resizes the selected mark', () => {
  expect(findDragTarget([TICK], 0, { x: 125, y: 125 })).toEqual({ index: 0, isResizing: true });
});

test('an unselected mark has no handle', () => {
  expect(findDragTarget([TICK], undefined, { x: 125, y: 125 })).toBeUndefined();
});
