// These queries ignore blocks, because a blocked user can still be reported. The reporter never
// receives their results.
import type { ReportTarget } from '@sidefoot/api-contract';
import { sql, type RawBuilder } from 'kysely';

import type { DatabaseContext } from '../../context';

export interface TargetContent {
  authorId: string;
  contextId: string | null;
  contentText: string;
}

function selectTargetContent(
  reporterId: string,
  { targetType, targetId }: ReportTarget,
): RawBuilder<TargetContent> {
  switch (targetType) {
    case 'user':
      return sql`
        select id as author_id, null as context_id, display_name as content_text
        from users where id = ${targetId} and display_name is not null`;
    case 'message':
      return sql`
        select author_id, conversation_id as context_id, body as content_text
        from messages join conversation_members using (conversation_id)
        where id = ${targetId} and user_id = ${reporterId} and not is_deleted`;
    case 'post':
      return sql`
        select author_id, group_id as context_id, body as content_text
        from posts where id = ${targetId}`;
    case 'comment':
      return sql`
        select author_id, post_id as context_id, body as content_text
        from comments where id = ${targetId}`;
    case 'match':
      return sql`
        select organizer_id as author_id, venue_id as context_id,
          concat_ws(E'\n', title, nullif(notes, ''), fee_note) as content_text
        from matches where id = ${targetId}`;
  }
}

export async function findTargetContent(
  { database }: DatabaseContext,
  reporterId: string,
  target: ReportTarget,
): Promise<TargetContent | undefined> {
  const { rows } = await selectTargetContent(reporterId, target).execute(database);
  return rows[0];
}
