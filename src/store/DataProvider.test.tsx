import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderHook, screen, userEvent } from '@testing-library/react-native';
import { memo, Profiler } from 'react';
import { renderThemed } from '../../dev/testing/renderThemed';
import { createId } from '../../dev/testing/sampleResponses';
import { TestDevice } from '../../dev/testing/dataLayer/TestDevice';
import * as store from '.';
import { useSendSupportMessage } from '../api';
import { ConnectionBanner } from '../components/ConnectionBanner';
import { ContactsProvider } from '../components/contacts/ContactsProvider';
import { useParty } from '../components/contacts/useParty';
import { FaxThumbnail } from '../components/FaxThumbnail';
import { QueueFeedback } from '../components/QueueFeedback';
import { ServicesProvider } from '../services';

let device, server, faxes, dispatch;
const advance = (ms = 100) => act(() => jest.advanceTimersByTimeAsync(ms));
const getIds = list => list.items.map(({ id }) => id);

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
  device = new TestDevice();
  server = device.server;
  faxes = server.addFaxes(3).reverse();
});

afterEach(() => jest.restoreAllMocks());

function DispatchCapture() {
  dispatch = store.useAppDispatch();
  return null;
}

function Providers({ children }) {
  return (
    <ServicesProvider services={device.fakes.services}>
      <store.DataProvider>
        <DispatchCapture />
        <ContactsProvider>{children}</ContactsProvider>
      </store.DataProvider>
    </ServicesProvider>
  );
}

async function settle() {
  for (let index = 0; index < 5; index++) {
    await advance(600);
  }
}

async function renderDataHook(useHook, initialProps) {
  const rendered = renderHook(useHook, { wrapper: Providers, initialProps });
  await settle();
  return rendered;
}

async function renderElement(element) {
  renderThemed(<Providers>{element}</Providers>);
  await settle();
}

async function runAction(action) {
  await act(async () => {
    action();
  });
  await advance();
}

const sendReply = () =>
  runAction(() => {
    const draft = dispatch(store.openDraft({ replyToFaxId: faxes[0].id, coverText: 'Hello' }));
    dispatch(store.sendDraft(draft.id, '+14155550142'));
  });

describe('rendering', () => {
  const onRowRender = jest.fn();
  const onCommit = jest.fn();

  const Row = memo(({ fax }) => {
    useParty(fax.remoteNumber, fax);
    onRowRender(fax.id);
    return <FaxThumbnail fax={fax} />;
  });

  function Inbox() {
    store.useFaxCounts();
    return store.useFaxList('all').items.map(fax => <Row key={fax.id} fax={fax} />);
  }

  beforeEach(async () => {
    await renderElement(
      <Profiler id="inbox" onRender={onCommit}>
        <ConnectionBanner />
        <Inbox />
      </Profiler>,
    );
    onRowRender.mockClear();
    onCommit.mockClear();
  });

  test('one change renders one row', async () => {
    await runAction(() => server.changeFax(faxes[1].id, { status: 'Viewed' }));
    expect(onRowRender.mock.calls).toEqual([[faxes[1].id]]);
  });

  test('a new fax renders only its own row', async () => {
    await runAction(() => server.addFax());
    expect(onRowRender.mock.calls).toEqual([[createId(4)]]);
  });

  test('an idle poll renders and writes nothing', async () => {
    const setItem = jest.spyOn(AsyncStorage, 'setItem');
    server.requests.length = 0;
    await advance(60_000);
    expect(server.requests.map(({ route }) => route)).toEqual(Array(12).fill('GET /faxes'));
    expect(onCommit).not.toHaveBeenCalled();
    expect(setItem).not.toHaveBeenCalled();
  });
});

