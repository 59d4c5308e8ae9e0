import { screen, userEvent } from '@testing-library/react-native';
import { renderThemed } from '../../dev/testing/renderThemed';
import { Button } from './Button';

test('a loading button ignores presses', async () => {
  const onPress = jest.fn();
  renderThemed(<Button label="Send fax" isLoading onPress={onPress} />);
  await userEvent.press(screen.getByRole('button', { name: 'Send fax', busy: true }));
  expect(onPress).not.toHaveBeenCalled();
});

test('a button has its fill and a 44-point target on a phone', () => {
  renderThemed(<Button label="Send fax" />);
  expect(screen.getByRole('button')).toHaveStyle({ backgroundColor: '#B12020', minHeight: 44 });
});

test('a serif label has lining numerals on a phone', () => {
  renderThemed(<Button label="Reply to 2 senders" />);
  expect(screen.getByText('Reply to 2 senders')).toHaveStyle({
    fontFamily: 'EBGaramond-SemiBold',
    fontSize: 20,
    lineHeight: 26,
    fontVariant: ['lining-nums'],
  });
});
