import type { StoredFile } from './files';

export interface SharingService {
  /** Opens the share sheet. Resolves false when the user dismisses it. */
  shareFile(file: StoredFile): Promise<boolean>;
}
