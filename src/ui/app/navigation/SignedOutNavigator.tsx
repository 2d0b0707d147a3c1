import {
  AgeGateScreen,
  EmailSignInScreen,
  VerifyCodeScreen,
  WelcomeScreen,
} from '@ui/features/auth';
import { useTheme } from '@ui/shared/theme';
import type { ReactNode } from 'react';

import { Stack, STACK_OPTIONS } from './stack';

export function SignedOutNavigator(): ReactNode {
  const { colors } = useTheme();
  return (
    <Stack.Navigator
      screenOptions={{
        ...STACK_OPTIONS,
        headerShadowVisible: false,
        headerStyle: { backgroundColor: colors.background },
      }}
    >
      <Stack.Screen
        name="Welcome"
        getComponent={() => WelcomeScreen}
        options={{ headerShown: false }}
      />
      <Stack.Screen name="EmailSignIn" getComponent={() => EmailSignInScreen} />
      <Stack.Screen name="VerifyCode" getComponent={() => VerifyCodeScreen} />
      <Stack.Screen name="AgeGate" getComponent={() => AgeGateScreen} />
    </Stack.Navigator>
  );
}
