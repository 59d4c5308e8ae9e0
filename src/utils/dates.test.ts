import { formatDayAndTime, formatDayHeader } from './dates';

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
