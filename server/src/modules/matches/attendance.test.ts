import { expect, it } from 'vitest';

import {
  addTestPlayers,
  context,
  createPaidTestUser,
  createTestBlock,
  createTestMatch,
  markTestAttendance,
  sendRequest,
  setUpTestServer,
} from '../../../../test/server';
import { getAttendance, markAttendance } from './attendance';

setUpTestServer();

async function createStartedMatch() {
  const organizer = await createPaidTestUser();
  const match = await createTestMatch({ organizerId: organizer.id, capacity: 2 });
  const [player, waitlistedPlayer] = await addTestPlayers(match.id, 2);
  context.clock.setTime(match.startUtc);
  return { organizer, match, player, waitlistedPlayer };
}

it('lists the confirmed players with their marks from the start time on', async () => {
  const { organizer, match, player } = await createStartedMatch();

  await markTestAttendance(match, player.id, 'no_show');

  const { body } = await sendRequest(`GET /matches/${match.id}/attendance`, { user: organizer });
  expect(body.items).toMatchObject([
    { userId: organizer.id, attendance: 'unknown' },
    { userId: player.id, attendance: 'no_show' },
  ]);
});

it('rejects a mark one second before the start', async () => {
  const { match, player } = await createStartedMatch();
  context.clock.advanceTime({ seconds: -1 });

  await expect(markTestAttendance(match, player.id, 'present')).rejects.toMatchObject({
    code: 'match_not_started',
  });
});

it('rejects a paid user who is not the organizer', async () => {
  const { match } = await createStartedMatch();
  const user = await createPaidTestUser();

  await expect(getAttendance(context, user.id, match.id)).rejects.toMatchObject({
    code: 'not_organizer',
  });
});

it('applies no change when one names a waitlisted player', async () => {
  const { organizer, match, player, waitlistedPlayer } = await createStartedMatch();
  const changes = [player, waitlistedPlayer].map(({ id }) => ({
    userId: id,
    attendance: 'present',
  }));

  await expect(markAttendance(context, organizer.id, match.id, changes)).rejects.toMatchObject({
    code: 'participation_state_conflict',
  });

  const { items } = await getAttendance(context, organizer.id, match.id);
  expect(items.map(entry => entry.attendance)).toEqual(['unknown', 'unknown']);
});

it('marks a player who blocked the organizer without identifying them', async () => {
  const { organizer, match, player } = await createStartedMatch();
  await createTestBlock(player.id, organizer.id);
  const { items } = await getAttendance(context, organizer.id, match.id);

  const list = await markTestAttendance(match, items[1].userId, 'present');

  expect(list.items[1]).toMatchObject({ displayName: 'Player', attendance: 'present' });
  expect(JSON.stringify(list)).not.toContain(player.id);
});

it('omits marks from the public roster', async () => {
  const { match, player, waitlistedPlayer } = await createStartedMatch();
  await markTestAttendance(match, player.id, 'no_show');

  const { body } = await sendRequest(`GET /matches/${match.id}`, { user: waitlistedPlayer });

  expect(body.roster[1]).not.toHaveProperty('attendance');
});
