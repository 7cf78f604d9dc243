import { formatCount } from '../format/format';
import { FUEL_PROFILES, type Fuel } from '../model/fuels';
import type { Plant, Unit } from '../model/plant';
import { canRetire } from '../model/status';
import { sumOf } from '../util/sum';

/** An estimate that was missed by more years than this no longer says that a plant retires soon. */
export const MAX_YEARS_PAST = 5;

/** Where a year lies: before this one, from this one to the horizon, or beyond. */
type Timing = 'past' | 'upcoming' | 'later';

/** When a plant reaches the typical life of its fuel. Nobody has promised that it closes then. */
export interface RetirementEstimate {
  year: number;
  /** Negative once the plant has outlived it. */
  yearsRemaining: number;
}

/** The units of one plant that are announced to close in one year. */
export interface AnnouncedClosure {
  year: number;
  units: Unit[];
  capacityMw: number;
  /** The year is over, and the source does not list these units as retired. */
  hasPassed: boolean;
}

export function retirementYearOf(fuel: Fuel, startYear: number): number {
  return startYear + FUEL_PROFILES[fuel].typicalLifetimeYears;
}

export function announcementTiming(yearsRemaining: number, horizonYears: number): Timing {
  if (yearsRemaining < 0) return 'past';
  return yearsRemaining <= horizonYears ? 'upcoming' : 'later';
}

export function estimateTiming(yearsRemaining: number, horizonYears: number): Timing | 'longPast' {
  if (yearsRemaining < -MAX_YEARS_PAST) return 'longPast';
  return announcementTiming(yearsRemaining, horizonYears);
}

/** Null for a plant that has no commission year or cannot retire. */
export function estimateRetirement(plant: Plant, currentYear: number): RetirementEstimate | null {
  if (plant.commissionYear === null || !canRetire(plant.status)) return null;
  const year = retirementYearOf(plant.fuel, plant.commissionYear);
  return { year, yearsRemaining: year - currentYear };
}

/** Earliest first. */
export function listAnnouncedClosures(plant: Plant, currentYear: number): AnnouncedClosure[] {
  const standing = plant.units.filter((unit) => canRetire(unit.status));
  const years = new Set(standing.flatMap((unit) => unit.announcedYear ?? []));
  return [...years]
    .sort((a, b) => a - b)
    .map((year) => {
      const units = standing.filter((unit) => unit.announcedYear === year);
      const capacityMw = sumOf(units, (unit) => unit.capacityMw);
      return { year, units, capacityMw, hasPassed: year < currentYear };
    });
}

/** Such as "in 3 years", "this year" or "1 year ago". */
export function formatYearsRemaining(yearsRemaining: number): string {
  if (yearsRemaining === 0) return 'this year';
  const years = formatCount(Math.abs(yearsRemaining), 'year');
  return yearsRemaining > 0 ? `in ${years}` : `${years} ago`;
}
