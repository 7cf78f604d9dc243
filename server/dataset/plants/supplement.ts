import type { Fuel } from '../../../domain/model/fuels';
import { STATUS_PROFILES } from '../../../domain/model/status';
import { createNearbyFinder, distanceKm } from '../geo/geography';
import type { RowResult, UnitRecord } from '../read/record';
import { groupBy } from '../util/collections';
import { isSameName } from './nameMatch';

// WRI overlaps the other lists almost entirely and is older, so it adds only what they lack.

/** WRI's plants count below this size. */
const UNTRACKED_BELOW_MW: Record<Fuel, number> = {
  hydro: 30,
  pumped_storage: 30,
  wind: 10,
  oil: 20,
  gas: 20,
  waste: 20,
  biomass: 20,
  other: 20,
  cogeneration: 200,
  petcoke: 200,
  storage: Infinity,
  wave_tidal: Infinity,
  // Small coal plants have been closing fast, and one stale row would undo a country's phase-out.
  coal: 0,
  solar: 0,
  nuclear: 0,
  geothermal: 0,
};

/** The sources often disagree about what a plant burns, and plants are converted. */
const RELATED_FUELS: Fuel[][] = [
  ['coal', 'petcoke', 'oil', 'gas', 'cogeneration', 'other', 'waste', 'biomass'],
  ['hydro', 'pumped_storage', 'wave_tidal'],
];

const SAME_SITE_KM = 3;
const SAME_NAME_KM = 30;
const CAPACITY_TOLERANCE = 0.05;
const WORTH_A_LOOK_MW = 300;

export interface Supplement {
  results: RowResult[];
  /** Large plants that are left out although GEM seems not to have them. */
  unmatched: UnitRecord[];
}

/**
 * Drops the WRI rows that `listed` covers. Where a dropped row is surely the plant of a listed
 * unit, its id is added to that unit's `formerIds`.
 */
export function selectWriRows(
  listed: readonly UnitRecord[],
  wri: readonly RowResult[],
): Supplement {
  // A proposal cannot be the plant that WRI found operating.
  const findOverlaps = createOverlapFinder(
    listed.filter(({ status }) => STATUS_PROFILES[status].isCommissioned),
  );
  const unmatched: UnitRecord[] = [];
  const results = wri.map((plant) => {
    if ('reason' in plant || plant.isUntracked) return plant;
    if (plant.capacityMw >= UNTRACKED_BELOW_MW[plant.fuel]) {
      if (plant.capacityMw > WORTH_A_LOOK_MW && findOverlaps(plant).length === 0) {
        unmatched.push(plant);
      }
      return { reason: 'GEM tracks this fuel and size' };
    }
    const overlaps = findOverlaps(plant);
    if (overlaps.length === 0) return plant;
    const successor = findSamePlant(plant, overlaps);
    if (successor) successor.formerIds = [...(successor.formerIds ?? []), `wri-${plant.siteId}`];
    return { reason: 'a newer list has the plant' };
  });
  return { results, unmatched };
}

function familyOf(fuel: Fuel): Fuel {
  return RELATED_FUELS.find((family) => family.includes(fuel))?.[0] ?? fuel;
}

/** Finds the units of a related fuel that have a plant's id, or else its position or name. */
function createOverlapFinder(listed: readonly UnitRecord[]): (plant: UnitRecord) => UnitRecord[] {
  const families = new Map(
    [...groupBy(listed, (unit) => familyOf(unit.fuel))].map(([family, units]) => [
      family,
      {
        unitsById: groupBy(
          units.flatMap((unit) => unit.wriIds.map((id) => ({ id, unit }))),
          ({ id }) => id,
        ),
        findNearby: createNearbyFinder(units),
      },
    ]),
  );
  return (plant) => {
    const family = families.get(familyOf(plant.fuel));
    if (!family) return [];
    return (
      family.unitsById.get(plant.siteId)?.map(({ unit }) => unit) ??
      family
        .findNearby(plant, SAME_NAME_KM)
        .filter(
          (unit) =>
            distanceKm(unit, plant) <= SAME_SITE_KM || isSameName(unit.plantName, plant.plantName),
        )
    );
  };
}

/** A neighbour is not enough: the first kind of evidence that selects a single site decides. */
function findSamePlant(plant: UnitRecord, overlaps: UnitRecord[]): UnitRecord | undefined {
  const onSite = overlaps.filter((unit) => distanceKm(unit, plant) <= SAME_SITE_KM);
  const hasSameName = (unit: UnitRecord): boolean => isSameName(unit.plantName, plant.plantName);
  const hasSameCapacity = (unit: UnitRecord): boolean =>
    Math.abs(unit.capacityMw - plant.capacityMw) <= CAPACITY_TOLERANCE * plant.capacityMw;
  return [
    overlaps.filter((unit) => unit.wriIds.includes(plant.siteId)),
    overlaps.filter(hasSameName).filter(hasSameCapacity),
    onSite.filter(hasSameName),
    onSite.filter(hasSameCapacity),
  ].find((units) => new Set(units.map(({ siteId, fuel }) => `${siteId} ${fuel}`)).size === 1)?.[0];
}
