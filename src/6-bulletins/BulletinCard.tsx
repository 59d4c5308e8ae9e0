import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import type { Bulletin } from '../api';
import { Badge } from '../components/Badge';
import { Circle } from '../components/Circle';
import { Fill } from '../components/Fill';
import { Icon } from '../components/Icon';
import { Row } from '../components/Row';
import { Stack } from '../components/Stack';
import { Text } from '../components/Text';
import { TouchableCard } from '../components/TouchableCard';
import { formatDayHeader } from '../utils/dates';
import { joinDetails } from '../utils/text';
import { BULLETIN_KINDS } from './bulletinKinds';

const Container = styled(TouchableCard)`
  flex-direction: row;
  gap: 12px;
`;

export function BulletinCard({
  bulletin,
  onPress,
}: {
  bulletin: Bulletin;
  onPress(): void;
}): ReactElement {
  const { title, body, kind, publishedAt, isRead } = bulletin;
  const { label, icon, tone } = BULLETIN_KINDS[kind];
  const caption = joinDetails(label, formatDayHeader(publishedAt));

  return (
    <Container aria-label={`${title}, ${caption}${isRead ? '' : ', unread'}`} onPress={onPress}>
      <Circle $size={44}>
        <Icon name={icon} color={tone} />
      </Circle>
      <Fill>
        <Stack $gap={2}>
          <Row>
            <Fill>
              <Text variant="caption">{caption}</Text>
            </Fill>
            {!isRead && <Badge />}
          </Row>
          <Text variant="rowTitle" color={isRead ? 'textSecondary' : 'text'}>
            {title}
          </Text>
          <Text
            variant="secondary"
            color={isRead ? 'textMuted' : 'textSecondary'}
            numberOfLines={2}
          >
            {body.replace(/\s+/g, ' ')}
          </Text>
        </Stack>
      </Fill>
    </Container>
  );
}
