import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { PLACEHOLDERS } from '../utils/templates';
import { FilterButton } from './FilterButton';

type PlaceholderButtonsProps = {
  /** Receives the placeholder with its braces: "{sender}". */
  onInsert: (placeholder: string) => void;
};

const Container = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  column-gap: 8px;
`;

export function PlaceholderButtons({ onInsert }: PlaceholderButtonsProps): ReactElement {
  return (
    <Container>
      {PLACEHOLDERS.map(({ name, description }) => (
        <FilterButton
          key={name}
          label={`{${name}}`}
          aria-label={`Insert {${name}}`}
          accessibilityHint={description}
          onPress={() => onInsert(`{${name}}`)}
        />
      ))}
    </Container>
  );
}
