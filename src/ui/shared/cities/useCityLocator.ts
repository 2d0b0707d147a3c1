import type { AppServices } from '@data/appServices';
import { fetchNearestCity } from '@data/endpoints/cities';
import type { PositionFailure } from '@domain/DeviceLocation';
import type { City } from '@sidefoot/api-contract';
import { useMutation } from '@tanstack/react-query';

import { useServices } from '../context/ServicesContext';
import { useShowError } from '../hooks/useShowError';

export type LocationFailure = PositionFailure | 'blocked';

interface CityLocator {
  /** Call it only from a tap: it can show the permission prompt. */
  locateCity: () => void;
  isLocating: boolean;
  failure: LocationFailure | undefined;
  clearFailure: () => void;
}

async function findNearestCity({
  api,
  deviceLocation,
  permissions,
}: AppServices): Promise<{ city?: City; failure?: LocationFailure }> {
  const status = await permissions.requestPermission('location');
  if (status !== 'granted') {
    return { failure: status === 'unavailable' ? 'servicesOff' : status };
  }
  const result = await deviceLocation.getCurrentPosition();
  return 'failure' in result ? result : { city: await fetchNearestCity(api, result.position) };
}

export function useCityLocator(onLocate: (city: City) => void): CityLocator {
  const services = useServices();
  const showError = useShowError();
  const mutation = useMutation({ mutationFn: () => findNearestCity(services) });
  return {
    // Callbacks that are passed to mutate do not run once the screen has closed.
    locateCity: () =>
      mutation.mutate(undefined, {
        onSuccess: ({ city }) => city && onLocate(city),
        onError: error => showError(error),
      }),
    isLocating: mutation.isPending,
    failure: mutation.data?.failure,
    clearFailure: mutation.reset,
  };
}
