import type { Kysely } from 'kysely';
import type { Logger } from 'pino';

import type { IdentityProviders } from './adapters/identity/identityProviders';
import type { Mailer } from './adapters/mailer';
import type { PushSender } from './adapters/pushSender';
import type { Config } from './config';
import type { DB } from './database/schema';
import type { Clock } from './time/clock';

/** What a repository needs. Both ServiceContext and TransactionContext satisfy it. */
export interface DatabaseContext {
  database: Kysely<DB>;
}

/** The server's dependencies. An entry point builds them, and every service receives them. */
export interface ServiceContext extends DatabaseContext {
  config: Config;
  logger: Logger;
  clock: Clock;
  /** The only root under which a store transaction is trusted. */
  appStoreRootCertificate: Buffer;
  identityProviders: IdentityProviders;
  mailer: Mailer;
  /** Null when APNs is not configured. */
  pushSender: PushSender | null;
}
