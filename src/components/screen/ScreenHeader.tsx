import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import { useIsCompact } from '../../theme/useIsCompact';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { HeaderButton } from './HeaderButton';

export type ScreenHeaderProps = {
  title?: string;
  /** Without it, the header has no leading control. */
  onDismiss?: () => void;
  /** "Back" is drawn as a chevron, and any other label as text. */
  dismissLabel?: 'Back' | 'Close' | 'Cancel' | 'Done';
  /** `IconButton`s or `HeaderButton`s. */
  actions?: ReactNode;
};

const Container = styled.View`
  flex-direction: row;
  align-items: center;
  padding: 2px 6px;
`;

// Equal widths centre the title. A compact screen gives that space to the title.
const Side = styled.View<{ $isCompact: boolean; $isTrailing?: boolean }>`
  flex: 1 0 ${({ $isCompact }) => ($isCompact ? 'auto' : '0%')};
  flex-direction: row;
  justify-content: ${({ $isTrailing }) => ($isTrailing ? 'flex-end' : 'flex-start')};
  min-width: ${({ theme, $isCompact }) => theme.touchTarget * ($isCompact ? 1 : 2)}px;
  min-height: ${({ theme }) => theme.touchTarget}px;
`;

const Title = styled(Text)`
  flex-shrink: 1;
`;

export function ScreenHeader({
  title,
  onDismiss,
  dismissLabel = 'Back',
  actions,
}: ScreenHeaderProps): ReactElement {
  const isCompact = useIsCompact();
  return (
    <Container>
      <Side $isCompact={isCompact}>
        {onDismiss &&
          (dismissLabel === 'Back' ? (
            <IconButton icon="chevron-back" label="Back" onPress={() => onDismiss()} />
          ) : (
            <HeaderButton label={dismissLabel} onPress={onDismiss} />
          ))}
      </Side>
      {title ? (
        <Title variant="headerTitle" align="center" role="heading">
          {title}
        </Title>
      ) : null}
      <Side $isCompact={isCompact} $isTrailing>
        {actions}
      </Side>
    </Container>
  );
}
