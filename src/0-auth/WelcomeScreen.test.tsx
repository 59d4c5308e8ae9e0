import { screen, userEvent } from '@testing-library/react-native';
import { renderScreen } from '../../dev/testing/renderScreen';
import { StubRefusal } from '../../dev/testing/stubApi';
import { WelcomeScreen } from './WelcomeScreen';

jest.useFakeTimers();

async function submitAddress(address, response = null) {
  const rendered = await renderScreen(WelcomeScreen, {
    isSignedIn: false,
    routes: { 'POST /auth/email': response },
  });
  await userEvent.paste(screen.getByLabelText('Work e-mail'), address);
  await userEvent.press(screen.getByRole('button', { name: 'E-mail me a sign-in link' }));
  return rendered;
}

test('requests a link for the trimmed address', async () => {
  const { requests } = await submitAddress(' maya@northgate.example ');

  expect(requests).toMatchObject([
    { route: 'POST /auth/email', body: { email: 'maya@northgate.example' } },
  ]);
});

test('continues to Check your e-mail', async () => {
  const { navigationActions } = await submitAddress('maya@northgate.example');

  expect(navigationActions).toMatchObject([
    { payload: { name: 'CheckEmail', params: { email: 'maya@northgate.example' } } },
  ]);
});

test('refuses a malformed address without a request', async () => {
  const { requests } = await submitAddress('maya.northgate');

  expect(screen.getByText('Enter an e-mail address like name@example.com.')).toBeOnTheScreen();
  expect(requests).toEqual([]);
});

test('shows a rate limit and keeps the address', async () => {
  const message = 'Try again in 15 minutes.';
  await submitAddress(
    'maya@northgate.example',
    new StubRefusal(429, { code: 'rate_limited', message }),
  );

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('Work e-mail')).toHaveDisplayValue('maya@northgate.example');
});
