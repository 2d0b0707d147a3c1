import type { PushMessage } from '@sidefoot/api-contract';

import type { PushDestination, PushResult, PushSender } from '../../server/src/adapters/pushSender';

export class FakePushSender implements PushSender {
  private readonly sentPushes: { token: string; message: PushMessage }[] = [];

  constructor(private readonly onPush?: (message: PushMessage) => void) {}

  sendPush({ token }: PushDestination, message: PushMessage): Promise<PushResult> {
    this.sentPushes.push({ token, message });
    this.onPush?.(message);
    return Promise.resolve({ status: 'accepted' });
  }

  listMessages(token: string): PushMessage[] {
    return this.sentPushes.filter(push => push.token === token).map(push => push.message);
  }
}
