import type { Logger } from 'pino';

import type { Config } from '../../config';
import { StartupError } from '../../startup';
import { systemClock } from '../../time/clock';
import type { PushSender } from '../pushSender';
import { ApnsPushSender } from './ApnsPushSender';

const APNS_VARIABLES = ['APNS_TEAM_ID', 'APNS_KEY_ID', 'APNS_PRIVATE_KEY', 'APNS_TOPIC'] as const;
const REQUEST_TIMEOUT_MS = 8000;

/** Returns null when no APNs variable is set, and throws a StartupError when only some are. */
export function createApnsPushSender(config: Config, logger: Logger): PushSender | null {
  const { APNS_TEAM_ID, APNS_KEY_ID, APNS_PRIVATE_KEY, APNS_TOPIC } = config;
  if (APNS_TEAM_ID && APNS_KEY_ID && APNS_PRIVATE_KEY && APNS_TOPIC) {
    return new ApnsPushSender({
      teamId: APNS_TEAM_ID,
      keyId: APNS_KEY_ID,
      privateKey: APNS_PRIVATE_KEY,
      topic: APNS_TOPIC,
      origins: {
        production: 'https://api.push.apple.com',
        sandbox: 'https://api.sandbox.push.apple.com',
      },
      timeoutMs: REQUEST_TIMEOUT_MS,
      clock: systemClock,
      logger,
    });
  }
  const missingVariables = APNS_VARIABLES.filter(name => !config[name]);
  if (missingVariables.length < APNS_VARIABLES.length) {
    throw new StartupError(`APNs is partly configured. Also set ${missingVariables.join(', ')}.`);
  }
  logger.info('APNs is off because the APNS_* variables are not set');
  return null;
}
