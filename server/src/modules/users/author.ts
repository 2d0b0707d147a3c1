import type { Author } from '@sidefoot/api-contract';
import { sql, type Expression, type RawBuilder } from 'kysely';

import { getPublicName } from './service';

/** A column with the name and photo that appear beside a user's content. */
export function selectAuthor(userId: Expression<string>): RawBuilder<Author> {
  return sql`(
    select json_build_object(
      'userId', author.id,
      'displayName', coalesce(author.display_name, ${sql.lit(getPublicName(null))}),
      'photoUrl', author.photo_url
    ) from users as author where author.id = ${userId}
  )`;
}
