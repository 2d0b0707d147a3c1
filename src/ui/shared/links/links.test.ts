import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { openScreen, renderApp, server, setUpAppTests } from '../../../../test/app';
import { openChat } from '../../../../test/app/chat';

setUpAppTests();

const openUrl = jest.mocked(Linking.openURL);
beforeEach(() => void openUrl.mockReset().mockResolvedValue(undefined));

async function pressLink(name: string) {
  fireEvent.press(await screen.findByRole('link', { name }));
}

it('opens a link in a message', async () => {
  await openChat('Park at www.example.com/lot, gate 2');

  await pressLink('www.example.com/lot');

  expect(openUrl).toHaveBeenCalledWith('https://www.example.com/lot');
});

it('opens a share link inside the app', async () => {
  const { conversationId, device, sender } = await openChat();
  const match = await server.createTestMatch();
  const body = `${device.apiUrl}/open/matches/${match.id}`;
  await server.sendTestMessage(sender.id, conversationId, { body });

  await pressLink(body);

  expect(await screen.findByRole('button', { name: /^Join match/ })).toBeOnTheScreen();
  expect(openUrl).not.toHaveBeenCalled();
});

it('opens the message sheet on a long press of a link', async () => {
  await openChat('Park at www.example.com');

  // Unlike fireEvent, userEvent stops at the innermost pressable element, as a phone does.
  await userEvent.longPress(screen.getByRole('link', { name: 'www.example.com' }));

  expect(await screen.findByRole('button', { name: 'Copy text' })).toBeOnTheScreen();
  expect(openUrl).not.toHaveBeenCalled();
});

it('offers a message’s link as an accessibility action', async () => {
  await openChat('Park at www.example.com');
  const bubble = screen.getByRole('button', { name: 'Park at www.example.com' });
  const action = bubble.props.accessibilityActions.find(
    ({ label }) => label === 'Open www.example.com',
  );

  fireEvent(bubble, 'accessibilityAction', { nativeEvent: { actionName: action.name } });

  expect(openUrl).toHaveBeenCalledWith('https://www.example.com');
});

it.each(['post', 'comment'])('opens a link in a %s', async source => {
  const { groupId, member } = await server.createTestGroup();
  const post = await server.createTestPost(member.id, groupId, {
    body: 'https://example.com/post',
  });
  await server.createTestComment(member.id, post.id, { body: 'https://example.com/comment' });
  await renderApp({ user: member });
  openScreen('Group', { groupId });

  await pressLink(`https://example.com/${source}`);

  expect(openUrl).toHaveBeenCalledWith(`https://example.com/${source}`);
});
