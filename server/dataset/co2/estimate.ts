import type { NationalStatistics } from '../../../domain/dataset/content';
import { currentAnnualCo2T } from '../../../domain/emissions/emissions';
import { defaultFactors, type Factors } from '../../../domain/model/factors';
import type { Plant } from '../../../domain/model/plant';
import { STATUS_PROFILES } from '../../../domain/model/status';
import { sumOf } from '../../../domain/util/sum';
import { capacityMwOf, type Draft } from '../plants/assemble';
import type { UnitRecord } from '../read/record';
import { groupBy, roundTo } from '../util/collections';
import { FOSSIL_FUELS, nationalCapacityFactor } from './national';
import { getUnitEmissionFactor, isPeaker, isQuickStart } from './technology';

export type Statistics = ReadonlyMap<string, NationalStatistics>;

/** A peaker's capacity factor, as a fraction of that of its country's other units of the fuel. */
const PEAKER_RATIO = 0.25;
/** Where the other units would run more than this, the peakers supply the rest. */
const MAX_BASELOAD_FACTOR = 0.7;

/** Oil turbines beside a much larger plant are kept for black starts and emergencies. */
const STANDBY = { capacityFactor: 0.02, maxHostFraction: 0.4 };

interface FleetFactors {
  baseload: number;
  peaker: number;
  basis: Factors['capacityFactorBasis'];
}

/** Sets each plant's factors from national statistics and its units, without any registry. */
export function estimateFactors(drafts: readonly Draft[], statistics: Statistics): void {
  const fleets = groupBy(drafts, ({ plant }) => `${plant.countryCode} ${plant.fuel}`);
  for (const fleet of fleets.values()) {
    const { fuel, countryCode } = fleet[0].plant;
    const worldFactors = createUniformFactors(defaultFactors(fuel));
    const national = nationalCapacityFactor(statistics.get(countryCode), fuel);
    const nationalFactors = national ? splitByTechnology(national, fleet) : worldFactors;
    for (const draft of fleet) {
      const { isCommissioned, isOperating } = STATUS_PROFILES[draft.plant.status];
      // Today's national factor does not describe the years in which a stopped plant ran.
      const hasStopped = isCommissioned && !isOperating;
      draft.plant.factors = computeFactors(draft, hasStopped ? worldFactors : nationalFactors);
    }
  }
  for (const { plant } of listStandbyPlants(drafts)) {
    plant.factors.capacityFactor = STANDBY.capacityFactor;
    plant.factors.capacityFactorBasis = 'standby';
  }
}

function listStandbyPlants(drafts: readonly Draft[]): Draft[] {
  const colocated = drafts.filter(({ plant }) => plant.siblingIds.length > 0);
  const operatingMwById = new Map(
    colocated
      .filter(({ plant }) => FOSSIL_FUELS.includes(plant.fuel))
      .map(({ plant }) => [plant.id, plant.operatingMw]),
  );
  return colocated.filter(({ plant, counted }) => {
    const hostMw = sumOf(plant.siblingIds, (id) => operatingMwById.get(id) ?? 0);
    const isSmall = plant.capacityMw <= STANDBY.maxHostFraction * hostMw;
    return plant.fuel === 'oil' && isSmall && counted.every(isQuickStart);
  });
}

type CapacityFactor = Pick<Factors, 'capacityFactor' | 'capacityFactorBasis'>;

function createUniformFactors(factor: CapacityFactor): FleetFactors {
  const { capacityFactor, capacityFactorBasis } = factor;
  return { baseload: capacityFactor, peaker: capacityFactor, basis: capacityFactorBasis };
}

/** Keeps the output of the operating fleet equal to that at the national factor. */
function splitByTechnology(national: CapacityFactor, fleet: readonly Draft[]): FleetFactors {
  const units = fleet
    .flatMap(({ counted }) => counted)
    .filter(({ status }) => STATUS_PROFILES[status].isOperating);
  const peakerMw = capacityMwOf(units.filter(isPeaker));
  const baseloadMw = capacityMwOf(units.filter((unit) => !isPeaker(unit)));
  if (peakerMw === 0 || baseloadMw === 0) return createUniformFactors(national);

  const outputMw = national.capacityFactor * (baseloadMw + peakerMw);
  const baseload = Math.min(
    outputMw / (baseloadMw + PEAKER_RATIO * peakerMw),
    Math.max(MAX_BASELOAD_FACTOR, national.capacityFactor),
  );
  return { baseload, peaker: (outputMw - baseload * baseloadMw) / peakerMw, basis: 'technology' };
}

function computeFactors({ plant, counted }: Draft, fleetFactors: FleetFactors): Factors {
  const getOutputMw = (unit: UnitRecord): number =>
    unit.capacityMw * (isPeaker(unit) ? fleetFactors.peaker : fleetFactors.baseload);
  const outputMw = sumOf(counted, getOutputMw);
  const factors = defaultFactors(plant.fuel);
  factors.capacityFactor = roundTo(outputMw / capacityMwOf(counted), 3);
  factors.capacityFactorBasis = fleetFactors.basis;
  if (!counted.some(getUnitEmissionFactor)) return factors;

  const co2TPerHour = sumOf(
    counted,
    (unit) => getOutputMw(unit) * (getUnitEmissionFactor(unit) ?? factors.emissionFactor),
  );
  factors.emissionFactor = roundTo(co2TPerHour / outputMw, 3);
  factors.emissionFactorBasis = plant.fuel === 'coal' ? 'units' : 'technology';
  return factors;
}

export function totalCo2T(plants: readonly Plant[]): number {
  return sumOf(plants, (plant) => currentAnnualCo2T(plant) ?? 0);
}
