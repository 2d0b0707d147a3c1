import { addCalendarDays, parseCalendarDate, splitLocalTime } from '@domain/dates';
import { fitRegion, groupMatchesByPosition, type MatchGroup } from '@domain/maps';
import type { Match } from '@sidefoot/api-contract';
import { useFormatters } from '@ui/shared/hooks/useFormatters';
import type { MapMarker, MapViewProps } from '@ui/shared/maps/MapViewProps';
import { format } from 'date-fns/format';
import { useState, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DiscoverSearch } from '../hooks/useDiscoverSearch';
import { MatchCarousel } from './MatchCarousel';

interface MatchMarkerMapProps {
  search: DiscoverSearch;
  /** Not empty, soonest first. */
  matches: Match[];
  MapView: ComponentType<MapViewProps>;
}

/** A marker shows the next start at its venue, and a tap shows the cards of all its matches. */
export function MatchMarkerMap({
  search: { city, today },
  matches,
  MapView,
}: MatchMarkerMapProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const [selectedId, setSelectedId] = useState<string>();
  const [carouselHeight, setCarouselHeight] = useState(0);
  const groups = groupMatchesByPosition(matches);
  const selectedGroup = groups.find(group => group.id === selectedId);

  function toMarker({
    id,
    matches: [{ venue, startLocal }, ...laterMatches],
  }: MatchGroup): MapMarker {
    const { date, time } = splitLocalTime(startLocal);
    // A weekday is ambiguous from a week ahead.
    const day = format(parseCalendarDate(date), date < addCalendarDays(today, 7) ? 'EEE' : 'MMM d');
    const text = t('discover.map.marker', {
      start: `${day} ${formatTime(time)}`,
      count: laterMatches.length,
    });
    return {
      id,
      position: venue,
      text,
      accessibilityLabel: `${venue.hasPin ? venue.name : venue.cityName}, ${text}`,
      isSelected: id === selectedId,
      isApproximate: !venue.hasPin,
      onPress: () => setSelectedId(id),
    };
  }

  return (
    <>
      <MapView
        region={fitRegion(
          city,
          matches.map(match => match.venue),
        )}
        markers={groups.map(toMarker)}
        bottomInset={selectedGroup ? carouselHeight : 0}
        onPress={() => setSelectedId(undefined)}
      />
      {selectedGroup && (
        <View
          style={styles.carousel}
          onLayout={event => setCarouselHeight(event.nativeEvent.layout.height)}
        >
          <MatchCarousel
            key={selectedGroup.id}
            matches={selectedGroup.matches}
            city={city}
            today={today}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  carousel: { position: 'absolute', left: 0, right: 0, bottom: 0 },
});
