import { useEffect, useReducer, useState } from 'react';
import {
  getImageRoute,
  loadImage,
  useReachability,
  type ApiError,
  type Fax,
  type FaxImage,
  type FaxImageSource,
} from '../api';
import { useServices } from '../services';

export interface FaxImageState {
  image?: FaxImage;
  error?: ApiError;
  retry(): void;
}

/** Returns the team's clockwise rotation of a page, in degrees. Images are stored unrotated. */
export function getPageRotation(fax: Pick<Fax, 'pageRotations'>, pageNumber: number): number {
  return fax.pageRotations.find(page => page.pageNumber === pageNumber)?.degrees ?? 0;
}

/** Loads an image through app storage. It loads again on reconnection and when `revision` changes. */
export function useFaxImage(source: FaxImageSource | undefined, revision?: string): FaxImageState {
  const { files } = useServices();
  const route = source && getImageRoute(source);
  const isOnline = useReachability() === 'online';
  const [attemptCount, countAttempt] = useReducer((count: number) => count + 1, 0);
  const [result, setResult] = useState<{ route: string; image?: FaxImage; error?: ApiError }>();

  useEffect(() => {
    let isCurrent = true;
    if (route !== undefined) {
      loadImage(files, route).then(
        image => isCurrent && setResult({ route, image }),
        error => isCurrent && setResult({ route, error }),
      );
    }
    return () => {
      isCurrent = false;
    };
  }, [files, route, isOnline, attemptCount, revision]);

  // A recycled row must never show the previous fax's image.
  const currentResult = result?.route === route ? result : undefined;
  return {
    image: currentResult?.image,
    error: currentResult?.error,
    retry() {
      setResult(undefined);
      countAttempt();
    },
  };
}
