import { getRegionAround } from '@domain/maps';
import type { Coordinates } from '@sidefoot/api-contract/distance';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useNativeViews } from '../context/NativeViewsContext';
import { radii, sizes } from '../theme';

const PIN_RADIUS_KM = 0.4;
const CITY_RADIUS_KM = 6;

interface MapThumbnailProps {
  position: Coordinates;
  /** Without a pin, position is a city's center, and the map shows the city with no marker. */
  hasPin: boolean;
}

/** Renders nothing in a build without a map. */
export function MapThumbnail({ position, hasPin }: MapThumbnailProps): ReactNode {
  const { t } = useTranslation();
  const { MapView } = useNativeViews();
  return (
    MapView && (
      <View aria-hidden style={styles.frame}>
        <MapView
          isStatic
          region={getRegionAround(position, hasPin ? PIN_RADIUS_KM : CITY_RADIUS_KM)}
          markers={
            hasPin ? [{ id: 'pin', position, accessibilityLabel: t('venues.pin.marker') }] : []
          }
        />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  frame: {
    width: sizes.mapThumbnail,
    height: sizes.mapThumbnail,
    overflow: 'hidden',
    borderRadius: radii.control,
    pointerEvents: 'none',
  },
});
