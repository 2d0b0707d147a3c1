import { openTab, pressButton, setNetworkConnected, signInAs, waitForText } from '../../e2e/steps';
import { failRequests, suspendRequests } from '../interception';

async function openSettings(page, login = 'plus') {
  await signInAs(page, login);
  await openTab(page, 'Profile');
  await pressButton(page, /^Settings/);
}

async function openQueue(page) {
  await signInAs(page, 'staff');
  await openTab(page, 'Profile');
  await pressButton(page, /^Reports/);
}

async function openDirectChat(page) {
  await signInAs(page, 'player');
  await openTab(page, 'Inbox');
  await page.getByRole('tab', { name: /^Direct/ }).click();
  await pressButton(page, /^Maya R\./);
}

async function openPlayer(page) {
  await openDirectChat(page);
  await pressButton(page, 'Chat options');
  await pressButton(page, 'View profile');
}

export const scenes = {
  settings: openSettings,

  async settingsEnd(page) {
    await openSettings(page);
    await page.getByText(/^Sidefoot \d/).scrollIntoViewIfNeeded();
  },

  async settingsOffline(page) {
    await openSettings(page);
    await waitForText(page, 'Match updates');
    await setNetworkConnected(page, false);
  },

  async blocked(page) {
    await openSettings(page);
    await pressButton(page, 'Blocked players');
  },

  async blockedEmpty(page) {
    await openSettings(page, 'player');
    await pressButton(page, 'Blocked players');
  },

  async deleteAccount(page) {
    await openSettings(page);
    await pressButton(page, 'Delete account');
  },

  async blockConfirmation(page) {
    await openPlayer(page);
    await pressButton(page, /^Block /);
  },

  async reportForm(page) {
    await openPlayer(page);
    await pressButton(page, 'Report player');
    await page.getByRole('radio', { name: /^Harassment/ }).click();
  },

  termsPage: page => page.goto('/api/terms'),
  privacyPage: page => page.goto('/api/privacy'),
  deletionPage: page => page.goto('/api/delete-account'),

  async messageActions(page) {
    await openDirectChat(page);
    await page
      .getByText(/^It’s full/)
      .last()
      .click({ delay: 800 });
  },

  queue: openQueue,

  async queueLoading(page) {
    await suspendRequests(page, /\/staff\//);
    await openQueue(page);
  },

  async queueError(page) {
    await failRequests(page, /\/staff\//);
    await openQueue(page);
  },

  async reviewPost(page) {
    await openQueue(page);
    await pressButton(page, /PRO TRIALS/);
  },

  async reviewMessage(page) {
    await openQueue(page);
    await pressButton(page, /Show up next week/);
  },

  async suspended(page) {
    await openQueue(page);
    await openTab(page, 'Suspended');
  },
};
