import { type ReactElement, type ReactNode, useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { useTransitionDuration } from '../../theme/useTransitionDuration';
import { ToastCard } from './ToastCard';
import { clearToasts } from './toastQueue';
import { type ReserveHeight, ToastClearanceContext } from './useToastClearance';

const TOAST_MARGIN = 12;

const TOAST_CONFIG: ToastConfig = {
  card: ({ isVisible, props, hide }) => isVisible && <ToastCard toast={props} onHide={hide} />,
};

/** The app's one toast host. Wrap the root navigator in it. */
export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const duration = useTransitionDuration();
  const [reservations, setReservations] = useState<{ height: number }[]>([]);
  const reserveHeight = useCallback<ReserveHeight>(height => {
    const reservation = { height };
    setReservations(current => [...current, reservation]);
    return () => setReservations(current => current.filter(other => other !== reservation));
  }, []);
  useEffect(() => clearToasts, []);

  // The library fixes its offset when a toast is shown. Moving its parent also moves a toast that
  // outlives the screen that showed it.
  const bottom = Math.max(insets.bottom, ...reservations.map(({ height }) => height));
  return (
    <ToastClearanceContext value={reserveHeight}>
      {children}
      <View pointerEvents="box-none" style={[StyleSheet.absoluteFill, { bottom }]}>
        <Toast
          config={TOAST_CONFIG}
          type="card"
          position="bottom"
          bottomOffset={TOAST_MARGIN}
          animationConfig={{ type: 'timing', duration }}
        />
      </View>
    </ToastClearanceContext>
  );
}
