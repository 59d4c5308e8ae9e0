import { useMutation } from '@tanstack/react-query';
import { v4 as createUuid } from 'uuid';
import { useServices, type CachedFile, type FileService, type Services } from '../services';
import { ApiError, toApiError } from './ApiError';
import { getSessionToken, runInSession } from './client';
import { client } from './generated/client.gen';
import type { Mutation } from './hooks';

const IMAGE_DIRECTORY = 'images';
const EXPORT_DIRECTORY = 'exports';
const MAX_IMAGE_CACHE_BYTES = 200 * 1024 * 1024;
const INCOMPLETE_HEADER = 'X-Page-Incomplete';
const EXTENSIONS_BY_MIME_TYPE: Record<string, string> = {
  'application/pdf': 'pdf',
  'image/tiff': 'tiff',
  'text/csv': 'csv',
};

/**
 * A fax without `pageNumber` stands for its thumbnail. `remoteNumber` is the fax's own: a retry to
 * another number renders its cover sheet again, so it is part of the cache key.
 */
export type FaxImageSource =
  | { faxId: string; remoteNumber: string; pageNumber?: number }
  | { previewId: string; pageNumber: number };

export interface FaxImage {
  uri: string;
  /** For `FileService.readDataUri`, with the type `image/png`. */
  path: string;
  /** Only part of the page arrived. */
  isIncomplete: boolean;
}

function downloadFile(
  files: FileService,
  route: { url: string; query?: Record<string, unknown> },
  path: string,
): Promise<CachedFile> {
  return runInSession(() =>
    files.getOrDownloadFile({
      url: client.buildUrl(route),
      path,
      headers: { Authorization: `Bearer ${getSessionToken()}` },
      responseHeaderNames: [INCOMPLETE_HEADER, 'Content-Type'],
    }),
  );
}

function getImageRoute(source: FaxImageSource): string {
  if ('previewId' in source) {
    return `/outbound-previews/${source.previewId}/pages/${source.pageNumber}`;
  }
  const image = source.pageNumber === undefined ? 'thumbnail' : `pages/${source.pageNumber}`;
  return `/faxes/${source.faxId}/${image}`;
}

/** Returns the path of `source` in app storage, which also identifies the image. */
export function getImagePath(source: FaxImageSource): string {
  const suffix = 'faxId' in source ? `-${source.remoteNumber.replace(/\D/g, '')}` : '';
  return `${IMAGE_DIRECTORY}${getImageRoute(source)}${suffix}.png`;
}

/** Reads the image from app storage, downloading it first if needed. Rejects with an `ApiError`. */
export async function loadImage(files: FileService, source: FaxImageSource): Promise<FaxImage> {
  const path = getImagePath(source);
  const { uri, headers } = await downloadFile(files, { url: getImageRoute(source) }, path);
  return { uri, path, isIncomplete: headers[INCOMPLETE_HEADER] === 'true' };
}

export async function deleteFaxImages(files: FileService, faxIds: string[]): Promise<void> {
  await Promise.allSettled(faxIds.map(id => files.deletePath(`${IMAGE_DIRECTORY}/faxes/${id}`)));
}

export async function trimDownloads(files: FileService): Promise<void> {
  await Promise.allSettled([
    files.trimDirectory(IMAGE_DIRECTORY, MAX_IMAGE_CACHE_BYTES),
    files.deletePath(EXPORT_DIRECTORY),
  ]);
}

export async function deleteDownloads(files: FileService): Promise<void> {
  await Promise.all([IMAGE_DIRECTORY, EXPORT_DIRECTORY].map(path => files.deletePath(path)));
}

interface ExportRequest {
  url: string;
  query?: Record<string, unknown>;
  /** The file name, without its extension. */
  baseName: string;
}

async function shareExport(
  { files, sharing }: Services,
  { baseName, ...route }: ExportRequest,
): Promise<boolean> {
  // The path is unique, so that the server authorises and audits every download.
  const path = `${EXPORT_DIRECTORY}/${createUuid()}`;
  try {
    const { headers } = await downloadFile(files, route, path);
    const mimeType = headers['Content-Type']?.split(';')[0] ?? 'application/pdf';
    const name = `${baseName}.${EXTENSIONS_BY_MIME_TYPE[mimeType] ?? 'pdf'}`;
    return await sharing.shareFile({ path, name, mimeType });
  } catch (cause) {
    const error = toApiError(cause);
    throw error.status === 403
      ? new ApiError({ ...error, message: 'Downloads are turned off for your team.' })
      : error;
  } finally {
    await files.deletePath(path);
  }
}

/** Downloads a file and opens the share sheet. The result is false when the user dismisses it. */
export function useExport<Variables>(
  createRequest: (variables: Variables) => ExportRequest,
): Mutation<Variables, boolean> {
  const services = useServices();
  return useMutation({
    mutationFn: (variables: Variables) => shareExport(services, createRequest(variables)),
  });
}
