import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { z } from 'zod';
import { renderThemed } from '../../../dev/testing/renderThemed';
import { phoneNumberSchema, toPhoneNumberInput } from '../../utils/phoneNumbers';
import { FormFields } from './FormFields';
import { useZodForm } from './useZodForm';

const SCHEMA = z.object({ message: z.string(), faxNumber: phoneNumberSchema });
const FIELDS = [
  {
    name: 'message',
    type: 'multiline',
    label: 'Message',
    maxLength: 300,
    hasPlaceholderButtons: true,
  },
  { name: 'faxNumber', type: 'phoneNumber', label: 'Fax number' },
];

function Form({ onSubmit = () => {} }) {
  const form = useZodForm(SCHEMA, { message: 'Hello !', faxNumber: toPhoneNumberInput(null) });
  return (
    <FormFields
      form={form}
      fields={FIELDS}
      onSubmit={form.handleSubmit(values => onSubmit(values.faxNumber))}
    />
  );
}

function submitFaxNumber(text) {
  fireEvent.changeText(screen.getByLabelText('Fax number'), text);
  fireEvent(screen.getByLabelText('Fax number'), 'submitEditing');
}

test('an invalid field shows its cause and prevents submission', async () => {
  const onSubmit = jest.fn();
  renderThemed(<Form onSubmit={onSubmit} />);
  submitFaxNumber('555 0147');
  expect(await screen.findByText(/too short/)).toBeOnTheScreen();
  expect(onSubmit).not.toHaveBeenCalled();
});

test('the return key of the last input submits the parsed values', async () => {
  const onSubmit = jest.fn();
  renderThemed(<Form onSubmit={onSubmit} />);
  submitFaxNumber('4155550142');
  await waitFor(() => expect(onSubmit).toHaveBeenCalledWith('+14155550142'));
});

test('a country is found by a dial code that starts with a plus sign', () => {
  renderThemed(<Form />);
  fireEvent.press(screen.getByLabelText('Country: US +1'));
  fireEvent.changeText(screen.getByLabelText('Search countries'), '+353');
  expect(screen.queryByText('France')).toBeNull();
  fireEvent.press(screen.getByText('Ireland'));
  expect(screen.getByLabelText('Country: IE +353')).toBeOnTheScreen();
});

test('a placeholder is inserted at the caret', () => {
  renderThemed(<Form />);
  fireEvent(screen.getByLabelText('Message'), 'selectionChange', {
    nativeEvent: { selection: { start: 6, end: 6 } },
  });
  fireEvent.press(screen.getByLabelText('Insert {sender}'));
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hello {sender}!');
});
