import { RADIUS_KM } from '@sidefoot/api-contract/constants';
import { getDistanceKm, type Coordinates } from '@sidefoot/api-contract/distance';

export function isPinNearCity(pin: Coordinates, city: Coordinates): boolean {
  return getDistanceKm(city, pin) <= RADIUS_KM.max;
}
