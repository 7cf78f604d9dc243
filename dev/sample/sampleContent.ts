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

/** A line of plants.csv: a whole plant, as one unit. */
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

/** A line of units.csv. */
type UnitRow = Pick<UnitRecord, 'name' | Exclude<UnitFacts, 'fuel'>> & { plantId: string };

interface SubsidiaryRow {
  group: string;
  subsidiary: string;
}

/** National targets, as Global Energy Monitor lists them. */
const COAL_PHASE_OUT_YEARS = { CZE: 2033, DEU: 2038, GBR: 2024, KOR: 2040, NLD: 2029, POL: 2049 };

/** A few hundred real plants, with the ids that they have in the full dataset. */
export function sampleContent(): DatasetContent {
  const data = readSampleTable<SampleRow>('plants.csv');
  const units = readSampleTable<UnitRow>('units.csv');
  const subsidiaries = readSampleTable<SubsidiaryRow>('subsidiaries.csv');
  const createRecords = (row: SampleRow): UnitRecord[] =>
    splitIntoUnits(addParents(createRecord(row), subsidiaries), units);
  const bySource = [...groupBy(data, (row) => row.source)];
  const rows = new Map(bySource.map(([source, own]) => [source, own.flatMap(createRecords)]));
  const registries = readSampleRegistries();
  const sourceIds = [...rows.keys(), ...registries.map(({ registry }) => registry.id)];
  const { content } = composeContent(
    {
      coalPhaseOutYears: new Map(Object.entries(COAL_PHASE_OUT_YEARS)),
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

function addParents(record: UnitRecord, subsidiaries: SubsidiaryRow[]): UnitRecord {
  const parents = record.owners.flatMap(({ name, sharePct }) =>
    subsidiaries
      .filter(({ subsidiary }) => subsidiary === name)
      .map(({ group }) => ({ name: group, sharePct })),
  );
  return { ...record, parents };
}

/** Returns one record for each of the plant's rows in `units`, or `record` if it has none. */
function splitIntoUnits(record: UnitRecord, units: UnitRow[]): UnitRecord[] {
  const unitRecords = units.flatMap(({ plantId, ...unit }) =>
    plantId === `${record.idPrefix}-${record.siteId}` ? { ...record, ...unit } : [],
  );
  return unitRecords.length > 0 ? unitRecords : [record];
}
