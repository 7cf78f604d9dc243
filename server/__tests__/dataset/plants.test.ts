import { findCountry } from '../../../domain/dataset/dataset';
import {
  createBioenergyRow,
  createCoalRow,
  createHydroRow,
  createNuclearRow,
  createOilGasRow,
  createSolarRow,
  createWindRow,
  createWriRow,
  type Cells,
} from '../../../test/fixtures/sourceRows';
import { buildFromTables } from './helpers';

describe('units', () => {
  const createUnit = (site: number, Status: string, mw: number, start: number, cells: Cells = {}) =>
    createCoalRow(site, 'Mine', { Status, 'Capacity (MW)': mw, 'Start year': start, ...cells });

  test('the best status among them decides which make up capacity and age', async () => {
    const { findByName } = await buildFromTables({
      gem: [
        createUnit(1, 'retired', 50, 1960, { 'Retired year': 2000 }),
        createUnit(1, 'operating', 300, 1990, { 'Retired year': 2030 }),
        createUnit(1, 'operating', 300, 1990, { 'Retired year': 2030 }),
        createUnit(1, 'mothballed', 70, 1970),
        createUnit(2, 'mothballed', 70, 1970),
        createUnit(2, 'retired', 50, 1960, { 'Retired year': 2000 }),
        createUnit(3, 'retired', 50, 1960, { 'Retired year': 2000 }),
        createUnit(3, 'retired', 60, 1965, { 'Retired year': 2012 }),
      ],
    });

    expect(findByName('Mine')).toMatchObject([
      { status: 'operating', capacityMw: 600, commissionYear: 1990, retiredYear: null },
      { status: 'mothballed', capacityMw: 70, commissionYear: 1970, retiredYear: null },
      { status: 'retired', capacityMw: 110, commissionYear: 1960, retiredYear: 2012 },
    ]);
    expect(findByName('Mine')[0].units.map((unit) => unit.announcedYear)).toEqual([
      null,
      null,
      2030,
      2030,
    ]);
  });

  test.each([
    [['retired', 'construction'], 'construction'],
    [['construction', 'operating'], 'operating'],
    [['announced', 'mothballed'], 'mothballed'],
    [['retired', 'pre-construction'], 'planned'],
  ])('with the statuses %j make a plant that is %s', async (statuses, status) => {
    const { findByName } = await buildFromTables({
      gem: statuses.map((unitStatus) => createUnit(1, unitStatus, 300, 2020)),
    });

    expect(findByName('Mine')).toMatchObject([{ status, capacityMw: 300 }]);
  });

  test("a running reactor's retirement year is an announcement, and a solar farm's is not", async () => {
    const { findByName } = await buildFromTables({
      gem: [
        createNuclearRow(3, 'Cool', { 'Retired year': 2033 }),
        createSolarRow(5, 'East', { 'Retired year': 2030 }),
      ],
    });

    expect(findByName('Cool')[0].units).toMatchObject([
      { name: null, announcedYear: 2033, retiredYear: null },
    ]);
    expect(findByName('East')[0].units).toMatchObject([{ announcedYear: null, retiredYear: null }]);
  });

  test.each([
    [
      'a unit name stored as a date',
      { 'Unit / Phase name': new Date('2026-02-01T00:00Z') },
      { name: '2-1' },
    ],
    ['a date serial as a name', { 'Unit / Phase name': 44_228 }, { name: '2-1' }],
    ['a timepoint', { 'Unit / Phase name': 'Unit 1, timepoint 2' }, { name: 'Unit 1' }],
    ['the year of a converted unit', { 'Unit conversion year': 2018 }, { startYear: 2018 }],
    ['the start year "not found"', { 'Start year': 'not found' }, { startYear: null }],
  ])('%s is normalised', async (_cell, cells, expectedUnit) => {
    const { findByName } = await buildFromTables({
      gem: [createOilGasRow(2, 'Blue', cells)],
    });

    expect(findByName('Blue')[0].units).toMatchObject([expectedUnit]);
  });

  test("owners' shares are weighted by unit, and what is no company is left out", async () => {
    const { findByName } = await buildFromTables({
      gem: [
        createUnit(1, 'operating', 300, 1990, {
          'Owner(s)': 'A [40%]; B [50%]; unknown [10%]',
          'Parent(s)': 'P',
        }),
        createUnit(1, 'operating', 100, 1990, {
          'Owner(s)': 'A [test] [100%]',
          'Parent(s)': 'other [100%]',
        }),
        createUnit(1, 'retired', 100, 1950, { 'Owner(s)': 'Gone [100%]' }),
      ],
      wri: [createWriRow('WRI1', 'Juniper', { owner: 'C (80%) / D (20%)' })],
    });

    expect(findByName('Mine')[0]).toMatchObject({
      owners: [
        { name: 'A', sharePct: 55 },
        { name: 'B', sharePct: 37.5 },
      ],
      parents: [{ name: 'P', sharePct: 92.5 }],
    });
    expect(findByName('Juniper')[0].owners).toEqual([
      { name: 'C', sharePct: 80 },
      { name: 'D', sharePct: 20 },
    ]);
  });
});

