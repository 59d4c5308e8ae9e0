import { useEffect, type ReactElement } from 'react';
import type { Fax } from '../api';
import { Banner } from '../components/Banner';
import { OfflineBanner } from '../components/OfflineBanner';
import { dismissToast } from '../components/toast/toastQueue';
import { updateDraft, useAppDispatch, type ComposeDraft } from '../store';
import { useReplyConflict } from './useConfirmSecondReply';

interface DraftBannersProps {
  draft: ComposeDraft;
  answeredFax: Fax | undefined;
  /** The fax that the draft answers or forwards was deleted. */
  isFaxDeleted: boolean;
}

const DETACHED_FIELDS = {
  replyToFaxId: undefined,
  seenVersion: undefined,
  sourceFaxId: undefined,
  sourcePages: undefined,
  refusalMessage: undefined,
};

export function DraftBanners({
  draft,
  answeredFax,
  isFaxDeleted,
}: DraftBannersProps): ReactElement {
  const dispatch = useAppDispatch();
  const conflict = useReplyConflict(answeredFax ? [answeredFax] : []);
  const { refusalMessage } = draft;

  // The banner repeats the queue's toast, which would cover the attachments.
  useEffect(() => {
    if (refusalMessage) {
      dismissToast(refusalMessage);
    }
  }, [refusalMessage]);

  return (
    <>
      {isFaxDeleted ? (
        <Banner
          tone="danger"
          message="The original fax was deleted. You can still send your message and attachments."
          action={{
            label: 'Make it a new fax',
            onPress: () => dispatch(updateDraft({ id: draft.id, changes: DETACHED_FIELDS })),
          }}
        />
      ) : null}
      {refusalMessage && !isFaxDeleted ? <Banner tone="danger" message={refusalMessage} /> : null}
      {conflict ? <Banner icon="people-outline" message={conflict} /> : null}
      <OfflineBanner consequence="This will send when you're back." />
    </>
  );
}
