import type { CreateMatchBody } from '@sidefoot/api-contract';
import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';

import type { ServiceContext } from '../../../server/src/context';
import { createMatch } from '../../../server/src/modules/matches/createMatch';
import { joinMatch } from '../../../server/src/modules/matches/joinMatch';
import { createVenue } from '../../../server/src/modules/venues/service';
import { getUtcOffsetMinutes } from '../../../server/src/time/timeZones';
import { createGeneratedPlayer } from './players';
import { DEMO_VENUES } from './venues';

export interface DemoMatch extends Pick<
  CreateMatchBody,
  'title' | 'capacity' | 'skillLevel' | 'notes' | 'feeNote'
> {
  venue: keyof typeof DEMO_VENUES;
  /** Days after today at the venue; negative for a past match. */
  dayOffset: number;
  time: string;
  durationMin?: number;
  autoConfirm?: boolean;
  /** Defaults to a generated player. */
  organizerId?: string;
  generatedPlayerCount: number;
  /** These users join after the generated players. */
  playerIds?: string[];
}

/** Returns a context whose clock runs dayCount days ahead, or behind when negative. */
export function shiftClock<Context extends ServiceContext>(
  context: Context,
  dayCount: number,
): Context {
  return { ...context, clock: { now: () => addDays(context.clock.now(), dayCount) } };
}

function getLocalDate(instant: Date, timeZone: string): string {
  return addMinutes(instant, getUtcOffsetMinutes(instant, timeZone)).toISOString().slice(0, 10);
}

/** Returns the match's id. */
export async function createDemoMatch(
  context: ServiceContext,
  demoMatch: DemoMatch,
): Promise<string> {
  const {
    venue: venueName,
    dayOffset,
    time,
    organizerId,
    generatedPlayerCount,
    playerIds = [],
    ...fields
  } = demoMatch;
  // The services reject a match that has started, so today's and past matches are made the day before.
  const creationContext = shiftClock(context, Math.min(0, dayOffset - 1));
  const venue = await createVenue(context, DEMO_VENUES[venueName]);
  const date = getLocalDate(addDays(context.clock.now(), dayOffset), venue.timeZone);

  const match = await createMatch(
    creationContext,
    organizerId ?? (await createGeneratedPlayer(context, venue.cityId)),
    {
      durationMin: 90,
      autoConfirm: true,
      ...fields,
      venueId: venue.id,
      startLocal: `${date}T${time}`,
    },
  );
  for (let index = 0; index < generatedPlayerCount; index++) {
    await joinMatch(creationContext, await createGeneratedPlayer(context, venue.cityId), match.id);
  }
  for (const playerId of playerIds) {
    await joinMatch(creationContext, playerId, match.id);
  }
  return match.id;
}
