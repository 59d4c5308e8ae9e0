import fc from 'fast-check';
import { parseLink } from './parseLink';

const FAX_ID = '0b0e6c52-7d5b-4a8e-9f3c-2f4f0c9d1a77';

test.each([
  ['faxroom://sign-in?token=aB3_-x', { kind: 'signIn', token: 'aB3_-x' }],
  ['faxroom://sign-in/?source=mail&token=abc#end', { kind: 'signIn', token: 'abc' }],
  [`faxroom://faxes/${FAX_ID.toUpperCase()}`, { kind: 'fax', faxId: FAX_ID }],
])('reads %s', (url, expected) => {
  expect(parseLink(url)).toEqual(expected);
});

test.each([
  'faxroom://sign-in',
  'faxroom://sign-in?token=',
  'faxroom://sign-in?othertoken=abc',
  'https://faxroom.example/sign-in?token=abc',
  'faxroom://faxes/../me',
  `faxroom://faxes/${FAX_ID}/download`,
])('ignores %s', url => {
  expect(parseLink(url)).toBeNull();
});

test('a fax link yields its UUID whatever follows it, or nothing', () => {
  fc.assert(
    fc.property(fc.uuid(), fc.string(), (faxId, suffix) => {
      const expected = suffix === '' || suffix === '/' ? { kind: 'fax', faxId } : null;
      expect(parseLink(`faxroom://faxes/${faxId}${suffix}`)).toEqual(expected);
    }),
    { seed: 1 },
  );
});
