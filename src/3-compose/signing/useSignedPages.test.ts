import { resolvePages } from './useSignedPages';

const FAX = {
  pages: 2,
  pageRotations: [
    { pageNumber: 1, degrees: 90 },
    { pageNumber: 2, degrees: 180 },
  ],
};

test("every page goes back by default, in the team's rotation", () => {
  expect(resolvePages(FAX, undefined)).toEqual([
    { pageNumber: 1, rotation: 90, marks: [] },
    { pageNumber: 2, rotation: 180, marks: [] },
  ]);
});

test("a teammate's rotation turns only the pages without marks", () => {
  const actual = resolvePages(FAX, [
    { pageNumber: 1, rotation: 0, marks: [{ kind: 'tick' }] },
    { pageNumber: 2, rotation: 0, marks: [] },
  ]);

  expect(actual.map(({ rotation }) => rotation)).toEqual([0, 180]);
});
