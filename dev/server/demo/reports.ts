import { randomUUID } from 'node:crypto';

import type { ServiceContext } from '../../../server/src/context';
import { blockUser } from '../../../server/src/modules/blocks/service';
import { openDirectConversation } from '../../../server/src/modules/conversations/inbox';
import { sendMessage } from '../../../server/src/modules/conversations/sendMessage';
import { joinGroup } from '../../../server/src/modules/groups/members';
import { createPost } from '../../../server/src/modules/groups/posts';
import { createReport } from '../../../server/src/modules/reports/createReport';
import { resolveReports } from '../../../server/src/modules/reports/resolveReports';
import { setUserRole } from '../../../server/src/modules/users/accountStatus';
import { rewindClock, sendDemoMessages } from './chats';
import { uploadDemoPhoto } from './files';
import { createGeneratedPlayer, type TestLoginIds } from './players';
import { DEMO_CITY_IDS } from './venues';

async function seedSuspension(
  context: ServiceContext,
  { organizer, staff }: TestLoginIds,
): Promise<void> {
  const targetId = await createGeneratedPlayer(context, DEMO_CITY_IDS.portland);
  await createReport(rewindClock(context, 2900), organizer, {
    targetType: 'user',
    targetId,
    reason: 'underage',
    note: 'Told us after the game that they’re 16.',
  });
  const item = await context.database
    .selectFrom('reportedItems')
    .select('id')
    .where('targetId', '=', targetId)
    .executeTakeFirstOrThrow();
  await resolveReports(rewindClock(context, 2800), staff, item.id, 'suspend');
}

async function seedAutoHiddenPost(context: ServiceContext, reporterIds: string[]): Promise<void> {
  const userId = await createGeneratedPlayer(context, DEMO_CITY_IDS.portland);
  const { id: groupId } = await context.database
    .selectFrom('groups')
    .select('id')
    .where('name', '=', 'Keepers Wanted')
    .executeTakeFirstOrThrow();
  await joinGroup(context, userId, groupId);
  const photo = await uploadDemoPhoto(context, userId);
  const post = await createPost(
    rewindClock(context, 400),
    { groupId, userId },
    {
      body: 'PRO TRIALS this weekend!! Scouts guaranteed. Send me $80 today to hold your place.',
      attachmentIds: [photo.id],
    },
  );
  for (const [index, reporterId] of reporterIds.entries()) {
    await createReport(rewindClock(context, 380 - 45 * index), reporterId, {
      targetType: 'post',
      targetId: post.id,
      reason: 'spam',
    });
  }
}

async function seedReportedMessage(context: ServiceContext, reporterId: string): Promise<void> {
  const authorId = await createGeneratedPlayer(context, DEMO_CITY_IDS.portland);
  const { id: conversationId } = await openDirectConversation(context, authorId, reporterId);
  await sendDemoMessages(
    context,
    conversationId,
    [authorId, reporterId],
    [
      { author: 0, minutesAgo: 130, body: 'You cost us that game' },
      { author: 1, minutesAgo: 126, body: 'It’s a friendly. Please leave it.' },
    ],
  );
  const message = await sendMessage(rewindClock(context, 122), authorId, {
    conversationId,
    clientMessageId: randomUUID(),
    body: 'Show up next week and you’ll regret it.',
  });
  await createReport(rewindClock(context, 115), reporterId, {
    targetType: 'message',
    targetId: message.id,
    reason: 'harassment',
    note: 'They shouted at me on the pitch too.',
  });
  await blockUser(context, { blockerId: reporterId, blockedId: authorId });
}

export async function seedReports(context: ServiceContext, loginIds: TestLoginIds): Promise<void> {
  const { player, organizer, plus, staff } = loginIds;
  await setUserRole(context, staff, 'staff');
  await seedSuspension(context, loginIds);
  await seedAutoHiddenPost(context, [player, organizer, plus]);
  await seedReportedMessage(context, plus);
}
