import { burnsFuel } from '../../../domain/model/fuels';
import { sumOf } from '../../../domain/util/sum';
import { distanceKm } from '../geo/geography';
import type { Draft } from '../plants/assemble';
import type { Facility, Registry, RegistryData } from '../registries/registry';
import { indexCandidates, type Candidate, type CandidateIndex } from './candidates';
import { computeRatio, SAME_CAPACITY_RATIO, SAME_SITE_KM } from './evidence';
import { LABELLED_LINKS } from './labelledLinks';
import {
  isEligible,
  listSitePlants,
  matchByEvidence,
  type Match,
  type MatchContext,
} from './match';
import { sumServiceMw } from './serviceCapacity';

/** The distance within which one facility can span several sites. */
const COMPLEX_KM: Record<Registry['basis'], number> = { reported: SAME_SITE_KM, modelled: 5 };
/** A neighbour with less than this fraction of a facility's capacity does not explain a gap. */
const MIN_NEIGHBOUR_FRACTION = 0.05;

/** Facilities of one registry and the plants that they cover. Neither is in another of its links. */
export interface Link {
  registry: Registry;
  facilities: Facility[];
  drafts: Candidate[];
}

export function linkRegistries(
  drafts: readonly Draft[],
  registries: readonly RegistryData[],
): Link[] {
  const index = indexCandidates(
    drafts,
    registries.flatMap(({ facilities }) => facilities),
  );
  return registries.flatMap((data) => linkRegistry(data, index));
}

export function getLatestYear({ facilities }: Link): number {
  return Math.max(...facilities.flatMap(({ figures }) => figures.map(({ year }) => year)));
}

/** 0 where the registry states no capacity. */
export function sumStatedMw({ facilities }: Link): number {
  return sumOf(facilities, ({ capacityMw }) => capacityMw ?? 0);
}

function linkRegistry({ registry, facilities }: RegistryData, index: CandidateIndex): Link[] {
  const matchers = [
    (unmatched: Facility[]) => matchByLabel(unmatched, registry, index),
    matchByEiaId,
    matchByEvidence,
    matchByIdenticalName,
  ];
  const matches: Match[] = [];
  for (const findMatches of matchers) {
    const matched = new Set(matches.map(({ facility }) => facility));
    const reservedPlants = new Set(matches.flatMap(({ site }) => site));
    const unmatched = facilities.filter((facility) => !matched.has(facility));
    matches.push(...findMatches(unmatched, { index, basis: registry.basis, reservedPlants }));
  }

  const links = mergeMatches(matches, registry);
  const linkedPlants = new Set(links.flatMap(({ drafts }) => drafts));
  for (const link of links) addNeighbours(link, index, linkedPlants);
  return links;
}

function matchByLabel(facilities: Facility[], { id }: Registry, index: CandidateIndex): Match[] {
  return facilities.flatMap((facility) => {
    const label = LABELLED_LINKS[id].find(([facilityIds]) => facilityIds.includes(facility.id));
    if (!label) return [];
    const [, plantIds] = label;
    return { facility, site: plantIds.flatMap((plantId) => index.findById(plantId) ?? []) };
  });
}

function matchByEiaId(facilities: Facility[], context: MatchContext): Match[] {
  return facilities.flatMap((facility) => {
    if (facility.eiaId === undefined) return [];
    const site = context.index
      .findByEiaId(facility.eiaId)
      // The CO₂ of a nuclear or solar site is that of its combustion units.
      .filter((candidate) => burnsFuel(candidate.plant.fuel) || isEligible(facility, candidate))
      .flatMap((candidate) => listSitePlants(facility, candidate, context));
    return site.length > 0 ? { facility, site } : [];
  });
}

/** For a facility whose best site went to a better match, as happens between neighbours. */
function matchByIdenticalName(facilities: Facility[], context: MatchContext): Match[] {
  const withCapacity = facilities.filter(({ capacityMw }) => capacityMw !== undefined);
  return matchByEvidence(withCapacity, context).filter(
    ({ facility, site }) => facility.name === site[0].plant.name,
  );
}

/** Merges the matches that share a plant, so that their figures are summed and then split once. */
function mergeMatches(matches: readonly Match[], registry: Registry): Link[] {
  const linkByPlant = new Map<Candidate, Link>();
  for (const { facility, site } of matches) {
    const overlapping = [...new Set(site.flatMap((draft) => linkByPlant.get(draft) ?? []))];
    const link = {
      registry,
      facilities: [...overlapping.flatMap(({ facilities }) => facilities), facility],
      drafts: [...new Set([...overlapping.flatMap(({ drafts }) => drafts), ...site])],
    };
    for (const draft of link.drafts) linkByPlant.set(draft, link);
  }
  return [...new Set(linkByPlant.values())];
}

/** Where a facility states more MW than its site has, adds the unlinked neighbours that fill the gap. */
function addNeighbours(link: Link, index: CandidateIndex, linkedPlants: Set<Candidate>): void {
  const [facility] = link.facilities;
  const { position } = facility;
  const { basis } = link.registry;
  if (!position || !burnsFuel(link.drafts[0].plant.fuel)) return;

  const statedMw = sumStatedMw(link);
  const sumMw = (drafts: Draft[]): number => sumServiceMw(drafts, getLatestYear(link), basis);
  const hasGap = (): boolean => statedMw > SAME_CAPACITY_RATIO * sumMw(link.drafts);
  if (!hasGap()) return;

  const neighbours = index
    .findNearby(position, COMPLEX_KM[basis])
    .filter((candidate) => !linkedPlants.has(candidate) && isEligible(facility, candidate))
    .filter((candidate) => sumMw([candidate]) >= MIN_NEIGHBOUR_FRACTION * statedMw)
    .sort((a, b) => distanceKm(a, position) - distanceKm(b, position));
  for (const neighbour of neighbours) {
    const extended = [...link.drafts, neighbour];
    const isCloser =
      computeRatio(statedMw, sumMw(extended)) < computeRatio(statedMw, sumMw(link.drafts));
    if (!isCloser || sumMw(extended) > SAME_CAPACITY_RATIO * statedMw) continue;
    link.drafts = extended;
    linkedPlants.add(neighbour);
  }
}
