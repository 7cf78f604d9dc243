import { defaultFactors } from '../../../domain/model/factors';
import { retiredYearOf, type Plant, type Stake, type Unit } from '../../../domain/model/plant';
import { STATUS_PROFILES } from '../../../domain/model/status';
import { sumOf } from '../../../domain/util/sum';
import { compareNames, groupBy, maxBy, roundTo } from '../collections';
import { continentAt, countryNameOf } from '../countries';
import type { UnitRecord } from '../read/record';
import type { PlantSourceId } from '../read/sources';

/** A plant that the build is still filling in, with the rows that it was made from. */
export interface Draft {
  plant: Plant;
  records: UnitRecord[];
  /** The records that have the plant's status, and so make up its capacity. */
  counted: UnitRecord[];
  /** Ids that the plant may have had in a dataset built from other releases. */
  formerIds: string[];
}

/** Saved items hold plant ids, so these never change. */
const ID_PREFIXES: Record<PlantSourceId, string> = {
  'gem-coal': 'coal',
  'gem-oil-gas': 'oilgas',
  'gem-nuclear': 'nuclear',
  'gem-geothermal': 'geo',
  'gem-solar': 'solar',
  'gem-wind': 'wind',
  'gem-hydro': 'hydro',
  'gem-bioenergy': 'bio',
  wri: 'wri',
};

/** Groups one source's units into plants: one for each site and fuel. Row order makes no difference. */
export function assemble(sourceId: PlantSourceId, units: readonly UnitRecord[]): Draft[] {
  const idOf = (siteId: string): string => `${ID_PREFIXES[sourceId]}-${siteId}`;
  return [...groupBy(units, (unit) => unit.siteId)].flatMap(([siteId, siteUnits]) => {
    const byFuel = [...groupBy(siteUnits.sort(oldestFirst), (unit) => unit.fuel)];
    return byFuel.map(([fuel, records], position) => {
      const id = byFuel.length > 1 ? `${idOf(siteId)}-${fuel}` : idOf(siteId);
      // Before the site had a second fuel, its bare id meant the plant that was there first.
      const formerSiteIds = position === 0 ? [siteId, records[0].formerSiteId ?? siteId] : [];
      const formerIds = formerSiteIds.map(idOf).filter((formerId) => formerId !== id);
      const { status } = maxBy(records, (unit) => -STATUS_PROFILES[unit.status].precedence);
      const counted = records.filter((unit) => unit.status === status);
      return { plant: plantOf(id, sourceId, records, counted), records, counted, formerIds };
    });
  });
}

export function capacityMwOf(units: readonly Pick<Unit, 'capacityMw'>[]): number {
  return sumOf(units, (unit) => unit.capacityMw);
}

function oldestFirst(a: UnitRecord, b: UnitRecord): number {
  return (
    (a.startYear ?? Infinity) - (b.startYear ?? Infinity) ||
    compareNames(a.name ?? '', b.name ?? '') ||
    compareNames(JSON.stringify(a), JSON.stringify(b))
  );
}

function plantOf(
  id: string,
  sourceId: string,
  records: UnitRecord[],
  counted: UnitRecord[],
): Plant {
  // A farm's phases can lie far apart, and a point between them would be on none.
  const main = maxBy(counted, (unit) => unit.capacityMw);
  const capacityMw = roundTo(capacityMwOf(counted), 2);
  const partnerMw = sumOf(counted, (unit) => unit.capacityMw * (unit.partner?.share ?? 0));
  const partner = counted.find((unit) => unit.partner)?.partner;
  const units = records.map(toUnit);
  return {
    id,
    name: main.plantName,
    otherNames: otherNamesOf(main.plantName, records),
    countryCode: main.countryCode,
    countryName: countryNameOf(main.countryCode),
    continent: continentAt(main.countryCode, main),
    region: null,
    sharedWith: partner
      ? { countryCode: partner.countryCode, capacityMw: roundTo(partnerMw, 2) }
      : null,
    lat: main.lat,
    lon: main.lon,
    isLocationApproximate: false,
    capacityMw,
    operatingMw: STATUS_PROFILES[main.status].isOperating ? capacityMw : 0,
    storageMwh: null,
    fuel: main.fuel,
    technologies: listTechnologies(counted),
    status: main.status,
    commissionYear: counted[0].startYear,
    retiredYear: retiredYearOf(units),
    owners: stakesOf(counted, 'owners'),
    parents: stakesOf(counted, 'parents'),
    units,
    factors: defaultFactors(main.fuel),
    co2History: [],
    siblingIds: [],
    sourceId,
    url: main.url,
  };
}

function toUnit(record: UnitRecord): Unit {
  const { name, capacityMw, status, startYear, retiredYear, announcedYear } = record;
  const technologies = listTechnologies([record]);
  return { name, capacityMw, status, technologies, startYear, retiredYear, announcedYear };
}

function otherNamesOf(name: string, records: UnitRecord[]): string[] {
  const names = [name, ...records.flatMap((unit) => [unit.plantName, ...unit.otherNames])];
  return [...groupBy(names, (each) => each.toLowerCase()).values()]
    .slice(1)
    .map(([first]) => first);
}

/** The units' technologies, the one with the most MW first. */
function listTechnologies(units: UnitRecord[]): string[] {
  return [...groupBy(units, (unit) => unit.technology)]
    .sort(([, a], [, b]) => capacityMwOf(b) - capacityMwOf(a))
    .flatMap(([technology]) => technology ?? []);
}

/** A company's share of the plant is its share of each unit, weighted by the unit's capacity. */
function stakesOf(units: UnitRecord[], role: 'owners' | 'parents'): Stake[] {
  const plantMw = capacityMwOf(units);
  const holdings = units.flatMap((unit) =>
    unit[role].map((stake) => ({ ...stake, weight: unit.capacityMw / plantMw })),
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
