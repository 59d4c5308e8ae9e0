import type { Fax } from '../api';
import { MAX_BULK_REPLY_FAX_COUNT } from '../utils/limits';

/** Returns why the server would refuse one reply to all of `faxes`, in the user's words. */
export function findReplyProblem(faxes: Fax[]): string | undefined {
  if (faxes.some(({ category }) => category === 'Spam')) {
    return 'To reply, leave out the faxes marked as spam.';
  }
  return faxes.length > MAX_BULK_REPLY_FAX_COUNT
    ? `You can reply to up to ${MAX_BULK_REPLY_FAX_COUNT} faxes at once.`
    : undefined;
}
