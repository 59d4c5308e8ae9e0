import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import type { SwipeAction } from '../../api';
import { Card } from '../../components/Card';
import { Fill } from '../../components/Fill';
import { Icon } from '../../components/Icon';
import { SWIPE_ACTION_STYLES } from '../../components/swipeActions';
import { Text } from '../../components/Text';
import type { ColorName } from '../../theme/colors';

const Container = styled(Card)`
  flex-direction: row;
  overflow: hidden;
  min-height: 88px;
  padding: 0px;
`;

const FaxSummary = styled(Fill)`
  justify-content: center;
  gap: 10px;
  overflow: hidden;
`;

const TextLine = styled.View<{ $widthPercent: number }>`
  width: ${({ $widthPercent }) => $widthPercent}%;
  height: 10px;
  border-top-right-radius: 5px;
  border-bottom-right-radius: 5px;
  background-color: ${({ theme }) => theme.colors.surfaceRaised};
`;

const ActionButton = styled.View<{ $fill: ColorName }>`
  align-items: center;
  justify-content: center;
  gap: 4px;
  width: 64px;
  background-color: ${({ theme, $fill }) => theme.colors[$fill]};
`;

/** Draws an Inbox row that has been swiped open. */
export function SwipeRowPreview({ actions }: { actions: SwipeAction[] }): ReactElement {
  const styles = actions.map(action => SWIPE_ACTION_STYLES[action]);
  const description = styles.map(({ shortLabel }) => shortLabel).join(', ') || 'no actions';

  return (
    <Container accessible role="img" aria-label={`Preview: ${description}`}>
      <FaxSummary>
        <TextLine $widthPercent={80} />
        <TextLine $widthPercent={60} />
        <TextLine $widthPercent={35} />
      </FaxSummary>
      {styles.map(({ shortLabel, icon, fill }) => (
        <ActionButton key={shortLabel} $fill={fill}>
          <Icon name={icon} size={22} color="onPrimary" />
          <Text variant="chip" color="onPrimary" maxFontSizeMultiplier={1.2}>
            {shortLabel}
          </Text>
        </ActionButton>
      ))}
    </Container>
  );
}
