import Fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import type { DatasetHolder } from './dataset/served';
import { drainResponsesOnClose } from './drainResponses';
import type { LiveGrid } from './grid/liveGrid';
import { datasetRoutes } from './routes/dataset';
import { gridRoutes } from './routes/grid';

export interface AppParts {
  dataset: DatasetHolder;
  grid: LiveGrid;
  log?: FastifyBaseLogger;
  /** A connection that transfers nothing for this long is closed. */
  connectionTimeoutMs?: number;
}

/** Builds the server without listening. Closing it closes its parts. */
export function buildApp({
  dataset,
  grid,
  log,
  connectionTimeoutMs = 30_000,
}: AppParts): FastifyInstance {
  // `pluginTimeout` would also limit the wait for open responses.
  const app = Fastify({
    loggerInstance: log,
    connectionTimeout: connectionTimeoutMs,
    pluginTimeout: 0,
  });
  drainResponsesOnClose(app);

  // Everything here is public and read-only, so any page may fetch it.
  app.addHook('onRequest', (_request, reply, done) => {
    reply.header('access-control-allow-origin', '*');
    done();
  });
  app.addHook('onClose', async () => {
    dataset.close();
    await grid.stop();
  });

  app.register(datasetRoutes, { dataset });
  app.register(gridRoutes, { grid });
  app.get('/health', (_request, reply) => {
    const status = dataset.hasLoadError?.() ? 'dataset_unreadable' : 'ok';
    reply
      .header('cache-control', 'no-store')
      .send({ status, dataset: dataset.current().meta, grid: grid.health() });
  });
  return app;
}
