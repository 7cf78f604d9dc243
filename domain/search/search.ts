import type { CountryFacts } from '../dataset/content';
import type { Dataset } from '../dataset/dataset';
import { foldPagesInBatches } from '../dataset/foldedText';
import { splitCells, textReader } from '../dataset/textColumn';
import { OPERATING } from '../model/status';
import { companyKey, fold } from '../util/fold';
import { oncePer } from '../util/memo';
import { matchCountries } from './countries';
import { findBestMatches } from './ranking';
import { indexText } from './textIndex';

export interface PlantMatch {
  row: number;
  /** The other or local name that matched, where the plant's own name did not. */
  otherName: string | null;
}

/** Operating MW for each value of a plant column. */
function operatingMwBy({ plants }: Dataset, column: ArrayLike<number>): number[] {
  const { status, capacityMw } = plants;
  const sums: number[] = [];
  for (let row = 0, count = column.length; row < count; row++) {
    const value = column[row];
    sums[value] = (sums[value] ?? 0) + (status[row] === OPERATING ? capacityMw[row] : 0);
  }
  return sums;
}

const plantIndexesOf = oncePer(({ names, otherNames, plants }: Dataset) =>
  [names, otherNames].map((column) => indexText(column, plants.capacityMw)),
);

const companyIndexOf = oncePer((dataset: Dataset) => {
  const { company, ownership } = dataset.stakes;
  const mwByOwnership = operatingMwBy(dataset, dataset.plants.ownership);
  const mwByCompany: number[] = [];
  for (let at = 0; at < company.length; at++) {
    mwByCompany[company[at]] = (mwByCompany[company[at]] ?? 0) + mwByOwnership[ownership[at]];
  }
  return indexText(dataset.companies, mwByCompany);
});

const largestCountriesOf = oncePer((dataset: Dataset) => {
  const mwByCountry = operatingMwBy(dataset, dataset.plants.country);
  return dataset.countries
    .map((country, at) => ({ country, mw: mwByCountry[at] ?? 0 }))
    .sort((a, b) => b.mw - a.mw)
    .map(({ country }) => country);
});

/** Builds the indexes that the first search needs, yielding so that the caller can handle input. */
export function* buildSearchIndexes(dataset: Dataset): Generator<void> {
  for (const column of [dataset.names, dataset.otherNames, dataset.companies]) {
    yield* foldPagesInBatches(column);
  }
  for (const buildIndex of [plantIndexesOf, companyIndexOf, largestCountriesOf]) {
    buildIndex(dataset);
    yield;
  }
}

/** Plants of any status: the best match first, then the largest. */
export function searchPlants(dataset: Dataset, query: string, limit: number): PlantMatch[] {
  if (query.trim() === '') return [];
  const indexes = plantIndexesOf(dataset);
  const otherNamesAt = textReader(dataset.otherNames);
  return findBestMatches(indexes, query, limit).map(({ row, index }) => ({
    row,
    otherName: index === indexes[0] ? null : closestTo(query, splitCells(otherNamesAt(row))),
  }));
}

function closestTo(query: string, names: readonly string[]): string {
  const words = fold(query).split(' ');
  const scores = names.map(fold).map((name) => words.filter((word) => name.includes(word)).length);
  return names[scores.indexOf(Math.max(...scores))];
}

/** Enough matches for each company that is asked for to leave room for its other spellings. */
const MATCHES_PER_COMPANY = 4;

/** Owners and parent companies, in one spelling each: the best match first, then the largest. */
export function searchCompanies(dataset: Dataset, query: string, limit: number): string[] {
  if (query.trim() === '') return [];
  const nameAt = textReader(dataset.companies);
  const matches = findBestMatches([companyIndexOf(dataset)], query, limit * MATCHES_PER_COMPANY);
  const names = matches.map(({ row }) => nameAt(row));
  const keys = names.map(companyKey);
  return names.filter((_, at) => keys.indexOf(keys[at]) === at).slice(0, limit);
}

/** Countries by name or code: the best match first, then the largest. */
export function searchCountries(dataset: Dataset, query: string, limit: number): CountryFacts[] {
  if (query.trim() === '') return [];
  return matchCountries(largestCountriesOf(dataset), query).slice(0, limit);
}
