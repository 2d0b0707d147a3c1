import type { DatabaseContext } from '../../context';
import type { UserRole } from '../../database/schema';
import type { TransactionContext } from '../../database/transaction';
import { findUser, updateUser } from './repository';

export async function isStaff(context: DatabaseContext, userId: string): Promise<boolean> {
  return (await findUser(context, userId))?.role === 'staff';
}

export function setUserRole(
  context: DatabaseContext,
  userId: string,
  role: UserRole,
): Promise<void> {
  return updateUser(context, userId, { role });
}

export function markUserSuspended(transaction: TransactionContext, userId: string): Promise<void> {
  return updateUser(transaction, userId, {
    status: 'suspended',
    suspendedAt: transaction.clock.now(),
  });
}

export function markUserActive(transaction: TransactionContext, userId: string): Promise<void> {
  return updateUser(transaction, userId, { status: 'active', suspendedAt: null });
}

/** The row stays, because messages, posts and past rosters refer to its id. */
export function anonymizeUser(transaction: TransactionContext, userId: string): Promise<void> {
  return updateUser(transaction, userId, {
    status: 'deleted',
    suspendedAt: null,
    role: 'player',
    email: null,
    birthDate: null,
    displayName: null,
    photoUrl: null,
    cityId: null,
    position: 'ANY',
    skillLevel: 1,
    planExpiresAt: null,
  });
}
