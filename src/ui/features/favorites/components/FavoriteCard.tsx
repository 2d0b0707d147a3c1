import { setFavorite } from '@data/endpoints/plusTools';
import { queryKeys } from '@data/query/queryKeys';
import { useNavigation } from '@react-navigation/native';
import type { FavoriteVenue } from '@sidefoot/api-contract';
import { AppText } from '@ui/shared/components/AppText';
import { Button } from '@ui/shared/components/Button';
import { CardGroup } from '@ui/shared/components/Card';
import { useConfirm } from '@ui/shared/components/ConfirmProvider';
import { Icon } from '@ui/shared/components/Icon';
import { IconButton } from '@ui/shared/components/IconButton';
import { Column, Row } from '@ui/shared/components/Stack';
import { useApiMutation } from '@ui/shared/hooks/useApiMutation';
import { useCurrentUser } from '@ui/shared/hooks/useCurrentUser';
import { useIsOnline } from '@ui/shared/hooks/useIsOnline';
import { spacing } from '@ui/shared/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { NextMatchRow } from './NextMatchRow';

interface FavoriteCardProps {
  favorite: FavoriteVenue;
  isDisabled: boolean;
}

export function FavoriteCard({ favorite, isDisabled }: FavoriteCardProps): ReactNode {
  const { venue, nextMatches } = favorite;
  const { name } = venue;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const askConfirmation = useConfirm();
  const isOnline = useIsOnline();
  const { city } = useCurrentUser();
  const removal = useApiMutation(queryKeys.allFavorites, api => setFavorite(api, venue.id, false));

  function confirmRemoval(): void {
    askConfirmation({
      title: t('favorites.removeTitle'),
      message: t('favorites.removeMessage', { name }),
      confirmLabel: t('favorites.remove'),
      isDestructive: true,
      onConfirm: () => removal.mutate(),
    });
  }

  return (
    <CardGroup>
      <Row gap="md" style={[styles.row, styles.venue]}>
        {isDisabled && <Icon name="lock-outline" color="textSecondary" />}
        <Column gap="xxs" isFlexible>
          <AppText role="heading" variant="heading" color={isDisabled ? 'textSecondary' : 'text'}>
            {name}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {venue.address} · {venue.cityName}
          </AppText>
        </Column>
        <IconButton
          icon={isDisabled ? 'trash-can-outline' : 'heart'}
          color={isDisabled ? 'textSecondary' : 'primary'}
          label={t('favorites.removeLabel', { name })}
          isLoading={removal.isPending}
          isDisabled={!isOnline}
          onPress={confirmRemoval}
        />
      </Row>
      {nextMatches.map(match => (
        <NextMatchRow key={match.id} match={match} />
      ))}
      {nextMatches.length === 0 && !isDisabled && (
        <Row style={styles.row}>
          <AppText color="textSecondary" isFlexible>
            {t('favorites.noMatches')}
          </AppText>
          <Button
            variant="text"
            isCompact
            label={t('favorites.create')}
            accessibilityLabel={t('favorites.createLabel', { name })}
            requiresNetwork
            onPress={() => navigation.navigate('CreateMatch', { city, venue })}
          />
        </Row>
      )}
    </CardGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingVertical: spacing.xs },
  venue: { paddingVertical: spacing.lg },
});
