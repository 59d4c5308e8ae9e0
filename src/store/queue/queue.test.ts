import { createProfile, MEMBER_ID, TEAMMATE_ID } from '../../../dev/testing/dataLayer/fixtures';
import { createId } from '../../../dev/testing/sampleResponses';
import { TestDevice } from '../../../dev/testing/dataLayer/TestDevice';
import {
  addAttachments,
  addNote,
  assignFax,
  cancelWaitingSend,
  confirmSend,
  discardDraft,
  discardSend,
  openDraft,
  sendBulkReply,
  sendDraft,
  updateFax,
} from '..';
import { signIn } from '../sessionActions';
import { UPLOAD_SETTLE_MS } from './processEntry';

const SEND = 'POST /outbound-faxes';
const NUMBER = '+14155550142';
const ALREADY_REPLIED = { refusal: { status: 409, code: 'already_replied' } };

let device, server, faxes;
const advance = (ms = 100) => jest.advanceTimersByTimeAsync(ms);

beforeEach(async () => {
  jest.useFakeTimers();
  device = new TestDevice();
  server = device.server;
  faxes = server.addFaxes(2);
  await device.start();
  await advance(2000);
});

afterEach(() => device.stop());

async function createDraft(fields) {
  const draft = device.dispatch(openDraft({ coverText: 'Hello', ...fields }));
  device.host.chooseFiles = async () => [new File(['%PDF'], 'a.pdf', { type: 'application/pdf' })];
  const { files } = await device.fakes.services.pickers.pickDocuments();
  await device.dispatch(addAttachments(draft.id, files));
  return draft;
}

async function sendFax(fields) {
  const draft = await createDraft(fields);
  device.dispatch(sendDraft(draft.id, NUMBER));
  await advance();
  return draft;
}

describe('sending once', () => {
  test('a double tap sends one fax', async () => {
    const draft = await createDraft();
    device.dispatch(sendDraft(draft.id, NUMBER));
    device.dispatch(sendDraft(draft.id, NUMBER));
    await advance();
    expect(server.listRequests(SEND)).toHaveLength(1);
  });

  test('a lost response sends one fax', async () => {
    server.failNext(SEND, { loss: 'response' });
    await sendFax();
    await advance(5000);
    expect(server.listFaxes('sent')).toHaveLength(1);
    expect(device.state.queue).toEqual([]);
  });

  test('the attempt is on disk before its request starts', async () => {
    device.diskDelayMs = 50;
    let storedQueue;
    server.getFault = ({ route }) => {
      if (route === SEND) {
        storedQueue = JSON.parse(JSON.parse(device.disk.get('persist:faxroom')).queue);
      }
    };
    const draft = await sendFax();
    await advance(1000);
    expect(storedQueue).toMatchObject([
      { id: draft.idempotencyKey, unresolvedAttemptAt: expect.any(Number) },
    ]);
  });

  test('an offline send survives a restart, then goes with its attachment', async () => {
    device.setOnline(false);
    await sendFax();
    await device.start();
    device.setOnline(true);
    await advance();
    expect(server.listRequests(SEND).map(({ body }) => body.attachments.name)).toEqual(['a.pdf']);
    expect(await device.listFilePaths()).toEqual([]);
  });

  test('discarding a sent draft keeps the files that the queue needs', async () => {
    device.setOnline(false);
    const draft = await sendFax();
    await device.dispatch(discardDraft(draft.id));
    expect(await device.listFilePaths()).toHaveLength(1);
  });

  test('an upload gets 2 minutes and sends sourcePages as one JSON part', async () => {
    const sourcePages = [1, 2].map(pageNumber => ({ pageNumber, rotation: 0, marks: [] }));
    await sendFax({ sourceFaxId: faxes[0].id, sourcePages });
    const [{ body, config }] = server.listRequests(SEND);
    expect(JSON.parse(body.sourcePages)).toEqual(sourcePages);
    expect(config.timeout).toBe(120_000);
  });
});

describe('ordering and retries', () => {
  test('a stuck upload holds back its own fax and no other', async () => {
    server.failNext(SEND, { requestDelayMs: 60_000 });
    await sendFax({ replyToFaxId: faxes[0].id });
    faxes.forEach(({ id }) => device.dispatch(updateFax(id, { archived: true })));
    await advance();
    expect(server.listFaxes('archived').map(({ id }) => id)).toEqual([faxes[1].id]);
  });

  test.each([408, 429, 500, 503])('status %i is retried after a backoff', async status => {
    server.failNext(SEND, { refusal: { status, code: 'unavailable' } });
    await sendFax();
    expect(server.listFaxes('sent')).toHaveLength(0);
    await advance(1000);
    expect(server.listFaxes('sent')).toHaveLength(1);
  });

  test('402 pauses the queue until the subscription is renewed', async () => {
    server.profile.subscription.state = 'expired';
    server.failNext(SEND, { refusal: { status: 402, code: 'subscription_required' } });
    await sendFax();
    await advance(60_000);
    expect(server.listRequests(SEND)).toHaveLength(1);
    server.profile.subscription.state = 'active';
    await advance(11_000);
    expect(server.listFaxes('sent')).toHaveLength(1);
  });

  test.each([
    ['the same member resumes', MEMBER_ID, 1],
    ['another member discards', TEAMMATE_ID, 0],
  ])('after 401, a sign-in by %s the queue', async (_name, memberId, expectedCount) => {
    server.failNext(SEND, { refusal: { status: 401, code: 'unauthenticated' } });
    await sendFax();
    expect(device.state.session.isSignedIn).toBe(false);
    server.profile = createProfile(memberId);
    device.dispatch(signIn({ token: 'link' }));
    await advance(5000);
    expect(server.listFaxes('sent')).toHaveLength(expectedCount);
    expect(device.state.queue).toEqual([]);
  });
});

