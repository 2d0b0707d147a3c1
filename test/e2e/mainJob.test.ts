import { expect, it } from 'vitest';

import { setUpBrowser } from './setUpBrowser';
import {
  chooseCity,
  fillField,
  openAgeGate,
  openTab,
  pressButton,
  submitBirthDate,
  waitForText,
} from './steps';

const openApp = setUpBrowser();

async function signUp(page) {
  await openAgeGate(page);
  await submitBirthDate(page, '1990-06-15');
  await fillField(page, 'Name', 'New Player');
  await chooseCity(page, 'munchen', /Bavaria/);
  await pressButton(page, 'Find matches');
  await waitForText(page, 'Feierabendkick');
}

it('signs up, searches a city, opens a match and joins it', async () => {
  const page = await openApp();
  await signUp(page);

  await chooseCity(page, 'portland or', /^Portland Oregon/);
  await pressButton(page, /After-work Five-a-side/);
  await pressButton(page, 'Join match');
  await waitForText(page, 'You’re in');

  await page.reload();
  await openTab(page, 'My matches');
  expect(await page.getByRole('button', { name: /After-work Five-a-side/ }).innerText()).toContain(
    'Confirmed',
  );
});

it('creates a match at a new venue', async () => {
  const page = await openApp();
  await signUp(page);

  await pressButton(page, 'Create a match');
  await fillField(page, 'Title', 'Kick im Park');
  await pressButton(page, /^Venue/);
  await pressButton(page, 'Add a new venue');
  await fillField(page, 'Venue name', 'Hirschgarten');
  await fillField(page, 'Address', 'Hirschgarten 1');
  await pressButton(page, 'Use this venue');
  await pressButton(page, 'Create match');
  await waitForText(page, 'Directions');

  await page.reload();
  expect(await page.getByRole('button', { name: /Kick im Park/ }).innerText()).toContain(
    'Hirschgarten',
  );
});

it.each([
  { offset: 'UTC-10', timezoneId: 'Pacific/Honolulu' },
  { offset: 'UTC+13', timezoneId: 'Pacific/Tongatapu' },
])('stores a birth date unchanged from a device at $offset', async ({ timezoneId }) => {
  const page = await openApp({ timezoneId });
  await openAgeGate(page);

  await submitBirthDate(page, '1990-01-01');
  await waitForText(page, 'Set up your profile');

  expect(
    await page.evaluate(() => window.previewApp.services.api.request('GET', '/me')),
  ).toMatchObject({ birthDate: '1990-01-01' });
});
