import { annualCo2T, type FactorValues } from '../../../domain/emissions/emissions';
import type { Unit } from '../../../domain/model/plant';
import { canRetire, STATUS_PROFILES } from '../../../domain/model/status';
import { sumOf } from '../../../domain/util/sum';
import type { Draft } from '../plants/assemble';
import type { Registry } from '../registries/registry';

/**
 * The fraction of its opening and closing years for which a unit counts. A report covers the months
 * that it ran, half a year on average. The model runs the units of the year's end for the whole year.
 */
const PART_YEARS: Record<Registry['basis'], { opening: number; closing: number }> = {
  reported: { opening: 0.5, closing: 0.5 },
  modelled: { opening: 1, closing: 0 },
};

function isMothballed({ status }: Unit): boolean {
  return canRetire(status) && !STATUS_PROFILES[status].isOperating;
}

function getYearFraction(unit: Unit, year: number, basis: Registry['basis']): number {
  const { isCommissioned, isClosed } = STATUS_PROFILES[unit.status];
  const startYear = unit.startYear ?? -Infinity;
  const endYear = isClosed ? (unit.retiredYear ?? -Infinity) : Infinity;
  if (!isCommissioned || year < startYear || year > endYear) return 0;
  if (year === endYear) return PART_YEARS[basis].closing;
  return year === startYear ? PART_YEARS[basis].opening : 1;
}

/**
 * The MW that each of a site's `drafts` had in service in `year`. Mothballing has no date, so such
 * units count only where the site had no others.
 */
export function listServiceMw(
  drafts: readonly Draft[],
  year: number,
  basis: Registry['basis'],
): number[] {
  const sumMw = (units: Unit[]): number =>
    sumOf(units, (unit) => unit.capacityMw * getYearFraction(unit, year, basis));
  const activeMw = drafts.map(({ records }) =>
    sumMw(records.filter((unit) => !isMothballed(unit))),
  );
  return activeMw.some((mw) => mw > 0) ? activeMw : drafts.map(({ records }) => sumMw(records));
}

/** The annual CO₂ of `capacityMw` at a capacity factor of 1. */
export function computeFullLoadT(capacityMw: number, { emissionFactor }: FactorValues): number {
  return annualCo2T(capacityMw, { capacityFactor: 1, emissionFactor });
}

export function sumServiceMw(
  drafts: readonly Draft[],
  year: number,
  basis: Registry['basis'],
): number {
  return sumOf(listServiceMw(drafts, year, basis), (mw) => mw);
}
