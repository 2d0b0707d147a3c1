import {
  MAX_MAP_MATCHES,
  type DiscoverQuery,
  type Match,
  type MatchMap,
  type MatchSearch,
  type Page,
} from '@sidefoot/api-contract';

import type { ServiceContext } from '../../context';
import { parsePageRequest, timeCursorSchema } from '../../http/paging';
import { getCityCenter } from '../cities/service';
import { findMatchesNear } from './discoverRepository';
import { toMatchPage } from './matchView';

export async function discoverMatches(
  context: ServiceContext,
  viewerId: string,
  query: DiscoverQuery,
): Promise<Page<Match>> {
  const now = context.clock.now();
  const pageRequest = parsePageRequest(timeCursorSchema, query);
  const center = await getCityCenter(context, query.cityId);
  const criteria = { ...query, viewerId, center, startsAfter: now };
  const rows = await findMatchesNear(context, criteria, pageRequest);
  return toMatchPage(rows, pageRequest, now);
}

export async function getMatchMap(
  context: ServiceContext,
  viewerId: string,
  search: MatchSearch,
): Promise<MatchMap> {
  const page = await discoverMatches(context, viewerId, { ...search, limit: MAX_MAP_MATCHES });
  return { items: page.items, isTruncated: page.nextCursor !== null };
}
