import type { WebViewComponent } from '../../src/services';
import type { KeyValueStorage } from './deviceState';

export interface FileRecord {
  path: string;
  blob: Blob;
  headers: Record<string, string>;
  storedAtMs: number;
}

export interface FileRecordStore {
  get(path: string): Promise<FileRecord | undefined>;
  list(): Promise<FileRecord[]>;
  put(record: FileRecord): Promise<void>;
  delete(path: string): Promise<void>;
}

/** What the fakes need from where they run: a browser, or Jest. */
export interface Host {
  storage: KeyValueStorage;
  fileRecords: FileRecordStore;
  fetchFile(url: string, options: { headers: Record<string, string> }): Promise<Response>;
  /** Resolves with no files when the user cancels. */
  chooseFiles(options: { accept: string; isMultiple: boolean }): Promise<File[]>;
  createUri(blob: Blob): string;
  onConnectivityChange(listener: (isOnline: boolean) => void): void;
  WebView: WebViewComponent;
}
