import type { CalendarDate } from '@domain/dates';
import { countActiveFilters, DEFAULT_FILTERS, type DiscoverFilters } from '@domain/discoverFilters';
import { DEFAULT_RADIUS_KM, RADIUS_KM } from '@sidefoot/api-contract/constants';
import { Button } from '@ui/shared/components/Button';
import { CardGroup } from '@ui/shared/components/Card';
import { Column, Row } from '@ui/shared/components/Stack';
import { SwitchRow } from '@ui/shared/components/SwitchRow';
import { useServices } from '@ui/shared/context/ServicesContext';
import { ChoiceGroup } from '@ui/shared/forms/ChoiceGroup';
import { FormField } from '@ui/shared/forms/FormField';
import { useFormatters } from '@ui/shared/hooks/useFormatters';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DateRangeFields } from './DateRangeFields';
import { LevelChoices } from './LevelChoices';

const METRIC_RADII_KM = [RADIUS_KM.min, 5, 10, DEFAULT_RADIUS_KM, RADIUS_KM.max];
/** These read as whole miles. */
const IMPERIAL_RADII_KM = [1.6, 4.8, 9.7, DEFAULT_RADIUS_KM, RADIUS_KM.max];

interface FilterFormProps {
  cityName: string;
  today: CalendarDate;
  initialFilters: DiscoverFilters;
  onApply: (filters: DiscoverFilters) => void;
}

export function FilterForm({
  cityName,
  today,
  initialFilters,
  onApply,
}: FilterFormProps): ReactNode {
  const { t } = useTranslation();
  const { deviceLocale } = useServices();
  const { formatDistance } = useFormatters();
  const [draft, setDraft] = useState(initialFilters);
  const updateDraft = (changes: Partial<DiscoverFilters>): void =>
    setDraft({ ...draft, ...changes });
  const radiiKm = deviceLocale.usesMetricSystem() ? METRIC_RADII_KM : IMPERIAL_RADII_KM;
  const radiusLabel = t('discover.filters.radius', { city: cityName });

  return (
    <>
      <FormField label={t('discover.filters.dates')}>
        <DateRangeFields today={today} range={draft} onChange={updateDraft} />
      </FormField>
      <FormField label={t('discover.filters.levels')}>
        <LevelChoices levels={draft.levels} onChange={levels => updateDraft({ levels })} />
      </FormField>
      <FormField label={radiusLabel}>
        <ChoiceGroup
          label={radiusLabel}
          choices={radiiKm.map(value => ({ value, label: formatDistance(value) }))}
          value={draft.radiusKm}
          onChange={radiusKm => updateDraft({ radiusKm })}
        />
      </FormField>
      <CardGroup>
        <SwitchRow
          icon="account-check-outline"
          title={t('discover.filters.spots')}
          subtitle={t('discover.filters.spotsHint')}
          value={draft.hasSpots}
          onChange={hasSpots => updateDraft({ hasSpots })}
        />
      </CardGroup>
      <Row>
        <Button
          variant="secondary"
          label={t('discover.filters.reset')}
          isDisabled={countActiveFilters(draft) === 0}
          onPress={() => setDraft(DEFAULT_FILTERS)}
        />
        <Column isFlexible>
          <Button label={t('discover.filters.apply')} onPress={() => onApply(draft)} />
        </Column>
      </Row>
    </>
  );
}
