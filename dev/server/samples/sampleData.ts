// One of every resource, so that each sample request is valid once.
import { randomBytes, randomUUID } from 'node:crypto';

import type { CreateMatchBody, SavedSearchBody, TemplateBody } from '@sidefoot/api-contract';
import { addDays } from 'date-fns/addDays';
import sharp from 'sharp';

import { requestSignInCode } from '../../../server/src/modules/auth/requestSignInCode';
import { sendMessage } from '../../../server/src/modules/conversations/sendMessage';
import { createSignedLink } from '../../../server/src/modules/downloads/service';
import { addFavorite } from '../../../server/src/modules/favorites/service';
import { createComment } from '../../../server/src/modules/groups/comments';
import { createGroup } from '../../../server/src/modules/groups/groups';
import { joinGroup } from '../../../server/src/modules/groups/members';
import { createPost } from '../../../server/src/modules/groups/posts';
import { createMatch } from '../../../server/src/modules/matches/createMatch';
import { joinMatch } from '../../../server/src/modules/matches/joinMatch';
import { removePlayer } from '../../../server/src/modules/matches/rosterActions';
import { storeUpload } from '../../../server/src/modules/media/storeUpload';
import { createReport } from '../../../server/src/modules/reports/createReport';
import { saveSearch } from '../../../server/src/modules/savedSearches/service';
import { saveTemplate } from '../../../server/src/modules/templates/service';
import { setUserRole } from '../../../server/src/modules/users/accountStatus';
import { createVenue } from '../../../server/src/modules/venues/service';
import { shiftClock } from '../demo/matches';
import { DEMO_CITY_IDS, DEMO_VENUES } from '../demo/venues';
import type { DevContext } from '../devContext';
import { createGeneratedUser, type GeneratedUser } from '../generatedUser';
import { subscribeUser } from '../store/storeActions';

export const SAMPLE_CITY_ID = DEMO_CITY_IDS.portland;
export const SAMPLE_PHOTO = await sharp({
  create: { width: 64, height: 48, channels: 3, background: 'green' },
})
  .jpeg()
  .toBuffer();
export const SAMPLE_SEARCH: SavedSearchBody = {
  cityId: SAMPLE_CITY_ID,
  radiusKm: 10,
  levels: [1],
  weekdays: [6],
  alertOn: true,
};

interface MatchSamples {
  venueId: string;
  matchBody: CreateMatchBody;
  templateBody: TemplateBody;
  matchId: string;
  pastMatchId: string;
  templateId: string;
  savedSearchId: string;
  removedUserId: string;
}

type CommunitySamples = Record<
  'messageId' | 'uploadId' | 'signature' | 'groupId' | 'postId' | 'commentId' | 'reportedItemId',
  string
>;
type AccountSamples = Record<
  'signedTransaction' | 'signedPayload' | 'signInCode' | 'deviceToken',
  string | undefined
>;

export interface SampleData extends MatchSamples, CommunitySamples, AccountSamples {
  /** A paid staff member who organizes the matches and owns the group. */
  owner: GeneratedUser;
  /** Has joined the matches and the group. */
  member: GeneratedUser;
  outsider: GeneratedUser;
}

async function createMatchSamples(
  context: DevContext,
  ownerId: string,
  memberId: string,
): Promise<MatchSamples> {
  const getStartLocal = (dayOffset: number): string =>
    `${addDays(context.clock.now(), dayOffset).toISOString().slice(0, 10)}T19:00`;
  const { id: venueId } = await createVenue(context, DEMO_VENUES.millrace);
  const fields = {
    venueId,
    title: 'Sample match',
    durationMin: 60,
    capacity: 10,
    skillLevel: 3,
    autoConfirm: true,
    notes: 'Notes',
    feeNote: '$5',
  } as const;
  const matchBody = { ...fields, startLocal: getStartLocal(3) };
  const templateBody = { ...fields, weekday: 6, localTime: '10:00' } as const;

  const pastContext = shiftClock(context, -5);
  const { id: pastMatchId } = await createMatch(pastContext, ownerId, {
    ...fields,
    startLocal: getStartLocal(-3),
  });
  await joinMatch(pastContext, memberId, pastMatchId);
  const { id: matchId } = await createMatch(context, ownerId, matchBody);
  const { id: removedUserId } = await createGeneratedUser(context);
  await joinMatch(context, memberId, matchId);
  await joinMatch(context, removedUserId, matchId);
  await removePlayer(context, { organizerId: ownerId, matchId, userId: removedUserId });

  await addFavorite(context, ownerId, venueId);
  const { id: templateId } = await saveTemplate(context, ownerId, templateBody);
  const { id: savedSearchId } = await saveSearch(context, ownerId, SAMPLE_SEARCH);
  return {
    venueId,
    matchBody,
    templateBody,
    matchId,
    pastMatchId,
    templateId,
    savedSearchId,
    removedUserId,
  };
}

async function createCommunitySamples(
  context: DevContext,
  ownerId: string,
  memberId: string,
  conversationId: string,
): Promise<CommunitySamples> {
  const { id: messageId } = await sendMessage(context, ownerId, {
    conversationId,
    clientMessageId: randomUUID(),
    body: 'Message',
  });
  const { id: uploadId } = await storeUpload(context, ownerId, {
    fileName: 'photo.jpg',
    readContent: () => SAMPLE_PHOTO,
  });
  const [, signature = ''] = (await createSignedLink(context, ownerId, uploadId)).url.split('=');
  const { id: groupId } = await createGroup(context, ownerId, {
    name: 'Sample group',
    description: '',
    cityId: SAMPLE_CITY_ID,
  });
  await joinGroup(context, memberId, groupId);
  const { id: postId } = await createPost(context, { groupId, userId: ownerId }, { body: 'Post' });
  const { id: commentId } = await createComment(context, memberId, { postId, body: 'Comment' });
  await createReport(context, ownerId, {
    targetType: 'comment',
    targetId: commentId,
    reason: 'spam',
  });
  const { id: reportedItemId } = await context.database
    .selectFrom('reportedItems')
    .select('id')
    .where('targetId', '=', commentId)
    .executeTakeFirstOrThrow();
  return { messageId, uploadId, signature, groupId, postId, commentId, reportedItemId };
}

async function createAccountSamples(
  context: DevContext,
  owner: GeneratedUser,
): Promise<AccountSamples> {
  await setUserRole(context, owner.id, 'staff');
  const { signedTransaction } = await subscribeUser(context, owner.id, 'yearly');
  const [signedPayload] = await context.devStore.simulateEvent(
    owner.id,
    'cancellation',
    context.clock.now(),
  );
  // The user's id stands in for the IP address, so that the limit for each address is not reached.
  await requestSignInCode(context, owner.email, owner.id);
  return {
    signedTransaction,
    signedPayload,
    signInCode: context.mailer.findLatestSignInCode(owner.email),
    deviceToken: randomBytes(32).toString('hex'),
  };
}

export async function createSampleData(context: DevContext): Promise<SampleData> {
  const owner = await createGeneratedUser(context);
  const member = await createGeneratedUser(context);
  const outsider = await createGeneratedUser(context);
  const account = await createAccountSamples(context, owner);
  const matches = await createMatchSamples(context, owner.id, member.id);
  const community = await createCommunitySamples(context, owner.id, member.id, matches.matchId);
  return { owner, member, outsider, ...account, ...matches, ...community };
}
