import { fireEvent, screen } from '@testing-library/react-native';

import {
  CITY_IDS,
  fillField,
  openScreen,
  pressButton,
  renderApp,
  server,
  setUpAppTests,
} from '../../../../test/app';

setUpAppTests();

async function openCreateForm(user, venueFields = {}) {
  const venue = await server.createTestVenue(venueFields);
  await renderApp({ user });
  openScreen('CreateMatch', { city: user.city, venue });
}

async function enableRepeat() {
  fireEvent(await screen.findByLabelText('Repeat weekly'), 'valueChange', true);
}

it('creates a weekly series from a template', async () => {
  const user = await server.createPaidTestUser();
  const template = await server.createTestTemplate(user.id, { weekday: 6, localTime: '10:00' });
  await renderApp({ user });
  openScreen('Templates');

  await pressButton('Create match');
  await enableRepeat();
  await pressButton('Decrease Number of weeks');
  await pressButton('Create 3 matches');

  await screen.findByText('Directions');
  expect((await server.sendRequest('GET /me/matches', { user })).body.items).toMatchObject(
    ['09', '16', '23'].map(day => ({
      startLocal: `2027-01-${day}T10:00`,
      templateId: template.id,
    })),
  );
});

it('shows the dates of a series before submitting', async () => {
  await openCreateForm(await server.createPaidTestUser());

  await enableRepeat();

  expect(await screen.findAllByText(/^Fri, Jan (15|22|29)$/)).toHaveLength(3);
});

it('asks before a template replaces typed input', async () => {
  const user = await server.createPaidTestUser();
  await server.createTestTemplate(user.id, { title: 'Sunday Sevens' });
  await openCreateForm(user);
  await fillField('Title', 'Typed Title');

  await pressButton('Start from a template');
  await pressButton('Sunday Sevens');
  await pressButton('Use template');

  expect(await screen.findByDisplayValue('Sunday Sevens')).toBeOnTheScreen();
});

it('saves the Create form as a template', async () => {
  const user = await server.createPaidTestUser();
  await openCreateForm(user);
  await fillField('Title', ' Friday  Fives ');

  await pressButton('Save as template');

  await screen.findByText('Saved as template');
  expect((await server.sendRequest('GET /templates', { user })).body.items).toMatchObject([
    { title: 'Friday Fives', weekday: 5, localTime: '19:00' },
  ]);
});

it('lists a new template after its form closes', async () => {
  await server.createTestVenue({ name: 'Harbor Field', cityId: CITY_IDS.newYork });
  await renderApp({ user: await server.createPaidTestUser({ cityId: CITY_IDS.newYork }) });
  openScreen('Templates');

  await pressButton('New template');
  await pressButton(/^Venue/);
  await pressButton('Harbor Field');
  await pressButton('Save as template');

  expect(await screen.findByRole('heading', { name: 'Friday Evening 5v5' })).toBeOnTheScreen();
});

it('returns to the filled-in form after a purchase from Repeat weekly', async () => {
  await openCreateForm(await server.createTestUser());
  await fillField('Title', 'Friday Fives');

  await pressButton('Repeat weekly');
  await pressButton(/^Subscribe/);

  await screen.findByLabelText('Repeat weekly');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Friday Fives');
});
