import type { ReactElement } from 'react';
import { z } from 'zod';
import { phoneNumberSchema, type PhoneNumberInput } from '../../utils/phoneNumbers';
import { Button } from '../Button';
import { Sheet } from '../sheet/Sheet';
import { Text } from '../Text';
import { FormFields } from './FormFields';
import { useZodForm } from './useZodForm';

export interface PhoneNumberSheetProps {
  title: string;
  message?: string;
  label: string;
  confirmLabel: string;
  initialValue: PhoneNumberInput;
  favouriteCountries?: readonly string[];
  /** Receives the number in E.164, or undefined when the sheet is dismissed. */
  onClose(number: string | undefined): void;
}

const schema = z.object({ number: phoneNumberSchema });

export function PhoneNumberSheet({
  title,
  message,
  label,
  confirmLabel,
  initialValue,
  favouriteCountries,
  onClose,
}: PhoneNumberSheetProps): ReactElement {
  const form = useZodForm(schema, { number: initialValue });
  const submitForm = form.handleSubmit(({ number }) => onClose(number));
  const autoFocus = initialValue.text === '';

  return (
    <Sheet
      isOpen
      title={title}
      onClose={() => onClose(undefined)}
      footer={<Button label={confirmLabel} onPress={() => submitForm()} />}
    >
      {message ? <Text color="textSecondary">{message}</Text> : null}
      <FormFields
        form={form}
        fields={[{ name: 'number', type: 'phoneNumber', label, favouriteCountries, autoFocus }]}
        onSubmit={submitForm}
      />
    </Sheet>
  );
}
