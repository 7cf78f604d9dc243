import type { Dataset } from '../dataset/dataset';
import { OPTIONAL_WORD_PENALTIES, UNIT_LABELS } from './engine/commonWords';
import type { QueryWord } from './engine/scoring';
import { createUnitLabelTest, hasAnyFacet, isAreaFacet, type Facet } from './facets';
import type { Keywords } from './keywords';

const MAX_PHRASE_LENGTH = 5;

/** For a plant whose name lacks a unit label of the query, if it has such a unit and if not. */
const UNIT_PENALTIES = { found: 0.5, missing: 2 };

export interface ParsedWord {
  text: string;
  /** The meanings of the keyword phrase that it is part of. Words of one phrase share the array. */
  facets: Facet[] | null;
  isUnitLabel: boolean;
  /** It is no keyword, unit label or optional word, so only a name can have it. */
  isNameWord: boolean;
}

export interface ParsedQuery {
  words: ParsedWord[];
  /** The meanings of each distinct keyword phrase. */
  phrases: Facet[][];
  hasNameWord: boolean;
}

/** Finds the keyword phrases among the folded words `texts`, the longest first. */
export function parseQuery({ facetsByPhrase }: Keywords, texts: readonly string[]): ParsedQuery {
  const words: ParsedWord[] = [];
  while (words.length < texts.length) {
    const phrase = texts.slice(words.length, words.length + MAX_PHRASE_LENGTH);
    while (phrase.length > 1 && !facetsByPhrase.has(phrase.join(' '))) phrase.pop();
    const facets = facetsByPhrase.get(phrase.join(' ')) ?? null;
    for (const text of phrase) {
      const isUnitLabel = !facets && words.length > 0 && UNIT_LABELS.has(text);
      const isNameWord = !facets && !isUnitLabel && !OPTIONAL_WORD_PENALTIES.has(text);
      words.push({ text, facets, isUnitLabel, isNameWord });
    }
  }
  return {
    words,
    phrases: [...new Set(words.map(({ facets }) => facets))].filter((facets) => facets !== null),
    hasNameWord: words.some(({ isNameWord }) => isNameWord),
  };
}

/** The words that a plant's name must have. In "jilin coal", a region may also be a plant's name. */
function listRequiredWords({ words, phrases, hasNameWord }: ParsedQuery): ParsedWord[] {
  if (hasNameWord) return words.filter(({ isNameWord }) => isNameWord);
  const firstArea = phrases.find((facets) => facets.some(isAreaFacet));
  return firstArea ? words.filter(({ facets }) => facets === firstArea) : words;
}

/** For plants, a keyword is met by the name or else by the property that it stands for. */
export function createPlantWords(dataset: Dataset, query: ParsedQuery): QueryWord[] {
  const requiredWords = listRequiredWords(query);
  return query.words.map((word) => ({
    text: word.text,
    isKeyword: !word.isNameWord,
    getMissPenalty: requiredWords.includes(word) ? null : createMissPenalty(dataset, word),
  }));
}

function createMissPenalty(dataset: Dataset, word: ParsedWord): (row: number) => number {
  const { text, facets } = word;
  if (word.isUnitLabel) {
    const hasUnit = createUnitLabelTest(dataset, text);
    return (row) => (hasUnit(row) ? UNIT_PENALTIES.found : UNIT_PENALTIES.missing);
  }
  const penalty = OPTIONAL_WORD_PENALTIES.get(text) ?? Infinity;
  return (row) => (facets && hasAnyFacet(dataset, row, facets) ? 0 : penalty);
}
