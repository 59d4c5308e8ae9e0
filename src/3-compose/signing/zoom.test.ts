import { toFractions } from './geometry';
import { FITTED_ZOOM, getPageFrame, panPage, scalePage } from './zoom';

const LAYOUT = {
  pageSize: { width: 1000, height: 2000 },
  area: { x: 0, y: 0, width: 400, height: 400 },
};

test('a fitted page is centred in its area', () => {
  expect(getPageFrame(FITTED_ZOOM, LAYOUT)).toEqual({ x: 100, y: 0, width: 200, height: 400 });
});

test('a pinch keeps the part of the page between the fingers in position', () => {
  const focus = { x: 180, y: 300 };
  const expected = toFractions(focus, getPageFrame(FITTED_ZOOM, LAYOUT));

  const actual = toFractions(focus, getPageFrame(scalePage(FITTED_ZOOM, LAYOUT, 4, focus), LAYOUT));

  expect(actual).toEqual({ x: expect.closeTo(expected.x), y: expect.closeTo(expected.y) });
});

test('panning stops at the edge of the page', () => {
  const actual = panPage({ ...FITTED_ZOOM, scale: 4 }, LAYOUT, { x: 5000, y: 5000 });

  expect(getPageFrame(actual, LAYOUT)).toMatchObject({ x: 0, y: 0 });
});
