import type { AuditEvent, ReplyMethod } from '../api';
import type { ColorName } from '../theme/colors';
import { capitalizeText, getFirstName } from '../utils/text';
import { EVENT_STYLES, type EventValues } from './auditEventStyles';
import { CATEGORY_LABELS } from './FaxChips';
import type { IconName } from './Icon';

const REPLY_ICONS: Record<ReplyMethod, IconName> = {
  fax: 'print-outline',
  phone: 'call-outline',
  text: 'chatbubble-outline',
};

/** The props of a `TimelineRow`, and a `detail` to join to the time in its caption. */
export interface EventDescription {
  icon: IconName;
  iconColor?: ColorName;
  actor?: string;
  text: string;
  detail?: string;
}

interface EventContext {
  /** The other party's display name. */
  party: string;
  /** The signed-in member, who is called "you". */
  memberId: string | undefined;
}

function getEventValues(event: AuditEvent, { party, memberId }: EventContext): EventValues {
  const isOwn = event.actorId === memberId;
  const firstName = event.actorId ? getFirstName(event.actorName) : '';
  return {
    party,
    actor: isOwn ? 'You' : firstName,
    byActor: event.actorId ? ` by ${isOwn ? 'you' : firstName}` : '',
    detail: event.detail,
    pages: event.pages,
    method: event.method ?? 'fax',
    category: CATEGORY_LABELS[event.category ?? 'NoAction'],
  };
}

/** "Dana opened a fax from Imani Okafor", for a list that mixes faxes. */
export function describeActivityEvent(event: AuditEvent, context: EventContext): EventDescription {
  const { icon, iconColor, activity, automatic = activity, caption } = EVENT_STYLES[event.kind];
  const values = getEventValues(event, context);
  const isBulkReply = event.kind === 'replied' && event.bulkBatchId !== null;
  return {
    icon: event.kind === 'replied' ? REPLY_ICONS[event.method ?? 'fax'] : icon,
    iconColor,
    actor: values.actor || undefined,
    text: values.actor ? activity(values) : capitalizeText(automatic(values)),
    detail: isBulkReply ? 'part of a bulk reply' : caption && values[caption],
  };
}

/** "Viewed by Dana", for the timeline of one fax. */
export function describeTimelineEvent(event: AuditEvent, context: EventContext): EventDescription {
  const { timeline, caption } = EVENT_STYLES[event.kind];
  const description = describeActivityEvent(event, context);
  if (!timeline) {
    return description;
  }
  return {
    ...description,
    actor: undefined,
    text: timeline(getEventValues(event, context)),
    detail: caption === 'party' ? undefined : description.detail,
  };
}
