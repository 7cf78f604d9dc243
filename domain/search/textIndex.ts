import { foldedPagesOf, forLinesHolding } from '../dataset/foldedText';
import { ROWS_PER_PAGE, type TextColumn } from '../dataset/textColumn';
import { oncePer } from '../util/memo';

interface Page {
  text: string;
  firstRow: number;
  topWeight: number;
}

/**
 * Texts to search, with a weight for each row. There is no table of words: the engine's own
 * `indexOf` runs through all the pages sooner than an interpreter could build one for a few.
 */
export interface TextIndex {
  /** By falling `topWeight`. */
  pages: Page[];
  weights: ArrayLike<number>;
}

export function indexText(column: TextColumn, weights: ArrayLike<number>): TextIndex {
  const pages = foldedPagesOf(column).map((text, page) => {
    const firstRow = page * ROWS_PER_PAGE;
    const end = Math.min(firstRow + ROWS_PER_PAGE, weights.length);
    let topWeight = -Infinity;
    for (let row = firstRow; row < end; row++) {
      if (weights[row] > topWeight) topWeight = weights[row];
    }
    return { text, firstRow, topWeight };
  });
  return { pages: pages.sort((a, b) => b.topWeight - a.topWeight), weights };
}

/** The results of `narrowIndex` for recent phrases. Each phrase extends the one before it. */
const getPrefixCache = oncePer((index: TextIndex) => [{ phrase: '', index }]);

/**
 * Returns `index` without the pages that lack a word of the folded `phrase`. A longer phrase matches
 * a subset of the pages of its prefix, so only the pages of the longest cached prefix are scanned.
 */
export function narrowIndex(index: TextIndex, phrase: string): TextIndex {
  const cache = getPrefixCache(index);
  while (!phrase.startsWith(cache[cache.length - 1].phrase)) cache.pop();
  const prefix = cache[cache.length - 1];
  const prefixWords = prefix.phrase.split(' ');
  const newWords = phrase.split(' ').filter((word) => !prefixWords.includes(word));
  const narrowedIndex = filterPages(prefix.index, newWords);
  if (phrase !== prefix.phrase) cache.push({ phrase, index: narrowedIndex });
  return narrowedIndex;
}

/** Returns `index` with only the pages that contain every needle. */
export function filterPages({ pages, weights }: TextIndex, needles: readonly string[]): TextIndex {
  for (const needle of needles) {
    // Scanning for a leading space is several times slower, so the rest of the needle is found first.
    const trimmedNeedle = needle.trimStart();
    pages = pages.filter(({ text }) => {
      const position = text.indexOf(trimmedNeedle);
      return position >= 0 && text.includes(needle, position - 1);
    });
  }
  return { pages, weights };
}

/** The heaviest rows whose folded text holds every needle, heaviest first. */
export function heaviestRows(
  { pages, weights }: TextIndex,
  needles: readonly string[],
  limit: number,
): number[] {
  const best: number[] = [];
  let weightToBeat = -Infinity;
  for (let at = 0; at < pages.length && pages[at].topWeight > weightToBeat; at++) {
    forLinesHolding(pages[at].text, needles, (line) => {
      const row = pages[at].firstRow + line;
      if (weights[row] <= weightToBeat) return;
      let place = Math.min(best.length, limit - 1);
      for (; place > 0 && weights[best[place - 1]] < weights[row]; place--) {
        best[place] = best[place - 1];
      }
      best[place] = row;
      if (best.length === limit) weightToBeat = weights[best[limit - 1]];
    });
  }
  return best;
}
