import { createQueryWords } from './engine/queryWords';
import type { Ranking } from './engine/ranking';
import { rankNames } from './engine/rankNames';
import type { QueryWord } from './engine/scoring';
import { isAreaFacet } from './facets';
import { createPlantWords, parseQuery, type ParsedQuery } from './parseQuery';
import { createPlantSet, type PlantSet } from './plantSet';
import type { ItemKind, SearchIndex } from './searchIndex';

/** For "texas", the plants that are named after it come before most that only lie in it. */
const AREA_MEMBER_PENALTY = 1;

/** For "edf nuclear", EDF is offered although a company has no fuel. */
const COMPANY_KEYWORD_PENALTY = 2;

/**
 * Adds what matches the folded words `texts` to `ranking`, each less `penalty`. Returns the set
 * that the words describe, if they describe one.
 */
export function rankQuery(
  ranking: Ranking<ItemKind>,
  index: SearchIndex,
  texts: readonly string[],
  penalty = 0,
): PlantSet | null {
  const query = parseQuery(index.keywords, texts);
  const { phrases, hasNameWord } = query;
  if (hasNameWord || phrases.length === 0) {
    rankSegments(ranking, index, query, { penalty });
    return null;
  }

  const set = createPlantSet(index.dataset, phrases);
  // One area alone has a row of its own, which opens its page.
  const isOneArea = phrases.length === 1 && phrases[0].some(isAreaFacet);
  rankMembers(ranking, index, set, penalty + (isOneArea ? AREA_MEMBER_PENALTY : 0), penalty > 0);
  rankSegments(ranking, index, query, {
    penalty,
    isWholeNameRequired: set.hasMembers && !isOneArea,
  });
  const isOffered = !isOneArea && (set.hasMembers || ranking.listMatches().length === 0);
  return isOffered ? set : null;
}

function rankSegments(
  ranking: Ranking<ItemKind>,
  { dataset, segments }: SearchIndex,
  query: ParsedQuery,
  options: { penalty: number; isWholeNameRequired?: boolean },
): void {
  const plantWords = createPlantWords(dataset, query);
  const otherWords = createQueryWords(query.words.map(({ text }) => text)).map((word, index) => ({
    ...word,
    isKeyword: plantWords[index].isKeyword,
  }));
  for (const { kind, names } of segments) {
    rankNames(ranking, names, kind === 'plant' ? plantWords : otherWords, { ...options, kind });
    if (kind === 'company' && query.hasNameWord && query.phrases.length > 0) {
      const words = makeFacetsOptional(query, otherWords);
      rankNames(ranking, names, words, { ...options, kind, isWholeNameRequired: true });
    }
  }
}

function makeFacetsOptional(query: ParsedQuery, words: readonly QueryWord[]): QueryWord[] {
  return words.map((word, index) =>
    query.words[index].facets ? { ...word, getMissPenalty: () => COMPANY_KEYWORD_PENALTY } : word,
  );
}

function rankMembers(
  ranking: Ranking<ItemKind>,
  { plantPriors }: SearchIndex,
  { candidateRows, isMember }: PlantSet,
  penalty: number,
  isApproximate: boolean,
): void {
  let minScore = ranking.getMinScore(isApproximate);
  for (let index = 0, count = candidateRows.length; index < count; index++) {
    const item = candidateRows[index];
    const score = plantPriors[item] - penalty;
    if (score <= minScore || !isMember(item)) continue;
    ranking.add({ kind: 'plant', item, aliasIndex: -1, score, isApproximate, isVerbatim: false });
    minScore = ranking.getMinScore(isApproximate);
  }
}
