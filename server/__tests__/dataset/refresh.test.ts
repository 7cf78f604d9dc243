import { findPlant } from '../../../domain/dataset/dataset';
import FORMAT_1_FILE from '../../../test/fixtures/plantFileFormat1.json';
import { publishFormat1File } from '../../../test/fixtures/sourceFiles';
import {
  createBioenergyRow,
  createOilGasRow,
  createWindRow,
  type Cells,
} from '../../../test/fixtures/sourceRows';
import { buildFromTables, createSmallSources } from './helpers';

const createOilRow = (cells: Cells = {}) =>
  createOilGasRow(2, 'Blueflame', { 'Fuel (combustion only)': 'fossil liquids: diesel', ...cells });

/** Builds each release of GEM's rows in turn, in one data directory. */
async function buildReleases(first: Cells[], ...later: Cells[][]) {
  const sources = await createSmallSources({ gem: first });
  let published = await sources.build();
  for (const rows of later) {
    await sources.writeSource('gem', rows);
    published = await sources.build();
  }
  return { ...published, sources };
}

test('the name-based id of release 1.0.0 resolves in a new data directory', async () => {
  const inBrazil = { 'Country/area': 'Brazil', Latitude: -7, Longitude: -36 };
  const { dataset } = await buildFromTables({
    gem: [createBioenergyRow(9, 'Monte Alegre power station', inBrazil)],
  });

  expect(dataset.currentId('bio-x3572d6c374')).toBe('bio-9');
});

test('when a site gains a second fuel, its id leads to the plant that was there first', async () => {
  const { dataset } = await buildFromTables({
    gem: [createOilGasRow(2, 'Blueflame'), createOilRow({ 'Start year': 1980 })],
  });

  expect(dataset.currentId('oilgas-2')).toBe('oilgas-2-oil');
});

test("a site's id leads to its undated built plant, not to a dated proposal", async () => {
  const { dataset } = await buildFromTables({
    gem: [
      createOilGasRow(2, 'Blueflame', { Status: 'announced', 'Start year': 2030 }),
      createOilRow({ 'Start year': null }),
    ],
  });

  expect(dataset.currentId('oilgas-2')).toBe('oilgas-2-oil');
});

test('a served id keeps its fuel when an older unit of another fuel is added', async () => {
  const { dataset } = await buildReleases(
    [createOilRow()],
    [createOilRow(), createOilGasRow(2, 'Blueflame', { 'Start year': 1970 })],
  );

  expect(dataset.currentId('oilgas-2')).toBe('oilgas-2-oil');
});

test('changed ids are followed through later releases', async () => {
  const { dataset } = await buildReleases(
    [createWindRow(6, 'Fairwind')],
    [createWindRow(60, 'Fairwind', { Latitude: 51.52 })],
    [createWindRow(600, 'Renamed', { Latitude: 51.52 })],
  );

  expect(dataset.renamedIds).toEqual({ 'wind-6': 'wind-600', 'wind-60': 'wind-600' });
});

test('a rebuild after an id has changed gives the same version', async () => {
  const { meta, sources } = await buildReleases(
    [createWindRow(6, 'Fairwind')],
    [createWindRow(60, 'Fairwind')],
  );

  expect((await sources.build()).meta).toEqual(meta);
});

test.each([
  ['another plant on its position', createWindRow(60, 'Newcomer', { 'Capacity (MW)': 40 })],
  ['a namesake 100 km away', createWindRow(60, 'Fairwind', { Latitude: 52.4 })],
])('a dropped plant is not mistaken for %s', async (_, row) => {
  const { dataset } = await buildReleases([createWindRow(6, 'Fairwind')], [row]);

  expect(findPlant(dataset, 'wind-6')).toBeUndefined();
});

test('the renamed ids of a served format 1 file are kept', async () => {
  const sources = await createSmallSources();
  const file = { ...FORMAT_1_FILE, renamedIds: { 'wind-0': 'wind-6' } };
  await publishFormat1File(sources.dataDir, file);

  const { dataset } = await sources.build({ acceptChanges: true });

  expect(dataset.currentId('wind-0')).toBe('wind-6');
});

test('a release without a date is refused', async () => {
  const sources = await createSmallSources();
  sources.manifest.sources.gem.release = 'the latest';

  await expect(sources.build()).rejects.toThrow('gem must end like "March 2026"');
});
