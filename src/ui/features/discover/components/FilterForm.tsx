import { countActiveFilters, DEFAULT_FILTERS } from '@domain/discoverFilters';
import { Button } from '@ui/shared/components/Button';
import { CardGroup } from '@ui/shared/components/Card';
import { Column, Row } from '@ui/shared/components/Stack';
import { SwitchRow } from '@ui/shared/components/SwitchRow';
import { FormField } from '@ui/shared/forms/FormField';
import { SearchFields } from '@ui/shared/search/SearchFields';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DiscoverSearch } from '../hooks/useDiscoverSearch';
import { DateRangeFields } from './DateRangeFields';

interface FilterFormProps {
  search: DiscoverSearch;
  onDone: () => void;
}

/** Every change applies at once, so that swiping the sheet away loses none. */
export function FilterForm({ search, onDone }: FilterFormProps): ReactNode {
  const { city, today, filters, updateFilters } = search;
  const { t } = useTranslation();

  return (
    <>
      <FormField label={t('discover.filters.dates')}>
        <DateRangeFields today={today} range={filters} onChange={updateFilters} />
      </FormField>
      <SearchFields cityName={city.name} filters={filters} onChange={updateFilters} />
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
