import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import * as fakeContacts from '../../dev/fakes/fakeContacts';
import { renderScreen } from '../../dev/testing/renderScreen';
import { createFax, createFaxList, createId, OWNER } from '../../dev/testing/sampleResponses';
import { StubRefusal } from '../../dev/testing/stubApi';
import { InboxScreen } from './InboxScreen';
import * as rowSummary from './useRowSummary';

jest.useFakeTimers();

const FAXES = [
  createFax({ id: createId(1) }),
  createFax({ id: createId(2), status: 'Viewed' }),
  createFax({ id: createId(3), remoteNumber: '+16285550177' }),
];

const getRow = index => screen.getByTestId(`fax-row-${createId(index)}`);
const pressButton = name => userEvent.press(screen.getByRole('button', { name }));

async function renderInbox(faxes = FAXES, routes = {}) {
  const onOpenFax = jest.fn();
  const rendered = await renderScreen(() => <InboxScreen onOpenFax={onOpenFax} />, {
    routes: { 'GET /faxes': createFaxList(faxes), ...routes },
  });
  await waitFor(() => expect(screen.queryByLabelText('Loading')).toBeNull());
  return { ...rendered, onOpenFax };
}

async function selectAll() {
  await pressButton('Select faxes');
  await pressButton('All');
}

test('an empty Inbox names the fax number', async () => {
  await renderInbox([]);

  expect(screen.getByText('No faxes yet')).toBeOnTheScreen();
  expect(screen.getByText(/Faxes sent to \+1.415.555.0100/)).toBeOnTheScreen();
});

test('a failed load shows its cause and Retry', async () => {
  const refusal = new StubRefusal(403, { code: 'forbidden', message: 'Not today.' });
  await renderScreen(InboxScreen, { routes: { 'GET /faxes': refusal } });

  expect(await screen.findByText('Not today.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test("a row's label has the sender, pages, status, category and assignee", async () => {
  await renderInbox([createFax({ assigneeId: OWNER.id })]);

  await waitFor(() =>
    expect(getRow(1)).toHaveAccessibleName(
      /^Imani Okafor, Harbor Family Clinic, .*, 3 pages, New, No action, Assigned to Maya Chen$/,
    ),
  );
});

test('an unknown sender is shown by its station ID', async () => {
  await renderInbox([createFax({ remoteNumber: '', stationId: 'LAKESIDE DENTAL' })]);

  expect(getRow(1)).toHaveAccessibleName(/^LAKESIDE DENTAL, No caller ID/);
});

test('pressing a row opens its fax', async () => {
  const { onOpenFax } = await renderInbox();

  await userEvent.press(getRow(2));

  expect(onOpenFax).toHaveBeenCalledWith({ faxId: createId(2) });
});

test('pressing a New row sets Viewed before its fax is shown', async () => {
  const route = `PATCH /faxes/${createId(1)}`;
  const { requests } = await renderInbox(FAXES, {
    [route]: { ...FAXES[0], status: 'Viewed', version: 2 },
  });

  await userEvent.press(getRow(1));

  await waitFor(() =>
    expect(requests).toContainEqual({ route, query: {}, body: { status: 'Viewed' } }),
  );
});

test('a swipe action is also an accessibility action', async () => {
  const route = `PATCH /faxes/${createId(1)}`;
  const { requests } = await renderInbox(FAXES, {
    [route]: { ...FAXES[0], archived: true, version: 2 },
  });
  expect(getRow(1).props.accessibilityActions.map(({ label }) => label)).toEqual([
    'Reply by fax',
    'Call',
    'Text',
    'Archive',
    'Select',
  ]);

  fireEvent(getRow(1), 'accessibilityAction', { nativeEvent: { actionName: 'archive' } });

  await waitFor(() =>
    expect(requests).toContainEqual({ route, query: {}, body: { archived: true } }),
  );
});

test('a change to one fax renders one row', async () => {
  const syncResolvers = [];
  await renderInbox(FAXES, {
    'GET /faxes?since': () => new Promise(resolve => syncResolvers.push(resolve)),
  });
  await screen.findAllByText('Imani Okafor');
  await act(() => jest.advanceTimersByTimeAsync(1000));
  const useRowSummary = jest.spyOn(rowSummary, 'useRowSummary');

  syncResolvers.at(-1)({
    ...createFaxList([{ ...FAXES[1], status: 'Replied', version: 2 }]),
    syncCursor: '2',
  });
  await screen.findByText('Replied');

  const renderedIds = useRowSummary.mock.calls.map(([fax]) => fax.id);
  useRowSummary.mockRestore();
  expect(renderedIds).toEqual([createId(2)]);
});

test('rows do not wait for the address book', async () => {
  jest.spyOn(fakeContacts, 'createFakeContacts').mockReturnValueOnce({
    getPermission: async () => 'granted',
    listContacts: () => new Promise(() => {}),
  });

  await renderInbox();

  expect(getRow(1)).toHaveAccessibleName(/^\+1.415.555.0142/);
});

test('"is replying" expires without a sync', async () => {
  const expiresAt = new Date(Date.now() + 45_000).toISOString();
  await renderInbox([createFax({ replyPresences: [{ memberId: createId(77), expiresAt }] })]);
  expect(screen.getByText('A teammate is replying')).toBeOnTheScreen();

  await act(() => jest.advanceTimersByTimeAsync(46_000));

  expect(screen.queryByText('A teammate is replying')).toBeNull();
});

test('a bulk reply counts each sender once', async () => {
  const { navigationActions } = await renderInbox();
  await selectAll();

  await pressButton('Reply to 2 senders');

  const faxIds = expect.arrayContaining(FAXES.map(({ id }) => id));
  expect(navigationActions).toMatchObject([{ payload: { name: 'BulkReply', params: { faxIds } } }]);
});

test('a reply to one selected fax opens Compose', async () => {
  const { navigationActions } = await renderInbox();
  await userEvent.longPress(getRow(3));

  await pressButton('Reply by fax');

  expect(navigationActions).toMatchObject([
    { payload: { name: 'Compose', params: { replyToFaxId: createId(3) } } },
  ]);
});

test('a selection with spam cannot be replied to', async () => {
  await renderInbox([FAXES[0], { ...FAXES[2], category: 'Spam' }]);

  await selectAll();

  expect(screen.getByRole('button', { name: /^Reply to/ })).toBeDisabled();
  expect(screen.getByText(/leave out the faxes marked as spam/)).toBeOnTheScreen();
});

test("a search waits for a pause, and sends the matching contacts' numbers", async () => {
  const { requests } = await renderInbox();
  await screen.findAllByText('Imani Okafor');
  await pressButton('Search');

  await userEvent.type(screen.getByLabelText('Search faxes'), 'luis');
  await act(() => jest.advanceTimersByTimeAsync(1000));

  const searches = requests.map(({ query }) => query).filter(query => 'query' in query);
  expect(searches).toEqual([
    { filter: 'all', query: 'luis', numbers: expect.stringMatching(/^\+1415555016/) },
  ]);
});
