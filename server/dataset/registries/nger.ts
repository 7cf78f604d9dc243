import type { Fuel } from '../../../domain/model/fuels';
import type { RowOf } from '../table/table';
import type { Facility, Registry } from './registry';

/** July 2024 to June 2025. */
const REPORTED_YEAR = 2025;
const FACILITY_ROW_TYPE = 'F';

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
    const facilities = (await file.readTable(COLUMNS)).flatMap((row) => readFacility(row) ?? []);
    // Each partner of a joint venture lists the whole facility.
    return [...new Map(facilities.map((facility) => [facility.id, facility])).values()];
  },
};

function readFacility(row: RowOf<typeof COLUMNS>): Facility | null {
  const fuel = FOSSIL_FUELS[row.text('fuel')?.toLowerCase() ?? ''];
  if (row.text('type')?.toUpperCase() !== FACILITY_ROW_TYPE || !fuel) return null;
  const name = row.requiredText('name');
  if (/refinery/i.test(name)) return null;

  const state = row.requiredText('state').toUpperCase();
  const co2T = row.requiredNumber('co2T', 0);
  return {
    id: name,
    name,
    countryCode: 'AUS',
    figures: [{ year: REPORTED_YEAR, co2T, generationMwh: row.requiredNumber('generationMwh', 0) }],
    isPowerSector: true,
    regionName: STATE_NAMES[state] ?? row.fail(`unknown state "${state}"`),
    fuels: [fuel],
  };
}
