import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Circle } from '../../components/Circle';
import { Fill } from '../../components/Fill';
import { Icon, type IconName } from '../../components/Icon';
import { Row } from '../../components/Row';
import { RowTitle } from '../../components/RowTitle';
import { Text } from '../../components/Text';
import type { ColorName } from '../../theme/colors';
import { RemoveButton } from '../common/RemoveButton';

interface SenderCardProps {
  icon: IconName;
  iconColor: ColorName;
  title: string;
  caption: string;
  onRemove?(): void;
}

export function SenderCard({
  icon,
  iconColor,
  title,
  caption,
  onRemove,
}: SenderCardProps): ReactElement {
  return (
    <Card>
      <Row $gap={12}>
        <Circle $size={36}>
          <Icon name={icon} size={18} color={iconColor} />
        </Circle>
        <Fill>
          <RowTitle>{title}</RowTitle>
          <Text variant="caption">{caption}</Text>
        </Fill>
        {onRemove && <RemoveButton name={title} onPress={onRemove} />}
      </Row>
    </Card>
  );
}
