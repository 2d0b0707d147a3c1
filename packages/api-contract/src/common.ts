import { z } from 'zod';

import {
  DEFAULT_PAGE_SIZE,
  MAX_PAGE_SIZE,
  MAX_SEARCH_QUERY_LENGTH,
  POSITIONS,
  SKILL_LEVELS,
  WEEKDAYS,
  type Range,
} from './constants';

// Validation messages become `fieldErrors`, which the app shows beside the field.

/** Lone surrogates, and control characters other than tab and line feed. */
const UNSUPPORTED_CHARACTER = /\p{Cs}|[^\P{Cc}\t\n]/u;
const VISIBLE_CHARACTER = /[^\s\p{Default_Ignorable_Code_Point}]/u;

function createTextSchema(
  length: Range,
  normalizeWhitespace: (text: string) => string,
): z.ZodString {
  return z
    .string('Fill in this field.')
    .overwrite(text => (VISIBLE_CHARACTER.test(text) ? normalizeWhitespace(text) : ''))
    .trim()
    .normalize()
    .min(
      length.min,
      length.min === 1 ? 'Fill in this field.' : `Use at least ${length.min} characters.`,
    )
    .max(length.max, `Use at most ${length.max} characters.`)
    .refine(text => !UNSUPPORTED_CHARACTER.test(text), 'Remove the unsupported characters.');
}

export function createSingleLineSchema(length: Range): z.ZodString {
  return createTextSchema(length, text => text.replace(/\s+/g, ' '));
}

export function createMultilineSchema(length: Range): z.ZodString {
  return createTextSchema(length, text => text.replace(/\r\n?/g, '\n'));
}

export function createIntegerSchema({ min, max }: Range): z.ZodInt {
  const message = `Choose a number from ${min} to ${max}.`;
  return z.int(message).min(min, message).max(max, message);
}

export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const userIdParamsSchema = z.object({ userId: idSchema });
export const cityIdSchema = z.string('Choose a city.').regex(/^\d{1,10}$/, 'Choose a city.');
export const positionSchema = z.enum(POSITIONS, 'Choose a position.');
export const skillLevelSchema = z.literal(SKILL_LEVELS, 'Choose a level.');
export const weekdaySchema = z.literal(WEEKDAYS, 'Choose a day of the week.');
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

/** PostgreSQL has no year 0, and Date maps the years 0 to 99 to the 1900s. */
export const calendarDateSchema = z.iso
  .date('Choose a valid date.')
  .regex(/^[12]/, 'Choose a valid date.');

export const searchQuerySchema = z
  .string()
  .max(MAX_SEARCH_QUERY_LENGTH, `Use at most ${MAX_SEARCH_QUERY_LENGTH} characters.`)
  .default('');

/** An instant in a response. It is documented but not pattern-checked, which keeps serialization fast. */
export const instantSchema = z.string().meta({ format: 'date-time' });

export const pageQuerySchema = z.object({
  cursor: z.string().max(300).optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}
