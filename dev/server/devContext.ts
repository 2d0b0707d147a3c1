import { parseConfig } from '../../server/src/config';
import type { ServiceContext } from '../../server/src/context';
import { connectDatabase } from '../../server/src/database/connection';
import { createLogger } from '../../server/src/logger';
import { systemClock } from '../../server/src/time/clock';
import { DevIdentityProvider } from './DevIdentityProvider';
import { getDevEnvironment } from './environment';
import { FakeMailer } from './FakeMailer';
import { DevStore } from './store/DevStore';
import { createStoreSigner } from './store/StoreSigner';
import { FakePushSender } from './FakePushSender';

/** The server's dependencies, with a stand-in for each external service. */
export interface DevContext extends ServiceContext {
  devIdentityProvider: DevIdentityProvider;
  devStore: DevStore;
  mailer: FakeMailer;
  pushSender: FakePushSender;
}

export async function createDevContext(
  environmentOverrides: NodeJS.ProcessEnv = {},
): Promise<DevContext> {
  const config = parseConfig({ ...getDevEnvironment(), ...environmentOverrides });
  const logger = createLogger(config.LOG_LEVEL);
  const storeSigner = await createStoreSigner();
  const devIdentityProvider = new DevIdentityProvider();
  return {
    config,
    logger,
    database: await connectDatabase(config.DATABASE_URL, logger),
    clock: systemClock,
    appStoreRootCertificate: storeSigner.rootCertificate,
    devIdentityProvider,
    identityProviders: devIdentityProvider.createProviders(),
    devStore: new DevStore(storeSigner, config.APP_STORE_APP_ID),
    mailer: new FakeMailer(),
    pushSender: new FakePushSender(),
  };
}
