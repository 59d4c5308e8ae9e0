import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import type { ColorName } from '../theme/colors';
import { Circle } from './Circle';
import { Fill } from './Fill';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type TimelineRowProps = {
  icon: IconName;
  iconColor?: ColorName;
  /** Drawn in bold before `text`. */
  actor?: string;
  text: string;
  caption?: string;
  /** Content below the caption, such as a note's text. */
  children?: ReactNode;
};

const Container = styled.View`
  flex-direction: row;
  gap: 12px;
  padding: 7px 0px;
`;

const IconCircle = styled(Circle)`
  margin-top: 3px;
`;

export function TimelineRow({
  icon,
  iconColor = 'textMuted',
  actor,
  text,
  caption,
  children,
}: TimelineRowProps): ReactElement {
  return (
    <Container>
      <IconCircle $size={32}>
        <Icon name={icon} size={16} color={iconColor} />
      </IconCircle>
      <Fill>
        <Text>
          {actor ? <Text variant="bodyStrong">{actor} </Text> : null}
          {text}
        </Text>
        {caption ? <Text variant="caption">{caption}</Text> : null}
        {children}
      </Fill>
    </Container>
  );
}
