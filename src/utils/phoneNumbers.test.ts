import fc from 'fast-check';
import { COUNTRIES } from './countries';
import {
  changeCountry,
  formatAsYouType,
  formatPhoneNumber,
  parsePhoneNumber,
  phoneNumberSchema,
  toPhoneNumberInput,
} from './phoneNumbers';

const SEEDED = { seed: 1, numRuns: 300 };
const countryArbitrary = fc.constantFrom(...COUNTRIES.map(({ iso }) => iso));

function typeText(country, text) {
  return [...text].reduce((input, character) => formatAsYouType(input, input.text + character), {
    country,
    text: '',
  });
}

describe('parsePhoneNumber', () => {
  test.each([
    ['GB', '020 7946 0123', '+442079460123'],
    ['US', '+44 (0)20 7946 0123', '+442079460123'],
    ['US', '(+44) 20 7946 0123', '+442079460123'],
    ['GB', '001 212 555 0147', '+12125550147'],
    ['IT', '06 1234 5678', '+390612345678'],
    ['US', '1 (212) 555-0147', '+12125550147'],
    ['US', 'Fax: 212.555.0147\n', '+12125550147'],
    ['GB', '\u202a+1\u00a0212\u2011555\u20110147\u202c', '+12125550147'],
  ])('in %s, reads %j', (country, text, expected) => {
    expect(parsePhoneNumber(text, country)).toEqual({ isValid: true, e164: expected });
  });

  test.each([
    [' ', 'Enter a number'],
    ['5', 'too short'],
    ['555 0147', 'too short'],
    ['+683 4002', 'too short'],
    ['212 555 0147 99', 'too long'],
    ['+49 30 1234 5678 9012', 'too long'],
    ['+999 1234 5678', 'country code'],
    ['1-800-FLOWERS', 'digits only'],
    ['212 555 0147 x12', 'digits only'],
  ])('names the cause for %j', (text, expected) => {
    expect(parsePhoneNumber(text, 'US').message).toContain(expected);
  });

  test('returns E.164 of 8 to 15 digits or a message for any text', () => {
    const textArbitrary = fc.oneof(fc.string(), fc.stringMatching(/^\+?[\d ()-]{5,20}$/));
    fc.assert(
      fc.property(textArbitrary, countryArbitrary, (text, country) => {
        const { e164, message } = parsePhoneNumber(text, country);
        expect(e164 ?? message).toMatch(/^\+[1-9]\d{7,14}$|^[A-Z].+\.$/);
      }),
      SEEDED,
    );
  });
});

test('a stored number is unchanged by a round trip through the field', () => {
  const numberArbitrary = fc.stringMatching(
    /^\+(1[2-9]\d{2}[2-9]\d{6}|4420\d{8}|3906\d{8}|54911[2-8]\d{7}|800\d{8})$/,
  );
  fc.assert(
    fc.property(numberArbitrary, expected => {
      expect(phoneNumberSchema.parse(toPhoneNumberInput(expected))).toBe(expected);
    }),
    SEEDED,
  );
});

describe('formatAsYouType', () => {
  test('formats a national number', () => {
    expect(typeText('US', '4155550142').text).toBe('(415) 555-0142');
  });

  test('selects the country of a pasted international number', () => {
    expect(formatAsYouType({ country: 'US', text: '' }, '+442079460123').country).toBe('GB');
  });

  test('lets punctuation be deleted', () => {
    expect(formatAsYouType({ country: 'US', text: '(415)' }, '(415').text).toBe('(415');
  });

  test('keeps a pasted extension for validation to refuse', () => {
    const expected = '212 555 0147 x12';
    expect(formatAsYouType({ country: 'US', text: '' }, expected).text).toBe(expected);
  });

  test('never adds or drops a digit', () => {
    fc.assert(
      fc.property(countryArbitrary, fc.stringMatching(/^\+?\d{1,16}$/), (country, expected) => {
        expect(typeText(country, expected).text.replace(/[^\d+]/g, '')).toBe(expected);
      }),
      SEEDED,
    );
  });
});

test('choosing a country replaces a typed country code', () => {
  const actual = changeCountry({ country: 'GB', text: '+44 20 7946 0123' }, 'IE');
  expect(actual).toEqual({ country: 'IE', text: '2079460123' });
});

test('a displayed number has no breaking space', () => {
  expect(formatPhoneNumber('+14155550142')).toBe('+1\u00a0415\u00a0555\u00a00142');
});

test('a caller ID that is not a number is displayed unchanged', () => {
  expect(formatPhoneNumber('anonymous')).toBe('anonymous');
});
