import Fastify, { type FastifyInstance } from 'fastify';
import { gridListSchema, gridSnapshotSchema } from '../../../domain/grid/wire';
import { aCountry, aPlant, datasetOf } from '../../../test/fixtures/plants';
import { pollOnce } from '../../../test/standIns/feedServer';
import { tempFolder } from '../../../test/tempFolder';
import { cndcNicaragua } from '../../grid/sources/cndcNicaragua';
import { hydroQuebec } from '../../grid/sources/hydroQuebec';
import { landsnet } from '../../grid/sources/landsnet';
import { gridRoutes } from '../../routes/grid';
import { openTestGrid } from './testGrid';

let dataDir: string;
beforeEach(() => void (dataDir = tempFolder()));

const apps: FastifyInstance[] = [];
afterAll(() => Promise.all(apps.map((app) => app.close())));

/** Hours that start at 11:00 and 12:00 UTC. */
const GeneracionTipo = ['05', '06'].flatMap((hour) =>
  ['TERMICA', 'EOLICA'].map((tipo) => ({
    fecha_hora: `2025-06-01 ${hour}:00:00`,
    tipo,
    valor: 100,
  })),
);

async function serve(source = cndcNicaragua, response: object = { GeneracionTipo }) {
  const world = { now: '2025-06-01T12:05:00Z', dataset: datasetOf([aPlant()]) };
  const fetch = jest.fn(async () => Response.json(response));
  const grid = await openTestGrid({
    dataDir,
    sources: [source],
    fetch,
    now: () => Date.parse(world.now),
    getDataset: () => world.dataset,
  });
  const app = Fastify().register(gridRoutes, { grid });
  apps.push(app);
  const origin = await app.listen({ host: '127.0.0.1', port: 0 });
  const call = (url: string, headers = {}) => globalThis.fetch(origin + url, { headers });
  return { world, fetch, grid, call, get: async (url: string) => (await call(url)).json() };
}

it.each(['NIC', 'nic', 'Nic'])('serves /grid/%s', async (code) => {
  const { grid, call } = await serve();
  await pollOnce(grid);
  const response = await call(`/grid/${code}`);
  expect(response.headers.get('content-type')).toBe('application/json; charset=utf-8');
  expect(gridSnapshotSchema.parse(await response.json())).toMatchObject({
    countryCode: 'NIC',
    fetchedAt: '2025-06-01T12:05:00Z',
    points: [
      { period: '2025-06-01T11:00:00Z', fuel: 'thermal', mw: 100 },
      { period: '2025-06-01T11:00:00Z', fuel: 'wind', mw: 100 },
    ],
    carbonIntensityGPerKwh: 287.5,
    renewablePct: 50,
    headlineHour: '2025-06-01T11:00:00Z',
    source: 'CNDC',
    credit: 'Centro Nacional de Despacho de Carga (Nicaragua)',
    area: null,
    notice: null,
  });
});

it('gives an hour the same MW in the week as in the day', async () => {
  const rows = GeneracionTipo.map((row) => ({ ...row, valor: 96.4 }));
  const { grid, get } = await serve(cndcNicaragua, { GeneracionTipo: rows });
  await pollOnce(grid);
  const { points, week } = await get('/grid/NIC');
  expect([points.at(-1).mw, week.mwByFuel.wind.at(-1)]).toEqual([96.4, 96.4]);
});

it('lists every covered country, with a headline once it has data', async () => {
  const { grid, get } = await serve();
  const withData = async () =>
    gridListSchema.parse(await get('/grid')).countries.filter(({ headline }) => headline);
  expect((await get('/grid')).countries).toHaveLength(62);
  expect(await withData()).toEqual([]);
  await pollOnce(grid);
  expect(await withData()).toMatchObject([
    {
      countryName: 'Nicaragua',
      headline: { renewablePct: 50, mwByFuel: { thermal: 100, wind: 100 } },
    },
  ]);
});

it.each([
  ['CHN', 404, 'GRID_NOT_COVERED'],
  ['de', 404, 'GRID_NOT_COVERED'],
  ['__proto__', 404, 'GRID_NOT_COVERED'],
  ['DEU/CAL', 404, 'GRID_NOT_COVERED'],
  ['DEU', 503, 'GRID_NO_DATA_YET'],
  ['USA/CAL', 503, 'GRID_NO_DATA_YET'],
])('answers /grid/%s with %d', async (countryCode, statusCode, code) => {
  const response = await (await serve()).call(`/grid/${countryCode}`);
  expect(response.status).toBe(statusCode);
  expect(await response.json()).toMatchObject({ statusCode, code });
});

