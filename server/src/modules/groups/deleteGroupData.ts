import type { DeleteAccountQuery } from '@sidefoot/api-contract';

import type { TransactionContext } from '../../database/transaction';
import { deleteCommentsOfAuthor } from './commentRepository';
import { leaveAllGroups } from './members';
import { deletePostsOfAuthor } from './postRepository';

/** For account deletion. */
export async function deleteGroupData(
  transaction: TransactionContext,
  userId: string,
  { eraseText }: DeleteAccountQuery,
): Promise<void> {
  await leaveAllGroups(transaction, userId);
  if (eraseText) {
    await deletePostsOfAuthor(transaction, { authorId: userId });
    await deleteCommentsOfAuthor(transaction, userId);
  } else {
    // A post without text is empty once its attachments are deleted.
    await deletePostsOfAuthor(transaction, { authorId: userId, body: '' });
  }
}
