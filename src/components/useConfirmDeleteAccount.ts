import { useProfile } from '../api';
import { useDeleteAccount } from '../store';
import { showErrorToast } from './toast/toastQueue';
import { useConfirmDeparture } from './useConfirmDeparture';

/** Returns a function that asks, and then deletes the account. The server refuses an owner's. */
export function useConfirmDeleteAccount(): () => Promise<void> {
  const workspace = useProfile().data?.workspace;
  const confirmDeparture = useConfirmDeparture();
  const deleteAccount = useDeleteAccount();

  return async () => {
    const isConfirmed = await confirmDeparture({
      title: 'Delete your account?',
      message: workspace
        ? `You'll leave ${workspace.name}, and your account will be erased for good. The team keeps its faxes and activity.`
        : 'Your account will be erased for good.',
      confirmLabel: 'Delete account',
    });
    if (isConfirmed) {
      await deleteAccount.mutateAsync().catch(error => showErrorToast(error.message));
    }
  };
}
