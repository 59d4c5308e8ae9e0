import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { formatBadgeCount } from '../utils/text';
import { Text } from './Text';

const Pill = styled.View<{ $size: number }>`
  min-width: ${({ $size }) => $size}px;
  min-height: ${({ $size }) => $size}px;
  align-items: center;
  justify-content: center;
  padding: 0px 4px;
  border-radius: 16px;
  background-color: ${({ theme }) => theme.colors.accent};
`;

/** A count, nothing for 0, or an unread dot without `count`. Its control's label states it. */
export function Badge({ count }: { count?: number }): ReactElement | null {
  if (count === undefined) {
    return <Pill aria-hidden $size={10} />;
  }
  if (count === 0) {
    return null;
  }
  return (
    <Pill aria-hidden $size={18}>
      <Text variant="chip" color="onAccent" maxFontSizeMultiplier={1.3}>
        {formatBadgeCount(count)}
      </Text>
    </Pill>
  );
}
