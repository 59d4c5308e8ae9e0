import type { ReactElement, ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { toApiError } from '../../api';
import { Button } from '../../components/Button';
import type { FieldDefinition } from '../../components/form/fieldDefinition';
import { FormFields } from '../../components/form/FormFields';
import { Sheet } from '../../components/sheet/Sheet';
import { Text } from '../../components/Text';
import { useExclusiveAction } from '../../components/useExclusiveAction';

interface FormSheetProps<Values extends FieldValues, Output> {
  title: string;
  message: string;
  form: UseFormReturn<Values, unknown, Output>;
  field: FieldDefinition<Values>;
  submitLabel: string;
  /** A rejection is shown beside the field, because a sheet covers toasts. */
  onSave(values: Output): Promise<void>;
  onClose(): void;
  children?: ReactNode;
}

/** An open sheet with one field. */
export function FormSheet<Values extends FieldValues, Output>({
  title,
  message,
  form,
  field,
  submitLabel,
  onSave,
  onClose,
  children,
}: FormSheetProps<Values, Output>): ReactElement {
  const runExclusively = useExclusiveAction();
  const { isSubmitting } = useFormState({ control: form.control });

  async function saveValues(values: Output): Promise<void> {
    try {
      await onSave(values);
    } catch (error) {
      form.setError(field.name, { message: toApiError(error).message });
    }
  }

  function submitForm(): void {
    runExclusively(form.handleSubmit(saveValues));
  }

  return (
    <Sheet
      isOpen
      title={title}
      onClose={onClose}
      footer={<Button label={submitLabel} isLoading={isSubmitting} onPress={submitForm} />}
    >
      <Text color="textSecondary">{message}</Text>
      <FormFields form={form} fields={[field]} onSubmit={submitForm} />
      {children}
    </Sheet>
  );
}
