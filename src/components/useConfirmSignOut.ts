import { useSignOut, useUnsentCount } from '../store';
import { formatQuantity } from '../utils/text';
import { useConfirm } from './sheet/useConfirm';
import { showErrorToast } from './toast/toastQueue';

export function describeUnsentWork(unsentCount: number): string {
  return `${formatQuantity(unsentCount, 'unsent fax or change', 'unsent faxes or changes')} on this device will be lost.`;
}

/** Returns a function that asks, warning about unsent work, and then signs out. */
export function useConfirmSignOut(): () => Promise<void> {
  const confirm = useConfirm();
  const signOut = useSignOut();
  const unsentCount = useUnsentCount();

  return async () => {
    const isConfirmed = await confirm({
      title: 'Sign out?',
      message:
        unsentCount > 0
          ? describeUnsentWork(unsentCount)
          : "You'll need a new e-mail link to sign back in.",
      confirmLabel: 'Sign out',
    });
    if (isConfirmed) {
      await signOut.mutateAsync().catch(error => showErrorToast(error.message));
    }
  };
}
