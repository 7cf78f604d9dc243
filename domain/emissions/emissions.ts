import type { Factors } from '../model/factors';
import type { Plant } from '../model/plant';
import { STATUS_PROFILES } from '../model/status';

export const HOURS_PER_YEAR = 8760;

/** Tonnes of CO₂ that one car or home emits, or one tree absorbs, in a year. */
export const T_PER_YEAR = { cars: 4.6, homes: 7.5, trees: 0.022 } as const;

export type FactorValues = Pick<Factors, 'capacityFactor' | 'emissionFactor'>;

export type Equivalents = Record<keyof typeof T_PER_YEAR, number>;

export function annualCo2T(capacityMw: number, factors: FactorValues): number {
  return capacityMw * factors.capacityFactor * HOURS_PER_YEAR * factors.emissionFactor;
}

/** What the plant emits in a year now: null unless it is operating. */
export function currentAnnualCo2T(plant: Plant): number | null {
  return STATUS_PROFILES[plant.status].isOperating
    ? annualCo2T(plant.operatingMw, plant.factors)
    : null;
}

/** The range in which the plant's true annual CO₂ is likely to lie, where one was measured. */
export function likelyAnnualCo2T(plant: Plant): [lowT: number, highT: number] | null {
  const estimateT = currentAnnualCo2T(plant);
  const range = plant.factors.likelyRange;
  return estimateT && range ? [estimateT * range[0], estimateT * range[1]] : null;
}

function yearsRun(startYear: number, retiredYear: number | null, currentYear: number): number {
  return Math.max(0, Math.min(currentYear, retiredYear ?? currentYear) - startYear);
}

/**
 * Years from commissioning to now, or to retirement. Null where either end is unknown: a plant
 * that closed in an unknown year did not run until today.
 */
export function yearsInService(plant: Plant, currentYear: number): number | null {
  const { isCommissioned, isClosed } = STATUS_PROFILES[plant.status];
  if (!isCommissioned || plant.commissionYear === null) return null;
  if (isClosed && plant.retiredYear === null) return null;
  return yearsRun(plant.commissionYear, plant.retiredYear, currentYear);
}

/** CO₂ to date, as if the plant had always had today's size. */
export function lifetimeCo2T(
  plant: Plant,
  currentYear: number,
  factors: FactorValues = plant.factors,
): number | null {
  const years = yearsInService(plant, currentYear);
  return years === null ? null : annualCo2T(plant.capacityMw, factors) * years;
}

export function equivalentsOf(annualT: number): Equivalents {
  return {
    cars: Math.round(annualT / T_PER_YEAR.cars),
    homes: Math.round(annualT / T_PER_YEAR.homes),
    trees: Math.round(annualT / T_PER_YEAR.trees),
  };
}
