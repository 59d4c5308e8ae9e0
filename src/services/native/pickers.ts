import { stat } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';
import type { PickedFile, PickerService, PickResult } from '../pickers';
import { convertUriToPath } from './fileSystem';

// HEIC is absent because only the photo picker converts it.
const IOS_DOCUMENT_TYPES = ['com.adobe.pdf', 'public.jpeg', 'public.png', 'public.tiff'];
const ANDROID_DOCUMENT_TYPES = ['application/pdf', 'image/jpeg', 'image/png', 'image/tiff'];

// The long side of a Letter page at 300 dpi, which is more than a fax transmits.
const MAX_PHOTO_PIXELS = 3300;

const PHOTO_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: MAX_PHOTO_PIXELS,
  maxHeight: MAX_PHOTO_PIXELS,
  // Together these make both platforms re-encode HEIC as JPEG.
  assetRepresentationMode: 'compatible',
  quality: 0.8,
};

/** A provider's URI is short-lived and may lack a size, so the result describes a local copy. */
async function copyDocument({ uri, name, type }: DocumentPickerResponse): Promise<PickedFile> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'document' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  const { size } = await stat(convertUriToPath(copy.localUri));
  return {
    uri: copy.localUri,
    name: name ?? 'Document',
    mimeType: type ?? 'application/octet-stream',
    sizeBytes: size,
  };
}

async function pickDocuments(): Promise<PickResult> {
  try {
    const documents = await pick({
      type: Platform.OS === 'ios' ? IOS_DOCUMENT_TYPES : ANDROID_DOCUMENT_TYPES,
      allowMultiSelection: true,
    });
    return { status: 'picked', files: await Promise.all(documents.map(copyDocument)) };
  } catch (error) {
    // A double tap opens one picker, and the second call fails with IN_PROGRESS.
    const ignoredCodes: string[] = [errorCodes.OPERATION_CANCELED, errorCodes.IN_PROGRESS];
    if (isErrorWithCode(error) && ignoredCodes.includes(error.code)) {
      return { status: 'cancelled' };
    }
    throw error;
  }
}

function convertAsset({ uri, type, fileSize }: Asset, index: number): PickedFile {
  if (uri === undefined || fileSize === undefined) {
    throw new Error(`Photo at index ${index} has no uri or fileSize`);
  }
  // iOS reports JPEG as "image/jpg", and both platforms name a photo by an opaque ID.
  const mimeType = type === undefined || type === 'image/jpg' ? 'image/jpeg' : type;
  const extension = mimeType === 'image/jpeg' ? 'jpg' : mimeType.replace('image/', '');
  return { uri, name: `Photo ${index + 1}.${extension}`, mimeType, sizeBytes: fileSize };
}

function convertPhotoResponse(response: ImagePickerResponse): PickResult {
  switch (response.errorCode) {
    case 'permission':
      return { status: 'denied' };
    case 'camera_unavailable':
      return { status: 'unavailable' };
    case 'others':
      throw new Error(`Image picker failed: ${response.errorMessage}`);
    default:
      return response.assets?.length
        ? { status: 'picked', files: response.assets.map(convertAsset) }
        : { status: 'cancelled' };
  }
}

export const pickers: PickerService = {
  pickDocuments,
  pickPhotos: async maxCount =>
    convertPhotoResponse(await launchImageLibrary({ ...PHOTO_OPTIONS, selectionLimit: maxCount })),
  takePhoto: async () => convertPhotoResponse(await launchCamera(PHOTO_OPTIONS)),
};
