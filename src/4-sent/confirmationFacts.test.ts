import { listDeliveryFacts } from './confirmationFacts';

const CONFIRMATION = {
  fromName: 'Northgate Imaging',
  fromNumber: '+14155550100',
  toNumber: '+14155550142',
  stationId: 'HARBOR CLINIC',
  completedAt: '2027-01-11T05:12:05Z',
  timeZone: 'America/Los_Angeles',
  durationSeconds: 65,
  pages: 2,
  sentByName: 'Maya Chen',
};

function getValue(changes, label) {
  const facts = listDeliveryFacts({ ...CONFIRMATION, ...changes });
  return facts.find(fact => fact.label === label).value.replace(/\u00a0/g, ' ');
}

test('a fact that the provider did not report is left out', () => {
  const unreported = { stationId: null, completedAt: null, durationSeconds: null };

  const actual = listDeliveryFacts({ ...CONFIRMATION, ...unreported }).map(({ label }) => label);

  expect(actual).toEqual(['From', 'To', 'Pages', 'Sent by']);
});

test("the time is in the workspace's zone, and names it", () => {
  expect(getValue({}, 'Delivered')).toBe('10 January 2027, 9:12:05 PM PST');
});

test.each([
  [0, '0 seconds'],
  [65, '1 minute 5 seconds'],
])('a duration of %d reads "%s"', (durationSeconds, expected) => {
  expect(getValue({ durationSeconds }, 'Duration')).toBe(expected);
});
