import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { IconButton } from '../../components/IconButton';

// Aligns the glyph, not the touch target, with the card's padding.
const Container = styled(IconButton)`
  margin-right: -10px;
`;

export function RemoveButton({ name, onPress }: { name: string; onPress(): void }): ReactElement {
  return (
    <Container
      icon="close-circle"
      label={`Remove ${name}`}
      color="textMuted"
      size={22}
      onPress={() => onPress()}
    />
  );
}
