import { MIN_AGE_YEARS } from '@sidefoot/api-contract/constants';
import { AppText } from '@ui/shared/components/AppText';
import { Badge } from '@ui/shared/components/Badge';
import { Button } from '@ui/shared/components/Button';
import { HeroBackground } from '@ui/shared/components/HeroBackground';
import { LegalLinks } from '@ui/shared/components/LegalLinks';
import { LightStatusBar } from '@ui/shared/components/LightStatusBar';
import { Column, Row } from '@ui/shared/components/Stack';
import type { ScreenProps } from '@ui/shared/navigation/routes';
import { createThemedStyles, radii, spacing } from '@ui/shared/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SocialSignInButtons } from '../components/SocialSignInButtons';
import { WelcomeBrand } from '../components/WelcomeBrand';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <ScrollView bounces={false} contentContainerStyle={styles.content}>
      <LightStatusBar />
      <HeroBackground pitch="end" />
      <WelcomeBrand />
      <Column gap="md" style={[styles.panel, { paddingBottom: insets.bottom + spacing.xs }]}>
        <SocialSignInButtons />
        <Button
          icon="email-outline"
          label={t('auth.welcome.continueWith.email')}
          onPress={() => navigation.navigate('EmailSignIn')}
        />
        <View>
          <Row style={styles.legalNote}>
            <Badge label={t('auth.welcome.ageBadge', { age: MIN_AGE_YEARS })} />
            <AppText variant="caption" color="textSecondary">
              {t('auth.welcome.adultsOnly', { age: MIN_AGE_YEARS })}
            </AppText>
          </Row>
          <LegalLinks color="primary" />
        </View>
      </Column>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  content: { flexGrow: 1 },
  panel: {
    paddingTop: spacing.xxl,
    paddingHorizontal: spacing.gutter,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  legalNote: { justifyContent: 'center', marginTop: spacing.xs },
}));
