import {
  useAddSpamNumber,
  useCurrentMember,
  useExclusions,
  useReachability,
  useRemoveSpamNumber,
  useSpamNumbers,
  type ApiError,
  type ExclusionEntry,
  type Fax,
  type SpamNumber,
} from '../../api';
import { formatPhoneNumber } from '../../utils/phoneNumbers';
import { useContacts } from '../contacts/ContactsProvider';
import { useConfirm } from '../sheet/useConfirm';
import { usePickOption } from '../sheet/usePickOption';
import { showErrorToast, showToast } from '../toast/toastQueue';
import { useUndoableUpdate } from './useUndoableUpdate';

const MAX_ORGANISATION_LENGTH = 200;

interface SpamActions {
  /** Resolves with false when the fax is protected, or the user cancels. */
  markSpam(fax: Fax): Promise<boolean>;
  unmarkSpam(fax: Fax): Promise<void>;
}

/** The server enforces this too. Checking here refuses before asking a question, and offline. */
function isProtected(entries: ExclusionEntry[], number: string, organisation: string): boolean {
  return entries.some(
    entry =>
      entry.number === number ||
      entry.organisationNumbers.includes(number) ||
      entry.organisation?.toLowerCase() === organisation.toLowerCase(),
  );
}

function showError({ message }: ApiError): void {
  showErrorToast(message);
}

export function useSpamActions(): SpamActions {
  const { getParty } = useContacts();
  const pickOption = usePickOption();
  const confirm = useConfirm();
  const updateWithUndo = useUndoableUpdate();
  const member = useCurrentMember();
  const isOnline = useReachability() === 'online';
  const exclusions = useExclusions().data ?? [];
  const spamNumbers = useSpamNumbers().data ?? [];
  const addSpamNumber = useAddSpamNumber().mutateAsync;
  const removeSpamNumber = useRemoveSpamNumber().mutateAsync;

  function findSpamNumber({ remoteNumber }: Fax): SpamNumber | undefined {
    return spamNumbers.find(({ number }) => number === remoteNumber);
  }

  function askForScope({ remoteNumber }: Fax): Promise<'fax' | 'number' | undefined> {
    return pickOption({
      title: 'Mark as spam',
      options: [
        {
          value: 'number',
          icon: 'ban-outline',
          label: 'This fax and its number',
          caption: isOnline
            ? `Later faxes from ${formatPhoneNumber(remoteNumber)} go straight to Spam.`
            : 'Adding a spam number needs a connection.',
          isDisabled: !isOnline,
        },
        { value: 'fax', icon: 'document-outline', label: 'Only this fax' },
      ],
    });
  }

  async function markSpam(fax: Fax): Promise<boolean> {
    const number = fax.remoteNumber;
    const organisation = getParty(number, fax)
      .organisation.trim()
      .slice(0, MAX_ORGANISATION_LENGTH);
    if (isProtected(exclusions, number, organisation)) {
      showErrorToast('Protected number');
      return false;
    }
    const scope = number === '' || findSpamNumber(fax) ? 'fax' : await askForScope(fax);
    if (scope === undefined) {
      return false;
    }
    const addition =
      scope === 'number' ? addSpamNumber({ number, organisation }).catch(showError) : undefined;
    const message = addition ? 'Marked as spam, with its number' : 'Marked as spam';
    updateWithUndo([fax], { category: 'Spam', organisation }, message, () =>
      addition?.then(entry => entry && removeSpamNumber(entry.id)).catch(showError),
    );
    return true;
  }

  async function unmarkSpam(fax: Fax): Promise<void> {
    updateWithUndo([fax], { categoryManual: false, hidden: false }, 'Moved out of Spam');
    const entry = findSpamNumber(fax);
    if (!entry || !isOnline || (member?.role !== 'owner' && entry.addedBy !== member?.id)) {
      return;
    }
    const isConfirmed = await confirm({
      title: 'Remove the spam number too?',
      message: `Until you do, new faxes from ${formatPhoneNumber(entry.number)} still go to Spam.`,
      confirmLabel: 'Remove number',
      cancelLabel: 'Keep it',
    });
    if (isConfirmed) {
      await removeSpamNumber(entry.id).then(() => showToast('Spam number removed'), showError);
    }
  }

  return { markSpam, unmarkSpam };
}
