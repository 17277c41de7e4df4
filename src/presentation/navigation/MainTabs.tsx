import { type BottomTabNavigationOptions, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useActiveAlarmCount } from '../../data/queries/alarms';
import { useUnreadMessageCount } from '../../data/queries/messages';
import { Icon, type IconName } from '../components/Icon';
import { createThemedStyles, useTheme } from '../theme/ThemeContext';
import { brand, FONT_FAMILY, typeScale } from '../theme/tokens';
import { TabStack } from './TabStack';
import type { StackRoutes } from './types';

const TAB_BAR_HEIGHT = 56;
const MAX_BADGE_COUNT = 99;

const TABS = [
  { name: 'SitesTab', initialRouteName: 'Sites', labelKey: 'common.tabs.sites', icon: 'water-drop' },
  { name: 'AlarmsTab', initialRouteName: 'Alarms', labelKey: 'common.tabs.alarms', icon: 'notifications' },
  { name: 'TrackTab', initialRouteName: 'Track', labelKey: 'common.tabs.track', icon: 'route' },
  { name: 'MessagesTab', initialRouteName: 'Messages', labelKey: 'common.tabs.messages', icon: 'mail' },
  { name: 'MeTab', initialRouteName: 'Me', labelKey: 'common.tabs.me', icon: 'person' },
] as const;

export type TabRoutes = Record<(typeof TABS)[number]['name'], NavigatorScreenParams<StackRoutes> | undefined>;

const Tab = createBottomTabNavigator<TabRoutes>();

function getTabOptions(label: string, icon: IconName, badgeCount = 0): BottomTabNavigationOptions {
  const badge = badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount;
  return {
    title: label,
    tabBarAccessibilityLabel: badge ? `${label}, ${badge}` : label,
    tabBarBadge: badge || undefined,
    tabBarIcon: ({ focused }) => <Icon name={icon} color={focused ? 'primary' : 'text3'} />,
  };
}

export function MainTabs(): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const badgeCounts: Partial<Record<keyof TabRoutes, number>> = {
    AlarmsTab: useActiveAlarmCount(),
    MessagesTab: useUnreadMessageCount(),
  };
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: theme.tones.primary.text,
        tabBarInactiveTintColor: theme.text3,
        tabBarBadgeStyle: styles.badge,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      {TABS.map(({ name, initialRouteName, labelKey, icon }) => (
        <Tab.Screen key={name} name={name} options={getTabOptions(t(labelKey), icon, badgeCounts[name])}>
          {() => <TabStack initialRouteName={initialRouteName} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}

const useStyles = createThemedStyles(() => ({
  label: { ...typeScale.caption, fontFamily: FONT_FAMILY, fontWeight: '500' },
  badge: {
    backgroundColor: brand.badge,
    color: brand.white,
    fontFamily: FONT_FAMILY,
    fontSize: 11,
    fontWeight: '500',
  },
}));
