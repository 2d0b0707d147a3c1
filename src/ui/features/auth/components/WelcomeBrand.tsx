import { AppText } from '@ui/shared/components/AppText';
import { Logo } from '@ui/shared/components/Logo';
import { Column } from '@ui/shared/components/Stack';
import { createThemedStyles, opacities, radii, sizes, spacing } from '@ui/shared/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const CENTER_CIRCLE_DIAMETER = 176;
/** On a shorter screen, the circle would push the sign-in buttons out of view. */
const MIN_HEIGHT_FOR_CENTER_CIRCLE = 760;
const COMPACT_LOGO_SIZE = 64;

/** The logo on a pitch's center spot, above the name and the tagline. */
export function WelcomeBrand(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  return (
    <Column gap="sm" style={[styles.brand, { marginTop: insets.top }]}>
      {height < MIN_HEIGHT_FOR_CENTER_CIRCLE ? (
        <Logo size={COMPACT_LOGO_SIZE} />
      ) : (
        <View style={styles.midfield}>
          <View style={styles.halfwayLine} />
          <View style={styles.centerCircle} />
          <View>
            <Logo size={sizes.logo} />
          </View>
        </View>
      )}
      <AppText role="heading" variant="display" color="onHero" isCentered>
        {t('common.appName')}
      </AppText>
      <AppText variant="heading" color="onHeroSecondary" isCentered>
        {t('auth.welcome.tagline')}
      </AppText>
    </Column>
  );
}

const useStyles = createThemedStyles(colors => {
  const pitchLine = {
    position: 'absolute',
    borderColor: colors.onHero,
    opacity: opacities.pitchLine,
  } as const;
  return {
    brand: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
    midfield: {
      alignSelf: 'stretch',
      height: CENTER_CIRCLE_DIAMETER,
      alignItems: 'center',
      justifyContent: 'center',
      marginVertical: spacing.xl,
    },
    halfwayLine: { ...pitchLine, width: '100%', borderTopWidth: 2 },
    centerCircle: {
      ...pitchLine,
      width: CENTER_CIRCLE_DIAMETER,
      height: CENTER_CIRCLE_DIAMETER,
      borderWidth: 2,
      borderRadius: radii.full,
    },
  };
});
