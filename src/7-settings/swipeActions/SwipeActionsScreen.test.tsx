import { screen, userEvent } from '@testing-library/react-native';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { SwipeActionsScreen } from './SwipeActionsScreen';

jest.useFakeTimers();

test('refuses a fifth action without a request', async () => {
  const { requests } = await renderScreen(SwipeActionsScreen);

  await userEvent.press(await screen.findByRole('button', { name: 'Add Hide' }));

  expect(await screen.findByText(/^A swipe shows up to 4 actions/)).toBeOnTheScreen();
  expect(requests.map(({ route }) => route)).not.toContain('PATCH /settings');
});
