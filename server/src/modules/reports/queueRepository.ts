// Staff queries ignore blocks: otherwise a user could escape review by blocking the moderators.
import type {
  Author,
  ReportedItem,
  ReportQueueQuery,
  ReportReason,
  UserStatus,
} from '@sidefoot/api-contract';
import { sql, type Selectable, type SelectQueryBuilder } from 'kysely';

import type { DatabaseContext } from '../../context';
import type { DB, ModeratorActions, Reports } from '../../database/schema';
import type { PageRequest, TimeCursor } from '../../http/paging';
import { selectAttachmentsOf, type AttachmentSummaryRow } from '../media/service';
import { selectAuthor } from '../users/author';
import type { ReportedItemRow } from './repository';

const MAX_LISTED_REPORTS = 50;
const MAX_LISTED_ACTIONS = 20;

export interface ItemViewRow
  extends
    ReportedItemRow,
    Pick<ReportedItem, 'author' | 'contentText' | 'reasons' | 'reporterCount'> {
  authorStatus: UserStatus;
  attachments: AttachmentSummaryRow[];
}

/** The open reports of an open item, and every report of a resolved one. */
const SUMMARIZED_REPORTS = sql`reports
  where item_id = reported_items.id and (reports.state = 'open' or reported_items.state <> 'open')`;

function selectItemViews({
  database,
}: DatabaseContext): SelectQueryBuilder<DB, 'reportedItems', ItemViewRow> {
  return database
    .selectFrom('reportedItems')
    .selectAll()
    .select([
      selectAuthor(sql.ref('reportedItems.authorId')).as('author'),
      sql<UserStatus>`(select status from users where id = author_id)`.as('authorStatus'),
      selectAttachmentsOf(sql.ref('reportedItems.id')).as('attachments'),
      sql<string>`(
        select content_text from reports where item_id = reported_items.id
        order by sequence_number desc limit 1
      )`.as('contentText'),
      sql<
        ReportReason[]
      >`array(select distinct reason::text from ${SUMMARIZED_REPORTS} order by 1)`.as('reasons'),
      sql<number>`(select count(distinct reporter_id) from ${SUMMARIZED_REPORTS})`.as(
        'reporterCount',
      ),
    ]);
}

export function findItemView(
  context: DatabaseContext,
  itemId: string,
): Promise<ItemViewRow | undefined> {
  return selectItemViews(context).where('id', '=', itemId).executeTakeFirst();
}

/** Open items come oldest first, and resolved items newest first. */
export function findQueuePage(
  context: DatabaseContext,
  queue: ReportQueueQuery['queue'],
  { after, rowLimit }: PageRequest<TimeCursor>,
): Promise<ItemViewRow[]> {
  const isOpen = queue === 'open';
  const direction = isOpen ? 'asc' : 'desc';
  let query = selectItemViews(context).where(
    'state',
    isOpen ? '=' : '<>',
    sql.lit('open' as const),
  );
  if (after) {
    query = query.where(
      sql`(state_changed_at, id)`,
      isOpen ? '>' : '<',
      sql`(${after.time}, ${after.id})`,
    );
  }
  return query
    .orderBy('stateChangedAt', direction)
    .orderBy('id', direction)
    .limit(rowLimit)
    .execute();
}

export function findNewestReports(
  { database }: DatabaseContext,
  itemId: string,
): Promise<(Selectable<Reports> & { reporter: Author })[]> {
  return database
    .selectFrom('reports')
    .selectAll()
    .select(selectAuthor(sql.ref('reports.reporterId')).as('reporter'))
    .where('itemId', '=', itemId)
    .orderBy('sequenceNumber', 'desc')
    .limit(MAX_LISTED_REPORTS)
    .execute();
}

export function findNewestModeratorActions(
  { database }: DatabaseContext,
  userId: string,
): Promise<(Selectable<ModeratorActions> & { moderator: Author })[]> {
  return database
    .selectFrom('moderatorActions')
    .selectAll()
    .select(selectAuthor(sql.ref('moderatorActions.moderatorId')).as('moderator'))
    .where('userId', '=', userId)
    .orderBy('id', 'desc')
    .limit(MAX_LISTED_ACTIONS)
    .execute();
}

/** Newest first. */
export function findSuspendedPlayers(
  { database }: DatabaseContext,
  { after, rowLimit }: PageRequest<TimeCursor>,
): Promise<{ player: Author; suspendedAt: Date }[]> {
  const query = database
    .selectFrom('users')
    .select(['suspendedAt', selectAuthor(sql.ref('users.id')).as('player')])
    .where('suspendedAt', 'is not', null)
    .$narrowType<{ suspendedAt: Date }>()
    .orderBy('suspendedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(rowLimit);
  return (
    after ? query.where(sql<boolean>`(suspended_at, id) < (${after.time}, ${after.id})`) : query
  ).execute();
}
