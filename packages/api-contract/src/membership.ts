import { z } from 'zod';

import { instantSchema } from './common';
import { PLANS } from './constants';

export const membershipSchema = z.object({
  plan: z.enum(PLANS),
  planExpiresAt: instantSchema.nullable(),
  joinsUsed: z.number(),
  createsUsed: z.number(),
  resetsAt: instantSchema,
});
export type Membership = z.infer<typeof membershipSchema>;
