import { FREE_JOINS_PER_MONTH } from '@sidefoot/api-contract';

import { joinMatch } from '../../../server/src/modules/matches/joinMatch';
import { leaveMatch } from '../../../server/src/modules/matches/leaveMatch';
import type { DevContext } from '../devContext';
import { subscribeUser } from '../store/storeActions';
import { createDemoMatch } from './matches';
import type { TestLoginIds } from './players';

/** Subscribes the `plus` login, and exhausts both allowances of the `atLimit` login. */
export async function seedMemberships(
  context: DevContext,
  { plus, atLimit }: TestLoginIds,
): Promise<void> {
  await subscribeUser(context, plus, 'yearly');

  const defaults = { time: '18:30', capacity: 12, skillLevel: 3, generatedPlayerCount: 3 } as const;
  await createDemoMatch(context, {
    ...defaults,
    title: 'Orchard Sixes',
    venue: 'orchard',
    dayOffset: 7,
    organizerId: atLimit,
  });
  const matchId = await createDemoMatch(context, {
    ...defaults,
    title: 'Larkspur Twilight',
    venue: 'larkspur',
    dayOffset: 8,
    organizerId: plus,
  });
  for (let joinCount = 0; joinCount < FREE_JOINS_PER_MONTH; joinCount++) {
    await leaveMatch(context, atLimit, matchId);
    await joinMatch(context, atLimit, matchId);
  }
}
