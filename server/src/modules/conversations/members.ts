import type { ServiceContext } from '../../context';
import type { TransactionContext } from '../../database/transaction';
import { ApiError } from '../../http/ApiError';
import { findMemberAccess, type MemberAccess } from './inboxRepository';
import { insertMember, type MemberKey } from './repository';

export {
  deleteMember as removeChatMember,
  findVisibleMemberIds,
  updateChatTitle,
} from './repository';

/** The chat of a match has the match's id, and is created with its first member. */
export async function addMatchChatMember(
  transaction: TransactionContext,
  matchId: string,
  userId: string,
): Promise<void> {
  await insertMember(
    transaction,
    { id: matchId, type: 'match', matchId, createdAt: transaction.clock.now() },
    userId,
  );
}

/** The chat of a group has the group's id, and is created with its first member. */
export async function addGroupChatMember(
  transaction: TransactionContext,
  group: { id: string; name: string },
  userId: string,
): Promise<void> {
  await insertMember(
    transaction,
    { id: group.id, type: 'group', title: group.name, createdAt: transaction.clock.now() },
    userId,
  );
}

export async function getMemberAccess(
  context: ServiceContext,
  member: MemberKey,
): Promise<MemberAccess> {
  const access = await findMemberAccess(context, member);
  if (!access) {
    throw new ApiError(
      'not_found',
      { conversationId: member.conversationId },
      { userMessage: 'You’re no longer in this chat.' },
    );
  }
  if (!access.hasNoBlock) {
    throw new ApiError('messaging_unavailable', { conversationId: member.conversationId });
  }
  return access;
}

export async function assertCanWrite(context: ServiceContext, member: MemberKey): Promise<void> {
  if ((await getMemberAccess(context, member)).isReadOnly) {
    throw new ApiError('conversation_read_only', { conversationId: member.conversationId });
  }
}
