import { useDeleteFax, useReachability, type Fax } from '../api';
import { useConfirm } from '../components/sheet/useConfirm';
import { showErrorToast, showToast } from '../components/toast/toastQueue';

/** Returns a function that resolves with true once the fax is deleted. */
export function useDeleteWithConfirmation(): (fax: Fax) => Promise<boolean> {
  const confirm = useConfirm();
  const deleteFax = useDeleteFax().mutateAsync;
  const isOnline = useReachability() === 'online';

  return async fax => {
    if (!isOnline) {
      showErrorToast("Deleting a fax needs a connection. Try again when you're back online.");
      return false;
    }
    const isConfirmed = await confirm({
      title: 'Delete this fax?',
      message:
        "It's removed for your whole team and from your fax provider, and can't be brought back. The Deleted log keeps a record.",
      confirmLabel: 'Delete fax',
    });
    if (!isConfirmed) {
      return false;
    }
    return deleteFax(fax.id).then(
      () => {
        showToast('Fax deleted');
        return true;
      },
      error => {
        showErrorToast(error.message);
        return false;
      },
    );
  };
}
