import type { GridId } from '../../../domain/grid/grids';
import { toInstant } from '../../../domain/grid/time';
import { gridSnapshotSchema } from '../../../domain/grid/wire';
import { readFeed } from '../../grid/feed';
import { createHttpRequester, type Fetch } from '../../grid/http';
import { averageHours } from '../../grid/ingest/hours';
import { openLiveGrid, type LiveGrid } from '../../grid/liveGrid';
import type { GridSource } from '../../grid/source';

/** A live grid that reaches nothing unless it is given a `fetch`. */
export function openTestGrid(
  options: { dataDir: string } & Partial<Parameters<typeof openLiveGrid>[0]>,
) {
  const fetch = () => Promise.reject(new Error('This test has no feed'));
  return openLiveGrid({
    sources: [],
    log: { warn() {} },
    getDataset: () => null,
    fetch,
    ...options,
  });
}

/** The served snapshot, or null. */
export function readSnapshot(grid: LiveGrid, id: GridId) {
  const body = grid.getSnapshotBody(id);
  return (body && gridSnapshotSchema.parse(JSON.parse(String(body))))!;
}

function toResponse(reply: unknown) {
  if (reply instanceof Response) return reply;
  return typeof reply === 'string' || Buffer.isBuffer(reply)
    ? new Response(reply)
    : Response.json(reply);
}

/** Reads a source's first feed from replies given in order. `mixes` holds the MW of each UTC hour. */
export async function readReplies(source: GridSource, now: string, ...replies: unknown[]) {
  const requests: { url: string; headers: Headers; body: string }[] = [];
  const fetch: Fetch = async (url, { headers, body }) => {
    requests.push({ url, headers: new Headers(headers), body: String(body ?? '') });
    return toResponse(replies[requests.length - 1]);
  };
  const [feed] = source.feeds;
  const history = await readFeed(source, feed, createHttpRequester(fetch), () => Date.parse(now));
  expect(history.unknownSeries).toEqual([]);
  const hours = averageHours(history.readings, { ...source.fuels, ...feed.fuels }, false);
  return {
    requests,
    mixes: Object.fromEntries(
      hours.map(({ startMs, mix }) => [toInstant(startMs).slice(0, 13), mix]),
    ),
  };
}

/** An Energy-Charts reply, from the values at each stamp. */
export function energyChartsReply(rows: Record<string, Record<string, number | null>>) {
  return {
    unit: 'MW',
    data: Object.entries(rows).map(([timestamp, values]) => ({ timestamp, values })),
  };
}

/** An hourly ENTSO-E series of 1 June 2025, from the quantity at each listed position. */
export function entsoeSeries(
  type: string,
  points: Record<number, number>,
  { from = '08', to = '11', curve = 'A03', flow = 'in' } = {},
) {
  const listed = Object.entries(points).map(
    ([position, mw]) => `<Point><position>${position}</position><quantity>${mw}</quantity></Point>`,
  );
  return `<TimeSeries>
    <${flow}BiddingZone_Domain.mRID codingScheme="A01">zone</${flow}BiddingZone_Domain.mRID>
    <curveType>${curve}</curveType><MktPSRType><psrType>${type}</psrType></MktPSRType>
    <Period>
      <timeInterval><start>2025-06-01T${from}:00Z</start><end>2025-06-01T${to}:00Z</end></timeInterval>
      <resolution>PT60M</resolution>${listed.join('')}
    </Period>
  </TimeSeries>`;
}

export const entsoeReply = (...series: string[]) =>
  `<?xml version="1.0"?><GL_MarketDocument xmlns="urn:test">${series.join('')}</GL_MarketDocument>`;

export const entsoeRefusal = (text: string) =>
  `<Acknowledgement_MarketDocument><Reason><code>999</code><text>${text}</text></Reason></Acknowledgement_MarketDocument>`;
