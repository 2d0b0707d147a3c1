import type { CreateVenueBody } from '@sidefoot/api-contract';

/** GeoNames ids. */
export const DEMO_CITY_IDS = {
  portland: '5746545',
  portlandMaine: '4975802',
  hillsboro: '5731371',
  salem: '5750162',
  newYork: '5128581',
  london: '2643743',
  munich: '2867714',
  saoPaulo: '3448439',
  tokyo: '1850147',
};

const { portland, portlandMaine, hillsboro, salem, newYork, london, munich, saoPaulo, tokyo } =
  DEMO_CITY_IDS;

/** Fictional venues. */
// prettier-ignore
export const DEMO_VENUES = {
  alderCreek: { name: 'Alder Creek Turf', address: '1520 NW Alder Creek Rd', cityId: portland, lat: 45.535, lon: -122.694 },
  ironworks: { name: 'Ironworks Futsal Hall', address: '77 N Foundry St', cityId: portland, lat: 45.556, lon: -122.66 },
  millrace: { name: 'Millrace Park', address: '418 SE Millrace Way', cityId: portland, lat: 45.517, lon: -122.662 },
  fernhollow: { name: 'Fernhollow Field', address: '2900 SW Fernhollow Dr', cityId: portland, lat: 45.498, lon: -122.692 },
  heronPoint: { name: 'Heron Point Fields', address: '6100 NE Heron Point Ave', cityId: portland, lat: 45.553, lon: -122.592 },
  larkspur: { name: 'Larkspur Commons', address: '3344 SE Larkspur St', cityId: portland },
  orchard: { name: 'Orchard Lane Pitch', address: '850 Orchard Ln', cityId: hillsboro, lat: 45.52, lon: -123.01 },
  riverbend: { name: 'Riverbend Sports Park', address: '12 Riverbend Loop', cityId: salem, lat: 44.95, lon: -123.05 },
  lighthouse: { name: 'Lighthouse Green', address: '5 Lighthouse Rd', cityId: portlandMaine, lat: 43.67, lon: -70.27 },
  pier: { name: 'Pier Nine Rooftop', address: '9 Harbor Esplanade', cityId: newYork, lat: 40.729, lon: -74.01 },
  canalside: { name: 'Canalside Cages', address: '21 Towpath Walk', cityId: london, lat: 51.536, lon: -0.08 },
  isarwiese: { name: 'Bolzplatz Isarwiese', address: 'Uferstraße 14', cityId: munich, lat: 48.12, lon: 11.57 },
  ipe: { name: 'Quadra do Ipê', address: 'Rua do Ipê Amarelo, 300', cityId: saoPaulo, lat: -23.56, lon: -46.66 },
  kawabe: { name: 'Kawabe Futsal Court', address: '2-8 Kawabe', cityId: tokyo, lat: 35.67, lon: 139.7 },
} satisfies Record<string, CreateVenueBody>;
