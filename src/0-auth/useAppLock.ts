import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

export const LOCK_TIMEOUT_MS = 5 * 60_000;

interface AppLock {
  isLocked: boolean;
  unlock(): void;
}

/**
 * Locked at launch and after LOCK_TIMEOUT_MS in the background. Signing in proves who the user is,
 * so a session that starts while `isSignedOut` starts unlocked.
 */
export function useAppLock(isSignedOut: boolean): AppLock {
  const [isLocked, setIsLocked] = useState(true);
  if (isSignedOut && isLocked) {
    setIsLocked(false);
  }

  useEffect(() => {
    let backgroundedAtMs: number | undefined;
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'background') {
        backgroundedAtMs ??= Date.now();
        return;
      }
      const elapsedMs = backgroundedAtMs === undefined ? 0 : Date.now() - backgroundedAtMs;
      backgroundedAtMs = undefined;
      // A negative time means that the device's clock was set back.
      if (elapsedMs >= LOCK_TIMEOUT_MS || elapsedMs < 0) {
        setIsLocked(true);
      }
    });
    return () => subscription.remove();
  }, []);

  return { isLocked, unlock: useCallback(() => setIsLocked(false), []) };
}
