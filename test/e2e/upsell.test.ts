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

async function leaveMatch(page) {
  await pressButton(page, 'Leave match');
  await pressButton(page, 'Leave');
}

async function consumeFreeJoins(page) {
  for (const remainingCount of [5, 4, 3, 2]) {
    await waitForText(page, `Uses 1 of your ${remainingCount} remaining joins`);
    await pressButton(page, 'Join match');
    await leaveMatch(page);
  }
  await waitForText(page, 'Uses your last free join');
  await pressButton(page, 'Join match');
  await pressButton(page, 'Use my last join');
  await leaveMatch(page);
}

it('goes from the sixth join through the upsell and a purchase to a successful join', async () => {
  const page = await openApp();
  await openAgeGate(page);
  await submitBirthDate(page, '1990-06-15');
  await fillField(page, 'Name', 'Frequent Player');
  await chooseCity(page, 'london', /England/);
  await pressButton(page, 'Find matches');
  await pressButton(page, /Cage Football/);
  await consumeFreeJoins(page);

  await pressButton(page, 'Join match');
  await waitForText(page, 'You’ve used all 5 free joins');
  await pressButton(page, 'Subscribe for $39.99 a year');
  await pressButton(page, 'Join match');
  await waitForText(page, 'You’re in');

  await page.reload();
  await openTab(page, 'Profile');
  await waitForText(page, 'Unlimited');
  expect(
    await page.evaluate(() => window.previewApp.services.api.request('GET', '/membership')),
  ).toMatchObject({ plan: 'paid', joinsUsed: 6 });
});
