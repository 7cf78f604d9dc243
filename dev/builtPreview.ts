import type { IncomingMessage } from 'node:http';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

const API_ONLY_PATH = /^\/(health|dataset\/)/;

/**
 * Serves the preview in `directory` on the API's origin. A path such as /grid/DEU is both a screen
 * and an API route, so a request for HTML gets the preview and any other gets the API.
 */
export function serveBuiltPreview(app: FastifyInstance, directory: string): void {
  app.register(fastifyStatic, { root: directory });

  // Runs before Fastify's router, which would answer invalid percent-encoding with status 400.
  app.server.prependListener('request', (request: IncomingMessage) => {
    const acceptsHtml = request.headers.accept?.includes('text/html');
    if (acceptsHtml && !API_ONLY_PATH.test(request.url ?? '')) request.url = '/';
  });
  app.addHook('onSend', (_request, response, _payload, done) => {
    response.header('vary', [response.getHeader('vary'), 'accept'].filter(Boolean).join(', '));
    done();
  });
}
