import { getCountryCallingCode } from 'libphonenumber-js';
import { COUNTRIES, searchCountries } from './countries';

function searchIsos(query, favouriteIsos) {
  return searchCountries(query, favouriteIsos).map(({ iso }) => iso);
}

test('lists 240 distinct countries', () => {
  expect(new Set(COUNTRIES.map(({ iso }) => iso)).size).toBe(240);
});

test('every dial code agrees with libphonenumber', () => {
  const expected = COUNTRIES.map(({ iso }) => `+${getCountryCallingCode(iso)}`);
  expect(COUNTRIES.map(({ dialCode }) => dialCode)).toEqual(expected);
});

test('lists favourites first, in their order, and once', () => {
  expect(searchIsos('+44', ['JE', 'GB'])).toEqual(['JE', 'GB', 'GG', 'IM']);
});

test.each([
  ["COTE D'IV", ['CI']],
  ['353', ['IE']],
  ['.*', []],
])('searches for %j', (query, expected) => {
  expect(searchIsos(query)).toEqual(expected);
});
