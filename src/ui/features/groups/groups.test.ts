import { act, fireEvent, screen } from '@testing-library/react-native';
import { navigationRef } from '@ui/app/navigation/navigationRef';

import {
  fillField,
  openScreen,
  openTab,
  pressButton,
  pressDialogButton,
  renderApp,
  server,
  setUpAppTests,
  suspendPick,
  waitForSocket,
} from '../../../../test/app';

setUpAppTests();

it('finds a group by name and joins it', async () => {
  await server.createTestGroup({ name: 'Fútbol Dominical' });
  await renderApp({ user: await server.createTestUser() });
  await openTab('Inbox');
  await pressButton('Find or create a group');
  await fillField('Search all groups by name', 'futbol');
  await pressButton('Fútbol Dominical');

  await pressButton('Join group');

  expect(await screen.findByText('Post to the group')).toBeOnTheScreen();
});

it('creates a group with the user as its owner', async () => {
  const user = await server.createTestUser();
  await renderApp({ user });
  openScreen('CreateGroup', { city: user.city });
  await fillField('Group name', 'Early Birds');

  await pressButton('Create group');

  expect(await screen.findByText('Owner')).toBeOnTheScreen();
});

it('shows a new post in the feed', async () => {
  const { groupId, member } = await server.createTestGroup();
  await renderApp({ user: member });
  openScreen('Group', { groupId });
  await pressButton('Post to the group');
  await fillField('What’s on your mind?', 'Game on Wednesday?');

  await pressButton('Post');

  expect(await screen.findByText('Game on Wednesday?')).toBeOnTheScreen();
});

it.each(['Post', 'Choose a PDF'])(
  'disables %s while the photos of a post are being prepared',
  async name => {
    const { groupId, member } = await server.createTestGroup();
    const { device } = await renderApp({ user: member });
    suspendPick(device);
    openScreen('NewPost', { groupId });

    await pressButton('Choose from library');

    expect(screen.getByRole('button', { name })).toBeDisabled();
  },
);

it('stays in the group when the post form was closed before its response', async () => {
  const { groupId, member } = await server.createTestGroup();
  const { services } = await renderApp({ user: member });
  openScreen('Group', { groupId });
  await pressButton('Post to the group');
  await fillField('What’s on your mind?', 'Game on Wednesday?');
  let resolveResponse;
  const response = new Promise(resolve => (resolveResponse = resolve));
  const sendRequest = services.api.request.bind(services.api);
  jest
    .spyOn(services.api, 'request')
    .mockImplementation((method, ...rest) =>
      method === 'POST' ? response : sendRequest(method, ...rest),
    );
  await pressButton('Post');
  await pressButton('Close');
  await pressDialogButton('Discard');
  await screen.findByText('No posts yet');

  await act(async () => resolveResponse());

  expect(screen.getByText('No posts yet')).toBeOnTheScreen();
});

it('sends a comment as a reply after Reply is pressed', async () => {
  const { groupId, owner, member } = await server.createTestGroup();
  const post = await server.createTestPost(owner.id, groupId);
  const comment = await server.createTestComment(owner.id, post.id);
  await renderApp({ user: member });
  openScreen('Post', { postId: post.id });
  await pressButton('Reply to Founder');
  await fillField('Write a comment', 'Count me in');

  await pressButton('Send');

  await screen.findByText('2 comments');
  const { body: page } = await server.sendRequest(`GET /posts/${post.id}/comments`, {
    user: owner,
  });
  expect(page.items[1]).toMatchObject({ body: 'Count me in', parentCommentId: comment.id });
});

it('starts a reply from a comment in the feed', async () => {
  const { groupId, owner, member } = await server.createTestGroup();
  await server.createTestComment(owner.id, (await server.createTestPost(owner.id, groupId)).id);
  await renderApp({ user: member });
  openScreen('Group', { groupId });

  await pressButton('Reply to Founder');

  expect(await screen.findByRole('button', { name: 'Cancel reply' })).toBeOnTheScreen();
});

it('keeps the text that is typed while a comment is being sent', async () => {
  const { groupId, member } = await server.createTestGroup();
  const post = await server.createTestPost(member.id, groupId);
  await renderApp({ user: member });
  openScreen('Post', { postId: post.id });
  await fillField('Write a comment', 'First.');
  await pressButton('Send');

  await fillField('Write a comment', 'First. Second');

  await screen.findByText('1 comment');
  expect(screen.getByLabelText('Write a comment')).toHaveDisplayValue('Second');
});

it('shows the post of another member while the feed is open', async () => {
  const { groupId, owner, member } = await server.createTestGroup();
  const { services } = await renderApp({ user: member });
  openScreen('Group', { groupId });
  await screen.findByText('No posts yet');
  await waitForSocket(services);

  await server.createTestPost(owner.id, groupId, { body: 'Just in' });

  expect(await screen.findByText('Just in')).toBeOnTheScreen();
});

it('lets the owner remove the post of a member', async () => {
  const { groupId, owner, member } = await server.createTestGroup();
  await server.createTestPost(member.id, groupId);
  await renderApp({ user: owner });
  openScreen('Group', { groupId });
  await pressButton('Post options');
  await pressDialogButton('Delete post');
  await screen.findByText('Delete this post?');

  await pressDialogButton('Delete post');

  expect(await screen.findByText('No posts yet')).toBeOnTheScreen();
});

it('returns from the chat to the feed that opened it, without adding a screen', async () => {
  const { groupId, member } = await server.createTestGroup();
  await renderApp({ user: member });
  openScreen('Group', { groupId });
  fireEvent.press(await screen.findByRole('tab', { name: /^Chat/ }));
  await pressButton('Chat options');

  await pressDialogButton('View group');

  const routeNames = navigationRef.getRootState().routes.map(route => route.name);
  expect(routeNames).toEqual(['MainTabs', 'Group']);
});

it('shows the ball on a post before the server answers', async () => {
  const { groupId, member } = await server.createTestGroup();
  await server.createTestPost(member.id, groupId);
  const { services } = await renderApp({ user: member });
  openScreen('Group', { groupId });
  await screen.findByText('Test post');
  jest.spyOn(services.api, 'request').mockReturnValue(new Promise(() => {}));

  await pressButton('0 balls');

  expect(await screen.findByRole('button', { name: '1 ball' })).toBeOnTheScreen();
});
