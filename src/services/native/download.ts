import {
  downloadFile,
  moveFile,
  writeFile,
  type DownloadResultT,
} from '@dr.pogodin/react-native-fs';
import { selectHeaders } from '../fileCache';
import { DownloadError, type DownloadRequest } from '../files';
import {
  createParentDirectory,
  deleteIfPresent,
  getContentPath,
  getHeadersPath,
  TEMPORARY_DIRECTORY,
} from './fileSystem';

const TIMEOUT_MS = 15_000;

let downloadCount = 0;

/** Resolves null when no complete response arrives. */
function fetchToFile(request: DownloadRequest, toFile: string): Promise<DownloadResultT | null> {
  return new Promise(resolve => {
    downloadFile({
      fromUrl: request.url,
      toFile,
      headers: request.headers,
      connectionTimeout: TIMEOUT_MS,
      readTimeout: TIMEOUT_MS,
      // The system's URL cache would keep a copy after sign-out.
      cacheable: false,
      // When iOS could resume an interrupted transfer, the library's promise never settles.
      resumable: () => resolve(null),
    }).promise.then(resolve, () => resolve(null));
  });
}

/** The content reaches `request.path` last and by a rename, so a file there is always complete. */
export async function downloadToStorage(
  request: DownloadRequest,
  signal: AbortSignal,
): Promise<void> {
  const contentPath = getContentPath(request.path);
  const headersPath = getHeadersPath(request.path);
  const partialPath = `${TEMPORARY_DIRECTORY}/downloads/${++downloadCount}`;
  try {
    await createParentDirectory(partialPath);
    const response = await fetchToFile(request, partialPath);
    if (response === null || signal.aborted) {
      throw new DownloadError(request.path, null);
    }
    if (response.statusCode !== 200) {
      throw new DownloadError(request.path, response.statusCode);
    }
    const headers = selectHeaders(
      Object.entries(response.headers ?? {}),
      request.responseHeaderNames,
    );
    await Promise.all([createParentDirectory(contentPath), createParentDirectory(headersPath)]);
    await writeFile(headersPath, JSON.stringify(headers));
    await moveFile(partialPath, contentPath);
    if (signal.aborted) {
      await deleteIfPresent(contentPath);
      throw new DownloadError(request.path, null);
    }
  } finally {
    await deleteIfPresent(partialPath);
  }
}
