import type { Membership } from '@sidefoot/api-contract';

import type { ServiceContext } from '../../context';
import { getPlanStatus } from '../users/plan';
import { getNextPeriodStart, getPeriodKey } from './period';
import { findCurrentSubscription, getUsage } from './repository';

export async function getMembership(context: ServiceContext, userId: string): Promise<Membership> {
  const now = context.clock.now();
  const usage = await getUsage(context, userId, getPeriodKey(now));
  const { plan, planExpiresAt } = getPlanStatus(usage, now);
  return {
    plan,
    planExpiresAt,
    joinsUsed: usage.joinsUsed ?? 0,
    createsUsed: usage.createsUsed ?? 0,
    resetsAt: getNextPeriodStart(now).toISOString(),
    subscription: plan === 'paid' ? await findCurrentSubscription(context, userId) : null,
  };
}
