import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import styled from 'styled-components/native';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Underline } from './Underline';

type SelectButtonProps = {
  label: string;
  text: string;
  isPlaceholder?: boolean;
  isOpen: boolean;
  hasError?: boolean;
  onPress: () => void;
};

const Value = styled(Text)`
  flex-grow: 1;
  flex-shrink: 1;
  padding: 11px 4px 11px 0px;
`;

/** An underlined value with a chevron, which opens a sheet of options. */
export function SelectButton({
  label,
  text,
  isPlaceholder,
  isOpen,
  hasError = false,
  onPress,
}: SelectButtonProps): ReactElement {
  function openOptions(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Touchable aria-label={`${label}: ${text}`} aria-expanded={isOpen} onPress={openOptions}>
      <Underline $hasError={hasError}>
        <Value variant="input" color={isPlaceholder ? 'textMuted' : 'text'}>
          {text}
        </Value>
        <Icon name="chevron-down" size={16} color="textMuted" />
      </Underline>
    </Touchable>
  );
}
