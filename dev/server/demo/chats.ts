import { randomUUID } from 'node:crypto';

import type { Attachment } from '@sidefoot/api-contract';
import { subMinutes } from 'date-fns/subMinutes';

import type { ServiceContext } from '../../../server/src/context';
import { openDirectConversation } from '../../../server/src/modules/conversations/inbox';
import { toggleReaction } from '../../../server/src/modules/conversations/messages';
import { sendMessage } from '../../../server/src/modules/conversations/sendMessage';
import { uploadDemoPdf, uploadDemoPhoto } from './files';
import type { TestLoginIds } from './players';

interface DemoMessage {
  /** An index into the conversation's authorIds. */
  author: number;
  minutesAgo: number;
  body: string;
  uploadFile?: (context: ServiceContext, ownerId: string) => Promise<Attachment>;
  repliesToPrevious?: boolean;
  reactionCount?: number;
}

// prettier-ignore
const MATCH_DAY_MESSAGES: DemoMessage[] = [
  { author: 1, minutesAgo: 95, body: '', uploadFile: uploadDemoPdf },
  { author: 2, minutesAgo: 48, body: 'Field 2 tonight. Who has a ball?', uploadFile: uploadDemoPhoto, reactionCount: 4 },
  { author: 0, minutesAgo: 44, body: 'I’ve got two. There by 6:45.', repliesToPrevious: true },
  { author: 3, minutesAgo: 12, body: 'Bringing the bibs and a pump', reactionCount: 2 },
  { author: 3, minutesAgo: 11, body: 'And cones, if we need them' },
];

const PLANNING_MESSAGES: DemoMessage[] = [
  { author: 0, minutesAgo: 1600, body: 'We’re full! Anyone happy to go in goal first?' },
  { author: 1, minutesAgo: 190, body: 'I can start in goal', reactionCount: 3 },
];

const POST_MATCH_MESSAGES: DemoMessage[] = [
  { author: 1, minutesAgo: 47_500, body: 'Anyone lose a blue jacket?' },
  { author: 0, minutesAgo: 47_480, body: 'Not mine. Great game, everyone' },
];

const DIRECT_MESSAGES: DemoMessage[] = [
  { author: 0, minutesAgo: 1500, body: 'Any room in your morning game this week?' },
  {
    author: 1,
    minutesAgo: 25,
    body: 'It’s full, but join the waitlist. Someone always drops out.',
  },
];

export function rewindClock(context: ServiceContext, minutes: number): ServiceContext {
  return { ...context, clock: { now: () => subMinutes(context.clock.now(), minutes) } };
}

export async function sendDemoMessages(
  context: ServiceContext,
  conversationId: string,
  authorIds: string[],
  messages: DemoMessage[],
): Promise<void> {
  let previousMessageId: string | undefined;
  for (const {
    author,
    minutesAgo,
    body,
    uploadFile,
    repliesToPrevious,
    reactionCount = 0,
  } of messages) {
    const authorId = authorIds[author] as string;
    const message = await sendMessage(rewindClock(context, minutesAgo), authorId, {
      conversationId,
      clientMessageId: randomUUID(),
      body,
      replyToId: repliesToPrevious ? previousMessageId : undefined,
      attachmentIds: uploadFile && [(await uploadFile(context, authorId)).id],
    });
    for (const userId of authorIds.slice(0, reactionCount)) {
      await toggleReaction(context, userId, message.id);
    }
    previousMessageId = message.id;
  }
}

/** The test login is author 0, and the other confirmed players follow. */
async function seedMatchChat(
  context: ServiceContext,
  title: string,
  loginId: string,
  messages: DemoMessage[],
): Promise<void> {
  const { database } = context;
  const match = await database
    .selectFrom('matches')
    .select('id')
    .where('title', '=', title)
    .executeTakeFirstOrThrow();
  const players = await database
    .selectFrom('participations')
    .select('userId')
    .where('matchId', '=', match.id)
    .where('state', '=', 'confirmed')
    .where('userId', '<>', loginId)
    .orderBy('queueOrder')
    .execute();
  await sendDemoMessages(
    context,
    match.id,
    [loginId, ...players.map(player => player.userId)],
    messages,
  );
}

export async function seedChats(
  context: ServiceContext,
  { player, organizer, plus }: TestLoginIds,
): Promise<void> {
  await seedMatchChat(context, 'Floodlight 7s', player, MATCH_DAY_MESSAGES);
  await seedMatchChat(context, 'Morning 5v5', organizer, PLANNING_MESSAGES);
  await seedMatchChat(context, 'Lunch Break Futsal', player, POST_MATCH_MESSAGES);
  for (const userId of [player, plus]) {
    const { id } = await openDirectConversation(context, userId, organizer);
    await sendDemoMessages(context, id, [userId, organizer], DIRECT_MESSAGES);
  }
}
