import { createListEntries } from './listEntries';

const DATES = ['2020-03-02T09:00', '2020-03-02T00:00', '2020-03-01T23:59'];

test('inserts one header before each day', () => {
  const actual = createListEntries(DATES, String, String).map(entry => entry.title ?? entry.item);
  expect(actual).toEqual(['2 March 2020', DATES[0], DATES[1], '1 March 2020', DATES[2]]);
});

test('inserts no header without getDate', () => {
  expect(createListEntries(DATES, String).map(entry => entry.item)).toEqual(DATES);
});
