import type { MapRegion } from '@domain/maps';
import type { Coordinates } from '@sidefoot/api-contract/distance';

export interface MapMarker {
  id: string;
  position: Coordinates;
  accessibilityLabel: string;
  /** Drawn in a bubble. A marker without text is drawn as a pin. */
  text?: string;
  isSelected?: boolean;
  /** The position is a city's center, not the venue's own. */
  isApproximate?: boolean;
  onPress?: () => void;
  /** Makes the marker draggable. */
  onDragEnd?: (position: Coordinates) => void;
}

/** A map fills its parent. */
export interface MapViewProps {
  /** The map moves here whenever these values change. The user can pan away in between. */
  region: MapRegion;
  markers: MapMarker[];
  /** A picture that ignores touches. */
  isStatic?: boolean;
  /** The height of the content that covers the bottom of the map. */
  bottomInset?: number;
  onPress?: (position: Coordinates) => void;
}
