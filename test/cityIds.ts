/** GeoNames ids of the cities that every test database holds. */
export const CITY_IDS = {
  portlandOregon: '5746545',
  portlandMaine: '4975802',
  beaverton: '5713376',
  salem: '5750162',
  newYork: '5128581',
  london: '2643743',
  munich: '2867714',
  sydney: '2147714',
};
