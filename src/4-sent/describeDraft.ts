import type { DraftFields } from '../store';
import { formatPageCount, formatQuantity, joinDetails } from '../utils/text';

/** "Reply · cover sheet · 2 attachments". */
export function describeDraft({
  replyToFaxId,
  sourceFaxId,
  sourcePages = [],
  hasCoverSheet,
  attachments,
}: DraftFields): string {
  const otherPurpose = sourceFaxId ? 'Forward' : 'New fax';
  return joinDetails(
    replyToFaxId ? 'Reply' : otherPurpose,
    hasCoverSheet && 'cover sheet',
    sourcePages.length > 0 && formatPageCount(sourcePages.length),
    attachments.length > 0 && formatQuantity(attachments.length, 'attachment'),
  );
}
