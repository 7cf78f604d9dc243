import * as fc from 'fast-check';
import { formatCo2Basis } from '../../../domain/citation/plantBasis';
import { currentAnnualCo2T } from '../../../domain/emissions/emissions';
import { getEmissionFactorLookup } from '../../../domain/emissions/rates';
import { sumOf } from '../../../domain/util/sum';
import {
  createEtsEntry,
  createNgerRow,
  createTraceEntry,
} from '../../../test/fixtures/registryFiles';
import type { Tables } from '../../../test/fixtures/sourceFiles';
import {
  createBioenergyRow,
  createCoalRow,
  createOilGasRow,
  type Cells,
} from '../../../test/fixtures/sourceRows';
import { buildFromTables, createSmallSources } from './helpers';

const createUnit = (cells: Cells = {}) => createCoalRow(1, 'Ashfield power station', cells);
const NO_POSITION = { lat: null, lon: null };
const ets = [createEtsEntry('Kraftwerk Ashfield')];

/** The basis and annual tonnes of each plant named Ashfield. */
async function buildFigures(tables: Tables) {
  const { findByName } = await buildFromTables({ gem: [createUnit()], ...tables });
  return findByName('Ashfield').map(
    (plant) => `${formatCo2Basis(plant.factors)}: ${Math.round(currentAnnualCo2T(plant) ?? 0)}`,
  );
}

describe('linking', () => {
  test.each([
    ['name and size', createEtsEntry('Kraftwerk Ashfield', NO_POSITION)],
    ['position and size', createEtsEntry('Block 7')],
  ])('%s link an entry', async (_, entry) => {
    expect(await buildFigures({ ets: [entry] })).toEqual(['Reported 2025: 400000']);
  });

  test.each([
    ['only its name fits', createEtsEntry('Ashfield', { ...NO_POSITION, co2T: [90, 90, 90] })],
    ['only its position fits', createEtsEntry('Block 7', { co2T: [90, 90, 90] })],
    ['its surveyed position is far away', createEtsEntry('Kraftwerk Ashfield', { lat: 53 })],
    ['it is a refinery', createEtsEntry('Ashfield', { group: 1 })],
    ['it is a plasterboard works', createEtsEntry('Ashfield', { nace: '23.62' })],
    ['it needs over 2.5 t/MWh', createEtsEntry('Ashfield', { co2T: [0, 0, 2_200_000] })],
  ])('an entry is not linked when %s', async (_, entry) => {
    expect(await buildFigures({ ets: [entry] })).toEqual(['Estimated: 369672']);
  });

  test('an entry of unknown sector is not linked to a captive plant', async () => {
    const gem = [createUnit({ 'Captive Industry Type': 'iron & steel' })];

    expect(
      await buildFigures({ gem, ets: [createEtsEntry('Ashfield Works', { nace: '' })] }),
    ).toEqual(['Estimated: 369672']);
  });

  test('neither of two unnamed entries at one position is linked', async () => {
    const entries = [createEtsEntry('Nordwerk'), createEtsEntry('Südwerk')];

    expect(await buildFigures({ ets: entries })).toEqual(['Estimated: 369672']);
  });

  test('a name with another letter is another plant', async () => {
    const gem = [createCoalRow(1, 'Ashfield A'), createCoalRow(2, 'Ashfield B')];

    expect(await buildFigures({ gem, ets: [createEtsEntry('Ashfield B', NO_POSITION)] })).toEqual([
      'Estimated: 369672',
      'Reported 2025: 400000',
    ]);
  });

  test('the build lists a large entry that it could not link', async () => {
    const { log } = await buildFromTables({
      ets: [createEtsEntry('Kraftwerk Fernab', { ...NO_POSITION, co2T: [0, 0, 3e6] })],
    });

    expect(log).toContain('with no plant\n  ets: "DE_0" Kraftwerk Fernab, 3 Mt');
  });
});

