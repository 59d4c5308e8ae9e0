import { formatDayAndTime, formatDayHeader, formatShortDate } from './dates';

const NOW = new Date(2027, 0, 11, 0, 30);

test.each([
  ['2027-01-11T00:00', 'Today'],
  ['2027-01-10T23:59', 'Yesterday'],
  ['2027-01-05T12:00', 'Tuesday'],
  ['2027-01-04T12:00', '4 January'],
  ['2026-12-31T12:00', '31 December 2026'],
  ['2027-01-13T12:00', '13 January'],
])('the day header of %s is %s', (date, expected) => {
  expect(formatDayHeader(date, NOW)).toBe(expected);
});

test('joins the day and the time', () => {
  expect(formatDayAndTime('2027-01-11T09:12', NOW)).toBe('Today, 9:12\u00a0AM');
});

test.each([
  [new Date(2027, 0, 11, 9, 12), false, 'Today, 9:12\u00a0AM'],
  [new Date(2027, 0, 11, 9, 12), true, '9:12\u00a0AM'],
  [new Date(2027, 0, 4, 9, 12), false, '4 Jan, 9:12\u00a0AM'],
  [new Date(2027, 0, 4, 9, 12), true, '4 Jan'],
  [new Date(2026, 11, 29, 9, 12), false, '29 Dec 2026'],
])('formatShortDate writes %s with isCompact %s as "%s"', (date, isCompact, expected) => {
  expect(formatShortDate(date, { isCompact, now: new Date(2027, 0, 11, 15) })).toBe(expected);
});
