import type { FastifyRequest } from 'fastify';

/** Matches gzip, or any coding, unless its weight is zero. */
const ACCEPTS_GZIP = /(gzip|\*)(?!\s*;\s*q=0(\.0*)?\s*(,|$))/i;

export function acceptsGzip({ headers }: FastifyRequest): boolean {
  return ACCEPTS_GZIP.test(headers['accept-encoding'] ?? '');
}
