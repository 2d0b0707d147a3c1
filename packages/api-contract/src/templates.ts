import { z } from 'zod';

import { skillLevelSchema, weekdaySchema } from './common';
import { matchFieldsSchema } from './matches';
import { venueSchema } from './venues';

export const templateSchema = z.object({
  id: z.string(),
  organizerId: z.string(),
  venueId: z.string(),
  venue: venueSchema,
  title: z.string(),
  weekday: weekdaySchema,
  /** The venue's wall clock as HH:mm. */
  localTime: z.string(),
  /** The next calendar day at the venue on which a match with this weekday and localTime can start. */
  nextDate: z.string(),
  durationMin: z.number(),
  capacity: z.number(),
  skillLevel: skillLevelSchema,
  autoConfirm: z.boolean(),
  notes: z.string(),
  feeNote: z.string().nullable(),
});
export type Template = z.infer<typeof templateSchema>;

export const templateListSchema = z.object({ items: z.array(templateSchema) });
export type TemplateList = z.infer<typeof templateListSchema>;

export const templateBodySchema = matchFieldsSchema.omit({ startLocal: true }).extend({
  weekday: weekdaySchema,
  localTime: z.iso.time({ precision: -1, error: 'Choose a time.' }),
});
export type TemplateBody = z.infer<typeof templateBodySchema>;
