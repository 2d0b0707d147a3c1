import { countActiveFilters } from '@domain/discoverFilters';
import { AppText } from '@ui/shared/components/AppText';
import { Button } from '@ui/shared/components/Button';
import { Chip } from '@ui/shared/components/Chip';
import { Sheet } from '@ui/shared/components/Sheet';
import { Touchable } from '@ui/shared/components/Touchable';
import { useFormatters } from '@ui/shared/hooks/useFormatters';
import { LevelChoices } from '@ui/shared/search/LevelChoices';
import { spacing } from '@ui/shared/theme';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { DiscoverSearch } from '../hooks/useDiscoverSearch';
import { ChipScroller } from './ChipScroller';
import { FilterForm } from './FilterForm';

export function FilterBar({ search }: { search: DiscoverSearch }): ReactNode {
  const { filters, updateFilters } = search;
  const { t } = useTranslation();
  const { formatRadius, formatWeekdays } = useFormatters();
  const [openSheet, setOpenSheet] = useState<'filters' | 'levels'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const activeCount = countActiveFilters(filters);
  const [firstLevel] = filters.levels;

  return (
    <>
      <ChipScroller contentContainerStyle={styles.bar}>
        <Chip
          icon="tune-variant"
          label={t('discover.filters.chip', { count: activeCount })}
          isSelected={activeCount > 0}
          onPress={() => setOpenSheet('filters')}
        />
        {filters.weekdays.length > 0 && (
          <Chip
            trailingIcon="chevron-down"
            label={formatWeekdays(filters.weekdays)}
            isSelected
            onPress={() => setOpenSheet('filters')}
          />
        )}
        <Chip
          trailingIcon="chevron-down"
          label={t('discover.filters.levelChip', {
            count: filters.levels.length,
            level: firstLevel ? t(`common.levels.${firstLevel}`) : '',
          })}
          isSelected={firstLevel !== undefined}
          onPress={() => setOpenSheet('levels')}
        />
        <Chip
          role="checkbox"
          label={t('discover.filters.spotsChip')}
          isSelected={filters.hasSpots}
          onPress={() => updateFilters({ hasSpots: !filters.hasSpots })}
        />
        <Touchable
          hitSlop={spacing.xs}
          style={styles.radius}
          onPress={() => setOpenSheet('filters')}
        >
          <AppText variant="caption" color="textSecondary">
            {t('discover.filters.within', { distance: formatRadius(filters.radiusKm) })}
          </AppText>
        </Touchable>
      </ChipScroller>
      <Sheet
        isOpen={openSheet === 'filters'}
        title={t('discover.filters.title')}
        onClose={closeSheet}
      >
        <FilterForm search={search} onDone={closeSheet} />
      </Sheet>
      <Sheet
        isOpen={openSheet === 'levels'}
        title={t('discover.filters.levels')}
        onClose={closeSheet}
      >
        <LevelChoices levels={filters.levels} onChange={levels => updateFilters({ levels })} />
        <Button label={t('common.done')} onPress={closeSheet} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { paddingVertical: spacing.sm },
  radius: { flexGrow: 1, alignItems: 'flex-end', justifyContent: 'center' },
});
