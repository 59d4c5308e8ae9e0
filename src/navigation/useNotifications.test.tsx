import { act } from '@testing-library/react-native';
import { renderScreen } from '../../dev/testing/renderScreen';
import { createFax, OWNER_PROFILE, SETTINGS } from '../../dev/testing/sampleResponses';
import { faxArrivals } from '../api/sync/syncChanges';
import { useNotifications } from './useNotifications';

jest.useFakeTimers();

const NO_GATEWAY = { 'GET /me': { ...OWNER_PROFILE, isPushAvailable: false } };
const NOTIFICATIONS_OFF = { 'GET /settings': { ...SETTINGS, notificationsEnabled: false } };

function NotificationHost() {
  useNotifications();
  return null;
}

async function renderHost(options = {}) {
  const { requests, controls } = await renderScreen(NotificationHost, options);
  await act(() => jest.advanceTimersByTimeAsync(100));
  return {
    registrations: requests.filter(({ route }) => route === 'PUT /device'),
    receiveFax(changes) {
      faxArrivals.emit(createFax(changes));
      return controls.getState().notifications;
    },
  };
}

test('registers the device while notifications are on', async () => {
  expect((await renderHost()).registrations).toHaveLength(1);
});

test('registers nothing while notifications are off', async () => {
  expect((await renderHost({ routes: NOTIFICATIONS_OFF })).registrations).toEqual([]);
});

test('registers nothing when permission is denied', async () => {
  expect((await renderHost({ device: { pushPermission: 'denied' } })).registrations).toEqual([]);
});

test('leaves a new fax to the gateway when there is one', async () => {
  expect((await renderHost()).receiveFax()).toEqual([]);
});

test('without a gateway, notifies with the page count and no sender', async () => {
  const { receiveFax } = await renderHost({ routes: NO_GATEWAY });

  expect(receiveFax()).toEqual([{ faxId: createFax().id, title: 'New fax', body: '3 pages' }]);
});

test('does not notify locally while notifications are off', async () => {
  const { receiveFax } = await renderHost({ routes: { ...NO_GATEWAY, ...NOTIFICATIONS_OFF } });

  expect(receiveFax()).toEqual([]);
});

test('does not notify for a fax that arrived while the app was closed', async () => {
  const { receiveFax } = await renderHost({ routes: NO_GATEWAY });

  expect(receiveFax({ updatedAt: new Date(Date.now() - 3_600_000).toISOString() })).toEqual([]);
});
