import { type DateInput, formatDayHeader } from '../../utils/dates';

export type ListEntry<Item> =
  | { type: 'header'; key: string; title: string }
  | { type: 'item'; key: string; item: Item; isFirst: boolean; isLast: boolean };

/** Inserts a header before each day's items, and marks the first and last item of each day. */
export function createListEntries<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
  getDate?: (item: Item) => DateInput,
): ListEntry<Item>[] {
  const days = items.map(item => (getDate ? new Date(getDate(item)).toDateString() : ''));
  return items.flatMap((item, index): ListEntry<Item>[] => {
    const key = getKey(item);
    const isFirst = days[index] !== days[index - 1];
    const isLast = days[index] !== days[index + 1];
    const entry = { type: 'item', key, item, isFirst, isLast } as const;
    return isFirst && getDate
      ? [{ type: 'header', key: `header:${key}`, title: formatDayHeader(getDate(item)) }, entry]
      : [entry];
  });
}
