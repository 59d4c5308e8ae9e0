import { useMemo } from 'react';
import { useProfile, useSettings, type Fax } from '../api';
import { useServices } from '../services';
import { logReply, startReplyPrompt, useAppDispatch, type ReplyPrompt } from '../store';
import { formatDayAndMonth } from '../utils/dates';
import { formatPhoneNumber } from '../utils/phoneNumbers';
import { fillTemplate } from '../utils/templates';
import { capitalizeText } from '../utils/text';
import { useContacts } from './contacts/ContactsProvider';
import type { Party } from './contacts/party';
import { createPlaceholderValues } from './contacts/placeholderValues';
import { useAskPhoneNumber } from './form/useAskPhoneNumber';
import { usePickOption } from './sheet/usePickOption';
import { showErrorToast, showToast } from './toast/toastQueue';
import { useExclusiveAction } from './useExclusiveAction';

type Method = ReplyPrompt['method'];

export interface CallAndTextReply {
  replyByCall(fax: Fax): Promise<void>;
  replyByText(fax: Fax): Promise<void>;
  /** "Log a reply": records a call or a text that was made outside the app. */
  logExternalReply(fax: Fax): Promise<void>;
}

const WORDING = {
  phone: {
    verb: 'Call',
    fieldLabel: 'Phone number',
    failure: "The call didn't start. If you call from another phone, log the reply here.",
  },
  text: {
    verb: 'Text',
    fieldLabel: 'Mobile number',
    failure: "This device can't send texts. If you text from another one, log the reply here.",
  },
};

export const REPLY_LOGGED_MESSAGES: Record<Method, string> = {
  phone: 'Marked as replied by phone',
  text: 'Marked as replied by text',
};

/** A text goes to a mobile number when the party has one. */
function getCandidateNumbers({ voiceNumbers }: Party, method: Method): Party['voiceNumbers'] {
  const mobileNumbers = voiceNumbers.filter(({ label }) => /mobile|cell|iphone/.test(label));
  return method === 'text' && mobileNumbers.length > 0 ? mobileNumbers : voiceNumbers;
}

/** `ReplyPromptSheet` asks "Mark as replied?" afterwards. The result is memoised. */
export function useCallAndTextReply(): CallAndTextReply {
  const dispatch = useAppDispatch();
  const { telephony } = useServices();
  const { getParty } = useContacts();
  const pickOption = usePickOption();
  const askPhoneNumber = useAskPhoneNumber();
  const runExclusively = useExclusiveAction();
  const faxNumber = useProfile().data?.workspace?.faxNumber ?? '';
  const template = useSettings().data?.smsTemplate ?? '';

  return useMemo(() => {
    async function chooseNumber(
      fax: Fax,
      party: Party,
      method: Method,
    ): Promise<string | undefined> {
      const { verb, fieldLabel } = WORDING[method];
      const candidates = getCandidateNumbers(party, method);
      const title = `${verb} ${party.source === 'unknown' ? 'the sender' : party.displayName}`;
      if (candidates.length === 0) {
        return askPhoneNumber({
          title,
          message: fax.remoteNumber
            ? 'This is their fax line, which may not take calls or texts. Check the fax for their phone number.'
            : 'This fax came without a number. Check its pages for one.',
          label: fieldLabel,
          confirmLabel: verb,
          initialNumber: fax.remoteNumber,
        });
      }
      if (candidates.length === 1) {
        return candidates[0]?.number;
      }
      const options = candidates.map(({ number, label }) => ({
        value: number,
        label: formatPhoneNumber(number),
        caption: capitalizeText(label),
        icon: method === 'phone' ? ('call-outline' as const) : ('chatbubble-outline' as const),
      }));
      return pickOption({ title, options });
    }

    function createMessage(fax: Fax, party: Party): string {
      const context = { date: formatDayAndMonth(fax.receivedAt), faxNumber, fallbackName: 'there' };
      return fillTemplate(template, createPlaceholderValues(party, context));
    }

    function saveReply(fax: Fax, method: Method): void {
      dispatch(logReply(fax.id, method));
      showToast(REPLY_LOGGED_MESSAGES[method]);
    }

    async function startReply(fax: Fax, method: Method): Promise<void> {
      const party = getParty(fax.remoteNumber, fax);
      const number = await chooseNumber(fax, party, method);
      if (number === undefined) {
        return;
      }
      const isOpened =
        method === 'phone'
          ? await telephony.openDialler(number)
          : await telephony.openMessageComposer(number, createMessage(fax, party));
      if (isOpened) {
        dispatch(startReplyPrompt({ faxId: fax.id, method }));
      } else {
        const action = { label: 'Log reply', onPress: () => saveReply(fax, method) };
        showErrorToast(WORDING[method].failure, action);
      }
    }

    async function askForMethod(fax: Fax): Promise<void> {
      const method = await pickOption<Method>({
        title: 'Log a reply',
        message: 'Replied from a desk phone or another device? Record it for your team.',
        options: [
          { value: 'phone', label: 'I called', icon: 'call-outline' },
          { value: 'text', label: 'I sent a text', icon: 'chatbubble-outline' },
        ],
      });
      if (method) {
        saveReply(fax, method);
      }
    }

    return {
      replyByCall: fax => runExclusively(() => startReply(fax, 'phone')),
      replyByText: fax => runExclusively(() => startReply(fax, 'text')),
      logExternalReply: fax => runExclusively(() => askForMethod(fax)),
    };
  }, [
    askPhoneNumber,
    dispatch,
    faxNumber,
    getParty,
    pickOption,
    runExclusively,
    telephony,
    template,
  ]);
}
