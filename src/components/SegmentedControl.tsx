import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Text } from './Text';
import { Touchable } from './Touchable';

type SegmentedControlProps<Value> = {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

const Container = styled.View`
  flex-direction: row;
  overflow: hidden;
  border-radius: ${({ theme }) => theme.radius}px;
  border-width: 1px;
  border-color: ${({ theme }) => theme.colors.border};
`;

const Segment = styled(Touchable)<{ $isSelected: boolean }>`
  flex: 1 1 0%;
  justify-content: center;
  padding: 4px 8px;
  background-color: ${({ theme, $isSelected }) => ($isSelected ? theme.colors.surfaceRaised : 'transparent')};
`;

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <Container role="tablist" aria-label={label}>
      {options.map(option => (
        <Segment
          key={option.value}
          role="tab"
          aria-selected={option.value === value}
          $isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        >
          <Text
            variant="label"
            color={option.value === value ? 'text' : 'textMuted'}
            align="center"
          >
            {option.label}
          </Text>
        </Segment>
      ))}
    </Container>
  );
}
