import type { PlayerVisibility } from '@sidefoot/api-contract';
import { sql, type Expression, type RawBuilder } from 'kysely';

import { hasNoBlockBetween } from './blockRule';

/** A mutual block reads as `blocked`, so that the viewer does not learn of the player's block. */
export function getPlayerVisibility(
  viewerId: string,
  playerId: Expression<string>,
): RawBuilder<PlayerVisibility> {
  return sql<PlayerVisibility>`case
    when ${hasNoBlockBetween(viewerId, playerId)} then 'visible'
    when ${playerId} in (select blocked_id from blocks where blocker_id = ${viewerId}) then 'blocked'
    else 'anonymous' end`;
}
