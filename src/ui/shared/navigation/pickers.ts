import type { City, Venue } from '@sidefoot/api-contract';
import type { Coordinates } from '@sidefoot/api-contract/distance';
import { useEffect, useId } from 'react';

/** Carries a picker screen's result to the screen that opened it, since route params cannot hold a callback. */
interface PickerChannel<Result> {
  /** Returns the pickerId to pass to the picker screen. */
  usePickerId: (onResult: (result: Result) => void) => string;
  sendResult: (pickerId: string, result: Result) => void;
}

function createPickerChannel<Result>(): PickerChannel<Result> {
  const listeners = new Map<string, (result: Result) => void>();
  return {
    usePickerId(onResult) {
      const pickerId = useId();
      useEffect(() => {
        listeners.set(pickerId, onResult);
        return () => void listeners.delete(pickerId);
      }, [pickerId, onResult]);
      return pickerId;
    },
    sendResult: (pickerId, result) => listeners.get(pickerId)?.(result),
  };
}

export const { usePickerId: useCityPickerId, sendResult: sendPickedCity } =
  createPickerChannel<City>();
export const { usePickerId: useVenuePickerId, sendResult: sendPickedVenue } =
  createPickerChannel<Venue>();
export const { usePickerId: usePinPickerId, sendResult: sendPickedPin } =
  createPickerChannel<Coordinates | null>();
