import { type ReactElement, type ReactNode, useCallback, useEffect, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import styled from 'styled-components/native';
import { useTransitionDuration } from '../../theme/useTransitionDuration';
import { ToastCard } from './ToastCard';
import { clearToasts } from './toastQueue';
import { type ReserveHeight, ToastClearanceContext } from './useToastClearance';

const TOAST_MARGIN = 12;

const TOAST_CONFIG: ToastConfig = {
  card: ({ isVisible, props, hide }) => isVisible && <ToastCard toast={props} onHide={hide} />,
};

// The library fixes its offset when a toast is shown. Moving its parent also moves a toast that
// outlives the screen that showed it.
const Anchor = styled.View<{ $bottom: number }>`
  position: absolute;
  top: 0px;
  right: 0px;
  left: 0px;
  bottom: ${({ $bottom }) => $bottom}px;
`;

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

  return (
    <ToastClearanceContext value={reserveHeight}>
      {children}
      <Anchor
        pointerEvents="box-none"
        $bottom={Math.max(insets.bottom, ...reservations.map(({ height }) => height))}
      >
        <Toast
          config={TOAST_CONFIG}
          type="card"
          position="bottom"
          bottomOffset={TOAST_MARGIN}
          animationConfig={{ type: 'timing', duration }}
        />
      </Anchor>
    </ToastClearanceContext>
  );
}
