import { createParty } from './party';

const NUMBER = '+14155550142';
const contact = {
  id: '1',
  name: 'Imani Okafor',
  organisation: 'Harbor Family Clinic',
  numbers: [
    { label: 'work fax', number: '(415) 555-0142' },
    { label: 'mobile', number: '(415) 555-0141' },
  ],
};
const sender = { name: '', organisation: 'Harbor', voiceNumber: null, replyFaxNumber: null };
const fallbacks = {
  stationId: 'HARBOR FAX',
  outbound: { recipientName: 'Front desk', recipientOrganisation: '' },
};

test.each([
  ['a contact', NUMBER, { contact, sender, fallbacks }, 'Imani Okafor'],
  ['a named sender', NUMBER, { sender, fallbacks }, 'Harbor'],
  ['the recipient fields', NUMBER, { fallbacks }, 'Front desk'],
  ['the number', NUMBER, { fallbacks: { stationId: 'X' } }, '+1\u00a0415\u00a0555\u00a00142'],
  ['the station ID', '', { fallbacks: { stationId: 'HARBOR FAX' } }, 'HARBOR FAX'],
  ['nothing', '', {}, 'Unknown sender'],
])('a party is named by %s', (_name, number, sources, expected) => {
  expect(createParty(number, { ...sources, country: 'US' }).displayName).toBe(expected);
});

test('a fax line is not offered for a call', () => {
  const { voiceNumbers } = createParty(NUMBER, { contact, country: 'US' });
  expect(voiceNumbers.map(({ number }) => number)).toEqual(['+14155550141']);
});

test("the team's reply number replaces the caller ID", () => {
  const sources = { sender: { ...sender, replyFaxNumber: '+14155550199' }, country: 'US' };
  expect(createParty(NUMBER, sources).replyFaxNumber).toBe('+14155550199');
});
