import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { readSheet } from 'read-excel-file/node';
import { sumOf } from '../../domain/util/sum';
import { SHARED_SOURCES_DIR } from '../../server/dataset/build';
import { readBioenergy } from '../../server/dataset/read/bioenergy';
import { readHydro } from '../../server/dataset/read/hydro';
import { unitsIn } from '../../server/dataset/read/record';
import { readTable } from '../../server/dataset/read/table';
import { readFarms } from '../../server/dataset/read/trackers';

const FILE_NAME = 'gem-africa-full-layout.xlsx';

const rejectLookup = () => Promise.reject(new Error('The full layout must not need a lookup file'));

test.each([
  ['Solar', (readRows) => readFarms(readRows, 'solar')],
  ['Wind', (readRows) => readFarms(readRows, 'wind')],
  ['Hydropower', (readRows) => readHydro(readRows, rejectLookup)],
  ['Bioenergy', (readRows) => readBioenergy(readRows, rejectLookup)],
])(
  'the reader returns the operating MW of the %s sheet in GEM’s layout',
  async (sheet, readUnits) => {
    const bytes = await readFile(path.join(SHARED_SOURCES_DIR, FILE_NAME));
    const [header, ...rows] = await readSheet(bytes, sheet);
    const expectedMw = sumOf(
      rows.filter((row) => row[header.indexOf('Status')] === 'operating'),
      (row) => Number(row[header.indexOf('Capacity (MW)')]),
    );

    const results = await readUnits((layout) =>
      readTable(bytes, { file: FILE_NAME, sheets: [sheet] }, layout),
    );

    const operatingUnits = unitsIn(results).filter(({ status }) => status === 'operating');
    expect(expectedMw).toBeGreaterThan(0);
    expect(sumOf(operatingUnits, ({ capacityMw }) => capacityMw)).toBeCloseTo(expectedMw, 0);
  },
);
