import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from 'styled-components/native';

/** The canvas of a screen: clear of the status bar, side cut-outs and the keyboard. */
export function ScreenFrame({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const frameStyle: ViewStyle = {
    flex: 1,
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    backgroundColor: colors.background,
  };
  // Android draws edge to edge and does not resize the window, so both platforms need padding.
  return (
    <KeyboardAvoidingView behavior="padding" style={frameStyle}>
      {children}
    </KeyboardAvoidingView>
  );
}
