import type { PickedFile } from './pickers';

export interface DownloadRequest {
  url: string;
  path: string;
  headers: Record<string, string>;
  /** Response headers to return and to store with the file, such as X-Page-Incomplete. */
  responseHeaderNames?: readonly string[];
}

export interface CachedFile {
  /** For `<Image>`. Valid until the app restarts, so persist the path instead. */
  uri: string;
  /** Keyed as in `responseHeaderNames`. A header that the response lacked is absent. */
  headers: Record<string, string>;
}

/** A file in app storage, with the name and type that a recipient sees. */
export interface StoredFile {
  path: string;
  name: string;
  mimeType: string;
}

/** A value for `FormData.append`. */
export type UploadPart = { uri: string; name: string; type: string } | Blob;

export class DownloadError extends Error {
  /** The HTTP status, or null when no complete response arrived. */
  readonly status: number | null;

  constructor(path: string, status: number | null) {
    super(`Download to path "${path}" failed with HTTP status ${status ?? 'none'}`);
    this.name = 'DownloadError';
    this.status = status;
  }
}

/**
 * Private app storage. Every `path` is relative, because iOS moves the app's directory on an
 * update, and follows `assertRelativePath`.
 */
export interface FileService {
  /**
   * Returns the file at `path`, downloading it first if it is missing. Concurrent calls share one
   * download, and a partial download is never stored. Rejects with a `DownloadError`.
   */
  getOrDownloadFile(request: DownloadRequest): Promise<CachedFile>;
  /** Returns a URI for `<Image>`, or null when `path` does not exist. */
  getFileUri(path: string): Promise<string | null>;
  readDataUri(path: string, mimeType: string): Promise<string>;
  /** Takes a picked file into app storage. `file.uri` is invalid afterwards. */
  importFile(file: PickedFile, path: string): Promise<void>;
  /** Rejects when `file.path` does not exist. */
  createUploadPart(file: StoredFile): Promise<UploadPart>;
  /** Deletes a file, or a directory with its contents. A missing path is not an error. */
  deletePath(path: string): Promise<void>;
  /** Deletes the oldest files under `path` until the rest total at most `maxBytes`. */
  trimDirectory(path: string, maxBytes: number): Promise<void>;
  /** Deletes every file, and discards the downloads in progress. */
  clear(): Promise<void>;
}

const PATH_SEGMENT_PATTERN = /^[\w-][\w.-]*$/;

/** Build paths from IDs, never from a name that a user or a sender chose. */
export function assertRelativePath(path: string): void {
  if (!path.split('/').every(segment => PATH_SEGMENT_PATTERN.test(segment))) {
    throw new Error(
      `path "${path}" must be relative, with segments of [A-Za-z0-9_.-] that do not start with "."`,
    );
  }
}
