import type { Company } from '../model/company';
import { CONTINENTS } from '../model/continents';
import type { Provenance } from '../model/factors';
import { FUELS } from '../model/fuels';
import type { Plant, Region, Stake, Unit } from '../model/plant';
import { STATUSES } from '../model/status';
import { encodeCo2History } from './co2History';
import { toColumns, toDifferences } from './columns';
import { encodeCompanyLinks } from './companyLinks';
import type { DatasetContent } from './content';
import { Dictionary } from './Dictionary';
import {
  DATASET_FORMAT,
  NO_REGION,
  NO_YEAR,
  STEPS_PER_DEGREE,
  type DatasetFile,
  type FactorsRow,
  type KindRow,
  type PlantExtras,
} from './format';
import { impliedUnit, impliedUrl } from './implied';
import { mapOrderKey } from './mapOrder';
import { joinCells, packText } from './textColumn';

type Ownership = [owners: Stake[], parents: Stake[]];

/** Packs plants into the file's columns. The order of `content.plants` makes no difference. */
export function encodeDataset(content: DatasetContent): Omit<DatasetFile, 'version'> {
  const { plants: unordered, companies, ...header } = content;
  const plants = inMapOrder(unordered);
  const countryOf = positionIn(header.countries.map(({ code }) => code));
  const sourceOf = positionIn(header.sources.map(({ id }) => id));
  const urlPrefixes = header.sources.map(({ id }) => urlPrefixOf(plants, id));
  const kinds = new Dictionary<KindRow>();
  const factors = new Dictionary<FactorsRow>();
  const provenances = new Dictionary<Provenance>();
  const regions = new Dictionary<Region>();
  const technologySets = new Dictionary<string[]>();
  const ownerships = new Dictionary<Ownership>();

  const columns = toColumns(plants, {
    capacityMw: (plant) => plant.capacityMw,
    commissionYear: (plant) => plant.commissionYear ?? NO_YEAR,
    kind: (plant) =>
      kinds.add({
        fuel: FUELS.indexOf(plant.fuel),
        status: STATUSES.indexOf(plant.status),
        country: countryOf(plant.countryCode),
        secondCountry: countryOf((plant.sharedWith ?? plant).countryCode),
        continent: CONTINENTS.indexOf(plant.continent),
        source: sourceOf(plant.sourceId),
      }),
    ownership: (plant) => ownerships.add([plant.owners, plant.parents]),
    factors: ({ factors: { capacityFactor, emissionFactor, ...provenance } }) =>
      factors.add({ capacityFactor, emissionFactor, provenance: provenances.add(provenance) }),
    region: ({ region }) => (region ? regions.add(region) : NO_REGION),
    technologySet: (plant) => technologySets.add(plant.technologies),
    isLocationApproximate: (plant) => Number(plant.isLocationApproximate),
  });

  return {
    format: DATASET_FORMAT,
    ...header,
    enumerations: { fuel: [...FUELS], status: [...STATUSES] },
    plants: {
      latSteps: toDifferences(plants.map((plant) => toSteps(plant.lat))),
      lonSteps: toDifferences(plants.map((plant) => toSteps(plant.lon))),
      ...columns,
    },
    kinds: toColumns(kinds.values, {
      fuel: (kind) => kind.fuel,
      status: (kind) => kind.status,
      country: (kind) => kind.country,
      secondCountry: (kind) => kind.secondCountry,
      continent: (kind) => kind.continent,
      source: (kind) => kind.source,
    }),
    ids: packText(plants.map((plant) => plant.id)),
    names: packText(plants.map((plant) => plant.name)),
    otherNames: packText(plants.map((plant) => joinCells(plant.otherNames))),
    extras: packText(
      plants.map((plant) => encodeExtras(plant, urlPrefixes[sourceOf(plant.sourceId)])),
    ),
    urlPrefixes,
    borderShares: plants.flatMap(({ sharedWith: side }, row) =>
      side ? [{ row, country: countryOf(side.countryCode), capacityMw: side.capacityMw }] : [],
    ),
    factors: toColumns(factors.values, {
      capacityFactor: (entry) => entry.capacityFactor,
      emissionFactor: (entry) => entry.emissionFactor,
      provenance: (entry) => entry.provenance,
    }),
    provenances: provenances.values,
    regions: regions.values,
    ...encodeUnits(plants, technologySets),
    technologySets: technologySets.values,
    unitOwnerships: encodeUnitOwnerships(plants, ownerships),
    ...encodeStakes(ownerships.values, companies),
  };
}

