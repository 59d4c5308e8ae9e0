import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  mkdir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { assertRelativePath } from '../files';

/** Not a cache directory, which the system may empty while an attachment waits to be sent. */
export const STORAGE_DIRECTORY = `${DocumentDirectoryPath}/storage`;

/** Partial downloads and shared copies. Android's share provider covers only the cache. */
export const TEMPORARY_DIRECTORY = `${CachesDirectoryPath}/temporary`;

const CONTENT_DIRECTORY = `${STORAGE_DIRECTORY}/content`;

/** Mirrors `CONTENT_DIRECTORY`, with each download's response headers as JSON. */
const HEADERS_DIRECTORY = `${STORAGE_DIRECTORY}/headers`;

export function getContentPath(relativePath: string): string {
  assertRelativePath(relativePath);
  return `${CONTENT_DIRECTORY}/${relativePath}`;
}

export function getHeadersPath(relativePath: string): string {
  assertRelativePath(relativePath);
  return `${HEADERS_DIRECTORY}/${relativePath}`;
}

export function convertPathToUri(absolutePath: string): string {
  return `file://${encodeURI(absolutePath)}`;
}

/** The library strips the scheme from a URI but does not decode the rest. */
export function convertUriToPath(fileUri: string): string {
  return decodeURIComponent(fileUri.replace(/^file:\/\//, ''));
}

export async function createParentDirectory(absolutePath: string): Promise<void> {
  const directory = absolutePath.slice(0, absolutePath.lastIndexOf('/'));
  await mkdir(directory, { NSURLIsExcludedFromBackupKey: true });
}

export async function deleteIfPresent(absolutePath: string): Promise<void> {
  try {
    await unlink(absolutePath);
  } catch (error) {
    // Android gives a missing path no error code of its own.
    if (await exists(absolutePath)) {
      throw error;
    }
  }
}
