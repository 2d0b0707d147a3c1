import { openTab, pressButton, setNetworkConnected, signInAs, waitForText } from '../../e2e/steps';
import { failRequests, suspendRequests } from '../interception';

async function openMyMatch(page, login, title: RegExp) {
  await signInAs(page, login);
  await openTab(page, 'My matches');
  await pressButton(page, title);
}

async function openRoster(page) {
  await openMyMatch(page, 'organizer', /Morning 5v5/);
  await page.getByRole('heading', { name: 'Requests' }).evaluate(node => node.scrollIntoView());
}

async function openNotifications(page) {
  await signInAs(page, 'player');
  await page.evaluate(() => window.previewApp.push.openNotification('/notifications'));
}

export const scenes = {
  roster: openRoster,
  async rosterOffline(page) {
    await openRoster(page);
    await setNetworkConnected(page, false);
  },
  async myMatches(page) {
    await signInAs(page, 'organizer');
    await openTab(page, 'My matches');
  },
  async menu(page) {
    await openMyMatch(page, 'organizer', /Morning 5v5/);
    await pressButton(page, 'More actions');
  },
  async removePlayer(page) {
    await openRoster(page);
    await page
      .getByRole('button', { name: /^Actions for/ })
      .first()
      .click();
    await pressButton(page, 'Remove from match');
    await waitForText(page, /takes the spot/);
  },
  async edit(page) {
    await openMyMatch(page, 'organizer', /Morning 5v5/);
    await pressButton(page, 'Edit match');
  },
  async playerProfile(page) {
    await openMyMatch(page, 'organizer', /Morning 5v5/);
    await pressButton(page, /^Maya R/);
  },
  async cancelled(page) {
    await openNotifications(page);
    await pressButton(page, /is cancelled/);
  },
  notifications: openNotifications,
  async notificationsEmpty(page) {
    const json = { items: [], nextCursor: null };
    await page.route(/api\/notifications\?/, route => route.fulfill({ json }));
    await openNotifications(page);
  },
  async notificationsLoading(page) {
    await suspendRequests(page, /api\/notifications\?/);
    await openNotifications(page);
  },
  async notificationsError(page) {
    await failRequests(page, /api\/notifications\?/);
    await openNotifications(page);
  },
  async publicPage(page) {
    await openMyMatch(page, 'player', /Rainy Day Indoor/);
    const { matchId } = await page.evaluate(
      () => window.previewApp.navigation.getCurrentRoute().params,
    );
    await page.goto(`/api/open/matches/${matchId}`);
  },
};
