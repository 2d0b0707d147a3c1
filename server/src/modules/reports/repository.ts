import type { Report } from '@sidefoot/api-contract';
import { sql, type Insertable, type Selectable, type Updateable } from 'kysely';

import type { DatabaseContext } from '../../context';
import type { ModeratorActions, ReportedItems, Reports, ReportState } from '../../database/schema';

export type ReportedItemRow = Selectable<ReportedItems>;

/** Inserts or reopens the target's item. An item that is already open keeps its position in the queue. */
export function upsertOpenItem(
  { database }: DatabaseContext,
  item: Omit<Insertable<ReportedItems>, 'state'>,
): Promise<ReportedItemRow> {
  return database
    .insertInto('reportedItems')
    .values({ ...item, state: 'open' })
    .onConflict(conflict =>
      conflict.columns(['targetType', 'targetId']).doUpdateSet({
        ...item,
        state: 'open',
        stateChangedAt: sql`case reported_items.state
          when 'open' then reported_items.state_changed_at else excluded.state_changed_at end`,
      }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function updateItem(
  { database }: DatabaseContext,
  itemId: string,
  changes: Updateable<ReportedItems>,
): Promise<void> {
  await database.updateTable('reportedItems').set(changes).where('id', '=', itemId).execute();
}

export async function countOpenItems({ database }: DatabaseContext): Promise<number> {
  const { itemCount } = await database
    .selectFrom('reportedItems')
    .select(eb => eb.fn.countAll<number>().as('itemCount'))
    .where('state', '=', sql.lit('open' as const))
    .executeTakeFirstOrThrow();
  return itemCount;
}

export function insertReport(
  { database }: DatabaseContext,
  report: Insertable<Reports>,
): Promise<{ id: string }> {
  return database.insertInto('reports').values(report).returning('id').executeTakeFirstOrThrow();
}

export function getReport({ database }: DatabaseContext, reportId: string): Promise<Report> {
  return database
    .selectFrom('reports')
    .innerJoin('reportedItems', 'reportedItems.id', 'reports.itemId')
    .select([
      'reports.id',
      'reporterId',
      'targetType',
      'targetId',
      'reason',
      'note',
      'reports.state',
    ])
    .where('reports.id', '=', reportId)
    .executeTakeFirstOrThrow();
}

/** One id for each open report, so an id can repeat. */
export async function findOpenReporterIds(
  { database }: DatabaseContext,
  itemId: string,
): Promise<string[]> {
  const rows = await database
    .selectFrom('reports')
    .select('reporterId')
    .where('itemId', '=', itemId)
    .where('state', '=', 'open')
    .execute();
  return rows.map(row => row.reporterId);
}

export async function closeOpenReports(
  { database }: DatabaseContext,
  itemId: string,
  state: ReportState,
): Promise<void> {
  await database
    .updateTable('reports')
    .set({ state })
    .where('itemId', '=', itemId)
    .where('state', '=', 'open')
    .execute();
}

export async function insertModeratorAction(
  { database }: DatabaseContext,
  action: Insertable<ModeratorActions>,
): Promise<void> {
  await database.insertInto('moderatorActions').values(action).execute();
}

/** For account deletion: the contentText of a reported profile is the user's name. */
export async function eraseReportedName(
  { database }: DatabaseContext,
  userId: string,
): Promise<void> {
  await database
    .updateTable('reports')
    .from('reportedItems')
    .set({ contentText: '' })
    .whereRef('reportedItems.id', '=', 'reports.itemId')
    .where('targetType', '=', 'user')
    .where('targetId', '=', userId)
    .execute();
}
