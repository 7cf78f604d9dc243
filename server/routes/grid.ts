import type { FastifyPluginAsync } from 'fastify';
import { GRID_COUNTRIES, hasLiveGrid } from '../../domain/grid/coverage';
import type { GridReplies } from '../grid/replies';
import { CACHE_IN_CDN_ONLY } from './cacheControl';

const HEADERS = {
  'content-type': 'application/json; charset=utf-8',
  'cache-control': CACHE_IN_CDN_ONLY,
};

/** Serves what the poller has gathered. No request reaches a feed. */
export const gridRoutes: FastifyPluginAsync<{ grid: GridReplies }> = async (app, { grid }) => {
  app.get('/grid', (_request, reply) => {
    reply.headers(HEADERS).send(grid.listBody());
  });

  app.get<{ Params: { countryCode: string } }>('/grid/:countryCode', (request, reply) => {
    const countryCode = request.params.countryCode.toUpperCase();
    if (!hasLiveGrid(countryCode)) {
      reply.code(404).send({
        statusCode: 404,
        code: 'GRID_NOT_COVERED',
        error: 'Not Found',
        message: 'This country is not covered. GET /grid lists the three-letter codes that are.',
      });
      return;
    }
    const body = grid.snapshotBody(countryCode);
    if (!body) {
      reply
        .code(503)
        .header('Retry-After', 60)
        .send({
          statusCode: 503,
          code: 'GRID_NO_DATA_YET',
          error: 'Service Unavailable',
          message: `There is no data yet for ${GRID_COUNTRIES[countryCode].name}.`,
        });
      return;
    }
    reply.headers(HEADERS).send(body);
  });
};
