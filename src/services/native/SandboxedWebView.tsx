import { useImperativeHandle, useMemo, useReducer, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import { addContentSecurityPolicy, type WebViewProps } from '../webView';

// The library hands a URL outside this list to the system browser, so every URL must be inside it.
const ALL_ORIGINS = ['*'];

export function SandboxedWebView({
  html,
  onMessage,
  ref,
  accessibilityLabel,
  capturesDrags = false,
  style,
  testID,
}: WebViewProps): ReactElement {
  const webViewRef = useRef<WebView>(null);
  const [mountCount, remount] = useReducer((count: number) => count + 1, 0);
  const source = useMemo(() => ({ html: addContentSecurityPolicy(html) }), [html]);

  // The library's own postMessage dispatches on `document` on Android and on `window` on iOS.
  useImperativeHandle(
    ref,
    () => ({
      postMessage: message =>
        webViewRef.current?.injectJavaScript(
          `window.dispatchEvent(new MessageEvent('message', { data: ${JSON.stringify(message)} })); true;`,
        ),
    }),
    [],
  );

  return (
    <WebView
      key={mountCount}
      ref={webViewRef}
      source={source}
      onMessage={event => onMessage(event.nativeEvent.data)}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      onContentProcessDidTerminate={remount}
      onRenderProcessGone={remount}
      incognito
      cacheEnabled={false}
      domStorageEnabled={false}
      allowFileAccess={false}
      allowsLinkPreview={false}
      dataDetectorTypes={['none']}
      setSupportMultipleWindows={false}
      bounces={false}
      overScrollMode="never"
      nestedScrollEnabled={capturesDrags}
      containerStyle={style}
      style={styles.webView}
      accessibilityLabel={accessibilityLabel}
      testID={testID}
    />
  );
}

const styles = StyleSheet.create({ webView: { backgroundColor: 'transparent' } });
