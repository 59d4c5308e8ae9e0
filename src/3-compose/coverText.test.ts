import fc from 'fast-check';
import { fillTemplate } from '../utils/templates';
import { applyTemplateEdit, selectCoverTemplate } from './coverText';

const VALUES = { sender: 'Imani', org: 'Harbor', date: '11 January', faxNumber: '+1 415 555 0100' };

test.each([
  ['text added at the end', 'Hi Imani of Harbor. Bye', 'Hi {sender} of {org}. Bye'],
  ['text changed between placeholders', 'Hi Imani at Harbor.', 'Hi {sender} at {org}.'],
  ['an edit inside a value', 'Hi Iman of Harbor.', 'Hi Iman of {org}.'],
  ['a deleted value', 'Hi Imani of .', 'Hi {sender} of .'],
  ['a cleared field', '', ''],
])('keeps the untouched placeholders after %s', (_name, editedText, expected) => {
  expect(applyTemplateEdit('Hi {sender} of {org}.', VALUES, editedText)).toBe(expected);
});

test('an edited template fills to the text that the user typed', () => {
  const template = fc
    .array(fc.constantFrom('{sender}', '{org}', '{date}', 'Imani', 'I', ' ', '\n', '😀'))
    .map(parts => parts.join(''));
  const insertion = fc.constantFrom('', 'I', 'Imani', ' ', '😁');
  fc.assert(
    fc.property(template, fc.nat(40), fc.nat(8), insertion, (source, start, length, inserted) => {
      const text = fillTemplate(source, VALUES);
      const expected = text.slice(0, start) + inserted + text.slice(start + length);
      expect(fillTemplate(applyTemplateEdit(source, VALUES, expected), VALUES)).toBe(expected);
    }),
    { seed: 1 },
  );
});

test("a new fax uses the team's template when it refers to no received fax", () => {
  expect(selectCoverTemplate('Regards, Northgate', false)).toBe('Regards, Northgate');
});
