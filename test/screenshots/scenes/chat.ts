import {
  fillField,
  openTab,
  pressButton,
  setNetworkConnected,
  signInAs,
  waitForText,
} from '../../e2e/steps';
import { failRequests, suspendRequests } from '../interception';

async function openInbox(page, login = 'player') {
  await signInAs(page, login);
  await openTab(page, 'Inbox');
}

async function openMatchChat(page) {
  await openInbox(page);
  await pressButton(page, /^Floodlight 7s,/);
}

export const scenes = {
  inbox: openInbox,
  async inboxEmpty(page) {
    await openInbox(page, 'atLimit');
    await openTab(page, 'Direct');
  },
  async inboxError(page) {
    await failRequests(page, /api\/conversations\?/);
    await openInbox(page);
  },
  conversation: openMatchChat,
  async conversationLoading(page) {
    await suspendRequests(page, /\/messages\?/);
    await openMatchChat(page);
  },
  async directOffline(page) {
    await openInbox(page);
    await openTab(page, 'Direct');
    await pressButton(page, /^Maya R/);
    await waitForText(page, 'Any room');
    await setNetworkConnected(page, false);
  },
  async messageActions(page) {
    await openMatchChat(page);
    await page.getByRole('button', { name: 'Bringing the bibs' }).click({ delay: 800 });
  },
  async replyWithUpload(page) {
    await scenes.messageActions(page);
    await pressButton(page, 'Reply');
    await fillField(page, 'Write a message', 'See you all there');
    await pressButton(page, 'Attach');
    const fileChooser = page.waitForEvent('filechooser');
    await pressButton(page, 'Choose a PDF');
    await (
      await fileChooser
    ).setFiles({
      name: 'Team sheet.pdf',
      mimeType: 'application/pdf',
      buffer: Buffer.from('%PDF-1.4\n'),
    });
  },
  async links(page) {
    await page.route(/\/messages\?/, async route => {
      const json = await (await route.fetch()).json();
      json.items[0].body =
        'Parking: https://maps.example.com/place/Alder+Creek+Turf/@45.52,-122.67';
      json.items[2].body = 'House rules are at www.example.com/rules.';
      await route.fulfill({ json });
    });
    await openMatchChat(page);
  },
  async notSent(page) {
    await openMatchChat(page);
    await page.evaluate(() => {
      const { realtime } = window.previewApp.services;
      realtime.sendRequest = () => Promise.reject(new Error('Injected failure'));
    });
    await fillField(page, 'Write a message', 'Running ten minutes late, start without me');
    await pressButton(page, 'Send');
    await waitForText(page, 'Not sent');
  },
  async inboxNotSent(page) {
    await scenes.notSent(page);
    await page.getByLabel(/back/i).last().click();
    await waitForText(page, 'Not sent: Running');
  },
  async inboxManyUnread(page) {
    await page.route(/unread-counts/, route =>
      route.fulfill({ json: { direct: 12, match: 100, group: 3 } }),
    );
    await openInbox(page);
  },
  async discardConfirmation(page) {
    await scenes.notSent(page);
    await pressButton(page, 'Discard');
  },
  async photoViewer(page) {
    await openMatchChat(page);
    await pressButton(page, 'Open photo 1 of 1');
  },
};
