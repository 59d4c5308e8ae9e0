import {
  addDays,
  endOfMonth,
  format,
  isSameDay,
  isSameYear,
  max,
  min,
  startOfDay,
  startOfMonth,
  subDays,
  subMonths,
} from 'date-fns';
import { formatDate } from '../utils/dates';

/** Whole days in the device's time zone. Both ends are included. */
export interface DateRange {
  firstDay: Date;
  lastDay: Date;
}

export function createDateRange(day: Date, otherDay: Date): DateRange {
  return { firstDay: startOfDay(min([day, otherDay])), lastDay: startOfDay(max([day, otherDay])) };
}

export function listPresetRanges(now: Date = new Date()): { label: string; range: DateRange }[] {
  const previousMonth = subMonths(now, 1);
  return [
    { label: 'Today', range: createDateRange(now, now) },
    { label: 'Last 7 days', range: createDateRange(subDays(now, 6), now) },
    { label: 'Last 30 days', range: createDateRange(subDays(now, 29), now) },
    {
      label: 'Last month',
      range: createDateRange(startOfMonth(previousMonth), endOfMonth(previousMonth)),
    },
  ];
}

/** Returns the API's bounds, of which `to` is exclusive. */
export function toTimeBounds({ firstDay, lastDay }: DateRange): { from: string; to: string } {
  return { from: firstDay.toISOString(), to: startOfDay(addDays(lastDay, 1)).toISOString() };
}

/** "11 January 2027", or "5 Jan – 11 Jan 2027". */
export function formatDateRange({ firstDay, lastDay }: DateRange): string {
  if (isSameDay(firstDay, lastDay)) {
    return formatDate(firstDay);
  }
  const firstDayPattern = isSameYear(firstDay, lastDay) ? 'd MMM' : 'd MMM yyyy';
  return `${format(firstDay, firstDayPattern)} – ${format(lastDay, 'd MMM yyyy')}`;
}
