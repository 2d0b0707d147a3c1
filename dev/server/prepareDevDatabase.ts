import { parseDatabaseUrl } from '../../server/src/config';
import { prepareDatabase } from '../../server/src/prepareDatabase';
import { createDatabaseIfMissing } from './databaseAdmin';
import { seedDemoData } from './demo/seedDemoData';
import { createDevContext } from './devContext';
import { getDevEnvironment } from './environment';

/** Creates and migrates the database, and seeds it when it has no users. */
export async function prepareDevDatabase(): Promise<void> {
  const databaseUrl = parseDatabaseUrl(getDevEnvironment());
  await createDatabaseIfMissing(databaseUrl);
  await prepareDatabase(databaseUrl, console.log);

  const context = await createDevContext();
  try {
    if (!(await context.database.selectFrom('users').select('id').limit(1).executeTakeFirst())) {
      console.log('Adding demo data');
      await seedDemoData(context);
    }
  } finally {
    await context.database.destroy();
  }
}
