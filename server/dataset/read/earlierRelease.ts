import { groupBy, maxBy } from '../collections';
import { statusIn, type BuiltUnit, type GemRow } from './gem';
import { capacityMwIn } from './record';

export interface EarlierUnit {
  row: GemRow;
  /** Null unless the row is this very unit and was already built: a planned year may have slipped. */
  startYear: number | null;
  retiredYear: number | null;
}

/**
 * Finds a unit among the rows that an earlier release has for its site. Each row lends its years
 * once, so that two identical units keep their own and a unit added since has none.
 */
export function earlierUnitFinder(
  rows: readonly GemRow[],
  siteKeyOf: (row: GemRow) => string,
): (siteKey: string, unit: BuiltUnit) => EarlierUnit | undefined {
  const sites = groupBy(rows, siteKeyOf);
  const taken = new Set<GemRow>();

  return (siteKey, unit) => {
    const siteRows = sites.get(siteKey);
    if (!siteRows) return undefined;
    const free = siteRows.filter((row) => !taken.has(row) && statusIn(row) !== null);
    const row = maxBy(
      free.length > 0 ? free : siteRows,
      (other) =>
        Number(statusIn(other) === unit.status) / 2 -
        Math.abs(capacityMwIn(other, 'capacityMw') - unit.capacityMw),
    );
    if (free.length === 0) return { row, startYear: null, retiredYear: null };
    taken.add(row);
    const retiredYear = unit.status === 'retired' ? row.year('retiredYear') : null;
    return { row, startYear: row.year('startYear'), retiredYear };
  };
}
