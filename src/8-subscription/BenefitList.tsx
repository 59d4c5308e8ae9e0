import type { ReactElement } from 'react';
import { Fill } from '../components/Fill';
import { Icon, type IconName } from '../components/Icon';
import { Row } from '../components/Row';
import { Stack } from '../components/Stack';
import { Text } from '../components/Text';

const BENEFITS: { icon: IconName; title: string; detail: string }[] = [
  {
    icon: 'people-outline',
    title: 'One shared inbox',
    detail: 'See who opened and who answered each fax.',
  },
  {
    icon: 'flash-outline',
    title: 'Reply in one tap',
    detail: 'By fax, phone or text, or to fifty at once.',
  },
  { icon: 'ban-outline', title: 'Spam stays out', detail: 'Trusted senders are always protected.' },
  {
    icon: 'time-outline',
    title: 'A record of everything',
    detail: 'Even of the faxes that were deleted.',
  },
];

export function BenefitList(): ReactElement {
  return (
    <Stack $gap={16} role="list">
      {BENEFITS.map(({ icon, title, detail }) => (
        <Row key={title} $gap={16} role="listitem">
          <Icon name={icon} size={26} />
          <Fill>
            <Text variant="button">{title}</Text>
            <Text variant="caption">{detail}</Text>
          </Fill>
        </Row>
      ))}
    </Stack>
  );
}
