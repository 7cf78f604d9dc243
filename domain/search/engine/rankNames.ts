import { getAliasIndex, PRIOR_RESOLUTION, type NameIndex } from './nameIndex';
import type { Ranking } from './ranking';
import {
  getGradePenalty,
  scoreEntry,
  VERBATIM_BONUS,
  WHOLE_NAME_BONUS,
  type QueryWord,
} from './scoring';
import { findTerms, PREFIX, RESPELLED, type TermMatches, type Tolerance } from './termLookup';

/** Bounds the time of a keystroke. Candidates come in order of prior, so the smallest are cut. */
const MAX_CANDIDATES = 1200;

export interface RankOptions<Kind> {
  kind: Kind;
  /** For words that are a guess at what was meant. Above 0, it makes every match approximate. */
  penalty?: number;
  isWholeNameRequired?: boolean;
}

/** Adds the items of `index` that match `words` to `ranking`. At least one word must be required. */
export function rankNames<Kind>(
  ranking: Ranking<Kind>,
  index: NameIndex,
  words: readonly QueryWord[],
  { kind, penalty = 0, isWholeNameRequired = false }: RankOptions<Kind>,
): void {
  const { dictionary, entryByRank, itemByEntry, priors, termOffsets } = index;
  if (entryByRank.length === 0) return;
  const maxGain = PRIOR_RESOLUTION + WHOLE_NAME_BONUS - penalty;
  const maxExactGain = maxGain + (words.length > 1 ? VERBATIM_BONUS : 0);
  const topPrior = priors[itemByEntry[entryByRank[0]]];
  let minScore = ranking.getMinScore(penalty > 0);
  if (topPrior + maxExactGain <= minScore) return;

  const tolerance = getUsefulTolerance(ranking, topPrior + maxGain, minScore);
  const findWordTerms = (word: QueryWord): TermMatches =>
    findTerms(dictionary, word.text, getWordTolerance(word, words, tolerance));
  const requiredWords = words.filter(({ getMissPenalty }) => !getMissPenalty);
  const maxCount = Math.max(MAX_CANDIDATES, ranking.limit);
  const ranks = findCandidates(index, requiredWords.map(findWordTerms), maxCount);
  if (ranks.length === maxCount && requiredWords.some(({ isKeyword }) => !isKeyword)) {
    // The prefixes and typos of a word such as "xxii" must not crowd out its exact matches.
    const exactTerms = requiredWords.map(({ text }) => findTerms(dictionary, text, 'exact'));
    const exactRanks = findCandidates(index, exactTerms, maxCount);
    ranks.push(...exactRanks.filter((rank) => rank > ranks[maxCount - 1]));
  }
  if (ranks.length === 0) return;

  const gradesByWord = words.map((word) => findWordTerms(word).grades);
  for (let candidate = 0; candidate < ranks.length; candidate++) {
    const entry = entryByRank[ranks[candidate]];
    const item = itemByEntry[entry];
    if (priors[item] + maxExactGain <= minScore) break;
    const canBeVerbatim = termOffsets[entry + 1] - termOffsets[entry] === words.length;
    if (!canBeVerbatim && priors[item] + maxGain <= minScore) continue;
    const result = scoreEntry(index, entry, words, gradesByWord);
    if (!result || (isWholeNameRequired && !result.isWholeName)) continue;

    const score = result.score - penalty;
    const isApproximate = result.isApproximate || penalty > 0;
    if (score <= minScore || score <= ranking.getMinScore(isApproximate)) continue;
    const aliasIndex = getAliasIndex(index, entry);
    ranking.add({ kind, item, aliasIndex, score, isApproximate, isVerbatim: result.isVerbatim });
    minScore = ranking.getMinScore(penalty > 0);
  }
}

/** The widest tolerance whose matches could still enter `ranking`, which saves slower lookups. */
function getUsefulTolerance(
  ranking: Pick<Ranking<unknown>, 'getMinScore'>,
  maxScore: number,
  minScore: number,
): Tolerance {
  if (maxScore - getGradePenalty(RESPELLED, 1) > ranking.getMinScore(true)) return 'fuzzy';
  return maxScore - getGradePenalty(PREFIX, 1) > minScore ? 'partial' : 'exact';
}

function getWordTolerance(
  word: QueryWord,
  words: readonly QueryWord[],
  tolerance: Tolerance,
): Tolerance {
  if (!word.isKeyword || tolerance === 'exact') return tolerance;
  // The last word may be the start of another: "co" is also how "coulee" begins.
  return word === words[words.length - 1] ? 'partial' : 'exact';
}

/** The first `maxCount` ranks of the entries that have a term of each of `termsByWord`. */
function findCandidates(
  { postings: { offsets, ranks }, entryByRank }: NameIndex,
  termsByWord: readonly TermMatches[],
  maxCount: number,
): number[] {
  if (termsByWord.some(({ termIds }) => termIds.length === 0)) return [];
  const matchedWordCounts = new Uint8Array(entryByRank.length);
  for (let wordIndex = 0; wordIndex < termsByWord.length; wordIndex++) {
    const { termIds } = termsByWord[wordIndex];
    for (let index = 0; index < termIds.length; index++) {
      const termId = termIds[index];
      for (let offset = offsets[termId], end = offsets[termId + 1]; offset < end; offset++) {
        const rank = ranks[offset];
        if (matchedWordCounts[rank] === wordIndex) matchedWordCounts[rank] = wordIndex + 1;
      }
    }
  }

  const candidates: number[] = [];
  let rank = matchedWordCounts.indexOf(termsByWord.length);
  while (rank >= 0 && candidates.length < maxCount) {
    candidates.push(rank);
    rank = matchedWordCounts.indexOf(termsByWord.length, rank + 1);
  }
  return candidates;
}
