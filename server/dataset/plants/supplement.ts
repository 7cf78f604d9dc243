import type { Fuel } from '../../../domain/model/fuels';
import { fold } from '../../../domain/util/fold';
import { groupBy } from '../collections';
import type { RowResult, UnitRecord } from '../read/record';
import { distanceKm, createNearbyFinder } from './geography';

// WRI overlaps GEM almost entirely and is older, so it adds only what GEM does not track.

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
const WORTH_A_LOOK_MW = 300;

const GENERIC_WORDS = new Set(
  `power plant station project energy center centre facility generating generation hydro
   hydroelectric hydropower dam wind farm park llc inc the de la le del da do`.split(/\s+/),
);

export interface Supplement {
  results: RowResult[];
  /** Large plants that are left out although GEM seems not to have them. */
  unmatched: UnitRecord[];
}

export function supplement(gem: readonly UnitRecord[], wri: readonly RowResult[]): Supplement {
  const isInGem = gemMatcher(gem);
  const unmatched: UnitRecord[] = [];
  const results = wri.map((plant) => {
    if ('reason' in plant || plant.isUntracked) return plant;
    if (plant.capacityMw < UNTRACKED_BELOW_MW[plant.fuel]) {
      return isInGem(plant) ? { reason: 'GEM has the plant' } : plant;
    }
    if (plant.capacityMw > WORTH_A_LOOK_MW && !isInGem(plant)) unmatched.push(plant);
    return { reason: 'GEM tracks this fuel and size' };
  });
  return { results, unmatched };
}

function familyOf(fuel: Fuel): Fuel {
  return RELATED_FUELS.find((family) => family.includes(fuel))?.[0] ?? fuel;
}

function gemMatcher(gem: readonly UnitRecord[]): (plant: UnitRecord) => boolean {
  const families = new Map(
    [...groupBy(gem, (unit) => familyOf(unit.fuel))].map(([family, units]) => [
      family,
      { ids: new Set(units.flatMap((unit) => unit.wriIds)), near: createNearbyFinder(units) },
    ]),
  );
  return (plant) => {
    const family = families.get(familyOf(plant.fuel));
    if (!family) return false;
    if (family.ids.has(plant.siteId)) return true;
    return family
      .near(plant, SAME_NAME_KM)
      .some(
        (unit) =>
          distanceKm(unit, plant) <= SAME_SITE_KM || isSameName(unit.plantName, plant.plantName),
      );
  };
}

/** Whether the telling words of one name are all in the other. */
function isSameName(a: string, b: string): boolean {
  const [shorter, longer] = [wordsOf(a), wordsOf(b)].sort((x, y) => x.length - y.length);
  return shorter.length > 0 && shorter.every((word) => longer.includes(word));
}

function wordsOf(name: string): string[] {
  return fold(name)
    .split(' ')
    .filter((word) => word !== '' && !GENERIC_WORDS.has(word));
}
