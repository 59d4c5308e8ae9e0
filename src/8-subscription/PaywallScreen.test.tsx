import { screen, userEvent } from '@testing-library/react-native';
import { renderScreen } from '../../dev/testing/renderScreen';
import { OWNER, OWNER_PROFILE } from '../../dev/testing/sampleResponses';
import { PaywallScreen } from './PaywallScreen';

jest.useFakeTimers({ now: new Date('2027-01-11T12:00:00Z') });

function renderPaywall(changes, { role = 'owner', device } = {}) {
  const subscription = { ...OWNER_PROFILE.subscription, periodEndsAt: null, ...changes };
  const profile = { ...OWNER_PROFILE, member: { ...OWNER, role }, subscription };
  return renderScreen(PaywallScreen, {
    device,
    routes: { 'GET /me': profile, 'POST /subscription/cancel': subscription },
  });
}

function pressButton(name) {
  return userEvent.press(screen.getByRole('button', { name }));
}

test.each([
  ['30 days, on us', { state: 'none' }],
  ['23 days left', { state: 'trial', trialEndsAt: '2027-02-03T11:00:00Z' }],
  ['1 day left', { state: 'trial', trialEndsAt: '2027-01-11T12:30:00Z' }],
  ["You're subscribed", { state: 'active' }],
  ['Cancelled', { state: 'active', isCancelled: true }],
  ['Your trial has ended', { state: 'expired' }],
  ['Your subscription has ended', { state: 'expired', periodEndsAt: '2027-01-01T00:00:00Z' }],
])('the title is "%s" for %j', async (expected, subscription) => {
  await renderPaywall(subscription);

  expect(screen.getByRole('heading', { name: expected })).toBeOnTheScreen();
});

test('an expired trial is not offered again', async () => {
  await renderPaywall({ state: 'expired' });

  expect(screen.queryByRole('button', { name: 'Start free trial' })).toBeNull();
});

test('a member has no billing controls', async () => {
  await renderPaywall({ state: 'active' }, { role: 'member' });

  expect(await screen.findByText('Only Maya Chen can change the subscription.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /subscription|Restore/ })).toBeNull();
});

test("Manage opens the store's page", async () => {
  const { controls } = await renderPaywall({ state: 'active' });

  await pressButton('Manage subscription');

  expect(controls.getState().lastOpenedPage).toBe('storeSubscriptions');
});

test('Cancel asks before it calls the server', async () => {
  const { requests } = await renderPaywall({ state: 'active' });
  const listWrites = () => requests.filter(({ route }) => route.startsWith('POST'));

  await pressButton('Cancel subscription');
  expect(listWrites()).toEqual([]);
  await pressButton('Confirm cancellation');

  expect(listWrites()).toMatchObject([{ route: 'POST /subscription/cancel' }]);
});

test('Restore says when there is nothing to restore', async () => {
  await renderPaywall({ state: 'expired' });

  await pressButton('Restore');

  expect(await screen.findByText('No subscription to restore.')).toBeOnTheScreen();
});

test('a failing store is reported, and the purchase can be tried again', async () => {
  await renderPaywall({ state: 'expired' }, { device: { billingFault: 'failing' } });

  await pressButton('Subscribe');

  expect(await screen.findByText(/The store isn't answering/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeEnabled();
});

test('a slow store disables the other actions meanwhile', async () => {
  await renderPaywall({ state: 'none' }, { device: { billingFault: 'slow' } });

  await pressButton('Start free trial');

  expect(screen.getByRole('button', { name: 'Start free trial' })).toBeBusy();
  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
});
