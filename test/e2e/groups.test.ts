import { expect, it } from 'vitest';

import { setUpBrowser } from './setUpBrowser';
import { fillField, openTab, pressButton, signInAs } from './steps';

const openApp = setUpBrowser();

it('scrolls a sent comment above the composer on a small screen', async () => {
  const page = await openApp();
  await page.setViewportSize({ width: 320, height: 568 });
  await signInAs(page, 'player');
  await openTab(page, 'Inbox');
  await pressButton(page, 'Find or create a group');
  await pressButton(page, /^Eastside Pickup/);
  await pressButton(page, '3 comments');
  await fillField(page, 'Write a comment', 'See you on Wednesday');

  await pressButton(page, 'Send');

  await page.getByRole('button', { name: '4 comments' }).waitFor();
  const comment = page.getByText('See you on Wednesday');
  const sendButtonBox = await page.getByRole('button', { name: 'Send' }).boundingBox();
  await expect
    .poll(async () => (await comment.boundingBox()).y, { timeout: 20_000 })
    .toBeLessThan(sendButtonBox.y);
});
