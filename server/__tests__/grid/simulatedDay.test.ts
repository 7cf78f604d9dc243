import * as fc from 'fast-check';
import { DAY_MS, HOUR_MS, hourOf, MINUTE_MS, toInstant } from '../../../domain/grid/time';
import { tempFolder } from '../../../test/tempFolder';
import type { Fetch } from '../../grid/http';
import type { GridSource } from '../../grid/source';
import { eia } from '../../grid/sources/eia';
import { energinet } from '../../grid/sources/energinet';
import { energyCharts } from '../../grid/sources/energyCharts';
import { landsnet } from '../../grid/sources/landsnet';
import { energyChartsReply, openTestGrid, readSnapshot } from './testGrid';

// The fake clock would race ahead of a write that waits for the disk.
jest.mock('../../atomicFile', () => ({
  writeFileAtomically: jest.requireActual('node:fs').writeFileSync,
}));

let dataDir: string;
beforeEach(() => void (dataDir = tempFolder()));

const START_MS = Date.parse('2025-06-01T00:00:00Z');

beforeEach(() => jest.useFakeTimers({ now: START_MS, doNotFake: ['nextTick', 'queueMicrotask'] }));
afterEach(() => jest.useRealTimers());

/** Each feed gives only its last two hours or its latest value, so a full day needs the history. */
const healthy: Fetch = async (url) => {
  if (url.includes('landsnet'))
    return Response.json({
      timestamp: toInstant(Date.now()),
      hydro: 100 + new Date().getUTCHours(),
    });
  if (url.includes('signal')) return Response.json({ unix_seconds: [1e9], share: [50] });
  const rows = [2, 1, 0]
    .map((age) => hourOf(Date.now()) - age * HOUR_MS)
    .map((timeMs) => [toInstant(timeMs), { nuclear: 100 + new Date(timeMs).getUTCHours() }]);
  return Response.json(energyChartsReply(Object.fromEntries(rows)));
};
const hang: Fetch = (_, { signal }) =>
  new Promise((_, reject) => signal!.addEventListener('abort', () => reject(signal!.reason)));
const garbage: Fetch = async () => new Response('<html>Maintenance</html>');
const refusal =
  (status: number, retryAfter?: string): Fetch =>
  async () =>
    new Response('No', { status, headers: retryAfter ? { 'Retry-After': retryAfter } : {} });

async function start(sources: GridSource[], fetch: Fetch) {
  const grid = await openTestGrid({ dataDir, sources, fetch });
  grid.start();
  // Tidying the folders takes real time. Once done, each source is waiting on a timer.
  while (jest.getTimerCount() < sources.length) await jest.advanceTimersByTimeAsync(0);
  return grid;
}

/** Runs a source, and gives the address and the minute of each request. */
async function requestsWithin(minutes: number, source: GridSource, answer: Fetch) {
  const requests: { url: string; minute: number }[] = [];
  const grid = await start([source], (url, init) => {
    requests.push({ url, minute: (Date.now() - START_MS) / MINUTE_MS });
    return answer(url, init);
  });
  await jest.advanceTimersByTimeAsync(minutes * MINUTE_MS);
  await grid.stop();
  return {
    requests,
    minutes: requests.map(({ minute }) => minute),
    error: grid.health().feeds[0].error,
  };
}

it('keeps to each limit and loses no history in a day of 429s, hangs, garbage and restarts', async () => {
  const tooMany = refusal(429, '120');
  const answers = fc.sample(
    fc.noBias(fc.constantFrom(tooMany, hang, garbage, refusal(500), ...Array(16).fill(healthy))),
    5000,
  );
  const calls: { url: string; timeMs: number; answer: Fetch }[] = [];
  const fetch: Fetch = (url, init) => {
    const answer = url.includes('energidataservice') ? hang : answers[calls.length];
    calls.push({ url, timeMs: Date.now(), answer });
    return answer(url, init);
  };

  const sources = [energyCharts, energinet, landsnet];
  for (const runMs of [9 * HOUR_MS, 5_000, 5_000, 5_000, 15 * HOUR_MS + 55 * MINUTE_MS]) {
    const grid = await start(sources, fetch);
    await jest.advanceTimersByTimeAsync(runMs);
    await grid.stop();
  }

  const shortestGapMs = (host: string, after?: Fetch) => {
    const own = calls.filter(({ url }) => url.includes(host));
    const gaps = own
      .slice(1)
      .flatMap((call, index) =>
        !after || own[index].answer === after ? call.timeMs - own[index].timeMs : [],
      );
    expect(gaps.length).toBeGreaterThan(40);
    return Math.min(...gaps);
  };
  expect(shortestGapMs('energy-charts')).toBeGreaterThan(MINUTE_MS / 2);
  expect(shortestGapMs('energy-charts', tooMany)).toBeGreaterThanOrEqual(120_000);
  expect(shortestGapMs('energidataservice')).toBeGreaterThan(2 * MINUTE_MS);
  const forecastUrls = calls.map(({ url }) => url).filter((url) => url.includes('signal'));
  expect(new Set(forecastUrls).size).toBe(16);

  const stored = await openTestGrid({ dataDir, sources });
  for (const { countryCode } of [...energyCharts.feeds, ...landsnet.feeds]) {
    const { points } = readSnapshot(stored, countryCode);
    expect([countryCode, ...points.map(({ mw }) => mw)]).toEqual([
      countryCode,
      ...Array.from({ length: 24 }, (_, hour) => 100 + hour),
    ]);
  }
  expect(stored.getSnapshotBody('DNK')).toBeNull();
});

