import { addCalendarDays, parseCalendarDate, type CalendarDate } from '@domain/dates';
import { ANY_DATE, hasDateRange, isDateInRange, type DateRange } from '@domain/discoverFilters';
import { AppText } from '@ui/shared/components/AppText';
import { Touchable } from '@ui/shared/components/Touchable';
import { useFormatters } from '@ui/shared/hooks/useFormatters';
import { createThemedStyles, radii, sizes, spacing, type ColorName } from '@ui/shared/theme';
import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipScroller } from './ChipScroller';

const DAY_COUNT = 14;
/** The strip does not scroll away, so larger text would leave no room for the results. */
const MAX_FONT_SCALE = 1.4;

interface DateChipProps {
  weekday?: string;
  label: string;
  accessibilityLabel: string;
  isToday?: boolean;
  isSelected: boolean;
  onPress: () => void;
}

function DateChip({
  weekday,
  label,
  accessibilityLabel,
  isToday,
  isSelected,
  onPress,
}: DateChipProps): ReactNode {
  const styles = useStyles();
  const todayColor: ColorName | undefined = isToday ? 'primary' : undefined;
  const color = isSelected ? 'onPrimary' : todayColor;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      style={[styles.chip, isSelected && styles.selected]}
      onPress={onPress}
    >
      {weekday !== undefined && (
        <AppText
          variant="caption"
          color={color ?? 'textSecondary'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {weekday}
        </AppText>
      )}
      <AppText variant="bodyStrong" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {label}
      </AppText>
    </Touchable>
  );
}

interface DateStripProps {
  today: CalendarDate;
  range: DateRange;
  onChange: (range: DateRange) => void;
}

export function DateStrip({ today, range, onChange }: DateStripProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatRelativeDay } = useFormatters();
  const dates = Array.from({ length: DAY_COUNT }, (_, index) => addCalendarDays(today, index));

  function toggleDate(date: CalendarDate): void {
    const isOnlyDate = range.dateFrom === date && range.dateTo === date;
    onChange(isOnlyDate ? ANY_DATE : { dateFrom: date, dateTo: date });
  }

  return (
    <ChipScroller>
      <DateChip
        label={t('discover.allDates')}
        accessibilityLabel={t('discover.allDatesLabel')}
        isSelected={!hasDateRange(range)}
        onPress={() => onChange(ANY_DATE)}
      />
      {dates.map(date => (
        <DateChip
          key={date}
          weekday={format(parseCalendarDate(date), 'EEE').toUpperCase()}
          label={format(parseCalendarDate(date), 'd')}
          accessibilityLabel={[formatRelativeDay(date, today), formatDate(date)]
            .filter(Boolean)
            .join(', ')}
          isToday={date === today}
          isSelected={hasDateRange(range) && isDateInRange(date, range)}
          onPress={() => toggleDate(date)}
        />
      ))}
    </ChipScroller>
  );
}

const useStyles = createThemedStyles(colors => ({
  chip: {
    minWidth: sizes.dateChipWidth,
    minHeight: sizes.dateChipHeight,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
