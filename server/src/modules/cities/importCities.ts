import { DEFAULT_RADIUS_KM } from '@sidefoot/api-contract';

import type { DatabaseContext } from '../../context';
import { listAreaTerms } from './areaTerms';
import { getCountryName, listQualifiers } from './cityQualifiers';
import { listCityTerms } from './cityTerms';
import { getDegreeSpans, getGridCell, listGridCells } from './geography';
import {
  analyzeCityTables,
  deleteCitySearchTerms,
  hasCityImport,
  insertCityAreaTerms,
  insertCityImport,
  insertCityPrefixes,
  insertCityTerms,
  lockCityImport,
  upsertCities,
  type CityRow,
  type CityTermRow,
} from './importRepository';
import { normalizeCountyName, normalizeSearchText } from './normalizeSearchText';

/** Increment when the stored terms, counties or qualifiers change, so that db:migrate replaces them. */
const CITY_IMPORT_VERSION = 1;
const BATCH_SIZE = 20_000;

export interface CityRecord {
  id: string;
  name: string;
  alternateNames: string[];
  region: string;
  regionCode: string;
  /** The second administrative level, such as a county or a province ('' for none). */
  county: string;
  countryCode: string;
  lat: number;
  lon: number;
  timeZone: string;
  population: number;
  featureCode: string;
}

function toCityRow(city: CityRecord): CityRow {
  return {
    id: city.id,
    name: city.name,
    region: city.region,
    country: getCountryName(city.countryCode),
    lat: city.lat,
    lon: city.lon,
    gridCell: getGridCell(city),
    areaCells: listGridCells(city, DEFAULT_RADIUS_KM),
    ...getDegreeSpans(city, DEFAULT_RADIUS_KM),
    timeZone: city.timeZone,
    population: city.population,
    featureCode: city.featureCode,
    searchName: normalizeSearchText(city.name),
    searchCounty: normalizeCountyName(city.county),
    qualifiers: listQualifiers(city),
  };
}

function toTermRows(city: CityRecord): CityTermRow[] {
  return listCityTerms(city).map(term => ({
    ...term,
    cityId: city.id,
    population: city.population,
  }));
}

/** Imports the cities in one transaction. Does nothing when the database has CITY_IMPORT_VERSION. */
export async function importCities(
  context: DatabaseContext,
  readCities: () => Promise<CityRecord[]>,
  reportProgress: (message: string) => void,
): Promise<void> {
  const didImport = await context.database.transaction().execute(async database => {
    const transaction = { database };
    await lockCityImport(transaction);
    if (await hasCityImport(transaction, CITY_IMPORT_VERSION)) {
      return false;
    }
    reportProgress('Reading the city data');
    const cities = await readCities();
    await deleteCitySearchTerms(transaction);
    for (let offset = 0; offset < cities.length; offset += BATCH_SIZE) {
      const batch = cities.slice(offset, offset + BATCH_SIZE);
      await upsertCities(transaction, batch.map(toCityRow));
      await insertCityTerms(transaction, batch.flatMap(toTermRows));
      reportProgress(`Imported ${offset + batch.length} of ${cities.length} cities`);
    }
    reportProgress('Building the city search index');
    await insertCityPrefixes(transaction);
    await insertCityAreaTerms(transaction, listAreaTerms(cities));
    await insertCityImport(transaction, CITY_IMPORT_VERSION);
    return true;
  });
  if (didImport) {
    await analyzeCityTables(context);
  }
}
