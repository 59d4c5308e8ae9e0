import { useEffect, useState } from 'react';
import { toApiError, type ApiError, type FaxImage, type FaxImageSource } from '../../api';
import { useServices } from '../../services';
import { useFaxImage } from '../useFaxImage';

export interface PageImage {
  dataUri?: string;
  isIncomplete: boolean;
  error?: ApiError;
  retry(): void;
}

/** Loads a page through app storage, as a data URI: the web view can read no file or address. */
export function usePageImage(source: FaxImageSource, revision?: string): PageImage {
  const { files } = useServices();
  const { image, error, retry } = useFaxImage(source, revision);
  const [result, setResult] = useState<{ image: FaxImage; dataUri?: string; error?: ApiError }>();

  useEffect(() => {
    let isCurrent = true;
    if (image) {
      files.readDataUri(image.path, 'image/png').then(
        dataUri => isCurrent && setResult({ image, dataUri }),
        cause => isCurrent && setResult({ image, error: toApiError(cause) }),
      );
    }
    return () => {
      isCurrent = false;
    };
  }, [files, image]);

  const currentResult = image && result?.image.path === image.path ? result : undefined;
  return {
    dataUri: currentResult?.dataUri,
    isIncomplete: image?.isIncomplete ?? false,
    error: error ?? currentResult?.error,
    retry,
  };
}
