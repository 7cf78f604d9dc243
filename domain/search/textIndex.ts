import { ROWS_PER_PAGE, type TextColumn } from '../dataset/textColumn';
import { oncePer } from '../memo';
import { foldLines } from './fold';

/** Gives a page after `foldLines`, which it runs when the page is first asked for. */
const pageFolderOf = oncePer((column: TextColumn) => {
  const folded = new Array<string>(column.length);
  return (page: number): string => (folded[page] ??= foldLines(column[page]));
});

export function foldedPagesOf(column: TextColumn): string[] {
  const foldedPage = pageFolderOf(column);
  return column.map((_, page) => foldedPage(page));
}

/** Reads the folded text of rows, quickest in ascending order. */
export function foldedTextReader(column: TextColumn): (row: number) => string {
  const foldedPage = pageFolderOf(column);
  let openPage = -1;
  let lines: string[] = [];
  return (row) => {
    const page = Math.floor(row / ROWS_PER_PAGE);
    if (page !== openPage) lines = foldedPage((openPage = page)).split('\n');
    // A folded page also begins with a line break.
    return lines[(row % ROWS_PER_PAGE) + 1];
  };
}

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

/** The index without the pages that lack any of the words. */
export function narrowed({ pages, weights }: TextIndex, words: readonly string[]): TextIndex {
  return {
    pages: words.reduce((left, word) => left.filter(({ text }) => text.includes(word)), pages),
    weights,
  };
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

/** Leaps each time to the line of the furthest needle, so the rarest one sets the pace. */
export function forLinesHolding(
  page: string,
  needles: readonly string[],
  visit: (line: number) => void,
): void {
  let start = page.indexOf('\n');
  let countedTo = start;
  let line = 0;
  for (;;) {
    let furthest = start;
    for (let at = 0; at < needles.length; at++) {
      const found = page.indexOf(needles[at], start);
      if (found < 0) return;
      if (found > furthest) furthest = found;
    }
    const end = page.indexOf('\n', start + 1);
    if (furthest >= end) {
      start = page.lastIndexOf('\n', furthest);
      continue;
    }
    for (; countedTo < start; line++) countedTo = page.indexOf('\n', countedTo + 1);
    visit(line);
    start = end;
  }
}
