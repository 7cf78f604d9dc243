import type { NationalStatistics } from '../dataset/content';
import {
  FOSSIL_GROUPS,
  GROUP_PROFILES,
  mapGroups,
  sumGroups,
  type AmountByGroup,
} from '../dataset/fuelGroups';
import type { Fuel } from '../model/fuels';
import { sumOf } from '../util/sum';

export const MWH_PER_TWH = 1e6;

/** An area's generation in one year, and its direct CO₂. */
export interface Generation {
  twhByGroup: AmountByGroup;
  co2T: number;
}

/** Σ output × emission factor. The result's unit is the product of those of the arguments. */
export function computeFossilCo2(
  outputByGroup: AmountByGroup,
  getEmissionFactor: (fuel: Fuel) => number,
): number {
  return sumOf(
    FOSSIL_GROUPS,
    (group) => (outputByGroup[group] ?? 0) * getEmissionFactor(GROUP_PROFILES[group].mainFuel),
  );
}

export function getTwhByGroup(
  { generationTwh }: NationalStatistics,
  yearIndex: number,
): AmountByGroup {
  return mapGroups((group) => generationTwh[group]?.[yearIndex] ?? 0);
}

/**
 * The index in `statistics.years` of the latest year with generation, or -1. It skips a year whose
 * fossil figures are not published yet, which would read as a year without CO₂.
 */
export function findLatestYearIndex(statistics: NationalStatistics): number {
  const { years, generationTwh } = statistics;
  for (let index = years.length - 1; index >= 0; index--) {
    const isFossilPending =
      FOSSIL_GROUPS.every((group) => typeof generationTwh[group]?.[index] !== 'number') &&
      sumGroups(getTwhByGroup(statistics, index - 1), FOSSIL_GROUPS) > 0;
    if (!isFossilPending && sumGroups(getTwhByGroup(statistics, index)) > 0) return index;
  }
  return -1;
}

export function computeGeneration(
  statistics: NationalStatistics,
  yearIndex: number,
  getTPerMwh: (fuel: Fuel) => number,
): Generation {
  const twhByGroup = getTwhByGroup(statistics, yearIndex);
  return { twhByGroup, co2T: computeFossilCo2(twhByGroup, getTPerMwh) * MWH_PER_TWH };
}

export function sumGeneration(parts: readonly Generation[]): Generation {
  return {
    twhByGroup: mapGroups((group) => sumOf(parts, ({ twhByGroup }) => twhByGroup[group] ?? 0)),
    co2T: sumOf(parts, ({ co2T }) => co2T),
  };
}

/** Null without generation. */
export function computeIntensityGPerKwh({ twhByGroup, co2T }: Generation): number | null {
  const totalMwh = sumGroups(twhByGroup) * MWH_PER_TWH;
  return totalMwh > 0 ? (1000 * co2T) / totalMwh : null;
}
