import {
  addCalendarDays,
  parseCalendarDate,
  toCalendarDate,
  type CalendarDate,
} from '@domain/dates';
import { ANY_DATE, getWeekendRange, type DateRange } from '@domain/discoverFilters';
import { Column } from '@ui/shared/components/Stack';
import { useNativeViews } from '@ui/shared/context/NativeViewsContext';
import { ChoiceGroup } from '@ui/shared/forms/ChoiceGroup';
import { FieldRow } from '@ui/shared/forms/FieldRow';
import { SelectButton } from '@ui/shared/forms/SelectButton';
import { useFormatters } from '@ui/shared/hooks/useFormatters';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

const RANGE_ENDS = ['dateFrom', 'dateTo'] as const;

interface DateRangeFieldsProps {
  today: CalendarDate;
  range: DateRange;
  onChange: (range: DateRange) => void;
}

export function DateRangeFields({ today, range, onChange }: DateRangeFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { DateTimePicker } = useNativeViews();
  const { formatDate } = useFormatters();
  const [editedEnd, setEditedEnd] = useState<keyof DateRange>();
  const { dateFrom, dateTo } = range;
  const minimumDates = { dateFrom: today, dateTo: dateFrom ?? today };
  const presets = [
    { label: t('discover.filters.anyDay'), range: ANY_DATE },
    { label: t('discover.filters.weekend'), range: getWeekendRange(today) },
    {
      label: t('discover.filters.week'),
      range: { dateFrom: today, dateTo: addCalendarDays(today, 6) },
    },
  ];

  function confirmDate(end: keyof DateRange, date: CalendarDate): void {
    setEditedEnd(undefined);
    if (end === 'dateTo') {
      onChange({ dateFrom, dateTo: date });
    } else {
      onChange({ dateFrom: date, dateTo: dateTo !== undefined && dateTo < date ? date : dateTo });
    }
  }

  return (
    <Column gap="sm">
      <ChoiceGroup
        label={t('discover.filters.dates')}
        choices={presets.map(({ label }, index) => ({ label, value: index }))}
        value={presets.findIndex(
          preset => preset.range.dateFrom === dateFrom && preset.range.dateTo === dateTo,
        )}
        onChange={index => onChange(presets[index]?.range ?? ANY_DATE)}
      />
      <FieldRow>
        {RANGE_ENDS.map(end => (
          <Column key={end}>
            <SelectButton
              label={t(`discover.filters.${end}`)}
              value={range[end] && formatDate(range[end])}
              placeholder={t(`discover.filters.${end}Placeholder`)}
              icon={end === 'dateFrom' ? 'calendar-start' : 'calendar-end'}
              onPress={() => setEditedEnd(end)}
            />
            <DateTimePicker
              isOpen={editedEnd === end}
              mode="date"
              title={t(`discover.filters.${end}Placeholder`)}
              initialValue={parseCalendarDate(range[end] ?? minimumDates[end])}
              minimumDate={parseCalendarDate(minimumDates[end])}
              onConfirm={date => confirmDate(end, toCalendarDate(date))}
              onClose={() => setEditedEnd(undefined)}
            />
          </Column>
        ))}
      </FieldRow>
    </Column>
  );
}
