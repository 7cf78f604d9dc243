import * as fc from 'fast-check';
import { findCountry } from '../../../domain/dataset/dataset';
import { currentAnnualCo2T } from '../../../domain/emissions/emissions';
import { sumOf } from '../../../domain/util/sum';
import {
  createCoalRow,
  createEgridRow,
  createEiaRow,
  createEmberRow,
  createOilGasRow,
  createNuclearRow,
  createWriRow,
  type Cells,
} from '../../../test/fixtures/sourceRows';
import { buildFromTables, createSmallSources } from './helpers';

const createGasUnit = (site: number, technology: string, cells: Cells = {}) =>
  createOilGasRow(site, 'Gas', { Technology: technology, ...cells });

describe('national figures', () => {
  test("a plant takes its country's capacity factor, and coal its units' emission factor", async () => {
    expect((await buildFromTables({})).findByName('Ashfield')[0].factors).toMatchObject({
      capacityFactor: 0.4,
      capacityFactorBasis: 'national',
      emissionFactor: 1.055,
      emissionFactorBasis: 'units',
    });
  });

  test('a country’s coal plants share one capacity factor, whatever their age', async () => {
    const { findByName } = await buildFromTables({
      gem: [1970, 2020].map((year) => createCoalRow(year, 'Coal', { 'Start year': year })),
    });

    expect(findByName('Coal').map(({ factors }) => factors.capacityFactor)).toEqual([0.4, 0.4]);
  });

  test('a fleet under 50 MW, or with a factor outside 0.01 to 0.95, falls back to the next basis', async () => {
    const { findByName } = await buildFromTables({
      ember: [
        createEmberRow('DEU', 'Coal', 1, 3.504),
        createEmberRow('DEU', 'Gas', 1, 0),
        createEmberRow('DEU', 'Wind', 0.04, 0.1),
        createEmberRow('DEU', 'Hydro', 1, 9),
      ],
    });

    expect(
      ['Blueflame', 'Fairwind', 'Gorge'].map((name) => findByName(name)[0].factors),
    ).toMatchObject([
      { capacityFactor: 0.2, capacityFactorBasis: 'national_fossil' },
      { capacityFactor: 0.25, capacityFactorBasis: 'default', likelyRange: null },
      { capacityFactor: 0.39, capacityFactorBasis: 'default' },
    ]);
  });

  test('a country has the phase-out year of the coal look-up', async () => {
    const { dataset } = await buildFromTables({
      gem: [createCoalRow(1, 'Ashfield', { 'Coal phaseout year': 2038 })],
    });

    expect(findCountry(dataset, 'DEU')?.coalPhaseOutYear).toBe(2038);
  });

  test.each([
    ['construction', 0.4],
    ['announced', 0.4],
    ['mothballed', 0.5],
    ['retired', 0.5],
  ])('a plant with status %s has the capacity factor %d', async (Status, capacityFactor) => {
    const { findByName } = await buildFromTables({ gem: [createCoalRow(1, 'Coal', { Status })] });

    expect(findByName('Coal')[0].factors).toMatchObject({ capacityFactor, emissionFactor: 1.055 });
  });

  test('the capture rate that GEM assumes for a coal unit is ignored', async () => {
    const { findByName } = await buildFromTables({
      gem: [createCoalRow(1, 'Coal', { 'Emission factor (kg of CO2 per TJ)': 9460 })],
    });

    expect(findByName('Coal')[0].factors.emissionFactor).toBe(1);
  });
});

