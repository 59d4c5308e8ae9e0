import {
  formatBadgeCount,
  formatByteSize,
  formatPageCount,
  getInitials,
  joinDetails,
} from './text';

test.each([
  [1, '1 page'],
  [0, '0 pages'],
  [1200, '1,200 pages'],
])('a page count of %d is %s', (pageCount, expected) => {
  expect(formatPageCount(pageCount)).toBe(expected);
});

test('a badge count stops at 99+', () => {
  expect([99, 100].map(formatBadgeCount)).toEqual(['99', '99+']);
});

test.each([
  [1, '1 KB'],
  [220 * 1024, '220 KB'],
  [1023 * 1024, '1 MB'],
  [1_260_000, '1.2 MB'],
])('%d bytes are %s', (byteCount, expected) => {
  expect(formatByteSize(byteCount)).toBe(expected);
});

test.each([
  ['Imani N. Okafor', 'IO'],
  [' élodie ', 'É'],
  ['Alder & Finch (fax)', 'AF'],
  ['+1 415 555 0142', ''],
])('the initials of %j are %j', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

test('joining details skips empty parts', () => {
  expect(joinDetails('Harbor', '', null, '3 pages')).toBe('Harbor · 3 pages');
});
