import { readFileSync } from 'node:fs';
import path from 'node:path';
import Papa from 'papaparse';
import type { DatasetContent } from '../../domain/dataset/content';
import { groupBy } from '../../server/dataset/collections';
import { composeContent } from '../../server/dataset/compose';
import { MANIFEST } from '../../server/dataset/manifest';
import { wikiUrlOf } from '../../server/dataset/read/gem';
import { parseStakes } from '../../server/dataset/read/owners';
import type { UnitRecord } from '../../server/dataset/read/record';
import { creditsOf, type PlantSourceId } from '../../server/dataset/read/sources';

type UnitFacts = 'fuel' | 'status' | 'capacityMw' | 'startYear' | 'retiredYear' | 'announcedYear';

/** A line of plants.csv: a whole plant, told as one unit. */
interface SampleRow extends Pick<UnitRecord, UnitFacts | 'lat' | 'lon'> {
  name: string;
  country: string;
  mainOwner: string | null;
  partner: string | null;
  partnerMw: number;
  source: PlantSourceId;
  siteId: string | number;
}

/** A few hundred real plants, with the ids that they have in the full dataset and default factors. */
export function sampleContent(): DatasetContent {
  const { data } = Papa.parse<SampleRow>(readFileSync(path.join(__dirname, 'plants.csv'), 'utf8'), {
    header: true,
    comments: '#',
    dynamicTyping: true,
    skipEmptyLines: true,
  });
  const bySource = [...groupBy(data, (row) => row.source)];
  const rows = new Map(bySource.map(([source, own]) => [source, own.map(recordOf)]));
  const content = composeContent(
    {
      coalPhaseOutYears: new Map(),
      statistics: new Map(),
      reports: new Map(),
      wriPlants: [],
      credits: creditsOf(MANIFEST, new Set(rows.keys())),
    },
    { rows },
  );
  return { ...content, notice: `Sample data: ${data.length} of the world's plants` };
}

function recordOf(row: SampleRow): UnitRecord {
  const { name, country, mainOwner, partner, partnerMw, source, siteId, ...facts } = row;
  return {
    ...facts,
    siteId: String(siteId),
    plantName: name,
    name: null,
    otherNames: [],
    url: source === 'wri' ? null : wikiUrlOf(name),
    countryCode: country,
    partner: partner ? { countryCode: partner, share: partnerMw / facts.capacityMw } : undefined,
    technology: null,
    owners: parseStakes(mainOwner),
    parents: [],
    wriIds: [],
  };
}
