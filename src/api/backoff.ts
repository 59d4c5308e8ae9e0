const INITIAL_DELAY_MS = 1_000;
const MAX_DELAY_MS = 30_000;

/** Exponential, with up to 25% jitter so that phones do not reconnect all at once. */
export function getBackoffMs(failureCount: number): number {
  const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return Math.round(delayMs * (1 - Math.random() / 4));
}
