import { UNIT_LABELS } from './engine/commonWords';
import { hasTerm } from './engine/dictionary';
import { getGradePenalty } from './engine/scoring';
import { findTerms, PREFIX, SUBSTRING, TWO_EDITS } from './engine/termLookup';
import type { Keywords } from './keywords';
import { parseQuery } from './parseQuery';
import type { SearchIndex } from './searchIndex';

/** Another reading of a query, and what its matches lose for being a guess. */
export interface Rewrite {
  texts: string[];
  penalty: number;
}

/** Each rewrite costs one more search. */
const MAX_REWRITES = 3;

const SPLIT_PENALTY = 3.5;
const MIN_TWO_EDIT_LENGTH = 8;

const ABBREVIATIONS = Object.entries({ saint: 'st', mount: 'mt', fort: 'ft' });
const OTHER_FORMS = new Map([
  ...ABBREVIATIONS,
  ...ABBREVIATIONS.map(([word, abbreviation]) => [abbreviation, word] as const),
]);

/** Added to the typo's own penalty, so that "chinn" is Chinon before it is China. */
const CORRECTION_PENALTY = 1;

function isIndexed({ segments }: SearchIndex, word: string): boolean {
  return segments.some(({ names }) => hasTerm(names.dictionary, word));
}

function replaceWords(
  texts: readonly string[],
  start: number,
  count: number,
  replacements: string[],
): string[] {
  return [...texts.slice(0, start), ...replacements, ...texts.slice(start + count)];
}

/** The indexes of the words that only a name can have, the last first. */
function listNameWordIndexes({ keywords }: SearchIndex, texts: readonly string[]): number[] {
  const { words } = parseQuery(keywords, texts);
  return words.flatMap(({ isNameWord }, wordIndex) => (isNameWord ? wordIndex : [])).reverse();
}

/** Readings that are as right as the query: "st lucie" for "saint lucie", "lasalle" for "la salle". */
export function listEquivalents(index: SearchIndex, texts: readonly string[]): string[][] {
  const equivalents: string[][] = [];
  if (texts.length > 1 && texts.some((text) => OTHER_FORMS.has(text))) {
    equivalents.push(texts.map((text) => OTHER_FORMS.get(text) ?? text));
  }

  const wordIndexes = listNameWordIndexes(index, texts);
  const joinPair = (start: number): string => texts[start] + texts[start + 1];
  const start = wordIndexes.find(
    (wordIndex) => wordIndexes.includes(wordIndex + 1) && isIndexed(index, joinPair(wordIndex)),
  );
  if (start !== undefined) equivalents.push(replaceWords(texts, start, 2, [joinPair(start)]));
  return equivalents;
}

/** Readings in which one word is a misspelled or unfinished keyword, or lacks a space. */
export function listCorrections(index: SearchIndex, texts: readonly string[]): Rewrite[] {
  const rewrites: Rewrite[] = [];
  for (const wordIndex of listNameWordIndexes(index, texts)) {
    if (rewrites.length >= MAX_REWRITES) break;
    const word = texts[wordIndex];
    const keyword = findClosestKeyword(index.keywords, texts, wordIndex);
    if (keyword) {
      const { text, penalty } = keyword;
      rewrites.push({ texts: replaceWords(texts, wordIndex, 1, [text]), penalty });
    }
    const parts = isIndexed(index, word) ? null : splitWord(index, word);
    if (parts) {
      rewrites.push({ texts: replaceWords(texts, wordIndex, 1, parts), penalty: SPLIT_PENALTY });
    }
  }
  return rewrites;
}

function findClosestKeyword(
  { dictionary, words }: Keywords,
  texts: readonly string[],
  wordIndex: number,
): { text: string; penalty: number } | null {
  const word = texts[wordIndex];
  const rejectedGrades = [SUBSTRING];
  if (wordIndex < texts.length - 1) rejectedGrades.push(PREFIX);
  // Without context, two edits reach too far: "battersea" is not "batteries".
  if (texts.length === 1 || word.length < MIN_TWO_EDIT_LENGTH) rejectedGrades.push(TWO_EDITS);
  const { termIds, grades } = findTerms(dictionary, word, 'fuzzy');
  const [bestId] = termIds
    .filter((id) => !rejectedGrades.includes(grades[id]))
    .sort((a, b) => grades[b] - grades[a] || a - b);
  if (bestId === undefined || words[bestId] === word) return null;
  const penalty = getGradePenalty(grades[bestId], word.length) + CORRECTION_PENALTY;
  return { text: words[bestId], penalty };
}

/** "threegorges" as two words that names have, or "hornsea2" as a word and a unit label. */
function splitWord(index: SearchIndex, word: string): string[] | null {
  for (let length = word.length - 1; length >= 2; length--) {
    const [head, tail] = [word.slice(0, length), word.slice(length)];
    const isNumber = /^\d/.test(tail) && UNIT_LABELS.has(tail);
    if (!isNumber && tail.length < 3) continue;
    if (isIndexed(index, head) && (isNumber || isIndexed(index, tail))) return [head, tail];
  }
  return null;
}

/** The query without one of its words, where enough is left to say what is meant. */
export function listOmissions(
  index: SearchIndex,
  texts: readonly string[],
): { texts: string[]; omittedWord: string }[] {
  const wordIndexes = listNameWordIndexes(index, texts);
  if (wordIndexes.length < 2 && parseQuery(index.keywords, texts).phrases.length < 2) return [];
  const unknownIndexes = wordIndexes.filter((wordIndex) => !isIndexed(index, texts[wordIndex]));
  return [...new Set([...unknownIndexes, ...wordIndexes])]
    .slice(0, MAX_REWRITES)
    .map((wordIndex) => ({
      texts: replaceWords(texts, wordIndex, 1, []),
      omittedWord: texts[wordIndex],
    }));
}
