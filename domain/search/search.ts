import type { CountryFacts } from '../dataset/content';
import type { Dataset } from '../dataset/dataset';
import { unpackText } from '../dataset/textColumn';
import { oncePer } from '../memo';
import { companyKey, fold } from './fold';

export interface PlantMatch {
  row: number;
  /** The other or local name that matched, where the plant's own name did not. */
  otherName: string | null;
}

const foldedOf = oncePer((column: string[]) => unpackText(column).map((text) => ` ${fold(text)}`));

function matcherOf(query: string): (folded: string) => boolean {
  const words = fold(query).split(' ');
  return (folded) => words[0] !== '' && words.every((word) => folded.includes(` ${word}`));
}

/** Plants of any status: the best match first, then the largest. */
export function searchPlants(dataset: Dataset, query: string, limit: number): PlantMatch[] {
  const matches = matcherOf(query);
  const { capacityMw } = dataset.plants;
  return foldedOf(dataset.names)
    .flatMap((name, row) => (matches(name) ? { row, otherName: null } : []))
    .sort((a, b) => capacityMw[b.row] - capacityMw[a.row])
    .slice(0, limit);
}

/** Names of owners and parent companies, one spelling of each. */
export function searchCompanies(dataset: Dataset, query: string, limit: number): string[] {
  const matches = matcherOf(query);
  const folded = foldedOf(dataset.companies);
  const names = unpackText(dataset.companies).filter((_, at) => matches(folded[at]));
  return [...new Map(names.map((name) => [companyKey(name), name])).values()].slice(0, limit);
}

/** Countries by name or code, the best match first. */
export function searchCountries(dataset: Dataset, query: string, limit: number): CountryFacts[] {
  const matches = matcherOf(query);
  return dataset.countries
    .filter(({ name, code }) => matches(` ${fold(`${name} ${code}`)}`))
    .slice(0, limit);
}

/** The positions in `dataset.companies` of every spelling of this company. */
export function spellingsOf(dataset: Dataset, name: string): number[] {
  const key = companyKey(name);
  return foldedOf(dataset.companies).flatMap((folded, at) =>
    folded.replace(/ /g, '') === key ? at : [],
  );
}
