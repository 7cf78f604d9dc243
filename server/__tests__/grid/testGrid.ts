import { toInstant } from '../../../domain/grid/time';
import { readFeed, reportOf } from '../../grid/feed';
import { httpRequester, type Fetch } from '../../grid/http';
import { openLiveGrid } from '../../grid/liveGrid';
import type { GridSource } from '../../grid/source';

/** A live grid that reaches nothing unless it is given a `fetch`. */
export function openTestGrid(
  options: { dataDir: string } & Partial<Parameters<typeof openLiveGrid>[0]>,
) {
  const fetch = () => Promise.reject(new Error('This test has no feed'));
  return openLiveGrid({ sources: [], log: { warn() {} }, countries: () => [], fetch, ...options });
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
  const history = await readFeed(source, feed, httpRequester(fetch), () => Date.parse(now));
  expect(history.unknownSeries).toEqual([]);
  const { hours } = reportOf(source, feed, history);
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
