import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Button } from './Button';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

type BannerProps = {
  message: string;
  icon?: IconName;
  tone?: 'accent' | 'success' | 'warning' | 'danger';
  action?: { label: string; onPress: () => void };
};

const Container = styled(Card)`
  flex-direction: row;
  flex-wrap: wrap;
  align-items: center;
  justify-content: flex-end;
  column-gap: 12px;
  padding: 0px 12px;
`;

const Content = styled(Row)`
  flex: 1 1 160px;
  padding: 10px 0px;
`;

const Message = styled(Text)`
  flex: 1 1 0%;
`;

export function Banner({
  message,
  icon = 'alert-circle-outline',
  tone = 'warning',
  action,
}: BannerProps): ReactElement {
  return (
    <Container>
      <Content role={tone === 'danger' ? 'alert' : 'status'} aria-live="polite">
        <Icon name={icon} color={tone} />
        <Message variant="secondary">{message}</Message>
      </Content>
      {action && <Button variant="text" {...action} />}
    </Container>
  );
}
