import { APPLE_ROOT_CERTIFICATE } from './adapters/appleRootCertificate';
import { createApnsPushSender } from './adapters/apns/createApnsPushSender';
import { createIdentityProviders } from './adapters/identity/identityProviders';
import { createSmtpMailer } from './adapters/mailer';
import { parseConfig } from './config';
import type { ServiceContext } from './context';
import { connectDatabase } from './database/connection';
import { assertDatabaseMigrated } from './database/migrator';
import { createLogger } from './logger';
import { systemClock } from './time/clock';

/** Connects to the database and the real external services that the environment names. */
export async function createProductionContext(): Promise<ServiceContext> {
  const config = parseConfig(process.env);
  const logger = createLogger(config.LOG_LEVEL);
  const context = {
    config,
    logger,
    database: await connectDatabase(config.DATABASE_URL, logger),
    clock: systemClock,
    appStoreRootCertificate: APPLE_ROOT_CERTIFICATE,
    identityProviders: createIdentityProviders(config, logger),
    mailer: createSmtpMailer(config),
    pushSender: createApnsPushSender(config, logger),
  };
  await assertDatabaseMigrated(context);
  return context;
}
