import type { Plant, Unit } from '../model/plant';
import { STATUS_PROFILES } from '../model/status';
import { sumOf } from '../util/sum';
import { annualCo2T, yearsInService, type FactorValues } from './emissions';

export interface LifetimeByUnit {
  co2T: number;
  /** The retired units in `co2T`. */
  retiredUnitCount: number;
  /** The units that `co2T` omits because their years are unknown. */
  undatedUnitCount: number;
}

/** The plant's own years stand in for missing ones only in the units that make up its capacity. */
function countUnitYears(plant: Plant, unit: Unit, currentYear: number): number | null {
  const fallback = unit.status === plant.status ? plant : null;
  const dates = {
    status: unit.status,
    commissionYear: unit.startYear ?? fallback?.commissionYear ?? null,
    retiredYear: unit.retiredYear ?? fallback?.retiredYear ?? null,
  };
  return yearsInService({ ...plant, ...dates }, currentYear);
}

/**
 * CO₂ to date with every commissioned unit, retired ones included, over its own years. Null where
 * `lifetimeCo2T` is unknown or is the same sum.
 */
export function computeLifetimeByUnit(
  plant: Plant,
  currentYear: number,
  factors: FactorValues = plant.factors,
): LifetimeByUnit | null {
  const plantYears = yearsInService(plant, currentYear);
  if (plantYears === null) return null;

  const units = plant.units
    .filter((unit) => STATUS_PROFILES[unit.status].isCommissioned)
    .map((unit) => ({ ...unit, years: countUnitYears(plant, unit, currentYear) }));
  const datedUnits = units.flatMap(({ years, ...unit }) =>
    years === null ? [] : { ...unit, years },
  );
  if (datedUnits.every((unit) => unit.status === plant.status && unit.years === plantYears)) {
    return null;
  }
  return {
    co2T: sumOf(datedUnits, (unit) => annualCo2T(unit.capacityMw, factors) * unit.years),
    retiredUnitCount: datedUnits.filter((unit) => STATUS_PROFILES[unit.status].isClosed).length,
    undatedUnitCount: units.length - datedUnits.length,
  };
}
