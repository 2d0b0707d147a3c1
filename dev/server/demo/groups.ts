import type { ServiceContext } from '../../../server/src/context';
import { createComment } from '../../../server/src/modules/groups/comments';
import { createGroup } from '../../../server/src/modules/groups/groups';
import { joinGroup } from '../../../server/src/modules/groups/members';
import { createPost, setPostReaction } from '../../../server/src/modules/groups/posts';
import { rewindClock, sendDemoMessages } from './chats';
import { uploadDemoPhoto } from './files';
import { createGeneratedPlayer, type TestLoginIds } from './players';
import { DEMO_CITY_IDS } from './venues';

const { portland, london, munich } = DEMO_CITY_IDS;

// prettier-ignore
const OTHER_GROUPS = [
  { name: 'Portland Women’s Futsal', description: 'Indoor games all winter. Every level welcome.', cityId: portland },
  { name: 'Keepers Wanted', description: 'Find a goalkeeper, or a game that needs one.', cityId: portland },
  { name: 'East London 5s', description: 'Cage games after work.', cityId: london },
  { name: 'Isarkicker', description: 'Locker kicken am Fluss.', cityId: munich },
];

async function seedEastsideFeed(
  context: ServiceContext,
  groupId: string,
  { player, organizer, plus }: TestLoginIds,
): Promise<void> {
  const photo = await uploadDemoPhoto(context, plus);
  await createPost(
    rewindClock(context, 1500),
    { groupId, userId: plus },
    { body: 'Not a bad view from the back line last night.', attachmentIds: [photo.id] },
  );

  const { id: postId } = await createPost(
    rewindClock(context, 130),
    { groupId, userId: organizer },
    {
      body: 'The new turf at Larkspur Commons opens next week. Who’s up for a regular Wednesday game? All levels welcome.',
    },
  );
  const question = await createComment(rewindClock(context, 70), player, {
    postId,
    body: 'Count me in. Does it have lights?',
  });
  await createComment(rewindClock(context, 48), organizer, {
    postId,
    parentCommentId: question.id,
    body: 'Yes, on until 10 PM.',
  });
  await createComment(rewindClock(context, 12), plus, {
    postId,
    body: 'Any time after 6 works for me.',
  });
  for (const userId of [player, plus]) {
    await setPostReaction(context, userId, postId, true);
  }
}

export async function seedGroups(context: ServiceContext, loginIds: TestLoginIds): Promise<void> {
  const { player, organizer, plus } = loginIds;
  const { id: groupId } = await createGroup(context, organizer, {
    name: 'Eastside Pickup',
    description: 'Friendly games east of the river, most evenings and weekends.',
    cityId: portland,
  });
  for (const userId of [player, plus]) {
    await joinGroup(context, userId, groupId);
  }
  await seedEastsideFeed(context, groupId, loginIds);
  await sendDemoMessages(
    context,
    groupId,
    [plus],
    [{ author: 0, minutesAgo: 35, body: 'Two spots free tomorrow if anyone fancies it' }],
  );

  for (const fields of OTHER_GROUPS) {
    const userId = await createGeneratedPlayer(context, fields.cityId);
    const group = await createGroup(context, userId, fields);
    await createPost(
      rewindClock(context, 3000),
      { groupId: group.id, userId },
      { body: 'Welcome! Say hello and tell us where you like to play.' },
    );
    await joinGroup(context, userId, groupId);
  }
}
