import { hasFaxAccess, MAX_FAX_COUNT, useProfile, useRestoreSpamFaxes } from '../../api';
import { useConfirm } from '../../components/sheet/useConfirm';
import { formatBadgeCount, formatFaxCount } from '../../utils/text';
import { reportOutcome } from '../common/reportOutcome';

/** "3 faxes". The server's count stops at 100. */
export function formatSpamFaxCount(count: number): string {
  return count < MAX_FAX_COUNT ? formatFaxCount(count) : `${formatBadgeCount(count)} faxes`;
}

/** Returns a function that offers to move the faxes of `numbers` out of Spam, if there are any. */
export function useOfferRestoration(): (numbers: string[], spamFaxCount: number) => Promise<void> {
  const canRestore = hasFaxAccess(useProfile().data);
  const confirm = useConfirm();
  const restoreSpamFaxes = useRestoreSpamFaxes();

  return async (numbers, spamFaxCount) => {
    if (spamFaxCount === 0 || !canRestore) {
      return;
    }
    const faxes = formatSpamFaxCount(spamFaxCount);
    const isConfirmed = await confirm({
      title: 'Restore earlier faxes?',
      message: `Spam holds ${faxes} from this sender.`,
      confirmLabel: 'Move to the Inbox',
      cancelLabel: 'Leave in Spam',
    });
    if (isConfirmed) {
      await reportOutcome(restoreSpamFaxes.mutateAsync(numbers), `${faxes} restored`);
    }
  };
}
