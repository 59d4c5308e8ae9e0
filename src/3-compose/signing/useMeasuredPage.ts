import { useEffect, useState } from 'react';
import { Image } from 'react-native';
import { toApiError, type ApiError, type Fax } from '../../api';
import { useFaxImage } from '../../components/useFaxImage';
import { rotateSize, type Size } from './geometry';

export interface MeasuredPage {
  uri: string;
  /** In pixels, before rotation. */
  imageSize: Size;
  /** In pixels, after rotation. */
  size: Size;
  degrees: number;
  isIncomplete: boolean;
}

export interface MeasuredPageState {
  page?: MeasuredPage;
  error?: ApiError;
  retry(): void;
}

/** Loads a page through app storage, with the pixel size that its marks are fractions of. */
export function useMeasuredPage(
  { id, remoteNumber }: Fax,
  pageNumber: number,
  degrees: number,
): MeasuredPageState {
  const { image, error, retry } = useFaxImage({ faxId: id, remoteNumber, pageNumber });
  const [result, setResult] = useState<{ uri: string; imageSize?: Size; error?: ApiError }>();
  const uri = image?.uri;

  useEffect(() => {
    let isCurrent = true;
    if (uri !== undefined) {
      Image.getSize(
        uri,
        (width, height) => isCurrent && setResult({ uri, imageSize: { width, height } }),
        cause => isCurrent && setResult({ uri, error: toApiError(cause) }),
      );
    }
    return () => {
      isCurrent = false;
    };
  }, [uri]);

  if (!image || result?.uri !== image.uri) {
    return { error, retry };
  }
  const { imageSize } = result;
  return {
    page: imageSize && { ...image, imageSize, degrees, size: rotateSize(imageSize, degrees) },
    error: result.error,
    retry,
  };
}
