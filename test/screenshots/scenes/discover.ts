import {
  chooseCity,
  fillField,
  pressButton,
  setNetworkConnected,
  signInAs,
  waitForText,
} from '../../e2e/steps';
import { failRequests, suspendRequests } from '../interception';

export const scenes = {
  list: page => signInAs(page, 'player'),
  async citySearch(page) {
    await signInAs(page, 'player');
    await pressButton(page, /^City:/);
    await fillField(page, 'Search cities', 'portl');
  },
  async empty(page) {
    await signInAs(page, 'player');
    await chooseCity(page, 'carlton or', /^Carlton Oregon/);
  },
  async loading(page) {
    await suspendRequests(page, /api\/matches\?/);
    await signInAs(page, 'player');
  },
  async error(page) {
    await failRequests(page, /api\/matches\?/);
    await signInAs(page, 'player');
  },
  async offline(page) {
    await signInAs(page, 'player');
    await waitForText(page, 'After-work Five-a-side');
    await setNetworkConnected(page, false);
  },
};
