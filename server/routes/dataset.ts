import type { FastifyPluginAsync } from 'fastify';
import type { DatasetHolder } from '../dataset/served';
import { CACHE_IMMUTABLE, CACHE_IN_CDN_ONLY } from './cacheControl';
import { acceptsGzip } from './encoding';

const JSON_TYPE = 'application/json; charset=utf-8';

export const datasetRoutes: FastifyPluginAsync<{ dataset: DatasetHolder }> = async (
  app,
  { dataset },
) => {
  app.get('/dataset/meta', (_request, reply) => {
    reply
      .header('cache-control', CACHE_IN_CDN_ONLY)
      .type(JSON_TYPE)
      .send(dataset.current().metaJson);
  });

  app.get<{ Querystring: { version?: unknown } }>('/dataset/plants', (request, reply) => {
    const { meta, plain, gzipped } = dataset.current();
    const { version } = request.query;
    // An address with a version always means the same bytes, which lets a CDN keep them for good.
    if (version !== undefined && version !== meta.version) {
      return reply
        .code(404)
        .header('cache-control', 'no-store')
        .send({
          statusCode: 404,
          code: 'DATASET_VERSION_GONE',
          error: 'Not Found',
          message: `Only the current version, ${meta.version}, is served`,
        });
    }

    const etag = `"${meta.version}"`;
    // Weak, because the plain and the compressed reply share it.
    reply.headers({
      etag: `W/${etag}`,
      vary: 'Accept-Encoding',
      'cache-control': version ? CACHE_IMMUTABLE : CACHE_IN_CDN_ONLY,
    });
    if (request.headers['if-none-match']?.includes(etag)) return reply.code(304).send();

    reply.type(JSON_TYPE);
    return acceptsGzip(request)
      ? reply.header('content-encoding', 'gzip').send(gzipped)
      : reply.send(plain);
  });
};
