import { expect, it } from 'vitest';

import { setUpBrowser } from './setUpBrowser';
import { chooseCity, fillField, openTab, pressButton, submitBirthDate, waitForText } from './steps';

const openApp = setUpBrowser();

it.each(['Apple', 'Google'])('signs up with %s, then signs in on another device', async name => {
  const firstPage = await openApp();
  await pressButton(firstPage, `Continue with ${name}`);
  await submitBirthDate(firstPage, '1990-06-15');
  await fillField(firstPage, 'Name', `${name} Player`);
  await chooseCity(firstPage, 'munchen', /Bavaria/);
  await pressButton(firstPage, 'Find matches');
  await waitForText(firstPage, 'Feierabendkick');

  const secondPage = await openApp();
  await pressButton(secondPage, `Continue with ${name}`);
  await openTab(secondPage, 'Profile');

  expect(await secondPage.getByText(/ Player$/).textContent()).toBe(`${name} Player`);
});
