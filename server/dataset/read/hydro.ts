import { countryCodesAt } from '../countries';
import { earlierUnitFinder } from './earlierRelease';
import {
  WORKBOOK_COLUMNS,
  detailsIn,
  gemLayout,
  readGemRow,
  siteIdIn,
  type GemColumn,
  type GemRow,
  type TrackerFields,
} from './gem';
import { capacityMwIn, countryIn, type RowResult } from './record';
import type { TableReader } from './table';
import { siteIn } from './trackers';

const FULL_COLUMNS: GemColumn[] = [
  ...WORKBOOK_COLUMNS,
  'technology',
  'secondCountry',
  'secondCountryMw',
];

/** Reads GEM's workbook, or a shortened copy that an earlier release fills in. */
export async function readHydro(read: TableReader, readEarlier: TableReader): Promise<RowResult[]> {
  const rows = await read(gemLayout(['siteId', 'url', 'owners'], ['country', 'startYear']));
  if (rows[0].hasColumn('country') || rows[0].hasColumn('startYear')) {
    const fullRows = await read(gemLayout(FULL_COLUMNS));
    return fullRows.map((row) => readGemRow(row, () => damIn(row)));
  }

  const findEarlier = earlierUnitFinder(await readEarlier(gemLayout(FULL_COLUMNS)), siteIdIn);
  return rows.map((row) =>
    readGemRow(row, (unit) => {
      const siteId = siteIdIn(row);
      const earlier = findEarlier(siteId, unit);
      if (earlier) {
        const { row: earlierRow, ...years } = earlier;
        return { ...damIn(earlierRow), ...years };
      }
      const countryCode =
        countryCodesAt(unit)[0] ?? row.fail(`no country at ${unit.lat}, ${unit.lon}`);
      return { siteId, countryCode, fuel: isPumped(unit.plantName) ? 'pumped_storage' : 'hydro' };
    }),
  );
}

function isPumped(technologyOrName: string | null): boolean {
  return /(?<!conventional and )pumped.storage/i.test(technologyOrName ?? '');
}

function damIn(row: GemRow): TrackerFields {
  const details = detailsIn(row);
  const fuel = isPumped(details.technology ?? row.text('plantName')) ? 'pumped_storage' : 'hydro';
  const share = capacityMwIn(row, 'secondCountryMw') / capacityMwIn(row, 'capacityMw');
  if (share > 1) row.fail("the second country's capacity is above the plant's");
  const partner = share > 0 ? { countryCode: countryIn(row, 'secondCountry'), share } : undefined;
  return { ...siteIn(row, fuel), ...details, partner };
}
