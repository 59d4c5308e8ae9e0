import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Fax } from '../api';
import { Button } from '../components/Button';
import { ButtonRow } from '../components/ButtonRow';
import { useUndoableUpdate } from '../components/faxActions/useUndoableUpdate';
import { Note } from '../components/Note';
import { clearSelection, useAppDispatch } from '../store';
import { formatFaxCount, formatQuantity } from '../utils/text';
import { findReplyProblem } from './findReplyProblem';

export function SelectionFooter({ faxes }: { faxes: Fax[] }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const updateWithUndo = useUndoableUpdate();
  const isEmpty = faxes.length === 0;
  const isArchived = !isEmpty && faxes.every(({ archived }) => archived);
  const replyProblem = findReplyProblem(faxes);
  // Unknown senders are never merged.
  const senderCount = new Set(faxes.map(fax => fax.remoteNumber || fax.id)).size;

  function toggleArchived(): void {
    const outcome = isArchived ? 'moved to the Inbox' : 'archived';
    updateWithUndo(faxes, { archived: !isArchived }, `${formatFaxCount(faxes.length)} ${outcome}`);
    dispatch(clearSelection());
  }

  function openReply(): void {
    const faxIds = faxes.map(({ id }) => id);
    if (faxIds.length === 1) {
      dispatch(clearSelection());
      navigation.navigate('Compose', { replyToFaxId: faxIds[0] });
    } else {
      navigation.navigate('BulkReply', { faxIds });
    }
  }

  return (
    <>
      {replyProblem && <Note icon="information-circle-outline" text={replyProblem} />}
      <ButtonRow>
        <Button
          variant="outlined"
          icon={isArchived ? 'file-tray-outline' : 'archive-outline'}
          label={isArchived ? 'To Inbox' : 'Archive'}
          isDisabled={isEmpty}
          onPress={toggleArchived}
        />
        <Button
          icon="print-outline"
          label={
            faxes.length > 1 ? `Reply to ${formatQuantity(senderCount, 'sender')}` : 'Reply by fax'
          }
          isDisabled={isEmpty || replyProblem !== undefined}
          onPress={openReply}
        />
      </ButtonRow>
    </>
  );
}
