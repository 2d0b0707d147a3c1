import fc from 'fast-check';
import { expect, it } from 'vitest';

import {
  addTestPlayers,
  context,
  createPaidTestUser,
  createTestMatch,
  listTestNotifications,
  registerTestDevice,
  runDueJobs,
  sendRequest,
  setUpTestServer,
  createTestUser,
} from '../../../../test/server';
import { ApiError } from '../../http/ApiError';
import { editMatch } from './editMatch';
import { getMatchDetail } from './getMatchDetail';
import { joinMatch } from './joinMatch';
import { leaveMatch } from './leaveMatch';
import { confirmPlayer, reinstatePlayer, removePlayer } from './rosterActions';

setUpTestServer();

it('acceptance check 5: a waitlisted player is promoted and notified when a confirmed one leaves', async () => {
  const match = await createTestMatch({ capacity: 10 });
  const [leavingPlayer] = await addTestPlayers(match.id, 9);
  const user = await createTestUser();
  const device = await registerTestDevice(user.id, 'ios');
  const join = await sendRequest(`POST /matches/${match.id}/join`, { user });

  await sendRequest(`POST /matches/${match.id}/leave`, { user: leavingPlayer });
  await runDueJobs();

  expect(join.body.state).toBe('waitlisted');
  expect((await getMatchDetail(context, user.id, match.id)).viewerState).toBe('confirmed');
  expect(await listTestNotifications(user.id)).toMatchObject([{ type: 'player_promoted' }]);
  expect(context.pushSender.listMessages(device.token)).toMatchObject([
    { body: 'A spot opened up. You’re in!', path: `/matches/${match.id}` },
  ]);
});

const PLAYER_COUNT = 6;
const OPERATIONS = {
  join: ({ userId, matchId }) => joinMatch(context, userId, matchId),
  leave: ({ userId, matchId }) => leaveMatch(context, userId, matchId),
  confirm: request => confirmPlayer(context, request),
  remove: request => removePlayer(context, request),
  reinstate: request => reinstatePlayer(context, request),
  setCapacity: ({ organizerId, matchId, capacity }) =>
    editMatch(context, organizerId, matchId, { capacity }),
};
const operationArbitrary = fc.record({
  name: fc.constantFrom('join', 'confirm', ...Object.keys(OPERATIONS)),
  playerIndex: fc.nat(PLAYER_COUNT - 1),
  capacity: fc.integer({ min: 2, max: 4 }),
});

function listUserIds(match, state) {
  return match.roster.filter(entry => entry.state === state).map(entry => entry.userId);
}

function assertRosterInvariants(before, after) {
  const confirmedIds = listUserIds(after, 'confirmed');
  const waitlist = listUserIds(after, 'waitlisted');
  const previousWaitlist = listUserIds(before, 'waitlisted');
  const promotedIds = confirmedIds.filter(id => previousWaitlist.includes(id));
  const remainingIds = previousWaitlist.filter(
    id => promotedIds.includes(id) || waitlist.includes(id),
  );

  expect(after.confirmedCount).toBe(confirmedIds.length);
  expect(after.confirmedCount).toBeLessThanOrEqual(after.capacity);
  expect(waitlist.length > 0 && after.confirmedCount < after.capacity).toBe(false);
  // Promotions come from the head of the waitlist, and new entries go to its tail.
  expect([...promotedIds, ...waitlist].slice(0, remainingIds.length)).toEqual(remainingIds);
}

it('keeps the capacity, the free spots and the waitlist order consistent under random operations', async () => {
  const players = await Promise.all(
    Array.from({ length: PLAYER_COUNT }, () => createPaidTestUser()),
  );
  const operationsArbitrary = fc.array(operationArbitrary, { minLength: 20, maxLength: 30 });

  await fc.assert(
    fc.asyncProperty(fc.boolean(), operationsArbitrary, async (autoConfirm, operations) => {
      const { id: matchId, organizerId } = await createTestMatch({ capacity: 2, autoConfirm });
      for (const player of players) {
        await joinMatch(context, player.id, matchId);
      }
      let before = await getMatchDetail(context, organizerId, matchId);
      for (const { name, playerIndex, capacity } of operations) {
        const request = { organizerId, matchId, userId: players[playerIndex].id, capacity };
        await OPERATIONS[name](request).catch(error => expect(error).toBeInstanceOf(ApiError));
        const after = await getMatchDetail(context, organizerId, matchId);
        assertRosterInvariants(before, after);
        before = after;
      }
    }),
    { numRuns: 15 },
  );
}, 120_000);
