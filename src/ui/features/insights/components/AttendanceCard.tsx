import type { Insights } from '@sidefoot/api-contract';
import { ATTENDANCE_MARKS } from '@sidefoot/api-contract/constants';
import { AppText } from '@ui/shared/components/AppText';
import { Card } from '@ui/shared/components/Card';
import { Icon } from '@ui/shared/components/Icon';
import { SectionHeading } from '@ui/shared/components/SectionHeading';
import { Column, Row } from '@ui/shared/components/Stack';
import { ATTENDANCE_STYLES } from '@ui/shared/matches/attendanceStyles';
import { chartSizes, useTheme } from '@ui/shared/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

const CENTER = chartSizes.ring / 2;
const RADIUS = CENTER - chartSizes.ringStroke / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = {
  cx: CENTER,
  cy: CENTER,
  r: RADIUS,
  fill: 'none',
  strokeWidth: chartSizes.ringStroke,
};

function RateRing({ rate }: { rate: number }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.ring}>
      <Svg
        aria-hidden
        width={chartSizes.ring}
        height={chartSizes.ring}
        style={StyleSheet.absoluteFill}
      >
        <Circle {...CIRCLE_PROPS} stroke={colors.border} />
        {rate > 0 && (
          <Circle
            {...CIRCLE_PROPS}
            stroke={colors.primary}
            strokeLinecap="round"
            strokeDasharray={[rate * CIRCUMFERENCE, CIRCUMFERENCE]}
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        )}
      </Svg>
      <AppText variant="title" maxFontSizeMultiplier={1}>
        {t('insights.attendance.percent', { percent: Math.round(rate * 100) })}
      </AppText>
    </View>
  );
}

interface AttendanceCardProps {
  counts: Insights['attendanceCounts'];
  rate: Insights['attendanceRate'];
}

export function AttendanceCard({ counts, rate }: AttendanceCardProps): ReactNode {
  const { t } = useTranslation();
  const markedCount = counts.present + counts.absent + counts.no_show;
  return (
    <Card>
      <SectionHeading
        title={t('insights.attendance.title')}
        note={t('insights.attendance.marked', { count: markedCount })}
      />
      {rate === null ? (
        <AppText color="textSecondary">{t('insights.attendance.empty')}</AppText>
      ) : (
        <Row wraps gap="xl">
          <RateRing rate={rate} />
          <Column gap="md" style={styles.legend}>
            {ATTENDANCE_MARKS.map(mark => (
              <Row key={mark} accessible>
                <Icon
                  name={ATTENDANCE_STYLES[mark].icon}
                  color={ATTENDANCE_STYLES[mark].foreground}
                />
                <AppText style={styles.legend}>{t(`attendance.marks.${mark}`)}</AppText>
                <AppText variant="bodyStrong">{counts[mark]}</AppText>
              </Row>
            ))}
          </Column>
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: chartSizes.ring,
    height: chartSizes.ring,
    alignItems: 'center',
    justifyContent: 'center',
  },
  legend: { flexGrow: 1 },
});
