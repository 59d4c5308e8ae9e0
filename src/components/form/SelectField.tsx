import { type ReactElement, useState } from 'react';
import { Sheet } from '../sheet/Sheet';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { SelectButton } from './SelectButton';
import { type SelectOption, SelectOptionList } from './SelectOptionList';

export type SelectFieldProps = FieldFrameProps & {
  options: readonly SelectOption[];
  value: string;
  onChange: (value: string) => void;
  placeholder?: string;
};

export function SelectField({
  options,
  value,
  onChange,
  placeholder = 'Choose',
  ...frame
}: SelectFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find(option => option.value === value);

  function selectValue(selectedValue: string): void {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <FieldFrame {...frame}>
      <SelectButton
        label={frame.label}
        text={selectedOption?.label ?? placeholder}
        isPlaceholder={!selectedOption}
        isOpen={isOpen}
        hasError={Boolean(frame.errorMessage)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={frame.label} onClose={() => setIsOpen(false)}>
        <SelectOptionList
          label={frame.label}
          options={options}
          selectedValue={value}
          onSelect={selectValue}
        />
      </Sheet>
    </FieldFrame>
  );
}
