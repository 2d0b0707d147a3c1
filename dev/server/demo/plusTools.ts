import type { Attendance, Position, TemplateBody } from '@sidefoot/api-contract';

import { addFavorite } from '../../../server/src/modules/favorites/service';
import { markAttendance } from '../../../server/src/modules/matches/attendance';
import { saveSearch } from '../../../server/src/modules/savedSearches/service';
import { saveTemplate } from '../../../server/src/modules/templates/service';
import { updateProfile } from '../../../server/src/modules/users/service';
import { createVenue } from '../../../server/src/modules/venues/service';
import { TEST_LOGINS } from '../../testLogins';
import type { DevContext } from '../devContext';
import { deliverStoreEvent, subscribeUser } from '../store/storeActions';
import { createDemoMatch } from './matches';
import { createGeneratedPlayer, type TestLoginIds } from './players';
import { DEMO_CITY_IDS, DEMO_VENUES } from './venues';

const cityId = DEMO_CITY_IDS.portland;

/** How many days ago the `plus` login played in each position. The last position stays on the profile. */
const HISTORY: { position: Position; daysAgo: number[] }[] = [
  { position: 'GK', daysAgo: [83] },
  { position: 'FWD', daysAgo: [131, 76, 27] },
  { position: 'DEF', daysAgo: [145, 117, 97, 90, 55, 20] },
  { position: 'MID', daysAgo: [138, 124, 110, 104, 87, 80, 69, 62, 48, 41, 34, 23, 16, 9, 3] },
];
const MISSED_MATCHES_BY_DAYS_AGO: Record<number, Attendance> = { 104: 'absent', 48: 'no_show' };

async function seedHistory(context: DevContext, userId: string): Promise<void> {
  const organizerId = await createGeneratedPlayer(context, cityId);
  await subscribeUser(context, organizerId, 'yearly');
  const { displayName } = TEST_LOGINS.plus;

  for (const { position, daysAgo } of HISTORY) {
    await updateProfile(context, userId, { displayName, cityId, skillLevel: 3, position });
    for (const dayCount of daysAgo) {
      const matchId = await createDemoMatch(context, {
        title: 'Ironworks 2v2',
        venue: 'ironworks',
        dayOffset: -dayCount,
        time: '19:00',
        capacity: 4,
        skillLevel: 3,
        organizerId,
        generatedPlayerCount: 2,
        playerIds: [userId],
      });
      const attendance = MISSED_MATCHES_BY_DAYS_AGO[dayCount] ?? 'present';
      await markAttendance(context, organizerId, matchId, [{ userId, attendance }]);
    }
  }
}

async function seedSavedItems(context: DevContext, userId: string): Promise<void> {
  await saveSearch(context, userId, {
    cityId: DEMO_CITY_IDS.salem,
    radiusKm: 25,
    levels: [],
    weekdays: [],
    alertOn: false,
  });
  await saveSearch(context, userId, {
    cityId,
    radiusKm: 25,
    levels: [3, 4],
    weekdays: [6, 7],
    alertOn: true,
  });

  const ironworks = await createVenue(context, DEMO_VENUES.ironworks);
  const millrace = await createVenue(context, DEMO_VENUES.millrace);
  const quarry = await createVenue(context, {
    name: 'Quarry Street Courts',
    address: '240 NE Quarry St',
    cityId,
  });
  for (const venue of [ironworks, millrace, quarry]) {
    await addFavorite(context, userId, venue.id);
  }

  // prettier-ignore
  const templates: TemplateBody[] = [
    { title: 'Midweek Futsal', venueId: ironworks.id, weekday: 3, localTime: '20:00', durationMin: 60, capacity: 10, skillLevel: 4, autoConfirm: true, feeNote: '$8 each for the hall' },
    { title: 'Sunday Sevens', venueId: millrace.id, weekday: 7, localTime: '10:00', durationMin: 90, capacity: 14, skillLevel: 3, autoConfirm: true, notes: 'Bring a light and a dark shirt.' },
  ];
  for (const template of templates) {
    await saveTemplate(context, userId, template);
  }
}

/** Gives `plus` saved items, a history and a match that awaits attendance, and `expired` saved items. */
export async function seedPlusTools(
  context: DevContext,
  { plus, expired }: TestLoginIds,
): Promise<void> {
  await seedSavedItems(context, plus);
  await seedHistory(context, plus);
  await createDemoMatch(context, {
    title: 'Millrace Fours',
    venue: 'millrace',
    dayOffset: -1,
    time: '18:00',
    capacity: 8,
    skillLevel: 3,
    organizerId: plus,
    generatedPlayerCount: 7,
  });

  await subscribeUser(context, expired, 'monthly');
  await seedSavedItems(context, expired);
  await deliverStoreEvent(context, expired, 'expiry');
}
