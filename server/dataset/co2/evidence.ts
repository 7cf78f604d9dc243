import { sumOf } from '../../../domain/util/sum';
import { distanceKm } from '../geo/geography';
import type { Facility, Registry } from '../registries/registry';
import type { Candidate } from './candidates';
import { hasOtherDesignator } from './facilityNames';
import { computeFullLoadT, listServiceMw, sumServiceMw } from './serviceCapacity';

export const SAME_SITE_KM = 2;
/** Without a word of the name in common, a geocoded address must be this close. */
const SAME_ADDRESS_KM = 0.5;
/** The distance that is partial evidence, with the whole name or only a part of it. */
const NEARBY_KM = { fullName: 12, partialName: 5 };
/** A surveyed position further away than this rules a plant out. */
const MAX_DISTANCE_KM = 50;

/** Gross and net capacities of one plant differ by less than this ratio. */
export const SAME_CAPACITY_RATIO = 1.15;
const SIMILAR_CAPACITY_RATIO = 2;

/** Tonnes above this fraction of a facility's peak need a plant that ran in that year. */
const SIGNIFICANT_FRACTION = 0.5;

/** Ranges of the capacity factor that a facility's tonnes imply. Heat can take it above 1. */
const USUAL_LOAD = { min: 0.08, max: 1.3 };
const POSSIBLE_LOAD = { min: 0.001, max: 5 };

export const FULL = 1;
export const PARTIAL = 0.5;

/** How strongly each kind of evidence supports a link: 0, `PARTIAL` or `FULL`. */
export interface Evidence {
  name: number;
  position: number;
  /** The fuel matches in any case. */
  size: number;
  /** Ranks links with equal evidence, from 0 to below `PARTIAL`. */
  similarity: number;
}

export function sumEvidence({ name, position, size }: Evidence): number {
  return name + position + size;
}

/** Whether what `facility` states makes a link to `candidate` wrong, whatever else matches. */
export function isContradicted(facility: Facility, candidate: Candidate): boolean {
  const { position, regionName, isPowerSector } = facility;
  const { region, name } = candidate.plant;
  const km = position ? distanceKm(position, candidate) : Infinity;
  if (position && !position.isGeocoded && km > MAX_DISTANCE_KM) return true;
  if (km > SAME_SITE_KM && hasOtherDesignator(facility.name, name)) return true;
  if (regionName && region && region.name !== regionName) return true;
  // A facility of unknown sector beside a captive plant is probably the whole factory.
  return !isPowerSector && candidate.records.some((unit) => unit.isCaptive);
}

interface Comparison {
  facility: Facility;
  facilityWords: string[];
  basis: Registry['basis'];
  /** The plant whose name and position are compared, then the other plants of its site. */
  site: Candidate[];
}

export function assessEvidence(comparison: Comparison): Evidence {
  const { facility, facilityWords, site } = comparison;
  const [{ nameWords, plant }] = site;
  const nameOverlap = Math.max(...nameWords.map((words) => computeOverlap(words, facilityWords)));
  const km = facility.position ? distanceKm(facility.position, plant) : Infinity;
  const { grade: size, ratio } = assessSize(comparison);
  const siteKm =
    facility.position?.isGeocoded && nameOverlap === 0 ? SAME_ADDRESS_KM : SAME_SITE_KM;
  const nearbyKm = nameOverlap === 1 ? NEARBY_KM.fullName : NEARBY_KM.partialName;
  const similarities = [
    nameOverlap,
    computeOverlap(facilityWords, nameWords.flat()),
    Number(facility.name === plant.name),
    1 / (1 + km),
    1 / ratio,
  ];
  return {
    name: gradeEvidence(nameOverlap === 1, nameOverlap > 0),
    position: gradeEvidence(km <= siteKm, km <= nearbyKm),
    size: facility.isPowerSector ? size : Math.min(size, PARTIAL),
    similarity: (PARTIAL * sumOf(similarities, (value) => value)) / (similarities.length + 1),
  };
}

function gradeEvidence(isFull: boolean, isPartial: boolean): number {
  if (isFull) return FULL;
  return isPartial ? PARTIAL : 0;
}

/** The fraction of `words` that are in `otherWords`. */
function computeOverlap(words: string[], otherWords: string[]): number {
  return words.filter((word) => otherWords.includes(word)).length / Math.max(words.length, 1);
}

/** The larger of two amounts over the smaller. */
export function computeRatio(a: number, b: number): number {
  return a > 0 && b > 0 ? Math.max(a / b, b / a) : Infinity;
}

/** Compares capacities where the facility states one, and otherwise its tonnes with the site's size. */
function assessSize({ facility, basis, site }: Comparison): { grade: number; ratio: number } {
  const { capacityMw, figures } = facility;
  if (capacityMw) {
    const ratio = Math.min(
      ...figures.map(({ year }) => computeRatio(capacityMw, sumServiceMw(site, year, basis))),
    );
    const grade = gradeEvidence(ratio <= SAME_CAPACITY_RATIO, ratio <= SIMILAR_CAPACITY_RATIO);
    return { grade, ratio };
  }

  const peakT = Math.max(...figures.map(({ co2T }) => co2T));
  const loads = figures.map(({ year, co2T }) => {
    const fullLoadT = sumOf([...listServiceMw(site, year, basis).entries()], ([index, mw]) =>
      computeFullLoadT(mw, site[index].plant.factors),
    );
    return fullLoadT > 0 || co2T > SIGNIFICANT_FRACTION * peakT ? co2T / fullLoadT : 0;
  });
  const peakLoad = Math.max(...loads);
  const isWithin = ({ min, max }: typeof USUAL_LOAD): boolean => peakLoad >= min && peakLoad <= max;
  return {
    grade: gradeEvidence(isWithin(USUAL_LOAD), isWithin(POSSIBLE_LOAD)),
    ratio: computeRatio(peakLoad, site[0].plant.factors.capacityFactor),
  };
}
