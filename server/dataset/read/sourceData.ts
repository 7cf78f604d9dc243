import type { CountryGroup, NationalStatistics, Source } from '../../../domain/dataset/content';
import type { RegionFinder } from '../geo/regions';
import type { RegistryData } from '../registries/registry';
import type { Ownership } from './ownership';
import type { RowResult, SourceTotals } from './record';

export type PlantSourceId = 'gem' | 'eia' | 'repd' | 'wri';

/** Everything that the build takes from the source files. */
export interface SourceData {
  rows: Record<PlantSourceId, RowResult[]>;
  coalPhaseOutYears: Map<string, number>;
  countryGroups: CountryGroup[];
  batteryCountryCodes: string[];
  findRegion: RegionFinder;
  statistics: Map<string, NationalStatistics>;
  /** The emissions registries that were read. */
  registries: RegistryData[];
  /** Absent without GEM's ownership files. */
  ownership?: Ownership;
  /** The sources that were read. */
  credits: Source[];
  /** The optional sources that were not. Each one's `note` says what is lost. */
  missingSources: Source[];
  /** By source id. */
  totals: Map<string, SourceTotals>;
}
