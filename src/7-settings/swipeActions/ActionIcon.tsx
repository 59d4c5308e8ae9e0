import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import type { SwipeAction } from '../../api';
import { Icon } from '../../components/Icon';
import { SWIPE_ACTION_STYLES } from '../../components/swipeActions';
import type { ColorName } from '../../theme/colors';

const Tile = styled.View<{ $fill: ColorName }>`
  align-items: center;
  justify-content: center;
  width: 30px;
  height: 30px;
  border-radius: ${({ theme }) => theme.radius}px;
  background-color: ${({ theme, $fill }) => theme.colors[$fill]};
`;

export function ActionIcon({ action }: { action: SwipeAction }): ReactElement {
  const { icon, fill } = SWIPE_ACTION_STYLES[action];
  return (
    <Tile $fill={fill}>
      <Icon name={icon} size={16} color="onPrimary" />
    </Tile>
  );
}
