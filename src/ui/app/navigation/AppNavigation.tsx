import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { ConfirmProvider } from '@ui/shared/components/ConfirmProvider';
import { SheetProvider } from '@ui/shared/components/SheetProvider';
import { useAccount } from '@ui/shared/context/AccountContext';
import { useTheme } from '@ui/shared/theme';
import type { ReactNode } from 'react';

import { navigationRef } from './navigationRef';
import { SignedInNavigator } from './SignedInNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';

function useNavigationTheme(): Theme {
  const { colors, isDark } = useTheme();
  return {
    dark: isDark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.primary,
    },
  };
}

export function AppNavigation(): ReactNode {
  const { userId } = useAccount();
  const theme = useNavigationTheme();
  return (
    <NavigationContainer ref={navigationRef} theme={theme}>
      <SheetProvider>
        <ConfirmProvider>{userId ? <SignedInNavigator /> : <SignedOutNavigator />}</ConfirmProvider>
      </SheetProvider>
    </NavigationContainer>
  );
}
