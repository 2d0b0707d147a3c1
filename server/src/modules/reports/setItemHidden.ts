import type { TransactionContext } from '../../database/transaction';
import { setMessageHidden } from '../conversations/messages';
import { setCommentHidden } from '../groups/comments';
import { setPostHidden } from '../groups/posts';
import { setMatchHidden } from '../matches/setMatchHidden';
import { updateItem, type ReportedItemRow } from './repository';

const HIDDEN_SETTERS = {
  message: setMessageHidden,
  post: setPostHidden,
  comment: setCommentHidden,
  match: setMatchHidden,
};

/** Does nothing to a user, who can only be suspended. */
export async function setItemHidden(
  transaction: TransactionContext,
  item: ReportedItemRow,
  isHidden: boolean,
): Promise<void> {
  if (item.targetType !== 'user' && item.isHidden !== isHidden) {
    await HIDDEN_SETTERS[item.targetType](transaction, item.targetId, isHidden);
    await updateItem(transaction, item.id, { isHidden });
  }
}
