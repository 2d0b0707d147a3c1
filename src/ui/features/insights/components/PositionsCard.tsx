import type { Insights } from '@sidefoot/api-contract';
import { AppText } from '@ui/shared/components/AppText';
import { Card } from '@ui/shared/components/Card';
import { SectionHeading } from '@ui/shared/components/SectionHeading';
import { Row } from '@ui/shared/components/Stack';
import { createThemedStyles, radii, sizes, spacing } from '@ui/shared/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

export function PositionsCard({ positions }: Pick<Insights, 'positions'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const totalCount = positions.reduce((sum, { matchCount }) => sum + matchCount, 0);
  return (
    <Card>
      <SectionHeading title={t('insights.positions.title')} note={t('insights.positions.note')} />
      {positions.map(({ position, matchCount }) => (
        <Row key={position} accessible>
          <AppText style={styles.name}>{t(`common.positions.${position}`)}</AppText>
          <View style={styles.track}>
            <View style={[styles.fill, { width: `${(100 * matchCount) / totalCount}%` }]} />
          </View>
          <AppText variant="bodyStrong" style={styles.count}>
            {matchCount}
          </AppText>
        </Row>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  name: { minWidth: '35%' },
  track: { flex: 1, borderRadius: radii.full, backgroundColor: colors.border },
  fill: {
    height: sizes.bar,
    minWidth: sizes.bar,
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
  count: { minWidth: spacing.xxxl, textAlign: 'right' },
}));
