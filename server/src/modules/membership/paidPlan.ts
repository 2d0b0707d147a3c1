import type { ServiceContext } from '../../context';
import { ApiError } from '../../http/ApiError';
import { getPlanStatus } from '../users/plan';
import { findUser } from '../users/service';

export async function hasPaidPlan(context: ServiceContext, userId: string): Promise<boolean> {
  const user = await findUser(context, userId);
  return user !== undefined && getPlanStatus(user, context.clock.now()).plan === 'paid';
}

/** The one plan check of every Plus tool. Listing and deleting saved items do not call it. */
export async function assertPaidPlan(context: ServiceContext, userId: string): Promise<void> {
  if (!(await hasPaidPlan(context, userId))) {
    throw new ApiError('paid_plan_required', { userId });
  }
}
