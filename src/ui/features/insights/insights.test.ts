import { screen } from '@testing-library/react-native';

import { openScreen, renderApp, server, setUpAppTests } from '../../../../test/app';

setUpAppTests();

async function openInsightsAfterOneMatch() {
  const user = await server.createPaidTestUser();
  const match = await server.createTestMatch({ organizerId: user.id });
  await server.setServerTime('2027-02-10T12:00:00Z');
  await server.markTestAttendance(match, user.id, 'present');
  await renderApp({ user });
  openScreen('Insights');
}

it('summarizes the chart for screen readers', async () => {
  await openInsightsAfterOneMatch();

  expect(
    await screen.findByLabelText(/December: 0, January: 1, February: 0 so far\.$/),
  ).toBeOnTheScreen();
});

it('shows the attendance rate as a percentage', async () => {
  await openInsightsAfterOneMatch();

  expect(await screen.findByText('100%')).toBeOnTheScreen();
});

it('shows an empty state before the first match', async () => {
  await renderApp({ user: await server.createPaidTestUser() });

  openScreen('Insights');

  expect(await screen.findByText('No matches played yet')).toBeOnTheScreen();
});
