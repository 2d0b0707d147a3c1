import { beforeEach, expect, it } from 'vitest';

import {
  addTestPlayers,
  context,
  createTestMatch,
  listTestNotifications,
  runDueJobs,
  setServerTime,
  setUpTestServer,
} from '../../../../test/server';
import { connectUser } from '../../../../test/server/TestSocket';
import { deleteMatch } from './deleteMatch';
import { editMatch } from './editMatch';
import { getMatchDetail } from './getMatchDetail';
import { sendMatchReminder } from './jobs';

setUpTestServer();

let match, player, waitlistedPlayer;
beforeEach(async () => {
  match = await createTestMatch({ startLocal: '2027-01-08T18:00', durationMin: 60, capacity: 2 });
  [player, waitlistedPlayer] = await addTestPlayers(match.id, 2);
});

function setVenueTime(time: string) {
  setServerTime(`2027-01-08T${time}-08:00`);
}

async function countRemindersAt(time: string, user = player) {
  setVenueTime(time);
  await runDueJobs();
  const notifications = await listTestNotifications(user.id);
  return notifications.filter(({ type }) => type === 'match_reminder').length;
}

it('reminds a confirmed player 2 hours before the start', async () => {
  expect(await countRemindersAt('15:59')).toBe(0);
  expect(await countRemindersAt('16:00')).toBe(1);
});

it('does not remind a waitlisted player', async () => {
  expect(await countRemindersAt('16:00', waitlistedPlayer)).toBe(0);
});

it('moves the reminder with the start', async () => {
  await editMatch(context, match.organizerId, match.id, { startLocal: '2027-01-08T21:00' });

  expect(await countRemindersAt('18:59')).toBe(0);
  expect(await countRemindersAt('19:00')).toBe(1);
});

it('sends no reminder after a cancellation', async () => {
  await deleteMatch(context, match.organizerId, match.id);

  expect(await countRemindersAt('16:00')).toBe(0);
});

it('sends no reminder when the job runs after the start', async () => {
  expect(await countRemindersAt('18:00')).toBe(0);
});

it('reminds once when the job runs twice', async () => {
  setVenueTime('16:00');
  await sendMatchReminder(context, { matchId: match.id, startUtc: match.startUtc });

  expect(await countRemindersAt('16:00')).toBe(1);
});

it('completes a match at its end although no job ran', async () => {
  setVenueTime('19:00');

  expect((await getMatchDetail(context, player.id, match.id)).status).toBe('completed');
});

it('publishes the completion to the roster', async () => {
  setVenueTime('19:00');
  const socket = await connectUser(player);

  await runDueJobs();

  const frame = await socket.waitForFrame(({ payload }) => payload?.status === 'completed');
  expect(frame).toMatchObject({ type: 'match.status', payload: { matchId: match.id } });
});
