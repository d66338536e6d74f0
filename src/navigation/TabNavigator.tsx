import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '~/components/Icon';
import { useReminderNavigation } from '~/features/windDown/run/useReminderNavigation';
import { AlarmsScreen } from '~/screens/AlarmsScreen';
import { BlockerScreen } from '~/screens/BlockerScreen';
import { HistoryScreen } from '~/screens/HistoryScreen';
import { HomeScreen } from '~/screens/HomeScreen';
import { WindDownScreen } from '~/screens/WindDownScreen';
import { fonts } from '~/theme/typography';
import { useTheme } from '~/theme/useTheme';

import type { TabParamList } from './routeTypes';

const Tab = createBottomTabNavigator<TabParamList>();

function getTabOptions(
  title: string,
  selectedIcon: IconName,
  idleIcon: IconName,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? selectedIcon : idleIcon}
        size={24}
        color={focused ? 'accent' : 'textMuted'}
      />
    ),
  };
}

export function TabNavigator(): ReactElement {
  const { colors } = useTheme();
  useReminderNavigation();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
      }}
    >
      <Tab.Screen
        name="Home"
        component={HomeScreen}
        options={getTabOptions('Home', 'home', 'home-outline')}
      />
      <Tab.Screen
        name="Alarms"
        component={AlarmsScreen}
        options={getTabOptions('Alarms', 'alarm', 'alarm-outline')}
      />
      <Tab.Screen
        name="Blocker"
        component={BlockerScreen}
        options={getTabOptions('Blocker', 'shield', 'shield-outline')}
      />
      <Tab.Screen
        name="WindDown"
        component={WindDownScreen}
        options={getTabOptions('Wind-down', 'moon', 'moon-outline')}
      />
      <Tab.Screen
        name="History"
        component={HistoryScreen}
        options={getTabOptions('History', 'stats-chart', 'stats-chart-outline')}
      />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 0, fontFamily: fonts.semiBold, fontSize: 10.5 },
});
