import { createHash } from 'node:crypto';
import type { CountryGroup } from '../../../domain/dataset/content';
import { canRetire, STATUS_PROFILES } from '../../../domain/model/status';
import type { SourceFile } from '../table/sourceFile';
import { assertUniqueIds, type RowOf } from '../table/table';
import { readCountryGroups } from './countryGroups';
import { readGemId, type CoalLookup, type OilGasLookup } from './gemLookups';
import { FUEL_PREFIXES, GEM_STATUSES, ID_PREFIXES, TECHNOLOGY_LABELS } from './gemVocabulary';
import { cleanUnitName, repairName, splitNames } from './names';
import { parseStakes } from './owners';
import {
  capacityMwIn,
  countryIn,
  pointIn,
  sumCapacityByGroup,
  type EntityStake,
  type PlantList,
  type RowResult,
  type UnitRecord,
} from './record';

const COLUMNS = {
  required: {
    type: ['Type'],
    siteId: ['GEM location ID'],
    unitId: ['GEM unit/phase ID'],
    url: ['GEM.Wiki URL'],
    plantName: ['Plant / Project name'],
    otherNames: ['Plant / Project name (other)'],
    localNames: ['Plant / Project name (local)'],
    unitName: ['Unit / Phase name'],
    country: ['Country/area'],
    secondCountry: ['Country/area 2 (hydropower only)'],
    secondCountryMw: ['Country/area 2 Capacity (MW) (hydropower only)'],
    region: ['Subnational unit (state, province)'],
    lat: ['Latitude'],
    lon: ['Longitude'],
    accuracy: ['Location accuracy'],
    capacityMw: ['Capacity (MW)'],
    status: ['Status'],
    startYear: ['Start year'],
    conversionYear: ['Unit conversion year'],
    retiredYear: ['Retired year'],
    fuel: ['Fuel (combustion only)'],
    technology: ['Technology'],
    owners: ['Owner(s)'],
    ownerIds: ['Owner(s) GEM Entity ID'],
    parents: ['Parent(s)'],
    parentIds: ['Parent(s) GEM Entity ID'],
    chp: ['CHP'],
    captiveIndustry: ['Captive Industry Type'],
  },
};

type GemRow = RowOf<typeof COLUMNS>;

interface Lookups {
  coal: Pick<CoalLookup, 'factsByUnitId'>;
  oilGas: Pick<OilGasLookup, 'idsBySiteId'>;
}

/** Reads GEM's Global Integrated Power Tracker, which has a row for each unit or phase. */
export async function readGem(
  file: SourceFile,
  lookups: Lookups,
): Promise<PlantList & { countryGroups: CountryGroup[] }> {
  const rows = await file.readTable(COLUMNS);
  assertUniqueIds(rows, (row) => row.requiredText('unitId'));
  const results = rows.map((row) => readUnit(row, lookups));
  const capacities = sumCapacityByGroup(results, ({ status, idPrefix }) =>
    STATUS_PROFILES[status].isOperating ? `${status} ${idPrefix}` : status,
  );
  return {
    results,
    totals: { rows: rows.length, ...capacities },
    countryGroups: await readCountryGroups(file),
  };
}

