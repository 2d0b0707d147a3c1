import { allCountries } from 'country-region-data';
import isoCountries from 'i18n-iso-countries';

import {
  getInitials,
  normalizeDistinct,
  normalizeSearchText,
  removeSpaces,
} from './normalizeSearchText';

export interface CityArea {
  region: string;
  regionCode: string;
  countryCode: string;
}

const countryNames = new Intl.DisplayNames('en', { type: 'region' });
const qualifiersByArea = new Map<string, string[]>();

export function getCountryName(countryCode: string): string {
  return countryNames.of(countryCode) ?? countryCode;
}

export function listCountryNames(countryCode: string): string[] {
  const { language } = new Intl.Locale(`und-${countryCode}`).maximize();
  return [
    getCountryName(countryCode),
    ...(isoCountries.getName(countryCode, 'en', { select: 'all' }) ?? []),
    new Intl.DisplayNames([language, 'en'], { type: 'region' }).of(countryCode) ?? '',
  ];
}

function listCountryLabels(countryCode: string): string[] {
  return [
    countryCode,
    isoCountries.alpha2ToAlpha3(countryCode) ?? '',
    ...listCountryNames(countryCode),
  ];
}

/** GeoNames numbers the regions of most countries, so codes such as "QC" come from ISO 3166-2. */
function listRegionLabels({ region, regionCode, countryCode }: CityArea): string[] {
  const [, , isoRegions = []] = allCountries.find(([, code]) => code === countryCode) ?? [];
  const [, isoCode] =
    isoRegions.find(([name]) => normalizeSearchText(name) === normalizeSearchText(region)) ?? [];
  return [region, regionCode, isoCode ?? '', getInitials(region)];
}

/** Returns what people type after a city's name, normalized and without spaces. */
export function listQualifiers(area: CityArea): string[] {
  const key = `${area.countryCode}.${area.regionCode}`;
  let qualifiers = qualifiersByArea.get(key);
  if (!qualifiers) {
    const labels = [...listRegionLabels(area), ...listCountryLabels(area.countryCode)];
    qualifiers = [...new Set(normalizeDistinct(labels).map(removeSpaces))];
    qualifiersByArea.set(key, qualifiers);
  }
  return qualifiers;
}
