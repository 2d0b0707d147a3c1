import { getFreeSpotCount } from '@domain/matches';
import type { Match } from '@sidefoot/api-contract';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../components/AppText';
import { Row } from '../components/Stack';
import { createThemedStyles, radii, sizes, useTheme, type ColorName } from '../theme';

/** Keeps the bars of neighboring cards equally long. */
const MIN_LABEL_WIDTH = 116;

function describeSpots(
  match: Match,
  t: TFunction,
): { label: string; textColor: ColorName; fillColor: ColorName } {
  const { status, capacity, viewerState } = match;
  if (status === 'completed' || status === 'cancelled') {
    return {
      label: t('matchCard.playerCount', { count: match.confirmedCount }),
      textColor: 'textSecondary',
      fillColor: 'inactive',
    };
  }
  if (status === 'open') {
    return {
      label: t('matchCard.spotsLeft', { freeSpotCount: getFreeSpotCount(match), capacity }),
      textColor: 'textSecondary',
      fillColor: 'primary',
    };
  }
  if (viewerState === 'confirmed') {
    return {
      label: t('matchCard.full', { capacity }),
      textColor: 'textSecondary',
      fillColor: 'primary',
    };
  }
  return {
    label: viewerState ? t('matchCard.full', { capacity }) : t('matchCard.fullJoinWaitlist'),
    textColor: 'warning',
    fillColor: 'warningFill',
  };
}

export function SpotsBar({ match }: { match: Match }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { label, textColor, fillColor } = describeSpots(match, t);
  return (
    <Row>
      <View style={styles.track}>
        <View
          style={[
            styles.fill,
            {
              width: `${(100 * match.confirmedCount) / match.capacity}%`,
              backgroundColor: colors[fillColor],
            },
          ]}
        />
      </View>
      <AppText variant="caption" color={textColor} style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    flex: 1,
    minWidth: sizes.badge,
    height: sizes.bar,
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
  fill: { height: sizes.bar, borderRadius: radii.full },
  label: { minWidth: MIN_LABEL_WIDTH, textAlign: 'right' },
}));
