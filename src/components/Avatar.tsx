import type { ReactElement } from 'react';
import { getInitials } from '../utils/text';
import { Circle } from './Circle';
import { Icon } from './Icon';
import { Text } from './Text';

type AvatarProps = { name: string; size?: number };

const MIN_REGULAR_SIZE = 36;

/** Shows the initials of `name`, or a fax icon when it is only a number. Decorative. */
export function Avatar({ name, size = 44 }: AvatarProps): ReactElement {
  const initials = getInitials(name);
  return (
    <Circle aria-hidden $size={size}>
      {initials === '' ? (
        <Icon name="print-outline" size={size / 2} color="textSecondary" />
      ) : (
        <Text
          variant={size < MIN_REGULAR_SIZE ? 'chip' : 'bodyStrong'}
          color="textSecondary"
          maxFontSizeMultiplier={1.2}
        >
          {initials}
        </Text>
      )}
    </Circle>
  );
}
