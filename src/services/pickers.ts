export interface PickedFile {
  /** Temporary: pass the file to `FileService.importFile` to keep it. */
  uri: string;
  name: string;
  mimeType: string;
  sizeBytes: number;
}

/** `unavailable` means that the device has no camera. */
export type PickResult =
  { status: 'picked'; files: PickedFile[] } | { status: 'cancelled' | 'denied' | 'unavailable' };

/** Each method rejects when a chosen file cannot be read. */
export interface PickerService {
  /** Picks any number of PDF, JPEG, PNG or TIFF files. */
  pickDocuments(): Promise<PickResult>;
  /** Picks up to `maxCount` (at least 1) photos. HEIC arrives as JPEG. */
  pickPhotos(maxCount: number): Promise<PickResult>;
  takePhoto(): Promise<PickResult>;
}
