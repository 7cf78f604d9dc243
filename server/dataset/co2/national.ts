import type { GenerationFuel, NationalStatistics } from '../../../domain/dataset/content';
import { GROUP_BY_PLANT_FUEL, GROUP_PROFILES } from '../../../domain/dataset/fuelGroups';
import { HOURS_PER_YEAR } from '../../../domain/emissions/emissions';
import type { Factors } from '../../../domain/model/factors';
import type { Fuel } from '../../../domain/model/fuels';
import { sumOf } from '../../../domain/util/sum';

/** Ember's group for `fuel`, if that fuel makes up most of it. */
function findGroup(fuel: Fuel): GenerationFuel | null {
  const group = GROUP_BY_PLANT_FUEL[fuel];
  return group !== null && GROUP_PROFILES[group].mainFuel === fuel ? group : null;
}

export const FOSSIL_FUELS: Fuel[] = ['coal', 'gas', 'oil'];

// Ember gives capacity in steps of 10 MW and writes 0 for a missing figure.
const MIN_FLEET_MW = 50;
const MIN_CAPACITY_FACTOR = 0.01;
const MAX_CAPACITY_FACTOR = 0.95;

function fleetMw(national: NationalStatistics, fuel: Fuel): number {
  const group = findGroup(fuel);
  return (group && national.capacityMw[group]) ?? 0;
}

/** In the year of the capacity figures, since only figures of one year may be divided. */
function generationMwh(national: NationalStatistics, fuel: Fuel): number {
  const group = findGroup(fuel);
  const position = national.years.findIndex((year) => year === national.capacityYear);
  return ((group && national.generationTwh[group]?.[position]) ?? 0) * 1e6;
}

function fleetFactor(national: NationalStatistics, fuels: Fuel[]): number | undefined {
  const capacityMw = sumOf(fuels, (fuel) => fleetMw(national, fuel));
  if (capacityMw < MIN_FLEET_MW) return undefined;
  const factor =
    sumOf(fuels, (fuel) => generationMwh(national, fuel)) / capacityMw / HOURS_PER_YEAR;
  return factor >= MIN_CAPACITY_FACTOR && factor <= MAX_CAPACITY_FACTOR ? factor : undefined;
}

/** How hard a country runs its plants of this fuel, where Ember's figures are good enough to tell. */
export function nationalCapacityFactor(
  national: NationalStatistics | undefined,
  fuel: Fuel,
): Pick<Factors, 'capacityFactor' | 'capacityFactorBasis'> | undefined {
  if (!national) return undefined;
  const own = fleetFactor(national, [fuel]);
  if (own) return { capacityFactor: own, capacityFactorBasis: 'national' };
  const fossil = FOSSIL_FUELS.includes(fuel) && fleetFactor(national, FOSSIL_FUELS);
  return fossil ? { capacityFactor: fossil, capacityFactorBasis: 'national_fossil' } : undefined;
}
