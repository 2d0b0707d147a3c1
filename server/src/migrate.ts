import { parseDatabaseUrl } from './config';
import { prepareDatabase } from './prepareDatabase';
import { runEntryPoint } from './startup';

await runEntryPoint(async () => {
  await prepareDatabase(parseDatabaseUrl(process.env), console.log);
  console.log('The database is up to date.');
});
