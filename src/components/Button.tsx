import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import type { ColorName } from '../theme/colors';
import type { TextVariant } from '../theme/typography';
import { useIsCompact } from '../theme/useIsCompact';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type ButtonVariant = 'filled' | 'outlined' | 'text';

export type ButtonProps = Omit<TouchableProps, 'children' | 'disabled'> & {
  label: string;
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Draws an outlined or text button in the danger colour. */
  isDestructive?: boolean;
};

const Container = styled(Touchable)<{
  $variant: ButtonVariant;
  $color: ColorName;
  $isSmall: boolean;
}>`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 8px;
  padding: ${({ $variant, $isSmall }) => {
    if ($variant === 'text') {
      return '4px 0px';
    }
    return $isSmall ? '8px 12px' : '11px 12px';
  }};
  border-radius: ${({ theme }) => theme.radius}px;
  border-width: 1px;
  border-color: ${({ theme, $variant, $color }) =>
    $variant === 'outlined' ? theme.colors[$color] : 'transparent'};
  background-color: ${({ theme, $variant }) =>
    $variant === 'filled' ? theme.colors.primary : 'transparent'};
`;

const Label = styled(Text)`
  flex-shrink: 1;
`;

export function Button({
  label,
  variant = 'filled',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  isDestructive = false,
  ...props
}: ButtonProps): ReactElement {
  const isCompact = useIsCompact();
  const isSmall = size === 'small';
  const tint: ColorName = isDestructive ? 'danger' : 'accent';
  const color = variant === 'filled' ? 'onPrimary' : tint;
  const serifVariant: TextVariant = isSmall ? 'sectionTitle' : 'button';
  return (
    <Container
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      $variant={variant}
      $color={color}
      $isSmall={isSmall}
      {...props}
    >
      {isLoading && <Spinner color={color} />}
      {icon && !isLoading && !isCompact && (
        <Icon name={icon} size={isSmall ? 17 : 19} color={color} />
      )}
      <Label variant={variant === 'text' ? 'label' : serifVariant} color={color} align="center">
        {label}
      </Label>
    </Container>
  );
}
