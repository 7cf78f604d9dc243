import { STATUS_PROFILES } from '../../../domain/model/status';
import { distanceKm } from '../geo/geography';
import type { UnitRecord } from '../read/record';
import { compareNames, groupBy, maxBy } from '../util/collections';

/** The units of one plant. */
export interface UnitGroup {
  id: string;
  /** Oldest first, with unbuilt units last. */
  records: UnitRecord[];
  /** Ids that the plant may have had in a dataset built from other releases. */
  formerIds: string[];
}

const NAMESAKE_DISTANCE_KM = 50;

/** Groups units by site and fuel. Row order makes no difference. */
export function groupUnits(units: readonly UnitRecord[]): UnitGroup[] {
  return [...groupBy(units, ({ idPrefix, siteId }) => `${idPrefix}-${siteId}`)].flatMap(
    ([siteKey, siteUnits]) => {
      siteUnits.sort(compareUnitAges);
      const namesakes = findNamesakes(siteUnits);
      return [
        ...groupByFuel(
          siteKey,
          siteUnits.filter((unit) => !namesakes.includes(unit)),
        ),
        ...groupByFuel(
          `${siteKey}b`,
          namesakes.map((unit) => ({ ...unit, formerIds: [] })),
        ),
      ];
    },
  );
}

export function compareUnitAges(a: UnitRecord, b: UnitRecord): number {
  return (
    Number(STATUS_PROFILES[b.status].isCommissioned) -
      Number(STATUS_PROFILES[a.status].isCommissioned) ||
    (a.startYear ?? Infinity) - (b.startYear ?? Infinity) ||
    compareNames(a.name ?? '', b.name ?? '') ||
    compareNames(JSON.stringify(a), JSON.stringify(b))
  );
}

/**
 * GEM's bioenergy tracker gives some unrelated mills of one name the same location id. Returns the
 * units that are far from the site's largest. In other trackers such units are phases of one project.
 */
function findNamesakes(siteUnits: UnitRecord[]): UnitRecord[] {
  if (siteUnits[0].idPrefix !== 'bio') return [];
  const largest = maxBy(siteUnits, (unit) => unit.capacityMw);
  return siteUnits.filter((unit) => distanceKm(unit, largest) > NAMESAKE_DISTANCE_KM);
}

function groupByFuel(siteKey: string, siteUnits: UnitRecord[]): UnitGroup[] {
  const byFuel = [...groupBy(siteUnits, (unit) => unit.fuel)];
  // Before the site had a second fuel, its ids meant the plant that was there first.
  const assignedIds = new Set<string>();
  return byFuel.map(([fuel, records]) => {
    const id = byFuel.length > 1 ? `${siteKey}-${fuel}` : siteKey;
    const candidates = new Set([siteKey, ...records.flatMap((unit) => unit.formerIds ?? [])]);
    const formerIds = [...candidates].filter((other) => other !== id && !assignedIds.has(other));
    formerIds.forEach((formerId) => assignedIds.add(formerId));
    return { id, records, formerIds };
  });
}
