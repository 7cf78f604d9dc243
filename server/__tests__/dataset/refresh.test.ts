import { findPlant } from '../../../domain/dataset/dataset';
import {
  createFarmRow,
  createFullBioenergyRow,
  createFullHydroRow,
  createOilGasRow,
  createWorkbookRow,
} from '../../../test/fixtures/sourceRows';
import { createSmallSources } from './helpers';

const createNewerEntry = (name: string) => ({ file: `${name}.xlsx`, release: 'August 2099' });

test("GEM's own workbooks replace the shortened files by being named in the manifest", async () => {
  const sources = await createSmallSources();
  const before = await sources.build();
  const createPhase = (name: string) =>
    createWorkbookRow(5, 'Eastlight', { 'Unit Name': name, 'Technology Type': 'Assumed PV' });
  await sources.writeSource(
    'gem-solar',
    { Large: [createPhase('1')], Small: [createPhase('2')] },
    createNewerEntry('solar'),
  );
  await sources.writeSource(
    'gem-wind',
    [createWorkbookRow(6, 'Fairwind', { 'Installation Type': 'Onshore' })],
    createNewerEntry('wind'),
  );
  await sources.writeSource(
    'gem-hydro',
    [createFullHydroRow(7, 'Gorge', { 'Technology Type': 'pumped storage' })],
    createNewerEntry('hydro'),
  );
  const after = await sources.build();

  expect(['solar-5', 'wind-6', 'hydro-7'].map((id) => findPlant(after.dataset, id))).toMatchObject([
    { capacityMw: 200, technologies: ['Photovoltaic'], units: [{ name: '1' }, { name: '2' }] },
    { technologies: ['Onshore'] },
    { fuel: 'pumped_storage' },
  ]);
  expect(after.plants.map(({ id }) => id).sort()).toEqual(before.plants.map(({ id }) => id).sort());
  expect(after.meta.publishedDate).toBe('2099-08-01');
  expect(after.dataset.sources.map(({ id }) => id)).not.toContain('gem-hydro-lookup');
});

test('a bioenergy plant that had no id still resolves by its generated id, even in a new data directory', async () => {
  const [{ id: oldId }] = (await (await createSmallSources()).build()).findByName('Ivywood');
  const sources = await createSmallSources();
  await sources.writeSource(
    'gem-bioenergy',
    [createFullBioenergyRow(9, 'Ivywood power station')],
    createNewerEntry('bio'),
  );

  expect(findPlant((await sources.build()).dataset, oldId)?.id).toBe('bio-9');
});

test('when a site gains a second fuel, its id leads to the plant that was there first', async () => {
  const oil = createOilGasRow(2, 'Blueflame', {
    Fuel: 'fossil liquids: diesel',
    'Start year': 1980,
  });
  const sources = await createSmallSources({
    'gem-oil-gas': [createOilGasRow(2, 'Blueflame'), oil],
  });

  expect(findPlant((await sources.build()).dataset, 'oilgas-2')?.id).toBe('oilgas-2-oil');
});

test('ids that a release changes are followed through later releases, and a rebuild changes nothing', async () => {
  const sources = await createSmallSources();
  await sources.build();
  await sources.writeSource('gem-wind', [
    createFarmRow(60, 'Fairwind wind farm', { Latitude: 52 }),
  ]);
  await sources.build();
  await sources.writeSource('gem-wind', [
    createFarmRow(600, 'Renamed wind farm', { Latitude: 52 }),
  ]);
  const { dataset, meta } = await sources.build();

  expect(dataset.renamedIds).toEqual({ 'wind-6': 'wind-600', 'wind-60': 'wind-600' });
  expect((await sources.build()).meta).toEqual(meta);
});

test('a plant that a release drops is not mistaken for a new one', async () => {
  const sources = await createSmallSources();
  await sources.build();
  await sources.writeSource('gem-wind', [
    createFarmRow(60, 'Newcomer wind farm', { 'Capacity (MW)': 40 }),
  ]);

  expect(findPlant((await sources.build()).dataset, 'wind-6')).toBeUndefined();
});

test('a release without a date is refused', async () => {
  const sources = await createSmallSources();
  sources.manifest.sources['gem-wind'].release = 'the latest';

  await expect(sources.build()).rejects.toThrow('gem-wind must end like "March 2026"');
});
