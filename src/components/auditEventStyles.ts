import type { AuditEvent, AuditEventKind } from '../api';
import type { ColorName } from '../theme/colors';
import { formatPhoneNumber } from '../utils/phoneNumbers';
import { formatPageCount } from '../utils/text';
import type { IconName } from './Icon';

/** The values that an event's wording may use. */
export interface EventValues extends Pick<AuditEvent, 'detail' | 'pages'> {
  party: string;
  /** "You" or "Dana". */
  actor: string;
  /** " by Dana", or empty when the server acted. */
  byActor: string;
  method: string;
  category: string;
}

interface EventStyle {
  icon: IconName;
  iconColor?: ColorName;
  /** In a fax's own timeline: "Viewed by Dana". Defaults to the Activity sentence. */
  timeline?(values: EventValues): string;
  /** In Activity, after the actor's name: "opened a fax from Imani Okafor". */
  activity(values: EventValues): string;
  /** The whole Activity sentence when the server acted. */
  automatic?(values: EventValues): string;
  /** `party` suits a kind that applies to both directions, which an event does not record. */
  caption?: 'detail' | 'party';
}

export const EVENT_STYLES: Record<AuditEventKind, EventStyle> = {
  received: {
    icon: 'arrow-down-outline',
    timeline: ({ pages }) => (pages > 0 ? `Received, ${formatPageCount(pages)}` : 'Received'),
    activity: ({ party }) => `a fax arrived from ${party}`,
  },
  viewed: {
    icon: 'eye-outline',
    timeline: ({ byActor }) => `Viewed${byActor}`,
    activity: ({ party }) => `opened a fax from ${party}`,
  },
  marked_new: {
    icon: 'mail-unread-outline',
    timeline: ({ byActor }) => `Marked as new${byActor}`,
    activity: ({ party }) => `marked a fax from ${party} as new`,
  },
  archived: {
    icon: 'archive-outline',
    timeline: ({ byActor }) => `Archived${byActor}`,
    activity: ({ party }) => `archived a fax from ${party}`,
    automatic: ({ party }) => `a fax from ${party} was archived`,
  },
  unarchived: {
    icon: 'file-tray-outline',
    timeline: ({ byActor }) => `Moved to the Inbox${byActor}`,
    activity: ({ party }) => `moved a fax from ${party} to the Inbox`,
    automatic: ({ party }) => `a fax from ${party} returned to the Inbox`,
  },
  hidden: {
    icon: 'eye-off-outline',
    timeline: ({ byActor }) => `Hidden${byActor}`,
    activity: ({ party }) => `hid a fax from ${party}`,
    automatic: ({ party }) => `a fax from ${party} was hidden`,
  },
  shown: {
    icon: 'eye-outline',
    timeline: ({ byActor }) => `Shown again${byActor}`,
    activity: ({ party }) => `showed a hidden fax from ${party}`,
  },
  category_changed: {
    icon: 'pricetag-outline',
    timeline: ({ byActor, category }) => `Category set to ${category}${byActor}`,
    activity: ({ party, category }) => `set a fax from ${party} to ${category}`,
  },
  page_rotated: {
    icon: 'refresh-outline',
    timeline: ({ byActor, detail }) => `Page ${detail} rotated${byActor}`,
    activity: ({ detail }) => `rotated page ${detail} of a fax`,
    automatic: ({ detail }) => `page ${detail} of a fax was turned upright`,
    caption: 'party',
  },
  deleted: {
    icon: 'trash-outline',
    iconColor: 'danger',
    activity: ({ pages }) => (pages > 0 ? `deleted a ${pages}-page fax` : 'deleted a fax'),
    caption: 'party',
  },
  replied: {
    icon: 'print-outline',
    iconColor: 'success',
    timeline: ({ actor, method }) => `${actor} replied by ${method}`,
    activity: ({ party, method }) => `replied by ${method} to ${party}`,
  },
  reply_failed: {
    icon: 'alert-circle-outline',
    iconColor: 'danger',
    timeline: () => "The reply wasn't delivered",
    activity: ({ party }) => `stopped a reply to ${party}`,
    automatic: ({ party }) => `a reply to ${party} wasn't delivered`,
    caption: 'detail',
  },
  marked_spam: {
    icon: 'ban-outline',
    iconColor: 'warning',
    timeline: ({ byActor }) => `Marked as spam${byActor || ' automatically'}`,
    activity: ({ party }) => `marked a fax from ${party} as spam`,
    automatic: ({ party }) => `a fax from ${party} went to Spam`,
  },
  unmarked_spam: {
    icon: 'checkmark-circle-outline',
    timeline: ({ byActor }) => `Moved out of Spam${byActor}`,
    activity: ({ party }) => `moved a fax from ${party} out of Spam`,
  },
  spam_number_added: {
    icon: 'ban-outline',
    iconColor: 'warning',
    activity: ({ party }) => `added ${party} to the spam numbers`,
  },
  spam_number_removed: {
    icon: 'remove-circle-outline',
    activity: ({ party }) => `removed ${party} from the spam numbers`,
  },
  exclusion_added: {
    icon: 'shield-checkmark-outline',
    iconColor: 'success',
    activity: ({ party, detail }) => `protected ${detail || party}`,
  },
  exclusion_removed: {
    icon: 'shield-outline',
    activity: ({ party, detail }) => `stopped protecting ${detail || party}`,
  },
  assigned: {
    icon: 'person-outline',
    iconColor: 'accent',
    timeline: ({ byActor, detail }) => `Assigned to ${detail}${byActor}`,
    activity: ({ party, detail }) => `assigned a fax from ${party} to ${detail}`,
  },
  unassigned: {
    icon: 'person-remove-outline',
    timeline: ({ byActor }) => `Unassigned${byActor}`,
    activity: ({ party }) => `unassigned a fax from ${party}`,
    automatic: ({ party }) => `a fax from ${party} was unassigned`,
  },
  noted: {
    icon: 'reader-outline',
    iconColor: 'accent',
    timeline: ({ byActor }) => `Note${byActor}`,
    activity: () => 'added a note to a fax',
    caption: 'party',
  },
  sender_named: {
    icon: 'person-add-outline',
    activity: ({ party, detail }) => `named a sender ${detail || party}`,
  },
  sender_removed: {
    icon: 'person-remove-outline',
    activity: ({ party }) => `removed the team's name for ${party}`,
  },
  send_queued: {
    icon: 'paper-plane-outline',
    iconColor: 'accent',
    timeline: ({ byActor }) => `Sent${byActor}`,
    activity: ({ party }) => `sent a fax to ${party}`,
  },
  send_completed: {
    icon: 'checkmark-outline',
    iconColor: 'success',
    timeline: ({ pages }) => `Delivered, ${formatPageCount(pages)}`,
    activity: ({ party }) => `delivered a fax to ${party}`,
    automatic: ({ party }) => `a fax to ${party} was delivered`,
  },
  send_failed: {
    icon: 'alert-circle-outline',
    iconColor: 'danger',
    timeline: () => 'Not delivered',
    activity: ({ party }) => `couldn't deliver a fax to ${party}`,
    automatic: ({ party }) => `a fax to ${party} wasn't delivered`,
    caption: 'detail',
  },
  send_cancelled: {
    icon: 'close-circle-outline',
    timeline: ({ byActor }) => `Cancelled${byActor}`,
    activity: ({ party }) => `cancelled a fax to ${party}`,
    automatic: ({ party }) => `a fax to ${party} was cancelled`,
  },
  send_retried: {
    icon: 'refresh-outline',
    timeline: ({ byActor }) => `Sent again${byActor}`,
    activity: ({ party }) => `retried a fax to ${party}`,
  },
  forwarded: {
    icon: 'arrow-redo-outline',
    timeline: ({ byActor, detail }) => `Forwarded to ${formatPhoneNumber(detail)}${byActor}`,
    activity: ({ detail }) => `forwarded a fax to ${formatPhoneNumber(detail)}`,
    caption: 'party',
  },
  downloaded: {
    icon: 'download-outline',
    timeline: ({ byActor }) => `Downloaded${byActor}`,
    activity: () => 'downloaded a fax',
    caption: 'party',
  },
  exported: { icon: 'share-outline', activity: () => 'exported an audit log' },
};
