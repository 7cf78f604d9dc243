import { annualCo2T, HOURS_PER_YEAR } from '../../../domain/emissions/emissions';
import type { Plant } from '../../../domain/model/plant';
import { sumOf } from '../../../domain/util/sum';
import type { AnnualFigure, Registry } from '../registries/registry';
import { groupBy } from '../util/collections';
import { matchesFuel } from './candidates';
import { computeRatio, SAME_CAPACITY_RATIO } from './evidence';
import { getLatestYear, sumStatedMw, type Link } from './links';
import { computeFullLoadT, listServiceMw, sumServiceMw } from './serviceCapacity';

/** In t/MWh at full load. A figure above it includes more than the plant. */
export const MAX_EMISSION_FACTOR = 2.5;

/** A figure is not carried over to a capacity that differs from its own by more than this ratio. */
export const MAX_SCALE_RATIO = 3;

/** One plant's part of a link's total in one year. */
export interface Allocation extends AnnualFigure {
  plant: Plant;
  registry: Registry;
  /** The plant's capacity that `co2T` covers. */
  coveredMw: number;
  isSplit: boolean;
}

/**
 * Sums a link's facilities by year, and splits each total in proportion to the plants' estimates.
 * Returns nothing for a link whose size is implausible. `plant.factors` must still be the estimates.
 */
export function allocateLink(link: Link): Allocation[] {
  const listedFraction = computeListedFraction(link);
  if (computeRatio(listedFraction, 1) > MAX_SCALE_RATIO) return [];

  const figuresByYear = groupBy(
    link.facilities.flatMap(({ figures }) => figures),
    ({ year }) => year,
  );
  const allocations = [...figuresByYear].flatMap(([year, figures]) =>
    allocateYear(link, year, figures, listedFraction),
  );
  const latestYear = Math.max(...allocations.map(({ year }) => year));
  const isRejected = allocations.some((part) => part.year === latestYear && !isPlausible(part));
  return isRejected ? [] : allocations.filter(isPlausible);
}

function isPlausible({ co2T, coveredMw }: Allocation): boolean {
  return co2T <= coveredMw * HOURS_PER_YEAR * MAX_EMISSION_FACTOR;
}

/** The linked plants' capacity over the capacity that a model assumed, or 1 where they agree. */
function computeListedFraction(link: Link): number {
  const { basis } = link.registry;
  const statedMw = sumStatedMw(link);
  const listedMw = sumServiceMw(link.drafts, getLatestYear(link), basis);
  if (basis !== 'modelled' || statedMw === 0 || listedMw === 0) return 1;
  return computeRatio(listedMw, statedMw) <= SAME_CAPACITY_RATIO ? 1 : listedMw / statedMw;
}

function allocateYear(
  link: Link,
  year: number,
  figures: AnnualFigure[],
  listedFraction: number,
): Allocation[] {
  const { registry, drafts } = link;
  const parts = listServiceMw(drafts, year, registry.basis)
    .map((mw, index) => ({ mw, plant: drafts[index].plant }))
    .filter(({ mw }) => mw > 0);
  const siteCo2T = sumOf(figures, ({ co2T }) => co2T) * Math.min(listedFraction, 1);
  const generationMwh = sumOf(figures, (figure) => figure.generationMwh ?? 0);
  const shares = computeShares(parts, siteCo2T);

  return parts.map(({ plant, mw }, index) => ({
    plant,
    registry,
    year,
    co2T: Math.round(siteCo2T * shares[index]),
    generationMwh: parts.length === 1 && ownsGeneration(link, plant) ? generationMwh : undefined,
    coveredMw: mw / Math.max(listedFraction, 1),
    isSplit: shares[index] < 1 || listedFraction < 1,
  }));
}

/** In proportion to the estimates or, if that puts a plant above full load, to full-load CO₂. */
function computeShares(parts: { plant: Plant; mw: number }[], siteCo2T: number): number[] {
  const fullLoadsT = parts.map(({ plant, mw }) => computeFullLoadT(mw, plant.factors));
  const shares = normalizeWeights(parts.map(({ plant, mw }) => annualCo2T(mw, plant.factors)));
  const isOverloaded = shares.some((share, index) => share * siteCo2T > fullLoadsT[index]);
  return isOverloaded ? normalizeWeights(fullLoadsT) : shares;
}

function normalizeWeights(weights: number[]): number[] {
  const total = sumOf(weights, (weight) => weight);
  return weights.map((weight) => (total > 0 ? weight / total : 0));
}

/** Generation has no check like the emission factor's, so a plant without CO₂ must match in size. */
function ownsGeneration(link: Link, { fuel, factors, capacityMw }: Plant): boolean {
  if (!link.facilities.every((facility) => matchesFuel(facility, fuel))) return false;
  return (
    factors.emissionFactor > 0 || computeRatio(sumStatedMw(link), capacityMw) <= SAME_CAPACITY_RATIO
  );
}
