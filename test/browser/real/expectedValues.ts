// Computes expected values from the source files, with none of the data build's code.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import { parse } from 'papaparse';
import { readSheet } from 'read-excel-file/node';

type Row = Record<string, string>;

const SOURCES = path.join(__dirname, '../../../../shared/data');
const T_PER_SHORT_TON = 0.90718474;

export const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

const getCapacityMw = (unit: Row) => Number(unit['Capacity (MW)']);

function readCsvRows(file: string): Row[] {
  const bytes = readFileSync(path.join(SOURCES, file));
  const text = String(file.endsWith('.gz') ? gunzipSync(bytes) : bytes);
  return parse<Row>(text, { header: true, comments: '#', delimiter: ',' }).data;
}

async function readSheetRows(file: string, sheet: string): Promise<Row[]> {
  const [header, ...rows] = await readSheet(path.join(SOURCES, file), sheet);
  return rows.map((cells) =>
    Object.fromEntries(header.map((name, index) => [name, String(cells[index] ?? '')])),
  );
}

/** The operating units of each site. */
function groupOperatingUnits(units: Row[]): Row[][] {
  const sites: Record<string, Row[]> = {};
  for (const unit of units) {
    if (unit.Status === 'operating') (sites[unit['GEM location ID']] ??= []).push(unit);
  }
  return Object.values(sites);
}

/** How many hours a year the country's coal plants would run at full power. */
function getNationalCoalHours(ember: Row[], country: string) {
  const coal = ember.filter((row) => row.Area === country && row.Variable === 'Coal');
  const gw = coal.find((row) => row.Unit === 'GW')!;
  const twh = coal.find((row) => row.Unit === 'TWh' && row.Year === gw.Year)!;
  return (1000 * Number(twh.Value)) / Number(gw.Value);
}

/** Largest first. `annualCo2T` gives every unit its country's capacity factor. */
export async function readCoalPlants(...countries: string[]) {
  const ember = readCsvRows('ember-yearly.csv');
  const getEmissionFactor = (unit: Row) =>
    Number(unit['Heat rate (Btu per kWh)']) *
    Number(unit['Emission factor (kg of CO2 per TJ)']) *
    1.05506e-9;
  return groupOperatingUnits(await readSheetRows('gem-coal.xlsx', 'Units'))
    .filter(([unit]) => countries.includes(unit['Country/Area']))
    .map((units) => ({
      name: units[0]['Plant name'],
      mw: sum(units.map(getCapacityMw)),
      year: Math.min(...units.map((unit) => Number(unit['Start year']) || Infinity)),
      annualCo2T:
        sum(units.map((unit) => getCapacityMw(unit) * getEmissionFactor(unit))) *
        getNationalCoalHours(ember, units[0]['Country/Area']),
    }))
    .sort((a, b) => b.mw - a.mw);
}

export async function readCompanyPlants(company: string) {
  const trackers = {
    coal: await readSheetRows('gem-coal.xlsx', 'Units'),
    gas: await readSheetRows('gem-oil-gas.xlsx', 'Gas & Oil Units'),
    solar: readCsvRows('gem-solar.csv.gz'),
    wind: readCsvRows('gem-wind.csv.gz'),
    hydro: readCsvRows('gem-hydro.csv.gz'),
  };
  const parseShares = (unit: Row) =>
    ['Owner', 'Owner(s)', 'Parent', 'Parent(s)']
      .flatMap((column) => unit[column]?.split('; ') ?? [])
      .filter((stake) => stake.startsWith(`${company} [`))
      .map((stake) => parseFloat(stake.split('[')[1]) / 100);
  return Object.entries(trackers).flatMap(([fuel, rows]) =>
    groupOperatingUnits(rows)
      .filter((units) => units.flatMap(parseShares).length > 0)
      .map((units) => ({
        fuel,
        country: units[0]['Country/Area'],
        mw: sum(units.map(getCapacityMw)),
        ownMw: sum(units.map((unit) => getCapacityMw(unit) * Math.max(0, ...parseShares(unit)))),
      })),
  );
}

export function readReportedCo2T(eiaId: number) {
  const site = readCsvRows('egrid-2023.csv').find(({ orispl }) => Number(orispl) === eiaId)!;
  return Number(site.co2_tons) * T_PER_SHORT_TON;
}
