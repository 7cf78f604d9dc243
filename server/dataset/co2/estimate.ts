import type { NationalStatistics } from '../../../domain/dataset/content';
import { currentAnnualCo2T } from '../../../domain/emissions/emissions';
import { defaultFactors, type Factors } from '../../../domain/model/factors';
import type { Plant } from '../../../domain/model/plant';
import { STATUS_PROFILES } from '../../../domain/model/status';
import { sumOf } from '../../../domain/util/sum';
import { capacityMwOf, type Draft } from '../plants/assemble';
import type { UnitRecord } from '../read/record';
import { groupBy, maxBy, roundTo } from '../util/collections';
import { MODEL, cycleOf, emissionFactorOf, meritOf, type Model, type RangeGroup } from './model';
import { FOSSIL_FUELS, MAX_CAPACITY_FACTOR, nationalCapacityFactor } from './national';
import { emitsCo2, getReportedFactors, type ReportedSite } from './reportedSites';

export type Statistics = ReadonlyMap<string, NationalStatistics>;

type UnitFactor = (unit: UnitRecord) => number;

/** Gives each plant the best factors there are: its reported ones, or else an estimate. */
export function assignFactors(
  drafts: readonly Draft[],
  statistics: Statistics,
  sites: readonly ReportedSite[],
): void {
  estimateFactors(drafts, statistics, MODEL);
  for (const site of sites) {
    const { plant } = site.operating[0];
    plant.factors = getReportedFactors(site) ?? plant.factors;
  }
}

/** Sets each plant's factors without the help of any report. */
export function estimateFactors(
  drafts: readonly Draft[],
  statistics: Statistics,
  model: Model,
): void {
  const fleets = groupBy(
    drafts,
    ({ plant }) => `${plant.countryCode} ${plant.fuel} ${plant.status}`,
  );
  for (const fleet of fleets.values()) {
    estimateFleet(fleet, statistics.get(fleet[0].plant.countryCode), model);
  }
}

/** A fleet is a country's plants of one fuel and status. */
function estimateFleet(
  fleet: Draft[],
  national: NationalStatistics | undefined,
  model: Model,
): void {
  const { fuel, status } = fleet[0].plant;
  const shared = { ...defaultFactors(fuel), ...nationalCapacityFactor(national, fuel) };
  const year = shared.capacityFactorBasis === 'default' ? null : national?.capacityYear;

  let capacityFactorOf: UnitFactor = () => shared.capacityFactor;
  if (year && usesUnitModel(fleet[0].plant) && fleet.length > 1) {
    const units = fleet.flatMap(({ counted }) => counted);
    capacityFactorOf = shareOut(shared.capacityFactor, units, (unit) => meritOf(unit, year, model));
    shared.capacityFactorBasis = 'technology';
  }

  for (const draft of fleet) {
    const factors = plantFactors(draft.counted, shared, capacityFactorOf, model);
    draft.plant.factors = factors;
    if (!STATUS_PROFILES[status].isOperating || !emitsCo2(fuel)) continue;
    const [low, high] = model.likelyRanges[getRangeGroup(draft)];
    const atFullOutput = roundTo(1 / factors.capacityFactor, 2);
    factors.likelyRange = [low, Math.min(high, atFullOutput)];
  }
}

/**
 * The age and closure weights raised the error on held-out US coal sites, so coal plants in other
 * countries keep their national capacity factor.
 */
function usesUnitModel({ fuel, status, countryCode }: Plant): boolean {
  if (!STATUS_PROFILES[status].isOperating) return false;
  return fuel === 'coal' ? countryCode === 'USA' : FOSSIL_FUELS.includes(fuel);
}

/**
 * Shares a fleet's output among its units by merit. Capacity factors follow an S-curve, which is
 * slid along until the fleet generates just what it would at the national factor.
 */
function shareOut(fleetFactor: number, units: UnitRecord[], meritOfUnit: UnitFactor): UnitFactor {
  const onCurve = (logOdds: number): number => MAX_CAPACITY_FACTOR / (1 + Math.exp(-logOdds));
  const ranked = units.map((unit) => ({ mw: unit.capacityMw, merit: meritOfUnit(unit) }));
  const targetMw = fleetFactor * capacityMwOf(units);
  let shift = 0;
  for (let step = 16; step > 1e-6; step /= 2) {
    const outputMw = sumOf(ranked, ({ mw, merit }) => mw * onCurve(merit + shift));
    shift += outputMw < targetMw ? step : -step;
  }
  return (unit) => onCurve(meritOfUnit(unit) + shift);
}

function plantFactors(
  units: UnitRecord[],
  shared: Factors,
  capacityFactorOf: UnitFactor,
  model: Model,
): Factors {
  const outputMwOf: UnitFactor = (unit) => unit.capacityMw * capacityFactorOf(unit);
  const outputMw = sumOf(units, outputMwOf);
  const capacityFactor = Math.max(roundTo(outputMw / capacityMwOf(units), 3), 0.001);
  if (!units.some((unit) => emissionFactorOf(unit, model))) return { ...shared, capacityFactor };

  const co2TPerHour = sumOf(
    units,
    (unit) => outputMwOf(unit) * (emissionFactorOf(unit, model) ?? shared.emissionFactor),
  );
  return {
    ...shared,
    capacityFactor,
    emissionFactor: roundTo(co2TPerHour / outputMw, 3),
    emissionFactorBasis: units[0].fuel === 'coal' ? 'units' : 'technology',
  };
}

export function totalCo2T(plants: readonly Plant[]): number {
  return sumOf(plants, (plant) => currentAnnualCo2T(plant) ?? 0);
}

export function getRangeGroup({ plant, counted }: Draft): RangeGroup {
  if (plant.factors.capacityFactorBasis === 'default') return 'rough';
  if (plant.fuel === 'coal') {
    return plant.factors.capacityFactorBasis === 'technology' ? 'coal' : 'nationalCoal';
  }
  const [cycle] = maxBy([...groupBy(counted, cycleOf)], ([, units]) => capacityMwOf(units));
  if (!cycle) return 'rough';
  return cycle === 'combinedCycle' ? cycle : 'singleCycle';
}
