import type { DeleteAccountQuery } from '@sidefoot/api-contract';

import type { TransactionContext } from '../../database/transaction';
import { markMessagesOfAuthorDeleted } from './messageRepository';
import { deleteMatchChatMemberships } from './repository';

/** For account deletion. A direct conversation keeps both members, so that the other can still read it. */
export async function deleteChatData(
  transaction: TransactionContext,
  userId: string,
  { eraseText }: DeleteAccountQuery,
): Promise<void> {
  await deleteMatchChatMemberships(transaction, userId);
  // A message without text is empty once its attachments are deleted.
  await markMessagesOfAuthorDeleted(
    transaction,
    eraseText ? { authorId: userId } : { authorId: userId, body: '' },
  );
}
