import type { Author, Page, PageQuery, User } from '@sidefoot/api-contract';

import type { ServiceContext } from '../../context';
import { runTransaction, type TransactionContext } from '../../database/transaction';
import { ApiError } from '../../http/ApiError';
import { createPage, parsePageRequest, timeCursorSchema } from '../../http/paging';
import {
  findUser,
  getUser,
  incrementBlockListVersion,
  lockActiveUser,
  type UserRow,
} from '../users/service';
import { deleteBlock, findBlockedPlayers, insertBlock, type BlockKey } from './repository';

/** Only the blocker's devices get the event, because the blocked user is not told. */
async function publishBlockChange(
  transaction: TransactionContext,
  blocker: UserRow,
): Promise<void> {
  await incrementBlockListVersion(transaction, blocker);
  transaction.publishEvent({ type: 'block.changed', userId: blocker.id });
}

/** Returns the blocker. A repeat changes nothing. */
export function blockUser(context: ServiceContext, block: BlockKey): Promise<User> {
  const { blockerId, blockedId } = block;
  return runTransaction(context, async transaction => {
    if (blockedId === blockerId) {
      throw new ApiError(
        'invalid_request',
        { reason: 'userId is the requesting user' },
        { userMessage: 'You can’t block yourself.' },
      );
    }
    const blocker = await lockActiveUser(transaction, blockerId);
    if (!(await findUser(transaction, blockedId))) {
      throw new ApiError('not_found', { userId: blockedId });
    }
    if (await insertBlock(transaction, block, transaction.clock.now())) {
      await publishBlockChange(transaction, blocker);
    }
    return getUser(transaction, blockerId);
  });
}

/** Returns the blocker. A block in the other direction stays. */
export function unblockUser(context: ServiceContext, block: BlockKey): Promise<User> {
  return runTransaction(context, async transaction => {
    const blocker = await lockActiveUser(transaction, block.blockerId);
    if (await deleteBlock(transaction, block)) {
      await publishBlockChange(transaction, blocker);
    }
    return getUser(transaction, blocker.id);
  });
}

export async function listBlockedPlayers(
  context: ServiceContext,
  blockerId: string,
  query: PageQuery,
): Promise<Page<Author>> {
  const pageRequest = parsePageRequest(timeCursorSchema, query);
  return createPage(await findBlockedPlayers(context, blockerId, pageRequest), pageRequest, {
    toItem: row => row.player,
    toCursor: row => ({ time: row.createdAt, id: row.player.userId }),
  });
}
