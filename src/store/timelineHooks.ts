import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { useCurrentMember, type AuditEvent, type Member, type PagedList } from '../api';
import { useServerFaxTimeline } from '../api/resources/serverFaxes';
import { getChangedFaxIds, type QueueEntry, type Write } from './queue/writes';
import { useAppSelector } from './store';

const MAX_CLOCK_SKEW_MS = 5 * 60 * 1000;

/** A pending event is in the offline queue, and the team cannot see it yet. */
export type TimelineEvent = AuditEvent & { isPending?: boolean };

type EventContent = Pick<AuditEvent, 'kind' | 'method' | 'noteText'>;

/** Only notes and replies appear while pending. Other writes show on the fax itself. */
function getEventContent(write: Write): EventContent | undefined {
  switch (write.kind) {
    case 'note':
      return { kind: 'noted', noteText: write.text };
    case 'replyLog':
      return { kind: 'replied', method: write.method };
    case 'send':
    case 'bulkReply':
      return { kind: 'replied', method: 'fax' };
    default:
      return undefined;
  }
}

/** Whether `event` is the server's record of an attempt whose response has not been handled. */
function isRecordOf(event: AuditEvent, pendingEvent: AuditEvent): boolean {
  return (
    event.kind === pendingEvent.kind &&
    event.actorId === pendingEvent.actorId &&
    event.method === pendingEvent.method &&
    event.noteText?.trim() === pendingEvent.noteText?.trim() &&
    Date.parse(event.at) > Date.parse(pendingEvent.at) - MAX_CLOCK_SKEW_MS
  );
}

function createPendingEvent(
  { id, createdAt, write }: QueueEntry,
  faxId: string,
  member: Member | undefined,
): TimelineEvent | undefined {
  const content = getEventContent(write);
  return (
    content && {
      ...content,
      id,
      at: createdAt,
      actorId: member?.id ?? null,
      actorName: member?.displayName ?? '',
      faxId,
      remoteNumber: '',
      pages: 0,
      detail: '',
      outboundFaxId: null,
      bulkBatchId: null,
      isPending: true,
    }
  );
}

/** Lists a fax's events and notes, newest first, after those that are still queued. */
export function useFaxTimeline(faxId: string): PagedList<TimelineEvent> {
  const timeline = useServerFaxTimeline(faxId);
  const member = useCurrentMember();
  const entries = useAppSelector(
    ({ queue }) =>
      queue.filter(
        ({ status, write }) => status === 'waiting' && getChangedFaxIds(write).includes(faxId),
      ),
    shallowEqual,
  );

  const items = useMemo(() => {
    const pendingEvents = entries.flatMap(entry => {
      const pendingEvent = createPendingEvent(entry, faxId, member);
      const isRecorded =
        pendingEvent &&
        entry.unresolvedAttemptAt !== null &&
        timeline.items.some(event => isRecordOf(event, pendingEvent));
      return pendingEvent && !isRecorded ? [pendingEvent] : [];
    });
    return [...pendingEvents.reverse(), ...timeline.items];
  }, [entries, faxId, member, timeline.items]);

  return items.length > 0
    ? { ...timeline, items, isLoading: false, error: null }
    : { ...timeline, items };
}