describe('technology', () => {
  const ember = [createEmberRow('DEU', 'Gas', 10, 26.28)];

  test('a gas turbine runs a quarter as much as a combined cycle, unless it supplies heat', async () => {
    const { findByName } = await buildFromTables({
      ember,
      gem: [
        createGasUnit(1, 'combined cycle'),
        createGasUnit(2, 'gas turbine'),
        createGasUnit(3, 'gas turbine', { CHP: 'yes' }),
      ],
    });

    expect(findByName('Gas').map(({ factors }) => factors)).toMatchObject([
      { capacityFactor: 0.4, emissionFactor: 0.39, capacityFactorBasis: 'technology' },
      { capacityFactor: 0.1, emissionFactor: 0.61 },
      { capacityFactor: 0.4, emissionFactor: 0.45 },
    ]);
  });

  test('a small oil turbine beside a coal plant is on standby', async () => {
    const oilCells = { 'Fuel (combustion only)': 'fossil liquids: diesel', 'Capacity (MW)': 20 };
    const { findByName } = await buildFromTables({
      gem: [createCoalRow(1, 'Coal'), createGasUnit(1, 'gas turbine', oilCells)],
    });

    expect(findByName('Gas')[0].factors.capacityFactor).toBe(0.02);
  });

  test("any fleet generates what it would at its country's factor", async () => {
    const sources = await createSmallSources();
    const anyUnit = fc.record({
      Technology: fc.constantFrom(
        'combined cycle',
        'gas turbine',
        'steam turbine',
        'ICCC',
        'unknown',
      ),
      'Capacity (MW)': fc.integer({ min: 1, max: 2000 }),
      'Start year': fc.option(fc.integer({ min: 1920, max: 2026 })),
      CHP: fc.constantFrom('yes', 'no'),
    });
    const property = fc.asyncProperty(
      fc.array(anyUnit, { minLength: 1 }),
      fc.integer({ min: 2, max: 94 }),
      async (units, percent) => {
        await sources.writeSource(
          'gem',
          units.map((cells, index) => createOilGasRow(index % 4, 'Gas', cells)),
        );
        await sources.writeSource('ember', [createEmberRow('DEU', 'Gas', 100, percent * 8.76)]);
        const fleet = (await sources.build({ acceptChanges: true })).findByName('Gas');

        const outputMw = sumOf(fleet, (plant) => plant.capacityMw * plant.factors.capacityFactor);
        expect(outputMw / sumOf(fleet, (plant) => plant.capacityMw)).toBeCloseTo(percent / 100, 2);
        for (const { factors } of fleet) expect(factors.capacityFactor).toBeGreaterThan(0);
      },
    );
    await fc.assert(property, { numRuns: 15 });
  });
});

describe('eGRID', () => {
  const inTexas = { 'Country/area': 'United States', Latitude: 31, Longitude: -99 };
  const createUsGasUnit = (cells: Cells = {}, site = 2) =>
    createGasUnit(site, 'combined cycle', {
      ...inTexas,
      'Other IDs (location)': 'eia: 42',
      ...cells,
    });
  const createWriMatch = (fuel: string, capacity_mw = 100) =>
    createWriRow('USA0000042', 'Twin', {
      country: 'USA',
      latitude: 31.001,
      longitude: -99,
      primary_fuel: fuel,
      capacity_mw,
    });
  const egrid = [createEgridRow(42, 438_000, 200_000)];

  test('a US plant with an EIA id has its reported tonnes, from short tons', async () => {
    const [plant] = (await buildFromTables({ gem: [createUsGasUnit()], egrid })).findByName('Gas');

    expect(plant.factors).toMatchObject({
      capacityFactor: expect.closeTo(0.5, 3),
      capacityFactorBasis: 'reported',
      emissionFactorBasis: 'reported',
      likelyRange: null,
    });
    expect(currentAnnualCo2T(plant)).toBeCloseTo(181_437, 0);
  });

  test.each([
    ['a battery shares its EIA id', { eia: [createEiaRow(42, 'Battery')] }],
    [
      'it has a planned unit',
      { gem: [createUsGasUnit(), createUsGasUnit({ Status: 'announced' })] },
    ],
  ])('a plant keeps its report when %s', async (_, tables) => {
    const { findByName } = await buildFromTables({ gem: [createUsGasUnit()], egrid, ...tables });

    expect(findByName('Gas')[0].factors.co2Basis).toBe('reported');
  });

  test('position and capacity link a plant without an id, and nuclear stays at zero CO₂', async () => {
    const getFactorsWithMatch = async (wriRecord: Cells) =>
      (
        await buildFromTables({
          gem: [createNuclearRow(3, 'Cool', inTexas)],
          wri: [wriRecord],
          egrid,
        })
      ).findByName('Cool')[0].factors;

    expect(await getFactorsWithMatch(createWriMatch('Nuclear', 105))).toMatchObject({
      capacityFactor: 0.5,
      capacityFactorBasis: 'reported',
      emissionFactor: 0,
    });
    expect((await getFactorsWithMatch(createWriMatch('Nuclear', 200))).capacityFactorBasis).toBe(
      'default',
    );
    expect((await getFactorsWithMatch(createWriMatch('Wind'))).capacityFactorBasis).toBe('default');
  });

  test('gas units that share an id with reactors take its CO₂, but not its generation', async () => {
    const { findByName } = await buildFromTables({
      gem: [createUsGasUnit()],
      wri: [createWriMatch('Nuclear', 2000)],
      egrid: [createEgridRow(42, 16_000_000, 200_000)],
    });

    expect(findByName('Gas')[0].factors).toMatchObject({
      co2Basis: 'reported',
      emissionFactor: 0.39,
    });
  });

  test.each([
    ['blank', 0],
    ['less than any fuel gives', 3000],
  ])('a plant is estimated when its CO₂ is %s', async (_, co2ShortTons) => {
    const { findByName } = await buildFromTables({
      gem: [createUsGasUnit()],
      egrid: [createEgridRow(42, 438_000, co2ShortTons)],
    });

    expect(findByName('Gas')[0].factors.co2Basis).toBe('estimated');
  });
});
