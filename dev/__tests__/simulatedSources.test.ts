import { totalMwOf } from '../../domain/grid/fuels';
import { gridListSchema } from '../../domain/grid/wire';
import { openTestGrid, readSnapshot } from '../../server/__tests__/grid/testGrid';
import { realSources } from '../../server/grid/sources';
import { aCountry, aPlant, datasetOf, IN } from '../../test/fixtures/plants';
import { pollOnce } from '../../test/standIns/feedServer';
import { tempFolder } from '../../test/tempFolder';
import { simulatedSources } from '../grid/simulatedSources';

let dataDir: string;
beforeEach(() => void (dataDir = tempFolder()));

const national = {
  capacityYear: null,
  capacityMw: {},
  capacityMwByYear: {},
  years: [2024],
  generationTwh: { coal: [200], wind: [160], solar: [78] },
};
const dataset = datasetOf([aPlant({ ...IN.poland, fuel: 'gas' })], {
  countries: [aCountry({ code: 'DEU', national })],
});

async function simulate() {
  const now = () => Date.parse('2025-06-01T12:05:00Z');
  const grid = await openTestGrid({
    dataDir,
    sources: simulatedSources(dataset),
    getDataset: () => dataset,
    now,
  });
  await pollOnce(grid);
  return grid;
}

it('fills every covered country and zone, labelled as simulated', async () => {
  const list = gridListSchema.parse(JSON.parse(String((await simulate()).getListBody())));
  expect(list.notice).toBe('Simulated');
  expect([...list.countries, ...list.zones].filter(({ headline }) => headline)).toHaveLength(93);
});

it('includes a stale grid, a partial grid, forecasts and a week of history', async () => {
  const grid = await simulate();
  expect((['USA', 'JPN', 'GBR', 'DEU'] as const).map((id) => readSnapshot(grid, id))).toMatchObject(
    [
      { stale: true },
      { stale: false, regionsLeftOut: ['Hokkaido'] },
      { forecast: { measure: 'carbon_intensity' } },
      { forecast: { measure: 'renewable_share_of_load' }, usualCleanestHours: { dayCount: 7 } },
    ],
  );
});

it('shapes a day from national generation, or else from the plants', async () => {
  const grid = await simulate();
  const [germany, poland] = (['DEU', 'POL'] as const).map((code) => readSnapshot(grid, code));
  expect(germany.notice).toBe('Simulated');
  expect(germany.hours).toHaveLength(24);
  expect(totalMwOf(germany.mwByFuel) / 50_000).toBeCloseTo(1, 0);
  expect(germany.mwByFuel.solar).toBeGreaterThan(20_000);
  expect(germany.points).toContainEqual({ period: '2025-06-01T00:00:00Z', fuel: 'solar', mw: 0 });
  expect(poland.carbonIntensityGPerKwh).toBe(450);
});

it('leaves nothing that the real sources would serve', async () => {
  await simulate();
  const real = await openTestGrid({ dataDir, sources: realSources({}) });
  expect(String(real.getListBody())).not.toMatch(/headlineHour|Simulated/);
});
