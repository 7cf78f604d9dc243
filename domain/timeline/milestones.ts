import { formatMw } from '../format/format';
import { formatYearRange } from '../format/yearRange';
import { FUEL_PROFILES } from '../model/fuels';
import type { Plant } from '../model/plant';
import { canRetire, STATUS_PROFILES, type Status } from '../model/status';
import { sumOf } from '../util/sum';
import { listAnnouncedClosures, estimateRetirement, formatYearsRemaining } from './retirement';

/** A line that sums up a plant's units. */
export interface Milestone {
  label: string;
  value: string;
  detail?: string;
}

/** What is being added, then announced closures, and last the estimate from age. */
export function listMilestones(plant: Plant, currentYear: number): Milestone[] {
  return [
    describeAddition(plant, 'construction'),
    describeAddition(plant, 'planned'),
    describeAnnouncements(plant, currentYear, false),
    describeAnnouncements(plant, currentYear, true),
    describeRetirement(plant, currentYear),
  ].filter((milestone) => milestone !== null);
}

/** The first start of any unit on the site, if that is before the plant's own commission year. */
export function findSiteOpeningYear(plant: Plant, siblings: readonly Plant[]): number | null {
  const startYears = [plant, ...siblings]
    .flatMap(({ units }) => units)
    .filter(({ status }) => STATUS_PROFILES[status].isCommissioned)
    .flatMap(({ startYear }) => startYear ?? []);
  const openingYear = Math.min(...startYears);
  return openingYear < (plant.commissionYear ?? Infinity) ? openingYear : null;
}

function formatYears(years: number[]): string {
  return formatYearRange(Math.min(...years), Math.max(...years));
}

function describeAddition(plant: Plant, status: Status): Milestone | null {
  const units = plant.units.filter((unit) => unit.status === status);
  if (units.length === 0) return null;
  const years = units.flatMap(({ startYear }) => startYear ?? []);
  const undatedSuffix = years.length < units.length ? ', some undated' : '';
  return {
    label: STATUS_PROFILES[status].label,
    value: formatMw(sumOf(units, (unit) => unit.capacityMw)),
    detail:
      years.length > 0 ? `Expected ${formatYears(years)}${undatedSuffix}` : 'No start date yet',
  };
}

function describeAnnouncements(
  plant: Plant,
  currentYear: number,
  hasPassed: boolean,
): Milestone | null {
  const closures = listAnnouncedClosures(plant, currentYear).filter(
    (closure) => closure.hasPassed === hasPassed,
  );
  if (closures.length === 0) return null;
  const capacity = formatMw(sumOf(closures, ({ capacityMw }) => capacityMw));
  return {
    label: hasPassed ? 'Announced date passed' : 'Announced closure',
    value: formatYears(closures.map(({ year }) => year)),
    detail: hasPassed ? `${capacity}, not listed as closed` : capacity,
  };
}

function describeRetirement(plant: Plant, currentYear: number): Milestone | null {
  if (STATUS_PROFILES[plant.status].isClosed) {
    return { label: 'Retired', value: String(plant.retiredYear ?? 'Year unknown') };
  }
  if (!canRetire(plant.status)) return null;

  const label = 'Retirement estimate';
  const estimate = estimateRetirement(plant, currentYear);
  if (!estimate) return { label, value: 'Unavailable', detail: 'The commission year is not known' };

  const { year, yearsRemaining } = estimate;
  const life = `a typical life of ${FUEL_PROFILES[plant.fuel].typicalLifetimeYears} years`;
  return yearsRemaining < 0
    ? { label, value: String(year), detail: `From age alone: it has outlived ${life}` }
    : {
        label,
        value: `${year}, ${formatYearsRemaining(yearsRemaining)}`,
        detail: `From age alone, at ${life}`,
      };
}