describe('allocation', () => {
  test('the installations of one plant are summed', async () => {
    const entries = ['III', 'IV'].map((unit) =>
      createEtsEntry(`Ashfield Werk ${unit}`, NO_POSITION),
    );

    expect(await buildFigures({ ets: entries })).toEqual(['Reported 2025: 800000']);
  });

  test('a site’s report is split between its fuels by their estimates, and not called reported', async () => {
    const gem = [createUnit(), createOilGasRow(1, 'Ashfield power station')];

    expect(await buildFigures({ gem, ets })).toEqual([
      'Site share 2025: 292042',
      'Site share 2025: 107958',
    ]);
  });

  test('biomass takes no part of a site’s report', async () => {
    const gem = [createUnit(), createBioenergyRow(1, 'Ashfield power station')];

    expect(await buildFigures({ gem, ets })).toEqual([
      'No fossil fuel: 0',
      'Reported 2025: 400000',
    ]);
  });

  test('the shares of a row that spans several sites add up to it', async () => {
    const sources = await createSmallSources();
    const anyCapacities = fc.array(fc.integer({ min: 200, max: 900 }), {
      minLength: 2,
      maxLength: 4,
    });
    const property = fc.asyncProperty(anyCapacities, async (capacities) => {
      const gem = capacities.map((mw, index) =>
        createCoalRow(index + 1, `Ashfield ${index + 1}`, { 'Capacity (MW)': mw }),
      );
      const capacityMw = sumOf(capacities, (mw) => mw);
      await sources.writeSource('gem', gem);
      await sources.writeSource('climate-trace', [createTraceEntry('Ashfield', { capacityMw })]);
      const plants = (await sources.build({ acceptChanges: true })).findByName('Ashfield');

      expect(sumOf(plants, (plant) => currentAnnualCo2T(plant) ?? 0)).toBeCloseTo(300_000, -1);
    });
    await fc.assert(property, { numRuns: 8 });
  });

  test.each([
    ['opened', { 'Start year': 2026 }, 800_000],
    ['closed', { Status: 'retired', 'Retired year': 2026 }, 200_000],
  ])('a figure is scaled for a unit that has %s since', async (_, cells, expectedT) => {
    expect(await buildFigures({ gem: [createUnit(), createUnit(cells)], ets })).toEqual([
      `Reported 2025, scaled: ${expectedT}`,
    ]);
  });

  test('the report of a plant’s opening year is not its annual figure', async () => {
    expect(await buildFigures({ gem: [createUnit({ 'Start year': 2025 })], ets })).toEqual([
      'Estimated: 369672',
    ]);
  });

  test('a raised emission factor stays out of the country’s', async () => {
    const { findByName, dataset } = await buildFromTables({
      gem: [createUnit(), createCoalRow(2, 'Birchwood', { Latitude: 50 })],
      ets: [createEtsEntry('Ashfield', { co2T: [0, 0, 1_752_000] })],
    });

    expect(findByName('Ashfield')[0].factors).toMatchObject({
      capacityFactor: 1,
      emissionFactor: 2,
    });
    expect(getEmissionFactorLookup(dataset)('DEU', ['coal'])).toBeCloseTo(1.055, 6);
  });

  test('a retired plant keeps the history of each source', async () => {
    const { findByName } = await buildFromTables({
      gem: [createUnit({ Status: 'retired', 'Retired year': 2024 })],
      ets: [createEtsEntry('Ashfield', { co2T: [450_000, 90_000, 0] })],
      'climate-trace': [createTraceEntry('Ashfield', { co2T: [350_000, 0, 0] })],
    });

    expect(findByName('Ashfield')[0].co2History).toEqual([
      { year: 2023, co2T: 450_000, basis: 'reported', sourceId: 'ets' },
      { year: 2023, co2T: 350_000, basis: 'modelled', sourceId: 'climate-trace' },
      { year: 2024, co2T: 90_000, basis: 'reported', sourceId: 'ets' },
    ]);
  });
});

describe('sources', () => {
  test.each([
    ['one year', [0, 420_000, 0], 'Reported 2024: 420000'],
    ['two years', [450_000, 0, 0], 'Modelled 2025: 300000'],
  ])('beside a modelled figure %s newer, a report of %j gives %s', async (_, co2T, expected) => {
    const tables = {
      ets: [createEtsEntry('Ashfield', { co2T })],
      'climate-trace': [createTraceEntry('Ashfield')],
    };

    expect(await buildFigures(tables)).toEqual([expected]);
  });

  test('an Australian facility that two owners list counts once, in a July-to-June year', async () => {
    const gem = [createUnit({ 'Country/area': 'Australia', Latitude: -24, Longitude: 150 })];
    const row = createNgerRow('Ashfield Power Station');

    expect(await buildFigures({ gem, nger: [row, row] })).toEqual(['Reported 2024–25: 394200']);
  });

  test.each([
    ['power plant', '台灣電力股份有限公司發電廠', 'Reported 2024: 500000'],
    ['paper mill', '紙漿股份有限公司', 'Modelled 2025: 300000'],
  ])('the Taiwanese report of a %s (%s) gives %s', async (_, taiwanName, expected) => {
    const gem = [createUnit({ 'Country/area': 'Taiwan', Latitude: 24, Longitude: 121 })];
    const entry = createTraceEntry('Ashfield', {
      countryCode: 'TWN',
      lat: 24,
      lon: 121,
      taiwanName,
      taiwanCo2T: 500_000,
    });

    expect(await buildFigures({ gem, 'climate-trace': [entry] })).toEqual([expected]);
  });
});
