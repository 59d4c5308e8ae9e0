import type { DeliveryConfirmation } from '../api';
import { formatPhoneNumber } from '../utils/phoneNumbers';
import { formatInteger, formatQuantity } from '../utils/text';

export interface Fact {
  label: string;
  value: string;
}

const SECONDS_PER_MINUTE = 60;

/** "11 January 2027, 9:12:05 AM PST", in the IANA zone `timeZone`. */
function formatZonedTime(timestamp: string, timeZone: string): string {
  const date = new Date(timestamp);
  const day = date.toLocaleDateString('en-GB', {
    day: 'numeric',
    month: 'long',
    year: 'numeric',
    timeZone,
  });
  const time = date.toLocaleTimeString('en-US', {
    hour: 'numeric',
    minute: '2-digit',
    second: '2-digit',
    timeZoneName: 'short',
    timeZone,
  });
  return `${day}, ${time.replace(/\s/g, '\u00a0')}`;
}

/** 65 → "1 minute 5 seconds". */
function formatDuration(totalSeconds: number): string {
  const minutes = Math.floor(totalSeconds / SECONDS_PER_MINUTE);
  const seconds = formatQuantity(totalSeconds % SECONDS_PER_MINUTE, 'second');
  return minutes > 0 ? `${formatQuantity(minutes, 'minute')} ${seconds}` : seconds;
}

function listKnownFacts(valuesByLabel: Record<string, string | null>): Fact[] {
  return Object.entries(valuesByLabel).flatMap(([label, value]) => (value ? { label, value } : []));
}

/** Leaves out each fact that the provider did not report. */
export function listDeliveryFacts(confirmation: DeliveryConfirmation): Fact[] {
  const { fromName, fromNumber, completedAt, timeZone, durationSeconds } = confirmation;
  return listKnownFacts({
    From: `${fromName}\n${formatPhoneNumber(fromNumber)}`,
    To: formatPhoneNumber(confirmation.toNumber),
    'Station ID': confirmation.stationId,
    Delivered: completedAt && formatZonedTime(completedAt, timeZone),
    Duration: durationSeconds === null ? null : formatDuration(durationSeconds),
    Pages: formatInteger(confirmation.pages),
    'Sent by': confirmation.sentByName,
  });
}

export function listReferenceFacts(confirmation: DeliveryConfirmation): Fact[] {
  return listKnownFacts({
    'Provider ID': confirmation.providerFaxId,
    'SHA-256': confirmation.documentSha256,
  });
}
