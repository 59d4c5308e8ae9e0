import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import type { ColorName } from '../theme/colors';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type NoteProps = { text: string; icon?: IconName; color?: ColorName };

const Container = styled.View`
  flex-direction: row;
  gap: 4px;
`;

const IconSlot = styled.View`
  padding-top: 2px;
`;

const Caption = styled(Text)`
  flex: 1 1 0%;
`;

/** A caption with a small icon. In the danger colour it is announced as an alert. */
export function Note({ text, icon, color = 'textMuted' }: NoteProps): ReactElement {
  const isError = color === 'danger';
  return (
    <Container>
      {icon && (
        <IconSlot>
          <Icon name={icon} size={15} color={color} />
        </IconSlot>
      )}
      <Caption
        variant="caption"
        color={color}
        role={isError ? 'alert' : undefined}
        aria-live={isError ? 'polite' : undefined}
      >
        {text}
      </Caption>
    </Container>
  );
}
