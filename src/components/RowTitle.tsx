import type { ReactElement } from 'react';
import { Text, type TextProps } from './Text';

/**
 * A name or a phone number. Text with nowhere to wrap shrinks instead of breaking, and a formatted
 * number has only no-break spaces.
 */
export function RowTitle(props: TextProps & { children: string }): ReactElement {
  const canWrap = props.children.includes(' ');
  return (
    <Text
      variant="rowTitle"
      {...props}
      {...(!canWrap && { numberOfLines: 1, adjustsFontSizeToFit: true })}
    />
  );
}
