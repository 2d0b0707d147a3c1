import { createAppStoreApiClient } from './adapters/appStoreApi';
import { syncSubscriptions } from './modules/billing/syncSubscriptions';
import { createProductionContext } from './productionContext';
import { runEntryPoint } from './startup';

await runEntryPoint(async () => {
  const context = await createProductionContext();
  try {
    const client = createAppStoreApiClient(context.config, context.logger);
    const { subscriptionCount, failedCount } = await syncSubscriptions(context, client);
    console.log(`Checked ${subscriptionCount} subscriptions, of which ${failedCount} failed.`);
    process.exitCode = failedCount > 0 ? 1 : 0;
  } finally {
    await context.database.destroy();
  }
});
