import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { RequestsScreen } from '../screens/requests/RequestsScreen';
import { RidesScreen } from '../screens/rides/RidesScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TripsScreen } from '../screens/trips/TripsScreen';
import { TabBar } from './TabBar';
import type { TabParamList } from './types';
import { useLanguageSync } from './useLanguageSync';
import { useListSubscriptions } from './useListSubscriptions';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  useListSubscriptions();
  useLanguageSync();

  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={props => <TabBar {...props} />}>
      <Tab.Screen name="Trips" component={TripsScreen} />
      <Tab.Screen name="Requests" component={RequestsScreen} />
      <Tab.Screen name="Rides" component={RidesScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
