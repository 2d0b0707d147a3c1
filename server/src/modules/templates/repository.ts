import type { Weekday } from '@sidefoot/api-contract';
import type { Insertable, Selectable } from 'kysely';

import type { DatabaseContext } from '../../context';
import type { Templates } from '../../database/schema';

export type TemplateRow = Selectable<Templates> & { weekday: Weekday };

/** In the order of the week. */
export function findTemplates(
  { database }: DatabaseContext,
  organizerId: string,
): Promise<TemplateRow[]> {
  return database
    .selectFrom('templates')
    .selectAll()
    .where('organizerId', '=', organizerId)
    .orderBy('weekday')
    .orderBy('localTime')
    .orderBy('title')
    .$narrowType<{ weekday: Weekday }>()
    .execute();
}

/** Replaces the organizer's template with the same title, venue, weekday and time. Returns the id. */
export async function upsertTemplate(
  { database }: DatabaseContext,
  template: Insertable<Templates>,
): Promise<string> {
  const { id } = await database
    .insertInto('templates')
    .values(template)
    .onConflict(conflict => conflict.constraint('templates_identity').doUpdateSet(template))
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function deleteTemplate(
  { database }: DatabaseContext,
  organizerId: string,
  templateId: string,
): Promise<void> {
  await database
    .deleteFrom('templates')
    .where('organizerId', '=', organizerId)
    .where('id', '=', templateId)
    .execute();
}

export async function deleteTemplatesOfUser(
  { database }: DatabaseContext,
  userId: string,
): Promise<void> {
  await database.deleteFrom('templates').where('organizerId', '=', userId).execute();
}
