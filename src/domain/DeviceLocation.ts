import type { Coordinates } from '@sidefoot/api-contract/distance';

export type PositionFailure = 'denied' | 'servicesOff' | 'timeout';
export type PositionResult = { position: Coordinates } | { failure: PositionFailure };

export interface DeviceLocation {
  /** Reads the position once, at low accuracy. Never shows a permission prompt. */
  getCurrentPosition(): Promise<PositionResult>;
}

/** Two decimals are about one kilometer. */
export function roundPosition({ lat, lon }: Coordinates): Coordinates {
  return { lat: Number(lat.toFixed(2)), lon: Number(lon.toFixed(2)) };
}
