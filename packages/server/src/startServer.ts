import closeWithGrace from 'close-with-grace';
import type { FastifyInstance } from 'fastify';
import type { AppContext } from './appContext.js';
import { startWorker } from './jobs/worker.js';

const SHUTDOWN_TIMEOUT_MS = 25_000;

/** Listens and runs jobs. On a signal, requests and jobs in progress finish first. */
export async function startServer(
  app: FastifyInstance,
  context: AppContext
): Promise<void> {
  const { config, database, logger } = context;
  await app.listen({ host: config.HOST, port: config.PORT });
  const worker = await startWorker(context);

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger }, async ({ err }) => {
    if (err) logger.error({ err }, 'Shutting down after an uncaught error');
    await worker.stopWorker();
    await app.close();
    await database.destroy();
  });
}
