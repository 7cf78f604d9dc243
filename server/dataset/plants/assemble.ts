import { defaultFactors } from '../../../domain/model/factors';
import { getRetiredYear, type Plant, type Stake, type Unit } from '../../../domain/model/plant';
import { STATUS_PROFILES } from '../../../domain/model/status';
import { sumOf } from '../../../domain/util/sum';
import { continentAt, countryNameOf } from '../geo/countries';
import type { RegionFinder } from '../geo/regions';
import { unitsIn, type RowResult, type UnitRecord } from '../read/record';
import { groupBy, maxBy, roundTo } from '../util/collections';
import { groupUnits, type UnitGroup } from './grouping';
import { selectOtherNames } from './otherNames';
import { mergePowerhouses } from './powerhouses';
import { linkSiblings } from './siblings';

/** A plant that the build is still filling in, with the rows that it was made from. */
export interface Draft extends Omit<UnitGroup, 'id'> {
  plant: Plant;
  /** The records that have the plant's status, and so make up its capacity. */
  counted: UnitRecord[];
}

/** Groups each source's units into plants, which still have their fuel's default factors. */
export function assemblePlants(
  rowsBySourceId: ReadonlyMap<string, RowResult[]>,
  findRegion: RegionFinder,
): Draft[] {
  const drafts = [...rowsBySourceId].flatMap(([sourceId, results]) =>
    mergePowerhouses(groupUnits(unitsIn(results))).map((group) =>
      createDraft(group, sourceId, findRegion),
    ),
  );
  linkSiblings(drafts);
  return drafts;
}

export function capacityMwOf(units: readonly Pick<Unit, 'capacityMw'>[]): number {
  return sumOf(units, (unit) => unit.capacityMw);
}

function createDraft(
  { id, records, formerIds }: UnitGroup,
  sourceId: string,
  findRegion: RegionFinder,
): Draft {
  const { status } = maxBy(records, (unit) => -STATUS_PROFILES[unit.status].precedence);
  const counted = records.filter((unit) => unit.status === status);
  // A farm's phases can lie far apart, and a point between them would be on none.
  const main = maxBy(counted, (unit) => unit.capacityMw);
  const capacityMw = roundTo(capacityMwOf(counted), 2);
  const partnerMw = sumOf(counted, (unit) => unit.capacityMw * (unit.partner?.share ?? 0));
  const partner = counted.find((unit) => unit.partner)?.partner;
  const owners = computePlantStakes(counted, 'owners');
  const units = records.map((record) => toUnit(record, owners));
  const plant: Plant = {
    id,
    name: main.plantName,
    otherNames: selectOtherNames(main.plantName, records),
    countryCode: main.countryCode,
    countryName: countryNameOf(main.countryCode),
    continent: continentAt(main.countryCode, main),
    region: findRegion(main),
    sharedWith: partner
      ? { countryCode: partner.countryCode, capacityMw: roundTo(partnerMw, 2) }
      : null,
    lat: main.lat,
    lon: main.lon,
    isLocationApproximate: main.isLocationApproximate,
    capacityMw,
    operatingMw: STATUS_PROFILES[main.status].isOperating ? capacityMw : 0,
    storageMwh: sumStorageMwh(counted),
    fuel: main.fuel,
    technologies: listTechnologies(counted),
    status: main.status,
    commissionYear: counted[0].startYear,
    retiredYear: getRetiredYear(units),
    owners,
    parents: computePlantStakes(counted, 'parents'),
    units,
    factors: defaultFactors(main.fuel),
    co2History: [],
    siblingIds: [],
    sourceId,
    url: main.url,
  };
  return { plant, records, counted, formerIds };
}

function toUnit(record: UnitRecord, plantOwners: readonly Stake[]): Unit {
  const { name, capacityMw, status, technologies, startYear, retiredYear, announcedYear } = record;
  const unit = { name, capacityMw, status, technologies, startYear, retiredYear, announcedYear };
  return hasSameStakes(record.owners, plantOwners) ? unit : { ...unit, owners: record.owners };
}

function hasSameStakes(unitStakes: readonly Stake[], plantStakes: readonly Stake[]): boolean {
  return (
    unitStakes.length === plantStakes.length &&
    plantStakes.every(({ name, sharePct }) =>
      unitStakes.some((stake) => stake.name === name && stake.sharePct === sharePct),
    )
  );
}

/** Null unless every unit has a figure, since a partial sum would understate the duration. */
function sumStorageMwh(units: UnitRecord[]): number | null {
  if (units.some((unit) => unit.storageMwh === undefined)) return null;
  return roundTo(
    sumOf(units, (unit) => unit.storageMwh ?? 0),
    2,
  );
}

/** The units' technologies, the one with the most MW first. */
function listTechnologies(units: UnitRecord[]): string[] {
  return [...new Set(units.flatMap((unit) => unit.technologies))].sort(
    (a, b) => sumTechnologyMw(units, b) - sumTechnologyMw(units, a),
  );
}

function sumTechnologyMw(units: UnitRecord[], technology: string): number {
  return capacityMwOf(units.filter((unit) => unit.technologies.includes(technology)));
}

/** A company's share of the plant is its share of each unit, weighted by the unit's capacity. */
function computePlantStakes(units: UnitRecord[], role: 'owners' | 'parents'): Stake[] {
  const plantMw = capacityMwOf(units);
  const holdings = units.flatMap((unit) =>
    unit[role].map(({ name, sharePct }) => ({ name, sharePct, weight: unit.capacityMw / plantMw })),
  );
  return [...groupBy(holdings, (holding) => holding.name)]
    .map(([name, held]) => {
      const sharePct = roundTo(
        sumOf(held, (part) => (part.sharePct ?? 0) * part.weight),
        1,
      );
      const isKnown = held.every((part) => part.sharePct !== null) && sharePct <= 100;
      return { name, sharePct: isKnown ? sharePct : null };
    })
    .filter(({ sharePct }) => sharePct !== 0)
    .sort((a, b) => (b.sharePct ?? 0) - (a.sharePct ?? 0));
}
