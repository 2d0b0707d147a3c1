import { CityPickerScreen } from '@ui/features/cities';
import { ProfileSetupScreen } from '@ui/features/profile';
import { Button } from '@ui/shared/components/Button';
import { CenteredScreen } from '@ui/shared/components/CenteredScreen';
import { Logo } from '@ui/shared/components/Logo';
import { QueryContent } from '@ui/shared/components/QueryContent';
import { hasProfile, useCurrentUserQuery } from '@ui/shared/hooks/useCurrentUser';
import { useSignOut } from '@ui/shared/hooks/useSignOut';
import { sizes } from '@ui/shared/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRealtimeConnection } from '../useRealtimeConnection';
import { MainNavigator } from './MainNavigator';
import { createModalOptions, Stack, STACK_OPTIONS } from './stack';

function ProfileSetupNavigator(): ReactNode {
  const { t } = useTranslation();
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen
        name="ProfileSetup"
        getComponent={() => ProfileSetupScreen}
        options={{ title: t('profile.setupTitle') }}
      />
      <Stack.Screen
        name="CityPicker"
        getComponent={() => CityPickerScreen}
        options={createModalOptions(t('cities.title'))}
      />
    </Stack.Navigator>
  );
}

export function SignedInNavigator(): ReactNode {
  useRealtimeConnection();
  const { t } = useTranslation();
  const signOut = useSignOut();
  const userQuery = useCurrentUserQuery();
  if (userQuery.data) {
    return hasProfile(userQuery.data) ? <MainNavigator /> : <ProfileSetupNavigator />;
  }
  return (
    <CenteredScreen>
      <QueryContent query={userQuery} skeleton={<Logo size={sizes.logo} />}>
        {() => null}
      </QueryContent>
      {(userQuery.isError || userQuery.isPaused) && (
        <Button variant="text" label={t('profile.signOut')} onPress={signOut} />
      )}
    </CenteredScreen>
  );
}
