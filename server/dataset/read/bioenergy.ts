import { createHash } from 'node:crypto';
import { earlierUnitFinder } from './earlierRelease';
import {
  WORKBOOK_COLUMNS,
  detailsIn,
  firstFuelIn,
  gemLayout,
  plantNameIn,
  readGemRow,
  type GemRow,
  type TrackerFields,
} from './gem';
import { parseStakes } from './owners';
import { countryIn, type RowResult } from './record';
import type { TableReader } from './table';
import { siteIn } from './trackers';

const FULL_LAYOUT = gemLayout([...WORKBOOK_COLUMNS, 'plantName', 'fuel']);

/** With no feedstock to go by, only its name shows that a plant burns waste. */
const INCINERATOR_NAME =
  /\b((?<!wood )waste(?! water)|incinerat\w+|refuse|wte|efw|msw|(energy|resource) recovery)\b/i;

/** Reads GEM's workbook, or a shortened copy that an earlier release fills in. */
export async function readBioenergy(
  read: TableReader,
  readEarlier: TableReader,
): Promise<RowResult[]> {
  const rows = await read(gemLayout(['plantName', 'country'], ['siteId', 'fuel']));
  if (rows[0].hasColumn('siteId') || rows[0].hasColumn('fuel')) {
    return (await read(FULL_LAYOUT)).map((row) =>
      readGemRow(row, () => ({ ...stationIn(row), formerSiteId: idFromName(row) })),
    );
  }

  const findEarlier = earlierUnitFinder(await readEarlier(FULL_LAYOUT), idFromName);
  return rows.map((row) =>
    readGemRow(row, (unit) => {
      const siteId = idFromName(row);
      const earlier = findEarlier(siteId, unit);
      if (!earlier) {
        const fuel = INCINERATOR_NAME.test(unit.plantName) ? 'waste' : 'biomass';
        return { siteId, countryCode: countryIn(row, 'country'), fuel };
      }
      const { row: earlierRow, ...years } = earlier;
      return { ...stationIn(earlierRow), owners: parseStakes(earlierRow.text('owners')), ...years };
    }),
  );
}

/** The shortened copy has no ids, so a site is known by its name and country. */
function idFromName(row: GemRow): string {
  const key = `${countryIn(row, 'country')} ${plantNameIn(row).toLowerCase()}`;
  return `x${createHash('sha256').update(key).digest('hex').slice(0, 10)}`;
}

function stationIn(row: GemRow): TrackerFields {
  const feedstock = firstFuelIn(row);
  if (!feedstock.startsWith('bioenergy')) row.fail(`unknown fuel "${feedstock}"`);
  const isWaste = feedstock.includes('refuse (municipal and industrial wastes)');
  return { ...siteIn(row, isWaste ? 'waste' : 'biomass'), ...detailsIn(row) };
}
