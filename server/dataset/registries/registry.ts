import type { Co2Basis } from '../../../domain/model/factors';
import type { Fuel } from '../../../domain/model/fuels';
import type { Point } from '../geo/countries';
import type { SourceFile } from '../table/sourceFile';

/** Also the id of the registry's entry in the manifest. */
export type RegistryId = 'ets' | 'nger' | 'taiwan' | 'egrid' | 'climate-trace';

/** A source of annual CO₂ by facility. */
export interface Registry {
  id: RegistryId;
  basis: Exclude<Co2Basis, 'estimated'>;
  /** Its years run from July to June, and are numbered by the year in which they end. */
  hasFiscalYears?: boolean;
  /** Takes the files of the manifest entry, in order. Leaves out whole factories and refineries. */
  readFacilities(...files: SourceFile[]): Promise<Facility[]>;
}

export interface AnnualFigure {
  year: number;
  co2T: number;
  generationMwh?: number;
}

/** One entry of a registry: a plant, a part of one, or several. */
export interface Facility {
  /** Unique in its registry. */
  id: string;
  name: string;
  countryCode: string;
  /** Ascending by year, without the years that have no figure. */
  figures: AnnualFigure[];
  /** False where the registry does not say whether the facility produces power or heat. */
  isPowerSector: boolean;
  eiaId?: number;
  /** A position geocoded from an address can be that of a head office. */
  position?: Point & { isGeocoded: boolean };
  regionName?: string;
  /** Undefined for a combustion facility whose fuels are not stated. */
  fuels?: Fuel[];
  capacityMw?: number;
}

export interface RegistryData {
  registry: Registry;
  facilities: Facility[];
}

/** Pairs `years` with `co2Values`. The registries write 0 for a year without a figure. */
export function listFigures(years: number[], co2Values: (number | null)[]): AnnualFigure[] {
  return years.flatMap((year, index) => {
    const co2T = co2Values[index];
    return co2T ? { year, co2T } : [];
  });
}
