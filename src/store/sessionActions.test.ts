import { TestDevice } from '../../dev/testing/dataLayer/TestDevice';
import { addNote, openDraft, saveSupportDraft, setAppearance } from '.';
import { loadImage } from '../api/files';
import { ensureFirstPage } from '../api/sync/faxLoader';
import { signOut } from './sessionActions';

let device, server, fax, secureStorage;
const advance = (ms = 3000) => jest.advanceTimersByTimeAsync(ms);
const readDisk = () => [...device.disk.values()].join();

beforeEach(async () => {
  jest.useFakeTimers();
  device = new TestDevice();
  server = device.server;
  secureStorage = device.fakes.services.secureStorage;
  fax = server.addFax();
  await device.start();
  await advance();
  await secureStorage.setItem('signature', 'strokes');
  await loadImage(device.fakes.services.files, { faxId: fax.id, remoteNumber: fax.remoteNumber });
  device.dispatch(openDraft({ replyToFaxId: fax.id }));
});

afterEach(() => device.stop());

async function expectNoLocalData() {
  expect(readDisk()).not.toContain(fax.id);
  expect(device.listFaxes('all')).toEqual([]);
  expect(await device.listFilePaths()).toEqual([]);
  expect(await secureStorage.getItem('signature')).toBeNull();
}

test('an offline sign-out clears everything but the appearance', async () => {
  device.setOnline(false);
  device.dispatch(addNote(fax.id, 'Unsent'));
  device.dispatch(setAppearance('light'));
  device.dispatch(signOut());
  await advance();
  await device.start();
  await expectNoLocalData();
  expect(device.state).toMatchObject({
    session: { isSignedIn: false },
    preferences: { appearance: 'light' },
  });
});

test('a response that arrives after sign-out is not cached', async () => {
  server.failNext('GET /faxes', { responseDelayMs: 1000 });
  ensureFirstPage(device.dataLayer.queryClient, 'new').catch(() => {});
  await advance(10);
  device.dispatch(signOut());
  await advance();
  await expectNoLocalData();
});

test('removal from the team clears the data and keeps the session', async () => {
  server.profile = { ...server.profile, member: undefined, workspace: undefined };
  server.failNext('GET /faxes', { refusal: { status: 403, code: 'no_workspace' } });
  await advance(8000);
  await expectNoLocalData();
  expect(await secureStorage.getItem('sessionToken')).toBe('token');
});

test('401 clears the faxes and the token, and keeps the drafts', async () => {
  server.failNext('GET /faxes', { refusal: { status: 401, code: 'unauthenticated' } });
  await advance(8000);
  expect(readDisk()).not.toContain(fax.remoteNumber);
  expect(await device.listFilePaths()).toEqual([]);
  expect(await secureStorage.getItem('sessionToken')).toBeNull();
  expect(device.state.drafts).toHaveLength(1);
});

test('the token is never written to AsyncStorage', async () => {
  await advance();
  expect(readDisk()).not.toContain('token');
});

test('a support message keeps its key until it is edited', () => {
  const [first, repeated, edited] = ['Help', 'Help', 'Help me'].map(body => {
    device.dispatch(saveSupportDraft({ topic: 'support', region: 'europe', body }));
    return device.state.supportDraft;
  });
  expect(repeated.idempotencyKey).toBe(first.idempotencyKey);
  expect(edited.idempotencyKey).not.toBe(first.idempotencyKey);
});
