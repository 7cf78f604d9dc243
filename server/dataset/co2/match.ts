import { sumOf } from '../../../domain/util/sum';
import { createNearbyFinder } from '../geo/geography';
import type { Facility, Registry } from '../registries/registry';
import { groupBy, maxBy } from '../util/collections';
import { matchesFuel, type Candidate, type CandidateIndex } from './candidates';
import {
  assessEvidence,
  computeRatio,
  FULL,
  isContradicted,
  PARTIAL,
  SAME_SITE_KM,
  sumEvidence,
  type Evidence,
} from './evidence';
import { listNameWords, stripDesignators } from './facilityNames';
import { sumServiceMw } from './serviceCapacity';

/** Two kinds of evidence in full, or one in full and the other two in part. */
const REQUIRED_EVIDENCE = 2 * FULL;

/** An unlinked neighbour with this fraction of a site's tonnes may be the true or missing entry. */
const RIVAL_FRACTION = 0.25;

/** A facility and the plants that it covers. */
export interface Match {
  facility: Facility;
  site: Candidate[];
}

interface AssessedMatch extends Match {
  evidence: Evidence;
}

export interface MatchContext {
  index: CandidateIndex;
  basis: Registry['basis'];
  /** Plants that an id or the labelled table has already linked in this registry. */
  reservedPlants: ReadonlySet<Candidate>;
}

/** Whether `candidate` has a fuel of `facility`, and ran in one of its years. */
export function isEligible(facility: Facility, candidate: Candidate): boolean {
  return (
    matchesFuel(facility, candidate.plant.fuel) &&
    facility.figures.some(({ year }) => sumServiceMw([candidate], year, 'reported') > 0)
  );
}

/** `candidate`, then the other plants of its site that `facility` can cover. */
export function listSitePlants(
  facility: Facility,
  candidate: Candidate,
  { index, reservedPlants }: MatchContext,
): Candidate[] {
  const siblings = candidate.plant.siblingIds.flatMap((id) => index.findById(id) ?? []);
  return [
    candidate,
    ...siblings.filter((other) => !reservedPlants.has(other) && isEligible(facility, other)),
  ];
}

export function matchByEvidence(facilities: readonly Facility[], context: MatchContext): Match[] {
  const matches = facilities.flatMap((facility) => findBestMatch(facility, context) ?? []);
  const bySite = groupBy(matches, ({ site }) => site.map(({ plant }) => plant.id).sort()[0]);
  const groups = [...bySite.values()].map((rivals) => selectSiteMatches(rivals, context.basis));

  const linked = new Set(groups.flat().map(({ facility }) => facility));
  const findUnlinked = createNearbyFinder(
    facilities
      .filter((facility) => !linked.has(facility) && facility.isPowerSector && !facility.capacityMw)
      .flatMap((facility) => (facility.position ? { ...facility.position, facility } : [])),
  );
  const isAmbiguous = (group: AssessedMatch[]): boolean => {
    const [{ evidence, site }] = group;
    if (evidence.name === FULL && evidence.size === FULL) return false;
    const siteT = sumOf(group, ({ facility }) => getLatestCo2T(facility));
    return findUnlinked(site[0], SAME_SITE_KM).some(
      ({ facility }) => getLatestCo2T(facility) > RIVAL_FRACTION * siteT,
    );
  };
  return groups.filter((group) => !isAmbiguous(group)).flat();
}

export function getLatestCo2T({ figures }: Facility): number {
  return figures.at(-1)?.co2T ?? 0;
}

function computeRank({ evidence }: AssessedMatch): number {
  return sumEvidence(evidence) + evidence.similarity;
}

function findBestMatch(facility: Facility, context: MatchContext): AssessedMatch | null {
  const { index, basis, reservedPlants } = context;
  const { position, countryCode, capacityMw } = facility;
  const facilityWords = listNameWords(facility.name);
  const assessCandidates = (candidates: Candidate[]): AssessedMatch[] =>
    [...new Set(candidates)]
      .filter((candidate) => !capacityMw || !reservedPlants.has(candidate))
      .filter(
        (candidate) => isEligible(facility, candidate) && !isContradicted(facility, candidate),
      )
      .map((candidate) => listSitePlants(facility, candidate, context))
      .map((site) => ({
        facility,
        site,
        evidence: assessEvidence({ facility, facilityWords, basis, site }),
      }))
      .filter(({ evidence }) => sumEvidence(evidence) >= REQUIRED_EVIDENCE);

  const matches = assessCandidates(position ? index.findNearby(position, SAME_SITE_KM) : []);
  // No plant further away can have more evidence than this.
  if (!matches.some(({ evidence }) => sumEvidence(evidence) >= REQUIRED_EVIDENCE + PARTIAL)) {
    const namesakes = facilityWords.flatMap((word) => index.findByWord(countryCode, word));
    matches.push(...assessCandidates(namesakes));
  }
  if (matches.length === 0) return null;

  // Without a capacity to check, reserved plants are ranked too, so that a boiler on their site
  // does not go to a neighbour.
  const best = maxBy(matches, computeRank);
  const site = best.site.filter((candidate) => !reservedPlants.has(candidate));
  return site.length > 0 ? { ...best, site } : null;
}

/** The best of the matches of one site, then those that are further parts of that site. */
function selectSiteMatches(rivals: AssessedMatch[], basis: Registry['basis']): AssessedMatch[] {
  const [main, ...others] = rivals.sort((a, b) => computeRank(b) - computeRank(a));
  const selected = [main];
  for (const match of others) {
    const isPart = match.facility.capacityMw
      ? fillsCapacityGap(match, selected, basis)
      : isNamedAsPart(match, main);
    if (isPart) selected.push(match);
  }
  return selected;
}

function fillsCapacityGap(match: Match, selected: Match[], basis: Registry['basis']): boolean {
  const year = Math.max(...match.facility.figures.map((figure) => figure.year));
  const siteMw = sumServiceMw(match.site, year, basis);
  const computeMismatch = (matches: Match[]): number =>
    computeRatio(
      sumOf(matches, ({ facility }) => facility.capacityMw ?? 0),
      siteMw,
    );
  return computeMismatch([...selected, match]) < computeMismatch(selected);
}

/** Position and size are not enough for a second facility, since towns have many boilers. */
function isNamedAsPart({ facility, evidence }: AssessedMatch, main: Match): boolean {
  if (evidence.position === FULL && evidence.name > 0) return true;
  return stripDesignators(facility.name) === stripDesignators(main.facility.name);
}
