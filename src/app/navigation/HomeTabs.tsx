import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { DecksScreen } from '@/features/decks/screens/DecksScreen';
import { SettingsScreen } from '@/features/settings/screens/SettingsScreen';
import type { TabRoutes } from '@/navigation/routes';
import { FloatingTabs } from './FloatingTabs';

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
