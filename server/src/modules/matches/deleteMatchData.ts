import type { DeleteAccountQuery } from '@sidefoot/api-contract';

import type { TransactionContext } from '../../database/transaction';
import { eraseNotesOfOrganizer } from './repository';
import { withdrawFromUpcomingMatches } from './withdrawFromUpcomingMatches';

/** For account deletion. */
export async function deleteMatchData(
  transaction: TransactionContext,
  userId: string,
  { eraseText }: DeleteAccountQuery,
): Promise<void> {
  await withdrawFromUpcomingMatches(transaction, userId);
  if (eraseText) {
    await eraseNotesOfOrganizer(transaction, userId);
  }
}
