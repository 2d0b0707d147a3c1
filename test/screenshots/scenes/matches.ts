import { openTab, pressButton, signInAs } from '../../e2e/steps';

async function openCreateForm(page) {
  await signInAs(page, 'player');
  await pressButton(page, 'Create a match');
}

async function openMyMatches(page) {
  await signInAs(page, 'player');
  await openTab(page, 'My matches');
}

export const scenes = {
  async detail(page) {
    await signInAs(page, 'player');
    await pressButton(page, /After-work Five-a-side/);
  },
  async leaveWaitlist(page) {
    await openMyMatches(page);
    await pressButton(page, /Full Field 11s/);
    await pressButton(page, 'Leave the waitlist');
  },
  mine: openMyMatches,
  async create(page) {
    await openCreateForm(page);
    await pressButton(page, /^Venue/);
    await pressButton(page, /^Fernhollow/);
  },
  async venuePicker(page) {
    await openCreateForm(page);
    await pressButton(page, /^Venue/);
  },
  async newVenue(page) {
    await openCreateForm(page);
    await pressButton(page, /^Venue/);
    await pressButton(page, 'Add a new venue');
  },
};
