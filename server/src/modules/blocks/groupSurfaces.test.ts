import { beforeEach, describe, expect, it } from 'vitest';

import {
  addTestMember,
  createTestBlock,
  createTestComment,
  createTestGroup,
  createTestPost,
  listTestNotifications,
  sendRequest,
  setUpTestServer,
} from '../../../../test/server';
import { BLOCK_DIRECTIONS } from '../../../../test/server/blockDirections';

setUpTestServer();

let user, other, owner, groupId;

beforeEach(async () => {
  ({ groupId, owner, member: user } = await createTestGroup());
  other = await addTestMember(groupId);
});

function reactAsOther(postId: string) {
  return sendRequest(`PUT /posts/${postId}/reaction`, { user: other, body: { hasReacted: true } });
}

describe.each(BLOCK_DIRECTIONS)('when the user is $role', ({ createBlock }) => {
  it('omits the other’s posts', async () => {
    const post = await createTestPost(other.id, groupId);

    await createBlock(user, other);

    expect((await sendRequest(`GET /groups/${groupId}/posts`, { user })).body.items).toEqual([]);
    expect((await sendRequest(`GET /posts/${post.id}`, { user })).status).toBe(404);
  });

  it('omits the other’s comments from the list and the count', async () => {
    const post = await createTestPost(owner.id, groupId);
    await createTestComment(other.id, post.id);

    await createBlock(user, other);

    expect((await sendRequest(`GET /posts/${post.id}/comments`, { user })).body.items).toEqual([]);
    expect((await sendRequest(`GET /posts/${post.id}`, { user })).body.commentCount).toBe(0);
  });

  it('omits the other’s comments from the feed', async () => {
    await createTestComment(other.id, (await createTestPost(owner.id, groupId)).id);

    await createBlock(user, other);

    expect((await sendRequest(`GET /groups/${groupId}/posts`, { user })).body.items).toMatchObject([
      { firstComments: [] },
    ]);
  });

  it('omits the other’s reactions to a post', async () => {
    const post = await createTestPost(owner.id, groupId);
    await reactAsOther(post.id);

    await createBlock(user, other);

    expect((await sendRequest(`GET /posts/${post.id}`, { user })).body.ballReactions).toEqual([]);
  });

  it('causes no notification for the other’s reaction', async () => {
    const post = await createTestPost(user.id, groupId);
    await createBlock(user, other);

    expect((await reactAsOther(post.id)).status).toBe(404);
    expect(await listTestNotifications(user.id)).toEqual([]);
  });

  it('causes no notification for the other’s reply', async () => {
    const post = await createTestPost(owner.id, groupId);
    const { id: parentCommentId } = await createTestComment(user.id, post.id);
    await createBlock(user, other);

    const { status } = await sendRequest(`POST /posts/${post.id}/comments`, {
      user: other,
      body: { body: 'Reply', parentCommentId },
    });

    expect(status).toBe(400);
    expect(await listTestNotifications(user.id)).toEqual([]);
  });

  it('causes no notification for a third person’s reply under the other’s post', async () => {
    const post = await createTestPost(other.id, groupId);
    const { id: parentCommentId } = await createTestComment(user.id, post.id);
    await createBlock(user, other);

    await createTestComment(owner.id, post.id, { parentCommentId });

    expect(await listTestNotifications(user.id)).toEqual([]);
  });

  it('omits the notification of the other’s earlier comment', async () => {
    const post = await createTestPost(user.id, groupId);
    await createTestComment(other.id, post.id);

    await createBlock(user, other);

    expect(await listTestNotifications(user.id)).toEqual([]);
  });
});

it('omits the blocker from the members that the blocked user sees', async () => {
  await createTestBlock(other.id, user.id);

  expect((await sendRequest(`GET /groups/${groupId}/members`, { user })).body.items).toMatchObject([
    { userId: owner.id },
    { userId: user.id },
  ]);
});

it('lets the owner find and remove a member whom they blocked', async () => {
  await createTestBlock(owner.id, user.id);
  const { body: members } = await sendRequest(`GET /groups/${groupId}/members`, { user: owner });
  const { userId } = members.items.find(member => member.isBlocked);

  await sendRequest(`DELETE /groups/${groupId}/members/${userId}`, { user: owner });

  expect((await sendRequest(`GET /groups/${groupId}`, { user })).body.viewerRole).toBe('removed');
});

it.each(['groups', 'conversations'])('omits the blocker from memberIds under /%s', async path => {
  await createTestBlock(other.id, user.id);

  const response = await sendRequest(`GET /${path}/${groupId}`, { user });

  expect(response.body.memberIds).toEqual([owner.id, user.id].sort());
});
