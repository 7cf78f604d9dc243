import { sumOf } from '../../domain/util/sum';
import { openPublished } from '../fixtures/sourceFiles';
import { REAL_DATA_DIR } from './realDataset';

let published: Awaited<ReturnType<typeof openPublished>>;

beforeAll(async () => {
  published = await openPublished(REAL_DATA_DIR);
});

function sumGemGw(status: string, idPrefix = '') {
  const units = published.plants
    .filter(({ id, sourceId }) => sourceId === 'gem' && id.startsWith(idPrefix))
    .flatMap((plant) => plant.units.filter((unit) => unit.status === status));
  return sumOf(units, (unit) => unit.capacityMw) / 1000;
}

test.each([
  ['bio', 115.3, 2.254],
  ['coal', 2226.5, 0],
  ['geo', 16.6, 0],
  ['hydro', 1278.9, 0.58],
  ['nuclear', 407.8, 6],
  ['oilgas', 2267.3, 0.392],
  ['solar', 1267.8, 0],
  ['wind', 1134.0, 0.6],
])("operating %s is GEM's %d GW, less %d GW of corrections", (idPrefix, gemGw, correctedGw) => {
  expect(sumGemGw('operating', idPrefix) + correctedGw).toBeCloseTo(gemGw, 1);
});

test("GEM's 1,733.4 GW under construction are all listed", () => {
  expect(sumGemGw('construction')).toBeCloseTo(1733.4, 1);
});

test.each([
  ['Hinkley Point nuclear', [{ status: 'construction', capacityMw: 3440 }]],
  ['Grand Coulee hydro', [{ capacityMw: 6495, region: { id: 'USA-washington' } }]],
  ['Monte Alegre power', [{ capacityMw: 19.2 }, { capacityMw: 16 }]],
  ['Shoaiba power', [{ region: { name: 'Makkah' } }]],
  ['Zaporizhzhia nuclear', [{ status: 'mothballed' }]],
])('%s is listed as %j', (namePrefix, expectedPlants) => {
  expect(published.findByName(namePrefix)).toMatchObject(expectedPlants);
});

test.each([
  ['eia', 54.3],
  ['repd', 5.8],
])('the %s list adds %d GW of operating batteries', (sourceId, expectedGw) => {
  const batteries = published.plants.filter((plant) => plant.sourceId === sourceId);

  expect(sumOf(batteries, (plant) => plant.operatingMw) / 1000).toBeCloseTo(expectedGw, 1);
});

test('91.4 GW of offshore wind is operating', () => {
  const units = published.plants
    .flatMap((plant) => plant.units)
    .filter((unit) => unit.status === 'operating' && unit.technologies.includes('Offshore wind'));

  expect(sumOf(units, (unit) => unit.capacityMw) / 1000).toBeCloseTo(91.4, 1);
});

test('at least 98% of operating MW has a region', () => {
  const { plants } = published;
  const withRegionMw = sumOf(plants, (plant) => (plant.region ? plant.operatingMw : 0));

  expect(withRegionMw / sumOf(plants, (plant) => plant.operatingMw)).toBeGreaterThan(0.98);
});

test.each([
  ['USA', 51],
  ['CHN', 31],
  ['DEU', 16],
  ['FRA', 13],
  ['ITA', 20],
  ['GBR', 4],
])('%s has %i regions', (code, expectedCount) => {
  expect(published.dataset.regions.filter(({ countryCode }) => countryCode === code)).toHaveLength(
    expectedCount,
  );
});

test('region ids are unique and safe in a URL', () => {
  const ids = published.dataset.regions.map(({ id }) => id);

  expect(ids.filter((id) => !/^[A-Z]{3}(-[a-z0-9]+)+$/.test(id))).toEqual([]);
  expect(new Set(ids).size).toBe(ids.length);
});

test('no name has a timepoint or a double-encoded letter', () => {
  const names = published.plants.flatMap((plant) =>
    [plant, ...plant.units, ...plant.owners].map(({ name }) => name ?? ''),
  );

  expect(
    names.filter((name) => /[Tt]imepoint|[a-z]Â|Ã[¡-¿]|√|[a-z]\?[a-z]|\ufffd/.test(name)),
  ).toEqual([]);
});
