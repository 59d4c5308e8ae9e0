import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../dev/testing/renderScreen';
import { Text } from '../components/Text';
import { ErrorBoundary } from './ErrorBoundary';

jest.useFakeTimers();

test('"Start again" mounts the screens anew after a render error', async () => {
  // React logs the error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let shouldThrow = true;
  function FaultyScreen() {
    if (shouldThrow) {
      throw new Error('shouldThrow is true');
    }
    return <Text>Inbox</Text>;
  }
  await renderScreen(() => (
    <ErrorBoundary>
      <FaultyScreen />
    </ErrorBoundary>
  ));

  shouldThrow = false;
  fireEvent.press(screen.getByRole('button', { name: 'Start again' }));

  expect(screen.getByText('Inbox')).toBeOnTheScreen();
});
