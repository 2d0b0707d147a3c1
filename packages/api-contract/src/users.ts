import { z } from 'zod';

import { citySchema } from './cities';
import {
  cityIdSchema,
  createSingleLineSchema,
  instantSchema,
  positionSchema,
  skillLevelSchema,
} from './common';
import { DISPLAY_NAME_LENGTH, PLANS, USER_STATUSES } from './constants';

/** The signed-in user's own account. displayName, cityId and city are null until profile setup. */
export const userSchema = z.object({
  id: z.string(),
  email: z.string().nullable(),
  birthDate: z.string().nullable(),
  displayName: z.string().nullable(),
  position: positionSchema,
  skillLevel: skillLevelSchema,
  cityId: z.string().nullable(),
  city: citySchema.nullable(),
  photoUrl: z.string().nullable(),
  plan: z.enum(PLANS),
  planExpiresAt: instantSchema.nullable(),
  status: z.enum(USER_STATUSES),
  role: z.enum(['player', 'staff']),
  /** Changes with every block and unblock, so that each device knows to discard its cache. */
  blockListVersion: z.number(),
  createdAt: instantSchema,
});
export type User = z.infer<typeof userSchema>;

export const profileBodySchema = z.object({
  displayName: createSingleLineSchema(DISPLAY_NAME_LENGTH),
  position: positionSchema,
  skillLevel: skillLevelSchema,
  cityId: cityIdSchema,
});
export type ProfileBody = z.infer<typeof profileBodySchema>;

export const deleteAccountQuerySchema = z.object({
  /** Also deletes the user's messages, posts, comments and match notes. */
  eraseText: z.stringbool().default(false),
});
export type DeleteAccountQuery = z.infer<typeof deleteAccountQuerySchema>;

export const supportContactSchema = z.object({ email: z.string() });
export type SupportContact = z.infer<typeof supportContactSchema>;
