import type { Match, MyMatchesQuery, Page } from '@sidefoot/api-contract';

import type { ServiceContext } from '../../context';
import { parsePageRequest, timeCursorSchema } from '../../http/paging';
import { toMatchPage } from './matchView';
import { findMatchesOfUser } from './matchViewRepository';

export async function listMyMatches(
  context: ServiceContext,
  userId: string,
  query: MyMatchesQuery,
): Promise<Page<Match>> {
  const now = context.clock.now();
  const pageRequest = parsePageRequest(timeCursorSchema, query);
  const rows = await findMatchesOfUser(context, { userId, period: query.period, now }, pageRequest);
  return toMatchPage(rows, pageRequest, now);
}
