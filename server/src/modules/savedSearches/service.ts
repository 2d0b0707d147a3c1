import {
  MAX_SAVED_SEARCHES,
  type SavedSearch,
  type SavedSearchBody,
  type SavedSearchList,
} from '@sidefoot/api-contract';

import type { ServiceContext } from '../../context';
import { runTransaction, type TransactionContext } from '../../database/transaction';
import { ApiError } from '../../http/ApiError';
import { createResourceOnce, type IdempotencyKey } from '../../http/idempotency';
import { getDegreeSpans, getGridCell } from '../cities/geography';
import { getCity, getCityCenter } from '../cities/service';
import { assertPaidPlan } from '../membership/paidPlan';
import { lockActiveUser } from '../users/service';
import {
  findSavedSearches,
  updateAlertOn,
  upsertSavedSearch,
  type SavedSearchRow,
} from './repository';

export { deleteSavedSearch, deleteSavedSearchesOfUser } from './repository';

async function toSavedSearch(context: ServiceContext, row: SavedSearchRow): Promise<SavedSearch> {
  return { ...row, city: await getCity(context, row.cityId) };
}

export async function listSavedSearches(
  context: ServiceContext,
  userId: string,
): Promise<SavedSearchList> {
  const rows = await findSavedSearches(context, userId);
  return { items: await Promise.all(rows.map(row => toSavedSearch(context, row))) };
}

async function getSavedSearch(
  context: ServiceContext,
  userId: string,
  searchId: string,
): Promise<SavedSearch> {
  const row = (await findSavedSearches(context, userId)).find(({ id }) => id === searchId);
  if (!row) {
    throw new ApiError('not_found', { searchId });
  }
  return toSavedSearch(context, row);
}

async function addSavedSearch(
  transaction: TransactionContext,
  userId: string,
  body: SavedSearchBody,
): Promise<string> {
  await lockActiveUser(transaction, userId);
  await assertPaidPlan(transaction, userId);
  const center = await getCityCenter(transaction, body.cityId);
  const searchId = await upsertSavedSearch(transaction, {
    ...body,
    ...center,
    ...getDegreeSpans(center, body.radiusKm),
    gridCell: getGridCell(center),
    userId,
  });
  if ((await findSavedSearches(transaction, userId)).length > MAX_SAVED_SEARCHES) {
    throw new ApiError('saved_search_limit_reached', { limit: MAX_SAVED_SEARCHES });
  }
  return searchId;
}

export function saveSearch(
  context: ServiceContext,
  userId: string,
  body: SavedSearchBody,
  idempotencyKey?: IdempotencyKey,
): Promise<SavedSearch> {
  return runTransaction(context, async transaction => {
    const searchId = await createResourceOnce(transaction, idempotencyKey, () =>
      addSavedSearch(transaction, userId, body),
    );
    return getSavedSearch(transaction, userId, searchId);
  });
}

export async function setSearchAlert(
  context: ServiceContext,
  userId: string,
  searchId: string,
  alertOn: boolean,
): Promise<SavedSearch> {
  await assertPaidPlan(context, userId);
  const search = await getSavedSearch(context, userId, searchId);
  await updateAlertOn(context, search.id, alertOn);
  return { ...search, alertOn };
}
