import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import type { ColorName } from '../theme/colors';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type IconButtonProps = Omit<TouchableProps, 'children' | 'disabled'> & {
  icon: IconName;
  /** The accessible name. */
  label: string;
  color?: ColorName;
  size?: number;
  isDisabled?: boolean;
};

const Container = styled(Touchable)`
  align-items: center;
  justify-content: center;
`;

export function IconButton({
  icon,
  label,
  color,
  size = 24,
  isDisabled,
  ...props
}: IconButtonProps): ReactElement {
  return (
    <Container aria-label={label} disabled={isDisabled} {...props}>
      <Icon name={icon} size={size} color={color} />
    </Container>
  );
}
