import { FlashList } from '@shopify/flash-list';
import { screen } from '@testing-library/react-native';

import { openScreen, pressButton, renderApp, server, setUpAppTests } from '../../../../test/app';

setUpAppTests();

it('lists a venue with its next match after a tap on its heart', async () => {
  const match = await server.createTestMatch({ capacity: 10 });
  await renderApp({ user: await server.createPaidTestUser() });
  openScreen('MatchDetail', { matchId: match.id });

  await pressButton('Add Test Park to favorites');
  await screen.findByRole('button', { name: 'Remove Test Park from favorites' });
  openScreen('Favorites');

  expect(await screen.findByText('9 spots')).toBeOnTheScreen();
});

it('lists a favorite before a more used venue in the Create form', async () => {
  const user = await server.createPaidTestUser();
  await server.createTestMatch();
  await server.addTestFavorite(user.id, (await server.createTestVenue({ name: 'Quiet Park' })).id);
  await renderApp({ user });
  openScreen('CreateMatch', { city: user.city });

  await pressButton(/^Venue/);

  await screen.findByRole('button', { name: 'Remove Quiet Park from favorites' });
  await screen.findAllByRole('button', { name: 'Add Test Park to favorites' });
  // FlashList renders its cells in recycling order, and positions them by their index in data.
  const venues = screen.UNSAFE_getAllByType(FlashList).at(-1).props.data;
  expect(venues[0].name).toBe('Quiet Park');
});

it('explains favorites to a free user who taps the heart', async () => {
  const match = await server.createTestMatch();
  await renderApp({ user: await server.createTestUser() });
  openScreen('MatchDetail', { matchId: match.id });

  await pressButton('Add Test Park to favorites');

  expect(await screen.findByText('Unlock favorites with Plus')).toBeOnTheScreen();
});
