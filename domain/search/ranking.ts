import { fold } from './fold';
import { heaviestRows, narrowed, type TextIndex } from './textIndex';

export interface Match {
  row: number;
  /** The index in which the row was found. */
  index: TextIndex;
}

/** Thai, Korean, Japanese and Chinese names run their words together. */
const UNSPACED = /[\u0e00-\u0e7f\u1100-\u11ff\u3040-\u9fff]/;

/** What a folded line must hold to match, for each grade of match from the best down. */
function gradesOf(words: readonly string[]): (readonly string[])[] {
  const wholeName = [`\n ${words.join(' ')} \n`];
  const wholeWords = words.map((word) => (UNSPACED.test(word) ? word : ` ${word} `));
  const wordStarts = wholeWords.map((word) => word.trimEnd());
  return [wholeName, wholeWords, wordStarts, words];
}

/** Rows that hold every word of the query: by grade of match, then by index, then by weight. */
export function bestMatches(indexes: readonly TextIndex[], query: string, limit: number): Match[] {
  const phrase = fold(query);
  if (phrase === '') return [];
  const words = phrase.split(' ');
  const candidates = indexes.map((index) => narrowed(index, words));
  const matches = new Map<number, Match>();
  for (const needles of gradesOf(words)) {
    for (let at = 0; at < indexes.length && matches.size < limit; at++) {
      for (const row of heaviestRows(candidates[at], needles, limit)) {
        if (!matches.has(row)) matches.set(row, { row, index: indexes[at] });
      }
    }
  }
  // Folding joins what a dot parts, as E.ON needs and "St.Lucie" does not.
  if (matches.size === 0 && query.includes('.')) {
    return bestMatches(indexes, query.replace(/\./g, ' '), limit);
  }
  return [...matches.values()].slice(0, limit);
}
