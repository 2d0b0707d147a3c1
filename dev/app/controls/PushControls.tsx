import { useState, type ReactNode } from 'react';

import type { FakePush } from '../fakes/FakePush';
import { ActionGroup } from './ControlGroup';

const TEST_MESSAGE = {
  id: 'test',
  title: 'Test push',
  body: 'Tap to open your notifications.',
  path: '/notifications',
};

export function PushControls({ push }: { push: FakePush }): ReactNode {
  const [note, setNote] = useState<string>();

  function showLastMessage(): void {
    const message = push.shownMessages.at(-1);
    setNote(message ? `${message.title}: ${message.body}` : 'None shown yet');
  }

  function sendTestMessage(): void {
    push.emitMessage(TEST_MESSAGE);
    showLastMessage();
  }

  function openLastMessage(): void {
    const message = push.shownMessages.at(-1);
    if (message) {
      push.openNotification(message.path);
    }
    showLastMessage();
  }

  return (
    <ActionGroup
      title="Push"
      note={note}
      actions={{ 'Send a test push': sendTestMessage, 'Tap the last push': openLastMessage }}
    />
  );
}
