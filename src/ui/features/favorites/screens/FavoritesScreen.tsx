import { fetchFavorites } from '@data/endpoints/plusTools';
import { queryKeys } from '@data/query/queryKeys';
import { MAX_FAVORITE_VENUES } from '@sidefoot/api-contract/constants';
import { useQuery } from '@tanstack/react-query';
import { useServices } from '@ui/shared/context/ServicesContext';
import { SavedItemList } from '@ui/shared/membership/SavedItemList';
import { usePlusAccess } from '@ui/shared/membership/usePlusAccess';
import { useOpenDiscover } from '@ui/shared/navigation/useOpenDiscover';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FavoriteCard } from '../components/FavoriteCard';

export function FavoritesScreen(): ReactNode {
  const { t } = useTranslation();
  const { api } = useServices();
  const { hasPlus } = usePlusAccess();
  const openDiscover = useOpenDiscover();
  const query = useQuery({
    queryKey: queryKeys.favorites(hasPlus),
    queryFn: () => fetchFavorites(api),
  });

  return (
    <SavedItemList
      tool="favorites"
      query={query}
      limit={MAX_FAVORITE_VENUES}
      addAction={{ icon: 'compass-outline', label: t('favorites.browse'), onPress: openDiscover }}
      renderItem={(favorite, isDisabled) => (
        <FavoriteCard key={favorite.venueId} favorite={favorite} isDisabled={isDisabled} />
      )}
    />
  );
}
