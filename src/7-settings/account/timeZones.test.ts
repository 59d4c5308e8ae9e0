import { searchTimeZones } from './timeZones';

test.each([
  ['los ang', 'America/Los_Angeles'],
  ['Japan', 'Asia/Tokyo'],
  ['são paulo', 'America/Sao_Paulo'],
  ['europe/lon', 'Europe/London'],
])('"%s" finds %s', (query, expected) => {
  expect(searchTimeZones(query, []).map(({ id }) => id)).toEqual([expected]);
});

test('lists a pinned zone first and once, even when it is not bundled', () => {
  const actual = searchTimeZones('', ['Asia/Calcutta', 'Asia/Tokyo']).map(({ id }) => id);

  expect(actual.slice(0, 3)).toEqual(['Asia/Calcutta', 'Asia/Tokyo', 'UTC']);
  expect(new Set(actual).size).toBe(actual.length);
});
