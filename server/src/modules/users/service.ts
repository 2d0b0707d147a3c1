import { DELETED_USER_NAME, type ProfileBody, type User } from '@sidefoot/api-contract';

import type { ServiceContext } from '../../context';
import { runTransaction, type TransactionContext } from '../../database/transaction';
import { ApiError } from '../../http/ApiError';
import { getCity } from '../cities/service';
import { isAdult } from './age';
import { getPlanStatus } from './plan';
import { findUser, insertUser, lockUser, updateUser, type UserRow } from './repository';

export { findUser, findUserByEmail, lockUser, type UserRow } from './repository';

/** Only a deleted account can appear to others without a displayName. */
export function getPublicName(displayName: string | null): string {
  return displayName ?? DELETED_USER_NAME;
}

/** The age gate. Every account is created here. */
export async function createUser(
  context: ServiceContext,
  email: string | null,
  birthDate: string | undefined,
): Promise<UserRow> {
  const now = context.clock.now();
  if (birthDate === undefined) {
    throw new ApiError('birth_date_required');
  }
  if (!isAdult(birthDate, now)) {
    throw new ApiError('underage');
  }
  return insertUser(context, { email, birthDate, createdAt: now });
}

export async function getUser(context: ServiceContext, userId: string): Promise<User> {
  const user = await findUser(context, userId);
  if (!user) {
    throw new ApiError('not_found', { userId });
  }
  return {
    ...user,
    ...getPlanStatus(user, context.clock.now()),
    city: user.cityId === null ? null : await getCity(context, user.cityId),
    createdAt: user.createdAt.toISOString(),
  };
}

/** The status is read under the lock, because a suspension can commit after the request was authenticated. */
export async function lockActiveUser(
  transaction: TransactionContext,
  userId: string,
): Promise<UserRow> {
  const user = await lockUser(transaction, userId);
  if (user?.status !== 'active') {
    throw new ApiError('unauthorized', { userId });
  }
  return user;
}

/** Locks a user who is about to become visible to others, which needs a profile. */
export async function lockPlayer(
  transaction: TransactionContext,
  userId: string,
): Promise<UserRow> {
  const user = await lockActiveUser(transaction, userId);
  if (user.displayName === null) {
    throw new ApiError('profile_required', { userId });
  }
  return user;
}

export function updateProfile(
  context: ServiceContext,
  userId: string,
  profile: ProfileBody,
): Promise<User> {
  return runTransaction(context, async transaction => {
    await lockActiveUser(transaction, userId);
    const city = await getCity(transaction, profile.cityId);
    await updateUser(transaction, userId, { ...profile, cityId: city.id });
    return getUser(transaction, userId);
  });
}

export function setPhotoUrl(
  transaction: TransactionContext,
  userId: string,
  photoUrl: string | null,
): Promise<void> {
  return updateUser(transaction, userId, { photoUrl });
}

/** The caller holds the user's lock. */
export function incrementBlockListVersion(
  transaction: TransactionContext,
  user: UserRow,
): Promise<void> {
  return updateUser(transaction, user.id, { blockListVersion: user.blockListVersion + 1 });
}
