import type { Fuel } from '../../../domain/model/fuels';
import { sumOf } from '../../../domain/util/sum';
import type { RowOf } from '../table/table';
import { groupBy } from '../util/collections';
import type { Facility, Registry } from './registry';

/** July 2024 to June 2025. */
const REPORTED_YEAR = 2025;

/** Whether each row type is one facility. "C" is a corporation's total. */
const IS_FACILITY_BY_TYPE: Partial<Record<string, boolean>> = { F: true, C: false };

const COLUMNS = {
  required: {
    name: ['Facility name'],
    type: ['Type'],
    state: ['State'],
    generationMwh: ['Electricity production (MWh)'],
    co2T: ['Total scope 1 emissions (t CO2-e)'],
    fuel: ['Primary fuel'],
  },
};

type NgerRow = RowOf<typeof COLUMNS>;

const FOSSIL_FUELS: Partial<Record<string, Fuel>> = {
  'black coal': 'coal',
  'brown coal': 'coal',
  gas: 'gas',
  'coal seam methane': 'gas',
  'waste coal mine gas': 'gas',
  ethane: 'gas',
  diesel: 'oil',
  kerosene: 'oil',
};

const NON_FOSSIL_FUELS = [
  'bagasse',
  'battery',
  'biofuel',
  'hydro',
  'landfill gas',
  'solar',
  'wind',
];

const STATE_NAMES: Partial<Record<string, string>> = {
  ACT: 'Australian Capital Territory',
  NSW: 'New South Wales',
  NT: 'Northern Territory',
  QLD: 'Queensland',
  SA: 'South Australia',
  TAS: 'Tasmania',
  VIC: 'Victoria',
  WA: 'Western Australia',
};

/** Australia's National Greenhouse and Energy Reporting scheme, electricity sector. */
export const nger: Registry = {
  id: 'nger',
  basis: 'reported',
  hasFiscalYears: true,
  async readFacilities(file) {
    const reports = (await file.readTable(COLUMNS)).flatMap((row) => readFacility(row) ?? []);
    return [...groupBy(reports, ({ id }) => id).values()].map(mergeReports);
  },
};

/**
 * Each partner of a joint venture reports the whole facility, so equal reports count once. Each
 * operator of a facility that was sold reports its own months, so different reports are summed.
 */
function mergeReports(reports: Facility[]): Facility {
  const figures = reports.flatMap((report) => report.figures);
  const distinctFigures = [...new Map(figures.map((figure) => [figure.co2T, figure])).values()];
  const figure = {
    year: REPORTED_YEAR,
    co2T: sumOf(distinctFigures, ({ co2T }) => co2T),
    generationMwh: sumOf(distinctFigures, ({ generationMwh = 0 }) => generationMwh),
  };
  return { ...reports[0], figures: [figure] };
}

function readFacility(row: NgerRow): Facility | null {
  const type = row.requiredText('type');
  const isFacility = IS_FACILITY_BY_TYPE[type.toUpperCase()] ?? row.fail(`unknown type "${type}"`);
  if (!isFacility) return null;
  const name = row.requiredText('name');
  const fuelName = row.requiredText('fuel').toLowerCase();
  if (NON_FOSSIL_FUELS.includes(fuelName) || /refinery/i.test(name)) return null;

  const state = row.requiredText('state').toUpperCase();
  const co2T = row.requiredNumber('co2T', 0);
  return {
    id: name,
    name,
    countryCode: 'AUS',
    figures: [{ year: REPORTED_YEAR, co2T, generationMwh: row.requiredNumber('generationMwh', 0) }],
    isPowerSector: true,
    regionName: STATE_NAMES[state] ?? row.fail(`unknown state "${state}"`),
    fuels: [FOSSIL_FUELS[fuelName] ?? row.fail(`unknown fuel "${fuelName}"`)],
  };
}
