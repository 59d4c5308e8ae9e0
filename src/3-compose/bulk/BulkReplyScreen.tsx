import { useState, type ReactElement } from 'react';
import { useLoadMissingFaxes, useSettings } from '../../api';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/screen/Screen';
import {
  createIdempotencyKey,
  useBulkReplyDrafts,
  useBulkReplyResult,
  useCachedFaxes,
  useWaitingSends,
} from '../../store';
import { MAX_BULK_REPLY_FAX_COUNT, MIN_BULK_REPLY_FAX_COUNT } from '../../utils/limits';
import type { ScreenProps } from '../../utils/routes';
import { FormSkeleton } from '../FormSkeleton';
import { BulkProgress } from './BulkProgress';
import { canBulkReply } from './bulkRecipients';
import { BulkReplyForm } from './BulkReplyForm';
import { QueuedBulkReply } from './QueuedBulkReply';

function haveSameIds(first: string[], second: string[]): boolean {
  return first.length === second.length && first.every(id => second.includes(id));
}

/** Follows one bulk reply from its form, through the offline queue, to its progress. */
export function BulkReplyScreen({ navigation, route }: ScreenProps<'BulkReply'>): ReactElement {
  const { faxIds } = route.params;
  const drafts = useBulkReplyDrafts();
  const [idempotencyKey] = useState(
    () =>
      drafts.find(({ body }) => haveSameIds(body.faxIds, faxIds))?.idempotencyKey ??
      createIdempotencyKey(),
  );
  const result = useBulkReplyResult(idempotencyKey);
  const queuedEntry = useWaitingSends().find(({ id }) => id === idempotencyKey);
  const faxes = useCachedFaxes(faxIds).filter(canBulkReply);
  const settings = useSettings();
  // A draft can outlive its faxes' rows in the persisted cache.
  const isLoading = useLoadMissingFaxes(faxIds) || settings.isLoading;

  if (result.status === 'accepted') {
    return <BulkProgress batchId={result.batchId} />;
  }
  if (queuedEntry?.write.kind === 'bulkReply') {
    return <QueuedBulkReply entryId={queuedEntry.id} body={queuedEntry.write.body} />;
  }
  if (
    isLoading ||
    faxes.length < MIN_BULK_REPLY_FAX_COUNT ||
    faxes.length > MAX_BULK_REPLY_FAX_COUNT
  ) {
    return (
      <Screen title="Bulk reply" dismissLabel="Close" onDismiss={navigation.goBack}>
        {isLoading ? (
          <FormSkeleton />
        ) : (
          <EmptyState
            icon="albums-outline"
            title={`Choose ${MIN_BULK_REPLY_FAX_COUNT} to ${MAX_BULK_REPLY_FAX_COUNT} faxes`}
            message="A bulk reply answers received faxes that aren't spam."
            action={{
              label: 'Go to Inbox',
              onPress: () => navigation.popTo('Tabs', { screen: 'Inbox' }),
            }}
          />
        )}
      </Screen>
    );
  }
  return (
    <BulkReplyForm
      idempotencyKey={idempotencyKey}
      draft={drafts.find(draft => draft.idempotencyKey === idempotencyKey)}
      selectedFaxIds={faxIds}
      faxes={faxes}
      template={settings.data?.coverSheetText ?? ''}
    />
  );
}
