import proj4 from 'proj4';
import type { Stake } from '../../../domain/model/plant';
import type { Status } from '../../../domain/model/status';
import type { SourceFile } from '../table/sourceFile';
import { assertUniqueIds, type RowOf } from '../table/table';
import { roundTo } from '../util/collections';
import { repairName } from './names';
import { parseStakes } from './owners';
import {
  capacityMwIn,
  sumCapacityByGroup,
  unitsIn,
  type PlantList,
  type RowResult,
} from './record';

export const REPD_COUNTRY_CODE = 'GBR';

const COLUMNS = {
  required: {
    id: ['Ref ID'],
    name: ['Site Name'],
    operator: ['Operator (or Applicant)'],
    technology: ['Technology Type'],
    capacityMw: ['Installed Capacity (MWelec)'],
    status: ['Development Status (short)'],
    nation: ['Country'],
    easting: ['X-coordinate'],
    northing: ['Y-coordinate'],
    startDate: ['Operational'],
  },
};

/** The other statuses are stages of a planning application. */
const STATUS_BY_TERM = new Map<string, Status>([
  ['operational', 'operating'],
  ['under construction', 'construction'],
  ['decommissioned', 'retired'],
]);

const MIN_CAPACITY_MW = 1;

/** EPSG:27700. The database uses it for Northern Ireland too. */
const BRITISH_NATIONAL_GRID =
  '+proj=tmerc +lat_0=49 +lon_0=-2 +k=0.9996012717 +x_0=400000 +y_0=-100000 +ellps=airy ' +
  '+towgs84=446.448,-125.157,542.06,0.15,0.247,0.842,-20.489 +units=m';

const PERSONAL_TITLE = /\b(mr|mrs|ms|miss|dr|messrs)\b/i;
const COMPANY_SEPARATOR = /\s*& (?!sons?\b|co\b)| \/ /gi;

/** Reads the batteries of the UK's Renewable Energy Planning Database, which lists every technology. */
export async function readRepdBatteries(file: SourceFile): Promise<PlantList> {
  const rows = (await file.readTable(COLUMNS)).filter(
    (row) => row.text('technology')?.toLowerCase() === 'battery',
  );
  assertUniqueIds(rows, (row) => row.requiredText('id'));
  const results = rows.map(readProject);
  const capacities = sumCapacityByGroup(results, (unit) => unit.status);
  return { results, totals: { rows: unitsIn(results).length, ...capacities } };
}

function readProject(row: RowOf<typeof COLUMNS>): RowResult {
  const status = STATUS_BY_TERM.get(row.text('status')?.toLowerCase() ?? '');
  if (!status) return { reason: 'only an application' };
  const capacityMw = capacityMwIn(row, 'capacityMw');
  if (capacityMw < MIN_CAPACITY_MW) return { reason: `under ${MIN_CAPACITY_MW} MW` };
  const easting = row.number('easting', 0, 700_000);
  const northing = row.number('northing', 0, 1_300_000);
  if (easting === null || northing === null) return { reason: 'no coordinates' };

  const [lon, lat] = proj4(BRITISH_NATIONAL_GRID, 'WGS84', [easting, northing]);
  return {
    idPrefix: 'repd',
    siteId: String(row.requiredNumber('id')),
    wriIds: [],
    eiaIds: [],
    plantName: repairName(row.requiredText('name')),
    otherNames: [],
    url: null,
    countryCode: REPD_COUNTRY_CODE,
    regionName: row.text('nation'),
    lat: roundTo(lat, 5),
    lon: roundTo(lon, 5),
    isLocationApproximate: false,
    fuel: 'storage',
    technologies: ['Battery'],
    owners: parseOperators(row.text('operator')),
    parents: [],
    name: null,
    capacityMw,
    status,
    startYear: readStartYear(row),
    retiredYear: null,
    announcedYear: null,
  };
}

/** An applicant can be a private person, who must not be published. */
function parseOperators(text: string | null): Stake[] {
  if (text === null || PERSONAL_TITLE.test(text)) return [];
  const names = repairName(text).replace(/\(formerly [^)]*\)/gi, '');
  return parseStakes(names.replace(COMPANY_SEPARATOR, ';'));
}

function readStartYear(row: RowOf<typeof COLUMNS>): number | null {
  const date = row.text('startDate');
  if (date === null) return null;
  const [year] =
    /\b(19|20)\d\d\b/.exec(date) ?? row.fail(`the date "${date}" has no four-digit year`);
  return Number(year);
}
