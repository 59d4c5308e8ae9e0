import type { ReactElement } from 'react';
import { useSupportMessages, type SupportMessage, type SupportMessageCreation } from '../../api';
import { ActionRow } from '../../components/ActionRow';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip, type ChipProps } from '../../components/Chip';
import { SectionTitle } from '../../components/SectionTitle';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatDayAndTime } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { REGION_LABELS, TOPIC_LABELS } from './supportForm';

function getDeliveryChip({ delivered, isFailed }: SupportMessage): ChipProps {
  if (delivered) {
    return { label: 'Delivered', tone: 'success', icon: 'checkmark' };
  }
  return isFailed
    ? { label: 'Not delivered', tone: 'danger', icon: 'alert' }
    : { label: 'On its way', tone: 'accent' };
}

export function EarlierMessages({
  onReuse,
}: {
  /** Puts an undelivered message back in the form. Absent while the form holds a draft. */
  onReuse?(message: SupportMessageCreation): void;
}): ReactElement | null {
  const { data: messages, error, refetch } = useSupportMessages();

  if (messages === undefined) {
    return (
      error && (
        <Banner
          message="Couldn't load your earlier messages."
          action={{ label: 'Retry', onPress: () => refetch() }}
        />
      )
    );
  }
  return (
    <>
      {messages.length > 0 && <SectionTitle title="Earlier messages" />}
      {messages.map(message => {
        const { id, topic, region, body, sentAt, isFailed } = message;
        return (
          <Card key={id}>
            <Stack $gap={4}>
              <ActionRow content={<Text variant="rowTitle">{TOPIC_LABELS[topic]}</Text>}>
                <Chip {...getDeliveryChip(message)} />
              </ActionRow>
              <Text selectable variant="secondary" numberOfLines={4}>
                {body}
              </Text>
              <Text variant="caption">
                {joinDetails(REGION_LABELS[region], formatDayAndTime(sentAt))}
              </Text>
              {isFailed && onReuse && (
                <ActionRow>
                  <Button
                    variant="text"
                    label="Edit and send again"
                    onPress={() => onReuse({ topic, region, body })}
                  />
                </ActionRow>
              )}
            </Stack>
          </Card>
        );
      })}
    </>
  );
}
