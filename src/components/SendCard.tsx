import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import { useIsCompact } from '../theme/useIsCompact';
import { Card } from './Card';
import { Chip, type ChipProps } from './Chip';
import { RowTitle } from './RowTitle';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SendCardProps {
  title: string;
  caption: string;
  chip?: ChipProps;
  /** Shown under the caption, inside the pressable area. */
  detail?: ReactNode;
  onPress?(): void;
  isSelected?: boolean;
  /** Controls, which follow the pressable area. */
  children?: ReactNode;
}

const TitleRow = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  align-items: flex-start;
  column-gap: 8px;
  row-gap: 2px;
  padding-bottom: 2px;
`;

// In a compact layout, the chip moves below a title that leaves it no room.
const Title = styled(RowTitle)<{ $isCompact: boolean }>`
  flex: 1 1 ${({ $isCompact }) => ($isCompact ? 'auto' : '0%')};
`;

const ChipSlot = styled.View`
  padding-top: 1px;
`;

/** A fax that is sent or to be sent. */
export function SendCard({
  title,
  caption,
  chip,
  detail,
  onPress,
  isSelected,
  children,
}: SendCardProps): ReactElement {
  const isCompact = useIsCompact();
  const summary = (
    <>
      <TitleRow>
        <Title numberOfLines={2} $isCompact={isCompact}>
          {title}
        </Title>
        {chip && (
          <ChipSlot>
            <Chip {...chip} />
          </ChipSlot>
        )}
      </TitleRow>
      <Text variant="caption">{caption}</Text>
      {detail}
    </>
  );
  return (
    <Card testID="send-card" $isSelected={isSelected}>
      {onPress ? <Touchable onPress={() => onPress()}>{summary}</Touchable> : summary}
      {children}
    </Card>
  );
}
