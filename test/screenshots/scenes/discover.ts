import {
  chooseCity,
  fillField,
  pressButton,
  setNetworkConnected,
  signInAs,
  waitForText,
} from '../../e2e/steps';
import { failRequests, suspendRequests } from '../interception';

async function openCityPicker(page) {
  await signInAs(page, 'player');
  await pressButton(page, /^City:/);
}

async function openMap(page) {
  await signInAs(page, 'player');
  await page.getByRole('radio', { name: 'Map' }).click();
}

async function openOfflineList(page) {
  await signInAs(page, 'player');
  await waitForText(page, 'After-work Five-a-side');
  await setNetworkConnected(page, false);
}

async function openNewVenue(page) {
  await signInAs(page, 'player');
  await pressButton(page, 'Create a match');
  await pressButton(page, /^Venue/);
  await pressButton(page, 'Add a new venue');
}

async function placePin(page) {
  await openNewVenue(page);
  await pressButton(page, 'Place pin');
  await page
    .getByTestId('map')
    .last()
    .click({ position: { x: 100, y: 150 } });
}

export const scenes = {
  list: page => signInAs(page, 'player'),
  async citySearch(page) {
    await openCityPicker(page);
    await fillField(page, 'Search cities', 'portl');
  },
  async recentCities(page) {
    await signInAs(page, 'player');
    await chooseCity(page, 'munchen', /Bavaria/);
    await chooseCity(page, 'portland me', /Maine/);
    await pressButton(page, /^City:/);
  },
  async locationBlocked(page) {
    await openCityPicker(page);
    await page.evaluate(() => window.previewApp.fakes.permissions.resetAnswers('blocked'));
    await pressButton(page, /^Use my approximate location/);
  },
  async filters(page) {
    await signInAs(page, 'player');
    await pressButton(page, 'Filters');
    await page.getByRole('radio', { name: 'Weekend' }).click();
    await page.getByRole('checkbox', { name: 'Casual' }).click();
  },
  map: openMap,
  async mapSelection(page) {
    await openMap(page);
    await page.getByRole('button', { name: /^Millrace Park/ }).dispatchEvent('click');
  },
  async emptyArea(page) {
    await signInAs(page, 'player');
    await chooseCity(page, 'carlton or', /^Carlton Oregon/);
  },
  async emptyFilters(page) {
    await signInAs(page, 'player');
    await chooseCity(page, 'munchen', /^Munich Bavaria/);
    await pressButton(page, 'Filters');
    await page.getByRole('checkbox', { name: 'Beginner' }).click();
    await page.getByRole('radio', { name: '2 mi', exact: true }).click();
    await pressButton(page, 'Show matches');
  },
  async loading(page) {
    await suspendRequests(page, /api\/matches\?/);
    await signInAs(page, 'player');
  },
  async error(page) {
    await failRequests(page, /api\/matches\?/);
    await signInAs(page, 'player');
  },
  offline: openOfflineList,
  async offlineDetail(page) {
    await openOfflineList(page);
    await pressButton(page, /After-work Five-a-side/);
  },
  venueForm: openNewVenue,
  venuePin: placePin,
  async venuePinned(page) {
    await placePin(page);
    await pressButton(page, 'Use this spot');
  },
};
