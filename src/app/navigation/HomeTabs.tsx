import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { enableScreens } from 'react-native-screens';
import { DecksScreen } from '@/features/decks/screens/DecksScreen';
import { SettingsScreen } from '@/features/settings/screens/SettingsScreen';
import type { TabRoutes } from '@/navigation/routes';
import { FloatingTabs } from './FloatingTabs';

// Off by default on web, where the tab behind would stay reachable by keyboard.
enableScreens();

const Tabs = createBottomTabNavigator<TabRoutes>();

export const HomeTabs = (): ReactElement => (
  <Tabs.Navigator
    detachInactiveScreens
    screenOptions={{ headerShown: false }}
    tabBar={(props) => <FloatingTabs {...props} />}
  >
    <Tabs.Screen name="Decks" component={DecksScreen} />
    <Tabs.Screen name="Settings" component={SettingsScreen} />
  </Tabs.Navigator>
);
