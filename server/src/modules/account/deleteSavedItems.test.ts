import { expect, it } from 'vitest';

import {
  addTestFavorite,
  context,
  createPaidTestUser,
  createTestSavedSearch,
  createTestTemplate,
  sendRequest,
  setUpTestServer,
} from '../../../../test/server';
import { listFavorites } from '../favorites/service';
import { listSavedSearches } from '../savedSearches/service';
import { listTemplates } from '../templates/service';

setUpTestServer();

async function createUserWithSavedItems() {
  const user = await createPaidTestUser();
  await createTestSavedSearch(user.id);
  const { venueId } = await createTestTemplate(user.id);
  await addTestFavorite(user.id, venueId);
  return user;
}

it.each([
  ['saved searches', listSavedSearches],
  ['favorites', listFavorites],
  ['templates', listTemplates],
])('erases the %s of the deleted user only', async (_name, listItems) => {
  const user = await createUserWithSavedItems();
  const otherUser = await createUserWithSavedItems();

  await sendRequest('DELETE /account', { user });

  expect((await listItems(context, user.id)).items).toHaveLength(0);
  expect((await listItems(context, otherUser.id)).items).toHaveLength(1);
});
