import { createSignatureMark, createTextMark, findLimitMessage, FONT_SCALE } from './marks';

const PORTRAIT = { width: 1728, height: 2200 };
const LANDSCAPE = { width: 2200, height: 1728 };
const CENTER = { x: 0.5, y: 0.5 };
const TICK = { kind: 'tick', x: 0, y: 0, width: 0.1, height: 0.1 };

function createPages(pageCount, marks) {
  return Array.from({ length: pageCount }, (_, index) => ({
    pageNumber: index + 1,
    rotation: 0,
    marks,
  }));
}

test.each([PORTRAIT, LANDSCAPE])('a signature keeps its proportions on %j', pageSize => {
  const actual = createSignatureMark({ aspectRatio: 4, strokes: [[0, 0]] }, CENTER, pageSize);

  expect((actual.width * pageSize.width) / (actual.height * pageSize.height)).toBeCloseTo(4, 6);
});

test.each([5, 150])('text of %d em fits its box, so the server does not shrink it', emWidth => {
  const actual = createTextMark({ text: 'a', emWidth }, CENTER, PORTRAIT);

  const textWidth = emWidth * FONT_SCALE * actual.height * PORTRAIT.height;
  expect(actual.width * PORTRAIT.width).toBeGreaterThan(textWidth);
});

test('a page holds 100 marks and no more', () => {
  expect(findLimitMessage(createPages(1, Array(100).fill(TICK)))).toBeUndefined();
  expect(findLimitMessage(createPages(1, Array(101).fill(TICK)))).toMatch('at most 100 marks');
});

test('a fax holds 200,000 signature coordinates and no more', () => {
  const signature = { ...TICK, kind: 'signature', strokes: [Array(2000).fill(0)] };

  expect(findLimitMessage(createPages(100, [signature]))).toBeUndefined();
  expect(findLimitMessage(createPages(101, [signature]))).toMatch('any more marks');
});
