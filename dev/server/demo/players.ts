import { POSITIONS, SKILL_LEVELS } from '@sidefoot/api-contract';

import type { ServiceContext } from '../../../server/src/context';
import { createUser, updateProfile } from '../../../server/src/modules/users/service';
import { TEST_LOGINS } from '../../testLogins';
import { DEMO_CITY_IDS } from './venues';

const FIRST_NAMES =
  'Diego Priya Sam Kofi Lena Theo Noor Ben Ana Chris Yuki Omar Ines Mateo Zara Felix Hana Luca Amara Jonas Elif Ravi Nina Tomas Leila Marco Aiko Idris Sofia Emil Talia'.split(
    ' ',
  );
const LAST_INITIALS = [...'SNTAWBHCVLKFDGP'];

export type TestLoginIds = Record<keyof typeof TEST_LOGINS, string>;

interface DemoPlayer {
  email: string;
  displayName: string;
  cityId: string;
}

function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  return items[index % items.length] as Item;
}

async function createPlayer(
  context: ServiceContext,
  { email, displayName, cityId }: DemoPlayer,
  index: number,
): Promise<string> {
  const user = await createUser(context, email, '1994-05-17');
  await updateProfile(context, user.id, {
    displayName,
    cityId,
    position: getCyclicItem(POSITIONS, index + 2),
    skillLevel: getCyclicItem(SKILL_LEVELS.slice(1, 4), index + 1),
  });
  return user.id;
}

export async function createTestLogins(context: ServiceContext): Promise<TestLoginIds> {
  const entries = await Promise.all(
    Object.entries(TEST_LOGINS).map(async ([name, login], index) => [
      name,
      await createPlayer(context, { ...login, cityId: DEMO_CITY_IDS.portland }, index),
    ]),
  );
  return Object.fromEntries(entries) as TestLoginIds;
}

let generatedPlayerCount = 0;

/** Every call makes a new account, so that demo rosters stay within the free allowances. */
export function createGeneratedPlayer(context: ServiceContext, cityId: string): Promise<string> {
  const index = generatedPlayerCount++;
  const displayName = `${getCyclicItem(FIRST_NAMES, index)} ${getCyclicItem(LAST_INITIALS, index)}.`;
  return createPlayer(
    context,
    { email: `player${index}@sidefoot.example`, displayName, cityId },
    index,
  );
}
