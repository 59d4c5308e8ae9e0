import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import type { ColorName } from '../theme/colors';
import { Button } from './Button';
import { Circle } from './Circle';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export type EmptyStateProps = {
  icon: IconName;
  iconColor?: ColorName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
};

const Container = styled.View`
  flex-grow: 1;
  align-self: center;
  justify-content: center;
  gap: 4px;
  width: 100%;
  max-width: 360px;
  padding: 32px 32px 64px;
`;

const IconCircle = styled(Circle)`
  align-self: center;
  margin-bottom: 16px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

const Action = styled(Button)`
  margin-top: 16px;
`;

export function EmptyState({
  icon,
  iconColor,
  title,
  message,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <Container>
      <IconCircle $size={96}>
        <Icon name={icon} size={44} color={iconColor} />
      </IconCircle>
      <Text variant="emptyTitle" align="center" role="heading" aria-level={2}>
        {title}
      </Text>
      {message ? (
        <Text variant="secondary" align="center">
          {message}
        </Text>
      ) : null}
      {action && <Action variant="outlined" {...action} />}
    </Container>
  );
}
