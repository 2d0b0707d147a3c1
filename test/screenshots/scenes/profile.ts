import { openTab, pressButton, signInAs } from '../../e2e/steps';

async function openProfile(page) {
  await signInAs(page, 'player');
  await openTab(page, 'Profile');
}

export const scenes = {
  overview: openProfile,
  async edit(page) {
    await openProfile(page);
    await pressButton(page, 'Edit profile');
  },
};
