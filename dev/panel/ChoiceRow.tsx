import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { FilterButton } from '../../src/components/FilterButton';
import { Row } from '../../src/components/Row';
import { Text } from '../../src/components/Text';

interface ChoiceRowProps<Value extends string> {
  label: string;
  /** Each option's label, by its value. */
  options: Partial<Record<Value, string>>;
  value: Value | undefined;
  onChange(value: NoInfer<Value>): void;
}

const Container = styled.View`
  padding: 12px 0px 6px;
`;

const Options = styled(Row)`
  row-gap: 0px;
`;

export function ChoiceRow<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceRowProps<Value>): ReactElement {
  return (
    <Container>
      <Text>{label}</Text>
      <Options $wrap role="radiogroup" aria-label={label}>
        {(Object.entries(options) as [Value, string][]).map(([optionValue, optionLabel]) => (
          <FilterButton
            key={optionValue}
            role="radio"
            aria-checked={optionValue === value}
            isSelected={optionValue === value}
            label={optionLabel}
            onPress={() => onChange(optionValue)}
          />
        ))}
      </Options>
    </Container>
  );
}
