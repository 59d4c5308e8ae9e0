import { useEffect, useEffectEvent, type ReactElement } from 'react';
import {
  confirmSend,
  discardSend,
  dismissFirstNotice,
  useAppDispatch,
  useAppSelector,
  type Notice,
} from '../store';
import { ConfirmSheet } from './sheet/ConfirmSheet';
import { showErrorToast, showToast, type ToastContent } from './toast/toastQueue';

interface QueueFeedbackProps {
  /** Opens Compose on a refused fax. */
  onOpenDraft?(draftId: string): void;
  /** Opens Bulk Reply on the faxes of a refused bulk reply. */
  onOpenBulkReply?(faxIds: string[]): void;
}

/** Shows the queue's refusals, and asks before a second reply. Mount it once, behind the lock. */
export function QueueFeedback({
  onOpenDraft,
  onOpenBulkReply,
}: QueueFeedbackProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const notice = useAppSelector(({ notices }) => notices[0]);
  const conflict = useAppSelector(({ queue }) =>
    queue.find(({ status }) => status === 'needsConfirmation'),
  );

  function getEditAction({ draftId, bulkFaxIds }: Notice): ToastContent['action'] {
    if (draftId && onOpenDraft) {
      return { label: 'Edit', onPress: () => onOpenDraft(draftId) };
    }
    if (bulkFaxIds && onOpenBulkReply) {
      return { label: 'Edit', onPress: () => onOpenBulkReply(bulkFaxIds) };
    }
    return undefined;
  }

  const showNotice = useEffectEvent((shownNotice: Notice) => {
    const show = shownNotice.isError ? showErrorToast : showToast;
    show(shownNotice.message, getEditAction(shownNotice));
    dispatch(dismissFirstNotice());
  });
  useEffect(() => {
    if (notice) {
      showNotice(notice);
    }
  }, [notice]);

  if (!conflict) {
    return null;
  }
  return (
    <ConfirmSheet
      isOpen
      title="A teammate already replied"
      message={`${conflict.message} Your reply hasn't been sent.`}
      confirmLabel="Send anyway"
      cancelLabel="Keep as draft"
      onConfirm={() => dispatch(confirmSend(conflict.id))}
      onCancel={() => dispatch(discardSend(conflict.id))}
    />
  );
}
