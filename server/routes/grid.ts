import { gzipSync } from 'node:zlib';
import type { FastifyPluginAsync, FastifyReply } from 'fastify';
import { describeGrid, getGridName, isGridId } from '../../domain/grid/grids';
import { oncePer } from '../../domain/util/memo';
import type { GridResponses } from '../grid/responses';
import { CACHE_IN_CDN_ONLY } from './cacheControl';
import { acceptsGzip } from './encoding';

const HEADERS = {
  'content-type': 'application/json; charset=utf-8',
  'cache-control': CACHE_IN_CDN_ONLY,
  vary: 'Accept-Encoding',
};

const getGzippedBody = oncePer((body: Buffer) => gzipSync(body));

function sendBody(reply: FastifyReply, body: Buffer): void {
  reply.headers(HEADERS);
  if (acceptsGzip(reply.request))
    reply.header('content-encoding', 'gzip').send(getGzippedBody(body));
  else reply.send(body);
}

/** Serves what the poller has gathered. No request reaches a feed. */
export const gridRoutes: FastifyPluginAsync<{ grid: GridResponses }> = async (app, { grid }) => {
  function sendSnapshot(reply: FastifyReply, requestedId: string): void {
    const id = requestedId.toUpperCase();
    if (!isGridId(id)) {
      reply.code(404).send({
        statusCode: 404,
        code: 'GRID_NOT_COVERED',
        error: 'Not Found',
        message: 'This country or zone is not covered. GET /grid lists those that are.',
      });
      return;
    }
    const body = grid.getSnapshotBody(id);
    if (!body) {
      reply
        .code(503)
        .header('Retry-After', 60)
        .send({
          statusCode: 503,
          code: 'GRID_NO_DATA_YET',
          error: 'Service Unavailable',
          message: `There is no data yet for ${getGridName(describeGrid(id))}.`,
        });
      return;
    }
    sendBody(reply, body);
  }

  app.get('/grid', (_request, reply) => sendBody(reply, grid.getListBody()));

  app.get<{ Params: { countryCode: string } }>('/grid/:countryCode', ({ params }, reply) =>
    sendSnapshot(reply, params.countryCode),
  );

  app.get<{ Params: { countryCode: string; zone: string } }>(
    '/grid/:countryCode/:zone',
    ({ params }, reply) => sendSnapshot(reply, `${params.countryCode}/${params.zone}`),
  );
};
