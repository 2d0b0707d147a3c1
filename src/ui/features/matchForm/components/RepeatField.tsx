import { addCalendarDays } from '@domain/dates';
import { REPEAT_WEEKS } from '@sidefoot/api-contract/constants';
import { AppText } from '@ui/shared/components/AppText';
import { Badge } from '@ui/shared/components/Badge';
import { ListRow } from '@ui/shared/components/ListRow';
import { Column, Row } from '@ui/shared/components/Stack';
import { SwitchRow } from '@ui/shared/components/SwitchRow';
import { FormField } from '@ui/shared/forms/FormField';
import { Stepper } from '@ui/shared/forms/Stepper';
import { useFormatters } from '@ui/shared/hooks/useFormatters';
import { PlusBadge } from '@ui/shared/membership/PlusBadge';
import { usePlusAccess } from '@ui/shared/membership/usePlusAccess';
import { spacing } from '@ui/shared/theme';
import { daysInWeek } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { MatchFormValues } from '../matchFormValues';

const DEFAULT_REPEAT_WEEKS = 4;

export function RepeatField({ control }: { control: Control<MatchFormValues> }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const { hasPlus, openUpsell } = usePlusAccess();
  const { field, fieldState } = useController({ control, name: 'repeatWeeks' });
  const [firstDate, time] = useWatch({ control, name: ['date', 'time'] });
  const repeatWeeks = field.value;
  const rowProps = {
    icon: 'repeat',
    title: t('templates.repeat'),
    subtitle: t('templates.repeatHint', { max: REPEAT_WEEKS.max }),
  } as const;

  // A switch that was on when the plan ended stays, so that the user can turn it off.
  if (!hasPlus && repeatWeeks === null) {
    return (
      <ListRow
        {...rowProps}
        trailing={<PlusBadge />}
        hasChevron
        onPress={() => openUpsell('templates')}
      />
    );
  }
  return (
    <>
      <SwitchRow
        {...rowProps}
        value={repeatWeeks !== null}
        onChange={isOn => field.onChange(isOn ? DEFAULT_REPEAT_WEEKS : null)}
      />
      {repeatWeeks !== null && (
        <Column gap="md" style={styles.series}>
          <FormField label={t('templates.weeks')} error={fieldState.error?.message}>
            <Stepper
              label={t('templates.weeks')}
              range={REPEAT_WEEKS}
              value={repeatWeeks}
              onChange={field.onChange}
            />
          </FormField>
          <Row wraps>
            {Array.from({ length: repeatWeeks }, (_, weekIndex) => (
              <Badge
                key={weekIndex}
                tone="success"
                label={formatDate(addCalendarDays(firstDate, weekIndex * daysInWeek))}
              />
            ))}
          </Row>
          <AppText variant="caption" color="textSecondary">
            {t('templates.seriesHint', { time: formatTime(time) })}
          </AppText>
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({ series: { padding: spacing.lg, paddingTop: spacing.xs } });
