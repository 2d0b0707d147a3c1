import { listCountryNames, type CityArea } from './cityQualifiers';
import type { CityAreaTermRow } from './importRepository';
import { normalizeDistinct } from './normalizeSearchText';

const MAX_CITIES_PER_AREA = 3;
/** Such as "DC" and "NJ". GeoNames numbers the regions of most countries. */
const ALPHABETIC_CODE_PATTERN = /^[A-Z]{2,}$/;

interface AreaCity extends CityArea {
  id: string;
  population: number;
}

function listRegionNames({ region, regionCode }: CityArea): string[] {
  return ALPHABETIC_CODE_PATTERN.test(regionCode) ? [region, regionCode] : [region];
}

/** Pairs the names of each region and country with its largest cities, so that "texas" finds Houston. */
export function listAreaTerms(cities: AreaCity[]): CityAreaTermRow[] {
  const cityCountsByArea = new Map<string, number>();
  function incrementCityCount(areaKey: string): number {
    const cityCount = (cityCountsByArea.get(areaKey) ?? 0) + 1;
    cityCountsByArea.set(areaKey, cityCount);
    return cityCount;
  }

  return [...cities]
    .sort((first, second) => second.population - first.population)
    .flatMap(city => {
      const rankInRegion = incrementCityCount(`${city.countryCode}.${city.regionCode}`);
      const rankInCountry = incrementCityCount(city.countryCode);
      return normalizeDistinct([
        ...(rankInRegion <= MAX_CITIES_PER_AREA ? listRegionNames(city) : []),
        ...(rankInCountry <= MAX_CITIES_PER_AREA ? listCountryNames(city.countryCode) : []),
      ]).map(term => ({ term, cityId: city.id }));
    });
}
