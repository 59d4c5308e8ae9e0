import type { ReactElement } from 'react';
import { type Control, type FieldValues, useController } from 'react-hook-form';
import { RowGroup } from '../RowGroup';
import { SwitchRow } from '../SwitchRow';
import type { TextInputProps } from '../TextInput';
import type { FieldDefinition } from './fieldDefinition';
import { MultilineField } from './MultilineField';
import { PhoneNumberField } from './PhoneNumberField';
import { SelectField } from './SelectField';
import { TextField } from './TextField';

type FormFieldProps<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  definition: FieldDefinition<Values>;
  returnKeyProps?: Pick<TextInputProps, 'enterKeyHint' | 'submitBehavior' | 'onSubmitEditing'>;
};

/** Binds one field definition to its form. */
export function FormField<Values extends FieldValues, Output>({
  control,
  definition,
  returnKeyProps,
}: FormFieldProps<Values, Output>): ReactElement {
  const { name, ...options } = definition;
  const { field, fieldState } = useController({ control, name });
  const valueProps = { value: field.value, onChange: field.onChange };
  const errorMessage = fieldState.error?.message;
  const inputProps = { ...valueProps, errorMessage, ref: field.ref, onBlur: field.onBlur };

  switch (options.type) {
    case 'switch':
      return (
        <RowGroup>
          <SwitchRow
            label={options.label}
            caption={options.caption}
            icon={options.icon}
            {...valueProps}
          />
        </RowGroup>
      );
    case 'select':
      return <SelectField {...omitType(options)} {...valueProps} errorMessage={errorMessage} />;
    case 'multiline':
      return <MultilineField {...omitType(options)} {...inputProps} />;
    case 'phoneNumber':
      return <PhoneNumberField {...returnKeyProps} {...omitType(options)} {...inputProps} />;
    default:
      return <TextField {...returnKeyProps} {...options} {...inputProps} />;
  }
}

function omitType<Options extends { type: string }>({
  type: _type,
  ...props
}: Options): Omit<Options, 'type'> {
  return props;
}
