import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import type { ApiError } from '../../api';
import { showErrorToast } from '../toast/toastQueue';

/** Shows a refusal beside the field that it names, and any other failure as a toast. */
export function showFormError<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  { field, message }: ApiError,
): void {
  if (field !== undefined && field in form.getValues()) {
    form.setError(field as FieldPath<Values>, { message }, { shouldFocus: true });
  } else {
    showErrorToast(message);
  }
}
