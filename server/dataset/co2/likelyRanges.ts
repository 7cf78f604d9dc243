import type { Co2Basis } from '../../../domain/model/factors';
import type { Plant } from '../../../domain/model/plant';
import { groupBy, roundTo } from '../util/collections';
import type { Sample } from './accuracy';
import { COMBINED_CYCLE } from './technology';

/** Multiples of a modelled or estimated figure. */
export type Range = [low: number, high: number];

const QUANTILES = [0.1, 0.9];
const MIN_SAMPLE_COUNT = 20;

/**
 * Names the plants that share one error distribution. Errors in the USA are much smaller than in the
 * other registries, so they are not applied elsewhere.
 */
export function getRangeGroup({ fuel, technologies, countryCode }: Plant, basis: Co2Basis): string {
  const otherKind = technologies[0] === COMBINED_CYCLE ? 'combined cycle' : 'other';
  const area = countryCode === 'USA' ? 'USA' : 'elsewhere';
  return `${basis} ${fuel === 'coal' ? fuel : otherKind}, ${area}`;
}

/** The 10th and 90th percentiles of reported over predicted CO₂, by group, without held-out plants. */
export function computeLikelyRanges(samples: readonly Sample[]): Map<string, Range> {
  const groups = groupBy(
    samples.filter(({ isHeldOut }) => !isHeldOut),
    ({ plant, basis }) => getRangeGroup(plant, basis),
  );
  const ranges = new Map<string, Range>();
  for (const [group, members] of groups) {
    if (members.length < MIN_SAMPLE_COUNT) continue;
    const ratios = members
      .map((sample) => sample.reportedT / sample.predictedT)
      .sort((a, b) => a - b);
    const [low, high] = QUANTILES.map((quantile) => ratios[Math.floor(quantile * ratios.length)]);
    ranges.set(group, [roundTo(Math.min(low, 1), 2), roundTo(Math.max(high, 1), 2)]);
  }
  return ranges;
}

/** Ends `range` at the plant's output at full load. */
function limitRange([low, high]: Range, capacityFactor: number): Range {
  return [low, Math.min(high, Math.max(1, Math.floor(10 / capacityFactor) / 10))];
}

/** Whether the range that a plant would show around `predictedT` holds what it reported. */
export function isInRange({ predictedT, reportedT, fullLoadT }: Sample, range: Range): boolean {
  const [low, high] = limitRange(range, predictedT / fullLoadT);
  return reportedT >= low * predictedT && reportedT <= high * predictedT;
}

export function assignLikelyRanges(plants: readonly Plant[], samples: readonly Sample[]): void {
  const ranges = computeLikelyRanges(samples);
  for (const plant of plants) {
    const { operatingMw, factors } = plant;
    if (operatingMw === 0 || factors.emissionFactor === 0) continue;
    const range = ranges.get(getRangeGroup(plant, factors.co2Basis));
    if (range) factors.likelyRange = limitRange(range, factors.capacityFactor);
  }
}