test('a site is one plant for each fuel, and they link to each other', async () => {
  const { findByName } = await buildFromTables({
    gem: [
      createCoalRow(1, 'Ashfield', {
        'Plant / Project name (other)': 'Old Ash (A, B), Ashfield',
        'Plant / Project name (local)': '灰田',
      }),
      createOilGasRow(1, 'Ashfield', {
        'Fuel (combustion only)': 'fossil gas: LNG [90%], fossil liquids: diesel',
      }),
      createOilGasRow(1, 'Ashfield', {
        'Fuel (combustion only)': 'fossil liquids: diesel, fossil gas: LNG',
      }),
    ],
  });

  expect(findByName('Ashfield')).toMatchObject([
    {
      id: 'coal-1',
      siblingIds: ['oilgas-1-gas', 'oilgas-1-oil'],
      otherNames: ['Old Ash (A, B)', '灰田'],
      url: 'https://www.gem.wiki/Ashfield',
    },
    {
      id: 'oilgas-1-gas',
      siblingIds: ['coal-1', 'oilgas-1-oil'],
      technologies: ['Combined cycle'],
    },
    { id: 'oilgas-1-oil', siblingIds: ['coal-1', 'oilgas-1-gas'] },
  ]);
});

test('a plant takes its territory and continent from where it lies, offshore too', async () => {
  const createWindFarm = (site: number, country: string, Latitude: number, Longitude: number) =>
    createWindRow(site, 'Gale', { 'Country/area': country, Latitude, Longitude });
  const { findByName } = await buildFromTables({
    gem: [
      createWindFarm(1, 'Russia', 55.7, 37.6),
      createWindFarm(2, 'Russia', 55, 83),
      createWindFarm(3, 'Russia', 66.3, -179.1),
      createWindFarm(4, 'Türkiye', 41.5, 27),
      createWindFarm(5, 'Kosovo', 42.6, 21),
      createWindFarm(6, 'France', -21.1, 55.5),
      createWindFarm(7, 'United Kingdom', 54.75, 1.9),
      createWindFarm(8, 'Ukraine', 45.3, 34.4),
    ],
  });

  expect(
    findByName('Gale').map((plant) => [plant.countryCode, plant.countryName, plant.continent]),
  ).toEqual([
    ['RUS', 'Russia', 'Europe'],
    ['RUS', 'Russia', 'Asia'],
    ['RUS', 'Russia', 'Asia'],
    ['TUR', 'Türkiye', 'Asia'],
    ['XKX', 'Kosovo', 'Europe'],
    ['REU', 'Réunion', 'Africa'],
    ['GBR', 'United Kingdom', 'Europe'],
    ['UKR', 'Ukraine', 'Europe'],
  ]);
});

test('a binational dam is one plant with a share for the second country', async () => {
  const { findByName, dataset } = await buildFromTables({
    gem: [
      createHydroRow(7, 'Dam', {
        'Country/area 2 (hydropower only)': 'Austria',
        'Country/area 2 Capacity (MW) (hydropower only)': 40,
      }),
    ],
  });

  expect(findByName('Dam')).toMatchObject([
    { capacityMw: 100, sharedWith: { countryCode: 'AUT', capacityMw: 40 } },
  ]);
  expect(findCountry(dataset, 'AUT')?.name).toBe('Austria');
});

describe('hydro powerhouses on one point', () => {
  const buildPowerhouses = (cells: Cells = {}) =>
    buildFromTables({
      gem: [
        createHydroRow(7, 'Great Gorge Left hydroelectric plant'),
        createHydroRow(8, 'Great Gorge Right hydroelectric plant', cells),
      ],
    });

  test('are one plant, which both ids lead to', async () => {
    const { findByName, dataset } = await buildPowerhouses();

    expect(findByName('Great')).toMatchObject([
      {
        id: 'hydro-7',
        name: 'Great Gorge hydroelectric plant',
        capacityMw: 200,
        units: [{ name: 'Great Gorge Left' }, { name: 'Great Gorge Right' }],
      },
    ]);
    expect(dataset.currentId('hydro-8')).toBe('hydro-7');
  });

  test.each<Cells>([{ 'Location accuracy': 'approximate' }, { Technology: 'pumped storage' }])(
    'stay apart when one has %j',
    async (cells) => {
      expect((await buildPowerhouses(cells)).findByName('Great')).toHaveLength(2);
    },
  );
});