it('goes on with the stalest countries after a restart', async () => {
  const source = { ...energyCharts, forecast: undefined };
  const before = await requestsWithin(10, source, healthy);
  jest.setSystemTime(START_MS + HOUR_MS);
  const after = await requestsWithin(10, source, healthy);
  const asked = [...before.requests, ...after.requests].map(({ url }) =>
    new URL(url).searchParams.get('country'),
  );
  expect(new Set(asked.slice(0, 34)).size).toBe(34);
  expect(asked.slice(34, 36)).toEqual(asked.slice(0, 2));
});

it('backs off from a failing feed, up to half an hour', async () => {
  expect(await requestsWithin(100, landsnet, garbage)).toMatchObject({
    minutes: [0, 2, 6, 14, 30, 60, 90],
    error: expect.stringContaining('Unexpected reply: it is not JSON: '),
  });
});

it('returns to its usual pace, and clears the error, once the feed is back', async () => {
  const answer = jest.fn(healthy).mockImplementationOnce(hang);
  expect(await requestsWithin(25, landsnet, answer)).toMatchObject({
    minutes: [0, 2.5, 12.5, 22.5],
    error: null,
  });
});

it('gives up on a hang after 30 seconds', async () => {
  expect((await requestsWithin(1, landsnet, hang)).error).toBe('No reply within 30 s');
});

it('waits two minutes for the EIA', async () => {
  expect((await requestsWithin(3, eia, hang)).error).toBe('No reply within 120 s');
});

describe('after a clock that ran 30 days ahead is corrected', () => {
  const CORRECT_MS = START_MS + 5 * HOUR_MS;

  async function runAhead(source: GridSource) {
    const fetch = jest.fn(healthy);
    const grid = await start([source], fetch);
    await jest.advanceTimersByTimeAsync(4 * HOUR_MS);
    jest.setSystemTime(START_MS + 30 * DAY_MS);
    await jest.advanceTimersByTimeAsync(HOUR_MS);
    jest.setSystemTime(CORRECT_MS);
    fetch.mockClear();
    return { grid, fetch };
  }

  it('polls every feed and forecast again within one pass', async () => {
    const { grid, fetch } = await runAhead(energyCharts);
    await jest.advanceTimersByTimeAsync(30 * MINUTE_MS);
    await grid.stop();
    const requested = fetch.mock.calls.map(([url]) => url.split('&')[0]);
    expect(new Set(requested).size).toBe(34 + 16);
  });

  it('polls within a minute of a restart', async () => {
    await (await runAhead(landsnet)).grid.stop();
    expect((await requestsWithin(1, landsnet, healthy)).requests).toHaveLength(1);
  });

  it('has the real history, and none of the future readings', async () => {
    const { grid } = await runAhead(landsnet);
    await jest.advanceTimersByTimeAsync(55 * MINUTE_MS);
    await grid.stop();
    jest.setSystemTime(START_MS + 31 * DAY_MS);
    expect(readSnapshot(grid, 'ISL').points.map(({ mw }) => mw)).toEqual([100, 101, 102, 103, 105]);
  });
});

it.each([
  [429, '300', 5],
  [503, 'Sun, 01 Jun 2025 00:07:00 GMT', 7],
  [429, undefined, 10],
  [429, 'soon', 10],
  [429, '99999999999', 24 * 60],
])(
  'stays away after a %d with Retry-After %s, even across a restart',
  async (status, retryAfter, minutes) => {
    await requestsWithin(1, energyCharts, refusal(status, retryAfter));
    expect((await requestsWithin(minutes, energyCharts, healthy)).minutes[0]).toBe(minutes);
  },
);
