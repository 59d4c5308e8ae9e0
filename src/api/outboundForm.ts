import type { FileService, StoredFile } from '../services';
import { ApiError } from './ApiError';
import { UPLOAD_TIMEOUT_MS } from './client';
import type { OutboundFaxForm } from './generated';

/** `OutboundFaxForm`, with attachments that are in app storage. */
export type OutboundForm = Omit<OutboundFaxForm, 'attachments'> & { attachments?: StoredFile[] };

interface UploadOptions {
  body: OutboundFaxForm;
  bodySerializer(): FormData;
  timeout: number;
}

function createMissingFileError({ name }: StoredFile): ApiError {
  const message = `"${name}" is no longer on this device. Remove it and attach it again.`;
  return new ApiError({ code: 'invalid', message, field: 'attachments', status: 422 });
}

/** Replaces the generated serializer, which JSON-encodes React Native's file parts. */
export async function createUploadOptions(
  files: FileService,
  { attachments = [], sourcePages = [], ...fields }: OutboundForm,
): Promise<UploadOptions> {
  const formData = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined && value !== '') {
      formData.append(name, String(value));
    }
  }
  if (sourcePages.length > 0) {
    formData.append('sourcePages', JSON.stringify(sourcePages));
  }
  for (const attachment of attachments) {
    const part = await files.createUploadPart(attachment).catch(() => {
      throw createMissingFileError(attachment);
    });
    formData.append('attachments', part as Blob);
  }
  return {
    body: fields,
    bodySerializer: () => formData,
    timeout: UPLOAD_TIMEOUT_MS,
  };
}