function readUnit(row: GemRow, { coal, oilGas }: Lookups): RowResult {
  const statusTerm = row.requiredText('status').replace(/ - inferred.*/i, '');
  const status = translateTerm(row, 'status', statusTerm, GEM_STATUSES);
  if (status === null) return { reason: 'shelved or cancelled' };
  const capacityMw = capacityMwIn(row, 'capacityMw');
  if (capacityMw === 0) return { reason: 'no capacity' };
  const point = pointIn(row);
  if (point === null) return { reason: 'no coordinates' };

  const idPrefix = translateTerm(row, 'type', row.requiredText('type'), ID_PREFIXES);
  const siteId = readGemId(row, 'siteId');
  const plantName = row.requiredText('plantName');
  const countryCode = countryIn(row, 'country');
  const { fuel, technologies, coalType } = readFuel(row);
  const { isClosed, isCommissioned } = STATUS_PROFILES[status];
  const closingYear = row.year('retiredYear');
  const coalFacts = fuel === 'coal' ? coal.factsByUnitId.get(readGemId(row, 'unitId')) : undefined;
  const otherIds = oilGas.idsBySiteId.get(siteId);
  return {
    idPrefix,
    siteId,
    formerIds:
      idPrefix === 'bio' && isCommissioned
        ? [computeNameBasedId(countryCode, plantName)]
        : undefined,
    plantName: repairName(plantName),
    otherNames: [...splitNames(row.text('otherNames')), ...splitNames(row.text('localNames'))],
    url: row.text('url'),
    countryCode,
    partner: readPartner(row, capacityMw),
    regionName: row.text('region'),
    lat: point.lat,
    lon: point.lon,
    isLocationApproximate: row.text('accuracy')?.toLowerCase() !== 'exact',
    name: cleanUnitName(row.text('unitName'), countryCode),
    capacityMw,
    status,
    fuel,
    technologies,
    // The start year of a unit converted to bioenergy is that of its earlier fuel.
    startYear: row.year('conversionYear') ?? row.year('startYear'),
    retiredYear: isClosed ? closingYear : null,
    // A solar farm's year is the end of its tariff or assumed life, not an announced closure.
    announcedYear: canRetire(status) && fuel !== 'solar' ? closingYear : null,
    owners: parseStakes(row.text('owners')),
    parents: parseStakes(row.text('parents')),
    ownerEntities: parseEntityStakes(row.text('ownerIds')),
    parentEntities: parseEntityStakes(row.text('parentIds')),
    wriIds: otherIds?.wriIds ?? [],
    eiaIds: otherIds?.eiaIds ?? [],
    coalType,
    heatRateBtuPerKwh: coalFacts?.heatRateBtuPerKwh,
    emissionFactor: coalFacts?.emissionFactor,
    isChp: row.text('chp')?.toLowerCase() === 'yes',
    isCaptive: row.text('captiveIndustry') !== null,
  };
}

function translateTerm<Value>(
  row: GemRow,
  fieldName: string,
  term: string,
  vocabulary: ReadonlyMap<string, Value>,
): Value {
  const value = vocabulary.get(term.toLowerCase());
  return value === undefined ? rejectTerm(row, fieldName, term) : value;
}

function rejectTerm(row: GemRow, fieldName: string, term: string): never {
  return row.fail(`unknown ${fieldName} "${term}". Add it to server/dataset/read/gemVocabulary.ts`);
}

function readFuel(row: GemRow): Pick<UnitRecord, 'fuel' | 'technologies' | 'coalType'> {
  // The cell is a list, such as "fossil gas: LNG [90%], fossil liquids: diesel".
  const firstFuel = row.text('fuel')?.split(/[,;[]/)[0].trim().toLowerCase();
  const technology = row.text('technology')?.replace(/\/ccs$/i, '') ?? 'unknown';
  const description = `${row.requiredText('type')} ${firstFuel ?? technology}`.toLowerCase();
  const [, fuel] =
    FUEL_PREFIXES.find(([prefix]) => description.startsWith(prefix)) ??
    rejectTerm(row, 'fuel', firstFuel ?? '');
  const technologies = translateTerm(row, 'technology', technology, TECHNOLOGY_LABELS);
  if (fuel !== 'coal') return { fuel, technologies };

  const coalType = firstFuel?.replace(/^coal: | with ccs$/g, '') ?? 'unknown';
  const coalLabels = translateTerm(row, 'coal type', coalType, TECHNOLOGY_LABELS);
  return { fuel, technologies: [...coalLabels, ...technologies], coalType };
}

function readPartner(row: GemRow, capacityMw: number): UnitRecord['partner'] {
  const share = capacityMwIn(row, 'secondCountryMw') / capacityMw;
  if (share > 1) row.fail("the second country's capacity is above the plant's");
  return share > 0 ? { countryCode: countryIn(row, 'secondCountry'), share } : undefined;
}

function parseEntityStakes(text: string | null): EntityStake[] | undefined {
  if (text === null) return undefined;
  return parseStakes(text).map(({ name, sharePct }) => ({ entityId: name, sharePct }));
}

/** The id that release 1.0.0 gave a bioenergy plant whose location id it lacked. */
function computeNameBasedId(countryCode: string, plantName: string): string {
  const hash = createHash('sha256').update(`${countryCode} ${plantName.toLowerCase()}`);
  return `bio-x${hash.digest('hex').slice(0, 10)}`;
}
