import type { ReactElement } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import styled from 'styled-components/native';
import { Stack } from '../Stack';
import type { FieldDefinition } from './fieldDefinition';
import { FormField } from './FormField';

type FormFieldsProps<Values extends FieldValues, Output> = {
  form: UseFormReturn<Values, unknown, Output>;
  fields: readonly FieldDefinition<Values>[];
  /** Called by the return key of the last input. Pass the result of `form.handleSubmit`. */
  onSubmit?: () => void;
};

const Container = styled(Stack)`
  padding: 8px 0px;
`;

/** Renders a field list. The return key moves to the next input. */
export function FormFields<Values extends FieldValues, Output>({
  form,
  fields,
  onSubmit,
}: FormFieldsProps<Values, Output>): ReactElement {
  return (
    <Container $gap={16}>
      {fields.map((definition, index) => {
        const nextInput = fields
          .slice(index + 1)
          .find(({ type }) => type !== 'select' && type !== 'switch');
        return (
          <FormField
            key={definition.name}
            control={form.control}
            definition={definition}
            returnKeyProps={
              nextInput
                ? {
                    enterKeyHint: 'next',
                    submitBehavior: 'submit',
                    onSubmitEditing: () => form.setFocus(nextInput.name),
                  }
                : { enterKeyHint: 'done', onSubmitEditing: () => onSubmit?.() }
            }
          />
        );
      })}
    </Container>
  );
}
