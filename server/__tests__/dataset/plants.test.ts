import { findCountry } from '../../../domain/dataset/dataset';
import {
  createCoalRow,
  createFarmRow,
  createFullBioenergyRow,
  createFullHydroRow,
  createOilGasRow,
  createShortBioenergyRow,
  createShortHydroRow,
  createWorkbookRow,
  createWriRow,
  type Cells,
} from '../../../test/fixtures/sourceRows';
import { buildFromTables } from './helpers';

describe('units', () => {
  const createUnit = (site: number, Status: string, mw: number, start: number, cells: Cells = {}) =>
    createCoalRow(site, 'Mine', { Status, 'Capacity (MW)': mw, 'Start year': start, ...cells });

  test('the best status among them decides which make up capacity and age', async () => {
    const { findByName } = await buildFromTables({
      'gem-coal': [
        createUnit(1, 'retired', 50, 1960, { 'Retired year': 2000 }),
        createUnit(1, 'operating', 300, 1990, { 'Planned retirement': 2030 }),
        createUnit(1, 'operating', 300, 1990, { 'Planned retirement': 2030 }),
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

  test("a running reactor's retirement year is an announcement, and a solar farm's is not", async () => {
    const { findByName } = await buildFromTables({
      'gem-nuclear': [
        createWorkbookRow(3, 'Cool', { 'Retired year': 2033, 'Planned Retirement': 'Y' }),
      ],
      'gem-solar': [createFarmRow(5, 'East', { 'Retired year': 2030 })],
    });

    expect(findByName('Cool')[0].units).toMatchObject([
      { name: null, announcedYear: 2033, retiredYear: null },
    ]);
    expect(findByName('East')[0].units).toMatchObject([{ announcedYear: null, retiredYear: null }]);
  });

  test.each([
    [
      'a unit name stored as a date',
      { 'Unit name': new Date('2026-02-01T00:00Z') },
      { name: '2-1' },
    ],
    ['the start year "not found"', { 'Start year': 'not found' }, { startYear: null }],
  ])('%s is normalised', async (_cell, cells, expectedUnit) => {
    const { findByName } = await buildFromTables({
      'gem-oil-gas': [createOilGasRow(2, 'Blue', cells)],
    });

    expect(findByName('Blue')[0].units).toMatchObject([expectedUnit]);
  });

  test("owners' shares are weighted by unit, and what is no company is left out", async () => {
    const { findByName } = await buildFromTables({
      'gem-coal': [
        createUnit(1, 'operating', 300, 1990, {
          Owner: 'A [40%]; B [50%]; unknown [10%]',
          Parent: 'P',
        }),
        createUnit(1, 'operating', 100, 1990, { Owner: 'A [test] [100%]', Parent: 'other [100%]' }),
        createUnit(1, 'retired', 100, 1950, { Owner: 'Gone [100%]' }),
      ],
      wri: [createWriRow('WRI1', 'Juniper', { owner: 'C (80%) / D (20%)' })],
    });

    expect(findByName('Mine')[0]).toMatchObject({
      owners: [
        { name: 'A', sharePct: 55 },
        { name: 'B', sharePct: 37.5 },
      ],
      parents: [{ name: 'P', sharePct: null }],
    });
    expect(findByName('Juniper')[0].owners).toEqual([
      { name: 'C', sharePct: 80 },
      { name: 'D', sharePct: 20 },
    ]);
  });
});

test('a site is one plant for each fuel, and they link to each other', async () => {
  const { findByName } = await buildFromTables({
    'gem-coal': [
      createCoalRow(1, 'Ashfield', {
        'Plant name (other)': 'Old Ash (A, B), Ashfield',
        'Plant name (local)': '灰田',
      }),
    ],
    'gem-oil-gas': {
      Units: [
        createOilGasRow(1, 'Ashfield', { Fuel: 'fossil gas: LNG [90%], fossil liquids: diesel' }),
      ],
      'Small units': [
        createOilGasRow(1, 'Ashfield', { Fuel: 'fossil liquids: diesel, fossil gas: LNG' }),
      ],
    },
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
    createFarmRow(site, 'Gale', { 'Country/Area': country, Latitude, Longitude });
  const { findByName } = await buildFromTables({
    'gem-wind': [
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

test('an earlier release fills in the shortened hydro file', async () => {
  const { findByName, dataset } = await buildFromTables({
    'gem-hydro': [
      createShortHydroRow(600001, 'Dam on the border', { 'Capacity (MW)': 200 }),
      createShortHydroRow(600002, 'Dam built since'),
      createShortHydroRow(700003, 'Dam Pumped Storage', { Latitude: 52, Longitude: 19 }),
    ],
    'gem-hydro-lookup': [
      createFullHydroRow(0, 'Dam', {
        'GEM location ID': 'L600001',
        'Country/Area 2': 'Austria',
        'Country/Area 2 Capacity (MW)': 40,
      }),
      createFullHydroRow(600002, 'Dam', {
        Status: 'construction',
        'Start Year': 2030,
        'Technology Type': 'pumped storage',
      }),
    ],
  });

  expect(findByName('Dam')).toMatchObject([
    {
      fuel: 'hydro',
      capacityMw: 200,
      commissionYear: 1960,
      sharedWith: { countryCode: 'AUT', capacityMw: 80 },
    },
    { fuel: 'pumped_storage', commissionYear: null, sharedWith: null },
    { fuel: 'pumped_storage', commissionYear: null, countryCode: 'POL' },
  ]);
  expect(findCountry(dataset, 'AUT')?.name).toBe('Austria');
});

test('an earlier release fills in the shortened bioenergy file, unit by unit', async () => {
  const refuse = { Fuel: 'bioenergy: refuse (municipal and industrial wastes)', Owner: 'City' };
  const { findByName } = await buildFromTables({
    'gem-bioenergy': ['Tip', 'Tip', 'Tip', 'Kerb Waste to Energy', 'Sluice Waste Water Works'].map(
      (name) => createShortBioenergyRow(name),
    ),
    'gem-bioenergy-lookup': [2001, 2015].map((year) =>
      createFullBioenergyRow(8, 'Tip', { ...refuse, 'Start year': year }),
    ),
  });

  expect(findByName('Tip')).toMatchObject([
    { id: 'bio-8', fuel: 'waste', owners: [{ name: 'City' }] },
  ]);
  expect(findByName('Tip')[0].units.map((unit) => unit.startYear)).toEqual([2001, 2015, null]);
  expect([findByName('Kerb')[0].fuel, findByName('Sluice')[0].fuel]).toEqual(['waste', 'biomass']);
});

test('WRI adds only what GEM does not track', async () => {
  const nextToGem = { latitude: 51.51, longitude: 10.5 };
  const { plants, log } = await buildFromTables({
    'gem-coal': [createCoalRow(1, 'Ashfield power station', { Status: 'retired', Latitude: 53 })],
    'gem-oil-gas': [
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
    const row = createShortBioenergyRow('PT Musim Mas power station', { capacity });
    return (await buildFromTables({ 'gem-bioenergy': [row] })).findByName('PT Musim Mas')[0]
      .capacityMw;
  };

  expect([await getBuiltCapacityMw(2134), await getBuiltCapacityMw(3)]).toEqual([2.13, 3]);
});
