import { openTab, pressButton, setNetworkConnected, signInAs, waitForText } from '../../e2e/steps';
import { failRequests, suspendRequests } from '../interception';

const MEMBERSHIP_URL = /\/api\/membership/;

async function openMembership(page, login = 'player', billingBehavior = {}) {
  await signInAs(page, login);
  await page.evaluate(behavior => window.previewApp.billing.setBehavior(behavior), billingBehavior);
  await openTab(page, 'Profile');
  await pressButton(page, /Membership/);
}

/** Edits the response, because a scene must not change the shared database. */
function overrideMembership(page, overrides) {
  return page.route(MEMBERSHIP_URL, async route =>
    route.fulfill({ json: { ...(await (await route.fetch()).json()), ...overrides } }),
  );
}

async function pressJoin(page, login) {
  await signInAs(page, login);
  await pressButton(page, /After-work Five-a-side/);
  await pressButton(page, 'Join match');
}

export const scenes = {
  free: page => openMembership(page),
  plus: page => openMembership(page, 'plus'),
  android: page => openMembership(page, 'player', { isAvailable: false }),
  pricesError: page => openMembership(page, 'player', { products: [] }),
  async profile(page) {
    await signInAs(page, 'organizer');
    await openTab(page, 'Profile');
  },
  async pending(page) {
    await openMembership(page, 'player', { purchaseOutcome: 'pending' });
    await pressButton(page, /^Subscribe/);
    await page.getByRole('link', { name: 'Terms' }).scrollIntoViewIfNeeded();
  },
  async linkedToOtherAccount(page) {
    await openMembership(page);
    await waitForText(page, '$39.99');
    const error = { code: 'purchase_linked_to_other_account', message: '', userMessage: '' };
    await page.route(/\/api\/billing\/transactions/, route =>
      route.fulfill({ status: 409, json: { error } }),
    );
    await page.evaluate(() => window.previewApp.billing.purchase('yearly', crypto.randomUUID()));
    await pressButton(page, /^Subscribe/);
  },
  async gracePeriod(page) {
    await overrideMembership(page, {
      subscription: { billingPeriod: 'monthly', renewalStatus: 'grace_period' },
    });
    await openMembership(page, 'plus');
  },
  async lastJoin(page) {
    await overrideMembership(page, { joinsUsed: 4 });
    await pressJoin(page, 'player');
  },
  async joinLimit(page) {
    await pressJoin(page, 'atLimit');
    await waitForText(page, 'You’ve used all 5 free joins');
  },
  async createLimit(page) {
    await signInAs(page, 'atLimit');
    await pressButton(page, 'Create a match');
  },
  async loading(page) {
    await suspendRequests(page, MEMBERSHIP_URL);
    await openMembership(page);
  },
  async error(page) {
    await failRequests(page, MEMBERSHIP_URL);
    await openMembership(page);
  },
  async offline(page) {
    await openMembership(page);
    await waitForText(page, '$39.99');
    await setNetworkConnected(page, false);
  },
};
