import type { DatabaseContext } from '../../context';
import type { MatchRow } from '../matches/repository';

export function findUnhiddenMatch(
  { database }: DatabaseContext,
  matchId: string,
): Promise<MatchRow | undefined> {
  return database
    .selectFrom('matches')
    .selectAll()
    .where('id', '=', matchId)
    .where('hidden', '=', false)
    .executeTakeFirst();
}
