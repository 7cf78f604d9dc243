import { formatMw } from '../format/format';
import { formatYearRange } from '../format/yearRange';
import type { Plant } from '../model/plant';
import { STATUS_PROFILES } from '../model/status';
import { sumOf } from '../util/sum';
import type { RetirementBasis, RetirementGroup, Retirements } from './retiringSoon';

/** A plant's units that reach typical life, or those that are announced to close in one year. */
export interface Retirement {
  row: number;
  group: RetirementGroup;
  /** When the first and the last of those units are due. */
  year: number;
  lastYear: number;
  retiringMw: number;
  /** Every one of those units is announced to close after the horizon. */
  isAnnouncedLater: boolean;
}

/**
 * The rows of each group by year, then largest first. Plants that are announced to run past the
 * horizon come last in their year, since they are the least likely to close.
 */
export function groupRetirements(
  { units, lastYear: horizonYear }: Retirements,
  basis: RetirementBasis,
): Record<RetirementGroup, Retirement[]> {
  const groups: Record<RetirementGroup, Retirement[]> = { upcoming: [], past: [], longPast: [] };
  let plantEntries: Retirement[] = [];
  for (const { row, group, year, capacityMw, announcedYear } of units) {
    if (plantEntries[0]?.row !== row) plantEntries = [];
    let entry = plantEntries.find((other) => basis === 'estimated' || other.year === year);
    if (!entry) {
      entry = { row, group, year, lastYear: year, retiringMw: 0, isAnnouncedLater: true };
      plantEntries.push(entry);
      groups[group].push(entry);
    }
    entry.year = Math.min(entry.year, year);
    entry.lastYear = Math.max(entry.lastYear, year);
    entry.retiringMw += capacityMw;
    entry.isAnnouncedLater &&= announcedYear > horizonYear;
  }
  for (const entries of Object.values(groups)) entries.sort(compareRows);
  return groups;
}

function compareRows(a: Retirement, b: Retirement): number {
  return (
    a.year - b.year ||
    Number(a.isAnnouncedLater) - Number(b.isAnnouncedLater) ||
    b.retiringMw - a.retiringMw ||
    a.row - b.row
  );
}

export function sumRetiringMw(rows: readonly Retirement[]): number {
  return sumOf(rows, ({ retiringMw }) => retiringMw);
}

/** Such as "Announced 2038 to 2042" or "300 MW announced 2030". Null if no operating unit has a date. */
export function describeAnnouncement(plant: Plant, currentYear: number): string | null {
  const operating = plant.units.filter(({ status }) => STATUS_PROFILES[status].isOperating);
  const years = operating.flatMap(({ announcedYear }) => announcedYear ?? []);
  if (years.length === 0) return null;
  const announcedMw = sumOf(operating, (unit) =>
    unit.announcedYear === null ? 0 : unit.capacityMw,
  );
  const prefix =
    years.length === operating.length ? 'Announced' : `${formatMw(announcedMw)} announced`;
  const lastYear = Math.max(...years);
  const suffix = lastYear < currentYear ? ', date passed' : '';
  return `${prefix} ${formatYearRange(Math.min(...years), lastYear)}${suffix}`;
}
