import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import type { AuthParams } from '@/features/auth/routes';
import { ContactDetailsScreen } from '@/features/auth/screens/ContactDetailsScreen';
import { RoleChoiceScreen } from '@/features/auth/screens/RoleChoiceScreen';
import { SignInScreen } from '@/features/auth/screens/SignInScreen';
import { PrivacyNoticeScreen } from '@/features/privacy/screens/PrivacyNoticeScreen';

import { navigationTheme } from './navigationTheme';

const Stack = createNativeStackNavigator<AuthParams>();

export function SignInNavigator(): ReactNode {
  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="PrivacyNotice" component={PrivacyNoticeScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

export function OnboardingNavigator({ canChooseRole }: { canChooseRole: boolean }): ReactNode {
  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {canChooseRole && <Stack.Screen name="RoleChoice" component={RoleChoiceScreen} />}
        <Stack.Screen name="ContactDetails" component={ContactDetailsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
