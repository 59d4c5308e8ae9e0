import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import { Card } from './Card';
import { Chip, type ChipProps } from './Chip';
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
  align-items: center;
  justify-content: space-between;
  column-gap: 8px;
  row-gap: 2px;
  padding-bottom: 2px;
`;

const Title = styled(Text)`
  max-width: 100%;
`;

/** A fax that is sent or to be sent. The chip moves below a title that leaves it no room. */
export function SendCard({
  title,
  caption,
  chip,
  detail,
  onPress,
  isSelected,
  children,
}: SendCardProps): ReactElement {
  const summary = (
    <>
      <TitleRow>
        <Title variant="rowTitle" numberOfLines={2}>
          {title}
        </Title>
        {chip && <Chip {...chip} />}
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
