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
      likelyRange: [expect.any(Number), expect.any(Number)],
    });
  });

  test('coal plants outside the USA share one capacity factor, whatever their age', async () => {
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

  test("a country whose plants are far from Ember's CO₂ is marked and listed", async () => {
    const { dataset, log } = await buildFromTables({});

    expect(findCountry(dataset, 'DEU')?.conflictingCo2T).toBe(35_040_000);
    expect(log).toContain('Germany: 0.51 Mt against 35.04 Mt');
  });
});

describe('technology', () => {
  const ember = [createEmberRow('DEU', 'Gas', 10, 26.28)];

  test('a combined cycle runs more and emits less per MWh than a peaker, and less when old', async () => {
    const { findByName } = await buildFromTables({
      ember,
      gem: [
        createGasUnit(1, 'combined cycle'),
        createGasUnit(2, 'combined cycle', { 'Start year': 1985 }),
        createGasUnit(3, 'gas turbine'),
        createGasUnit(4, 'gas turbine', { CHP: 'yes' }),
      ],
    });
    const [modern, old, peaker, withHeat] = findByName('Gas').map(({ factors }) => factors);

    expect(modern).toMatchObject({
      capacityFactorBasis: 'technology',
      emissionFactorBasis: 'technology',
    });
    expect(modern.capacityFactor).toBeGreaterThan(old.capacityFactor);
    expect(old.capacityFactor).toBeGreaterThan(5 * peaker.capacityFactor);
    expect(withHeat.capacityFactor).toBeGreaterThan(5 * peaker.capacityFactor);
    expect(modern.emissionFactor).toBeLessThan(peaker.emissionFactor);
    expect(modern.likelyRange?.[1]).toBeLessThan(peaker.likelyRange![1]);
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
        for (const { factors } of fleet) {
          expect(factors.capacityFactor).toBeGreaterThan(0);
          expect(factors.capacityFactor * factors.likelyRange![1]).toBeLessThan(1.01);
        }
      },
    );
    await fc.assert(property, { numRuns: 15 });
  });
});

describe('reported figures', () => {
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
      capacityFactor: 0.5,
      capacityFactorBasis: 'reported',
      emissionFactorBasis: 'reported',
      likelyRange: null,
    });
    expect(currentAnnualCo2T(plant)).toBeCloseTo(181_437, -2);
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

  test.each([
    ['the site burns two fuels', { gem: [createUsGasUnit(), createCoalRow(2, 'Coal', inTexas)] }],
    ['its id also covers reactors', { wri: [createWriMatch('Nuclear', 2000)] }],
    ['two sites claim the id', { gem: [createUsGasUnit(), createUsGasUnit({}, 3)] }],
    [
      'a unit opened that year',
      { gem: [createUsGasUnit(), createUsGasUnit({ 'Start year': 2023 })] },
    ],
    [
      'a unit closed since',
      {
        gem: [createUsGasUnit(), createUsGasUnit({ Status: 'retired', 'Retired year': 2024 })],
      },
    ],
    ['it reports more than it can make', { egrid: [createEgridRow(42, 900_000, 400_000)] }],
    ['it reports no net output', { egrid: [createEgridRow(42, -50, 10)] }],
    ['it reports over 2 t/MWh', { egrid: [createEgridRow(42, 1000, 2300)] }],
    ['its CO₂ is blank', { egrid: [createEgridRow(42, 438_000, 0)] }],
    ['its CO₂ is less than any fuel gives', { egrid: [createEgridRow(42, 438_000, 3000)] }],
  ])('a plant is estimated when %s', async (_, tables) => {
    const [{ factors }] = (
      await buildFromTables({ gem: [createUsGasUnit()], egrid, ...tables })
    ).findByName('Gas');

    expect(factors).toMatchObject({
      capacityFactorBasis: 'default',
      emissionFactorBasis: 'technology',
    });
  });
});
