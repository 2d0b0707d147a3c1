import { expect, it } from 'vitest';

import {
  addTestMember,
  CITY_IDS,
  context,
  createTestGroup,
  createTestUser,
  sendRequest,
  setUpTestServer,
} from '../../../../test/server';
import { editGroup, getGroup } from './groups';
import { joinGroup, leaveGroup, removeMember } from './members';

setUpTestServer();

async function searchGroupNames(query) {
  const response = await sendRequest('GET /groups', { user: await createTestUser(), query });
  return response.body.items.map(group => group.name);
}

async function listGroupChats(user) {
  return (await sendRequest('GET /conversations?type=group', { user })).body.items;
}

it('finds a group by name without case or accents', async () => {
  await createTestGroup({ name: 'Fútbol de Domingo' });

  expect(await searchGroupNames({ q: ' FUTBOL  domingo' })).toEqual(['Fútbol de Domingo']);
});

it('finds the groups of a city, largest first', async () => {
  await createTestGroup({ name: 'Small', cityId: CITY_IDS.sydney });
  await addTestMember((await createTestGroup({ name: 'Large', cityId: CITY_IDS.sydney })).groupId);

  expect(await searchGroupNames({ cityId: CITY_IDS.sydney })).toEqual(['Large', 'Small']);
});

it('counts one member for parallel joins of one user', async () => {
  const { groupId } = await createTestGroup();
  const user = await createTestUser();

  await Promise.all([1, 2, 3].map(() => joinGroup(context, user.id, groupId)));

  expect(await getGroup(context, user.id, groupId)).toMatchObject({
    memberCount: 3,
    viewerRole: 'member',
  });
});

it('lists the chat of the group for a member until they leave', async () => {
  const { groupId, member } = await createTestGroup();
  expect(await listGroupChats(member)).toMatchObject([{ groupId }]);

  await leaveGroup(context, member.id, groupId);

  expect(await listGroupChats(member)).toEqual([]);
});

it('renames the chat with the group', async () => {
  const { groupId, owner } = await createTestGroup();

  await editGroup(context, owner.id, groupId, { name: 'New Name', description: '' });

  expect(await listGroupChats(owner)).toMatchObject([{ title: 'New Name' }]);
});

it('makes the earliest member the owner when the owner leaves', async () => {
  const { groupId, owner, member } = await createTestGroup();
  await addTestMember(groupId);

  await leaveGroup(context, owner.id, groupId);

  expect(await getGroup(context, member.id, groupId)).toMatchObject({ viewerRole: 'owner' });
});

it('stops listing a group when its last member leaves', async () => {
  const { groupId, owner, member } = await createTestGroup({ name: 'Abandoned' });

  await Promise.all([owner, member].map(user => leaveGroup(context, user.id, groupId)));

  expect(await searchGroupNames({ q: 'Abandoned' })).toEqual([]);
});

it('rejects the join of a removed member, also after a leave', async () => {
  const { groupId, owner, member } = await createTestGroup();
  await removeMember(context, owner.id, { groupId, userId: member.id });
  await leaveGroup(context, member.id, groupId);

  await expect(joinGroup(context, member.id, groupId)).rejects.toMatchObject({
    code: 'removed_from_group',
  });
});

it('rejects a removal by a member who is not the owner', async () => {
  const { groupId, owner, member } = await createTestGroup();

  await expect(
    removeMember(context, member.id, { groupId, userId: owner.id }),
  ).rejects.toMatchObject({ code: 'not_group_owner' });
});

it('rejects an edit by a member who is not the owner', async () => {
  const { groupId, member } = await createTestGroup();

  await expect(
    editGroup(context, member.id, groupId, { name: 'New Name', description: '' }),
  ).rejects.toMatchObject({ code: 'not_group_owner' });
});
