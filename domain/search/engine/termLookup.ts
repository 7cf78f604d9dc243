import { createLruCache } from '../../util/lruCache';
import { oncePer } from '../../util/memo';
import { readTerm, type Bucket, type Dictionary } from './dictionary';
import { computeLetterMask, isWithinEdits, toSpellingKey } from './spelling';

// How closely a term matches a word, worst first.
export const NO_MATCH = 0;
export const TWO_EDITS = 1;
export const SUBSTRING = 2;
const ONE_EDIT = 3;
export const RESPELLED = 4;
export const PREFIX = 5;
export const EXACT = 6;

/** `partial` adds prefixes and substrings, and `fuzzy` adds typos and transliterations to those. */
export type Tolerance = 'exact' | 'partial' | 'fuzzy';

export interface TermMatches {
  termIds: number[];
  /** By term id. */
  grades: Uint8Array;
}

const MIN_SUBSTRING_LENGTH = 4;
const MAX_CACHED_WORDS = 12;

/** Thai, Korean, Japanese and Chinese names have no spaces, so any offset can start a word. */
const UNSPACED_SCRIPT = /[\u0e00-\u0e7f\u1100-\u11ff\u3040-\u9fff]/;

const getCache = oncePer((_: Dictionary) => createLruCache<TermMatches>(MAX_CACHED_WORDS));

/** The terms that match the folded `word`. Cached, because a keystroke changes only one word. */
export function findTerms(dictionary: Dictionary, word: string, tolerance: Tolerance): TermMatches {
  return getCache(dictionary)(`${tolerance} ${word}`, () => {
    const matches: TermMatches = { termIds: [], grades: new Uint8Array(dictionary.termCount) };
    const maxLength = tolerance === 'exact' ? word.length : Infinity;
    dictionary.buckets
      .filter(({ termLength }) => termLength >= word.length && termLength <= maxLength)
      .forEach((bucket) => addLiteralMatches(matches, bucket, word));

    const maxEdits = tolerance === 'fuzzy' ? getMaxEdits(word, matches) : 0;
    dictionary.buckets
      .filter(({ termLength }) => maxEdits > 0 && Math.abs(termLength - word.length) <= maxEdits)
      .forEach((bucket) => addFuzzyMatches(matches, bucket, word, maxEdits));
    return matches;
  });
}

/** A word that is a term, or the start of one, is probably spelled right and gets fewer edits. */
function getMaxEdits(word: string, { termIds, grades }: TermMatches): number {
  if (word.length < 4 || /^\d+$/.test(word) || UNSPACED_SCRIPT.test(word)) return 0;
  return word.length < 6 || termIds.some((id) => grades[id] >= PREFIX) ? 1 : 2;
}

function addMatch({ termIds, grades }: TermMatches, termId: number, grade: number): void {
  if (grade <= grades[termId]) return;
  if (grades[termId] === NO_MATCH) termIds.push(termId);
  grades[termId] = grade;
}

function addLiteralMatches(matches: TermMatches, bucket: Bucket, word: string): void {
  const { termLength, text, termIds } = bucket;
  const isUnspaced = UNSPACED_SCRIPT.test(word);
  const needle = isUnspaced || word.length >= MIN_SUBSTRING_LENGTH ? word : ` ${word}`;
  const startGrade = termLength === word.length ? EXACT : PREFIX;
  const stride = termLength + 1;
  for (let offset = text.indexOf(needle); offset >= 0; offset = text.indexOf(needle, offset + 1)) {
    const offsetInTerm = offset % stride;
    const grade = offsetInTerm <= 1 || isUnspaced ? startGrade : SUBSTRING;
    addMatch(matches, termIds[(offset - offsetInTerm) / stride], grade);
  }
}

function addFuzzyMatches(
  matches: TermMatches,
  bucket: Bucket,
  word: string,
  maxEdits: number,
): void {
  const wordKey = toSpellingKey(word);
  filterByLetters(bucket.letterMasks, computeLetterMask(word), maxEdits).forEach((index) => {
    const grade = gradeSpelling(readTerm(bucket, index), word, wordKey, maxEdits);
    addMatch(matches, bucket.termIds[index], grade);
  });
}

/** The indexes of the masks that lack at most `maxEdits` (1 or 2) bits of `mask` and add as few. */
function filterByLetters(masks: Int32Array, mask: number, maxEdits: number): number[] {
  const indexes: number[] = [];
  for (let index = 0, count = masks.length; index < count; index++) {
    // `bits & (bits - 1)` clears the lowest set bit.
    let missingBits = mask & ~masks[index];
    if (maxEdits === 2) missingBits &= missingBits - 1;
    if ((missingBits & (missingBits - 1)) !== 0) continue;
    let extraBits = masks[index] & ~mask;
    if (maxEdits === 2) extraBits &= extraBits - 1;
    if ((extraBits & (extraBits - 1)) === 0) indexes.push(index);
  }
  return indexes;
}

function gradeSpelling(term: string, word: string, wordKey: string, maxEdits: number): number {
  const isClose = isWithinEdits(word, term, maxEdits);
  // A key costs more than a comparison, so a distant term gets one only if its initial agrees.
  if (!isClose && term[0] !== word[0]) return NO_MATCH;
  const termKey = toSpellingKey(term);
  if (termKey === wordKey) return RESPELLED;
  if (isClose && isWithinEdits(word, term, 1)) return ONE_EDIT;
  return isClose || isWithinEdits(wordKey, termKey, maxEdits) ? TWO_EDITS : NO_MATCH;
}
