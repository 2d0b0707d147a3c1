import { randomUUID } from 'node:crypto';

import type { TokenPair } from '@sidefoot/api-contract';

import type { ServiceContext } from '../../server/src/context';
import { runTransaction } from '../../server/src/database/transaction';
import { startSession } from '../../server/src/modules/auth/sessions';
import { createUser, updateProfile } from '../../server/src/modules/users/service';
import { DEMO_CITY_IDS } from './demo/venues';

export interface GeneratedUser extends TokenPair {
  id: string;
  email: string;
}

/** Creates a free user with a profile and a session. */
export async function createGeneratedUser(context: ServiceContext): Promise<GeneratedUser> {
  const email = `${randomUUID()}@sidefoot.example`;
  const { id } = await createUser(context, email, '1990-06-15');
  await updateProfile(context, id, {
    displayName: 'Generated Player',
    position: 'MID',
    skillLevel: 3,
    cityId: DEMO_CITY_IDS.portland,
  });
  const { accessToken, refreshToken } = await runTransaction(context, transaction =>
    startSession(transaction, id),
  );
  return { id, email, accessToken, refreshToken };
}
