// Computes expected values from the source files, with none of the data build's code.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'papaparse';
import { readSheet } from 'read-excel-file/node';

type Row = Record<string, string>;

const SOURCES = path.join(__dirname, '../../../../shared/data');
const T_PER_SHORT_TON = 0.90718474;

export const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

const getCapacityMw = (unit: Row) => Number(unit['Capacity (MW)']);

function readCsvRows(file: string): Row[] {
  const text = readFileSync(path.join(SOURCES, file), 'utf8');
  return parse<Row>(text, { header: true, comments: '#', delimiter: ',' }).data;
}

async function readSheetRows(file: string, sheet: string): Promise<Row[]> {
  const [header, ...rows] = await readSheet(path.join(SOURCES, file), sheet);
  return rows.map((cells) =>
    Object.fromEntries(header.map((name, index) => [name, String(cells[index] ?? '')])),
  );
}

let trackerRows: Promise<Row[]> | undefined;

async function readTrackerUnits(type: string): Promise<Row[]> {
  trackerRows ??= readSheetRows('gem-integrated.xlsx', 'Power facilities');
  return (await trackerRows).filter((row) => row.Type === type);
}

/** The operating units of each site. */
function groupOperatingUnits(units: Row[]): Row[][] {
  const sites: Record<string, Row[]> = {};
  for (const unit of units) {
    if (unit.Status === 'operating') (sites[unit['GEM location ID']] ??= []).push(unit);
  }
  return Object.values(sites);
}

/** Each plant with only its units that started by `maxStartYear`, largest first. */
export async function readCoalPlants(countries: string[], maxStartYear: number) {
  const coalUnits = await readTrackerUnits('coal');
  const isOld = (unit: Row) => (Number(unit['Start year']) || Infinity) <= maxStartYear;
  return groupOperatingUnits(coalUnits.filter(isOld))
    .filter(([unit]) => countries.includes(unit['Country/area']))
    .map((units) => ({
      name: units[0]['Plant / Project name'],
      mw: sum(units.map(getCapacityMw)),
      year: Math.min(...units.map((unit) => Number(unit['Start year']))),
    }))
    .sort((a, b) => b.mw - a.mw);
}

export async function readCompanyPlants(company: string) {
  const trackers = {
    coal: await readTrackerUnits('coal'),
    gas: await readTrackerUnits('oil/gas'),
    solar: await readTrackerUnits('utility-scale solar'),
    wind: await readTrackerUnits('wind'),
    hydro: await readTrackerUnits('hydropower'),
  };
  const parseShares = (unit: Row) =>
    ['Owner(s)', 'Parent(s)']
      .flatMap((column) => unit[column]?.split('; ') ?? [])
      .filter((stake) => stake.startsWith(`${company} [`))
      .map((stake) => parseFloat(stake.split('[')[1]) / 100);
  return Object.entries(trackers).flatMap(([fuel, rows]) =>
    groupOperatingUnits(rows)
      .filter((units) => units.flatMap(parseShares).length > 0)
      .map((units) => ({
        fuel,
        country: units[0]['Country/area'],
        mw: sum(units.map(getCapacityMw)),
        ownMw: sum(units.map((unit) => getCapacityMw(unit) * Math.max(0, ...parseShares(unit)))),
      })),
  );
}

export function readReportedCo2T(eiaId: number) {
  const site = readCsvRows('egrid-2023.csv').find(({ orispl }) => Number(orispl) === eiaId)!;
  return Number(site.co2_tons) * T_PER_SHORT_TON;
}
