import type { Membership } from '@sidefoot/api-contract';

/** The plan is derived on every read, so no job has to run for it to lapse. */
export function getPlanStatus(
  { planExpiresAt }: { planExpiresAt: Date | null },
  now: Date,
): Pick<Membership, 'plan' | 'planExpiresAt'> {
  return {
    plan: planExpiresAt && planExpiresAt > now ? 'paid' : 'free',
    planExpiresAt: planExpiresAt?.toISOString() ?? null,
  };
}
