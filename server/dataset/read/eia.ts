import type { Status } from '../../../domain/model/status';
import type { SourceFile } from '../table/sourceFile';
import { assertUniqueIds, type Layout, type Row } from '../table/table';
import { parseStakes } from './owners';
import {
  capacityMwIn,
  pointIn,
  sumCapacityByGroup,
  wriIdOf,
  type PlantList,
  type RowResult,
} from './record';

export const EIA_COUNTRY_CODES = ['USA', 'PRI'];

const COMMON_HEADINGS = {
  plantId: ['Plant ID'],
  generatorId: ['Generator ID'],
  plantName: ['Plant Name'],
  owner: ['Entity Name'],
  state: ['Plant State'],
  technology: ['Technology'],
  capacityMw: ['Nameplate Capacity (MW)'],
  startYear: ['Operating Year', 'Planned Operation Year'],
  lat: ['Latitude'],
  lon: ['Longitude'],
};
const STATUS_HEADING = { status: ['Status'] };
const ENERGY_HEADING = { storageMwh: ['Nameplate Energy Capacity (MWh)'] };

type Column =
  keyof typeof COMMON_HEADINGS | 'status' | 'storageMwh' | 'announcedYear' | 'retiredYear';

/** Each pattern also matches the sheet for Puerto Rico. */
const SHEETS: [namePattern: RegExp, headings: Layout<Column>['required']][] = [
  [
    /^operating/i,
    { ...STATUS_HEADING, ...ENERGY_HEADING, announcedYear: ['Planned Retirement Year'] },
  ],
  [/^planned/i, STATUS_HEADING],
  [/^retired/i, { ...ENERGY_HEADING, retiredYear: ['Retirement Year'] }],
];

const STATUS_BY_CODE: Partial<Record<string, Status>> = {
  OP: 'operating',
  SB: 'operating',
  OA: 'operating',
  OS: 'mothballed',
  U: 'construction',
  V: 'construction',
  TS: 'construction',
  P: 'planned',
  L: 'planned',
  T: 'planned',
  OT: 'planned',
};

/** Reads the batteries of Form EIA-860M, which has a row for each generator. */
export async function readEiaBatteries(file: SourceFile): Promise<PlantList> {
  const rows: Row<Column>[] = [];
  for (const [namePattern, headings] of SHEETS) {
    const layout: Layout<Column> = { required: { ...COMMON_HEADINGS, ...headings } };
    const generators = await file.readTable(layout, namePattern);
    rows.push(...generators.filter((row) => row.text('technology')?.toLowerCase() === 'batteries'));
  }
  assertUniqueIds(
    rows,
    (row) => `${row.requiredNumber('plantId')} ${row.requiredText('generatorId')}`,
  );
  const results = rows.map(readGenerator);
  const capacities = sumCapacityByGroup(results, (unit) => unit.status);
  return { results, totals: { rows: rows.length, ...capacities } };
}

function readGenerator(row: Row<Column>): RowResult {
  const capacityMw = capacityMwIn(row, 'capacityMw');
  if (capacityMw === 0) return { reason: 'no capacity' };
  const point = pointIn(row);
  if (point === null) return { reason: 'no coordinates' };

  const eiaId = row.requiredNumber('plantId');
  const state = row.requiredText('state').toUpperCase();
  return {
    ...point,
    idPrefix: 'eia',
    siteId: String(eiaId),
    wriIds: [wriIdOf(eiaId)],
    eiaIds: [eiaId],
    plantName: row.requiredText('plantName'),
    otherNames: [],
    url: null,
    countryCode: state === 'PR' ? 'PRI' : 'USA',
    regionName: `US-${state}`,
    isLocationApproximate: false,
    fuel: 'storage',
    technologies: ['Battery'],
    owners: parseStakes(row.text('owner')),
    parents: [],
    name: row.text('generatorId'),
    capacityMw,
    storageMwh: row.number('storageMwh', 0) || undefined,
    status: readStatus(row),
    startYear: row.year('startYear'),
    retiredYear: row.year('retiredYear'),
    announcedYear: row.year('announcedYear'),
  };
}

function readStatus(row: Row<Column>): Status {
  if (row.year('retiredYear') !== null) return 'retired';
  const text = row.requiredText('status');
  const code = /^\((\w+)\)/.exec(text)?.[1] ?? text;
  return STATUS_BY_CODE[code.toUpperCase()] ?? row.fail(`unknown status "${text}"`);
}
