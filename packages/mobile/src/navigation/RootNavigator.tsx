// The root stack. The session and the profile determine which routes exist.

import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { AccountLoadingScreen } from '../screens/auth/AccountLoadingScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { ChatScreen } from '../screens/chat';
import { PinPickerScreen } from '../screens/places/PinPickerScreen';
import { PlaceSearchScreen } from '../screens/places/PlaceSearchScreen';
import { EditProfileScreen } from '../screens/profile/EditProfileScreen';
import { ProfileSetupScreen } from '../screens/profile/ProfileSetupScreen';
import { RequestDetailScreen } from '../screens/requests/RequestDetailScreen';
import { RequestFormScreen } from '../screens/requests/RequestFormScreen';
import { TripDetailScreen } from '../screens/requests/TripDetailScreen';
import { RideScreen } from '../screens/rides/ride/RideScreen';
import { BalanceScreen } from '../screens/rides/settle/BalanceScreen';
import { SettleScreen } from '../screens/rides/settle/SettleScreen';
import { BlockedUsersScreen } from '../screens/safety/BlockedUsersScreen';
import { ReportScreen } from '../screens/safety/ReportScreen';
import { DeleteAccountScreen } from '../screens/settings/DeleteAccountScreen';
import { FuelPriceScreen } from '../screens/settings/FuelPriceScreen';
import { MyTripScreen } from '../screens/trips/MyTripScreen';
import { ReturnTripFormScreen } from '../screens/trips/ReturnTripFormScreen';
import { TripFormScreen } from '../screens/trips/TripFormScreen';
import { TripOccurrencesScreen } from '../screens/trips/TripOccurrencesScreen';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';
import { useAccountStatus } from './useAccountStatus';

const Stack = createNativeStackNavigator<RootStackParamList>();
// From iOS 26, a swipe anywhere goes back by default, which would also catch a pan of the map.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export function RootNavigator() {
  const status = useAccountStatus();
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      {status === 'signedOut' && (
        <Stack.Screen name="Welcome" component={WelcomeScreen} options={{ animation: 'fade' }} />
      )}
      {status === 'loading' && (
        <Stack.Screen
          name="AccountLoading"
          component={AccountLoadingScreen}
          options={{ animation: 'fade' }}
        />
      )}
      {status === 'needsProfile' && (
        <Stack.Group navigationKey={status}>
          <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
        </Stack.Group>
      )}
      {status === 'ready' && (
        <Stack.Group navigationKey={status}>
          <Stack.Screen name="Tabs" component={TabNavigator} options={{ animation: 'fade' }} />
          <Stack.Screen name="TripDetail" component={TripDetailScreen} />
          <Stack.Screen name="RequestForm" component={RequestFormScreen} />
          <Stack.Screen name="RequestDetail" component={RequestDetailScreen} />
          <Stack.Screen name="Ride" component={RideScreen} />
          <Stack.Screen name="Settle" component={SettleScreen} />
          <Stack.Screen name="Balance" component={BalanceScreen} />
          <Stack.Screen name="Chat" component={ChatScreen} />
          <Stack.Screen name="MyTrip" component={MyTripScreen} />
          <Stack.Screen name="TripOccurrences" component={TripOccurrencesScreen} />
          <Stack.Group screenOptions={{ animation: 'slide_from_bottom' }}>
            <Stack.Screen name="TripForm" component={TripFormScreen} />
            <Stack.Screen name="ReturnTripForm" component={ReturnTripFormScreen} />
          </Stack.Group>
          <Stack.Screen name="EditProfile" component={EditProfileScreen} />
          <Stack.Screen name="FuelPrice" component={FuelPriceScreen} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
          <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
          <Stack.Screen
            name="Report"
            component={ReportScreen}
            options={{ animation: 'slide_from_bottom' }}
          />
        </Stack.Group>
      )}
      {(status === 'needsProfile' || status === 'ready') && (
        <Stack.Group navigationKey={status}>
          <Stack.Screen name="PlaceSearch" component={PlaceSearchScreen} />
          <Stack.Screen name="PinPicker" component={PinPickerScreen} />
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
}
