import { mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { pollOnce, startFeedServer } from '../../../test/standIns/feedServer';
import { tempFolder } from '../../../test/tempFolder';
import { selectSources } from '../../grid/selectSources';
import { realSources } from '../../grid/sources';
import {
  energyChartsReply,
  entsoeRefusal,
  entsoeReply,
  entsoeSeries,
  openTestGrid,
  readSnapshot,
} from './testGrid';

type Respond = Parameters<typeof startFeedServer>[0];

const TOKEN = 'made-up-token';

let dataDir: string;
beforeEach(() => void (dataDir = tempFolder()));

const chartsWith = (values: Record<string, number>) =>
  JSON.stringify(energyChartsReply({ '2025-06-01T09:00:00Z': values }));

const healthy: Respond = ({ url }, response) =>
  response.end(
    url.includes('entsoe') ? entsoeReply(entsoeSeries('B04', { 1: 10 })) : chartsWith({ solar: 5 }),
  );

/** Polls Germany's two sources once, over loopback HTTP. */
async function pollGermany(respond: Respond, entsoeToken = TOKEN) {
  const server = await startFeedServer(respond);
  const warnings: string[] = [];
  const grid = await openTestGrid({
    dataDir,
    sources: selectSources(realSources({ entsoeToken }), ['DEU']).map((source) => ({
      ...source,
      forecast: undefined,
    })),
    log: { warn: (message) => warnings.push(message) },
    fetch: server.fetch,
    now: () => Date.parse('2025-06-01T12:05:00Z'),
  });
  await pollOnce(grid);
  await server.close();
  const [charts, entsoe] = grid.health().feeds;
  return {
    charts,
    entsoe,
    warnings,
    requests: server.requests,
    snapshot: readSnapshot(grid, 'DEU'),
    alarms: grid.health().alarms,
  };
}

it('serves ENTSO-E where it is fresher', async () => {
  expect((await pollGermany(healthy)).snapshot).toMatchObject({
    source: 'ENTSO-E',
    headlineHour: '2025-06-01T10:00:00Z',
  });
});

it('names the cause of a broken connection, and serves the other source', async () => {
  const { entsoe, snapshot } = await pollGermany((request, response) =>
    request.url.includes('entsoe') ? response.destroy() : healthy(request, response),
  );
  expect(entsoe).toMatchObject({ lastSuccessAt: null, error: 'fetch failed: other side closed' });
  expect(snapshot.source).toBe('Energy-Charts');
});

it('stops reading a reply at the size cap, however well it compresses', async () => {
  const huge = gzipSync(Buffer.alloc(9e6, ' '));
  const { charts } = await pollGermany((_, response) =>
    response.setHeader('Content-Encoding', 'gzip').end(huge),
  );
  expect(charts.error).toBe('The reply is over 8 MB');
});

it('reports an unknown series to the operator and beside the figure', async () => {
  const { charts, warnings, snapshot } = await pollGermany((_, response) =>
    response.end(chartsWith({ solar: 5, fusion: 9 })),
  );
  expect(charts.unknownSeries).toEqual(['fusion']);
  expect(warnings).toContain('energy-charts DEU: Unknown series, not counted: fusion.');
  expect(snapshot).toMatchObject({
    renewablePct: 100,
    caveat: 'Unknown series, not counted: fusion.',
  });
});

it.each([
  [9, ['large_unknown_series']],
  [4, []],
])('with %d MW of an unknown series beside 100 MW, raises the alarms %j', async (fusion, kinds) => {
  const { alarms, snapshot } = await pollGermany((_, response) =>
    response.end(chartsWith({ solar: 100, fusion })),
  );
  expect(alarms.map(({ kind }) => kind)).toEqual(kinds);
  expect(snapshot.hasLargeUnknownSeries).toBe(kinds.length > 0);
});

describe('the token', () => {
  it.each([
    ['the source echoes it', TOKEN],
    ['it was pasted with a line break', `${TOKEN}\nrest`],
  ])('reaches no log or reply when %s', async (_, token) => {
    const { entsoe, warnings } = await pollGermany(
      ({ headers }, response) =>
        response.end(entsoeRefusal(`Unknown user ${headers.security_token}`)),
      token,
    );
    expect(entsoe.error).toContain('[token]');
    expect(JSON.stringify([entsoe, warnings])).not.toContain(TOKEN);
  });

  it('follows no redirect', async () => {
    const { requests } = await pollGermany(({ url }, response) =>
      response.writeHead(url === 'moved' ? 200 : 302, { Location: '/moved' }).end(),
    );
    expect(requests.filter(({ headers }) => headers.security_token)).toHaveLength(1);
  });
});

describe('the history', () => {
  const getDirectory = () => path.join(dataDir, 'grid', 'entsoe');
  const FILE = '10Y1001A1001A83F.json';

  it('survives a kill in the middle of a write, and is not fetched again before it is due', async () => {
    const before = await pollGermany(healthy);
    writeFileSync(path.join(getDirectory(), `${FILE}.1234567`), '{"format":1,"readi');
    const after = await pollGermany(healthy);
    expect(after).toMatchObject({ snapshot: before.snapshot, requests: [], warnings: [] });
    expect(readdirSync(getDirectory())).toEqual([FILE, 'hold.json']);
  });

  it('opens as version 1.0.0 stored it', async () => {
    mkdirSync(getDirectory(), { recursive: true });
    writeFileSync(path.join(getDirectory(), 'hold.json'), '{"untilMs":1748779202000}');
    writeFileSync(
      path.join(getDirectory(), FILE),
      '{"format":1,"fetchedAtMs":1748779200000,"unknownSeries":[],"readings":[{"timeMs":1748775600000,"mwBySeries":{"B04":77}}]}',
    );
    const { warnings, snapshot } = await pollGermany(healthy);
    expect([warnings, snapshot.mwByFuel]).toEqual([[], { gas: 77 }]);
  });

  it.each(['{"format":1,"readi', '{"format":2}'])(
    'starts again, with a warning, from %s',
    async (text) => {
      mkdirSync(getDirectory(), { recursive: true });
      writeFileSync(path.join(getDirectory(), FILE), text);
      const { warnings, snapshot } = await pollGermany(healthy);
      expect(warnings).toEqual([
        expect.stringContaining(`Ignoring ${path.join(getDirectory(), FILE)}`),
      ]);
      expect(snapshot.source).toBe('ENTSO-E');
    },
  );

  it('is served from memory, with a warning, when it cannot be saved', async () => {
    writeFileSync(path.join(dataDir, 'grid'), 'A file where the folder should be');
    const { warnings, snapshot } = await pollGermany(healthy);
    expect(warnings).toContainEqual(expect.stringContaining('Cannot save'));
    expect(snapshot.source).toBe('ENTSO-E');
  });
});
