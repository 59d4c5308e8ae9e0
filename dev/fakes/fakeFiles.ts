import {
  assertRelativePath,
  DownloadError,
  type CachedFile,
  type DownloadRequest,
  type FileService,
} from '../../src/services';
import {
  createDownloadRegistry,
  isAtOrUnder,
  selectEvictions,
  selectHeaders,
} from '../../src/services/fileCache';
import type { DeviceStore } from './deviceState';
import type { FileRecord, Host } from './host';

async function encodeBase64(blob: Blob): Promise<string> {
  const bytes = new Uint8Array(await blob.arrayBuffer());
  return btoa(Array.from(bytes, byte => String.fromCharCode(byte)).join(''));
}

/** `pickedFiles` holds, by URI, what the fake pickers returned. */
export function createFakeFiles(
  host: Host,
  store: DeviceStore,
  pickedFiles: Map<string, File>,
): FileService {
  const downloads = createDownloadRegistry<CachedFile>();
  const urisByPath = new Map<string, string>();

  function getUri({ path, blob }: FileRecord): string {
    const uri = urisByPath.get(path) ?? host.createUri(blob);
    urisByPath.set(path, uri);
    return uri;
  }

  async function findRecord(path: string): Promise<FileRecord | undefined> {
    assertRelativePath(path);
    return host.fileRecords.get(path);
  }

  async function readBlob(path: string): Promise<Blob> {
    const record = await findRecord(path);
    if (!record) {
      throw new Error(`path "${path}" does not exist`);
    }
    return record.blob;
  }

  async function listRecords(parentPath: string): Promise<FileRecord[]> {
    assertRelativePath(parentPath);
    return (await host.fileRecords.list()).filter(({ path }) => isAtOrUnder(path, parentPath));
  }

  async function deleteRecords(records: { path: string }[]): Promise<void> {
    records.forEach(({ path }) => urisByPath.delete(path));
    await Promise.all(records.map(({ path }) => host.fileRecords.delete(path)));
  }

  async function downloadRecord(
    { url, path, headers, responseHeaderNames }: DownloadRequest,
    signal: AbortSignal,
  ): Promise<FileRecord> {
    const response = store.getState().isOnline
      ? await host.fetchFile(url, { headers }).catch(() => null)
      : null;
    if (response?.status !== 200) {
      throw new DownloadError(path, response?.status ?? null);
    }
    const blob = await response.blob().catch(() => null);
    if (blob === null || signal.aborted) {
      throw new DownloadError(path, null);
    }
    const selectedHeaders = selectHeaders(response.headers, responseHeaderNames);
    const record = { path, blob, headers: selectedHeaders, storedAtMs: Date.now() };
    await host.fileRecords.put(record);
    return record;
  }

  return {
    getOrDownloadFile: request =>
      downloads.startOrJoin(request.path, async signal => {
        const record = (await findRecord(request.path)) ?? (await downloadRecord(request, signal));
        return { uri: getUri(record), headers: record.headers };
      }),
    async getFileUri(path) {
      const record = await findRecord(path);
      return record ? getUri(record) : null;
    },
    readDataUri: async (path, mimeType) =>
      `data:${mimeType};base64,${await encodeBase64(await readBlob(path))}`,
    async importFile({ uri }, path) {
      assertRelativePath(path);
      const file = pickedFiles.get(uri);
      if (!file) {
        throw new Error(`uri "${uri}" is not a picked file`);
      }
      // A File only refers to the disk, so the record gets a copy of its bytes.
      const blob = new Blob([await file.arrayBuffer()], { type: file.type });
      await host.fileRecords.put({ path, blob, headers: {}, storedAtMs: Date.now() });
      pickedFiles.delete(uri);
      urisByPath.delete(path);
    },
    createUploadPart: async ({ path, name, mimeType }) =>
      new File([await readBlob(path)], name, { type: mimeType }),
    async deletePath(path) {
      downloads.abort(path);
      await deleteRecords(await listRecords(path));
    },
    async trimDirectory(path, maxBytes) {
      const records = await listRecords(path);
      const entries = records.map(record => ({ ...record, sizeBytes: record.blob.size }));
      await deleteRecords(selectEvictions(entries, maxBytes));
    },
    async clear() {
      downloads.abort();
      await deleteRecords(await host.fileRecords.list());
    },
  };
}
