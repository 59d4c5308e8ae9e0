import {
  useCancelSubscription,
  useManageSubscription,
  useRestoreSubscription,
  useStartTrial,
  useSubscribe,
  type ApiError,
} from '../api';
import { useConfirm } from '../components/sheet/useConfirm';
import { showErrorToast, showToast } from '../components/toast/toastQueue';

/** The props of the button that runs an action. */
interface BillingAction {
  onPress(): void;
  isLoading: boolean;
  isDisabled: boolean;
}

type BillingActions = Record<
  'startTrial' | 'subscribe' | 'restore' | 'manage' | 'cancel',
  BillingAction
>;

function showBillingError(error: ApiError): void {
  const isStoreFailure = error.code === 'internal' && error.status === undefined;
  showErrorToast(
    isStoreFailure ? "The store isn't answering. Try again in a moment." : error.message,
  );
}

/** Billing can be slow, so the other actions are disabled while one runs. */
export function useBillingActions(): BillingActions {
  const confirm = useConfirm();
  const startTrial = useStartTrial();
  const subscribe = useSubscribe();
  const restore = useRestoreSubscription();
  const manage = useManageSubscription();
  const cancel = useCancelSubscription();
  const isBusy = [startTrial, subscribe, restore, manage, cancel].some(
    ({ isPending }) => isPending,
  );

  function createAction(isLoading: boolean, run: () => Promise<unknown>): BillingAction {
    return {
      onPress: () => run().catch(showBillingError),
      isLoading,
      isDisabled: isBusy && !isLoading,
    };
  }

  return {
    startTrial: createAction(startTrial.isPending, () => startTrial.mutateAsync()),
    manage: createAction(manage.isPending, () => manage.mutateAsync()),
    subscribe: createAction(subscribe.isPending, async () => {
      if ((await subscribe.mutateAsync()).state === 'active') {
        showToast("You're subscribed. Thank you.");
      }
    }),
    restore: createAction(restore.isPending, async () => {
      const { state } = await restore.mutateAsync();
      showToast(state === 'active' ? 'Subscription restored.' : 'No subscription to restore.');
    }),
    cancel: createAction(cancel.isPending, async () => {
      const isConfirmed = await confirm({
        title: 'Cancel for your whole team?',
        message:
          'Everyone keeps access until the period ends, and your faxes are kept after that. If you pay through a store, cancel there too.',
        confirmLabel: 'Confirm cancellation',
        cancelLabel: 'Keep it',
      });
      if (isConfirmed) {
        await cancel.mutateAsync();
      }
    }),
  };
}
