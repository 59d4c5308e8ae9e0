import fc from 'fast-check';
import { createContactIndex } from './contactIndex';

const US_NUMBER = '+14155550100';

function createContact(number) {
  return { id: number, name: 'Imani', organisation: '', numbers: [{ label: 'fax', number }] };
}

function findSavedNumber(savedNumbers, e164, homeNumber = US_NUMBER) {
  return createContactIndex(savedNumbers.map(createContact), homeNumber).findContact(e164)?.id;
}

test.each([
  ['a national spelling', '(212) 555-0147', '+12125550147', US_NUMBER],
  ['a number with an extension', '212-555-0147 ext. 12', '+12125550147', US_NUMBER],
  ['the last 9 digits of a foreign national spelling', '020 7946 0123', '+442079460123', US_NUMBER],
  [
    'the full form of a number with fewer than 9 digits',
    '32 12 34 56',
    '+4532123456',
    '+4533000000',
  ],
])('matches %s', (_, expected, e164, homeNumber) => {
  expect(findSavedNumber([expected], e164, homeNumber)).toBe(expected);
});

test.each([
  ['a valid, different international number', '+1 312 555 0147'],
  ['a valid, different national number', '(312) 555-0147'],
  ['a number without its area code', '555-0147'],
  ['an empty number', ''],
])('does not match %s', (_, savedNumber) => {
  expect(findSavedNumber([savedNumber], '+12125550147')).toBeUndefined();
});

test('prefers a full match to a match of the last 9 digits', () => {
  expect(findSavedNumber(['020 7946 0123', '+44 20 7946 0123'], '+442079460123')).toBe(
    '+44 20 7946 0123',
  );
});

test('an unknown sender matches no contact', () => {
  expect(findSavedNumber(['', 'none'], '')).toBeUndefined();
});

test('punctuation never prevents a match', () => {
  const separatorArbitrary = fc.constantFrom('', ' ', '-', '.', '\u00a0', '\u2011');
  fc.assert(
    fc.property(fc.stringMatching(/^[2-9]\d{9}$/), separatorArbitrary, (digits, separator) => {
      const expected = [...digits].join(separator);
      expect(findSavedNumber([expected], `+1${digits}`)).toBe(expected);
    }),
    { seed: 1 },
  );
});
