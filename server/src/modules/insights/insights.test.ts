import { expect, it } from 'vitest';

import {
  context,
  createPaidTestUser,
  createTestMatch,
  joinTestMatch,
  markTestAttendance,
  setUpTestServer,
} from '../../../../test/server';
import { deleteMatch } from '../matches/deleteMatch';
import { leaveMatch } from '../matches/leaveMatch';
import { updateProfile } from '../users/service';
import { getInsights } from './service';

setUpTestServer();

async function joinNewMatch(user, fields = {}) {
  const match = await createTestMatch({ organizerId: (await createPaidTestUser()).id, ...fields });
  await joinTestMatch(user.id, match.id);
  return match;
}

it('counts a match in the month of its venue, and fills empty months', async () => {
  const user = await createPaidTestUser();
  await joinNewMatch(user, { startLocal: '2027-01-31T20:00' });
  context.clock.setTime('2027-03-31T12:00:00Z');

  expect((await getInsights(context, user.id)).months).toEqual([
    { month: '2026-10', matchCount: 0 },
    { month: '2026-11', matchCount: 0 },
    { month: '2026-12', matchCount: 0 },
    { month: '2027-01', matchCount: 1 },
    { month: '2027-02', matchCount: 0 },
    { month: '2027-03', matchCount: 0 },
  ]);
});

it('omits cancelled, left, unconfirmed and unfinished matches', async () => {
  const user = await createPaidTestUser();
  const cancelledMatch = await joinNewMatch(user);
  await deleteMatch(context, cancelledMatch.organizerId, cancelledMatch.id);
  await leaveMatch(context, user.id, (await joinNewMatch(user)).id);
  await joinNewMatch(user, { autoConfirm: false });
  context.clock.setTime((await joinNewMatch(user, { startLocal: '2027-01-20T10:00' })).startUtc);

  expect((await getInsights(context, user.id)).months.at(-1).matchCount).toBe(0);
});

it.each([
  { marks: ['unknown'], attendanceRate: null, matchCount: 1 },
  {
    marks: ['present', 'present', 'absent', 'no_show', 'unknown'],
    attendanceRate: 0.5,
    matchCount: 3,
  },
])(
  'derives rate $attendanceRate and $matchCount played from $marks',
  async ({ marks, attendanceRate, matchCount }) => {
    const user = await createPaidTestUser();
    const matches = await Promise.all(marks.map(() => joinNewMatch(user)));
    context.clock.advanceTime({ days: 3 });

    await Promise.all(
      matches.map((match, index) => markTestAttendance(match, user.id, marks[index])),
    );

    expect(await getInsights(context, user.id)).toMatchObject({
      attendanceRate,
      positions: [{ matchCount }],
    });
  },
);

it('ranks the positions that were recorded with each join', async () => {
  const user = await createPaidTestUser({ position: 'FWD' });
  await joinNewMatch(user);
  await joinNewMatch(user);
  await updateProfile(context, user.id, { cityId: user.cityId, position: 'GK' });
  await joinNewMatch(user);
  context.clock.advanceTime({ days: 3 });

  expect((await getInsights(context, user.id)).positions).toEqual([
    { position: 'FWD', matchCount: 2 },
    { position: 'GK', matchCount: 1 },
  ]);
});
