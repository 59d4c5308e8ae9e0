import { type ReactElement, type ReactNode, useState } from 'react';
import { TextInput, type TextInputProps } from '../TextInput';
import { Underline } from './Underline';

export type UnderlinedInputProps = Omit<TextInputProps, 'onFocus' | 'onBlur'> & {
  hasError: boolean;
  /** A control at the end of the line. */
  trailing?: ReactNode;
  onBlur?: () => void;
};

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
      {trailing}
    </Underline>
  );
}
