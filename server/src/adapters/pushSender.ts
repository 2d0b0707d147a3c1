import type { PushMessage } from '@sidefoot/api-contract';

import type { ApnsEnvironment } from '../database/schema';

export interface PushDestination {
  token: string;
  environment: ApnsEnvironment;
}

export type PushResult =
  | { status: 'accepted' }
  /** The token is unusable unless it was registered after invalidatedAt. */
  | { status: 'invalid_token'; invalidatedAt: Date }
  /** A configuration or payload defect, which a retry would repeat. */
  | { status: 'rejected'; reason: string }
  | { status: 'throttled' | 'connection_failed' | 'unavailable' };

/** Sends to iOS devices. A failed delivery is a result, not an exception. */
export interface PushSender {
  sendPush(destination: PushDestination, message: PushMessage): Promise<PushResult>;
}
