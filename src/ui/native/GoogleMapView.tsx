import type { Coordinates } from '@sidefoot/api-contract/distance';
import type { MapMarker, MapViewProps } from '@ui/shared/maps/MapViewProps';
import { MarkerGraphic } from '@ui/shared/maps/MarkerGraphic';
import { useTheme } from '@ui/shared/theme';
import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import MapView, {
  Marker,
  PROVIDER_GOOGLE,
  type LatLng,
  type MapPressEvent,
} from 'react-native-maps';

/** Time for a marker's views to draw before its bitmap is frozen. */
const MARKER_RENDER_TIMEOUT_MS = 500;

function toCoordinates({ latitude, longitude }: LatLng): Coordinates {
  return { lat: latitude, lon: longitude };
}

function GoogleMarker({ marker }: { marker: MapMarker }): ReactNode {
  // Tracking redraws the bitmap on every frame, which makes a map with many markers stutter.
  const [tracksViewChanges, setTracksViewChanges] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setTracksViewChanges(false), MARKER_RENDER_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      accessibilityLabel={marker.accessibilityLabel}
      coordinate={{ latitude: marker.position.lat, longitude: marker.position.lon }}
      zIndex={marker.isSelected ? 1 : 0}
      tracksViewChanges={tracksViewChanges}
      draggable={marker.onDragEnd !== undefined}
      onPress={() => marker.onPress?.()}
      onDragEnd={event => marker.onDragEnd?.(toCoordinates(event.nativeEvent.coordinate))}
    >
      <MarkerGraphic marker={marker} />
    </Marker>
  );
}

function ThemedMap({
  region: { lat, lon, latDelta, lonDelta },
  markers,
  isStatic = false,
  bottomInset = 0,
  onPress,
  scheme,
}: MapViewProps & { scheme: 'light' | 'dark' }): ReactNode {
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const region = useMemo(
    () => ({ latitude: lat, longitude: lon, latitudeDelta: latDelta, longitudeDelta: lonDelta }),
    [lat, lon, latDelta, lonDelta],
  );

  useEffect(() => {
    if (isReady) {
      mapRef.current?.animateToRegion(region);
    }
  }, [isReady, region]);

  function handlePress({ nativeEvent }: MapPressEvent): void {
    // A tap on a marker reaches the map too.
    if (nativeEvent.action !== 'marker-press') {
      onPress?.(toCoordinates(nativeEvent.coordinate));
    }
  }

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialRegion={region}
      userInterfaceStyle={scheme}
      // Keeps Google's logo visible, as its terms require.
      mapPadding={isReady ? { top: 0, right: 0, bottom: bottomInset, left: 0 } : undefined}
      liteMode={isStatic}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      onMapReady={() => setIsReady(true)}
      onPress={handlePress}
      // A tap on the label of a park or a sports ground is reported separately.
      onPoiClick={event => onPress?.(toCoordinates(event.nativeEvent.coordinate))}
    >
      {isReady &&
        markers.map(marker => (
          // The key holds everything that the frozen bitmap shows.
          <GoogleMarker key={[marker.id, marker.text, marker.isSelected].join()} marker={marker} />
        ))}
    </MapView>
  );
}

export function GoogleMapView(props: MapViewProps): ReactNode {
  const scheme = useTheme().isDark ? 'dark' : 'light';
  // Remounts, because the marker bitmaps and Android's map keep their first color scheme.
  return <ThemedMap key={scheme} {...props} scheme={scheme} />;
}
