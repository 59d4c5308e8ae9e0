import { toApiError, useCancelOutboundFax, useRetryOutboundFax, type Fax } from '../api';
import { updateFax, useAppDispatch } from '../store';
import { useAskPhoneNumber } from './form/useAskPhoneNumber';
import { useConfirm } from './sheet/useConfirm';
import { showErrorToast, showUndoToast } from './toast/toastQueue';
import { useExclusiveAction } from './useExclusiveAction';

interface OutboundActionsState {
  isPending: boolean;
  cancelFax(): Promise<void>;
  retryFax(): Promise<void>;
  /** Archives a failed fax, which removes it from the Failed filter and the badge. */
  dismissFax(): void;
}

export function useOutboundActions(fax: Fax): OutboundActionsState {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const askPhoneNumber = useAskPhoneNumber();
  const runExclusively = useExclusiveAction();
  const cancellation = useCancelOutboundFax();
  const retry = useRetryOutboundFax();

  async function confirmAndCancel(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Cancel this fax?',
      message: "Pages that have already gone through can't be taken back.",
      confirmLabel: 'Cancel fax',
      cancelLabel: 'Keep sending',
    });
    if (isConfirmed) {
      await cancellation.mutateAsync(fax.id);
    }
  }

  async function confirmAndRetry(): Promise<void> {
    const toNumber = await askPhoneNumber({
      title: 'Retry this fax',
      message: fax.outbound?.isUnconfirmed
        ? "It may have arrived already. We'll check again before anything is sent."
        : 'The same pages go out again. Change the number if it was wrong.',
      label: 'Fax number',
      confirmLabel: 'Send again',
      initialNumber: fax.remoteNumber,
    });
    if (toNumber === undefined) {
      return;
    }
    // Without `isDuplicateAccepted`, the server searches the provider's records once more.
    try {
      await retry.mutateAsync({ fax, toNumber });
    } catch (error) {
      if (toApiError(error).code !== 'unconfirmed_send') {
        throw error;
      }
      const isDuplicateAccepted = await confirm({
        title: 'They may get it twice',
        message: "We still can't tell whether this fax arrived. If you can, ask them first.",
        confirmLabel: 'Send anyway',
        cancelLabel: "Don't send",
      });
      if (isDuplicateAccepted) {
        await retry.mutateAsync({ fax, toNumber, isDuplicateAccepted });
      }
    }
  }

  function runAction(action: () => Promise<void>): Promise<void> {
    return runExclusively(action).catch(error => showErrorToast(toApiError(error).message));
  }

  return {
    isPending: cancellation.isPending || retry.isPending,
    cancelFax: () => runAction(confirmAndCancel),
    retryFax: () => runAction(confirmAndRetry),
    dismissFax() {
      dispatch(updateFax(fax.id, { archived: true }));
      showUndoToast('Failed fax dismissed', () => dispatch(updateFax(fax.id, { archived: false })));
    },
  };
}
