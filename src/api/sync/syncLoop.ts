import type { Unsubscribe } from '../../services';
import { toApiError } from '../ApiError';
import { getBackoffMs } from '../backoff';
import { syncChanges, type ApiContext } from './syncChanges';
import { updateSyncStatus } from './syncStatus';

const POLL_TIMEOUT_SECONDS = 5;

/** Prevents a busy loop against a server that answers an idle poll without holding it. */
const MIN_IDLE_POLL_INTERVAL_MS = 1_000;

/** Polls until the returned function is called. `onRecovery` follows a success after failures. */
export function startSyncLoop(context: ApiContext, onRecovery: () => void): Unsubscribe {
  const controller = new AbortController();
  const { signal } = controller;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function schedulePoll(delayMs: number, timeoutSeconds: number): void {
    if (signal.aborted) {
      return;
    }
    if (delayMs > 0) {
      timer = setTimeout(() => poll(timeoutSeconds), delayMs);
    } else {
      poll(timeoutSeconds);
    }
  }

  async function poll(timeoutSeconds: number): Promise<void> {
    const startedAt = Date.now();
    try {
      const hasChanges = await syncChanges(context, { timeoutSeconds, signal });
      if (failureCount > 0) {
        failureCount = 0;
        onRecovery();
      }
      const wasIdle = !hasChanges && timeoutSeconds > 0;
      const elapsedMs = Math.max(0, Date.now() - startedAt);
      schedulePoll(wasIdle ? MIN_IDLE_POLL_INTERVAL_MS - elapsedMs : 0, POLL_TIMEOUT_SECONDS);
    } catch (error) {
      if (!signal.aborted) {
        updateSyncStatus(context.queryClient, { isServerReachable: toApiError(error).isRefusal });
        schedulePoll(getBackoffMs(++failureCount), 0);
      }
    }
  }

  // The first poll, like one after a failure, is not held, so that the banner updates at once.
  poll(0);
  return () => {
    controller.abort();
    clearTimeout(timer);
  };
}
