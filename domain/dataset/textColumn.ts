/**
 * A column of one-line texts, joined into pages. A few hundred long strings parse several times
 * faster than 100,000 short ones and take half the memory, and a screen shows only a few rows.
 */
export type TextColumn = string[];

export const ROWS_PER_PAGE = 64;

export function packText(texts: readonly string[]): TextColumn {
  const broken = texts.find((text) => text.includes('\n'));
  if (broken !== undefined) throw new Error(`${JSON.stringify(broken)} holds a line break`);

  const pages: TextColumn = [];
  for (let start = 0; start < texts.length; start += ROWS_PER_PAGE) {
    pages.push(texts.slice(start, start + ROWS_PER_PAGE).join('\n'));
  }
  return pages;
}

/** Puts several texts on one line. */
export function joinCells(texts: readonly string[]): string {
  const broken = texts.find((text) => text.includes('\t'));
  if (broken !== undefined) throw new Error(`${JSON.stringify(broken)} holds a tab`);
  return texts.join('\t');
}

export function splitCells(line: string): string[] {
  return line === '' ? [] : line.split('\t');
}

export function unpackText(column: TextColumn): string[] {
  return column.flatMap((page) => page.split('\n'));
}

export function textReader(column: TextColumn): (row: number) => string {
  return lineReader((page) => column[page].split('\n'));
}

/** Reads rows from pages. It keeps the last page open, so that reading in order is cheap. */
export function lineReader(linesOf: (page: number) => string[]): (row: number) => string {
  let openPage = -1;
  let lines: string[] = [];
  return (row) => {
    const page = Math.floor(row / ROWS_PER_PAGE);
    if (page !== openPage) {
      lines = linesOf(page);
      openPage = page;
    }
    return lines[row % ROWS_PER_PAGE];
  };
}

/** The first row that holds exactly `text`. */
export function findText(column: TextColumn, text: string): number | undefined {
  for (let page = 0; page < column.length; page++) {
    if (!column[page].includes(text)) continue;
    const line = column[page].split('\n').indexOf(text);
    if (line >= 0) return page * ROWS_PER_PAGE + line;
  }
  return undefined;
}
