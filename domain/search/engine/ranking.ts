export interface Match<Kind> {
  kind: Kind;
  item: number;
  /** The index of the alias that matched, or -1 for the item's own name. */
  aliasIndex: number;
  score: number;
  isApproximate: boolean;
  isVerbatim: boolean;
}

/** The best matches so far, each item once. Approximate matches follow all the others. */
export interface Ranking<Kind> {
  limit: number;
  add(match: Match<Kind>): void;
  /** The score that a new match must exceed. */
  getMinScore(isApproximate: boolean): number;
  listMatches(): Match<Kind>[];
}

/** Larger than any difference between scores. */
const APPROXIMATE_OFFSET = 1024;

/** An approximate match that is further behind the best match is noise. */
const MAX_APPROXIMATE_GAP = 3.5;

function getSortKey({ score, isApproximate }: Match<unknown>): number {
  return isApproximate ? score - APPROXIMATE_OFFSET : score;
}

export function createRanking<Kind extends string>(limit: number): Ranking<Kind> {
  const matches: Match<Kind>[] = [];
  const matchesById = new Map<string, Match<Kind>>();
  const getId = ({ kind, item }: Match<Kind>): string => kind + item;

  function getMinScore(isApproximate: boolean): number {
    const lastKey = matches.length < limit ? -Infinity : getSortKey(matches[limit - 1]);
    if (!isApproximate || matches.length === 0) return lastKey;
    return Math.max(lastKey + APPROXIMATE_OFFSET, matches[0].score - MAX_APPROXIMATE_GAP);
  }

  function findInsertionIndex(sortKey: number): number {
    let low = 0;
    let high = matches.length;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (getSortKey(matches[middle]) >= sortKey) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  function add(match: Match<Kind>): void {
    const id = getId(match);
    const previous = matchesById.get(id);
    if (previous && getSortKey(previous) >= getSortKey(match)) return;
    if (previous) matches.splice(matches.indexOf(previous), 1);
    matches.splice(findInsertionIndex(getSortKey(match)), 0, match);
    matchesById.set(id, match);
    if (matches.length > limit) matchesById.delete(getId(matches.splice(limit)[0]));
  }

  return {
    limit,
    add,
    getMinScore,
    listMatches: () =>
      matches.filter(
        ({ score, isApproximate }) =>
          !isApproximate || score > matches[0].score - MAX_APPROXIMATE_GAP,
      ),
  };
}
