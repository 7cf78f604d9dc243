import * as fc from 'fast-check';
import { CITED_SOURCES, REPORTED_FACTORS } from '../../test/fixtures/citedSources';
import { aPlant, createPlantWithUnits, datasetOf, IN } from '../../test/fixtures/plants';
import { readCsv } from '../../test/readCsv';
import { createCreditColumns } from '../export/creditColumns';
import { csvChunks } from '../export/csv';
import { fileNameFor } from '../export/fileName';
import { plantTable, type ExtraColumns } from '../export/plantTable';
import { RANK_COLUMN, tableOf, type Cell, type Table } from '../export/table';
import { defaultFactors } from '../model/factors';
import type { Plant } from '../model/plant';
import { DEFAULT_FILTER, type Filter } from '../query/filter';
import { selectPlants } from '../query/selection';

const serializeTable = (table: Table) => [...csvChunks(table)].join('');
const serializeRanking = (cells: Cell[]) =>
  serializeTable(tableOf(cells, { ...RANK_COLUMN, cell: (cell) => cell }));

function exportPlants(plants: Plant[], extra?: ExtraColumns) {
  const dataset = datasetOf(plants, { sources: CITED_SOURCES });
  const rows = plants.map(({ id }) => dataset.rowOf(id)!);
  return readCsv(serializeTable(plantTable(dataset, rows, extra)));
}

