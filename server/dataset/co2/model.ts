import { FUEL_PROFILES } from '../../../domain/model/fuels';
import type { UnitRecord } from '../read/record';

type Cycle = 'combinedCycle' | 'gasTurbine' | 'steam' | 'engine';

/**
 * Plants that share one error distribution. `nationalCoal` is coal at its country's capacity
 * factor, and `rough` lacks a technology or a national factor.
 */
export type RangeGroup = 'coal' | 'nationalCoal' | 'combinedCycle' | 'singleCycle' | 'rough';

export interface Model {
  /** What each trait adds to the log-odds of a unit's running, against a new combined cycle. */
  weights: Record<
    Exclude<Cycle, 'combinedCycle'> | 'servesHost' | 'decadeOfAge' | 'closing',
    number
  >;
  gasTPerMwh: Record<Cycle, number>;
  /** The 10th and 90th percentiles of reported CO₂ over estimated. */
  likelyRanges: Record<RangeGroup, [low: number, high: number]>;
}

/** Fitted on the US sites with an even EIA id, by `npm run data:accuracy -- --fit`. */
export const MODEL: Model = {
  weights: {
    gasTurbine: -3.2,
    steam: -1.9,
    engine: -1.2,
    servesHost: 3.2,
    decadeOfAge: -0.25,
    closing: -1.2,
  },
  gasTPerMwh: { combinedCycle: 0.39, gasTurbine: 0.61, steam: 0.6, engine: 0.46 },
  likelyRanges: {
    coal: [0.51, 1.85],
    nationalCoal: [0.42, 1.89],
    combinedCycle: [0.25, 1.24],
    singleCycle: [0.06, 3.05],
    rough: [0, 2.88],
  },
};

/** For the same heat, oil gives off this much more CO₂ than gas. */
const OIL_OVER_GAS = 1.35;
const TYPICAL_AGE_YEARS = 20;
/** An older start year is usually the site's, and its machines have been replaced. */
const MAX_AGE_YEARS = 60;
const CLOSING_WITHIN_YEARS = 10;

const CYCLES: Partial<Record<string, Cycle>> = {
  'Combined cycle': 'combinedCycle',
  'Gas turbine': 'gasTurbine',
  'Steam turbine': 'steam',
  Engine: 'engine',
};

/** Undefined unless the unit burns oil or gas and the source says how. */
export function cycleOf({ fuel, technologies }: UnitRecord): Cycle | undefined {
  return fuel === 'gas' || fuel === 'oil' ? CYCLES[technologies[0]] : undefined;
}

/** How readily a unit is run in `year`, compared with the others of its country and fuel. */
export function meritOf(unit: UnitRecord, year: number, { weights }: Model): number {
  const cycle = cycleOf(unit) ?? 'steam';
  const ageYears = unit.startYear === null ? TYPICAL_AGE_YEARS : year - unit.startYear;
  const isClosing = (unit.announcedYear ?? Infinity) < year + CLOSING_WITHIN_YEARS;
  const hostWeight = unit.isChp || unit.isCaptive ? weights.servesHost : 0;
  return (
    // A host's steady demand keeps a simple unit running, but no harder than a combined cycle.
    (cycle === 'combinedCycle' ? 0 : Math.min(0, weights[cycle] + hostWeight)) +
    (weights.decadeOfAge * Math.min(Math.max(ageYears, 0), MAX_AGE_YEARS)) / 10 +
    (isClosing ? weights.closing : 0)
  );
}

/** In t/MWh. Undefined where nothing sets the unit apart from its fuel's default. */
export function emissionFactorOf(unit: UnitRecord, { gasTPerMwh }: Model): number | undefined {
  const cycle = cycleOf(unit);
  if (!cycle) return unit.emissionFactor;
  const factor = gasTPerMwh[cycle] * (unit.fuel === 'oil' ? OIL_OVER_GAS : 1);
  // Part of the fuel of a unit that also supplies heat is not burned for power.
  return unit.isChp ? Math.min(factor, FUEL_PROFILES[unit.fuel].emissionFactorTPerMwh) : factor;
}
