import type { SavedFilters } from '@domain/discoverFilters';
import { DEFAULT_RADIUS_KM, RADIUS_KM, WEEKDAYS } from '@sidefoot/api-contract/constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../context/ServicesContext';
import { ChoiceGroup } from '../forms/ChoiceGroup';
import { FormField } from '../forms/FormField';
import { MultipleChoiceGroup } from '../forms/MultipleChoiceGroup';
import { useFormatters } from '../hooks/useFormatters';
import { LevelChoices } from './LevelChoices';

const METRIC_RADII_KM = [RADIUS_KM.min, 5, 10, DEFAULT_RADIUS_KM, RADIUS_KM.max];
/** The first three are within 0.15 of 2, 5 and 10 miles. */
const IMPERIAL_RADII_KM = [3, 8, 16, DEFAULT_RADIUS_KM, RADIUS_KM.max];

interface SearchFieldsProps {
  cityName: string;
  filters: SavedFilters;
  onChange: (changes: Partial<SavedFilters>) => void;
}

/** The filters that Discover and a saved search have in common. */
export function SearchFields({ cityName, filters, onChange }: SearchFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { deviceLocale } = useServices();
  const { formatRadius } = useFormatters();
  const radiiKm = deviceLocale.usesMetricSystem() ? METRIC_RADII_KM : IMPERIAL_RADII_KM;
  const radiusLabel = t('discover.filters.radius', { city: cityName });

  return (
    <>
      <FormField label={t('discover.filters.weekdays')}>
        <MultipleChoiceGroup
          anyLabel={t('discover.filters.allWeekdays')}
          choices={WEEKDAYS.map(value => ({
            value,
            label: t(`common.shortWeekdays.${value}`),
            accessibilityLabel: t(`common.weekdays.${value}`),
          }))}
          minChipWidth="22%"
          values={filters.weekdays}
          onChange={weekdays => onChange({ weekdays })}
        />
      </FormField>
      <FormField label={t('discover.filters.levels')}>
        <LevelChoices levels={filters.levels} onChange={levels => onChange({ levels })} />
      </FormField>
      <FormField label={radiusLabel}>
        <ChoiceGroup
          label={radiusLabel}
          choices={radiiKm.map(value => ({ value, label: formatRadius(value) }))}
          value={filters.radiusKm}
          onChange={radiusKm => onChange({ radiusKm })}
        />
      </FormField>
    </>
  );
}
