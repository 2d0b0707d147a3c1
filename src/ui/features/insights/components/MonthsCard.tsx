import { parseCalendarDate } from '@domain/dates';
import type { Insights } from '@sidefoot/api-contract';
import { AppText } from '@ui/shared/components/AppText';
import { Card } from '@ui/shared/components/Card';
import { SectionHeading } from '@ui/shared/components/SectionHeading';
import { Column, Row } from '@ui/shared/components/Stack';
import { chartSizes, radii, useTheme } from '@ui/shared/theme';
import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

/** Larger month names would not fit their columns. */
const MAX_FONT_SCALE = 1.4;

function formatMonth(month: string, pattern: string): string {
  return format(parseCalendarDate(`${month}-01`), pattern);
}

interface MonthBarProps {
  month: string;
  countLabel: string;
  /** The bar's share of the chart's height, from 0 to 1. */
  fraction: number;
  isCurrent: boolean;
}

function MonthBar({ month, countLabel, fraction, isCurrent }: MonthBarProps): ReactNode {
  const { colors } = useTheme();
  const height = Math.round(fraction * chartSizes.barHeight);
  return (
    <Column gap="xs" isFlexible>
      <AppText variant="badge" isCentered maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {countLabel}
      </AppText>
      <Svg width="100%" height={height + 1}>
        {/* The bar extends below the baseline, which clips its lower corners. */}
        <Rect
          x="16%"
          y={1}
          width="68%"
          height={height + radii.small}
          rx={radii.small}
          fill={isCurrent ? colors.primaryContainer : colors.primary}
          stroke={colors.primary}
        />
        <Rect y={height} width="100%" height={1} fill={colors.border} />
      </Svg>
      <AppText
        variant="caption"
        color="textSecondary"
        isCentered
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {formatMonth(month, 'MMM')}
      </AppText>
    </Column>
  );
}

export function MonthsCard({ months }: Pick<Insights, 'months'>): ReactNode {
  const { t } = useTranslation();
  const counts = months.map(({ matchCount }) => matchCount);
  const monthNames = months.map(({ month }) => formatMonth(month, 'MMM yyyy'));
  const bars = months.map(({ month, matchCount }, index): MonthBarProps => {
    const isCurrent = index === months.length - 1;
    return {
      month,
      countLabel: isCurrent
        ? t('insights.months.partial', { count: matchCount })
        : String(matchCount),
      fraction: matchCount / Math.max(1, ...counts),
      isCurrent,
    };
  });
  const summary = t('insights.months.summary', {
    counts: bars.map(bar => `${formatMonth(bar.month, 'MMMM')}: ${bar.countLabel}`).join(', '),
  });

  return (
    <Card>
      <Column>
        <SectionHeading
          title={t('insights.months.title')}
          note={`${monthNames[0]} – ${monthNames.at(-1)}`}
        />
        <Row accessible style={styles.total}>
          <AppText variant="display">{counts.reduce((sum, count) => sum + count, 0)}</AppText>
          <AppText color="textSecondary" isFlexible>
            {t('insights.months.total', { monthCount: months.length })}
          </AppText>
        </Row>
      </Column>
      <View accessible role="img" aria-label={summary} style={styles.chart}>
        {bars.map(bar => (
          <MonthBar key={bar.month} {...bar} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  total: { alignItems: 'baseline' },
  chart: { flexDirection: 'row', alignItems: 'flex-end' },
});
