import type { BulkRecipient, Fax } from '../../api';
import type { Party } from '../../components/contacts/party';
import { formatFaxCount, formatQuantity } from '../../utils/text';
import { toRecipientNames } from '../recipientNames';

/** One sender, who gets one fax. */
export interface RecipientGroup {
  faxIds: string[];
  party: Party;
  /** E.164, or empty until the user enters a number for an unknown sender. */
  toNumber: string;
}

export function canBulkReply({ direction, category }: Fax): boolean {
  return direction === 'in' && category !== 'Spam';
}

/**
 * Merges faxes by sender number, as the server does. Each fax from an unknown sender stays apart.
 * A number in `savedRecipients` replaces the sender's reply number.
 */
export function groupRecipients(
  faxes: Fax[],
  getParty: (fax: Fax) => Party,
  savedRecipients: BulkRecipient[] = [],
): RecipientGroup[] {
  const groups = new Map<string, RecipientGroup>();
  for (const fax of faxes) {
    const key = fax.remoteNumber || fax.id;
    const party = getParty(fax);
    const group = groups.get(key) ?? { faxIds: [], party, toNumber: party.replyFaxNumber };
    const savedNumber = savedRecipients.find(({ faxId }) => faxId === fax.id)?.toNumber;
    groups.set(key, {
      party,
      faxIds: [...group.faxIds, fax.id],
      toNumber: savedNumber ?? group.toNumber,
    });
  }
  return [...groups.values()];
}

export function toBulkRecipients(groups: RecipientGroup[]): BulkRecipient[] {
  return groups.flatMap(({ faxIds, party, toNumber }) => {
    const { recipientName: name, recipientOrganisation: organisation } = toRecipientNames(party);
    return faxIds.map(faxId => ({ faxId, toNumber: toNumber || undefined, name, organisation }));
  });
}

/** "5 faxes from 4 senders." */
export function describeSelection(faxCount: number, senderCount: number): string {
  return `${formatFaxCount(faxCount)} from ${formatQuantity(senderCount, 'sender')}.`;
}

export function describeAnsweredCount(faxCount: number): string | undefined {
  return faxCount > 1 ? `answers ${formatFaxCount(faxCount)}` : undefined;
}
