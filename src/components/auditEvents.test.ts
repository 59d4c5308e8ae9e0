import { zAuditEventKind } from '../api/generated/zod.gen';
import { describeActivityEvent, describeTimelineEvent } from './auditEvents';

const CONTEXT = { party: 'Imani Okafor', memberId: 'maya' };
const EVENT = {
  kind: 'viewed',
  actorId: 'dana',
  actorName: 'Dana Ortiz',
  pages: 3,
  detail: '',
  bulkBatchId: null,
};

test('a timeline names a teammate by first name', () => {
  expect(describeTimelineEvent(EVENT, CONTEXT).text).toBe('Viewed by Dana');
});

test('Activity calls the signed-in member "You"', () => {
  const actual = describeActivityEvent({ ...EVENT, actorId: 'maya' }, CONTEXT);

  expect(actual).toMatchObject({ actor: 'You', text: 'opened a fax from Imani Okafor' });
});

test('an event without an actor is a whole sentence', () => {
  const actual = describeActivityEvent({ ...EVENT, kind: 'marked_spam', actorId: null }, CONTEXT);

  expect(actual).toMatchObject({ actor: undefined, text: 'A fax from Imani Okafor went to Spam' });
});

test('no wording shows an enum value or a missing value', () => {
  const texts = zAuditEventKind.options.flatMap(kind =>
    [describeActivityEvent, describeTimelineEvent].map(
      describeEvent => describeEvent({ ...EVENT, kind }, CONTEXT).text,
    ),
  );

  expect(texts.filter(text => /_|undefined|null|[a-z][A-Z]/.test(text))).toEqual([]);
});
