import { formatByteSize, formatMegabytes } from '../../utils/text';

export const MAX_ATTACHMENT_COUNT = 10;
export const MAX_ATTACHMENT_BYTES = 20 * 1024 * 1024;

export const TOO_MANY_ATTACHMENTS_MESSAGE = `A fax takes up to ${MAX_ATTACHMENT_COUNT} attachments.`;

interface SizedFile {
  name: string;
  sizeBytes: number;
}

export function sumSizes(files: SizedFile[]): number {
  return files.reduce((total, { sizeBytes }) => total + sizeBytes, 0);
}

function listNames(files: SizedFile[]): string {
  const [first, ...others] = files;
  return others.length > 0
    ? `“${first?.name}” and ${others.length} more weren't added.`
    : `“${first?.name}” wasn't added.`;
}

/** Accepts, in order, each picked file that still fits beside `attachments`. */
export function applyAttachmentLimits<File extends SizedFile>(
  attachments: SizedFile[],
  pickedFiles: File[],
): { acceptedFiles: File[]; refusalMessages: string[] } {
  const acceptedFiles: File[] = [];
  const surplusFiles: File[] = [];
  const refusalMessages: string[] = [];
  for (const file of pickedFiles) {
    const keptFiles = [...attachments, ...acceptedFiles];
    if (keptFiles.length >= MAX_ATTACHMENT_COUNT) {
      surplusFiles.push(file);
    } else if (sumSizes([...keptFiles, file]) > MAX_ATTACHMENT_BYTES) {
      refusalMessages.push(
        `${listNames([file])} At ${formatByteSize(file.sizeBytes)}, it would take this fax over ${formatMegabytes(MAX_ATTACHMENT_BYTES)} MB.`,
      );
    } else {
      acceptedFiles.push(file);
    }
  }
  if (surplusFiles.length > 0) {
    refusalMessages.push(`${listNames(surplusFiles)} ${TOO_MANY_ATTACHMENTS_MESSAGE}`);
  }
  return { acceptedFiles, refusalMessages };
}
