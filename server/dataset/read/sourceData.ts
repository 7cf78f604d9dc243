import type { CountryGroup, NationalStatistics, Source } from '../../../domain/dataset/content';
import type { RegionFinder } from '../geo/regions';
import type { SiteReport } from './egrid';
import type { RowResult, SourceTotals, UnitRecord } from './record';

export type PlantSourceId = 'gem' | 'eia' | 'repd' | 'wri';

/** Everything that the build takes from the source files. */
export interface SourceData {
  rows: Record<PlantSourceId, RowResult[]>;
  /** All of WRI's plants, which locate and size the sites in `reports`. */
  wriPlants: UnitRecord[];
  coalPhaseOutYears: Map<string, number>;
  countryGroups: CountryGroup[];
  batteryCountryCodes: string[];
  findRegion: RegionFinder;
  statistics: Map<string, NationalStatistics>;
  /** Empty without eGRID. */
  reports: Map<string, SiteReport>;
  /** The sources that were read. */
  credits: Source[];
  /** The optional sources that were not. Each one's `note` says what is lost. */
  missingSources: Source[];
  /** By source id. */
  totals: Map<string, SourceTotals>;
}
