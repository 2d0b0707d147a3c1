import type { ServiceContext } from '../../../server/src/context';
import { deleteMatch } from '../../../server/src/modules/matches/deleteMatch';
import { editMatch } from '../../../server/src/modules/matches/editMatch';
import { getMatchDetail } from '../../../server/src/modules/matches/getMatchDetail';
import { joinMatch } from '../../../server/src/modules/matches/joinMatch';
import { createDemoMatch, shiftClock } from './matches';
import { createGeneratedPlayer, type TestLoginIds } from './players';
import { DEMO_CITY_IDS } from './venues';

const JOIN_REQUEST_COUNT = 2;
/** More than a month, so that a join that old uses none of this month's allowance. */
const EARLY_JOIN_DAY_COUNT = 32;

async function addJoinRequests(context: ServiceContext, organizerId: string): Promise<void> {
  const match = await context.database
    .selectFrom('matches')
    .select('id')
    .where('organizerId', '=', organizerId)
    .where('startUtc', '>', context.clock.now())
    .executeTakeFirstOrThrow();
  await editMatch(context, organizerId, match.id, { autoConfirm: false });
  for (let index = 0; index < JOIN_REQUEST_COUNT; index++) {
    await joinMatch(
      context,
      await createGeneratedPlayer(context, DEMO_CITY_IDS.portland),
      match.id,
    );
  }
}

/** Over three days the player is promoted, the match moves, and it is cancelled. */
async function addCancelledMatch(context: ServiceContext, playerId: string): Promise<void> {
  const matchId = await createDemoMatch(shiftClock(context, -EARLY_JOIN_DAY_COUNT), {
    title: 'Sunrise Threes',
    venue: 'millrace',
    dayOffset: EARLY_JOIN_DAY_COUNT + 5,
    time: '07:00',
    capacity: 5,
    skillLevel: 3,
    generatedPlayerCount: 4,
    playerIds: [playerId],
  });
  const { organizerId, startLocal } = await getMatchDetail(context, playerId, matchId);
  await editMatch(shiftClock(context, -2), organizerId, matchId, { capacity: 6 });
  await editMatch(shiftClock(context, -1), organizerId, matchId, {
    startLocal: startLocal.replace('T07:00', 'T07:30'),
  });
  await deleteMatch(context, organizerId, matchId);
}

/** Gives the organizer requests to answer, and the player notifications to read. */
export async function seedOrganizerActivity(
  context: ServiceContext,
  { organizer, player }: TestLoginIds,
): Promise<void> {
  await addJoinRequests(context, organizer);
  await addCancelledMatch(context, player);
}
