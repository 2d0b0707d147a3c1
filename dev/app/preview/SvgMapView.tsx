import { wrapLongitude } from '@domain/maps';
import { toRadians, type Coordinates } from '@sidefoot/api-contract/distance';
import { Touchable } from '@ui/shared/components/Touchable';
import type { MapViewProps } from '@ui/shared/maps/MapViewProps';
import { MarkerGraphic } from '@ui/shared/maps/MarkerGraphic';
import { useState, type MouseEvent, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MapBackdrop } from './MapBackdrop';

/** Stands in for Google's map: the markers at their true relative positions, on a drawn backdrop. */
export function SvgMapView({ region, markers, bottomInset = 0, onPress }: MapViewProps): ReactNode {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });

  const lonScale = Math.cos(toRadians(region.lat));
  const pixelsPerDegree = Math.min(height / region.latDelta, width / (region.lonDelta * lonScale));
  // Google's map centers a tapped marker too.
  const center = markers.find(marker => marker.isSelected)?.position ?? region;
  const centerY = (height - bottomInset) / 2;

  const toOffsets = ({ lat, lon }: Coordinates): { left: number; top: number } => ({
    left: width / 2 + wrapLongitude(lon - center.lon) * lonScale * pixelsPerDegree,
    top: centerY - (lat - center.lat) * pixelsPerDegree,
  });

  function handleClick({ nativeEvent: { offsetX, offsetY } }: MouseEvent): void {
    onPress?.({
      lat: center.lat - (offsetY - centerY) / pixelsPerDegree,
      lon: wrapLongitude(center.lon + (offsetX - width / 2) / (lonScale * pixelsPerDegree)),
    });
  }

  return (
    <View
      testID="map"
      style={[StyleSheet.absoluteFill, styles.map]}
      onLayout={event => setSize(event.nativeEvent.layout)}
    >
      <svg width="100%" height="100%" onClick={handleClick}>
        <MapBackdrop {...toOffsets(region)} />
      </svg>
      {markers.map(marker => (
        <Touchable
          key={marker.id}
          role={marker.onPress ? 'button' : 'img'}
          aria-label={marker.accessibilityLabel}
          style={[styles.marker, toOffsets(marker.position), marker.isSelected && styles.selected]}
          onPress={marker.onPress}
        >
          <MarkerGraphic marker={marker} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden' },
  marker: { position: 'absolute', transform: 'translate(-50%, -100%)' },
  selected: { zIndex: 1 },
});
