import { deleteSavedSearch, setSearchAlert } from '@data/endpoints/plusTools';
import { queryKeys } from '@data/query/queryKeys';
import { formatCityName } from '@domain/cities';
import type { SavedSearch } from '@sidefoot/api-contract';
import { AppText } from '@ui/shared/components/AppText';
import { Badge } from '@ui/shared/components/Badge';
import { CardGroup } from '@ui/shared/components/Card';
import { Icon } from '@ui/shared/components/Icon';
import { LevelBadge } from '@ui/shared/components/LevelBadge';
import { Column, Row } from '@ui/shared/components/Stack';
import { SwitchRow } from '@ui/shared/components/SwitchRow';
import { Touchable } from '@ui/shared/components/Touchable';
import { useApiMutation } from '@ui/shared/hooks/useApiMutation';
import { useFormatters } from '@ui/shared/hooks/useFormatters';
import { useIsOnline } from '@ui/shared/hooks/useIsOnline';
import { DeleteItemButton } from '@ui/shared/membership/DeleteItemButton';
import { useOpenDiscover } from '@ui/shared/navigation/useOpenDiscover';
import { spacing } from '@ui/shared/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAlertPermission } from '../hooks/useAlertPermission';

interface SavedSearchCardProps {
  search: SavedSearch;
  isDisabled: boolean;
}

function AlertSwitch({ search, isDisabled }: SavedSearchCardProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const requestAlertPermission = useAlertPermission();
  const mutation = useApiMutation(queryKeys.savedSearches, (api, alertOn: boolean) =>
    setSearchAlert(api, search.id, alertOn),
  );
  const alertOn = mutation.isPending ? mutation.variables : search.alertOn;
  const enabledState = isDisabled ? 'paused' : 'on';
  const state = alertOn ? enabledState : 'off';

  function changeAlert(value: boolean): void {
    mutation.mutate(value);
    if (value) {
      requestAlertPermission();
    }
  }

  return (
    <SwitchRow
      icon={state === 'on' ? 'bell-ring-outline' : 'bell-off-outline'}
      title={t(`savedSearches.alertStates.${state}`)}
      value={state === 'on'}
      isDisabled={isDisabled || !isOnline || mutation.isPending}
      onChange={changeAlert}
    />
  );
}

export function SavedSearchCard({ search, isDisabled }: SavedSearchCardProps): ReactNode {
  const { city, radiusKm, levels, weekdays } = search;
  const { t } = useTranslation();
  const { formatRadius, formatWeekdays } = useFormatters();
  const openDiscover = useOpenDiscover();
  const deletion = useApiMutation(queryKeys.savedSearches, api =>
    deleteSavedSearch(api, search.id),
  );

  return (
    <CardGroup>
      <Touchable
        disabled={isDisabled}
        onPress={() => openDiscover({ search: { city, radiusKm, levels, weekdays } })}
      >
        <Row style={styles.summary}>
          <Column gap="sm" isFlexible>
            <Column gap="xxs">
              <AppText variant="heading">{formatCityName(city)}</AppText>
              <AppText variant="label" color="textSecondary">
                {t('discover.filters.within', { distance: formatRadius(radiusKm) })} ·{' '}
                {formatWeekdays(weekdays)}
              </AppText>
            </Column>
            <Row wraps gap="xs">
              {levels.length === 0 && <Badge label={t('discover.filters.anyLevel')} />}
              {levels.map(level => (
                <LevelBadge key={level} level={level} />
              ))}
            </Row>
          </Column>
          <Icon name={isDisabled ? 'lock-outline' : 'chevron-right'} color="textSecondary" />
        </Row>
      </Touchable>
      <Row gap="xxs" style={styles.controls}>
        <Column isFlexible>
          <AlertSwitch search={search} isDisabled={isDisabled} />
        </Column>
        <DeleteItemButton tool="savedSearches" name={formatCityName(city)} mutation={deletion} />
      </Row>
    </CardGroup>
  );
}

const styles = StyleSheet.create({
  summary: { padding: spacing.lg },
  controls: { paddingRight: spacing.xs },
});
