import type { ComponentProps, ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import { useIsShort } from '../../theme/useIsShort';
import { Circle } from '../Circle';
import { Icon, type IconName } from '../Icon';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { HeroTitle } from './HeroTitle';
import { Screen } from './Screen';

const MAX_COLUMN_WIDTH = 440;

/** The column of a first-run screen: wider margins on a phone, and narrow on a tablet. */
export const NarrowColumn = styled(Stack)`
  flex-grow: 1;
  align-self: center;
  width: 100%;
  max-width: ${MAX_COLUMN_WIDTH}px;
  padding: 0px 8px;
`;

const Column = styled(NarrowColumn)`
  justify-content: center;
  padding-bottom: 32px;
`;

const IconCircle = styled(Circle)`
  align-self: center;
  margin-bottom: 12px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

type HeroScreenProps = Pick<ComponentProps<typeof Screen>, 'onDismiss' | 'actions'> & {
  icon: IconName;
  title: string;
  message: ReactNode;
  children?: ReactNode;
};

/** A screen with one centred subject: an icon, a title, a sentence and its controls. */
export function HeroScreen({
  icon,
  title,
  message,
  children,
  ...header
}: HeroScreenProps): ReactElement {
  const isShort = useIsShort();
  return (
    <Screen {...header}>
      <Column $gap={24}>
        <Stack>
          <IconCircle $size={isShort ? 64 : 96}>
            <Icon name={icon} size={isShort ? 30 : 44} />
          </IconCircle>
          <HeroTitle title={title} />
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        </Stack>
        {children}
      </Column>
    </Screen>
  );
}
