import { expect, it } from 'vitest';

import {
  addTestMember,
  createTestComment,
  createTestGroup,
  createTestPost,
  createTestUpload,
  createTestUser,
  sendRequest,
  setUpTestServer,
} from '../../../../test/server';

setUpTestServer();

async function listItems(path: string, user) {
  return (await sendRequest(`GET ${path}`, { user })).body.items;
}

/** The owner is the post's author. */
async function createGroupWithPost() {
  const group = await createTestGroup();
  return { ...group, postId: (await createTestPost(group.owner.id, group.groupId)).id };
}

it('shows the feed, newest first, to a user who is not a member', async () => {
  const { groupId, owner } = await createTestGroup();
  await createTestPost(owner.id, groupId, { body: 'Older' });
  await createTestPost(owner.id, groupId, { body: 'Newer' });

  expect(await listItems(`/groups/${groupId}/posts`, await createTestUser())).toMatchObject([
    { body: 'Newer' },
    { body: 'Older' },
  ]);
});

it('gives each post of the feed its first three comments in thread order', async () => {
  const { groupId, postId, member } = await createGroupWithPost();
  const first = await createTestComment(member.id, postId, { body: 'First' });
  await createTestComment(member.id, postId, { body: 'Second' });
  await createTestComment(member.id, postId, { body: 'Third' });
  await createTestComment(member.id, postId, { body: 'Reply', parentCommentId: first.id });
  await createTestPost(member.id, groupId);

  expect(await listItems(`/groups/${groupId}/posts`, member)).toMatchObject([
    { firstComments: [] },
    { firstComments: [{ body: 'First' }, { body: 'Reply' }, { body: 'Second' }] },
  ]);
});

it.each([
  ['POST /groups/:groupId/posts', { body: 'Hello' }],
  ['POST /posts/:postId/comments', { body: 'Hello' }],
  ['PUT /posts/:postId/reaction', { hasReacted: true }],
])('rejects %s from a user who is not a member', async (route, body) => {
  const { groupId, postId } = await createGroupWithPost();

  const response = await sendRequest(
    route.replace(':groupId', groupId).replace(':postId', postId),
    { user: await createTestUser(), body },
  );

  expect(response.body.error.code).toBe('not_group_member');
});

it('stores one reaction when the request is repeated', async () => {
  const { postId, member } = await createGroupWithPost();
  const options = { user: member, body: { hasReacted: true } };
  await sendRequest(`PUT /posts/${postId}/reaction`, options);

  expect((await sendRequest(`PUT /posts/${postId}/reaction`, options)).body.ballReactions).toEqual([
    member.id,
  ]);
});

it('nests a reply to a reply one level deep, before later comments', async () => {
  const { postId, member } = await createGroupWithPost();
  const first = await createTestComment(member.id, postId);
  const second = await createTestComment(member.id, postId);
  const reply = await createTestComment(member.id, postId, { parentCommentId: first.id });

  const nestedReply = await createTestComment(member.id, postId, { parentCommentId: reply.id });

  expect(nestedReply.parentCommentId).toBe(first.id);
  expect((await listItems(`/posts/${postId}/comments`, member)).map(({ id }) => id)).toEqual([
    first.id,
    reply.id,
    nestedReply.id,
    second.id,
  ]);
});

it('notifies the authors of the post and of the comment about a reply', async () => {
  const { groupId, postId, owner, member } = await createGroupWithPost();
  const comment = await createTestComment(member.id, postId);

  await createTestComment((await addTestMember(groupId)).id, postId, {
    parentCommentId: comment.id,
  });

  expect(await listItems('/notifications', member)).toMatchObject([
    { body: 'Member replied to your comment.', path: `/posts/${postId}` },
  ]);
  expect(await listItems('/notifications', owner)).toMatchObject([
    { type: 'post_commented' },
    { type: 'post_commented' },
  ]);
});

it('does not notify an author of their own comment', async () => {
  const { postId, owner } = await createGroupWithPost();

  await createTestComment(owner.id, postId);

  expect(await listItems('/notifications', owner)).toEqual([]);
});

it('lets the owner remove the post of a member, with its attachment', async () => {
  const { groupId, owner, member } = await createTestGroup();
  const photo = await createTestUpload(member.id);
  const post = await createTestPost(member.id, groupId, { attachmentIds: [photo.id] });

  await sendRequest(`DELETE /posts/${post.id}`, { user: owner });

  expect(await listItems(`/groups/${groupId}/posts`, member)).toEqual([]);
  expect((await sendRequest(`GET ${photo.url}`, { user: member })).status).toBe(404);
});

it('rejects the deletion of a post by another member', async () => {
  const { postId, member } = await createGroupWithPost();

  expect((await sendRequest(`DELETE /posts/${postId}`, { user: member })).status).toBe(403);
});

it('lets an author delete their comment', async () => {
  const { postId, member } = await createGroupWithPost();
  const comment = await createTestComment(member.id, postId);

  await sendRequest(`DELETE /comments/${comment.id}`, { user: member });

  expect(await listItems(`/posts/${postId}/comments`, member)).toEqual([]);
});
