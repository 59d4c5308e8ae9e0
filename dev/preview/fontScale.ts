import { Dimensions } from 'react-native';

/**
 * Returns a function that sets the `fontScale` which the app reads, and which react-native-web
 * fixes at 1. It changes layouts, not font sizes. Call this before the app subscribes to Dimensions.
 */
export function createFontScaleSetter(): (fontScale: number) => void {
  let currentFontScale = 1;
  Dimensions.addEventListener('change', dimensions => {
    dimensions.window.fontScale = currentFontScale;
  });
  return fontScale => {
    currentFontScale = fontScale;
    window.visualViewport?.dispatchEvent(new Event('resize'));
  };
}
