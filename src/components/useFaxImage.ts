import { useEffect, useEffectEvent, useReducer, useState } from 'react';
import {
  getImagePath,
  loadImage,
  useReachability,
  type ApiError,
  type Fax,
  type FaxImage,
  type FaxImageSource,
} from '../api';
import { useServices } from '../services';

/** A row that scrolls past within this time requests no thumbnail, so a fling builds no backlog. */
const THUMBNAIL_DELAY_MS = 150;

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
  const path = source && getImagePath(source);
  const delayMs = source?.pageNumber === undefined ? THUMBNAIL_DELAY_MS : 0;
  const isOnline = useReachability() === 'online';
  const [attemptCount, countAttempt] = useReducer((count: number) => count + 1, 0);
  const [result, setResult] = useState<{ path: string; image?: FaxImage; error?: ApiError }>();

  // `source` is a new object on each render, and `path` is its identity.
  const loadSource = useEffectEvent(() => source && loadImage(files, source));

  useEffect(() => {
    if (path === undefined) {
      return undefined;
    }
    let isCurrent = true;
    const timer = setTimeout(
      () =>
        loadSource()?.then(
          image => isCurrent && setResult({ path, image }),
          error => isCurrent && setResult({ path, error }),
        ),
      delayMs,
    );
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [path, delayMs, isOnline, attemptCount, revision]);

  // A recycled row must never show the previous fax's image.
  const currentResult = result?.path === path ? result : undefined;
  return {
    image: currentResult?.image,
    error: currentResult?.error,
    retry() {
      setResult(undefined);
      countAttempt();
    },
  };
}
