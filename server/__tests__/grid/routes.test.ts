import Fastify, { type FastifyInstance } from 'fastify';
import { gridListSchema, gridSnapshotSchema } from '../../../domain/grid/wire';
import { aCountry } from '../../../test/fixtures/plants';
import { pollOnce } from '../../../test/standIns/feedServer';
import { tempFolder } from '../../../test/tempFolder';
import { cndcNicaragua } from '../../grid/sources/cndcNicaragua';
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

async function serve() {
  const world = { now: '2025-06-01T12:05:00Z', countries: [aCountry({ code: 'NIC' })] };
  const fetch = jest.fn(async () => Response.json({ GeneracionTipo }));
  const grid = await openTestGrid({
    dataDir,
    sources: [cndcNicaragua],
    fetch,
    now: () => Date.parse(world.now),
    countries: () => world.countries,
  });
  const app = Fastify().register(gridRoutes, { grid });
  apps.push(app);
  const origin = await app.listen({ host: '127.0.0.1', port: 0 });
  const call = (url: string) => globalThis.fetch(origin + url);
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

it('lists every covered country, with a headline once it has data', async () => {
  const { grid, get } = await serve();
  const withData = async () =>
    gridListSchema.parse(await get('/grid')).countries.filter(({ headline }) => headline);
  expect((await get('/grid')).countries).toHaveLength(55);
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
  ['DEU', 503, 'GRID_NO_DATA_YET'],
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

it('takes the thermal factor from the dataset that is served now', async () => {
  const { world, grid, get } = await serve();
  await pollOnce(grid);
  expect((await get('/grid/NIC')).thermalGPerKwh).toBe(575);
  const national = {
    capacityYear: null,
    capacityMw: {},
    years: [2024],
    generationTwh: { other_fossil: [2] },
  };
  world.countries = [aCountry({ code: 'NIC', national })];
  expect(await get('/grid/NIC')).toMatchObject({
    thermalGPerKwh: 730,
    carbonIntensityGPerKwh: 365,
  });
});
