import closeWithGrace from 'close-with-grace';
import type { FastifyInstance } from 'fastify';

import type { ServiceContext } from './context';
import { StartupError } from './startup';
import { startWorker } from './worker';

const SHUTDOWN_TIMEOUT_MS = 20_000;

/**
 * Starts the HTTP server and the job worker, and returns the listen URL. On SIGTERM or SIGINT,
 * running requests and jobs finish before the process exits.
 */
export async function serveUntilSignal(
  server: FastifyInstance,
  context: ServiceContext,
): Promise<string> {
  const { config, logger, database } = context;
  const worker = await startWorker(context);

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger }, async ({ err, signal }) => {
    logger[err ? 'error' : 'info']({ err, signal }, 'Shutting down');
    await Promise.all([server.close(), worker.stop()]);
    await database.destroy();
  });

  await server.ready();
  return server.listen({ host: config.HOST, port: config.PORT }).catch((error: Error) => {
    throw new StartupError(
      `Cannot listen on HOST=${config.HOST} PORT=${config.PORT}: ${error.message}`,
    );
  });
}
