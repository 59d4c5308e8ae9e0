import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from 'styled-components/native';
import { SentScreen } from '../4-sent/SentScreen';
import { ActivityScreen } from '../5-activity/ActivityScreen';
import { BulletinsScreen } from '../6-bulletins/BulletinsScreen';
import { SettingsScreen } from '../7-settings/SettingsScreen';
import { useBulletins } from '../api';
import { useFaxCounts, useIsSelecting } from '../store';
import type { TabParamList } from '../utils/routes';
import { formatBadgeCount } from '../utils/text';
import { InboxTab } from './InboxTab';
import { TabIcon, type TabIconName } from './TabIcon';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_BAR_HEIGHT = 56;

/** `countLabel` says what `count` counts, for a screen reader. */
function createTabOptions(
  title: string,
  icon: TabIconName,
  count = 0,
  countLabel = '',
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel:
      count > 0 ? `${title}, ${formatBadgeCount(count)} ${countLabel}` : title,
    tabBarIcon: ({ focused }) => <TabIcon name={icon} isActive={focused} badgeCount={count} />,
  };
}

export function TabNavigator(): ReactElement {
  const { colors, fonts } = useTheme();
  const insets = useSafeAreaInsets();
  const counts = useFaxCounts();
  const isSelecting = useIsSelecting();
  const unreadCount = useBulletins().data?.filter(({ isRead }) => !isRead).length;
  const screenOptions: BottomTabNavigationOptions = {
    headerShown: false,
    tabBarActiveTintColor: colors.heading,
    tabBarInactiveTintColor: colors.textMuted,
    tabBarLabelPosition: 'below-icon',
    tabBarLabelStyle: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 14 },
    tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
  };

  return (
    <Tab.Navigator screenOptions={screenOptions}>
      <Tab.Screen
        name="Inbox"
        component={InboxTab}
        options={{
          ...createTabOptions('Inbox', 'file-tray-full', counts?.new, 'new'),
          ...(isSelecting && { tabBarStyle: { display: 'none' } }),
        }}
      />
      <Tab.Screen
        name="Sent"
        component={SentScreen}
        options={createTabOptions('Sent', 'paper-plane', counts?.sentFailed, 'failed')}
      />
      <Tab.Screen
        name="Activity"
        component={ActivityScreen}
        options={createTabOptions('Activity', 'time')}
      />
      <Tab.Screen
        name="Bulletins"
        component={BulletinsScreen}
        options={createTabOptions('Bulletins', 'megaphone', unreadCount, 'unread')}
      />
      <Tab.Screen
        name="SettingsTab"
        component={SettingsScreen}
        options={createTabOptions('Settings', 'settings')}
      />
    </Tab.Navigator>
  );
}
