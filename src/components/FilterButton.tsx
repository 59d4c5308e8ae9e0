import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type FilterButtonProps = Omit<TouchableProps, 'children'> & {
  label: string;
  isSelected?: boolean;
  /** For example "caret-down" on a button that opens a menu. */
  trailingIcon?: IconName;
};

const Target = styled(Touchable)`
  padding: 4px 0px;
`;

const Box = styled.View<{ $isSelected: boolean }>`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 4px;
  padding: 7px 12px;
  border-radius: ${({ theme }) => theme.radius}px;
  border-width: 1px;
  border-color: ${({ theme, $isSelected }) => theme.colors[$isSelected ? 'accent' : 'border']};
  background-color: ${({ theme, $isSelected }) => ($isSelected ? theme.colors.accent : 'transparent')};
`;

export function FilterButton({
  label,
  isSelected = false,
  trailingIcon,
  ...props
}: FilterButtonProps): ReactElement {
  const color = isSelected ? 'onAccent' : 'textSecondary';
  return (
    <Target {...props}>
      <Box $isSelected={isSelected}>
        <Text variant="label" color={color}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={10} color={color} />}
      </Box>
    </Target>
  );
}
