import { type ReactElement, useState } from 'react';
import { IconButton } from '../IconButton';
import type { TextInputProps } from '../TextInput';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { UnderlinedInput, type UnderlinedInputProps } from './UnderlinedInput';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false } as const;

const KEYBOARD_PROPS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { ...VERBATIM, inputMode: 'email', autoComplete: 'email' },
  identifier: { ...VERBATIM, autoComplete: 'off' },
  secret: { ...VERBATIM, autoComplete: 'off' },
  code: { ...VERBATIM, inputMode: 'numeric', autoComplete: 'one-time-code' },
} satisfies Record<string, TextInputProps>;

export type TextFieldType = keyof typeof KEYBOARD_PROPS;

export type TextFieldProps = FieldFrameProps &
  Omit<UnderlinedInputProps, 'hasError' | 'onChange' | 'onChangeText'> & {
    /** Selects the keypad and autofill. "secret" also masks the text and adds an eye button. */
    type?: TextFieldType;
    value: string;
    onChange: (value: string) => void;
  };

export function TextField({
  label,
  isLabelHidden,
  hint,
  errorMessage,
  type = 'text',
  onChange,
  ...props
}: TextFieldProps): ReactElement {
  const [isRevealed, setIsRevealed] = useState(false);
  const isSecret = type === 'secret';
  return (
    <FieldFrame label={label} isLabelHidden={isLabelHidden} hint={hint} errorMessage={errorMessage}>
      <UnderlinedInput
        aria-label={label}
        hasError={Boolean(errorMessage)}
        secureTextEntry={isSecret && !isRevealed}
        onChangeText={onChange}
        trailing={
          isSecret && (
            <IconButton
              icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
              label={isRevealed ? 'Hide characters' : 'Show characters'}
              color="textMuted"
              size={22}
              onPress={() => setIsRevealed(!isRevealed)}
            />
          )
        }
        {...KEYBOARD_PROPS[type]}
        {...props}
      />
    </FieldFrame>
  );
}
