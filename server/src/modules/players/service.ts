import type { Player } from '@sidefoot/api-contract';

import type { ServiceContext } from '../../context';
import { ApiError } from '../../http/ApiError';
import { getCity } from '../cities/service';
import { findPlayer } from './repository';

/** A player who blocked the viewer gets the same error as a deleted one, which conceals the block. */
export async function getPlayer(
  context: ServiceContext,
  viewerId: string,
  userId: string,
): Promise<Player> {
  const row = await findPlayer(context, viewerId, userId);
  if (!row?.displayName || !row.cityId || row.visibility === 'anonymous') {
    throw new ApiError('not_found', { userId }, { userMessage: 'This profile isn’t available.' });
  }
  return {
    id: row.id,
    displayName: row.displayName,
    photoUrl: row.photoUrl,
    position: row.position,
    skillLevel: row.skillLevel,
    city: await getCity(context, row.cityId),
    isBlocked: row.visibility === 'blocked',
  };
}
