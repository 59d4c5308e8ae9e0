import fc from 'fast-check';
import { fillTemplate, splitTemplate } from './templates';

const VALUES = { sender: 'Imani', org: 'Harbor', date: '11 January', faxNumber: '+1 415' };

test('fills every known placeholder', () => {
  expect(fillTemplate('{sender}, {org}, {date}, {faxNumber}, {org}', VALUES)).toBe(
    'Imani, Harbor, 11 January, +1 415, Harbor',
  );
});

test('leaves an unknown placeholder literal', () => {
  expect(fillTemplate('{constructor} {Sender} {{org}}', VALUES)).toBe(
    '{constructor} {Sender} {Harbor}',
  );
});

test('does not scan an inserted value', () => {
  expect(fillTemplate('{sender}', { ...VALUES, sender: '{org} $&' })).toBe('{org} $&');
});

test('splitting loses no text', () => {
  const partArbitrary = fc.oneof(fc.string(), fc.constantFrom('{', '}', '{org}', '{other}'));
  fc.assert(
    fc.property(fc.array(partArbitrary), parts => {
      const expected = parts.join('');
      expect(
        splitTemplate(expected)
          .map(({ text }) => text)
          .join(''),
      ).toBe(expected);
    }),
    { seed: 1 },
  );
});
