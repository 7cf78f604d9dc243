import { foldLines } from '../util/fold';
import { oncePer } from '../util/memo';
import { ROWS_PER_PAGE, type TextColumn } from './textColumn';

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
