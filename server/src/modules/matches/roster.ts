// Every change of a participation goes through this file. Callers hold the match's lock.
import type { ParticipationState } from '@sidefoot/api-contract';

import type { TransactionContext } from '../../database/transaction';
import type { UserRow } from '../users/service';
import { getMatchStatus } from './matchStatus';
import {
  findPromotableParticipations,
  insertParticipation,
  updateParticipationState,
  type ParticipationRow,
} from './participationRepository';
import { addToConfirmedCount } from './repository';

async function changeConfirmedCount(
  transaction: TransactionContext,
  matchId: string,
  delta: 1 | -1,
): Promise<void> {
  const now = transaction.clock.now();
  const match = await addToConfirmedCount(transaction, matchId, delta);
  const status = getMatchStatus(match, now);
  const previousStatus = getMatchStatus(
    { ...match, confirmedCount: match.confirmedCount - delta },
    now,
  );
  if (status !== previousStatus) {
    transaction.publishEvent({ type: 'match.status', matchId, status });
  }
}

async function applyStateChange(
  transaction: TransactionContext,
  { matchId, userId, state }: ParticipationRow,
  previousState: ParticipationState | null,
): Promise<void> {
  if (state === 'confirmed') {
    await changeConfirmedCount(transaction, matchId, 1);
  } else if (previousState === 'confirmed') {
    await changeConfirmedCount(transaction, matchId, -1);
  }
  transaction.publishEvent({ type: 'participation.changed', matchId, userId, state });
}

export async function addParticipation(
  transaction: TransactionContext,
  matchId: string,
  user: UserRow,
  state: ParticipationState,
): Promise<ParticipationRow> {
  const participation = await insertParticipation(transaction, {
    matchId,
    userId: user.id,
    state,
    position: user.position,
    joinedAt: transaction.clock.now(),
  });
  await applyStateChange(transaction, participation, null);
  return participation;
}

export async function changeParticipationState(
  transaction: TransactionContext,
  participation: ParticipationRow,
  state: ParticipationState,
): Promise<void> {
  if (state !== participation.state) {
    const updatedParticipation = await updateParticipationState(
      transaction,
      participation.id,
      state,
    );
    await applyStateChange(transaction, updatedParticipation, participation.state);
  }
}

/** Confirms one waitlisted player for each free spot. Call it after anything that can free a spot. */
export async function promoteWaitlistedPlayers(
  transaction: TransactionContext,
  matchId: string,
): Promise<void> {
  for (const participation of await findPromotableParticipations(transaction, matchId)) {
    await changeParticipationState(transaction, participation, 'confirmed');
  }
}
