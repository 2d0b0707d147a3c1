import type { Venue } from '@sidefoot/api-contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../components/IconButton';
import { useIsOnline } from '../hooks/useIsOnline';
import type { Favorites } from './useFavorites';

interface FavoriteButtonProps {
  venue: Venue;
  favorites: Favorites;
  isBordered?: boolean;
}

export function FavoriteButton({ venue, favorites, isBordered }: FavoriteButtonProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isFavorite = favorites.isFavorite(venue);
  return (
    <IconButton
      icon={isFavorite ? 'heart' : 'heart-outline'}
      color={isFavorite ? 'primary' : 'text'}
      label={t(isFavorite ? 'favorites.removeLabel' : 'favorites.addLabel', { name: venue.name })}
      isBordered={isBordered}
      isLoading={favorites.pendingVenueId === venue.id}
      isDisabled={!isOnline}
      onPress={() => favorites.toggleFavorite(venue)}
    />
  );
}
