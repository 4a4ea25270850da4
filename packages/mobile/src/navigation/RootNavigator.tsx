// The root stack. The session and the profile determine which routes exist.

import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { AccountLoadingScreen } from '../screens/auth/AccountLoadingScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { ProfileSetupScreen } from '../screens/profile/ProfileSetupScreen';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';
import { useAccountStatus } from './useAccountStatus';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator() {
  const status = useAccountStatus();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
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
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
}
