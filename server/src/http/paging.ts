import { idSchema, type Page } from '@sidefoot/api-contract';
import { z } from 'zod';

import { ApiError } from './ApiError';

/** The position in a list that is ordered by an instant, then by id. */
export const timeCursorSchema = z.object({
  time: z.iso
    .datetime()
    .regex(/^2/)
    .transform(time => new Date(time)),
  id: idSchema,
});
export type TimeCursor = z.infer<typeof timeCursorSchema>;

/** The position in a list that is ordered by a sequence number. */
export const numberCursorSchema = z.int().positive();

export interface PageRequest<Cursor> {
  /** The position of the previous page's last row. */
  after: Cursor | undefined;
  /** One more than the page size: the extra row shows that another page follows. */
  rowLimit: number;
}

function decodeCursor<Cursor>(cursorSchema: z.ZodType<Cursor>, cursor: string): Cursor {
  try {
    return cursorSchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new ApiError('invalid_request', {
      field: 'cursor',
      reason: 'not a nextCursor of this list',
    });
  }
}

export function parsePageRequest<Cursor>(
  cursorSchema: z.ZodType<Cursor>,
  { cursor, limit }: { cursor?: string; limit: number },
): PageRequest<Cursor> {
  return { after: cursor ? decodeCursor(cursorSchema, cursor) : undefined, rowLimit: limit + 1 };
}

/** Builds a page from the rows of a query that was limited to `pageRequest.rowLimit`. */
export function createPage<Row, Item, Cursor>(
  rows: Row[],
  pageRequest: PageRequest<Cursor>,
  { toItem, toCursor }: { toItem: (row: Row) => Item; toCursor: (row: Row) => Cursor },
): Page<Item> {
  const pageRows = rows.slice(0, pageRequest.rowLimit - 1);
  const lastRow = pageRows.at(-1);
  const hasNextPage = lastRow !== undefined && rows.length > pageRows.length;
  return {
    items: pageRows.map(toItem),
    nextCursor: hasNextPage
      ? Buffer.from(JSON.stringify(toCursor(lastRow))).toString('base64url')
      : null,
  };
}
