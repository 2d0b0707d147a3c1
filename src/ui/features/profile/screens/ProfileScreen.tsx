import { useNavigation } from '@react-navigation/native';
import { CardGroup } from '@ui/shared/components/Card';
import { IconButton } from '@ui/shared/components/IconButton';
import { ListRow } from '@ui/shared/components/ListRow';
import { OfflineBanner } from '@ui/shared/components/OfflineBanner';
import { PlayerCard } from '@ui/shared/components/PlayerCard';
import { ScreenScrollView } from '@ui/shared/components/ScreenScrollView';
import { TabScreen } from '@ui/shared/components/TabScreen';
import { useCurrentUser } from '@ui/shared/hooks/useCurrentUser';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MembershipCard } from '../components/MembershipCard';
import { PlusToolsSection } from '../components/PlusToolsSection';

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();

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
        <PlusToolsSection />

        <CardGroup>
          {user.role === 'staff' && (
            <ListRow
              icon="flag-outline"
              title={t('reports.title')}
              subtitle={t('reports.staffOnly')}
              hasChevron
              onPress={() => navigation.navigate('ReportQueue')}
            />
          )}
          <ListRow
            icon="cog-outline"
            title={t('settings.title')}
            subtitle={t('settings.summary')}
            hasChevron
            onPress={() => navigation.navigate('Settings')}
          />
        </CardGroup>
      </ScreenScrollView>
    </TabScreen>
  );
}
