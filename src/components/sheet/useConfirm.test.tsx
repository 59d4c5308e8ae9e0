import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderThemed } from '../../../dev/testing/renderThemed';
import { Button } from '../Button';
import { useConfirm } from './useConfirm';

function DeleteButton({ onAnswer }) {
  const confirm = useConfirm();
  const request = { title: 'Delete this fax?', confirmLabel: 'Delete fax' };
  return <Button label="Delete" onPress={() => confirm(request).then(onAnswer)} />;
}

test.each([
  ['Delete fax', true],
  ['Cancel', false],
  ['Close', false],
])('pressing %s closes the sheet and answers %s', async (label, expected) => {
  const onAnswer = jest.fn();
  renderThemed(<DeleteButton onAnswer={onAnswer} />);
  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));
  fireEvent.press(screen.getByRole('button', { name: label }));
  await waitFor(() => expect(onAnswer).toHaveBeenCalledWith(expected));
  expect(screen.queryByText('Delete this fax?')).toBeNull();
});
