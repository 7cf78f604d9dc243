import type { DatasetContent } from '../../domain/dataset/content';
import { impliedUrl } from '../../domain/dataset/implied';
import { composeContent } from '../../server/dataset/compose';
import { createRegion } from '../../server/dataset/geo/regions';
import { MANIFEST } from '../../server/dataset/manifest';
import { parseStakes } from '../../server/dataset/read/owners';
import type { UnitRecord } from '../../server/dataset/read/record';
import type { PlantSourceId } from '../../server/dataset/read/sourceData';
import { getCredit } from '../../server/dataset/sources';
import { groupBy } from '../../server/dataset/util/collections';
import { readSampleTable } from './readSampleTable';
import { readSampleRegistries } from './sampleRegistries';
import { addSampleStatistics } from './sampleStatistics';

type UnitFacts = 'fuel' | 'status' | 'capacityMw' | 'startYear' | 'retiredYear' | 'announcedYear';

/** A line of plants.csv: a whole plant, told as one unit. */
interface SampleRow extends Pick<
  UnitRecord,
  UnitFacts | 'lat' | 'lon' | 'idPrefix' | 'regionName'
> {
  name: string;
  country: string;
  /** Separated by semicolons. */
  technologies: string | null;
  storageMwh: number | null;
  mainOwner: string | null;
  partner: string | null;
  partnerMw: number;
  source: PlantSourceId;
  siteId: string | number;
}

/** A few hundred real plants, with the ids that they have in the full dataset and default factors. */
export function sampleContent(): DatasetContent {
  const data = readSampleTable<SampleRow>('plants.csv');
  const bySource = [...groupBy(data, (row) => row.source)];
  const rows = new Map(bySource.map(([source, own]) => [source, own.map(createRecord)]));
  const registries = readSampleRegistries();
  const sourceIds = [...rows.keys(), ...registries.map(({ registry }) => registry.id)];
  const { content } = composeContent(
    {
      coalPhaseOutYears: new Map(),
      statistics: new Map(),
      registries,
      countryGroups: [],
      batteryCountryCodes: ['USA', 'GBR'],
      findRegion: ({ countryCode, regionName }) =>
        regionName === null ? null : createRegion(countryCode, regionName),
      credits: sourceIds.map((id) => getCredit(MANIFEST, id)),
      missingSources: [],
    },
    { rows },
  );
  return {
    ...addSampleStatistics(content),
    notice: `Sample data: ${data.length} of the world's plants`,
  };
}

function createRecord(row: SampleRow): UnitRecord {
  const {
    name,
    country,
    mainOwner,
    partner,
    partnerMw,
    source,
    siteId,
    technologies,
    storageMwh,
    ...facts
  } = row;
  return {
    ...facts,
    siteId: String(siteId),
    plantName: name,
    name: null,
    otherNames: [],
    url: source === 'gem' ? impliedUrl('https://www.gem.wiki/', name) : null,
    countryCode: country,
    partner: partner ? { countryCode: partner, share: partnerMw / facts.capacityMw } : undefined,
    isLocationApproximate: false,
    technologies: technologies?.split(';') ?? [],
    storageMwh: storageMwh ?? undefined,
    owners: parseStakes(mainOwner),
    parents: [],
    wriIds: [],
    eiaIds: [],
  };
}
