import { describe, expect, it } from 'vitest';

import {
  addTestPlayers,
  context,
  createTestBlock,
  createTestMatch,
  listTestNotifications,
  sendRequest,
  setUpTestServer,
} from '../../../../test/server';
import { getMembership } from '../membership/service';
import { getMatchDetail } from './getMatchDetail';
import { joinMatch } from './joinMatch';
import { confirmPlayer, handOverMatch, reinstatePlayer, removePlayer } from './rosterActions';

setUpTestServer();

/** Returns one roster action request for each player, in the order in which they joined. */
async function createRoster(playerCount, fields = {}) {
  const { id: matchId, organizerId } = await createTestMatch(fields);
  const players = await addTestPlayers(matchId, playerCount);
  return players.map(player => ({ organizerId, matchId, userId: player.id }));
}

async function getState({ userId, matchId }) {
  return (await getMatchDetail(context, userId, matchId)).viewerState;
}

it.each([
  'PATCH /matches/:id',
  'DELETE /matches/:id',
  'DELETE /matches/:id/roster/:userId',
  'POST /matches/:id/roster/:userId/confirm',
  'POST /matches/:id/roster/:userId/reinstate',
  'POST /matches/:id/roster/:userId/hand-over',
])('rejects %s from a player with 403 not_organizer', async route => {
  const [{ matchId, userId }] = await createRoster(1);

  const response = await sendRequest(route.replace(':id', matchId).replace(':userId', userId), {
    user: { id: userId },
    body: {},
  });

  expect(response).toMatchObject({ status: 403, body: { error: { code: 'not_organizer' } } });
});

it('notifies the organizer of a request', async () => {
  const [{ organizerId }] = await createRoster(1, { autoConfirm: false });

  expect(await listTestNotifications(organizerId)).toMatchObject([
    { body: 'Test Player asked to join.' },
  ]);
});

it('waitlists the second of two confirmed requests when one spot is free', async () => {
  const [first, second] = await createRoster(2, { autoConfirm: false, capacity: 2 });

  await confirmPlayer(context, first);
  await confirmPlayer(context, second);

  expect([await getState(first), await getState(second)]).toEqual(['confirmed', 'waitlisted']);
});

it('notifies once when a request is confirmed twice in parallel', async () => {
  const [request] = await createRoster(1, { autoConfirm: false });

  await Promise.all([confirmPlayer(context, request), confirmPlayer(context, request)]);

  expect(await listTestNotifications(request.userId)).toMatchObject([{ type: 'player_confirmed' }]);
});

it('rejects a join after the request was declined', async () => {
  const [request] = await createRoster(1, { autoConfirm: false });

  await removePlayer(context, request);

  await expect(joinMatch(context, request.userId, request.matchId)).rejects.toMatchObject({
    code: 'removed_from_match',
  });
});

it('rejects removing the organizer', async () => {
  const [request] = await createRoster(1);

  await expect(
    removePlayer(context, { ...request, userId: request.organizerId }),
  ).rejects.toMatchObject({ code: 'organizer_cannot_leave' });
});

it('reinstates a removed player without consuming a join', async () => {
  const [request] = await createRoster(1);
  await removePlayer(context, request);

  await reinstatePlayer(context, request);

  expect(await getState(request)).toBe('confirmed');
  expect(await getMembership(context, request.userId)).toMatchObject({ joinsUsed: 1 });
});

it('hands the match over without consuming a creation', async () => {
  const [request] = await createRoster(1);

  const match = await handOverMatch(context, request);

  expect(match).toMatchObject({ organizerId: request.userId, viewerState: 'confirmed' });
  expect(await getMembership(context, request.userId)).toMatchObject({ createsUsed: 0 });
});

it('rejects a handover to a waitlisted player', async () => {
  const [, waitlisted] = await createRoster(2, { capacity: 2 });

  await expect(handOverMatch(context, waitlisted)).rejects.toMatchObject({
    code: 'participation_state_conflict',
  });
});

describe('after a player blocks the organizer', () => {
  async function createBlockedRoster() {
    const [request] = await createRoster(1);
    await createTestBlock(request.userId, request.organizerId);
    return request;
  }

  it('shows the organizer an anonymous entry', async () => {
    const { organizerId, matchId, userId } = await createBlockedRoster();

    const { roster } = await getMatchDetail(context, organizerId, matchId);

    expect(roster[1]).toMatchObject({
      visibility: 'anonymous',
      displayName: 'Player',
      position: null,
    });
    expect(JSON.stringify(roster)).not.toContain(userId);
  });

  it('shows the player a blocked entry', async () => {
    const { organizerId, matchId, userId } = await createBlockedRoster();

    const { roster } = await getMatchDetail(context, userId, matchId);

    expect(roster[0]).toMatchObject({ userId: organizerId, visibility: 'blocked' });
  });

  it('lets the organizer remove the anonymous entry, and notifies the player', async () => {
    const request = await createBlockedRoster();
    const { roster } = await getMatchDetail(context, request.organizerId, request.matchId);

    await removePlayer(context, { ...request, userId: roster[1].userId });

    expect(await listTestNotifications(request.userId)).toMatchObject([{ type: 'player_removed' }]);
  });

  it('rejects reinstating the player', async () => {
    const request = await createBlockedRoster();
    await removePlayer(context, request);

    await expect(reinstatePlayer(context, request)).rejects.toMatchObject({
      code: 'player_unavailable',
    });
  });
});
