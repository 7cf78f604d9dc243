import { oncePer } from '../util/memo';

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

/** Reads rows in any order. It notes where a page's lines end as it first comes to them. */
export const textReader = oncePer((column: TextColumn) => {
  const breaksByPage = new Map<number, number[]>();
  return (row: number): string => {
    const line = row % ROWS_PER_PAGE;
    const page = (row - line) / ROWS_PER_PAGE;
    const text = column[page];
    let breaks = breaksByPage.get(page);
    if (!breaks) breaksByPage.set(page, (breaks = [-1]));
    for (let known = breaks.length; known <= line + 1; known++) {
      const next = text.indexOf('\n', breaks[known - 1] + 1);
      breaks[known] = next < 0 ? text.length : next;
    }
    return text.slice(breaks[line] + 1, breaks[line + 1]);
  };
});

/** The first row that holds exactly `text`. */
export function findText(column: TextColumn, text: string): number | undefined {
  for (let page = 0; page < column.length; page++) {
    if (!column[page].includes(text)) continue;
    const line = column[page].split('\n').indexOf(text);
    if (line >= 0) return page * ROWS_PER_PAGE + line;
  }
  return undefined;
}
