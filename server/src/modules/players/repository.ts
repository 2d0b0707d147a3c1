import type { PlayerVisibility } from '@sidefoot/api-contract';
import { sql } from 'kysely';

import type { DatabaseContext } from '../../context';
import { getPlayerVisibility } from '../blocks/playerVisibility';
import type { UserRow } from '../users/service';

interface PlayerRow extends Pick<
  UserRow,
  'id' | 'displayName' | 'photoUrl' | 'position' | 'skillLevel' | 'cityId'
> {
  visibility: PlayerVisibility;
}

export function findPlayer(
  { database }: DatabaseContext,
  viewerId: string,
  userId: string,
): Promise<PlayerRow | undefined> {
  return database
    .selectFrom('users')
    .select(['id', 'displayName', 'photoUrl', 'position', 'skillLevel', 'cityId'])
    .select(getPlayerVisibility(viewerId, sql.ref('users.id')).as('visibility'))
    .where('id', '=', userId)
    .where('status', '<>', 'deleted')
    .executeTakeFirst();
}
