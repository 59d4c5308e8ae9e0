import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { renderScreen } from '../../dev/testing/renderScreen';
import { createFax, createFaxList, createId, SETTINGS } from '../../dev/testing/sampleResponses';
import { PAGE_DOCUMENT } from '../components/viewer/pageDocument';
import { FaxDetailScreen } from './FaxDetailScreen';

jest.useFakeTimers();

const FAX_PATH = `/faxes/${createId(1)}`;

const pressButton = name => userEvent.press(screen.getByRole('button', { name }));
const getBodies = (requests, route) =>
  requests.filter(request => request.route === route).map(({ body }) => body);
const settleRequests = () => act(() => jest.advanceTimersByTimeAsync(1000));

async function renderFax(changes = {}, { routes = {}, pageNumber = undefined } = {}) {
  const fax = createFax({ status: 'Viewed', ...changes });
  const rendered = await renderScreen(FaxDetailScreen, {
    params: { faxId: fax.id, pageNumber },
    routes: {
      [`GET ${FAX_PATH}`]: fax,
      [`GET ${FAX_PATH}/timeline`]: { events: [], nextCursor: null },
      [`PATCH ${FAX_PATH}`]: ({ body }) => ({ ...fax, ...body, version: 2 }),
      ...routes,
    },
  });
  await screen.findByTestId('sender-card');
  await settleRequests();
  return { ...rendered, fax };
}

async function chooseAction(name) {
  await pressButton('More actions');
  await pressButton(name);
  await settleRequests();
}

beforeAll(() => {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
});

test("opening a New fax sets Viewed once, so a teammate's Mark as new stays", async () => {
  const syncResolvers = [];
  const routes = { 'GET /faxes?since': () => new Promise(resolve => syncResolvers.push(resolve)) };
  const { requests, fax } = await renderFax({ status: 'New' }, { routes });
  expect(screen.getByText('Viewed')).toBeOnTheScreen();

  syncResolvers.at(-1)({ ...createFaxList([{ ...fax, version: 3 }]), syncCursor: '3' });
  await settleRequests();

  expect(screen.getByText('New')).toBeOnTheScreen();
  expect(getBodies(requests, `PATCH ${FAX_PATH}`)).toEqual([{ status: 'Viewed' }]);
});

test('a fax that no longer exists says that it was deleted', async () => {
  await renderScreen(FaxDetailScreen, { params: { faxId: createId(1) } });

  expect(await screen.findByText('This fax was deleted')).toBeOnTheScreen();
});

test('the web view gets a document that holds nothing of the fax or the session', async () => {
  await renderFax({ remoteNumber: '', stationId: '<img src=x>' });

  expect(screen.getByTestId('fax-page').props.html).toBe(PAGE_DOCUMENT);
});

test('a page number past the end opens the last page', async () => {
  await renderFax({}, { pageNumber: 9 });

  expect(screen.getByText('3 of 3')).toBeOnTheScreen();
});

test('Sign and return starts at the page that was swiped to', async () => {
  const { navigationActions } = await renderFax();
  fireEvent(screen.getByTestId('fax-page'), 'message', JSON.stringify({ type: 'swipe', step: 1 }));

  await pressButton('Sign and return');

  expect(navigationActions).toMatchObject([
    { payload: { name: 'Sign', params: { faxId: createId(1), pageNumber: 2 } } },
  ]);
});

test.each([false, true])(
  'Download is offered only with downloadsEnabled %s',
  async downloadsEnabled => {
    await renderFax({}, { routes: { 'GET /settings': { ...SETTINGS, downloadsEnabled } } });

    await pressButton('More actions');

    expect(screen.queryByRole('button', { name: 'Download' }) !== null).toBe(downloadsEnabled);
  },
);

test('a chosen category is saved, and Undo makes it automatic again', async () => {
  const { requests } = await renderFax();
  await chooseAction('Set category');

  await userEvent.press(screen.getByRole('radio', { name: 'Completed' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Undo' }));
  await settleRequests();

  expect(getBodies(requests, `PATCH ${FAX_PATH}`)).toEqual([
    { category: 'Completed' },
    { categoryManual: false, hidden: false },
  ]);
});

test("Mark spam refuses a contact's protected organisation in any letter case", async () => {
  const entry = {
    id: createId(5),
    workspaceId: createId(6),
    number: null,
    organisation: 'HARBOR family clinic',
    organisationNumbers: [],
    spamFaxCount: 0,
  };
  const { requests } = await renderFax({}, { routes: { 'GET /exclusions': { entries: [entry] } } });

  await chooseAction('Mark spam');

  expect(screen.getByText('Protected number')).toBeOnTheScreen();
  expect(getBodies(requests, `PATCH ${FAX_PATH}`)).toEqual([]);
});

test('cancelling the question deletes nothing', async () => {
  const { requests } = await renderFax();
  await chooseAction('Delete');

  await pressButton('Cancel');

  expect(getBodies(requests, `DELETE ${FAX_PATH}`)).toEqual([]);
});

test('Delete needs a connection', async () => {
  const { controls } = await renderFax();
  act(() => controls.setState({ isOnline: false }));

  await chooseAction('Delete');

  expect(screen.getByText(/Deleting a fax needs a connection/)).toBeOnTheScreen();
});

test('closing an unsaved note asks first, and keeps its text', async () => {
  await renderFax();
  await pressButton('Add a note');
  await userEvent.paste(screen.getByLabelText('Note'), 'Call back at 3');

  await userEvent.press(screen.getAllByRole('button', { name: 'Close' }).at(-1));
  await pressButton('Keep editing');

  await waitFor(() => expect(screen.getByLabelText('Note')).toHaveDisplayValue('Call back at 3'));
});

test('a completed outbound fax links to its confirmation, and has no reply buttons', async () => {
  const { navigationActions } = await renderFax({
    direction: 'out',
    status: 'Completed',
    category: 'Completed',
  });

  await pressButton('Delivery confirmation');

  expect(navigationActions).toMatchObject([{ payload: { name: 'DeliveryConfirmation' } }]);
  expect(screen.queryByRole('button', { name: 'Reply by fax' })).toBeNull();
});

test('a failed outbound fax offers Retry', async () => {
  await renderFax({ direction: 'out', status: 'Failed' });

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
