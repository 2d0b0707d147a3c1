import { act, screen } from '@testing-library/react-native';

import {
  createTestDevice,
  fillField,
  pressButton,
  renderApp,
  restartApp,
  server,
  setUpAppTests,
} from '../../../../test/app';

setUpAppTests();
afterEach(() => fetchSpy?.mockRestore());

const realFetch = fetch;
let fetchSpy;

async function openCityPicker(device = createTestDevice()) {
  await renderApp({ user: await server.createTestUser(), device });
  await pressButton(/^City:/);
  return device;
}

async function chooseMunichAndRestart() {
  const device = await openCityPicker();
  await fillField('Search cities', 'munich');
  await pressButton(/Bavaria/);
  await restartApp(device);
}

it('keeps the chosen city after a restart', async () => {
  await chooseMunichAndRestart();

  expect(await screen.findByLabelText('City: Munich, Bavaria')).toBeOnTheScreen();
});

it('lists the profile city and the recent cities after a restart', async () => {
  await chooseMunichAndRestart();

  await pressButton(/^City:/);

  expect(await screen.findByText('Bavaria, Germany')).toBeOnTheScreen();
  expect(screen.getByText('Oregon, United States')).toBeOnTheScreen();
});

/** Returns a function that delivers the response to the search for `text`. */
function delaySearch(text: string) {
  let resolveResponse;
  let response;
  fetchSpy = jest.spyOn(globalThis, 'fetch').mockImplementation((url, init) => {
    if (!String(url).endsWith(`q=${text}`)) {
      return realFetch(url, init);
    }
    response = realFetch(url, init);
    return new Promise(resolve => (resolveResponse = resolve));
  });
  return () =>
    act(async () => {
      const copy = (await response).clone();
      resolveResponse(response);
      await copy.text();
    });
}

it('keeps the results on screen while the next ones load', async () => {
  await openCityPicker();
  const deliverResponse = delaySearch('london');
  await fillField('Search cities', 'sydney');
  await screen.findByText(/Australia/);

  await fillField('Search cities', 'london');

  expect(screen.getByText(/Australia/)).toBeOnTheScreen();
  await deliverResponse();
});

it('ignores a slow response to an earlier text', async () => {
  await openCityPicker();
  const deliverResponse = delaySearch('london');
  await fillField('Search cities', 'london');
  await fillField('Search cities', 'sydney');
  await screen.findByText(/Australia/);

  await deliverResponse();

  expect(screen.getByText(/Australia/)).toBeOnTheScreen();
  expect(screen.queryByText(/England/)).toBeNull();
});

it('selects the nearest city after a tap on the location row', async () => {
  const device = await openCityPicker();
  expect(device.permissions.requestedNames).toEqual([]);

  await pressButton('Use my approximate location');

  expect(await screen.findByLabelText('City: Salem, Oregon')).toBeOnTheScreen();
});

it('sends the position rounded to two decimals', async () => {
  const device = await openCityPicker();
  device.deviceLocation.position = { lat: 44.938461, lon: -123.030403 };
  fetchSpy = jest.spyOn(globalThis, 'fetch');

  await pressButton('Use my approximate location');
  await screen.findByLabelText('City: Salem, Oregon');

  expect(fetchSpy).toHaveBeenCalledWith(
    expect.stringMatching(/cities\/nearest$/),
    expect.objectContaining({ body: '{"lat":44.94,"lon":-123.03}' }),
  );
});

it.each([
  ['denied', undefined, /your location stays private/],
  ['blocked', undefined, /Allow it in Settings/],
  ['granted', 'servicesOff', /location services are off/],
  ['granted', 'timeout', /took too long/],
] as const)(
  'explains permission %s with failure %s, and keeps the search usable',
  async (promptAnswer, failure, expectedMessage) => {
    const device = await openCityPicker();
    device.permissions.promptAnswer = promptAnswer;
    device.deviceLocation.failure = failure;

    await pressButton('Use my approximate location');
    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();

    await fillField('Search cities', 'sydney');
    expect(await screen.findByText(/Australia/)).toBeOnTheScreen();
  },
);
