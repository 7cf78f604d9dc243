import { foldLines } from '../util/fold';
import { oncePer } from '../util/memo';
import { ROWS_PER_PAGE, type TextColumn } from './textColumn';

/** Gives a page after `foldLines`, which it runs when the page is first asked for. */
const getPageFolder = oncePer((column: TextColumn) => {
  const folded = new Array<string>(column.length);
  return (page: number): string => (folded[page] ??= foldLines(column[page]));
});

/** Reads the folded text of rows, quickest in ascending order. */
export function foldedTextReader(column: TextColumn): (row: number) => string {
  const foldedPage = getPageFolder(column);
  let openPage = -1;
  let lines: string[] = [];
  return (row) => {
    const page = Math.floor(row / ROWS_PER_PAGE);
    if (page !== openPage) lines = foldedPage((openPage = page)).split('\n');
    // A folded page also begins with a line break.
    return lines[(row % ROWS_PER_PAGE) + 1];
  };
}
