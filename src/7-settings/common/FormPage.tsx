import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { toApiError } from '../../api';
import { Button } from '../../components/Button';
import type { FieldDefinition } from '../../components/form/fieldDefinition';
import { FormFields } from '../../components/form/FormFields';
import { showFormError } from '../../components/form/showFormError';
import { useConfirm } from '../../components/sheet/useConfirm';
import { Text } from '../../components/Text';
import { showToast } from '../../components/toast/toastQueue';
import { useExclusiveAction } from '../../components/useExclusiveAction';
import { SettingsPage } from './SettingsPage';

interface FormPageProps<Values extends FieldValues, Output> {
  title: string;
  introduction?: string;
  form: UseFormReturn<Values, unknown, Output>;
  fields: readonly FieldDefinition<Values>[];
  submitLabel?: string;
  successMessage: string;
  onSave(values: Output): Promise<unknown>;
  /** Shown below the fields. */
  children?: ReactNode;
}

/** A form that closes once it is saved, and asks before unsaved text is lost. */
export function FormPage<Values extends FieldValues, Output>({
  title,
  introduction,
  form,
  fields,
  submitLabel = 'Save',
  successMessage,
  onSave,
  children,
}: FormPageProps<Values, Output>): ReactElement {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const runExclusively = useExclusiveAction();
  const [isSaved, setIsSaved] = useState(false);
  const { isDirty, isSubmitting } = useFormState({ control: form.control });

  usePreventRemove(isDirty && !isSaved, async ({ data }) => {
    const isConfirmed = await confirm({
      title: 'Discard your changes?',
      message: "They haven't been saved.",
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
    });
    if (isConfirmed) {
      navigation.dispatch(data.action);
    }
  });

  // An effect, so that the guard above is lifted before the screen closes.
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  async function saveValues(values: Output): Promise<void> {
    try {
      await onSave(values);
      showToast(successMessage);
      setIsSaved(true);
    } catch (error) {
      showFormError(form, toApiError(error));
    }
  }

  function submitForm(): void {
    runExclusively(form.handleSubmit(saveValues));
  }

  return (
    <SettingsPage
      title={title}
      footer={<Button label={submitLabel} isLoading={isSubmitting} onPress={submitForm} />}
    >
      {introduction && <Text variant="secondary">{introduction}</Text>}
      <FormFields form={form} fields={fields} onSubmit={submitForm} />
      {children}
    </SettingsPage>
  );
}