describe('a CSV file', () => {
  test.each([
    ['=1+1', `"'=1+1"`],
    ['+Power', `"'+Power"`],
    ['-33.5', `"'-33.5"`],
    ['@SUM(A1)', `"'@SUM(A1)"`],
    ['\t=1+1', `"'\t=1+1"`],
    ['=1+1\nmore', `"'=1+1\nmore"`],
    [-33.5, '-33.5'],
    [0, '0'],
    [null, ''],
    ['Bełchatów 三峡', 'Bełchatów 三峡'],
    ['A;=1+1', '"A;=1+1"'],
    ['The "Big", one', '"The ""Big"", one"'],
  ])('writes %j as %s', (cell, expectedText) => {
    expect(serializeRanking([cell])).toBe(`rank,cell\r\n1,${expectedText}\r\n`);
  });

  test('gives back any text, with no cell that a spreadsheet would run', () => {
    const anyText = fc.string({ unit: fc.constantFrom(...'=+-@,;" \t\r\nał三') });
    fc.assert(
      fc.property(fc.array(anyText), (texts) => {
        const cells = readCsv(serializeRanking(texts)).map(({ cell }) => cell);
        expect(cells.map((cell) => cell.replace(/^'/, ''))).toEqual(texts);
        expect(cells.filter((cell) => /^[=+\-@]/.test(cell.trim()))).toEqual([]);
      }),
    );
  });

  test.each([0, 99, 100, 201])('has one header and each of %i rows once', (rowCount) => {
    const numbers = Array.from({ length: rowCount }, (_, index) => index + 1);
    const lines = ['rank,cell', ...numbers.map((number) => `${number},${number}`), ''];
    expect(serializeRanking(numbers)).toBe(lines.join('\r\n'));
  });
});

describe('a plant’s row', () => {
  test('carries its estimate with the factors, their bases, the range and the source', () => {
    const plant = aPlant({
      ...IN.brazil,
      owners: [
        { name: 'A', sharePct: 60 },
        { name: 'B', sharePct: 40 },
      ],
      factors: {
        ...defaultFactors('coal'),
        capacityFactorBasis: 'national',
        likelyRange: [0.5, 2],
      },
    });
    expect(exportPlants([plant])[0]).toMatchObject({
      lat: '-12',
      fuel: 'coal',
      owner: 'A; B',
      capacityFactor: '0.5',
      emissionFactor: '1',
      annualCo2T: '4380000',
      likelyLowCo2T: '2190000',
      likelyHighCo2T: '8760000',
      capacityFactorBasis: expect.stringContaining('National average'),
      emissionFactorBasis: expect.stringContaining('World default'),
      source: 'Test Publisher, Made-up Plants, January 2026',
      licence: 'CC0',
    });
  });

  test('is blank where a value is unknown, and has no annual CO₂ once retired', () => {
    const plant = aPlant({ status: 'retired', retiredYear: 2020, commissionYear: null });
    expect(exportPlants([plant])[0]).toMatchObject({
      owner: '',
      commissionYear: '',
      retiredYear: '2020',
      annualCo2T: '',
    });
  });

  test('keeps the order it was given', () => {
    const plants = ['C', 'A', 'B'].map((name) => aPlant({ name }));
    const rows = exportPlants(plants, { before: RANK_COLUMN });
    expect(rows.map(({ rank, name }) => rank + name)).toEqual(['1C', '2A', '3B']);
  });

  test('starts with the columns of the first release, in their order', () => {
    const [row] = exportPlants([aPlant()], { before: RANK_COLUMN, after: { role: () => null } });
    expect(Object.keys(row).slice(0, 28).join()).toBe(
      'rank,id,name,countryCode,countryName,continent,lat,lon,capacityMw,fuel,technology,owner,' +
        'parent,commissionYear,status,retiredYear,capacityFactor,emissionFactor,annualCo2T,' +
        'likelyLowCo2T,likelyHighCo2T,capacityFactorBasis,emissionFactorBasis,secondCountryCode,' +
        'secondCountryMw,source,licence,role',
    );
  });

  test('names the basis, year and source of reported CO₂, and the dataset version', () => {
    expect(exportPlants([aPlant({ factors: REPORTED_FACTORS })])[0]).toMatchObject({
      co2Basis: 'reported',
      co2Year: '2023',
      co2Source: 'EPA, eGRID2023, June 2025 (Public domain)',
      datasetVersion: expect.stringMatching(/^[0-9a-f]{12}$/),
    });
  });

  test('does not call a share of a site’s figure reported', () => {
    const plant = aPlant({ factors: { ...REPORTED_FACTORS, isCo2Split: true } });
    expect(exportPlants([plant])[0]).toMatchObject({
      co2Basis: 'estimated',
      co2Adjustment: 'split',
    });
  });
});

describe('constructionMw and plannedMw', () => {
  const UNITS = [
    { capacityMw: 600, startYear: 2015, technologies: ['Lignite'] },
    { capacityMw: 300, startYear: 2028, status: 'construction' as const },
    { capacityMw: 100, startYear: 2032, status: 'planned' as const },
  ];

  function exportSelection(plant: Plant, filter: Partial<Filter>) {
    const { dataset, rows } = selectPlants(datasetOf([plant]), { ...DEFAULT_FILTER, ...filter });
    return readCsv(serializeTable(plantTable(dataset, rows)))[0];
  }

  test.each<Partial<Filter>>([
    {},
    { statuses: ['construction'] },
    { technologies: ['Lignite'] },
    { year: 2030 },
  ])('are those that the source lists under the filter %j', (filter) => {
    expect(exportSelection(createPlantWithUnits(UNITS), filter)).toMatchObject({
      constructionMw: '300',
      plannedMw: '100',
    });
  });

  test('count a plant of one unit that a future year shows as operating', () => {
    const plant = aPlant({ status: 'construction', commissionYear: 2028 });
    expect(exportSelection(plant, { year: 2030 })).toMatchObject({
      status: 'operating',
      constructionMw: '1000',
    });
  });

  test('count one side of a binational plant under a country filter', () => {
    const plant = createPlantWithUnits(UNITS, {
      sharedWith: { countryCode: 'POL', capacityMw: 300 },
    });
    expect(exportSelection(plant, { countryCodes: ['POL'] })).toMatchObject({
      constructionMw: '150',
      plannedMw: '50',
    });
  });
});

test('credit columns carry each release, each licence and the dataset version', () => {
  const dataset = { ...datasetOf([aPlant()]), version: 'abc123' };
  const table = tableOf([1], createCreditColumns(dataset, CITED_SOURCES.slice(1, 3)));
  expect(readCsv(serializeTable(table))).toEqual([
    {
      source: 'Ember, Yearly Data, January 2026; EPA, eGRID2023, June 2025',
      licence: 'CC BY 4.0; Public domain',
      datasetVersion: 'abc123',
    },
  ]);
});

describe('a file name', () => {
  test.each([
    ['Coal EU', 'wattglobe-coal-eu.csv'],
    ['../Łódź: 50% "gas"?', 'wattglobe-lodz-50-gas.csv'],
    ['⚡', 'wattglobe.csv'],
  ])('for %s is %s', (title, name) => expect(fileNameFor(title, 'csv')).toBe(name));

  test('is short and free of path characters, whatever was typed', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary', size: 'large' }), (title) => {
        const name = fileNameFor(title, 'csv');
        expect(name).toMatch(/^wattglobe[^\0-,./:-@\\|]*\.csv$/);
        expect(Buffer.byteLength(name)).toBeLessThan(256);
      }),
    );
  });
});
