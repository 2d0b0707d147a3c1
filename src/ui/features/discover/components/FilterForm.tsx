import { countActiveFilters, DEFAULT_FILTERS } from '@domain/discoverFilters';
import { DEFAULT_RADIUS_KM, RADIUS_KM } from '@sidefoot/api-contract/constants';
import { Button } from '@ui/shared/components/Button';
import { CardGroup } from '@ui/shared/components/Card';
import { Column, Row } from '@ui/shared/components/Stack';
import { SwitchRow } from '@ui/shared/components/SwitchRow';
import { useServices } from '@ui/shared/context/ServicesContext';
import { ChoiceGroup } from '@ui/shared/forms/ChoiceGroup';
import { FormField } from '@ui/shared/forms/FormField';
import { useFormatters } from '@ui/shared/hooks/useFormatters';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DiscoverSearch } from '../hooks/useDiscoverSearch';
import { DateRangeFields } from './DateRangeFields';
import { LevelChoices } from './LevelChoices';

const METRIC_RADII_KM = [RADIUS_KM.min, 5, 10, DEFAULT_RADIUS_KM, RADIUS_KM.max];
/** These read as whole miles. */
const IMPERIAL_RADII_KM = [1.6, 4.8, 9.7, DEFAULT_RADIUS_KM, RADIUS_KM.max];

interface FilterFormProps {
  search: DiscoverSearch;
  onDone: () => void;
}

/** Every change applies at once, so that swiping the sheet away loses none. */
export function FilterForm({ search, onDone }: FilterFormProps): ReactNode {
  const { city, today, filters, updateFilters } = search;
  const { t } = useTranslation();
  const { deviceLocale } = useServices();
  const { formatDistance } = useFormatters();
  const radiiKm = deviceLocale.usesMetricSystem() ? METRIC_RADII_KM : IMPERIAL_RADII_KM;
  const radiusLabel = t('discover.filters.radius', { city: city.name });

  return (
    <>
      <FormField label={t('discover.filters.dates')}>
        <DateRangeFields today={today} range={filters} onChange={updateFilters} />
      </FormField>
      <FormField label={t('discover.filters.levels')}>
        <LevelChoices levels={filters.levels} onChange={levels => updateFilters({ levels })} />
      </FormField>
      <FormField label={radiusLabel}>
        <ChoiceGroup
          label={radiusLabel}
          choices={radiiKm.map(value => ({ value, label: formatDistance(value) }))}
          value={filters.radiusKm}
          onChange={radiusKm => updateFilters({ radiusKm })}
        />
      </FormField>
      <CardGroup>
        <SwitchRow
          icon="account-check-outline"
          title={t('discover.filters.spots')}
          subtitle={t('discover.filters.spotsHint')}
          value={filters.hasSpots}
          onChange={hasSpots => updateFilters({ hasSpots })}
        />
      </CardGroup>
      <Row>
        <Button
          variant="secondary"
          label={t('discover.filters.reset')}
          isDisabled={countActiveFilters(filters) === 0}
          onPress={() => updateFilters(DEFAULT_FILTERS)}
        />
        <Column isFlexible>
          <Button label={t('discover.filters.apply')} onPress={onDone} />
        </Column>
      </Row>
    </>
  );
}
