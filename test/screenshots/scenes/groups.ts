import {
  fillField,
  openTab,
  pressButton,
  setNetworkConnected,
  signInAs,
  waitForText,
} from '../../e2e/steps';
import { failRequests } from '../interception';

async function openGroupSearch(page, login = 'player') {
  await signInAs(page, login);
  await openTab(page, 'Inbox');
  await pressButton(page, 'Find or create a group');
}

async function openFeed(page, login = 'player') {
  await openGroupSearch(page, login);
  await pressButton(page, /^Eastside Pickup/);
}

export const scenes = {
  find: openGroupSearch,
  async findEmpty(page) {
    await openGroupSearch(page);
    await fillField(page, 'Search all groups by name', 'walking football');
  },
  async create(page) {
    await openGroupSearch(page);
    await pressButton(page, 'Create a group');
  },
  feed: openFeed,
  async feedError(page) {
    await failRequests(page, /\/posts$/);
    await openFeed(page);
  },
  async visitorOffline(page) {
    await openGroupSearch(page);
    await pressButton(page, /^Keepers Wanted/);
    await waitForText(page, 'Welcome!');
    await setNetworkConnected(page, false);
  },
  async post(page) {
    await openFeed(page);
    await pressButton(page, '3 comments');
  },
  async newPost(page) {
    await openFeed(page);
    await pressButton(page, 'Post to the group');
  },
  async members(page) {
    await openFeed(page, 'organizer');
    await pressButton(page, 'Group options');
    await pressButton(page, 'Members');
  },
};
