import { useEffect, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { useBulletins, useMarkBulletinRead, useReachability, type Bulletin } from '../api';
import { Chip } from '../components/Chip';
import { EmptyState } from '../components/EmptyState';
import { Row } from '../components/Row';
import { Screen } from '../components/screen/Screen';
import { SectionTitle } from '../components/SectionTitle';
import { Stack } from '../components/Stack';
import { Text } from '../components/Text';
import { formatDate } from '../utils/dates';
import type { ScreenProps } from '../utils/routes';
import { BulletinCard } from './BulletinCard';
import { BULLETIN_KINDS } from './bulletinKinds';

const Article = styled(Stack)`
  padding: 4px 8px 16px;
`;

const Rule = styled.View`
  width: 48px;
  height: 2px;
  background-color: ${({ theme }) => theme.colors.heading};
`;

function BulletinArticle({ bulletin }: { bulletin: Bulletin }): ReactElement {
  const { label, icon, tone } = BULLETIN_KINDS[bulletin.kind];
  const [lead, ...paragraphs] = bulletin.body.trim().split(/\n\s*\n/);

  return (
    <Article $gap={16}>
      <Row $wrap $gap={12}>
        <Chip label={label} icon={icon} tone={tone} />
        <Text variant="caption">{formatDate(bulletin.publishedAt)}</Text>
      </Row>
      <Text variant="screenTitle" color="text" role="heading">
        {bulletin.title}
      </Text>
      <Rule />
      <Text selectable variant="articleLead">
        {lead}
      </Text>
      {paragraphs.map((paragraph, index) => (
        <Text key={index} selectable variant="article">
          {paragraph}
        </Text>
      ))}
    </Article>
  );
}

export function BulletinScreen({ navigation, route }: ScreenProps<'Bulletin'>): ReactElement {
  const { bulletinId } = route.params;
  const bulletins = useBulletins().data ?? [];
  const { mutate: markRead } = useMarkBulletinRead();
  const isOnline = useReachability() === 'online';
  const bulletin = bulletins.find(({ id }) => id === bulletinId);
  const nextBulletin = bulletins.find(({ id, isRead }) => id !== bulletinId && !isRead);
  const isUnread = bulletin?.isRead === false;

  useEffect(() => {
    if (isUnread && isOnline) {
      markRead(bulletinId);
    }
  }, [bulletinId, isOnline, isUnread, markRead]);

  return (
    <Screen onDismiss={navigation.goBack}>
      {bulletin ? (
        <BulletinArticle bulletin={bulletin} />
      ) : (
        <EmptyState
          icon="megaphone-outline"
          title="Not available"
          message="This bulletin has been withdrawn."
        />
      )}
      {nextBulletin && (
        <>
          <SectionTitle title="Read next" />
          <BulletinCard
            bulletin={nextBulletin}
            onPress={() => navigation.replace('Bulletin', { bulletinId: nextBulletin.id })}
          />
        </>
      )}
    </Screen>
  );
}
