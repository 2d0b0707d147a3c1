import type { Logger } from 'pino';

import { readVariableGroup, type Config } from '../../config';
import { systemClock } from '../../time/clock';
import type { PushSender } from '../pushSender';
import { ApnsPushSender } from './ApnsPushSender';

const APNS_VARIABLES = ['APNS_TEAM_ID', 'APNS_KEY_ID', 'APNS_PRIVATE_KEY', 'APNS_TOPIC'] as const;
const REQUEST_TIMEOUT_MS = 8000;

/** Returns null when APNs is not configured. */
export function createApnsPushSender(config: Config, logger: Logger): PushSender | null {
  const variables = readVariableGroup(config, logger, 'APNs', APNS_VARIABLES);
  if (!variables) {
    return null;
  }
  return new ApnsPushSender({
    teamId: variables.APNS_TEAM_ID,
    keyId: variables.APNS_KEY_ID,
    privateKey: variables.APNS_PRIVATE_KEY,
    topic: variables.APNS_TOPIC,
    origins: {
      production: 'https://api.push.apple.com',
      sandbox: 'https://api.sandbox.push.apple.com',
    },
    timeoutMs: REQUEST_TIMEOUT_MS,
    clock: systemClock,
    logger,
  });
}
