import { burnsFuel, type Fuel } from '../../../domain/model/fuels';
import { STATUS_PROFILES } from '../../../domain/model/status';
import type { Point } from '../geo/countries';
import { createNearbyFinder } from '../geo/geography';
import type { Draft } from '../plants/assemble';
import type { Facility } from '../registries/registry';
import { groupBy } from '../util/collections';
import { listNameWords } from './facilityNames';

/** A built plant that a facility may belong to. */
export interface Candidate extends Draft, Point {
  /** The distinctive words of each of its names. */
  nameWords: string[][];
}

export interface CandidateIndex {
  findById(plantId: string): Candidate | undefined;
  findByEiaId(eiaId: number): Candidate[];
  findByWord(countryCode: string, word: string): Candidate[];
  findNearby(point: Point, withinKm: number): Candidate[];
}

/** Sources disagree on which of the fuels in one of these groups a plant burns. */
const RELATED_FUELS: Fuel[][] = [
  ['gas', 'oil', 'other', 'cogeneration'],
  ['coal', 'petcoke'],
  ['waste', 'biomass'],
];

export function matchesFuel({ fuels }: Facility, fuel: Fuel): boolean {
  if (!fuels) return burnsFuel(fuel);
  const relatedFuels = RELATED_FUELS.find((group) => group.includes(fuel)) ?? [fuel];
  return fuels.some((stated) => relatedFuels.includes(stated));
}

/** Indexes combustion plants, and other plants where `facilities` have their country and fuel. */
export function indexCandidates(
  drafts: readonly Draft[],
  facilities: readonly Facility[],
): CandidateIndex {
  const coveredFleets = new Set(
    facilities.flatMap(({ countryCode, fuels = [] }) => fuels.map((fuel) => countryCode + fuel)),
  );
  const candidates = drafts
    .filter(
      ({ plant }) => burnsFuel(plant.fuel) || coveredFleets.has(plant.countryCode + plant.fuel),
    )
    .filter(({ records }) => records.some(({ status }) => STATUS_PROFILES[status].isCommissioned))
    .map(({ plant, records, counted, formerIds }) => {
      const nameWords = [plant.name, ...plant.otherNames].map(listNameWords);
      return { plant, records, counted, formerIds, lat: plant.lat, lon: plant.lon, nameWords };
    });

  function createLookup<Key>(listKeys: (candidate: Candidate) => Key[]): (key: Key) => Candidate[] {
    const entries = candidates.flatMap((candidate) =>
      [...new Set(listKeys(candidate))].map((key) => ({ key, candidate })),
    );
    const entriesByKey = groupBy(entries, ({ key }) => key);
    return (key) => entriesByKey.get(key)?.map(({ candidate }) => candidate) ?? [];
  }

  const byId = new Map(candidates.map((candidate) => [candidate.plant.id, candidate]));
  const findByWordKey = createLookup(({ plant, nameWords }) =>
    nameWords.flat().map((word) => plant.countryCode + word),
  );
  return {
    findById: (plantId) => byId.get(plantId),
    findByEiaId: createLookup(({ records }) => records.flatMap(({ eiaIds }) => eiaIds)),
    findByWord: (countryCode, word) => findByWordKey(countryCode + word),
    findNearby: createNearbyFinder(candidates),
  };
}
