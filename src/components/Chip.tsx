import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import type { ColorName } from '../theme/colors';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type ToneColors = { text: ColorName; fill?: ColorName };

const TONES = {
  /** New */
  filled: { text: 'onAccent', fill: 'accent' },
  /** A category */
  neutral: { text: 'textSecondary', fill: 'surfaceRaised' },
  /** Viewed, Newly sent */
  muted: { text: 'textMuted' },
  /** Transmitting, a trial */
  accent: { text: 'accent' },
  success: { text: 'success' },
  warning: { text: 'warning' },
  danger: { text: 'danger' },
} satisfies Record<string, ToneColors>;

export type ChipTone = keyof typeof TONES;

export type ChipProps = { label: string; tone?: ChipTone; icon?: IconName };

const Container = styled.View<{ $colors: ToneColors }>`
  flex-direction: row;
  align-items: center;
  gap: 4px;
  max-width: 100%;
  padding: 2px 8px;
  border-radius: 24px;
  border-width: 1px;
  border-color: ${({ theme, $colors }) => theme.colors[$colors.fill ?? $colors.text]};
  background-color: ${({ theme, $colors }) => ($colors.fill ? theme.colors[$colors.fill] : 'transparent')};
`;

const Label = styled(Text)`
  flex-shrink: 1;
`;

export function Chip({ label, tone = 'neutral', icon }: ChipProps): ReactElement {
  const colors: ToneColors = TONES[tone];
  return (
    <Container $colors={colors}>
      {icon && <Icon name={icon} size={13} color={colors.text} />}
      <Label variant="chip" color={colors.text}>
        {label}
      </Label>
    </Container>
  );
}
