import type { TransactionContext } from '../../database/transaction';
import type { UserRow } from '../users/service';
import { deleteCodesOfEmail } from './codeRepository';
import { hashSecret } from './hashSecret';
import { eraseIdentities } from './identities';
import { endAllSessions } from './sessions';

/** For account deletion. */
export async function deleteCredentials(
  transaction: TransactionContext,
  user: UserRow,
): Promise<void> {
  await endAllSessions(transaction, user.id);
  await eraseIdentities(transaction, user.id);
  if (user.email !== null) {
    await deleteCodesOfEmail(transaction, hashSecret(transaction, user.email));
  }
}
