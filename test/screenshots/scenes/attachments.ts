import sharp from 'sharp';

import { fillField, openTab, pressButton, signInAs, waitForText } from '../../e2e/steps';
import { failRequests } from '../interception';

/** The pick stays pending until files are set on the returned chooser. */
async function openLibrary(page) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose from library');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  return fileChooser;
}

async function attachPhotoInChat(page) {
  await signInAs(page, 'player');
  await openTab(page, 'Inbox');
  await pressButton(page, /^Floodlight 7s,/);
  await fillField(page, 'Write a message', 'The pitch is dry');
  await pressButton(page, 'Attach');
  const buffer = await sharp({
    create: { width: 400, height: 300, channels: 3, background: 'green' },
  })
    .jpeg()
    .toBuffer();
  await (await openLibrary(page)).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

export const scenes = {
  async preparing(page) {
    await attachPhotoInChat(page);
    await waitForText(page, /^Ready$/);
    await pressButton(page, 'Attach');
    await openLibrary(page);
  },
  async failed(page) {
    await failRequests(page, /api\/media$/);
    await attachPhotoInChat(page);
  },
  async discard(page) {
    await attachPhotoInChat(page);
    await waitForText(page, /^Ready$/);
    await page.evaluate(() => window.previewApp.navigation.goBack());
  },
  async postPreparing(page) {
    await signInAs(page, 'player');
    await openTab(page, 'Inbox');
    await pressButton(page, 'Find or create a group');
    await pressButton(page, /^Eastside Pickup/);
    await pressButton(page, 'Post to the group');
    await openLibrary(page);
  },
  async profilePreparing(page) {
    await signInAs(page, 'player');
    await page.evaluate(() => window.previewApp.navigation.navigate('EditProfile'));
    await pressButton(page, 'Add a photo');
    await openLibrary(page);
  },
};
