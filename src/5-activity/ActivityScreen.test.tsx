import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { renderScreen } from '../../dev/testing/renderScreen';
import { createId, OWNER } from '../../dev/testing/sampleResponses';
import { ActivityScreen } from './ActivityScreen';

jest.useFakeTimers({ now: new Date(2027, 0, 20, 12) });

const VIEWED_EVENT = {
  id: createId(10),
  kind: 'viewed',
  at: new Date(2027, 0, 20, 9).toISOString(),
  actorId: OWNER.id,
  actorName: OWNER.displayName,
  faxId: createId(1),
  remoteNumber: '+14155550142',
  pages: 3,
  detail: '',
  outboundFaxId: null,
  bulkBatchId: null,
};

function renderActivity(events = []) {
  return renderScreen(ActivityScreen, {
    routes: { 'GET /activity': { events, nextCursor: null } },
  });
}

function waitForQuery(requests, expected) {
  return waitFor(() =>
    expect(requests.findLast(({ route }) => route === 'GET /activity').query).toEqual(expected),
  );
}

async function chooseDates(name) {
  await userEvent.press(screen.getByRole('button', { name: 'Choose dates' }));
  await userEvent.press(await screen.findByRole('radio', { name }));
}

test('an event opens its fax', async () => {
  const { navigationActions } = await renderActivity([VIEWED_EVENT]);

  await userEvent.press(await screen.findByText('You opened a fax from Imani Okafor'));

  expect(navigationActions).toMatchObject([
    { payload: { name: 'FaxDetail', params: { faxId: VIEWED_EVENT.faxId } } },
  ]);
});

test('filters by kind', async () => {
  const { requests } = await renderActivity();

  await userEvent.press(screen.getByRole('tab', { name: 'Replies' }));

  await waitForQuery(requests, { group: 'replies' });
});

test('"Last 7 days" includes the whole of today', async () => {
  const { requests } = await renderActivity();

  await chooseDates('Last 7 days');

  await waitForQuery(requests, {
    from: new Date(2027, 0, 14).toISOString(),
    to: new Date(2027, 0, 21).toISOString(),
  });
});

test('a custom range accepts its days in either order', async () => {
  const { requests } = await renderActivity();
  await chooseDates('Custom range');

  await userEvent.press(await screen.findByLabelText('12 January 2027'));
  await userEvent.press(screen.getByLabelText('5 January 2027'));
  await userEvent.press(screen.getByRole('button', { name: 'Show activity' }));

  await waitForQuery(requests, {
    from: new Date(2027, 0, 5).toISOString(),
    to: new Date(2027, 0, 13).toISOString(),
  });
});

test('an empty filtered list offers to clear the filters', async () => {
  await renderActivity();
  await userEvent.press(screen.getByRole('tab', { name: 'Spam' }));

  await userEvent.press(await screen.findByRole('button', { name: 'Clear filters' }));

  expect(await screen.findByText('No activity yet')).toBeOnTheScreen();
});

test('has no export while downloads are off', async () => {
  await renderActivity();
  await screen.findByText('No activity yet');

  expect(screen.queryByRole('button', { name: 'Export as CSV' })).toBeNull();
});
