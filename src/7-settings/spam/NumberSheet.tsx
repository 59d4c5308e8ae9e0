import type { ReactElement } from 'react';
import { z } from 'zod';
import { useProfile, useSettings } from '../../api';
import { useZodForm } from '../../components/form/useZodForm';
import {
  getPhoneNumberCountry,
  phoneNumberSchema,
  toPhoneNumberInput,
} from '../../utils/phoneNumbers';
import { FormSheet } from '../common/FormSheet';

interface NumberSheetProps {
  title: string;
  message: string;
  submitLabel: string;
  /** `number` is E.164. A rejection keeps the sheet open, with its message beside the field. */
  onSave(number: string): Promise<void>;
  onClose(): void;
}

const SCHEMA = z.object({ number: phoneNumberSchema });

export function NumberSheet({ onSave, ...props }: NumberSheetProps): ReactElement {
  const homeCountry = getPhoneNumberCountry(useProfile().data?.workspace?.faxNumber);
  const favouriteCountries = useSettings().data?.favouriteCountries;
  const form = useZodForm(SCHEMA, { number: toPhoneNumberInput(null, homeCountry) });

  return (
    <FormSheet
      {...props}
      form={form}
      field={{
        name: 'number',
        type: 'phoneNumber',
        label: 'Fax number',
        autoFocus: true,
        favouriteCountries,
      }}
      onSave={({ number }) => onSave(number)}
    />
  );
}
