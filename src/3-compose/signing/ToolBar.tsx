import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Icon, type IconName } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';

export type Tool = 'signature' | 'text' | 'date' | 'tick';

const TOOLS: { tool: Tool; label: string; icon: IconName }[] = [
  { tool: 'signature', label: 'Signature', icon: 'pencil-outline' },
  { tool: 'text', label: 'Text', icon: 'text-outline' },
  { tool: 'date', label: 'Date', icon: 'calendar-outline' },
  { tool: 'tick', label: 'Tick', icon: 'checkmark-outline' },
];

const ToolButton = styled(Touchable)<{ $isActive: boolean }>`
  flex: 1 1 0%;
  align-items: center;
  gap: 2px;
  padding: 8px 2px 6px;
  border-radius: ${({ theme }) => theme.radius}px;
  background-color: ${({ theme, $isActive }) => theme.colors[$isActive ? 'accent' : 'surface']};
`;

interface ToolBarProps {
  activeTool: Tool | undefined;
  isDisabled: boolean;
  onChange(tool: Tool): void;
}

/** Chooses what the next tap on the page adds. */
export function ToolBar({ activeTool, isDisabled, onChange }: ToolBarProps): ReactElement {
  return (
    <Row role="radiogroup" aria-label="Add to the page">
      {TOOLS.map(({ tool, label, icon }) => {
        const isActive = tool === activeTool;
        return (
          <ToolButton
            key={tool}
            role="radio"
            aria-label={label}
            aria-checked={isActive}
            disabled={isDisabled}
            $isActive={isActive}
            onPress={() => onChange(tool)}
          >
            <Icon name={icon} color={isActive ? 'onAccent' : 'accent'} />
            <Text
              variant="chip"
              color={isActive ? 'onAccent' : 'textSecondary'}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.3}
            >
              {label}
            </Text>
          </ToolButton>
        );
      })}
    </Row>
  );
}
