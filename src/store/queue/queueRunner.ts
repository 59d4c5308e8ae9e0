import { getBackoffMs } from '../../api/backoff';
import type { Unsubscribe } from '../../services';
import type { AppStore } from '../store';
import { processEntry, selectEntry } from './processEntry';
import { selectUnblockedEntries, type QueueEntry } from './writes';

// Separate limits, so that stuck uploads never hold up a change to a fax.
const MAX_CONCURRENT_UPLOADS = 2;
const MAX_CONCURRENT_REQUESTS = 3;

export interface QueueRunner {
  /** Processes the queue until the returned function is called. Requests in flight continue. */
  start(): Unsubscribe;
  /** Ends every backoff, for when the server is known to be back. */
  retryNow(): void;
}

function isUpload({ write }: QueueEntry): boolean {
  return write.kind === 'send';
}

export function createQueueRunner(store: AppStore): QueueRunner {
  const activeEntries = new Map<string, QueueEntry>();
  const backoffTimers = new Map<string, ReturnType<typeof setTimeout>>();
  const failureCounts = new Map<string, number>();
  let isRunning = false;

  function hasCapacityFor(entry: QueueEntry): boolean {
    const peers = [...activeEntries.values()].filter(peer => isUpload(peer) === isUpload(entry));
    return peers.length < (isUpload(entry) ? MAX_CONCURRENT_UPLOADS : MAX_CONCURRENT_REQUESTS);
  }

  function startBackoff(entryId: string): void {
    const failureCount = (failureCounts.get(entryId) ?? 0) + 1;
    failureCounts.set(entryId, failureCount);
    const timer = setTimeout(() => {
      backoffTimers.delete(entryId);
      startNextEntry();
    }, getBackoffMs(failureCount));
    backoffTimers.set(entryId, timer);
  }

  function clearBackoffs(): void {
    backoffTimers.forEach(timer => clearTimeout(timer));
    backoffTimers.clear();
    failureCounts.clear();
  }

  async function runEntry(entry: QueueEntry): Promise<void> {
    activeEntries.set(entry.id, entry);
    // A rejection leaves the entry queued, which the backoff below handles.
    await store.dispatch(processEntry(entry)).catch(() => {});
    activeEntries.delete(entry.id);
    if (isRunning && selectEntry(store.getState(), entry.id)?.status === entry.status) {
      startBackoff(entry.id);
    } else {
      failureCounts.delete(entry.id);
    }
    startNextEntry();
  }

  function startNextEntry(): void {
    const entry = selectUnblockedEntries(store.getState().queue).find(
      candidate =>
        !activeEntries.has(candidate.id) &&
        !backoffTimers.has(candidate.id) &&
        hasCapacityFor(candidate),
    );
    if (isRunning && entry) {
      runEntry(entry);
      startNextEntry();
    }
  }

  return {
    start() {
      isRunning = true;
      const unsubscribe = store.subscribe(startNextEntry);
      startNextEntry();
      return () => {
        isRunning = false;
        unsubscribe();
        clearBackoffs();
      };
    },
    retryNow() {
      clearBackoffs();
      startNextEntry();
    },
  };
}
