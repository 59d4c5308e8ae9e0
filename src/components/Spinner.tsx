import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTheme } from 'styled-components/native';
import type { ColorName } from '../theme/colors';

type SpinnerProps = { label?: string; color?: ColorName };

export function Spinner({ label = 'Loading', color = 'accent' }: SpinnerProps): ReactElement {
  const { colors } = useTheme();
  return <ActivityIndicator aria-label={label} color={colors[color]} />;
}
