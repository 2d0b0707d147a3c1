import { PERMISSION_NAMES } from '@domain/Permissions';
import { AppText } from '@ui/shared/components/AppText';
import { CardGroup } from '@ui/shared/components/Card';
import { ListRow } from '@ui/shared/components/ListRow';
import { OfflineBanner } from '@ui/shared/components/OfflineBanner';
import { ScreenScrollView } from '@ui/shared/components/ScreenScrollView';
import { SectionHeading } from '@ui/shared/components/SectionHeading';
import { useServices } from '@ui/shared/context/ServicesContext';
import { useCurrentUser } from '@ui/shared/hooks/useCurrentUser';
import { useSignOut } from '@ui/shared/hooks/useSignOut';
import type { ScreenProps } from '@ui/shared/navigation/routes';
import { spacing } from '@ui/shared/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';

import packageJson from '../../../../../package.json';
import { ExternalRow } from '../components/ExternalRow';
import { NotificationPrefsCard } from '../components/NotificationPrefsCard';
import { PermissionRow } from '../components/PermissionRow';
import { SupportRow } from '../components/SupportRow';

const GEONAMES_URL = 'https://www.geonames.org/about.html';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const { t } = useTranslation();
  const { apiUrl } = useServices();
  const { email } = useCurrentUser();
  const signOut = useSignOut();

  return (
    <ScreenScrollView>
      <OfflineBanner />
      <SectionHeading title={t('settings.sections.notifications')} />
      <NotificationPrefsCard />

      <SectionHeading title={t('settings.sections.safety')} style={styles.heading} />
      <CardGroup>
        <ListRow
          icon="cancel"
          title={t('settings.blocked.title')}
          hasChevron
          onPress={() => navigation.navigate('BlockedPlayers')}
        />
        <SupportRow />
      </CardGroup>

      <SectionHeading title={t('settings.sections.permissions')} style={styles.heading} />
      <CardGroup>
        {PERMISSION_NAMES.map(name => (
          <PermissionRow key={name} name={name} />
        ))}
      </CardGroup>

      <SectionHeading title={t('settings.sections.about')} style={styles.heading} />
      <CardGroup>
        <ExternalRow
          icon="file-document-outline"
          title={t('settings.terms')}
          onOpen={() => Linking.openURL(`${apiUrl}/terms`)}
        />
        <ExternalRow
          icon="shield-lock-outline"
          title={t('common.legal.privacy')}
          onOpen={() => Linking.openURL(`${apiUrl}/privacy`)}
        />
        <ExternalRow
          icon="database-outline"
          title={t('settings.credits')}
          subtitle={t('settings.creditsDetail')}
          onOpen={() => Linking.openURL(GEONAMES_URL)}
        />
      </CardGroup>

      <SectionHeading title={t('settings.sections.account')} style={styles.heading} />
      <CardGroup>
        <ListRow
          icon="logout"
          title={t('profile.signOut')}
          subtitle={email ?? undefined}
          onPress={signOut}
        />
        <ListRow
          icon="trash-can-outline"
          title={t('settings.deletion.title')}
          isDestructive
          hasChevron
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </CardGroup>

      <AppText variant="caption" color="textSecondary" isCentered>
        {t('settings.version', { version: packageJson.version })}
      </AppText>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: spacing.sm } });
