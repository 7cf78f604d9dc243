import { fold } from '../util/fold';
import { filterPages, heaviestRows, narrowIndex, type TextIndex } from './textIndex';

export interface Match {
  row: number;
  /** The index in which the row was found. */
  index: TextIndex;
}

/** Thai, Korean, Japanese and Chinese names run their words together. */
const UNSPACED = /[\u0e00-\u0e7f\u1100-\u11ff\u3040-\u9fff]/;

/** A folded line has a grade if it contains all its `needles`. `candidates` has all such lines. */
interface Grade {
  needles: readonly string[];
  candidates: readonly TextIndex[];
}

/** Best first: the whole name, whole words, word prefixes, then any substring. */
function getGrades(indexes: readonly TextIndex[], phrase: string): Grade[] {
  const words = phrase.split(' ');
  const wholeWords = words.map((word) => (UNSPACED.test(word) ? word : ` ${word} `));
  const candidates = indexes.map((index) => narrowIndex(index, phrase));
  const partialGrades = [
    { needles: wholeWords.map((word) => word.trimEnd()), candidates },
    { needles: words, candidates },
  ];
  // A single character is treated as a prefix, or "t" would rank "Unit T" above "Three Gorges".
  if (phrase.length === 1) return partialGrades;

  const wholeWordCandidates = candidates.map((index) => filterPages(index, wholeWords));
  return [
    { needles: [`\n ${phrase} \n`], candidates: wholeWordCandidates },
    { needles: wholeWords, candidates: wholeWordCandidates },
    ...partialGrades,
  ];
}

/** Rows that hold every word of the query: by grade of match, then by index, then by weight. */
export function findBestMatches(
  indexes: readonly TextIndex[],
  query: string,
  limit: number,
): Match[] {
  const phrase = fold(query);
  if (phrase === '') return [];
  const matches = new Map<number, Match>();
  for (const { needles, candidates } of getGrades(indexes, phrase)) {
    for (let position = 0; position < indexes.length && matches.size < limit; position++) {
      for (const row of heaviestRows(candidates[position], needles, limit)) {
        if (!matches.has(row)) matches.set(row, { row, index: indexes[position] });
      }
    }
  }
  // Folding joins what a dot parts, as E.ON needs and "St.Lucie" does not.
  if (matches.size === 0 && query.includes('.')) {
    return findBestMatches(indexes, query.replace(/\./g, ' '), limit);
  }
  return [...matches.values()].slice(0, limit);
}
