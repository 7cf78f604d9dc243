import { FUEL_PROFILES, type Fuel } from './fuels';

/** What a capacity factor rests on, best first, in the words that the screens use. */
export const CAPACITY_FACTOR_BASES = {
  reported: 'Reported for this plant (eGRID)',
  technology: 'National average, adjusted for technology and age (Ember)',
  national: 'National average for this fuel (Ember)',
  national_fossil: 'National average for all fossil fuels (Ember)',
  default: 'World default for this fuel',
} as const;

/** What an emission factor rests on, best first. */
export const EMISSION_FACTOR_BASES = {
  reported: 'Reported for this plant (eGRID)',
  units: 'Heat rate and coal type of its units (GEM)',
  technology: 'Typical of its technology',
  default: 'World default for this fuel',
} as const;

export type CapacityFactorBasis = keyof typeof CAPACITY_FACTOR_BASES;
export type EmissionFactorBasis = keyof typeof EMISSION_FACTOR_BASES;

/** The two inputs of a plant's CO₂ estimate, and how far to trust the result. */
export interface Factors {
  capacityFactor: number;
  capacityFactorBasis: CapacityFactorBasis;
  /** Direct fossil CO₂, in t/MWh. */
  emissionFactor: number;
  emissionFactorBasis: EmissionFactorBasis;
  /** The likely range of annual CO₂, as multiples of the estimate. Null where none was measured. */
  likelyRange: [low: number, high: number] | null;
}

export function defaultFactors(fuel: Fuel): Factors {
  return {
    capacityFactor: FUEL_PROFILES[fuel].defaultCapacityFactor,
    capacityFactorBasis: 'default',
    emissionFactor: FUEL_PROFILES[fuel].emissionFactorTPerMwh,
    emissionFactorBasis: 'default',
    likelyRange: null,
  };
}
