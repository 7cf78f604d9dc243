import * as fc from 'fast-check';
import { aPlant, datasetOf, IN } from '../../test/fixtures/plants';
import { readCsv } from '../../test/readCsv';
import { csvChunks } from '../export/csv';
import { fileNameFor } from '../export/fileName';
import { plantTable, type ExtraColumns } from '../export/plantTable';
import { RANK_COLUMN, tableOf, type Cell, type Table } from '../export/table';
import { defaultFactors } from '../model/factors';
import type { Plant } from '../model/plant';

const serializeTable = (table: Table) => [...csvChunks(table)].join('');
const serializeRanking = (cells: Cell[]) =>
  serializeTable(tableOf(cells, { ...RANK_COLUMN, cell: (cell) => cell }));

function exportPlants(plants: Plant[], extra?: ExtraColumns) {
  const dataset = datasetOf(plants);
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

  test.each([0, 499, 500, 1001])('has one header and each of %i rows once', (rowCount) => {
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

  test('keeps the order it was given, between the extra columns', () => {
    const plants = ['C', 'A', 'B'].map((name) => aPlant({ name }));
    const rows = exportPlants(plants, {
      before: RANK_COLUMN,
      after: { again: ({ name }) => name },
    });
    const ends = rows.map(Object.values).map((cells) => cells[0] + cells.at(-1));
    expect(ends).toEqual(['1C', '2A', '3B']);
  });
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
