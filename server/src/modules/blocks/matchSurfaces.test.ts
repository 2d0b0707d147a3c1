import { beforeEach, describe, expect, it } from 'vitest';

import {
  addTestPlayers,
  createTestBlock,
  createTestMatch,
  createTestUser,
  deleteAllMatches,
  joinTestMatch,
  sendRequest,
  setUpTestServer,
} from '../../../../test/server';
import { BLOCK_DIRECTIONS } from '../../../../test/server/blockDirections';
import { connectUser } from '../../../../test/server/TestSocket';

setUpTestServer();

let user, organizer, match;

beforeEach(async () => {
  await deleteAllMatches();
  user = await createTestUser();
  organizer = await createTestUser({ displayName: 'Organizer' });
  match = await createTestMatch({ organizerId: organizer.id });
});

function requestMatch() {
  return sendRequest(`GET /matches/${match.id}`, { user });
}

describe.each(BLOCK_DIRECTIONS)('when the user is $role', ({ createBlock }) => {
  it('omits the organizer’s match from Discover', async () => {
    await createBlock(user, organizer);

    expect((await sendRequest(`GET /matches?cityId=${user.cityId}`, { user })).body.items).toEqual(
      [],
    );
  });

  it('returns 404 for the match of a shared link', async () => {
    await createBlock(user, organizer);

    expect((await requestMatch()).status).toBe(404);
  });

  it('refuses a join', async () => {
    await createBlock(user, organizer);

    expect((await sendRequest(`POST /matches/${match.id}/join`, { user })).status).toBe(404);
  });

  it('keeps an existing participation', async () => {
    await joinTestMatch(user.id, match.id);

    await createBlock(user, organizer);

    expect((await requestMatch()).body.viewerState).toBe('confirmed');
  });

  it('sends no roster change to a subscription that predates the block', async () => {
    const organizerSocket = await connectUser(organizer);
    const socket = await connectUser(user);
    await socket.sendRequest('topic.subscribe', { type: 'match', id: match.id });
    await createBlock(user, organizer);

    const [player] = await addTestPlayers(match.id, 1);

    await organizerSocket.waitForFrame(frame => frame.payload?.userId === player.id);
    await socket.sendRequest('session.ping');
    expect(JSON.stringify(socket.frames)).not.toContain(player.id);
  });
});

it('shows the blocker as an anonymous player on the blocked user’s roster', async () => {
  await joinTestMatch(user.id, match.id);

  await createTestBlock(organizer.id, user.id);

  expect((await requestMatch()).body.roster[0]).toMatchObject({
    displayName: 'Player',
    visibility: 'anonymous',
  });
});

it('labels the blocked user on the blocker’s roster', async () => {
  await joinTestMatch(user.id, match.id);

  await createTestBlock(user.id, organizer.id);

  expect((await requestMatch()).body.roster[0]).toMatchObject({
    displayName: 'Organizer',
    visibility: 'blocked',
  });
});
