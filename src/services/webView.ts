import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface WebViewHandle {
  /**
   * Dispatches a `message` event on the page's `window`, with `message` as its `data`. A page that
   * is still loading misses it, so have the page announce itself first. The page loads again
   * whenever `html` changes or the system ends its process.
   */
  postMessage(message: string): void;
}

export interface WebViewProps {
  /** May use inline scripts and styles and `data:` images, and can load nothing else. */
  html: string;
  /** Receives what the page passes to `window.ReactNativeWebView.postMessage`. */
  onMessage(message: string): void;
  ref?: Ref<WebViewHandle>;
  accessibilityLabel: string;
  /** Keeps a surrounding ScrollView on Android from taking the page's vertical drags. */
  capturesDrags?: boolean;
  /** The view fills its parent by default. */
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** A web view with no network, navigation or file access. */
export type WebViewComponent = ComponentType<WebViewProps>;

const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "script-src 'unsafe-inline'",
  "style-src 'unsafe-inline'",
  'img-src data:',
  "form-action 'none'",
  "base-uri 'none'",
].join('; ');

/** The policy precedes all of `html`, which therefore cannot relax it. */
export function addContentSecurityPolicy(html: string): string {
  return `<!doctype html><meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">${html}`;
}
