import { MIN_AGE_YEARS, REPORT_REASONS, type ReportReason } from '@sidefoot/api-contract/constants';
import { CardGroup } from '@ui/shared/components/Card';
import { Icon } from '@ui/shared/components/Icon';
import { ListRow } from '@ui/shared/components/ListRow';
import { Touchable } from '@ui/shared/components/Touchable';
import { FormField } from '@ui/shared/forms/FormField';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

interface ReasonChoicesProps {
  value: ReportReason | undefined;
  error: string | undefined;
  onChange: (reason: ReportReason) => void;
}

export function ReasonChoices({ value, error, onChange }: ReasonChoicesProps): ReactNode {
  const { t } = useTranslation();
  const label = t('reports.form.question');
  return (
    <FormField label={label} error={error}>
      <View role="radiogroup" aria-label={label}>
        <CardGroup>
          {REPORT_REASONS.map(reason => (
            <Touchable
              key={reason}
              role="radio"
              aria-checked={reason === value}
              onPress={() => onChange(reason)}
            >
              <ListRow
                title={t(`reports.reasons.${reason}`, { age: MIN_AGE_YEARS })}
                subtitle={t(`reports.form.reasonHints.${reason}`)}
                leading={
                  reason === value ? (
                    <Icon name="radiobox-marked" size="large" color="primary" />
                  ) : (
                    <Icon name="radiobox-blank" size="large" color="textSecondary" />
                  )
                }
              />
            </Touchable>
          ))}
        </CardGroup>
      </View>
    </FormField>
  );
}
