import { useMemberName, type Fax } from '../api';
import { useContacts } from '../components/contacts/ContactsProvider';
import type { Party } from '../components/contacts/party';
import { useParty } from '../components/contacts/useParty';
import { CATEGORY_LABELS, STATUS_CHIPS } from '../components/FaxChips';
import { getMatchLocation } from '../components/search/SearchExcerpt';
import { useReplyingLabel } from '../components/useReplyingLabel';
import { formatTime } from '../utils/dates';
import { formatPageCount } from '../utils/text';

export interface RowSummary {
  title: string;
  subtitle: string;
  time: string;
  pageCount: string;
  assigneeName?: string;
  replyingLabel?: string;
  /** Everything on the row, for a screen reader. */
  accessibilityLabel: string;
}

function getSubtitle(party: Party, { stationId }: Fax, canReadContacts: boolean): string {
  if (party.source === 'unknown') {
    return 'No caller ID';
  }
  if (party.source !== 'number') {
    return (party.name && party.organisation) || party.formattedNumber;
  }
  if (canReadContacts) {
    return 'Not in your contacts';
  }
  return /\p{L}/u.test(stationId) ? stationId.trim() : 'Unnamed sender';
}

export function useRowSummary(fax: Fax): RowSummary {
  const party = useParty(fax.remoteNumber, fax);
  const { permission, isMatchingEnabled } = useContacts();
  const assigneeName = useMemberName(fax.assigneeId);
  const replyingLabel = useReplyingLabel(fax);
  const text = {
    title: party.displayName,
    subtitle: getSubtitle(party, fax, isMatchingEnabled && permission === 'granted'),
    time: formatTime(fax.receivedAt),
    pageCount: fax.pages > 0 ? formatPageCount(fax.pages) : '',
  };
  const accessibilityLabel = [
    ...Object.values(text),
    STATUS_CHIPS[fax.status].label,
    CATEGORY_LABELS[fax.category],
    fax.archived && 'Archived',
    assigneeName && `Assigned to ${assigneeName}`,
    replyingLabel,
    fax.match && `${getMatchLocation(fax.match)}: ${fax.match.excerpt}`,
  ]
    .filter(Boolean)
    .join(', ');
  return { ...text, assigneeName, replyingLabel, accessibilityLabel };
}
