import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 740;

/** True on a short phone or with large text, where an illustration must leave room for controls. */
export function useIsShort(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT;
}
