import { parseConfig } from '../../server/src/config';
import type { ServiceContext } from '../../server/src/context';
import { connectDatabase } from '../../server/src/database/connection';
import { createLogger } from '../../server/src/logger';
import { systemClock } from '../../server/src/time/clock';
import { getDevEnvironment } from './environment';
import { FakeMailer } from './FakeMailer';

/** The server's dependencies, with a stand-in for each external service. */
export interface DevContext extends ServiceContext {
  mailer: FakeMailer;
}

export async function createDevContext(
  environmentOverrides: NodeJS.ProcessEnv = {},
): Promise<DevContext> {
  const config = parseConfig({ ...getDevEnvironment(), ...environmentOverrides });
  const logger = createLogger(config.LOG_LEVEL);
  return {
    config,
    logger,
    database: await connectDatabase(config.DATABASE_URL, logger),
    clock: systemClock,
    mailer: new FakeMailer(),
  };
}
