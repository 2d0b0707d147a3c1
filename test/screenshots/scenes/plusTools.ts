import { openTab, pressButton, setNetworkConnected, signInAs, waitForText } from '../../e2e/steps';
import { failRequests, suspendRequests } from '../interception';

async function openTool(page, login, name) {
  await signInAs(page, login);
  await openTab(page, 'Profile');
  await pressButton(page, name);
}

async function openPastMatch(page) {
  await signInAs(page, 'plus');
  await openTab(page, 'My matches');
  await openTab(page, 'Past');
  await pressButton(page, /Millrace Fours/);
}

async function openCreateForm(page, login) {
  await signInAs(page, login);
  await pressButton(page, 'Create a match');
}

/** Edits the response, because a scene must not change the shared database. */
function overrideAttendance(page, marks) {
  return page.route(/\/api\/matches\/.*\/attendance/, async route => {
    const { items } = await (await route.fetch()).json();
    const markedItems = items.map((item, index) => ({
      ...item,
      attendance: marks[index] ?? 'unknown',
    }));
    await route.fulfill({ json: { items: markedItems } });
  });
}

export const scenes = {
  searches: page => openTool(page, 'plus', /Alerts/),
  searchesExpired: page => openTool(page, 'expired', /Alerts/),
  searchesFree: page => openTool(page, 'player', /Alerts/),
  favorites: page => openTool(page, 'plus', /Favorite venues/),
  favoritesExpired: page => openTool(page, 'expired', /Favorite venues/),
  templates: page => openTool(page, 'plus', /Templates/),
  templatesExpired: page => openTool(page, 'expired', /Templates/),
  insights: page => openTool(page, 'plus', /Insights/),
  pastMatch: openPastMatch,
  async attendance(page) {
    await overrideAttendance(page, ['present', 'present', 'absent', 'no_show']);
    await openPastMatch(page);
    await pressButton(page, /Attendance/);
  },
  async saveSearch(page) {
    await signInAs(page, 'plus');
    await pressButton(page, 'Save search');
    await page.getByRole('checkbox', { name: 'Saturday' }).click();
  },
  async series(page) {
    await openTool(page, 'plus', /Templates/);
    await pressButton(page, /Create match/);
    await page.getByLabel('Repeat weekly').last().click();
    await page.getByText('Saved as template').scrollIntoViewIfNeeded();
  },
  async seriesFree(page) {
    await openCreateForm(page, 'player');
    await page.getByText('Save as template').scrollIntoViewIfNeeded();
  },
  async templatePicker(page) {
    await openCreateForm(page, 'plus');
    await pressButton(page, 'Start from a template');
  },
  async venuePicker(page) {
    await openCreateForm(page, 'plus');
    await pressButton(page, /^Venue/);
  },
  async upsell(page) {
    await signInAs(page, 'player');
    await pressButton(page, /After-work Five-a-side/);
    await pressButton(page, /to favorites/);
  },
  async stateEmpty(page) {
    await page.route(/\/api\/templates/, route => route.fulfill({ json: { items: [] } }));
    await openTool(page, 'plus', /Templates/);
  },
  async stateLoading(page) {
    await suspendRequests(page, /\/api\/insights/);
    await openTool(page, 'plus', /Insights/);
  },
  async stateError(page) {
    await failRequests(page, /\/api\/favorite-venues/);
    await openTool(page, 'plus', /Favorite venues/);
    await waitForText(page, 'Retry');
  },
  async stateOffline(page) {
    await openTool(page, 'plus', /Alerts/);
    await waitForText(page, 'Alert on');
    await setNetworkConnected(page, false);
  },
};
