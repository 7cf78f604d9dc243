import { sumOf } from '../../../domain/util/sum';
import { roundTo } from '../util/collections';
import { estimatedT, isLargeFossil, isOnePlant, METHODS, scoreOf, type Trial } from './accuracy';
import { estimateFactors, getRangeGroup } from './estimate';
import { cycleOf, MODEL, type Model, type RangeGroup } from './model';
import type { ReportedSite } from './reportedSites';

const STEPS = [0.8, 0.4, 0.2, 0.1, 0.05];
/** A step that gains less than this is following noise. */
const MIN_GAIN = 0.0001;

/** Fits every figure of the model afresh. It never sees the held-out sites. */
export function fitModel({ fleet, statistics, fitting }: Omit<Trial, 'heldOut'>): Model {
  const sites = fitting.filter((site) => site.isUnchanged && isLargeFossil(site));
  const start = { ...MODEL, gasTPerMwh: fitEmissionFactors(sites) };
  const weights = descend(
    refit(MODEL.weights, () => 0),
    (tried) => {
      estimateFactors(fleet, statistics, { ...start, weights: tried });
      return scoreOf(sites).error;
    },
  );
  const likelyRanges = refit(MODEL.likelyRanges, (group) => {
    if (group === 'nationalCoal') METHODS['National factors']({ fleet, statistics });
    else estimateFactors(fleet, statistics, { ...start, weights });
    return fitRange(fitting.filter(isOnePlant), group);
  });
  return { ...start, weights, likelyRanges };
}

function refit<Key extends string, Value>(
  table: Record<Key, Value>,
  valueOf: (key: Key) => Value,
): Record<Key, Value> {
  const keys = Object.keys(table) as Key[];
  return Object.fromEntries(keys.map((key) => [key, valueOf(key)])) as Record<Key, Value>;
}

/** From the gas sites that have one kind of unit and supply no heat. */
function fitEmissionFactors(sites: ReportedSite[]): Model['gasTPerMwh'] {
  return refit(MODEL.gasTPerMwh, (cycle) => {
    const pure = sites.filter(({ operating }) =>
      operating
        .flatMap(({ counted }) => counted)
        .every((unit) => unit.fuel === 'gas' && !unit.isChp && cycleOf(unit) === cycle),
    );
    return roundTo(sumOf(pure, (site) => site.co2T) / sumOf(pure, (site) => site.generationMwh), 2);
  });
}

/** Moves one weight at a time while that lowers the error, in ever smaller steps. */
function descend(
  start: Model['weights'],
  errorOf: (weights: Model['weights']) => number,
): Model['weights'] {
  let best = { weights: start, error: errorOf(start) };
  for (const step of STEPS) {
    for (let before; before !== best;) {
      before = best;
      for (const name of Object.keys(start) as (keyof typeof start)[]) {
        for (const move of [step, -step]) {
          const weights = { ...best.weights, [name]: roundTo(best.weights[name] + move, 2) };
          const error = errorOf(weights);
          if (error < best.error - MIN_GAIN) best = { weights, error };
        }
      }
    }
  }
  return best.weights;
}

function fitRange(sites: ReportedSite[], group: RangeGroup): [low: number, high: number] {
  const ratios = sites
    .filter(({ operating }) => getRangeGroup(operating[0]) === group)
    .map((site) => site.co2T / estimatedT(site))
    .sort((a, b) => a - b);
  const getQuantile = (fraction: number): number =>
    roundTo(ratios[Math.floor(fraction * ratios.length)], 2);
  return [getQuantile(0.1), getQuantile(0.9)];
}