describe('refusals', () => {
  test('a refused fax returns to drafts with its message, its files and a new key', async () => {
    server.failNext(SEND, { refusal: { status: 422, code: 'invalid', message: 'Locked PDF.' } });
    const draft = await sendFax();
    const [actual] = device.state.drafts;
    expect(actual).toMatchObject({ id: draft.id, refusalMessage: 'Locked PDF.' });
    expect(actual.idempotencyKey).not.toBe(draft.idempotencyKey);
    expect(await device.listFilePaths()).toEqual([actual.attachments[0].path]);
  });

  test('a refusal that follows an accepted attempt does not return the fax to drafts', async () => {
    server.getFault = ({ query }) => (query.has('since') ? { loss: 'request' } : undefined);
    await advance(6000);
    server.failNext(SEND, { loss: 'response' });
    await sendFax();
    server.failNext(SEND, { refusal: { status: 413, code: 'too_large' } });
    await advance(5000);
    expect(server.listRequests(SEND)).toHaveLength(2);
    expect(device.state).toMatchObject({ drafts: [], queue: [] });
  });

  test('a refused change posts its message, and the next write goes ahead', async () => {
    const refusal = { status: 409, code: 'protected_number', message: 'Protected number' };
    server.failNext('PATCH /faxes/{id}', { refusal });
    device.dispatch(updateFax(faxes[0].id, { category: 'Spam' }));
    device.dispatch(addNote(faxes[0].id, 'Checked'));
    await advance(60_000);
    expect(device.state.notices).toMatchObject([{ message: 'Protected number' }]);
    expect(server.appliedWrites.map(({ body }) => body)).toEqual([{ text: 'Checked' }]);
  });

  test('a claim names the assignee that the user saw', async () => {
    device.dispatch(assignFax({ id: faxes[0].id, assigneeId: TEAMMATE_ID }, MEMBER_ID));
    await advance();
    const expected = { assigneeId: MEMBER_ID, expectedAssigneeId: TEAMMATE_ID };
    expect(server.appliedWrites.map(({ body }) => body)).toEqual([expected]);
  });

  test('a refused bulk reply is kept, and records its batch once sent again', async () => {
    const body = { faxIds: faxes.map(({ id }) => id), coverText: 'Thanks' };
    server.failNext('POST /bulk-replies', { refusal: { status: 422, code: 'invalid' } });
    device.dispatch(sendBulkReply(createId(7), body));
    await advance();
    expect(device.state.bulkReplies.drafts).toMatchObject([{ body, refusalMessage: 'Refused.' }]);
    device.dispatch(sendBulkReply(createId(7), body));
    await advance();
    expect(device.state.bulkReplies).toEqual({
      drafts: [],
      accepted: [{ idempotencyKey: createId(7), batchId: expect.any(String) }],
    });
  });

  test('an overtaken reply waits for confirmation, then goes without seenVersion', async () => {
    server.failNext(SEND, ALREADY_REPLIED);
    const draft = await sendFax({ replyToFaxId: faxes[1].id });
    await advance(60_000);
    expect(device.state.queue).toMatchObject([{ status: 'needsConfirmation' }]);
    device.dispatch(confirmSend(draft.idempotencyKey));
    await advance();
    const actual = server.listRequests(SEND).map(({ body }) => body.seenVersion);
    expect(actual).toEqual([String(faxes[1].version), undefined]);
  });

  test('an overtaken reply that is not confirmed stays as a draft', async () => {
    server.failNext(SEND, ALREADY_REPLIED);
    const draft = await sendFax({ replyToFaxId: faxes[1].id });
    device.dispatch(discardSend(draft.idempotencyKey));
    expect(device.state).toMatchObject({ queue: [], drafts: [{ id: draft.id }] });
  });
});

describe('cancelling', () => {
  test('a send that was never attempted is cancelled at once', async () => {
    device.setOnline(false);
    const draft = await sendFax();
    expect(device.dispatch(cancelWaitingSend(draft.idempotencyKey))).toBe('cancelled');
    device.setOnline(true);
    await advance(5000);
    expect(server.listRequests(SEND)).toEqual([]);
    expect(await device.listFilePaths()).toEqual([]);
  });

  test.each([
    ['whose response was lost', { loss: 'response' }],
    ['that is still uploading', { requestDelayMs: 20_000 }],
  ])('a send %s is cancelled on the server', async (_name, fault) => {
    server.failNext(SEND, fault);
    const draft = await sendFax();
    expect(device.dispatch(cancelWaitingSend(draft.idempotencyKey))).toBe('checking');
    await advance(30_000);
    expect(server.listFaxes('sent')).toMatchObject([{ status: 'Failed' }]);
    expect(device.state.notices).toMatchObject([{ message: expect.stringMatching(/on its way/) }]);
  });

  test('a lost send is reported as cancelled only once it can no longer arrive', async () => {
    server.failNext(SEND, { loss: 'request' });
    const draft = await sendFax();
    device.dispatch(cancelWaitingSend(draft.idempotencyKey));
    await advance(UPLOAD_SETTLE_MS - 1000);
    expect(device.state.notices).toEqual([]);
    await advance(32_000);
    expect(device.state.notices).toMatchObject([{ message: 'Fax cancelled. Nothing was sent.' }]);
    expect(server.listRequests(SEND)).toHaveLength(1);
  });
});
