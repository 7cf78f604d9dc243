import { existsSync } from 'node:fs';
import path from 'node:path';
import type { Source } from '../../domain/dataset/content';
import { sumOf } from '../../domain/util/sum';
import { createRegionFinder } from './geo/regions';
import type { Manifest, SourceId } from './manifest';
import { EIA_COUNTRY_CODES, readEiaBatteries } from './read/eia';
import { readEmber } from './read/ember';
import { readGem } from './read/gem';
import { readCoalLookup, readOilGasLookup } from './read/gemLookups';
import { readRegionAreas } from './read/naturalEarth';
import { readOwnership } from './read/ownership';
import { unitsIn, type SourceTotals } from './read/record';
import { readRepdBatteries, REPD_COUNTRY_CODE } from './read/repd';
import type { SourceData } from './read/sourceData';
import { readWri } from './read/wri';
import { listRegistries } from './registries';
import type { Registry, RegistryData } from './registries/registry';
import { openSourceFile, type SourceFile } from './table/sourceFile';

/** Takes the files of a manifest entry, in order. */
type Reader<Result> = (...files: SourceFile[]) => Promise<Result & { totals: SourceTotals }>;

export async function readSources(manifest: Manifest, directory: string): Promise<SourceData> {
  const totals = new Map<string, SourceTotals>();

  async function readRequired<Result>(id: SourceId, read: Reader<Result>): Promise<Result> {
    const files = manifest.sources[id].files.map((format) => openSourceFile(directory, format));
    const result = await read(...files);
    totals.set(id, result.totals);
    return result;
  }

  async function readOptional<Result>(id: SourceId, read: Reader<Result>): Promise<Result | null> {
    const paths = manifest.sources[id].files.map(({ file }) => path.resolve(directory, file));
    return paths.every(existsSync) ? readRequired(id, read) : null;
  }

  const coal = await readRequired('gem-coal', readCoalLookup);
  const oilGas = await readRequired('gem-oil-gas', readOilGasLookup);
  // Parsing this workbook takes 1 GB, so it comes before the other sources fill the heap.
  const gem = await readRequired('gem', (file) => readGem(file, { coal, oilGas }));
  const eia = await readOptional('eia', readEiaBatteries);
  const repd = await readOptional('repd', readRepdBatteries);
  const wri = await readRequired('wri', readWri);
  const ember = await readRequired('ember', readEmber);
  const registries: RegistryData[] = [];
  for (const registry of listRegistries(unitsIn(wri.results))) {
    const data = await readOptional(registry.id, createRegistryReader(registry));
    if (data) registries.push(data);
  }
  const ownership = await readOptional('gem-owners', readOwnership);
  const regions = await readOptional('regions', readRegionAreas);

  const ids = Object.keys(manifest.sources) as SourceId[];
  return {
    rows: {
      gem: gem.results,
      eia: eia?.results ?? [],
      repd: repd?.results ?? [],
      wri: wri.results,
    },
    coalPhaseOutYears: coal.phaseOutYears,
    countryGroups: gem.countryGroups,
    batteryCountryCodes: [...(eia ? EIA_COUNTRY_CODES : []), ...(repd ? [REPD_COUNTRY_CODE] : [])],
    findRegion: createRegionFinder(regions?.areas ?? []),
    statistics: ember.statistics,
    registries,
    ownership: ownership ?? undefined,
    credits: ids.filter((id) => totals.has(id)).map((id) => getCredit(manifest, id)),
    missingSources: ids
      .filter((id) => !totals.has(id))
      .map((id) => ({
        ...getCredit(manifest, id),
        note: `Without it, ${manifest.sources[id].ifMissing}.`,
      })),
    totals,
  };
}

function createRegistryReader(registry: Registry): Reader<RegistryData> {
  return async (...files) => {
    const facilities = await registry.readFacilities(...files);
    const co2T = sumOf(facilities, ({ figures }) => sumOf(figures, (figure) => figure.co2T));
    const totals = { rows: facilities.length, 't CO₂ over all years': co2T };
    return { registry, facilities, totals };
  };
}

export function getCredit(manifest: Manifest, id: SourceId): Source {
  const { publisher, title, release, licence, licenceUrl, url, note, co2Scope } =
    manifest.sources[id];
  return { id, publisher, title, release, licence, licenceUrl, url, note, co2Scope };
}
