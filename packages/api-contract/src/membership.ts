import { z } from 'zod';

import { instantSchema } from './common';
import { BILLING_PERIODS, PLANS, RENEWAL_STATUSES } from './constants';

export const membershipSchema = z.object({
  plan: z.enum(PLANS),
  planExpiresAt: instantSchema.nullable(),
  joinsUsed: z.number(),
  createsUsed: z.number(),
  resetsAt: instantSchema,
  /** Null on the free plan. */
  subscription: z
    .object({ billingPeriod: z.enum(BILLING_PERIODS), renewalStatus: z.enum(RENEWAL_STATUSES) })
    .nullable(),
});
export type Membership = z.infer<typeof membershipSchema>;
