import { type ReactElement, type ReactNode, useState } from 'react';
import styled from 'styled-components/native';
import { TextInput, type TextInputProps } from '../TextInput';
import { Underline } from './Underline';

export type UnderlinedInputProps = Omit<TextInputProps, 'onFocus' | 'onBlur'> & {
  hasError: boolean;
  /** A control at the end of the line. */
  trailing?: ReactNode;
  onBlur?: () => void;
};

// Aligns an icon button's glyph, not its touch target, with the end of the line.
const TrailingSlot = styled.View`
  margin-right: -10px;
`;

export function UnderlinedInput({
  hasError,
  trailing,
  onBlur,
  ...props
}: UnderlinedInputProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur(): void {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <Underline $hasError={hasError} $isFocused={isFocused}>
      <TextInput
        aria-invalid={hasError}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        {...props}
      />
      {trailing ? <TrailingSlot>{trailing}</TrailingSlot> : null}
    </Underline>
  );
}
