import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

/** A Date or an ISO 8601 timestamp. Every function here uses the device's time zone. */
export type DateInput = Date | string;

const DAYS_PER_WEEK = 7;

/** "9:12 AM", with a no-break space. */
export function formatTime(date: DateInput): string {
  return format(date, 'h:mm\u00a0a');
}

/** "11 January 2027". */
export function formatDate(date: DateInput): string {
  return format(date, 'd MMMM yyyy');
}

/** "11 January", in the IANA zone `timeZone` when given. */
export function formatDayAndMonth(date: DateInput, timeZone?: string): string {
  return new Date(date).toLocaleDateString('en-GB', { day: 'numeric', month: 'long', timeZone });
}

/** "Today", "Yesterday", a weekday within the last week, "4 January" or "4 January 2026". */
export function formatDayHeader(date: DateInput, now: Date = new Date()): string {
  const ageInDays = differenceInCalendarDays(now, date);
  if (ageInDays === 0) {
    return 'Today';
  }
  if (ageInDays === 1) {
    return 'Yesterday';
  }
  if (ageInDays > 1 && ageInDays < DAYS_PER_WEEK) {
    return format(date, 'EEEE');
  }
  return isSameYear(date, now) ? format(date, 'd MMMM') : formatDate(date);
}

/** "Today, 9:12 AM". */
export function formatDayAndTime(date: DateInput, now: Date = new Date()): string {
  return `${formatDayHeader(date, now)}, ${formatTime(date)}`;
}

/** Fits a header: "Today, 9:12 AM", "4 Jan, 9:12 AM" or "4 Jan 2026". `isCompact` keeps one part. */
export function formatShortDate(
  date: DateInput,
  { isCompact = false, now = new Date() } = {},
): string {
  if (!isSameYear(date, now)) {
    return format(date, 'd MMM yyyy');
  }
  const isToday = differenceInCalendarDays(now, date) === 0;
  const day = isToday ? 'Today' : format(date, 'd MMM');
  if (isCompact) {
    return isToday ? formatTime(date) : day;
  }
  return `${day}, ${formatTime(date)}`;
}
