import type { Match, Venue } from '@sidefoot/api-contract';
import { AppText } from '@ui/shared/components/AppText';
import { CardGroup } from '@ui/shared/components/Card';
import { Icon } from '@ui/shared/components/Icon';
import { ListRow } from '@ui/shared/components/ListRow';
import { Column, Row } from '@ui/shared/components/Stack';
import { Touchable } from '@ui/shared/components/Touchable';
import { useShowError } from '@ui/shared/hooks/useShowError';
import { MapThumbnail } from '@ui/shared/maps/MapThumbnail';
import { sizes, spacing } from '@ui/shared/theme';
import { FavoriteButton } from '@ui/shared/venues/FavoriteButton';
import { useFavorites } from '@ui/shared/venues/useFavorites';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform, StyleSheet } from 'react-native';

function getDirectionsUrl({ address, cityName }: Venue): string {
  const destination = encodeURIComponent(`${address}, ${cityName}`);
  return Platform.OS === 'ios' ? `maps://?daddr=${destination}` : `geo:0,0?q=${destination}`;
}

export function VenueCard({ match: { venue, feeNote } }: { match: Match }): ReactNode {
  const { t } = useTranslation();
  const showError = useShowError();
  const favorites = useFavorites();
  return (
    <CardGroup>
      <Row gap="md" style={styles.venue}>
        <MapThumbnail position={venue} hasPin={venue.hasPin} />
        <Column gap="xxs" isFlexible style={styles.details}>
          <AppText variant="bodyStrong">{venue.name}</AppText>
          <AppText variant="caption" color="textSecondary" selectable>
            {venue.address}, {venue.cityName}
          </AppText>
          <Row wraps style={styles.actions}>
            <Touchable
              style={styles.directions}
              onPress={() => Linking.openURL(getDirectionsUrl(venue)).catch(showError)}
            >
              <Icon name="directions" color="primary" />
              <AppText variant="tab" color="primary">
                {t('matchDetail.directions')}
              </AppText>
            </Touchable>
            <FavoriteButton venue={venue} favorites={favorites} isBordered />
          </Row>
        </Column>
      </Row>
      {feeNote !== null && (
        <ListRow icon="cash" title={feeNote} subtitle={t('matchDetail.feeHint')} />
      )}
    </CardGroup>
  );
}

const styles = StyleSheet.create({
  venue: { padding: spacing.md },
  details: { paddingTop: spacing.xs, paddingLeft: spacing.xs },
  actions: { justifyContent: 'space-between' },
  directions: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
  },
});
