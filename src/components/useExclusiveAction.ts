import { useCallback, useRef } from 'react';

/** Returns a function that runs `action` unless an earlier one is unsettled, as on a double tap. */
export function useExclusiveAction(): (action: () => Promise<void>) => Promise<void> {
  const isRunningRef = useRef(false);
  return useCallback(async action => {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    try {
      await action();
    } finally {
      isRunningRef.current = false;
    }
  }, []);
}
