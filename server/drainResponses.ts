import type { FastifyInstance } from 'fastify';

/**
 * Makes `app.close()` wait for the responses that are being sent. Node treats a connection as idle
 * once its response is queued, and would close it with most of a download unsent.
 */
export function drainResponsesOnClose(app: FastifyInstance): void {
  const pendingResponses = new Set<Promise<void>>();

  app.addHook('onRequest', (_request, response, done) => {
    const completion = new Promise<void>((resolve) => {
      response.raw.once('close', () => {
        pendingResponses.delete(completion);
        resolve();
      });
    });
    pendingResponses.add(completion);
    done();
  });
  app.addHook('preClose', async () => {
    await Promise.all(pendingResponses);
  });
}
