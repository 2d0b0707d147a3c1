import type { MapViewProps } from '@ui/shared/maps/MapViewProps';
import { Pressable, View } from 'react-native';

/** A test taps a position with `fireEvent(screen.getByTestId('map'), 'press', position)`. */
export function TestMapView({ markers, isStatic, ...mapProps }: MapViewProps) {
  return (
    <View testID={isStatic ? 'static-map' : 'map'} {...mapProps}>
      {markers.map(marker => (
        <Pressable
          key={marker.id}
          role="button"
          aria-label={marker.accessibilityLabel}
          onPress={marker.onPress}
        />
      ))}
    </View>
  );
}
