// The rules that the device's FileService and the fake share.

/** Picks `names` from a response, whatever their letter case there. */
export function selectHeaders(
  responseHeaders: Iterable<[string, string]>,
  names: readonly string[] = [],
): Record<string, string> {
  const selectedHeaders: Record<string, string> = {};
  for (const [responseName, value] of responseHeaders) {
    const name = names.find(candidate => candidate.toLowerCase() === responseName.toLowerCase());
    if (name !== undefined) {
      selectedHeaders[name] = value;
    }
  }
  return selectedHeaders;
}

export interface CacheEntry {
  path: string;
  sizeBytes: number;
  storedAtMs: number;
}

/** Returns the oldest entries, without which the rest total at most `maxBytes`. */
export function selectEvictions(entries: CacheEntry[], maxBytes: number): CacheEntry[] {
  let totalBytes = 0;
  return [...entries]
    .sort((first, second) => second.storedAtMs - first.storedAtMs)
    .filter(entry => {
      totalBytes += entry.sizeBytes;
      return totalBytes > maxBytes;
    });
}

export interface DownloadRegistry<Result> {
  /** Starts `download`, or joins the one in progress for `path`. */
  startOrJoin(path: string, download: (signal: AbortSignal) => Promise<Result>): Promise<Result>;
  /** Aborts the downloads at or under `path`, or all of them, so that none restores a deleted file. */
  abort(path?: string): void;
}

export function isAtOrUnder(path: string, parentPath: string): boolean {
  return path === parentPath || path.startsWith(`${parentPath}/`);
}

export function createDownloadRegistry<Result>(): DownloadRegistry<Result> {
  const downloads = new Map<string, { result: Promise<Result>; controller: AbortController }>();

  return {
    startOrJoin(path, download) {
      const existingDownload = downloads.get(path);
      if (existingDownload) {
        return existingDownload.result;
      }
      const controller = new AbortController();
      const result = download(controller.signal).finally(() => {
        if (!controller.signal.aborted) {
          downloads.delete(path);
        }
      });
      downloads.set(path, { result, controller });
      return result;
    },
    abort(parentPath) {
      for (const [path, { controller }] of downloads) {
        if (parentPath === undefined || isAtOrUnder(path, parentPath)) {
          controller.abort();
          downloads.delete(path);
        }
      }
    },
  };
}
