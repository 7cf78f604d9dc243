import { containsSortedValue } from '../dataset/columns';
import type { Dataset } from '../dataset/dataset';
import { splitCells, textReader, type TextColumn } from '../dataset/textColumn';
import { getCompanyList } from '../owners/companyList';
import type { NamedArea } from '../query/area';
import { listSearchAreas } from './areas';
import { splitQuery } from './engine/queryWords';
import { createRanking, type Match, type Ranking } from './engine/ranking';
import type { PlantSet, SetFilter } from './plantSet';
import { rankQuery } from './rankQuery';
import { listCorrections, listEquivalents, listOmissions } from './rewrites';
import { getCompleteIndex, type ItemKind, type SearchIndex } from './searchIndex';

export interface PlantMatch {
  row: number;
  /** The other or local name that matched, where the plant's own name did not. */
  otherName: string | null;
}

/** A filter, with the keywords that describe it. */
export interface SetMatch {
  filter: SetFilter;
  query: string;
}

export type SearchResult =
  | ({ kind: 'set' } & SetMatch)
  | ({ kind: 'plant' } & PlantMatch)
  | { kind: 'company'; company: number; otherName: string | null }
  | { kind: 'area'; area: NamedArea };

export interface SearchResponse<Result = SearchResult> {
  /** Best first. A set does not count against the limit. */
  results: Result[];
  hasMore: boolean;
  /** The folded word that was left out because nothing matched the whole query. */
  omittedWord: string | null;
}

/** Searches plants, companies and areas in one ranking. docs/search.md gives the rules. */
export function searchAll(index: SearchIndex, query: string, limit: number): SearchResponse {
  const texts = splitQuery(query);
  if (texts.length === 0) return { results: [], hasMore: false, omittedWord: null };
  const response = searchWords(index, texts, limit, null);
  if (response.results.length > 0) return response;

  for (const omission of listOmissions(index, texts)) {
    const partialResponse = searchWords(index, omission.texts, limit, omission.omittedWord);
    if (partialResponse.results.length > 0) return partialResponse;
  }
  return response;
}

/** As `searchAll`, without sets, companies and areas. */
export function searchIndexedPlants(
  index: SearchIndex,
  query: string,
  limit: number,
): SearchResponse<PlantMatch> {
  const segments = index.segments.filter(({ kind }) => kind === 'plant');
  const response = searchAll({ ...index, segments }, query, limit);
  return { ...response, results: response.results.filter((result) => result.kind === 'plant') };
}

/** Plants of any status, best first. The first call for a dataset builds its whole index. */
export function searchPlants(dataset: Dataset, query: string, limit: number): PlantMatch[] {
  return searchIndexedPlants(getCompleteIndex(dataset), query, limit).results;
}

function searchWords(
  index: SearchIndex,
  texts: readonly string[],
  limit: number,
  omittedWord: string | null,
): SearchResponse {
  const ranking = createRanking<ItemKind>(limit + 1);
  let set = createSetMatch(rankQuery(ranking, index, texts), texts);
  listEquivalents(index, texts).forEach((equivalent) => rankQuery(ranking, index, equivalent));
  const hasExactPlant = ranking
    .listMatches()
    .some(({ kind, isApproximate }) => kind === 'plant' && !isApproximate);
  if (!set && !hasExactPlant && omittedWord === null) set = rankCorrections(ranking, index, texts);

  const matches = ranking.listMatches();
  const results = matches.slice(0, limit).map((match) => createResult(index.dataset, match));
  if (set) {
    // "Kursk nuclear power plant" describes a set too, but it is a plant's name.
    const isPlantName = texts.length > 2 && matches[0]?.kind === 'plant' && matches[0].isVerbatim;
    results.splice(isPlantName ? 1 : 0, 0, { kind: 'set', ...set });
  }
  return { results, hasMore: matches.length > limit, omittedWord };
}

/** Returns the set that a correction describes, if the best matching plant belongs to it. */
function rankCorrections(
  ranking: Ranking<ItemKind>,
  index: SearchIndex,
  texts: readonly string[],
): SetMatch | null {
  let setMatch: SetMatch | null = null;
  for (const correction of listCorrections(index, texts)) {
    const set = rankQuery(ranking, index, correction.texts, correction.penalty);
    const bestRow = ranking.listMatches().find(({ kind }) => kind === 'plant')?.item;
    if (
      bestRow !== undefined &&
      set?.isMember(bestRow) &&
      containsSortedValue(set.candidateRows, bestRow)
    ) {
      setMatch = createSetMatch(set, correction.texts);
    }
  }
  return setMatch;
}

function createSetMatch(set: PlantSet | null, texts: readonly string[]): SetMatch | null {
  return set && { filter: set.filter, query: texts.join(' ') };
}

function createResult(dataset: Dataset, { kind, item, aliasIndex }: Match<ItemKind>): SearchResult {
  const readAlias = (aliases: TextColumn): string | null =>
    aliasIndex < 0 ? null : splitCells(textReader(aliases)(item))[aliasIndex];
  switch (kind) {
    case 'plant':
      return { kind, row: item, otherName: readAlias(dataset.otherNames) };
    case 'company':
      return { kind, company: item, otherName: readAlias(getCompanyList(dataset).aliases) };
    case 'area':
      return { kind, area: listSearchAreas(dataset)[item] };
  }
}
