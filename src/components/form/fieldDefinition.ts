import type { FieldPath, FieldValues } from 'react-hook-form';
import type { IconName } from '../Icon';
import type { MultilineFieldProps } from './MultilineField';
import type { PhoneNumberFieldProps } from './PhoneNumberField';
import type { SelectFieldProps } from './SelectField';
import type { TextFieldProps, TextFieldType } from './TextField';

type Options<Props> = Omit<Props, 'value' | 'onChange' | 'onBlur' | 'ref' | 'errorMessage'>;

/** One entry of a form's field list. Its other properties are the props of that type's component. */
export type FieldDefinition<Values extends FieldValues> = { name: FieldPath<Values> } & (
  | (Options<TextFieldProps> & { type: TextFieldType })
  | (Options<MultilineFieldProps> & { type: 'multiline' })
  | (Options<PhoneNumberFieldProps> & { type: 'phoneNumber' })
  | (Options<SelectFieldProps> & { type: 'select' })
  | { type: 'switch'; label: string; caption?: string; icon?: IconName }
);
