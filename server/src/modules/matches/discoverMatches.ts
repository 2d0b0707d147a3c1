import type { DiscoverQuery, Match, Page } from '@sidefoot/api-contract';

import type { ServiceContext } from '../../context';
import { parsePageRequest, timeCursorSchema } from '../../http/paging';
import { getCity } from '../cities/service';
import { findMatchesNear } from './discoverRepository';
import { toMatchPage } from './matchView';

export async function discoverMatches(
  context: ServiceContext,
  viewerId: string,
  query: DiscoverQuery,
): Promise<Page<Match>> {
  const now = context.clock.now();
  const pageRequest = parsePageRequest(timeCursorSchema, query);
  const center = await getCity(context, query.cityId);
  const rows = await findMatchesNear(context, { ...query, viewerId, center, now }, pageRequest);
  return toMatchPage(rows, pageRequest, now);
}
