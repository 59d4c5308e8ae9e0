import { useNavigation } from '@react-navigation/native';
import type { Fax } from '../api';
import { useConfirm } from '../components/sheet/useConfirm';
import { showErrorToast } from '../components/toast/toastQueue';
import { useExclusiveAction } from '../components/useExclusiveAction';
import { sendDraft, updateDraft, useAppDispatch, type ComposeDraft } from '../store';
import type { ScreenProps } from '../utils/routes';
import { toRecipientNames } from './recipientNames';
import { useConfirmSecondReply } from './useConfirmSecondReply';
import type { DraftForm, DraftFormOutput } from './useDraftForm';
import type { DraftRecipient } from './useDraftRecipient';

interface SendDraftOptions {
  draft: ComposeDraft;
  form: DraftForm;
  recipient: DraftRecipient;
  answeredFax: Fax | undefined;
}

function findMissingContent(draft: ComposeDraft): string | undefined {
  const hasSourcePages = Boolean(draft.sourcePages?.length);
  if (draft.sourceFaxId && !draft.replyToFaxId && !hasSourcePages) {
    return 'Choose at least one page to forward.';
  }
  return draft.hasCoverSheet || hasSourcePages || draft.attachments.length > 0
    ? undefined
    : 'Add a cover sheet or an attachment first.';
}

/** Both actions validate the draft first. */
export function useSendDraft({ draft, form, recipient, answeredFax }: SendDraftOptions): {
  sendFax(): Promise<void>;
  previewFax(): Promise<void>;
} {
  const dispatch = useAppDispatch();
  const navigation = useNavigation<ScreenProps<'Compose'>['navigation']>();
  const confirm = useConfirm();
  const confirmSecondReply = useConfirmSecondReply(answeredFax ? [answeredFax] : []);
  const runExclusively = useExclusiveAction();
  const names = toRecipientNames(recipient.addressee);

  async function confirmNewNumber(): Promise<boolean> {
    const isKnown = await recipient.resolveIsKnown();
    if (isKnown) {
      return true;
    }
    const cause =
      isKnown === false
        ? 'Your team has never used this number'
        : "We can't check right now whether your team has used this number";
    return confirm({
      title: `Send to ${recipient.addressee.formattedNumber}?`,
      message: `${cause}, and a fax can't be taken back.`,
      confirmLabel: 'Send to this number',
      cancelLabel: 'Check the number',
    });
  }

  async function confirmAndSend({ toNumber }: DraftFormOutput): Promise<void> {
    // The user may have left the screen while the number was looked up.
    if ((await confirmSecondReply()) && (await confirmNewNumber()) && navigation.isFocused()) {
      // This version predates the questions, so the server reports a reply made during them.
      const changes = { ...names, seenVersion: answeredFax?.version };
      dispatch(updateDraft({ id: draft.id, changes }));
      dispatch(sendDraft(draft.id, toNumber));
      navigation.popTo('Tabs', { screen: 'Sent' });
    }
  }

  function submitForm(onValid: (output: DraftFormOutput) => Promise<void> | void): Promise<void> {
    return runExclusively(
      form.handleSubmit(output => {
        const problem = findMissingContent(draft);
        return problem ? showErrorToast(problem) : onValid(output);
      }),
    );
  }

  return {
    sendFax: () => submitForm(confirmAndSend),
    previewFax: () =>
      submitForm(({ toNumber }) =>
        navigation.navigate('OutboundPreview', { draftId: draft.id, toNumber, ...names }),
      ),
  };
}
