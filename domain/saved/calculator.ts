import type { Basis } from '../citation/basis';
import { describePlantCo2, formatCo2Basis } from '../citation/plantBasis';
import { sourceOf, type Dataset } from '../dataset/dataset';
import {
  annualCo2T,
  equivalentsOf,
  lifetimeCo2T,
  likelyAnnualCo2T,
  yearsInService,
  type FactorValues,
} from '../emissions/emissions';
import { computeLifetimeByUnit } from '../emissions/lifetimeByUnit';
import { formatCo2Range, formatNumber } from '../format/format';
import { parseDecimal } from '../format/typedNumber';
import type { Plant } from '../model/plant';
import type { Calculation, Content } from './items';

export type FactorName = keyof FactorValues;

/** A calculation's inputs and results. */
export type Estimate = Omit<Content<Calculation>, 'kind' | 'plant' | 'datasetVersion'>;

interface Outcome {
  /** Null exactly when there is an error. */
  estimate: Estimate | null;
  errors: Partial<Record<FactorName, string>>;
}

/** No plant's own factor exceeds this, in t/MWh. More is probably a figure in g/kWh. */
const PLAUSIBLE_EMISSION_FACTOR = 2.5;

const OVERRIDDEN_LABEL = 'Your factors';

const RULES: Record<FactorName, { max: number; message: string }> = {
  capacityFactor: { max: 1, message: 'Enter a number from 0 to 1, such as 0.5 for 50%' },
  emissionFactor: { max: Infinity, message: 'Enter a number that is 0 or more, such as 0.9' },
};

function hasOwnFactors(plant: Plant, { capacityFactor, emissionFactor }: FactorValues): boolean {
  return (
    capacityFactor === plant.factors.capacityFactor &&
    emissionFactor === plant.factors.emissionFactor
  );
}

function computeEstimate(plant: Plant, factors: FactorValues, currentYear: number): Estimate {
  const byUnit = computeLifetimeByUnit(plant, currentYear, factors);
  return {
    status: plant.status,
    capacityMw: plant.capacityMw,
    capacityFactor: factors.capacityFactor,
    emissionFactor: factors.emissionFactor,
    annualT: annualCo2T(plant.capacityMw, factors),
    yearsInService: yearsInService(plant, currentYear),
    lifetimeT: lifetimeCo2T(plant, currentYear, factors),
    lifetimeByUnitT: byUnit?.co2T ?? null,
    retiredUnitCount: byUnit?.retiredUnitCount,
    undatedUnitCount: byUnit?.undatedUnitCount,
    basisLabel: hasOwnFactors(plant, factors) ? formatCo2Basis(plant.factors) : OVERRIDDEN_LABEL,
  };
}

/** Works out the plant's CO₂ from factors as they were typed. */
export function calculate(
  plant: Plant,
  typed: Record<FactorName, string>,
  currentYear: number,
): Outcome {
  const errors: Outcome['errors'] = {};
  function read(name: FactorName): number {
    const value = parseDecimal(typed[name]);
    if (value === null || value < 0 || value > RULES[name].max) errors[name] = RULES[name].message;
    return value ?? 0;
  }
  const factors = {
    capacityFactor: read('capacityFactor'),
    emissionFactor: read('emissionFactor'),
  };
  if (Object.keys(errors).length > 0) return { estimate: null, errors };

  const estimate = computeEstimate(plant, factors, currentYear);
  // Beyond this, whole numbers are no longer exact. The comparison also fails for NaN.
  const largest = Math.max(equivalentsOf(estimate.annualT).trees, estimate.lifetimeT ?? 0);
  return largest <= Number.MAX_SAFE_INTEGER
    ? { estimate, errors }
    : { estimate: null, errors: { emissionFactor: 'This number is too large to calculate with' } };
}

/** A hint for an emission factor that is allowed but looks like a figure in the wrong unit. */
export function unitHint({ emissionFactor }: FactorValues): string | null {
  if (emissionFactor <= PLAUSIBLE_EMISSION_FACTOR) return null;
  return 'That is very high. The unit is t/MWh, not g/kWh: 900 g/kWh is 0.9 t/MWh.';
}

/** The likely range was measured for the plant's own factors, and applies to no others. */
export function formatLikelyRange(plant: Plant, factors: FactorValues): string | null {
  const rangeT = likelyAnnualCo2T(plant);
  return rangeT && hasOwnFactors(plant, factors) ? `Likely ${formatCo2Range(rangeT)}` : null;
}

export function describeEstimate(dataset: Dataset, plant: Plant, factors: FactorValues): Basis {
  if (hasOwnFactors(plant, factors)) return describePlantCo2(dataset, plant);
  return {
    label: OVERRIDDEN_LABEL,
    method: `Capacity × capacity factor × 8,760 hours × emission factor, with your values of ${factors.capacityFactor} and ${factors.emissionFactor} t/MWh.`,
    sources: [sourceOf(dataset, plant)],
  };
}

/** Such as "Capacity factor 0.5 · 1 t/MWh". */
export function formatFactors({ capacityFactor, emissionFactor }: FactorValues): string {
  return `Capacity factor ${formatNumber(capacityFactor, 3)} · ${formatNumber(emissionFactor, 3)}\u00a0t/MWh`;
}

const RESULT_FIELDS = [
  'status',
  'capacityMw',
  'annualT',
  'yearsInService',
  'lifetimeT',
  'lifetimeByUnitT',
] as const;

export function isSameEstimate(current: Estimate, saved: Estimate): boolean {
  return RESULT_FIELDS.every((field) => current[field] === saved[field]);
}