it('serves what is stored, and calls nothing, when it does not poll', async () => {
  await pollOnce((await serve()).grid);
  const { grid, get, fetch } = await serve();
  expect((await get('/grid/NIC')).renewablePct).toBe(50);
  await get('/grid');
  expect(fetch).not.toHaveBeenCalled();
  expect(grid.health()).toMatchObject({
    polling: false,
    feeds: [{ countryCode: 'NIC', lastSuccessAt: '2025-06-01T12:05:00Z' }],
  });
});

it('moves the headline on, and marks it stale, as time passes', async () => {
  const { world, grid, get } = await serve();
  await pollOnce(grid);
  for (const [time, hour, stale] of [
    ['12:59:59', 11, false],
    ['13:00:00', 12, false],
    ['16:00:00', 12, false],
    ['16:00:01', 12, true],
  ]) {
    world.now = `2025-06-01T${time}Z`;
    expect(await get('/grid/NIC')).toMatchObject({
      headlineHour: `2025-06-01T${hour}:00:00Z`,
      stale,
    });
  }
});

it('counts the age of a spot reading from its own time', async () => {
  const { world, grid, get } = await serve(landsnet, {
    timestamp: '2025-06-01T11:10:00',
    hydro: 9,
  });
  await pollOnce(grid);
  world.now = '2025-06-01T14:10:00Z';
  expect((await get('/grid/ISL')).stale).toBe(false);
  world.now = '2025-06-01T14:10:01Z';
  expect((await get('/grid/ISL')).stale).toBe(true);
});

describe('a zone', () => {
  const details = [{ date: '2025-06-01T07:30:00', valeurs: { hydraulique: 900, thermique: 100 } }];

  it('is served under its country, in any case', async () => {
    const { grid, get } = await serve(hydroQuebec, { details });
    await pollOnce(grid);
    expect(await get('/grid/can/qc')).toMatchObject({
      countryCode: 'CAN',
      zone: 'QC',
      zoneName: 'Québec',
      area: null,
      renewablePct: 90,
    });
  });

  it('is listed under a key of its own, with the figures of its last 24 hours', async () => {
    const { grid, get } = await serve(hydroQuebec, { details });
    await pollOnce(grid);
    const { zones } = gridListSchema.parse(await get('/grid'));
    expect(zones).toHaveLength(31);
    expect(zones.find(({ zone }) => zone === 'QC')?.day).toEqual({
      firstHour: '2025-05-31T12:00:00Z',
      carbonIntensityGPerKwh: [...Array(23).fill(null), 57.5],
      renewablePct: [...Array(23).fill(null), 90],
    });
  });
});

it.each([
  ['gzip', 'gzip'],
  ['identity', null],
])('answers Accept-Encoding %s with Content-Encoding %s', async (accepted, expectedEncoding) => {
  const response = await (await serve()).call('/grid', { 'accept-encoding': accepted });
  expect(response.headers.get('content-encoding')).toBe(expectedEncoding);
  expect((await response.json()).countries).toHaveLength(62);
});

it('keeps every snapshot field of version 1.0.0', async () => {
  const { grid, get } = await serve();
  await pollOnce(grid);
  const releasedFields =
    `countryCode countryName timeZone area regionsLeftOut fetchedAt headlineHour
    stale carbonIntensityGPerKwh renewablePct unknownPct mwByFuel points hours thermalGPerKwh source
    credit caveat notice`.split(/\s+/);
  expect(Object.keys(await get('/grid/NIC'))).toEqual(expect.arrayContaining(releasedFields));
});

it('takes the thermal factor from the dataset that is served now', async () => {
  const { world, grid, get } = await serve();
  await pollOnce(grid);
  expect((await get('/grid/NIC')).thermalGPerKwh).toBe(575);
  const national = {
    capacityYear: null,
    capacityMw: {},
    capacityMwByYear: {},
    years: [2024],
    generationTwh: { other_fossil: [2] },
  };
  world.dataset = datasetOf([aPlant()], { countries: [aCountry({ code: 'NIC', national })] });
  expect(await get('/grid/NIC')).toMatchObject({
    thermalGPerKwh: 730,
    carbonIntensityGPerKwh: 365,
  });
});
