import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import type { ComponentProps, ReactElement } from 'react';
import { useTheme } from 'styled-components/native';
import type { ColorName } from '../theme/colors';

export type IconName = ComponentProps<typeof Ionicons>['name'];

type IconProps = { name: IconName; size?: number; color?: ColorName };

/** Decorative: the control or text beside an icon carries the label. */
export function Icon({ name, size = 20, color = 'accent' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
