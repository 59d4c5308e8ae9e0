import { toApiError } from '../../api';
import { showErrorToast, showToast } from '../../components/toast/toastQueue';

/** Shows `successMessage` or the failure as a toast. Resolves with whether `request` succeeded. */
export async function reportOutcome(
  request: Promise<unknown>,
  successMessage?: string,
): Promise<boolean> {
  try {
    await request;
  } catch (error) {
    showErrorToast(toApiError(error).message);
    return false;
  }
  if (successMessage) {
    showToast(successMessage);
  }
  return true;
}
