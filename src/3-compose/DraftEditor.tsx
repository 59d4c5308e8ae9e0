import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useReplyPresence } from '../api';
import { Button } from '../components/Button';
import { Screen } from '../components/screen/Screen';
import { discardDraft, selectDraft, useAppDispatch, useFax, type ComposeDraft } from '../store';
import { AttachmentsSection } from './attachments/AttachmentsSection';
import { useAttachmentPicker } from './attachments/useAttachmentPicker';
import { CoverSheetSection } from './CoverSheetSection';
import { DraftBanners } from './DraftBanners';
import { RecipientField } from './RecipientField';
import { SourcePagesSection } from './SourcePagesSection';
import { useDraftForm } from './useDraftForm';
import { useDraftRecipient } from './useDraftRecipient';
import { useLeavePrompt } from './useLeavePrompt';
import { useSendDraft } from './useSendDraft';

interface DraftEditorProps {
  draft: ComposeDraft;
  /** Shown above the form. */
  children?: ReactNode;
}

function getTitle({ replyToFaxId, sourceFaxId, sourcePages }: ComposeDraft): string {
  if (replyToFaxId) {
    return sourcePages?.length ? 'Sign and return' : 'Reply by fax';
  }
  return sourceFaxId ? 'Forward fax' : 'New fax';
}

export function DraftEditor({ draft, children }: DraftEditorProps): ReactElement {
  const { id, isPristine, replyToFaxId, sourceFaxId } = draft;
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { fax, isDeleted } = useFax(replyToFaxId ?? sourceFaxId);
  const answeredFax = replyToFaxId ? fax : undefined;
  const form = useDraftForm(draft);
  const recipient = useDraftRecipient(
    useWatch({ control: form.control, name: 'toNumber' }),
    answeredFax,
  );
  const picker = useAttachmentPicker(draft);
  const { sendFax, previewFax } = useSendDraft({ draft, form, recipient, answeredFax });

  useReplyPresence(answeredFax?.id);
  useLeavePrompt({
    hasDraft: !isPristine,
    isDraftStored: () =>
      dispatch((_dispatch, getState) => selectDraft(getState(), id) !== undefined),
    onDiscard: () => dispatch(discardDraft(id)),
  });
  useEffect(
    () =>
      isPristine
        ? navigation.addListener('beforeRemove', () => dispatch(discardDraft(id)))
        : undefined,
    [dispatch, id, isPristine, navigation],
  );

  return (
    <Screen
      title={getTitle(draft)}
      dismissLabel="Cancel"
      onDismiss={navigation.goBack}
      footer={
        <Button
          label="Send fax"
          icon="paper-plane-outline"
          isLoading={form.formState.isSubmitting}
          isDisabled={picker.activeSource !== undefined}
          onPress={sendFax}
        />
      }
    >
      {children}
      <DraftBanners draft={draft} answeredFax={answeredFax} isFaxDeleted={isDeleted} />
      <RecipientField
        form={form}
        recipient={recipient}
        isSenderUnknown={answeredFax?.remoteNumber === ''}
      />
      {sourceFaxId && fax ? <SourcePagesSection draft={draft} fax={fax} /> : null}
      <CoverSheetSection
        form={form}
        addressee={recipient.addressee}
        answeredFax={answeredFax}
        onPreview={previewFax}
      />
      <AttachmentsSection draft={draft} picker={picker} />
    </Screen>
  );
}
