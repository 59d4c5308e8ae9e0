import { screen, userEvent } from '@testing-library/react-native';
import { renderScreen } from '../../dev/testing/renderScreen';
import { OWNER_PROFILE } from '../../dev/testing/sampleResponses';
import { StubRefusal } from '../../dev/testing/stubApi';
import { SetupScreen } from './SetupScreen';

jest.useFakeTimers();

const NEW_PROFILE = { ...OWNER_PROFILE, member: undefined, workspace: undefined };

function renderSetup(response = OWNER_PROFILE.workspace) {
  return renderScreen(SetupScreen, {
    routes: { 'GET /me': NEW_PROFILE, 'PATCH /me': NEW_PROFILE, 'POST /workspaces': response },
  });
}

async function submitForm() {
  await userEvent.paste(screen.getByLabelText('App ID'), ' app-1 ');
  await userEvent.paste(screen.getByLabelText('API key'), 'key-1\n');
  await userEvent.paste(screen.getByLabelText('User ID'), 'front-desk');
  await userEvent.paste(screen.getByLabelText('Fax number'), '+44 (0)20 7946 0123');
  await userEvent.paste(screen.getByLabelText('Organisation'), 'Lakeside Dental');
  await userEvent.press(screen.getByRole('button', { name: 'Test and connect' }));
}

test('sends trimmed credentials, an E.164 number and the time zone', async () => {
  const { requests } = await renderSetup();

  await submitForm();

  expect(requests.find(({ route }) => route === 'POST /workspaces').body).toEqual({
    appId: 'app-1',
    apiKey: 'key-1',
    userId: 'front-desk',
    faxNumber: '+442079460123',
    name: 'Lakeside Dental',
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  });
});

test('names each empty field and sends nothing', async () => {
  const { requests } = await renderSetup();

  await userEvent.press(screen.getByRole('button', { name: 'Test and connect' }));

  expect(screen.getAllByText(/^Enter /)).toHaveLength(5);
  expect(requests.filter(({ route }) => !route.startsWith('GET'))).toEqual([]);
});

test('marks the field that the server refuses', async () => {
  const message = "Your fax provider doesn't know this user ID.";
  await renderSetup(new StubRefusal(422, { code: 'invalid', field: 'userId', message }));

  await submitForm();

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('User ID')).toHaveProp('aria-invalid', true);
});

test('a provider outage marks no field and keeps what was typed', async () => {
  const message = "Your fax provider isn't answering.";
  await renderSetup(new StubRefusal(503, { code: 'unavailable', message }));

  await submitForm();

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('API key')).toHaveProp('aria-invalid', false);
  expect(screen.getByLabelText('User ID')).toHaveDisplayValue('front-desk');
});

test('refused credentials are not saved to the keychain', async () => {
  const refusal = new StubRefusal(422, { code: 'invalid', field: 'apiKey', message: 'Refused.' });
  const { services } = await renderSetup(refusal);

  await submitForm();

  await screen.findByText('Refused.');
  expect(await services.secureStorage.getItem('credentials')).toBeNull();
});
