import { FUEL_PROFILES, type Fuel } from './fuels';

/** What a capacity factor rests on, best first, in the words that the screens use. */
export const CAPACITY_FACTOR_BASES = {
  reported: 'From the generation that this plant reported',
  derived: 'Derived from its reported or modelled CO₂',
  technology: 'National average, adjusted for technology (Ember)',
  national: 'National average for this fuel (Ember)',
  national_fossil: 'National average for all fossil fuels (Ember)',
  standby: 'Assumed for standby turbines beside a larger plant',
  default: 'World default for this fuel',
  other: 'From a method that is newer than this app',
} as const;

/** What an emission factor rests on, best first. */
export const EMISSION_FACTOR_BASES = {
  reported: 'From the CO₂ and generation that this plant reported',
  raised: 'Raised to match its CO₂, which exceeds its power output at full load',
  units: 'Heat rate and coal type of its units (GEM)',
  technology: 'Typical of its technology',
  default: 'World default for this fuel',
  other: 'From a method that is newer than this app',
} as const;

export type CapacityFactorBasis = keyof typeof CAPACITY_FACTOR_BASES;
export type EmissionFactorBasis = keyof typeof EMISSION_FACTOR_BASES;

/** What an annual CO₂ figure rests on, best first. */
export const CO2_BASES = {
  reported: 'Reported',
  modelled: 'Modelled',
  estimated: 'Estimated',
} as const;

export type Co2Basis = keyof typeof CO2_BASES;

/** A plant's CO₂ in one year, according to one source. */
export interface Co2Figure {
  year: number;
  co2T: number;
  basis: Co2Basis;
  sourceId: string;
}

/** The origin of a plant's factors and of the annual CO₂ that they give. */
export interface Provenance {
  capacityFactorBasis: CapacityFactorBasis;
  emissionFactorBasis: EmissionFactorBasis;
  co2Basis: Co2Basis;
  /** The year and source of the figure that the factors were derived from, if any. */
  co2Year: number | null;
  co2SourceId: string | null;
  /** `co2Year` is the year in which a July-to-June period ends. */
  isCo2YearFiscal?: boolean;
  /** The source's figure covers several plants, and this is our share of it. */
  isCo2Split: boolean;
  /** The source's figure covers a different capacity, and is scaled to today's units. */
  isCo2Scaled: boolean;
  /** The likely range of annual CO₂, as multiples of the figure. Null where none was measured. */
  likelyRange: [low: number, high: number] | null;
}

/** The two inputs of a plant's annual CO₂, and their origin. */
export interface Factors extends Provenance {
  capacityFactor: number;
  /** Direct fossil CO₂, in t/MWh. */
  emissionFactor: number;
}

/** The CO₂ fields of a figure that no source gives. */
export const ESTIMATED_CO2 = {
  co2Basis: 'estimated',
  co2Year: null,
  co2SourceId: null,
  isCo2Split: false,
  isCo2Scaled: false,
  likelyRange: null,
} as const satisfies Partial<Provenance>;

export function defaultFactors(fuel: Fuel): Factors {
  return {
    capacityFactor: FUEL_PROFILES[fuel].defaultCapacityFactor,
    capacityFactorBasis: 'default',
    emissionFactor: FUEL_PROFILES[fuel].emissionFactorTPerMwh,
    emissionFactorBasis: 'default',
    ...ESTIMATED_CO2,
  };
}
