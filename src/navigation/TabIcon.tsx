import type { ReactElement } from 'react';
import { View } from 'react-native';
import styled from 'styled-components/native';
import { Badge } from '../components/Badge';
import { Icon } from '../components/Icon';

export type TabIconName = 'file-tray-full' | 'paper-plane' | 'time' | 'megaphone' | 'settings';

interface TabIconProps {
  name: TabIconName;
  isActive: boolean;
  badgeCount: number;
}

// Wide enough for "99+", which would otherwise wrap at the icon's width.
const BadgeSlot = styled.View`
  position: absolute;
  top: -4px;
  left: 16px;
  width: 44px;
  align-items: flex-start;
`;

export function TabIcon({ name, isActive, badgeCount }: TabIconProps): ReactElement {
  return (
    <View>
      <Icon
        name={isActive ? name : `${name}-outline`}
        size={24}
        color={isActive ? 'heading' : 'textMuted'}
      />
      <BadgeSlot>
        <Badge count={badgeCount} />
      </BadgeSlot>
    </View>
  );
}
