import { searchGroups } from '@data/endpoints/groups';
import { queryKeys } from '@data/query/queryKeys';
import { ActionBar } from '@ui/shared/components/ActionBar';
import { Button } from '@ui/shared/components/Button';
import { EmptyState } from '@ui/shared/components/EmptyState';
import { GroupAvatar } from '@ui/shared/components/GroupAvatar';
import { KeyboardSpacer } from '@ui/shared/components/KeyboardSpacer';
import { ListRow } from '@ui/shared/components/ListRow';
import { OfflineBanner } from '@ui/shared/components/OfflineBanner';
import { PagedRowList } from '@ui/shared/components/PagedRowList';
import { Column } from '@ui/shared/components/Stack';
import { Toolbar } from '@ui/shared/components/Toolbar';
import { useServices } from '@ui/shared/context/ServicesContext';
import { CityButton } from '@ui/shared/forms/CityButton';
import { SearchInput } from '@ui/shared/forms/SearchInput';
import { useCurrentUser } from '@ui/shared/hooks/useCurrentUser';
import { usePagedQuery } from '@ui/shared/hooks/usePagedQuery';
import type { ScreenProps } from '@ui/shared/navigation/routes';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupRoleBadge } from '../components/GroupRoleBadge';

export function FindGroupsScreen({ navigation }: ScreenProps<'FindGroups'>): ReactNode {
  const { t } = useTranslation();
  const { api } = useServices();
  const [city, setCity] = useState(useCurrentUser().city);
  const [searchText, setSearchText] = useState('');
  const isSearchingByName = searchText.trim() !== '';
  const search = isSearchingByName ? { q: searchText } : { cityId: city.id };
  const query = usePagedQuery({
    queryKey: queryKeys.groupSearch(search),
    fetchPage: cursor => searchGroups(api, search, cursor),
    keepsPreviousItems: true,
  });

  return (
    <Column isFlexible>
      <Toolbar>
        <OfflineBanner />
        <SearchInput
          label={t('groups.searchLabel')}
          value={searchText}
          onChangeText={setSearchText}
        />
        {!isSearchingByName && <CityButton city={city} onChange={setCity} />}
      </Toolbar>
      <PagedRowList
        query={query}
        getKey={group => group.id}
        emptyState={
          <EmptyState
            icon="account-group"
            title={
              isSearchingByName
                ? t('groups.noGroupsNamed')
                : t('groups.noGroupsNear', { city: city.name })
            }
            message={t('groups.noGroupsMessage')}
          />
        }
        renderRow={group => (
          <ListRow
            leading={<GroupAvatar />}
            title={group.name}
            subtitle={t('groups.summary', { city: group.cityName, count: group.memberCount })}
            trailing={<GroupRoleBadge group={group} />}
            onPress={() => navigation.navigate('Group', { groupId: group.id })}
          />
        )}
      />
      <KeyboardSpacer />
      <ActionBar>
        <Button
          icon="plus"
          label={t('groups.form.createTitle')}
          requiresNetwork
          onPress={() => navigation.navigate('CreateGroup', { city })}
        />
      </ActionBar>
    </Column>
  );
}
