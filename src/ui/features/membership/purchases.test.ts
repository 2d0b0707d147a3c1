import { NetworkError } from '@data/api/errors';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import {
  createTestDevice,
  openScreen,
  pressButton,
  renderApp,
  restartApp,
  server,
  setUpAppTests,
} from '../../../../test/app';

setUpAppTests();

async function openMembership(billingBehavior = {}) {
  const user = await server.createTestUser();
  const device = { ...createTestDevice(), errorReporter: { reportError: jest.fn() } };
  device.billing.setBehavior(billingBehavior);
  const { services } = await renderApp({ user, device });
  openScreen('Membership');
  await screen.findByText('Free plan');
  return { user, device, services };
}

function interceptTransactionRequests({ api }, createResponse) {
  const sendRequest = api.request.bind(api);
  return jest
    .spyOn(api, 'request')
    .mockImplementation((method, path, options) =>
      path === '/billing/transactions' ? createResponse() : sendRequest(method, path, options),
    );
}

it('shows the renewal date of the selected plan after a purchase', async () => {
  await openMembership();

  fireEvent.press(await screen.findByRole('radio', { name: /Monthly/ }));
  await pressButton('Subscribe for $4.99 a month');

  expect(await screen.findByText('Renews Sun, Feb 7 at 4:00 AM')).toBeOnTheScreen();
});

it('states the renewal price that the store returns', async () => {
  await openMembership({ products: [{ plan: 'monthly', price: 800, displayPrice: '¥800' }] });

  expect(await screen.findByText(/^Renews automatically at ¥800 a month/)).toBeOnTheScreen();
});

it('loads the prices on Retry after the store returned none', async () => {
  const { device } = await openMembership({ products: [] });
  await screen.findByText('The store’s prices couldn’t be loaded.');
  device.billing.setBehavior({ products: createTestDevice().billing.products });

  await pressButton('Retry');

  expect(await screen.findByText('$39.99')).toBeOnTheScreen();
});

it('opens the Terms page of the server', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  const { device } = await openMembership();
  await screen.findByText('$39.99');

  fireEvent.press(screen.getByRole('link', { name: 'Terms' }));

  expect(openUrl).toHaveBeenCalledWith(`${device.apiUrl}/terms`);
});

it('explains a purchase that fails at the store', async () => {
  await openMembership({ purchaseOutcome: 'failed' });

  await pressButton(/^Subscribe/);

  expect(await screen.findByText(/The store couldn’t complete the purchase/)).toBeOnTheScreen();
});

it('starts Plus when a pending purchase is approved', async () => {
  const { device } = await openMembership({ purchaseOutcome: 'pending' });
  await pressButton(/^Subscribe/);
  await screen.findByText(/waiting for approval/);

  await device.billing.approvePendingPurchase();

  expect(await screen.findByText('Yearly subscription')).toBeOnTheScreen();
});

it('leaves the transaction unfinished when the server is unreachable', async () => {
  const { device, services } = await openMembership();
  interceptTransactionRequests(services, () => Promise.reject(new NetworkError()));

  await pressButton(/^Subscribe/);

  expect(await screen.findByText(/Plus isn’t active yet/)).toBeOnTheScreen();
  expect(device.billing.unfinishedTransactionIds.size).toBe(1);
});

it("delivers the purchase at the next start when the app is killed before the server's response", async () => {
  const { user, device, services } = await openMembership();
  interceptTransactionRequests(services, () => new Promise(() => {}));
  await pressButton(/^Subscribe/);
  await waitFor(() => expect(device.billing.unfinishedTransactionIds.size).toBe(1));

  await restartApp(device);

  await waitFor(() => expect(device.billing.unfinishedTransactionIds.size).toBe(0));
  expect((await server.sendRequest('GET /membership', { user })).body.plan).toBe('paid');
});

it('restores a purchase that the server has not received', async () => {
  const { user, device } = await openMembership();
  await device.billing.purchase('yearly', user.id);

  await pressButton('Restore purchases');

  expect(await screen.findByText('Sidefoot Plus is restored')).toBeOnTheScreen();
  expect(await screen.findByText('Yearly subscription')).toBeOnTheScreen();
});

it('reports that Restore found nothing', async () => {
  await openMembership();
  await screen.findByText('$39.99');

  await pressButton('Restore purchases');

  expect(await screen.findByText(/No active subscription was found/)).toBeOnTheScreen();
});

it("reports that Restore found another account's subscription", async () => {
  const { device } = await openMembership();
  await device.billing.purchase('yearly', (await server.createTestUser()).id);

  await pressButton('Restore purchases');

  expect(await screen.findByText(/belongs to another Sidefoot account/)).toBeOnTheScreen();
});

it.each(['cancellation', 'expiry'])(
  "charges nothing when the store account has another account's subscription after its %s",
  async event => {
    const { device } = await openMembership();
    const owner = await server.createTestUser();
    await device.billing.purchase('monthly', owner.id);
    await server.sendStoreEvent(owner.id, event);
    const purchase = jest.spyOn(device.billing, 'purchase');

    await pressButton(/^Subscribe/);

    expect(await screen.findByText(/linked to another Sidefoot account/)).toBeOnTheScreen();
    expect(purchase).not.toHaveBeenCalled();
  },
);

it('delivers an earlier purchase instead of charging again', async () => {
  const { user, device } = await openMembership();
  await device.billing.purchase('monthly', user.id);

  await pressButton('Subscribe for $39.99 a year');

  expect(await screen.findByText('Monthly subscription')).toBeOnTheScreen();
});

it("subscribes again after the user's own subscription has expired", async () => {
  const { user, device } = await openMembership();
  await device.billing.purchase('monthly', user.id);
  await server.sendStoreEvent(user.id, 'expiry');

  await pressButton('Subscribe for $39.99 a year');

  expect(await screen.findByText('Yearly subscription')).toBeOnTheScreen();
});

it.each([
  { event: 'cancellation', expectedText: /^Ends Fri, Jan 7, 2028/ },
  { event: 'gracePeriod', expectedText: /Update your payment method by Sat, Jan 23/ },
])('shows the end of access after the store event $event', async ({ event, expectedText }) => {
  const user = await server.createPaidTestUser();
  await server.sendStoreEvent(user.id, event);
  await renderApp({ user });

  openScreen('Membership');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('offers neither Subscribe nor Restore where billing is unavailable', async () => {
  await openMembership({ isAvailable: false });

  expect(screen.getByText('Plus can’t be bought on Android yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Subscribe|Restore/ })).not.toBeOnTheScreen();
});

it('disables Subscribe while offline', async () => {
  const { device } = await openMembership();
  await screen.findByText('$39.99');

  act(() => device.networkMonitor.setConnected(false));

  expect(screen.getByRole('button', { name: /^Subscribe/ })).toBeDisabled();
});
