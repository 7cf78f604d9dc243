import type { Company } from '../model/company';
import type { Continent } from '../model/continents';
import type { Plant } from '../model/plant';

/** A publication that the dataset draws on, with what its licence asks us to show. */
export interface Source {
  id: string;
  publisher: string;
  title: string;
  /** As the publisher names it, such as "January 2026". */
  release: string;
  licence: string;
  licenceUrl: string | null;
  url: string;
  /** What we take from it, and any further credit or restriction. */
  note: string;
  /** What its emission figures measure, where that is not CO₂ for power in a calendar year. */
  co2Scope?: string;
}

/** Ember's fuel groups. */
export const GENERATION_FUELS = [
  'coal',
  'other_fossil',
  'gas',
  'nuclear',
  'hydro',
  'wind',
  'solar',
  'bioenergy',
  'other_renewables',
] as const;

export type GenerationFuel = (typeof GENERATION_FUELS)[number];

/** Ember's figures for a whole country, rooftop solar and small plants included. */
export interface NationalStatistics {
  /** The latest year with capacity figures, which `capacityMw` describes. */
  capacityYear: number | null;
  capacityMw: Partial<Record<GenerationFuel, number>>;
  /** Ascending. Each series below has one value a year, null where it is missing. */
  years: number[];
  generationTwh: Partial<Record<GenerationFuel, (number | null)[]>>;
  capacityMwByYear: Partial<Record<GenerationFuel, (number | null)[]>>;
}

/** What the sources say about a country or area, beyond its plants. */
export interface CountryFacts {
  code: string;
  name: string;
  continent: Continent;
  /** The national target as GEM lists it. */
  coalPhaseOutYear: number | null;
  national: NationalStatistics | null;
}

/** A group of countries, such as the EU. */
export interface CountryGroup {
  /** Stable between releases and safe in a URL path. */
  id: string;
  name: string;
  countryCodes: string[];
}

/** What a dataset says about itself. */
export interface DatasetHeader {
  /** The date of the newest source release, as YYYY-MM-DD. */
  publishedDate: string;
  /** A line that the app shows above every screen while it uses this dataset. */
  notice: string | null;
  sources: Source[];
  /** Optional sources that the build could not get. */
  missingSources: Source[];
  /** In alphabetical order of name. */
  countries: CountryFacts[];
  countryGroups: CountryGroup[];
  /** The countries for which a national list of batteries was read. */
  batteryCountryCodes: string[];
  /** Ids of earlier releases, each with the id that the plant has now. */
  renamedIds: Record<string, string>;
}

/** A dataset as plain objects: what the build produces and `encodeDataset` packs. */
export interface DatasetContent extends DatasetHeader {
  plants: Plant[];
  /** Absent where owners are not resolved, so that each plant's `parents` stand in for groups. */
  companies?: Company[];
}
