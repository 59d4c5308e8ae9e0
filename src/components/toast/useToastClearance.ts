import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { NavigationContext } from '@react-navigation/native';
import { createContext, useContext, useEffect, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Keeps toasts `height` points above the window's bottom until the returned function is called. */
export type ReserveHeight = (height: number) => () => void;

export const ToastClearanceContext = createContext<ReserveHeight | undefined>(undefined);

/**
 * Keeps toasts above the tab bar while the calling screen has focus, and also above the view that
 * gets the returned `onLayout` handler. `bottomMargin` is the space below that view.
 */
export function useToastClearance(bottomMargin = 0): (event: LayoutChangeEvent) => void {
  const reserveHeight = useContext(ToastClearanceContext);
  const navigation = useContext(NavigationContext);
  const tabBarHeight = useContext(BottomTabBarHeightContext) ?? 0;
  const [viewHeight, setViewHeight] = useState(0);

  useEffect(() => {
    let releaseHeight: (() => void) | undefined;
    function updateReservation(isFocused: boolean): void {
      releaseHeight?.();
      releaseHeight = isFocused
        ? reserveHeight?.(tabBarHeight + bottomMargin + viewHeight)
        : undefined;
    }
    // Screens outside a navigator, such as the biometric gate, always have focus.
    updateReservation(navigation?.isFocused() ?? true);
    const removeFocusListener = navigation?.addListener('focus', () => updateReservation(true));
    const removeBlurListener = navigation?.addListener('blur', () => updateReservation(false));
    return () => {
      removeFocusListener?.();
      removeBlurListener?.();
      updateReservation(false);
    };
  }, [bottomMargin, navigation, reserveHeight, tabBarHeight, viewHeight]);

  return event => setViewHeight(event.nativeEvent.layout.height);
}
