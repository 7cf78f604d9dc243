import { rm, writeFile } from 'node:fs/promises';
import { findCountry } from '../../../domain/dataset/dataset';
import { openPublished } from '../../../test/fixtures/sourceFiles';
import {
  createCoalRow,
  createFarmRow,
  createOilGasRow,
  createWriRow,
} from '../../../test/fixtures/sourceRows';
import { metaPathOf } from '../../dataset/store';
import { buildFromTables, createSmallSources } from './helpers';

test('publishes a plant from every source, with ids from the tracker and location', async () => {
  const { plants, meta, dataset } = await buildFromTables({});

  expect(plants.map(({ id, fuel, name }) => `${id} ${fuel} ${name}`).sort()).toEqual([
    'bio-8 biomass Haybarn power station',
    expect.stringMatching(/^bio-x\w{10} biomass Ivywood power station$/),
    'coal-1 coal Ashfield power station',
    'geo-4 geothermal Deepwell geothermal power plant',
    'hydro-7 hydro Gorge hydroelectric plant',
    'nuclear-3 nuclear Coolwater nuclear power plant',
    'oilgas-2 gas Blueflame power station',
    'solar-5 solar Eastlight solar farm',
    'wind-6 wind Fairwind wind farm',
    'wri-WRI1 hydro Juniper Mill',
  ]);
  expect(meta.plantCount).toBe(10);
  expect(dataset.notice).toBeNull();
});

test('credits each source as its licence asks', async () => {
  const { sources } = (await buildFromTables({})).dataset;

  for (const source of sources.filter(({ licence }) => licence.startsWith('CC BY'))) {
    expect(source.note).toContain('We changed the data');
    expect(source.licenceUrl).toContain('creativecommons.org');
  }
  expect(sources).toHaveLength(13);
  expect(sources.find(({ id }) => id === 'gem-solar')?.note).toMatch(
    /TransitionZero.*CC BY-NC 4\.0.*wiki-solar\.org.*non-commercial/,
  );
});

test('gives the same version for the same rows in any order, and another for a changed row', async () => {
  const units = [
    createCoalRow(1, 'Ashfield', { Owner: 'Ash AG' }),
    createCoalRow(1, 'Ashfield', { Owner: 'Field AG', Latitude: 51.6 }),
    createCoalRow(9, 'Brownhill'),
  ];
  const sources = await createSmallSources({ 'gem-coal': units });
  const { version } = (await sources.build()).meta;

  expect((await sources.build()).meta.version).toBe(version);
  expect((await buildFromTables({ 'gem-coal': [...units].reverse() })).meta.version).toBe(version);
  expect((await buildFromTables({ 'gem-coal': units.slice(1) })).meta.version).not.toBe(version);
});

test('prints rows read, kept and dropped by reason, and GW by fuel', async () => {
  const { log } = await buildFromTables({
    'gem-coal': [
      createCoalRow(1, 'Ashfield', { 'Capacity (MW)': 1500 }),
      createCoalRow(1, 'Ashfield', { Status: 'cancelled - inferred 4 y' }),
      createCoalRow(1, 'Ashfield', { Status: 'construction' }),
      createCoalRow(1, 'Ashfield', { 'Capacity (MW)': null }),
      createCoalRow(9, 'Adrift', { Latitude: -30, Longitude: -20 }),
    ],
  });

  expect(log).toContain(
    'gem-coal: 5 read, 1 kept, 2 dropped (never built), 1 dropped (no capacity), ' +
      '1 dropped (far outside its country)',
  );
  expect(log).toContain('Adrift (DEU, coal, 100 MW) at -30, -20');
  expect(log).toMatch(/coal +1 plant +1\.5 GW/);
});

const { Latitude: _, ...withoutLatitude } = createFarmRow(6, 'Fairwind');

test.each([
  [
    'gem-coal',
    [createCoalRow(1, 'Ashfield'), createCoalRow(9, 'Lost', { 'Country/Area': 'Atlantis' })],
    'gem-coal.xlsx, sheet "Data", row 3: unknown country "Atlantis"',
  ],
  [
    'gem-oil-gas',
    [createOilGasRow(2, 'Blueflame', { Fuel: 'moonlight' })],
    'gem-oil-gas.xlsx, sheet "Data", row 2: unknown fuel "moonlight"',
  ],
  ['wri', [createWriRow('WRI1', 'Mill', { primary_fuel: 'Peat' })], 'row 2: unknown fuel "Peat"'],
  [
    'gem-solar',
    [createFarmRow(5, 'Eastlight', { Status: 'resting' })],
    'gem-solar.csv.gz, row 2: unknown status "resting"',
  ],
  ['gem-wind', [withoutLatitude], 'gem-wind.csv.gz: the column "Latitude" is missing'],
  [
    'gem-wind',
    [createFarmRow(6, 'Fairwind', { 'Capacity (MW)': 'lots' })],
    'row 2: "Capacity (MW)" is "lots", which is not a number',
  ],
  [
    'gem-wind',
    [createFarmRow(6, 'Fairwind', { Latitude: 515 })],
    'row 2: "Latitude" is 515, outside -90 to 90',
  ],
] as const)(
  'stops at a fault in %s and leaves the served dataset (%#)',
  async (id, rows, cause) => {
    const sources = await createSmallSources();
    const { meta } = await sources.build();
    await sources.writeSource(id, [...rows]);

    await expect(sources.build()).rejects.toThrow(cause);
    expect((await openPublished(sources.dataDir)).meta).toEqual(meta);
  },
);

test('builds without Ember and eGRID, says so, and names the weaker basis', async () => {
  const sources = await createSmallSources();
  await rm(sources.getSourcePath('ember'));
  await rm(sources.getSourcePath('egrid'));
  const { log, findByName, dataset } = await sources.build();

  expect(log).toContain('Without it, plants take world default capacity factors');
  expect(log).toContain('Without it, US plants are estimated like all others');
  expect(findByName('Ashfield')[0].factors).toMatchObject({
    capacityFactor: 0.5,
    capacityFactorBasis: 'default',
  });
  expect(findCountry(dataset, 'DEU')?.national).toBeNull();
  expect(dataset.sources.map(({ id }) => id)).not.toContain('ember');
});

test('replaces a damaged dataset', async () => {
  const sources = await createSmallSources();
  const { meta } = await sources.build();
  await writeFile(metaPathOf(sources.dataDir), '{');

  expect((await sources.build()).meta).toEqual(meta);
});
