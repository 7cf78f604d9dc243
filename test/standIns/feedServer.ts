import type { IncomingHttpHeaders, ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';
import type { Fetch } from '../../server/grid/http';
import type { LiveGrid } from '../../server/grid/liveGrid';
import { serveOnLoopback } from '../loopback';

interface FeedRequest {
  /** The publisher's address that the poller asked for. */
  url: string;
  headers: IncomingHttpHeaders;
  body: string;
}

/** A loopback server in place of every publisher. Its `fetch` sends all requests to it. */
export async function startFeedServer(
  respond: (request: FeedRequest, response: ServerResponse) => unknown,
) {
  const requests: FeedRequest[] = [];
  const { origin, close } = await serveOnLoopback(async (incoming, response) => {
    const url = decodeURIComponent(incoming.url!.slice(1));
    const request = { url, headers: incoming.headers, body: await text(incoming) };
    requests.push(request);
    respond(request, response);
  });
  const toLoopback: Fetch = (url, init) => fetch(`${origin}/${encodeURIComponent(url)}`, init);
  return { fetch: toLoopback, requests, close };
}

/** Runs the poller until each feed and forecast has succeeded or failed once. */
export async function pollOnce(grid: LiveGrid) {
  grid.start();
  const isDone = () => {
    const { feeds, forecasts } = grid.health();
    return [...feeds, ...forecasts].every(({ lastSuccessAt, error }) => lastSuccessAt || error);
  };
  while (!isDone()) await setTimeout(10);
  await grid.stop();
}