test('bioenergy namesakes under one location id are separate plants', async () => {
  const { findByName } = await buildFromTables({
    gem: [
      createBioenergyRow(8, 'Mill', { 'Capacity (MW)': 16, Latitude: 48.5 }),
      createBioenergyRow(8, 'Mill'),
    ],
  });

  expect(findByName('Mill')).toMatchObject([
    { id: 'bio-8', capacityMw: 100 },
    { id: 'bio-8b', capacityMw: 16 },
  ]);
});

test('technologies have the labels that users filter by', async () => {
  const { findByName } = await buildFromTables({
    gem: [
      createCoalRow(1, 'Site', {
        'Fuel (combustion only)': 'coal: lignite with CCS',
        Technology: 'supercritical/CCS',
      }),
      createSolarRow(2, 'Site', { Technology: 'Assumed PV' }),
      createSolarRow(2, 'Site', { Technology: 'Solar Thermal', 'Capacity (MW)': 200 }),
      createWindRow(3, 'Site', { Technology: 'Offshore floating' }),
    ],
  });

  expect(findByName('Site').map(({ technologies }) => technologies)).toEqual([
    ['Lignite', 'Supercritical'],
    ['Solar thermal', 'Photovoltaic'],
    ['Offshore wind', 'Floating wind'],
  ]);
});

test('a plant has the location accuracy that the source gives', async () => {
  const { findByName } = await buildFromTables({
    gem: [
      createWindRow(1, 'Gale'),
      createWindRow(2, 'Gale', { 'Location accuracy': 'Approximate' }),
    ],
  });

  expect(findByName('Gale').map((plant) => plant.isLocationApproximate)).toEqual([false, true]);
});

test('double-encoded names are repaired, and real accents are kept', async () => {
  const names = ['Farm ElmÂ Court', 'Farm NÃ¸rre', 'Farm CERÂMICA'];
  const { findByName } = await buildFromTables({
    gem: names.map((name, index) => createSolarRow(index, name)),
  });

  expect(findByName('Farm').map(({ name }) => name)).toEqual([
    'Farm Elm Court',
    'Farm Nørre',
    'Farm CERÂMICA',
  ]);
});

test('WRI adds only what GEM does not track', async () => {
  const nextToGem = { latitude: 51.51, longitude: 10.5 };
  const { plants, log } = await buildFromTables({
    gem: [
      createCoalRow(1, 'Ashfield power station', { Status: 'retired', Latitude: 53 }),
      createWindRow(6, 'Fairwind wind farm'),
      createHydroRow(7, 'Proposal beside the small dam', {
        Status: 'announced',
        Latitude: 49.5,
        Longitude: 11.5,
      }),
      createOilGasRow(2, 'Blueflame', {
        'Other IDs (location)': 'World Resources Institute: Wri7',
      }),
    ],
    wri: [
      createWriRow('WRI1', 'Small dam', { commissioning_year: 1987.6 }),
      createWriRow('WRI2', 'Battery beside other fuels', { primary_fuel: 'Storage', ...nextToGem }),
      createWriRow('WRI3', 'Large dam', { capacity_mw: 400 }),
      createWriRow('WRI4', 'Panels', { primary_fuel: 'Solar' }),
      createWriRow('WRI5', 'On a retired site', {
        primary_fuel: 'Cogeneration',
        ...nextToGem,
        latitude: 53.01,
      }),
      createWriRow('WRI6', 'FAIRWIND', { primary_fuel: 'Wind', ...nextToGem, latitude: 51.6 }),
      createWriRow('WRI7', 'Known by its id', { primary_fuel: 'Gas' }),
    ],
  });

  const added = plants.filter(({ sourceId }) => sourceId === 'wri');
  expect(added.map(({ name, commissionYear }) => [name, commissionYear]).sort()).toEqual([
    ['Battery beside other fuels', null],
    ['Small dam', 1988],
  ]);
  expect(log).toMatch(/no match in GEM, left out\n {2}Large dam \(DEU, hydro, 400 MW\)/);
});

test('a correction applies only while the source has the wrong value', async () => {
  const getBuiltCapacityMw = async (capacity: number) => {
    const row = createBioenergyRow(8, 'PT Musim Mas power station', { 'Capacity (MW)': capacity });
    return (await buildFromTables({ gem: [row] })).findByName('PT Musim Mas')[0].capacityMw;
  };

  expect([await getBuiltCapacityMw(2134), await getBuiltCapacityMw(3)]).toEqual([2.13, 3]);
});
