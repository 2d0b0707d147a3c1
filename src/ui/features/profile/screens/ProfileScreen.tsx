import { useNavigation } from '@react-navigation/native';
import { CardGroup } from '@ui/shared/components/Card';
import { IconButton } from '@ui/shared/components/IconButton';
import { ListRow } from '@ui/shared/components/ListRow';
import { OfflineBanner } from '@ui/shared/components/OfflineBanner';
import { PlayerCard } from '@ui/shared/components/PlayerCard';
import { ScreenScrollView } from '@ui/shared/components/ScreenScrollView';
import { TabScreen } from '@ui/shared/components/TabScreen';
import { useCurrentUser } from '@ui/shared/hooks/useCurrentUser';
import { useSignOut } from '@ui/shared/hooks/useSignOut';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MembershipCard } from '../components/MembershipCard';

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const signOut = useSignOut();

  return (
    <TabScreen
      title={t('profile.title')}
      actions={
        <IconButton
          icon="pencil-outline"
          label={t('profile.editTitle')}
          isBordered
          onPress={() => navigation.navigate('EditProfile')}
        />
      }
    >
      <ScreenScrollView>
        <OfflineBanner />
        <PlayerCard player={user} />
        <MembershipCard />

        <CardGroup>
          <ListRow
            icon="logout"
            title={t('profile.signOut')}
            subtitle={user.email ?? undefined}
            onPress={signOut}
          />
        </CardGroup>
      </ScreenScrollView>
    </TabScreen>
  );
}
