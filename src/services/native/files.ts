import { exists, moveFile, readDir, readFile } from '@dr.pogodin/react-native-fs';
import { createDownloadRegistry, selectEvictions, type CacheEntry } from '../fileCache';
import type { CachedFile, FileService } from '../files';
import { downloadToStorage } from './download';
import {
  convertPathToUri,
  convertUriToPath,
  createParentDirectory,
  deleteIfPresent,
  getContentPath,
  getHeadersPath,
  STORAGE_DIRECTORY,
  TEMPORARY_DIRECTORY,
} from './fileSystem';

const downloads = createDownloadRegistry<CachedFile>();

async function getFileUri(path: string): Promise<string | null> {
  const contentPath = getContentPath(path);
  return (await exists(contentPath)) ? convertPathToUri(contentPath) : null;
}

async function listFiles(directory: string): Promise<CacheEntry[]> {
  const children = await readDir(getContentPath(directory));
  const entries = await Promise.all(
    children.map(child => {
      const path = `${directory}/${child.name}`;
      return child.isDirectory()
        ? listFiles(path)
        : [{ path, sizeBytes: child.size, storedAtMs: child.mtime?.getTime() ?? 0 }];
    }),
  );
  return entries.flat();
}

async function deleteStoredPath(path: string): Promise<void> {
  // The content goes first, so that no file is left without its headers.
  await deleteIfPresent(getContentPath(path));
  await deleteIfPresent(getHeadersPath(path));
}

export const files: FileService = {
  getOrDownloadFile: request =>
    downloads.startOrJoin(request.path, async signal => {
      const contentPath = getContentPath(request.path);
      if (!(await exists(contentPath))) {
        await downloadToStorage(request, signal);
      }
      const headers = JSON.parse(await readFile(getHeadersPath(request.path)));
      return { uri: convertPathToUri(contentPath), headers };
    }),
  getFileUri,
  readDataUri: async (path, mimeType) =>
    `data:${mimeType};base64,${await readFile(getContentPath(path), 'base64')}`,
  async importFile({ uri }, path) {
    const contentPath = getContentPath(path);
    await createParentDirectory(contentPath);
    // iOS refuses to move onto an existing file.
    await deleteIfPresent(contentPath);
    await moveFile(convertUriToPath(uri), contentPath);
  },
  async createUploadPart({ path, name, mimeType }) {
    const uri = await getFileUri(path);
    if (uri === null) {
      throw new Error(`path "${path}" does not exist`);
    }
    return { uri, name, type: mimeType };
  },
  async deletePath(path) {
    downloads.abort(path);
    await deleteStoredPath(path);
  },
  async trimDirectory(path, maxBytes) {
    if (await exists(getContentPath(path))) {
      const evictions = selectEvictions(await listFiles(path), maxBytes);
      await Promise.all(evictions.map(entry => deleteStoredPath(entry.path)));
    }
  },
  async clear() {
    downloads.abort();
    await Promise.all([deleteIfPresent(STORAGE_DIRECTORY), deleteIfPresent(TEMPORARY_DIRECTORY)]);
  },
};
