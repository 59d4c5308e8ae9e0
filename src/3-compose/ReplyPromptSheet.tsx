import type { ReactElement } from 'react';
import { useParty } from '../components/contacts/useParty';
import { ConfirmSheet } from '../components/sheet/ConfirmSheet';
import { showToast } from '../components/toast/toastQueue';
import { REPLY_LOGGED_MESSAGES } from '../components/useCallAndTextReply';
import {
  clearReplyPrompt,
  confirmReplyPrompt,
  useAppDispatch,
  useFax,
  useReplyPrompt,
} from '../store';

/** Asks about the last call or text until the user answers. Mount it once, behind the lock. */
export function ReplyPromptSheet(): ReactElement | null {
  const dispatch = useAppDispatch();
  const prompt = useReplyPrompt();
  const { fax } = useFax(prompt?.faxId);
  const party = useParty(fax?.remoteNumber ?? '', fax);
  if (!prompt) {
    return null;
  }

  const name = party.source === 'unknown' ? 'the sender' : party.displayName;
  const question = prompt.method === 'phone' ? `Did you reach ${name}?` : `Did you text ${name}?`;
  return (
    <ConfirmSheet
      isOpen
      title="Mark as replied?"
      message={`${question} Your team will see that this fax is answered.`}
      confirmLabel="Yes, mark as replied"
      cancelLabel="Not yet"
      onConfirm={() => {
        dispatch(confirmReplyPrompt());
        showToast(REPLY_LOGGED_MESSAGES[prompt.method]);
      }}
      onCancel={() => dispatch(clearReplyPrompt())}
    />
  );
}
