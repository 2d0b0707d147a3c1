import sharp from 'sharp';
import { expect, it } from 'vitest';

import { setUpBrowser } from './setUpBrowser';
import { fillField, openTab, pressButton, signInAs, waitForText } from './steps';

const openApp = setUpBrowser();

async function openDirectChat(login, peerName: RegExp) {
  const page = await openApp();
  await signInAs(page, login);
  await openTab(page, 'Inbox');
  await openTab(page, 'Direct');
  await pressButton(page, peerName);
  await waitForText(page, 'Any room');
  return page;
}

it('shows a photo message on the other device while its conversation is open', async () => {
  const senderPage = await openDirectChat('player', /^Maya R/);
  const recipientPage = await openDirectChat('organizer', /^Jordan M/);
  const buffer = await sharp({
    create: { width: 1280, height: 960, channels: 3, background: 'green' },
  })
    .jpeg()
    .toBuffer();

  const fileChooser = senderPage.waitForEvent('filechooser');
  await pressButton(senderPage, 'Camera');
  await (await fileChooser).setFiles({ name: 'pitch.jpg', mimeType: 'image/jpeg', buffer });
  await fillField(senderPage, 'Write a message', 'The pitch is dry');
  await pressButton(senderPage, 'Send');

  await waitForText(recipientPage, 'The pitch is dry');
  const thumbnail = recipientPage.getByRole('button', { name: 'Open photo' }).locator('img');
  await expect
    .poll(() => thumbnail.evaluate(image => image.naturalWidth), { timeout: 20_000 })
    .toBe(640);
});

it('keeps the visible messages in position when an older page loads', async () => {
  const page = await openDirectChat('plus', /^Maya R/);
  await page.evaluate(async () => {
    const { navigation, services } = window.previewApp;
    for (let index = 1; index <= 60; index++) {
      await services.realtime.sendRequest('message.send', {
        ...navigation.getCurrentRoute().params,
        clientMessageId: crypto.randomUUID(),
        body: `Message ${index}`,
      });
    }
  });
  const secondPage = await openApp();
  await signInAs(secondPage, 'plus');
  await openTab(secondPage, 'Inbox');
  await openTab(secondPage, 'Direct');
  const olderPageRoute = new Promise(resolve => secondPage.route(/messages\?cursor/, resolve));
  await pressButton(secondPage, /^Maya R/);
  await secondPage.getByRole('button', { name: 'Message 60', exact: true }).hover();
  await secondPage.waitForTimeout(1000);
  await secondPage.mouse.wheel(0, -10_000);
  const oldestMessage = secondPage.getByText('Message 22', { exact: true });
  await secondPage.waitForTimeout(1000);
  const positionBefore = await oldestMessage.boundingBox();

  await (await olderPageRoute).continue();
  await waitForText(secondPage, 'Message 20');

  await expect
    .poll(async () => (await oldestMessage.boundingBox()).y, { timeout: 10_000 })
    .toBeCloseTo(positionBefore.y, -1);
});
