import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { renderScreen } from '../../dev/testing/renderScreen';
import { createFax, createFaxList, createId, OWNER } from '../../dev/testing/sampleResponses';
import { StubRefusal } from '../../dev/testing/stubApi';
import { SentScreen } from './SentScreen';

jest.useFakeTimers();
afterEach(() => jest.restoreAllMocks());

const RETRY_ROUTE = `POST /outbound-faxes/${createId(1)}/retry`;
const CANCEL_ROUTE = `POST /outbound-faxes/${createId(1)}/cancel`;

function createSentFax(status, outboundChanges = {}) {
  const fax = createFax({ direction: 'out', status });
  const outbound = {
    toNumber: fax.remoteNumber,
    coverText: 'Hello',
    attachmentNames: [],
    providerJobId: null,
    error: null,
    createdAt: fax.receivedAt,
    recipientName: '',
    recipientOrganisation: '',
    sentBy: OWNER.id,
    sentByName: OWNER.displayName,
    replyToFaxIds: [],
    bulkBatchId: null,
    isUnconfirmed: false,
    isCancelRequested: false,
    idempotencyKey: null,
    ...outboundChanges,
  };
  return { ...fax, outbound };
}

async function renderSent(fax, routes = {}) {
  const rendered = await renderScreen(SentScreen, {
    routes: { 'GET /faxes': createFaxList([fax]), ...routes },
  });
  await screen.findByText('Imani Okafor');
  return rendered;
}

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

test('says what will appear when nothing was sent', async () => {
  await renderScreen(SentScreen);

  expect(await screen.findByText('Nothing sent yet')).toBeOnTheScreen();
});

test('a row names the recipient, the page count and who sent it', async () => {
  await renderSent(createSentFax('Completed'));

  expect(screen.getByText(/^Harbor Family Clinic · 3 pages · by you, /)).toBeOnTheScreen();
});

test('a failed fax gives its reason', async () => {
  await renderSent(createSentFax('Failed', { error: 'The line was busy.' }));

  expect(screen.getByText('The line was busy.')).toBeOnTheScreen();
});

test('Cancel asks first, and then shows that the fax is being cancelled', async () => {
  const cancelledFax = {
    ...createSentFax('Transmitting', { isCancelRequested: true }),
    version: 2,
  };
  const { requests } = await renderSent(createSentFax('Transmitting'), {
    [CANCEL_ROUTE]: cancelledFax,
  });

  await pressButton('Cancel');
  expect(requests.map(({ route }) => route)).not.toContain(CANCEL_ROUTE);
  await pressButton('Cancel fax');

  await waitFor(() => expect(requests.map(({ route }) => route)).toContain(CANCEL_ROUTE));
  expect(await screen.findByRole('button', { name: 'Cancelling…' })).toBeDisabled();
});

test('an unconfirmed fax is sent again only after a warning', async () => {
  const refusal = new StubRefusal(409, { code: 'unconfirmed_send', message: 'Unconfirmed.' });
  const { requests } = await renderSent(createSentFax('Failed', { isUnconfirmed: true }), {
    [RETRY_ROUTE]: ({ body }) =>
      body.isDuplicateAccepted ? { ...createSentFax('NewlySent'), version: 2 } : refusal,
  });

  await pressButton('Retry');
  await pressButton('Send again');
  expect(await screen.findByText('They may get it twice')).toBeOnTheScreen();
  await pressButton('Send anyway');

  expect(await screen.findByText('Newly sent')).toBeOnTheScreen();
  expect(requests.filter(({ route }) => route === RETRY_ROUTE).map(({ body }) => body)).toEqual([
    { toNumber: '+14155550142' },
    { toNumber: '+14155550142', isDuplicateAccepted: true },
  ]);
});

test("Android's back button closes the search", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderSent(createSentFax('Completed'));
  await pressButton('Search');

  const [, handleBack] = addListener.mock.lastCall;
  await act(async () => handleBack());

  expect(screen.queryByLabelText('Search faxes')).toBeNull();
});
