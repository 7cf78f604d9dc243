import {
  annualCo2T,
  equivalentsOf,
  lifetimeCo2ByUnitT,
  lifetimeCo2T,
  likelyAnnualCo2T,
  yearsInService,
  type FactorValues,
} from '../emissions/emissions';
import { formatCo2Range } from '../format/format';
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

/** The worst lignite plants stay under this, in t/MWh. More is probably a figure in g/kWh. */
const PLAUSIBLE_EMISSION_FACTOR = 2;

const RULES: Record<FactorName, { max: number; message: string }> = {
  capacityFactor: { max: 1, message: 'Enter a number from 0 to 1, such as 0.5 for 50%' },
  emissionFactor: { max: Infinity, message: 'Enter a number that is 0 or more, such as 0.9' },
};

function estimateFor(plant: Plant, factors: FactorValues, currentYear: number): Estimate {
  return {
    status: plant.status,
    capacityMw: plant.capacityMw,
    capacityFactor: factors.capacityFactor,
    emissionFactor: factors.emissionFactor,
    annualT: annualCo2T(plant.capacityMw, factors),
    yearsInService: yearsInService(plant, currentYear),
    lifetimeT: lifetimeCo2T(plant, currentYear, factors),
    lifetimeByUnitT: lifetimeCo2ByUnitT(plant, currentYear, factors),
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

  const estimate = estimateFor(plant, factors, currentYear);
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

/** The likely range was measured for our own estimate, and says nothing about any other. */
export function likelyRangeNote(plant: Plant, estimate: Estimate): string | null {
  const rangeT = likelyAnnualCo2T(plant);
  if (!rangeT || estimate.annualT !== annualCo2T(plant.capacityMw, plant.factors)) return null;
  return `Likely ${formatCo2Range(rangeT)}, going by errors on US plants`;
}

export function isSameEstimate(fresh: Estimate, saved: Estimate): boolean {
  return (Object.keys(fresh) as (keyof Estimate)[]).every((field) => fresh[field] === saved[field]);
}