function toSteps(degrees: number): number {
  return Math.round(degrees * STEPS_PER_DEGREE);
}

function inMapOrder(plants: readonly Plant[]): Plant[] {
  return plants
    .map((plant) => ({ plant, key: mapOrderKey(toSteps(plant.lat), toSteps(plant.lon)) }))
    .sort((a, b) => a.key - b.key || (a.plant.id < b.plant.id ? -1 : 1))
    .map(({ plant }) => plant);
}

function encodeUnits(
  plants: readonly Plant[],
  technologySets: Dictionary<string[]>,
): Pick<DatasetFile, 'units' | 'unitNames'> {
  const units = plants.flatMap((plant, row) =>
    hasOnlyImpliedUnit(plant) ? [] : plant.units.map((unit) => ({ row, ...unit })),
  );
  return {
    units: toColumns(units, {
      row: (unit) => unit.row,
      capacityMw: (unit) => unit.capacityMw,
      status: (unit) => STATUSES.indexOf(unit.status),
      technologySet: (unit) => technologySets.add(unit.technologies),
      startYear: (unit) => unit.startYear ?? NO_YEAR,
      retiredYear: (unit) => unit.retiredYear ?? NO_YEAR,
      announcedYear: (unit) => unit.announcedYear ?? NO_YEAR,
    }),
    unitNames: packText(units.map((unit) => unit.name ?? '')),
  };
}

function hasOnlyImpliedUnit(plant: Plant): boolean {
  if (plant.units.length > 1) return false;
  const [unit] = plant.units;
  const implied = impliedUnit(plant);
  return (Object.keys(implied) as (keyof Unit)[]).every(
    (field) =>
      unit[field] === implied[field] ||
      JSON.stringify(unit[field]) === JSON.stringify(implied[field]),
  );
}

function encodeUnitOwnerships(
  plants: readonly Plant[],
  ownerships: Dictionary<Ownership>,
): DatasetFile['unitOwnerships'] {
  const units = plants.flatMap((plant, row) =>
    plant.units.flatMap(({ owners }, unitOffset) => (owners ? { row, unitOffset, owners } : [])),
  );
  return toColumns(units, {
    row: (unit) => unit.row,
    unitOffset: (unit) => unit.unitOffset,
    ownership: (unit) => ownerships.add([unit.owners, []]),
  });
}

function encodeStakes(
  ownerships: Ownership[],
  companies: readonly Company[] | undefined,
): Pick<DatasetFile, 'stakes' | 'companies' | 'companyLinks' | 'companyAliases'> {
  const names = new Dictionary<string>();
  const stakes = ownerships.flatMap(([owners, parents], ownership) => [
    ...owners.map((stake) => ({ ownership, isParent: 0 as const, ...stake })),
    ...parents.map((stake) => ({ ownership, isParent: 1 as const, ...stake })),
  ]);
  return {
    stakes: toColumns(stakes, {
      ownership: (stake) => stake.ownership,
      company: (stake) => names.add(stake.name),
      isParent: (stake) => stake.isParent,
      sharePct: (stake) => stake.sharePct,
    }),
    ...(companies && encodeCompanyLinks(companies, names)),
    companies: packText(names.values),
  };
}

function urlPrefixOf(plants: readonly Plant[], sourceId: string): string | null {
  const url = plants.find((plant) => plant.sourceId === sourceId && plant.url !== null)?.url;
  return url ? url.slice(0, url.indexOf('/', 'https://'.length) + 1) : null;
}

function encodeExtras(plant: Plant, urlPrefix: string | null): string {
  const extras: PlantExtras = {};
  if (plant.storageMwh !== null) extras.storageMwh = plant.storageMwh;
  if (plant.co2History.length > 0) extras.co2History = encodeCo2History(plant.co2History);
  if (plant.siblingIds.length > 0) extras.siblingIds = plant.siblingIds;
  if (plant.url !== impliedUrl(urlPrefix, plant.name)) extras.url = plant.url;
  return Object.keys(extras).length > 0 ? JSON.stringify(extras) : '';
}

function positionIn(keys: readonly string[]): (key: string) => number {
  const positions = new Map(keys.map((key, position) => [key, position]));
  return (key) => {
    const position = positions.get(key);
    if (position === undefined) throw new Error(`A plant refers to "${key}", which is not listed`);
    return position;
  };
}
