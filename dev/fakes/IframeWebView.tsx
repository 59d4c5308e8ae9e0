import { useImperativeHandle, useLayoutEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { addContentSecurityPolicy, type WebViewProps } from '../../src/services';

// A sandboxed frame has an opaque origin, which only the target origin "*" matches.
const BRIDGE_SCRIPT =
  '<script>window.ReactNativeWebView={postMessage:message=>parent.postMessage(message,"*")}</script>';

// A frame is transparent only when its colour scheme equals its document's.
const FRAME_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  border: 0,
  colorScheme: 'light',
} as const;

export function IframeWebView({
  html,
  onMessage,
  ref,
  accessibilityLabel,
  style,
  testID,
}: WebViewProps): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);

  useImperativeHandle(
    ref,
    () => ({ postMessage: message => frameRef.current?.contentWindow?.postMessage(message, '*') }),
    [],
  );

  useLayoutEffect(() => {
    function handleMessage(event: MessageEvent): void {
      if (event.source === frameRef.current?.contentWindow) {
        onMessage(event.data);
      }
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onMessage]);

  return (
    <View style={[styles.container, style]}>
      <iframe
        ref={frameRef}
        title={accessibilityLabel}
        data-testid={testID}
        sandbox="allow-scripts"
        srcDoc={addContentSecurityPolicy(BRIDGE_SCRIPT + html)}
        style={FRAME_STYLE}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
