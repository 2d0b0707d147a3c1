import { createProductionContext } from './productionContext';
import { serveUntilSignal } from './serve';
import { buildServer } from './server';
import { runEntryPoint } from './startup';

await runEntryPoint(async () => {
  const context = await createProductionContext();
  await serveUntilSignal(await buildServer(context), context);
});
