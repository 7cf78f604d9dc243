import { HOURS_PER_YEAR } from '../../../domain/emissions/emissions';
import type { Factors } from '../../../domain/model/factors';
import { FUEL_PROFILES } from '../../../domain/model/fuels';
import { roundTo } from '../util/collections';
import { MAX_EMISSION_FACTOR, MAX_SCALE_RATIO, type Allocation } from './allocate';
import { computeRatio } from './evidence';
import { FOSSIL_FUELS } from './national';
import { computeFullLoadT } from './serviceCapacity';

/** A modelled figure replaces a reported one that is at least this many years older. */
const MODELLED_LEAD_YEARS = 2;

/** Capacities within this ratio are equal. */
const UNCHANGED_RATIO = 1.005;

/** Gas at 100% efficiency, in t/MWh. Below it, a fossil plant has reported only part of its CO₂. */
const MIN_FOSSIL_EMISSION_FACTOR = 0.18;

/** Whether the allocation states the plant's CO₂ in full. */
export function hasCo2Figure({ plant, co2T, generationMwh = 0 }: Allocation): boolean {
  const minFactor = FOSSIL_FUELS.includes(plant.fuel) ? MIN_FOSSIL_EMISSION_FACTOR : 0;
  return co2T > 0 && co2T >= generationMwh * minFactor;
}

export function isScaled({ plant, coveredMw }: Allocation): boolean {
  return computeRatio(plant.operatingMw, coveredMw) > UNCHANGED_RATIO;
}

/** The allocation that a plant's current CO₂ rests on. There is none unless the plant operates. */
export function selectCurrentFigure(allocations: readonly Allocation[]): Allocation | undefined {
  const newestFirst = allocations
    .filter(hasCo2Figure)
    .filter(({ plant, coveredMw }) => computeRatio(plant.operatingMw, coveredMw) <= MAX_SCALE_RATIO)
    .filter((allocation) => !isFirstReport(allocation))
    .sort((a, b) => b.year - a.year);
  const reported = newestFirst.find(({ registry }) => registry.basis === 'reported');
  const modelled = newestFirst.find(({ registry }) => registry.basis === 'modelled');
  if (!reported || !modelled) return reported ?? modelled;
  return modelled.year - reported.year >= MODELLED_LEAD_YEARS ? modelled : reported;
}

/** The report of a plant's opening year covers an unknown number of months. */
function isFirstReport({ plant, registry, year }: Allocation): boolean {
  return registry.basis === 'reported' && year <= (plant.commissionYear ?? -Infinity);
}

/** The factors with which the annual formula gives the allocation's tonnes, at today's capacity. */
export function deriveFactors(allocation: Allocation): Factors {
  const { plant, registry, year, co2T, coveredMw, isSplit } = allocation;
  const factors: Factors = {
    ...plant.factors,
    capacityFactorBasis: 'derived',
    co2Basis: registry.basis,
    co2Year: year,
    co2SourceId: registry.id,
    isCo2Split: isSplit,
    isCo2Scaled: isScaled(allocation),
    ...(registry.hasFiscalYears && { isCo2YearFiscal: true }),
  };

  const fullLoadMwh = coveredMw * HOURS_PER_YEAR;
  const generationMwh = getPlausibleGenerationMwh(allocation);
  if (generationMwh && co2T / generationMwh <= MAX_EMISSION_FACTOR) {
    factors.emissionFactor = roundUp(co2T / generationMwh);
    factors.emissionFactorBasis = 'reported';
    factors.capacityFactorBasis = 'reported';
  } else if (co2T > fullLoadMwh * factors.emissionFactor) {
    factors.emissionFactor = roundUp(co2T / fullLoadMwh);
    factors.emissionFactorBasis = 'raised';
  }

  const mw = factors.isCo2Scaled ? coveredMw : plant.operatingMw;
  const fullLoadT = computeFullLoadT(mw, factors);
  // As many decimals as `fullLoadT` has digits, so that the formula is exact to the tonne.
  const decimals = Math.ceil(Math.log10(fullLoadT));
  factors.capacityFactor = Math.min(roundTo(co2T / fullLoadT, decimals), 1);
  return factors;
}

/** For a plant without CO₂, the capacity factor of its reported generation. */
export function deriveReportedOutput(allocation: Allocation): Partial<Factors> | undefined {
  const { plant, coveredMw } = allocation;
  const generationMwh = getPlausibleGenerationMwh(allocation);
  if (!generationMwh || isScaled(allocation) || FUEL_PROFILES[plant.fuel].isStorage) return;
  const capacityFactor = Number((generationMwh / coveredMw / HOURS_PER_YEAR).toPrecision(3));
  return { capacityFactor, capacityFactorBasis: 'reported' };
}

function getPlausibleGenerationMwh({ generationMwh = 0, coveredMw }: Allocation): number | null {
  return generationMwh > 0 && generationMwh <= coveredMw * HOURS_PER_YEAR ? generationMwh : null;
}

/** Rounding an emission factor up keeps the derived capacity factor at or below 1. */
function roundUp(emissionFactor: number): number {
  return Math.ceil(emissionFactor * 10_000) / 10_000;
}
