import type { ReactElement } from 'react';
import { useIsCompact } from '../../theme/useIsCompact';
import { Text } from '../Text';

/** A centred screen title, set smaller where it would not fit on one line. */
export function HeroTitle({ title }: { title: string }): ReactElement {
  return (
    <Text
      variant={useIsCompact() ? 'headline' : 'screenTitle'}
      color="heading"
      role="heading"
      align="center"
    >
      {title}
    </Text>
  );
}
