import { type ReactElement, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { findCountry } from '../../utils/countries';
import { changeCountry, formatAsYouType, type PhoneNumberInput } from '../../utils/phoneNumbers';
import { Row } from '../Row';
import { CountrySheet } from './CountrySheet';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { SelectButton } from './SelectButton';
import { UnderlinedInput, type UnderlinedInputProps } from './UnderlinedInput';

export type PhoneNumberFieldProps = FieldFrameProps &
  Omit<UnderlinedInputProps, 'hasError' | 'value' | 'onChange' | 'onChangeText'> & {
    value: PhoneNumberInput;
    onChange: (value: PhoneNumberInput) => void;
    favouriteCountries?: readonly string[];
  };

const Inputs = styled(Row)`
  align-items: flex-end;
`;

// With large text the number takes a line of its own, where all of it can be checked.
const NumberSlot = styled.View<{ $fontScale: number }>`
  flex: 1 1 ${({ $fontScale }) => 160 * $fontScale}px;
`;

/** Validate its value with `phoneNumberSchema`, and create one with `toPhoneNumberInput`. */
export function PhoneNumberField({
  label,
  isLabelHidden,
  hint,
  errorMessage,
  value,
  onChange,
  favouriteCountries,
  ...props
}: PhoneNumberFieldProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { fontScale } = useWindowDimensions();
  const hasError = Boolean(errorMessage);
  return (
    <FieldFrame label={label} isLabelHidden={isLabelHidden} hint={hint} errorMessage={errorMessage}>
      <Inputs $gap={12} $wrap>
        <SelectButton
          label="Country"
          text={`${value.country} ${findCountry(value.country)?.dialCode ?? ''}`}
          isOpen={isSheetOpen}
          hasError={hasError}
          onPress={() => setIsSheetOpen(true)}
        />
        <NumberSlot $fontScale={fontScale}>
          <UnderlinedInput
            aria-label={label}
            inputMode="tel"
            autoComplete="off"
            hasError={hasError}
            value={value.text}
            onChangeText={text => onChange(formatAsYouType(value, text))}
            {...props}
          />
        </NumberSlot>
      </Inputs>
      <CountrySheet
        isOpen={isSheetOpen}
        favouriteCountries={favouriteCountries}
        selectedCountry={value.country}
        onSelect={country => onChange(changeCountry(value, country))}
        onClose={() => setIsSheetOpen(false)}
      />
    </FieldFrame>
  );
}
