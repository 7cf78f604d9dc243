import type { NameIndex } from './nameIndex';
import { EXACT, NO_MATCH, PREFIX, SUBSTRING } from './termLookup';

// Scores are in the unit of priors: one point is worth ten times a plant's MW.

/** The query has every word of the name that is not generic: "drax" for "Drax power station". */
export const WHOLE_NAME_BONUS = 0.8;

/** The query is the name word for word, generic words included. */
export const VERBATIM_BONUS = 3;

const ALIAS_PENALTY = 0.3;
const EXTRA_WORD_PENALTY = 0.2;
const MAX_PENALISED_WORDS = 4;

/** By grade, up to the last one below `PREFIX`. */
const INEXACT_PENALTIES = [Infinity, 5.5, 4.5, 4, 3];

/** By the length of the word: a short one is probably unfinished, and a long one complete. */
const PREFIX_PENALTIES = [1, 1, 1, 1, 2, 3];

export function getGradePenalty(grade: number, wordLength: number): number {
  if (grade === EXACT) return 0;
  if (grade === PREFIX) return PREFIX_PENALTIES[Math.min(wordLength, PREFIX_PENALTIES.length - 1)];
  return INEXACT_PENALTIES[grade];
}

export interface QueryWord {
  /** Folded. */
  text: string;
  /** A word of the search's own vocabulary, such as "coal", is never taken for a typo. */
  isKeyword: boolean;
  /** The penalty for an item whose name lacks the word. Null if the name must have it. */
  getMissPenalty: ((item: number) => number) | null;
}

export interface NameScore {
  /** Includes the item's prior. */
  score: number;
  /** A word matched only as a typo, a transliteration or a substring. */
  isApproximate: boolean;
  isWholeName: boolean;
  isVerbatim: boolean;
}

/** Null if `entry` does not match. `gradesByWord` has the grade of each term for each word. */
export function scoreEntry(
  { itemByEntry, priors, termOffsets, termIds, isGeneric }: NameIndex,
  entry: number,
  words: readonly QueryWord[],
  gradesByWord: readonly Uint8Array[],
): NameScore | null {
  const item = itemByEntry[entry];
  const start = termOffsets[entry];
  const termCount = termOffsets[entry + 1] - start;
  let score = priors[item] - (itemByEntry[entry - 1] === item ? ALIAS_PENALTY : 0);
  let isApproximate = false;
  let isSameSequence = termCount === words.length;
  // One bit for each position in the name.
  let matchedBits = 0;
  let completeBits = 0;

  for (let wordIndex = 0; wordIndex < words.length; wordIndex++) {
    const grades = gradesByWord[wordIndex];
    let bestGrade = NO_MATCH;
    let bits = 0;
    for (let position = 0; position < termCount; position++) {
      const grade = grades[termIds[start + position]];
      if (grade < bestGrade) continue;
      bits = (grade === bestGrade ? bits : 0) | (1 << position);
      bestGrade = grade;
    }
    isSameSequence &&= grades[termIds[start + wordIndex]] === EXACT;

    if (bestGrade !== EXACT) {
      const { text, getMissPenalty } = words[wordIndex];
      const gradePenalty = getGradePenalty(bestGrade, text.length);
      const missPenalty = getMissPenalty ? getMissPenalty(item) : Infinity;
      if (missPenalty < gradePenalty) {
        score -= missPenalty;
        continue;
      }
      if (bestGrade === NO_MATCH) return null;
      score -= gradePenalty;
      isApproximate ||= bestGrade < PREFIX;
    }
    matchedBits |= bits;
    if (bestGrade !== PREFIX && bestGrade !== SUBSTRING) completeBits |= bits;
  }

  let distinctiveCount = 0;
  let extraCount = 0;
  let completeCount = 0;
  for (let position = 0; position < termCount; position++) {
    if (isGeneric[termIds[start + position]]) continue;
    distinctiveCount++;
    if (completeBits & (1 << position)) completeCount++;
    if (!(matchedBits & (1 << position)) && extraCount < MAX_PENALISED_WORDS) extraCount++;
  }
  const isWholeName = distinctiveCount > 0 && completeCount === distinctiveCount;
  // A name without a generic word earns nothing more, or "niagara" would put a 3.6 MW plant first.
  const isVerbatim = isSameSequence && termCount > 1 && distinctiveCount < termCount;
  score += (isWholeName ? WHOLE_NAME_BONUS : 0) + (isVerbatim ? VERBATIM_BONUS : 0);
  return { score: score - extraCount * EXTRA_WORD_PENALTY, isApproximate, isWholeName, isVerbatim };
}
