import type { Fuel } from '../../../domain/model/fuels';
import {
  WORKBOOK_COLUMNS,
  firstFuelIn,
  gemLayout,
  readGemRow,
  siteIdIn,
  type GemRow,
  type TrackerFields,
} from './gem';
import { countryIn, type RowResult } from './record';
import type { TableReader } from './table';

/** Btu/kWh × kg CO₂/TJ × this = t CO₂/MWh. */
const TJ_PER_BTU = 1.05506e-9;

/** By the start of the name of a unit's first fuel. */
const OIL_AND_GAS_FUELS: [prefix: string, fuel: Fuel][] = [
  ['fossil gas', 'gas'],
  ['fossil liquids: petroleum coke', 'petcoke'],
  ['fossil liquids', 'oil'],
  ['industrial by-product', 'other'],
  ['other', 'other'],
];

export function siteIn(row: GemRow, fuel: Fuel): TrackerFields {
  return { siteId: siteIdIn(row), countryCode: countryIn(row, 'country'), fuel };
}

export async function readCoal(
  read: TableReader,
): Promise<{ results: RowResult[]; phaseOutYears: Map<string, number> }> {
  const rows = await read(
    gemLayout([...WORKBOOK_COLUMNS, 'announcedYear', 'heatRate', 'fuelCo2', 'phaseOutYear']),
  );
  const phaseOutYears = new Map<string, number>();
  for (const row of rows) {
    const year = row.year('phaseOutYear');
    if (year !== null) phaseOutYears.set(countryIn(row, 'country'), year);
  }
  const results = rows.map((row) =>
    readGemRow(row, () => ({
      ...siteIn(row, 'coal'),
      emissionFactor:
        (row.number('heatRate', 0) ?? 0) * (row.number('fuelCo2', 0) ?? 0) * TJ_PER_BTU ||
        undefined,
    })),
  );
  return { results, phaseOutYears };
}

export async function readOilAndGas(read: TableReader): Promise<RowResult[]> {
  const rows = await read(
    gemLayout([
      ...WORKBOOK_COLUMNS,
      'announcedYear',
      'fuel',
      'technology',
      'chp',
      'captiveIndustry',
    ]),
  );
  return rows.map((row) =>
    readGemRow(row, () => {
      const name = firstFuelIn(row);
      const [, fuel] =
        OIL_AND_GAS_FUELS.find(([prefix]) => name.startsWith(prefix)) ??
        row.fail(`unknown fuel "${name}"`);
      const isChp = row.text('chp')?.toLowerCase() === 'yes';
      return { ...siteIn(row, fuel), isChp, isCaptive: row.text('captiveIndustry') !== null };
    }),
  );
}

/** The nuclear and geothermal trackers give a planned closure in the column for past ones. */
export async function readSteamTracker(
  read: TableReader,
  fuel: 'nuclear' | 'geothermal',
): Promise<RowResult[]> {
  const rows = await read(gemLayout(WORKBOOK_COLUMNS));
  return rows.map((row) =>
    readGemRow(row, ({ status }) => ({
      ...siteIn(row, fuel),
      announcedYear: status === 'retired' ? null : row.year('retiredYear'),
    })),
  );
}

/** A running farm's "Retired year" is the end of an assumed life, so it is no announced closure. */
export async function readFarms(read: TableReader, fuel: 'solar' | 'wind'): Promise<RowResult[]> {
  const rows = await read(gemLayout(WORKBOOK_COLUMNS));
  return rows.map((row) => readGemRow(row, () => siteIn(row, fuel)));
}
