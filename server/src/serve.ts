import type { FastifyInstance } from 'fastify';

import type { ServiceContext } from './context';
import { StartupError } from './startup';
import { startWorker } from './worker';

const SHUTDOWN_TIMEOUT_MS = 20_000;

/** The listeners stay registered, because npm and a terminal can each deliver the same signal. */
function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise(resolve => process.on('SIGTERM', resolve).on('SIGINT', resolve));
}

/**
 * Starts the HTTP server and the job worker, and returns the listen URL. On SIGTERM or SIGINT,
 * running requests and jobs finish before the process exits.
 */
export async function serveUntilSignal(
  server: FastifyInstance,
  context: ServiceContext,
): Promise<string> {
  const { config, logger, database } = context;
  const worker = startWorker(context);

  async function shutDown(signal: NodeJS.Signals): Promise<void> {
    logger.info({ signal }, 'Shutting down');
    setTimeout(() => {
      logger.error(`Shutdown did not finish in ${SHUTDOWN_TIMEOUT_MS} ms`);
      process.exit(1);
    }, SHUTDOWN_TIMEOUT_MS);
    // Otherwise a keep-alive connection whose request is still running would stay open after its response.
    server.server.keepAliveTimeout = 1;
    await Promise.all([server.close(), worker.stop()]);
    await database.destroy();
    process.exit(0);
  }

  void waitForShutdownSignal().then(shutDown);
  await server.ready();
  return server.listen({ host: config.HOST, port: config.PORT }).catch((error: Error) => {
    throw new StartupError(
      `Cannot listen on HOST=${config.HOST} PORT=${config.PORT}: ${error.message}`,
    );
  });
}
