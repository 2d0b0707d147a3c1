import type { DatabaseContext } from '../../context';

/** One direction only: a blocker still sees whom they blocked, on rosters and in Settings. */
export async function isProfilePhotoVisible(
  { database }: DatabaseContext,
  viewerId: string,
  ownerId: string,
): Promise<boolean> {
  const block = await database
    .selectFrom('blocks')
    .select('blockerId')
    .where('blockerId', '=', ownerId)
    .where('blockedId', '=', viewerId)
    .executeTakeFirst();
  return block === undefined;
}
