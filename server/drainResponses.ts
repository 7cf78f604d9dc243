import { once } from 'node:events';
import type { ServerResponse } from 'node:http';
import type { FastifyInstance } from 'fastify';

/**
 * Makes `app.close()` wait for the responses that are being sent. Node treats a connection as idle
 * once its response is queued, and would close it with most of a download unsent.
 */
export function drainResponsesOnClose(app: FastifyInstance): void {
  const openResponses = new Set<ServerResponse>();
  // One listener serves every response, so a request allocates no promise or closure.
  function removeResponse(this: ServerResponse): void {
    openResponses.delete(this);
  }

  app.addHook('onRequest', (_request, { raw }, done) => {
    openResponses.add(raw);
    raw.on('close', removeResponse);
    done();
  });
  app.addHook('preClose', async () => {
    await Promise.allSettled([...openResponses].map((response) => once(response, 'close')));
  });
}
