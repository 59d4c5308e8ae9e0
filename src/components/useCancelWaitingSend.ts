import { cancelWaitingSend, useAppDispatch } from '../store';
import { useConfirm } from './sheet/useConfirm';
import { showErrorToast, showToast } from './toast/toastQueue';
import { useExclusiveAction } from './useExclusiveAction';

/** Returns a function that asks first, and then withdraws an entry of the offline queue. */
export function useCancelWaitingSend(): (entryId: string) => Promise<void> {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const runExclusively = useExclusiveAction();

  return entryId =>
    runExclusively(async () => {
      const isConfirmed = await confirm({
        title: 'Cancel this fax?',
        message: "It's still waiting on this device. Cancelling discards it.",
        confirmLabel: 'Cancel fax',
        cancelLabel: 'Keep waiting',
      });
      const result = isConfirmed && dispatch(cancelWaitingSend(entryId));
      if (result === 'cancelled') {
        showToast('Fax cancelled. Nothing was sent.');
      } else if (result === 'tooLate') {
        showErrorToast('It may already be on its way. You can cancel it once it shows as sent.');
      }
    });
}
