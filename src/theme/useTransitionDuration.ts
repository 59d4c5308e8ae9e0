import { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from 'styled-components/native';

/** Returns the duration of a transition in milliseconds, which is 0 under Reduce Motion. */
export function useTransitionDuration(): number {
  const { transitionDurationMs } = useTheme();
  return useReducedMotion() ? 0 : transitionDurationMs;
}
