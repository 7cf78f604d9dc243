import { rm } from 'node:fs/promises';
import { openPublished } from '../../../test/fixtures/sourceFiles';
import {
  createCoalRow,
  createWindRow,
  createOilGasRow,
  createWriRow,
} from '../../../test/fixtures/sourceRows';
import { buildFromTables, createSmallSources } from './helpers';

test('publishes a plant from every source, with ids from the tracker and location', async () => {
  const { plants, meta, dataset } = await buildFromTables({});

  expect(plants.map(({ id, fuel, name }) => `${id} ${fuel} ${name}`).sort()).toEqual([
    'bio-8 biomass Haybarn power station',
    'coal-1 coal Ashfield power station',
    'eia-9 storage Kestrel Storage',
    'geo-4 geothermal Deepwell geothermal power plant',
    'hydro-7 hydro Gorge hydroelectric plant',
    'nuclear-3 nuclear Coolwater nuclear power plant',
    'oilgas-2 gas Blueflame power station',
    'repd-10 storage Larch Battery',
    'solar-5 solar Eastlight solar farm',
    'wind-6 wind Fairwind wind farm',
    'wri-WRI1 hydro Juniper Mill',
  ]);
  expect(meta.plantCount).toBe(11);
  expect(dataset.notice).toBeNull();
});

test('credits each source as its licence asks', async () => {
  const { sources } = (await buildFromTables({})).dataset;

  for (const source of sources.filter(({ licence }) => licence.startsWith('CC BY'))) {
    expect(source.note).toContain('We changed the data');
    expect(source.licenceUrl).toContain('creativecommons.org');
  }
  expect(sources.find(({ id }) => id === 'gem')?.note).toMatch(
    /TransitionZero.*CC BY-NC 4\.0.*wiki-solar\.org.*non-commercial/,
  );
});

test('gives the same version for the same rows in any order, and another for a changed row', async () => {
  const units = [
    createCoalRow(1, 'Ashfield', { 'Owner(s)': 'Ash AG' }),
    createCoalRow(1, 'Ashfield', { 'Owner(s)': 'Field AG', Latitude: 51.6 }),
    createCoalRow(9, 'Brownhill'),
  ];
  const sources = await createSmallSources({ gem: units });
  const { version } = (await sources.build()).meta;

  expect((await sources.build()).meta.version).toBe(version);
  expect((await buildFromTables({ gem: [...units].reverse() })).meta.version).toBe(version);
  expect((await buildFromTables({ gem: units.slice(1) })).meta.version).not.toBe(version);
});

test('prints rows read, kept and dropped by reason, and GW by fuel', async () => {
  const { log } = await buildFromTables({
    gem: [
      createCoalRow(1, 'Ashfield', { 'Capacity (MW)': 1500 }),
      createCoalRow(1, 'Ashfield', { Status: 'cancelled - inferred 4 y' }),
      createCoalRow(1, 'Ashfield', { Status: 'shelved' }),
      createCoalRow(1, 'Ashfield', { 'Capacity (MW)': null }),
      createCoalRow(9, 'Adrift', { Latitude: -30, Longitude: -20 }),
    ],
  });

  expect(log).toContain(
    'gem: 5 read, 1 kept, 2 dropped (shelved or cancelled), 1 dropped (no capacity), ' +
      '1 dropped (far outside its country)',
  );
  expect(log).toContain('Adrift (DEU, coal, 100 MW) at -30, -20');
  expect(log).toMatch(/coal +1 plant +1\.5 GW/);
});

const { Latitude: _, ...withoutLatitude } = createWindRow(6, 'Fairwind');

test.each([
  [
    'gem',
    [createCoalRow(1, 'Ashfield'), createCoalRow(9, 'Lost', { 'Country/area': 'Atlantis' })],
    'gem-integrated.xlsx, sheet "Power facilities", row 3: unknown country "Atlantis"',
  ],
  [
    'gem',
    [createOilGasRow(2, 'Blueflame', { 'Fuel (combustion only)': 'moonlight' })],
    'row 2: unknown fuel "moonlight"',
  ],
  ['gem', [createWindRow(6, 'Fairwind', { Technology: 'Kite' })], 'unknown technology "Kite"'],
  ['wri', [createWriRow('WRI1', 'Mill', { primary_fuel: 'Peat' })], 'row 2: unknown fuel "Peat"'],
  [
    'gem',
    [createWindRow(5, 'Eastlight', { Status: 'resting' })],
    'row 2: unknown status "resting"',
  ],
  ['gem', [withoutLatitude], 'the column "Latitude" is missing'],
  [
    'gem',
    [createWindRow(6, 'Fairwind', { 'Capacity (MW)': 'lots' })],
    'row 2: "Capacity (MW)" is "lots", which is not a number',
  ],
  [
    'gem',
    [createWindRow(6, 'Fairwind', { Latitude: 515 })],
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

test('names a missing optional source in the dataset, with what is lost', async () => {
  const sources = await createSmallSources();
  await rm(sources.getSourcePath('egrid'));
  const { dataset } = await sources.build();

  expect(dataset.missingSources).toMatchObject([
    { title: 'eGRID2023', note: 'Without it, US plants have no reported figures.' },
  ]);
  expect(dataset.sources.map(({ id }) => id)).not.toContain('egrid');
});

test('lists the groups of the countries that have plants', async () => {
  const { dataset } = await buildFromTables({});

  expect(dataset.countryGroups.map(({ id, countryCodes }) => `${id} ${countryCodes}`)).toEqual([
    'eu DEU',
    'g7 DEU',
    'g20 DEU',
    'oecd DEU',
  ]);
});
