import { z } from 'zod';
import type { Provenance } from '../model/factors';
import type { Region } from '../model/plant';
import type { DatasetHeader } from './content';
import type { TextColumn } from './textColumn';

/** Raised whenever an older app could misread the file. docs/stored-formats.md describes it. */
export const DATASET_FORMAT = 2;

/** Coordinates are whole numbers of this fraction of a degree, about 11 m. */
export const STEPS_PER_DEGREE = 10_000;

/** Stands for an unknown year in a column of years. */
export const NO_YEAR = 0;

/** The value of the `region` column for a plant without a region. */
export const NO_REGION = -1;

/** The response of `GET /dataset/meta`. Size and MD5 are those of the uncompressed file. */
export const datasetMetaSchema = z.object({
  // The version becomes part of a file name and an address.
  version: z.string().regex(/^[\w-]{1,64}$/),
  publishedDate: z.iso.date(),
  plantCount: z.int().nonnegative(),
  format: z.int().positive(),
  sizeBytes: z.int().positive(),
  md5: z.string().regex(/^[0-9a-f]{32}$/),
});

export type DatasetMeta = z.infer<typeof datasetMetaSchema>;

/** A table stored as one array for each field. */
export type Columns<Row> = { [Field in keyof Row]: Row[Field][] };

/** A plant's numbers. Fields without a unit are indexes into the list or table of that name. */
export interface PlantRow {
  latSteps: number;
  lonSteps: number;
  capacityMw: number;
  commissionYear: number;
  kind: number;
  ownership: number;
  factors: number;
  region: number;
  technologySet: number;
  isLocationApproximate: number;
}

/** What many plants have in common. A few thousand kinds describe them all. */
export interface KindRow {
  fuel: number;
  status: number;
  country: number;
  /** The same as `country`, except for a binational plant. */
  secondCountry: number;
  continent: number;
  source: number;
}

/** A unit of the plant in `row`. A plant that is one unnamed unit with no closing year has none. */
export interface UnitRow {
  row: number;
  capacityMw: number;
  status: number;
  technologySet: number;
  startYear: number;
  retiredYear: number;
  announcedYear: number;
}

export interface FactorsRow {
  capacityFactor: number;
  emissionFactor: number;
  provenance: number;
}

type BasisField = 'capacityFactorBasis' | 'emissionFactorBasis' | 'co2Basis';

/** A `Provenance` whose bases may be unknown to this version of the app. */
export type StoredProvenance = Omit<Provenance, BasisField> & Record<BasisField, string>;

/** A company's part in every plant that has this `ownership`. */
export interface StakeRow {
  ownership: number;
  company: number;
  isParent: 0 | 1;
  sharePct: number | null;
}

/** A unit whose owners differ from its plant's. */
export interface UnitOwnershipRow {
  row: number;
  /** The unit's index among the units of its plant. */
  unitOffset: number;
  ownership: number;
}

/** The part of `company`'s plants that counts for `holder`. Both index `companies`. */
export interface CompanyLinkRow {
  company: number;
  holder: number;
  sharePct: number;
  isAssumed: 0 | 1;
}

/** The part of a binational plant that belongs to its second country. */
export interface BorderShare {
  row: number;
  country: number;
  capacityMw: number;
}

/** Tonnes for consecutive years from `firstYear`, null where a year is missing. */
export type StoredCo2Series = [
  sourceId: string,
  basis: string,
  firstYear: number,
  co2T: (number | null)[],
];

/** Details that few plants have. */
export interface PlantExtras {
  storageMwh?: number;
  co2History?: StoredCo2Series[];
  siblingIds?: string[];
  /** Absent where the address follows from the source's prefix and the plant's name. */
  url?: string | null;
}

/** The plant file. A plant's index in every plant column is its row; rows are in map order. */
export interface DatasetFile extends DatasetHeader {
  format: typeof DATASET_FORMAT;
  version: string;
  /** The names that the `fuel` and `status` columns index. */
  enumerations: { fuel: string[]; status: string[] };
  /** `latSteps` and `lonSteps` hold differences from the row before. */
  plants: Columns<PlantRow>;
  kinds: Columns<KindRow>;
  ids: TextColumn;
  names: TextColumn;
  /** Tab-separated. */
  otherNames: TextColumn;
  /** `PlantExtras` as JSON, or empty. */
  extras: TextColumn;
  /** For each source, what comes before a plant's name in the address of its page. */
  urlPrefixes: (string | null)[];
  borderShares: BorderShare[];
  factors: Columns<FactorsRow>;
  provenances: StoredProvenance[];
  regions: Region[];
  technologySets: string[][];
  /** Ordered by `row`. */
  units: Columns<UnitRow>;
  unitNames: TextColumn;
  /** Ordered by `ownership`. */
  stakes: Columns<StakeRow>;
  companies: TextColumn;
  /** Tab-separated, a line for each of `companies`. Present together with `companyLinks`. */
  companyAliases?: TextColumn;
  /** Every link to a holder comes before that holder's own links, so there is no cycle. */
  companyLinks?: Columns<CompanyLinkRow>;
  unitOwnerships?: Columns<UnitOwnershipRow>;
}
