import type { Match, Venue } from '@sidefoot/api-contract';
import { Button } from '@ui/shared/components/Button';
import { CardGroup } from '@ui/shared/components/Card';
import { ListRow } from '@ui/shared/components/ListRow';
import { useShowError } from '@ui/shared/hooks/useShowError';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';

function getDirectionsUrl({ address, cityName }: Venue): string {
  const destination = encodeURIComponent(`${address}, ${cityName}`);
  return Platform.OS === 'ios' ? `maps://?daddr=${destination}` : `geo:0,0?q=${destination}`;
}

export function VenueCard({ match: { venue, feeNote } }: { match: Match }): ReactNode {
  const { t } = useTranslation();
  const showError = useShowError();
  return (
    <CardGroup>
      <ListRow
        icon="map-marker"
        title={venue.name}
        subtitle={`${venue.address}, ${venue.cityName}`}
      />
      <Button
        variant="text"
        isCompact
        icon="directions"
        label={t('matchDetail.directions')}
        onPress={() => Linking.openURL(getDirectionsUrl(venue)).catch(showError)}
      />
      {feeNote !== null && (
        <ListRow icon="cash" title={feeNote} subtitle={t('matchDetail.feeHint')} />
      )}
    </CardGroup>
  );
}
