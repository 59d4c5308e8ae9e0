const MS_PER_DAY = 24 * 60 * 60_000;

/** Counts a part of a day as a day, so that a running trial never has 0 left. */
export function getDaysLeft(endsAt: string, now: Date = new Date()): number {
  return Math.max(1, Math.ceil((Date.parse(endsAt) - now.getTime()) / MS_PER_DAY));
}
