import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { NationalStatistics, Source } from '../../../domain/dataset/content';
import type { Manifest, SourceId } from '../manifest';
import { readBioenergy } from './bioenergy';
import { readEgrid, type SiteReport } from './egrid';
import { readEmber } from './ember';
import { readHydro } from './hydro';
import { unitsIn, type RowResult, type UnitRecord } from './record';
import { readTable, type TableReader } from './table';
import { readCoal, readFarms, readOilAndGas, readSteamTracker } from './trackers';
import { readWri } from './wri';

export type PlantSourceId = Exclude<SourceId, `${string}-lookup` | 'ember' | 'egrid'>;

/** Everything that the build takes from the source files. */
export interface SourceData {
  rows: Record<PlantSourceId, RowResult[]>;
  /** All of WRI's plants, which place and size the sites in `reports`. */
  wriPlants: UnitRecord[];
  coalPhaseOutYears: Map<string, number>;
  /** Empty without Ember. */
  statistics: Map<string, NationalStatistics>;
  /** Empty without eGRID. */
  reports: Map<string, SiteReport>;
  /** The sources that were read. */
  credits: Source[];
}

export async function readSources(manifest: Manifest, folder: string): Promise<SourceData> {
  const { sources } = manifest;
  const used = new Set<string>();
  const pathOf = (id: SourceId): string => path.resolve(folder, sources[id].file);
  const from =
    (id: SourceId): TableReader =>
    async (layout) => {
      used.add(id);
      return readTable(await readFile(pathOf(id)), sources[id], layout);
    };

  const coal = await readCoal(from('gem-coal'));
  const wri = await readWri(from('wri'));
  return {
    rows: {
      'gem-coal': coal.results,
      'gem-oil-gas': await readOilAndGas(from('gem-oil-gas')),
      'gem-nuclear': await readSteamTracker(from('gem-nuclear'), 'nuclear'),
      'gem-geothermal': await readSteamTracker(from('gem-geothermal'), 'geothermal'),
      'gem-solar': await readFarms(from('gem-solar'), 'solar'),
      'gem-wind': await readFarms(from('gem-wind'), 'wind'),
      'gem-hydro': await readHydro(from('gem-hydro'), from('gem-hydro-lookup')),
      'gem-bioenergy': await readBioenergy(from('gem-bioenergy'), from('gem-bioenergy-lookup')),
      wri,
    },
    wriPlants: unitsIn(wri),
    coalPhaseOutYears: coal.phaseOutYears,
    statistics: existsSync(pathOf('ember')) ? await readEmber(from('ember')) : new Map(),
    reports: existsSync(pathOf('egrid')) ? await readEgrid(from('egrid')) : new Map(),
    credits: creditsOf(manifest, used),
  };
}

export function creditsOf({ sources }: Manifest, ids: ReadonlySet<string>): Source[] {
  return Object.entries(sources)
    .filter(([id]) => ids.has(id))
    .map(([id, { publisher, title, release, licence, licenceUrl, url, note }]) => {
      return { id, publisher, title, release, licence, licenceUrl, url, note };
    });
}
