import { useCurrentMember, type Fax } from '../api';
import { useConfirm } from '../components/sheet/useConfirm';
import { useReplyingLabel } from '../components/useReplyingLabel';
import { getFirstName } from '../utils/text';

const METHOD_LABELS = { fax: 'by fax', phone: 'by phone', text: 'by text' };

/** Says who has replied, or is replying, to `faxes`. Undefined when nobody else is involved. */
export function useReplyConflict(faxes: Fax[]): string | undefined {
  const memberId = useCurrentMember()?.id;
  const replyingLabel = useReplyingLabel({
    replyPresences: faxes.flatMap(({ replyPresences }) => replyPresences),
  });
  const repliedFaxes = faxes.filter(({ status }) => status === 'Replied');

  if (repliedFaxes.length > 0 && faxes.length > 1) {
    const verb = repliedFaxes.length === 1 ? 'has' : 'have';
    return `${repliedFaxes.length} of these faxes already ${verb} a reply`;
  }
  if (repliedFaxes.length > 0) {
    const reply = repliedFaxes[0]?.lastReply;
    if (!reply || reply.isFailed) {
      return 'This fax already has a reply';
    }
    const name = reply.byMember === memberId ? 'You' : getFirstName(reply.byMemberName);
    return `${name} already replied ${METHOD_LABELS[reply.method]}`;
  }

  return replyingLabel && faxes.length > 1
    ? `${replyingLabel} to one of these faxes`
    : replyingLabel;
}

/** Returns a function that resolves with true unless the user declines to send a second reply. */
export function useConfirmSecondReply(faxes: Fax[]): () => Promise<boolean> {
  const confirm = useConfirm();
  const conflict = useReplyConflict(faxes);
  return async () =>
    conflict === undefined ||
    confirm({
      title: conflict,
      message: 'If you send this too, the sender may get two replies.',
      confirmLabel: 'Send anyway',
      cancelLabel: "Don't send",
    });
}
