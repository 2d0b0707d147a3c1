import { z } from 'zod';

import { citySchema } from './cities';
import { positionSchema, skillLevelSchema } from './common';

/** What one user may see of another. */
export const playerSchema = z.object({
  id: z.string(),
  displayName: z.string(),
  photoUrl: z.string().nullable(),
  position: positionSchema,
  skillLevel: skillLevelSchema,
  city: citySchema,
  /** True when the requesting user has blocked this player. */
  isBlocked: z.boolean(),
});
export type Player = z.infer<typeof playerSchema>;
