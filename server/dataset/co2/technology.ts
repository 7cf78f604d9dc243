import { FUEL_PROFILES } from '../../../domain/model/fuels';
import type { UnitRecord } from '../read/record';

export const COMBINED_CYCLE = 'Combined cycle';

/** The means of US gas plants that have one kind of unit and supply no heat, in eGRID2023. */
const GAS_T_PER_MWH: Partial<Record<string, number>> = {
  [COMBINED_CYCLE]: 0.39,
  'Gas turbine': 0.61,
  'Steam turbine': 0.6,
  Engine: 0.46,
};

/** The CO₂ of oil relative to that of gas, for the same heat. */
const OIL_TO_GAS_RATIO = 1.35;

/** GEM cuts a coal unit's factor by 90% for carbon capture, although nearly all such projects are pilots. */
const MIN_COAL_T_PER_MWH = 0.5;

function burnsOilOrGas({ fuel }: UnitRecord): boolean {
  return fuel === 'gas' || fuel === 'oil';
}

/** An oil or gas unit that is not a combined cycle and has no steady demand from a host. */
export function isPeaker(unit: UnitRecord): boolean {
  return (
    burnsOilOrGas(unit) && unit.technologies[0] !== COMBINED_CYCLE && !unit.isChp && !unit.isCaptive
  );
}

export function isQuickStart({ technologies }: UnitRecord): boolean {
  return technologies[0] === 'Gas turbine' || technologies[0] === 'Engine';
}

/** In t/MWh. Undefined where nothing sets the unit apart from its fuel's default. */
export function getUnitEmissionFactor(unit: UnitRecord): number | undefined {
  if (unit.technologies.includes('Oil shale')) return FUEL_PROFILES.coal.emissionFactorTPerMwh;
  const gasFactor = burnsOilOrGas(unit) ? GAS_T_PER_MWH[unit.technologies[0]] : undefined;
  if (!gasFactor) {
    return (unit.emissionFactor ?? 0) >= MIN_COAL_T_PER_MWH ? unit.emissionFactor : undefined;
  }
  const factor = gasFactor * (unit.fuel === 'oil' ? OIL_TO_GAS_RATIO : 1);
  // Part of the fuel of a unit that also supplies heat is not burned for power.
  return unit.isChp ? Math.min(factor, FUEL_PROFILES[unit.fuel].emissionFactorTPerMwh) : factor;
}