describe('pending writes', () => {
  test('offline, Archive and Undo move a row between filters and counts', async () => {
    const { result } = await renderDataHook(() => ({
      all: getIds(store.useFaxList('all')),
      archived: getIds(store.useFaxList('archived')),
      newCount: store.useFaxCounts()?.new,
    }));
    const [first, second, third] = faxes.map(({ id }) => id);
    await runAction(() => device.setOnline(false));
    await runAction(() => dispatch(store.updateFax(second, { archived: true })));
    expect(result.current).toEqual({ all: [first, third], archived: [second], newCount: 2 });
    await runAction(() => dispatch(store.updateFax(second, { archived: false })));
    expect(result.current).toEqual({ all: [first, second, third], archived: [], newCount: 3 });
  });

  test('a sync does not undo a pending write', async () => {
    const { result } = await renderDataHook(() => store.useFax(faxes[0].id).fax);
    server.failNext('PATCH /faxes/{id}', { requestDelayMs: 10_000 });
    await runAction(() => dispatch(store.updateFax(faxes[0].id, { status: 'Viewed' })));
    await runAction(() => server.changeFax(faxes[0].id, { pages: 9 }));
    expect(result.current).toMatchObject({ status: 'Viewed', pages: 9 });
  });

  test('an offline note and reply show on the timeline, newest first', async () => {
    const { result } = await renderDataHook(() => store.useFaxTimeline(faxes[0].id).items);
    await runAction(() => device.setOnline(false));
    await runAction(() => dispatch(store.addNote(faxes[0].id, 'Called')));
    await runAction(() => dispatch(store.logReply(faxes[0].id, 'phone')));
    expect(result.current).toMatchObject([
      { kind: 'replied', method: 'phone', isPending: true },
      { kind: 'noted', noteText: 'Called', isPending: true },
    ]);
  });

  test("a waiting send is hidden once the server's row arrives", async () => {
    const { result } = await renderDataHook(() => ({
      waitingCount: store.useWaitingSends().length,
      sentCount: store.useFaxList('sent').items.length,
    }));
    server.failNext('POST /outbound-faxes', { requestDelayMs: 1000, responseDelayMs: 60_000 });
    await sendReply();
    expect(result.current).toEqual({ waitingCount: 1, sentCount: 0 });
    await advance(1000);
    expect(result.current).toEqual({ waitingCount: 0, sentCount: 1 });
  });
});

test('an open fax that a teammate deletes is reported as deleted', async () => {
  const { result } = await renderDataHook(() => store.useFax(faxes[0].id));
  await runAction(() => server.deleteFax(faxes[0].id));
  expect(result.current).toMatchObject({ fax: undefined, isDeleted: true });
});

test.each(['(415) 555-019', 'cafe har'])('offline, "%s" finds a cached fax', async query => {
  const fax = server.addFax({ remoteNumber: '+14155550199', stationId: 'Harbor Café' });
  const { result, rerender } = await renderDataHook(props => store.useFaxList('all', props), {});
  await runAction(() => device.setOnline(false));
  rerender({ query });
  await advance();
  expect(result.current).toMatchObject({ items: [fax], isOfflineSearch: true, isLoading: false });
});

test('a support message is retried 3 times with one key', async () => {
  const { result } = await renderDataHook(useSendSupportMessage);
  server.failNext('POST /support', { loss: 'request' }, Infinity);
  const request = { topic: 'support', region: 'europe', body: 'Hi', idempotencyKey: createId(1) };
  await runAction(() => result.current.mutate(request));
  await advance(10_000);
  const actualKeys = server.listRequests('POST /support').map(({ key }) => key);
  expect(actualKeys).toEqual(Array(4).fill(createId(1)));
  expect(result.current.error.message).toBe('Could not send, try later');
});

test.each([
  ['granted', 'contact'],
  ['denied', 'number'],
])('with contacts %s, the name comes from the %s', async (contactsPermission, expected) => {
  device.fakes.controls.setState({ contactsPermission });
  const { result } = await renderDataHook(() => useParty('+14155550142'));
  expect(result.current.source).toBe(expected);
});

test('the offline banner counts the waiting faxes', async () => {
  await renderElement(<ConnectionBanner />);
  await runAction(() => device.setOnline(false));
  await sendReply();
  expect(screen.getByText("You're offline. 1 fax will send when you're back.")).toBeOnTheScreen();
});

test('a reply that a teammate overtook is sent once the user confirms', async () => {
  await renderElement(<QueueFeedback />);
  server.failNext('POST /outbound-faxes', { refusal: { status: 409, code: 'already_replied' } });
  await sendReply();
  await userEvent.press(screen.getByRole('button', { name: 'Send anyway' }));
  await advance();
  expect(server.listFaxes('sent')).toHaveLength(1);
});
