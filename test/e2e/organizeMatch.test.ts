import { expect, it } from 'vitest';

import { setUpBrowser } from './setUpBrowser';
import { fillField, openTab, pressButton, signInAs } from './steps';

const openApp = setUpBrowser();
const POLL_OPTIONS = { timeout: 20_000 };

async function openOwnMatch() {
  const page = await openApp();
  await signInAs(page, 'organizer');
  await openTab(page, 'My matches');
  await pressButton(page, /Morning 5v5/);
  return page;
}

it('scrolls to the first error after a failed submit', async () => {
  const page = await openOwnMatch();
  await page.setViewportSize({ width: 320, height: 568 });
  await pressButton(page, 'Edit match');
  await pressButton(page, /^Decrease Players/);
  await fillField(page, 'Fee note (optional)', '$5');

  await pressButton(page, 'Save changes');

  const error = page.getByText(/players are already confirmed/);
  await expect.poll(async () => (await error.boundingBox()).y, POLL_OPTIONS).toBeGreaterThan(100);
});

it('pushes a join request to the open app of the organizer', async () => {
  const organizerPage = await openApp();
  await signInAs(organizerPage, 'organizer');
  await organizerPage.evaluate(() => window.previewApp.navigation.navigate('Notifications'));
  await Promise.all([
    organizerPage.waitForResponse(/me\/device$/),
    pressButton(organizerPage, 'Turn on'),
  ]);

  const playerPage = await openApp();
  await signInAs(playerPage, 'player');
  await pressButton(playerPage, /Morning 5v5/);
  await pressButton(playerPage, 'Ask to join');

  await expect
    .poll(() => organizerPage.evaluate(() => window.previewApp.push.shownMessages), POLL_OPTIONS)
    .toContainEqual(expect.objectContaining({ body: 'Jordan M. asked to join.' }));
});
