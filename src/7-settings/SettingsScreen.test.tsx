import { screen, userEvent } from '@testing-library/react-native';
import { renderScreen } from '../../dev/testing/renderScreen';
import { createId, OWNER, OWNER_PROFILE } from '../../dev/testing/sampleResponses';
import { StubRefusal } from '../../dev/testing/stubApi';
import { SettingsScreen } from './SettingsScreen';

jest.useFakeTimers();

const MEMBER = { ...OWNER, id: createId(2), role: 'member', displayName: 'Dana Ortiz' };
const OUTAGE = new StubRefusal(503, { code: 'unavailable', message: 'Try again in a moment.' });

test('a switch responds before the server answers', async () => {
  await renderScreen(SettingsScreen, {
    routes: { 'PATCH /settings': () => new Promise(() => {}) },
  });

  await userEvent.press(await screen.findByRole('switch', { name: 'Allow downloads' }));

  expect(
    await screen.findByRole('switch', { name: 'Allow downloads', checked: true }),
  ).toBeOnTheScreen();
});

test('a switch that cannot be saved turns back and says why', async () => {
  await renderScreen(SettingsScreen, { routes: { 'PATCH /settings': OUTAGE } });

  await userEvent.press(await screen.findByRole('switch', { name: 'Allow downloads' }));

  expect(await screen.findByText('Try again in a moment.')).toBeOnTheScreen();
  expect(
    await screen.findByRole('switch', { name: 'Allow downloads', checked: false }),
  ).toBeOnTheScreen();
});

test('a member sees downloads read-only, with the reason', async () => {
  await renderScreen(SettingsScreen, {
    routes: {
      'GET /me': { ...OWNER_PROFILE, member: MEMBER },
      'GET /members': { members: [OWNER, MEMBER] },
    },
  });

  expect(await screen.findByText('Only Maya Chen, the owner, can change this.')).toBeOnTheScreen();
  expect(screen.queryByRole('switch', { name: 'Allow downloads' })).toBeNull();
});

test.each([
  ['Contacts access is off', { contactsPermission: 'denied' }],
  ['Notifications are blocked', { pushPermission: 'denied' }],
] as const)('"%s" leads to the system settings', async (label, device) => {
  const { controls } = await renderScreen(SettingsScreen, { device });

  await userEvent.press(await screen.findByText(label));

  expect(controls.getState().lastOpenedPage).toBe('systemSettings');
});

test('Sign out stays reachable when the settings cannot be loaded', async () => {
  await renderScreen(SettingsScreen, { routes: { 'GET /settings': OUTAGE } });

  expect(
    await screen.findByText(/^Couldn't load your settings/, {}, { timeout: 5000 }),
  ).toBeOnTheScreen();
  expect(screen.getByText('Sign out')).toBeOnTheScreen();
});

test('an owner is told to hand over the team before deleting their account', async () => {
  const { requests } = await renderScreen(SettingsScreen);

  await userEvent.press(screen.getByText('Delete account'));

  expect(await screen.findByText('Your team needs an owner')).toBeOnTheScreen();
  expect(requests.map(({ route }) => route)).not.toContain('DELETE /me');
});
