import { parse } from 'papaparse';
import { formatNumber } from '../../format/format';
import { parseAmount } from '../../format/typedNumber';
import { fold } from '../../util/fold';
import { MAX_LIST_PLANTS } from '../limits';

/** Several times the size of an exported list of `MAX_LIST_PLANTS`. */
export const MAX_IMPORT_BYTES = 10_000_000;

/** One row of an imported file. A cell that the file lacks is an empty string. */
export interface ImportEntry {
  /** As a spreadsheet numbers it, from 1. */
  rowNumber: number;
  id: string;
  name: string;
  country: string;
  fuel: string;
  capacity: string;
}

type Field = Exclude<keyof ImportEntry, 'rowNumber'>;

/** The headings of each field, folded and without spaces, in order of preference. */
// prettier-ignore
const HEADINGS: Record<Field, string[]> = {
  id: ['wattglobeid', 'plantid', 'plantids', 'id', 'ids'],
  name: [
    'plantname', 'plantnames', 'plantprojectname', 'powerplant', 'powerstation', 'plant', 'name',
    'names', 'plants', 'stationname', 'station', 'projectname', 'project', 'facilityname',
    'facility', 'sitename', 'site',
  ],
  country: ['countrycode', 'iso3', 'country', 'countryname', 'countryarea'],
  fuel: ['fuel', 'primaryfuel', 'fueltype', 'type', 'technology'],
  capacity: ['capacitymw', 'installedcapacitymw', 'capacity', 'mw'],
};

const DELIMITERS = [',', ';', '\t', '|'];

/** Always passed to Papa Parse, whose detection of line endings takes quadratic time on Hermes. */
const NEWLINE = '\n';

/** How many rows are searched for the header, which may stand below titles and notes. */
const HEADER_SEARCH_ROW_COUNT = 30;

// These bound the work on a file of another kind, which can be one very long line.
const HEADER_SEARCH_LENGTH = 50_000;
const MAX_CELL_LENGTH = 500;

/** A comment, or a spreadsheet's sum row. */
const NOT_A_PLANT = /^(#\s|(grand |sub)?totals?:?$)/i;

interface Header {
  delimiter: string;
  rowIndex: number;
  cells: string[];
  columnIndexes: Partial<Record<Field, number>>;
}

/** Removes padding, and the apostrophe that keeps a spreadsheet from reading text as a formula. */
const cleanCell = (cell = ''): string => cell.trim().replace(/^'/, '').slice(0, MAX_CELL_LENGTH);

function findColumnIndexes(cells: readonly string[]): Header['columnIndexes'] {
  const keys = cells.map((cell) => fold(cell).replaceAll(' ', ''));
  return Object.fromEntries(
    Object.entries(HEADINGS).flatMap(([field, headings]) => {
      const heading = headings.find((candidate) => keys.includes(candidate));
      return heading === undefined ? [] : [[field, keys.indexOf(heading)]];
    }),
  );
}

/** The row and delimiter that give the most known headings, among them an id or a name. */
function findHeader(text: string): Header | undefined {
  const countFields = (header: Header): number => Object.keys(header.columnIndexes).length;
  const candidates = DELIMITERS.flatMap((delimiter) =>
    parse<string[]>(text, {
      delimiter,
      newline: NEWLINE,
      preview: HEADER_SEARCH_ROW_COUNT,
    }).data.map((cells, rowIndex) => ({
      delimiter,
      rowIndex,
      cells,
      columnIndexes: findColumnIndexes(cells),
    })),
  ).filter(({ columnIndexes }) => 'id' in columnIndexes || 'name' in columnIndexes);
  const maxFieldCount = Math.max(...candidates.map(countFields));
  return candidates.find((header) => countFields(header) === maxFieldCount);
}

/** Without `header`, Papa Parse detects the delimiter. */
function parseRows(text: string, header: Header | undefined): string[][] {
  const { data, errors, meta } = parse<string[]>(text, {
    delimiter: header?.delimiter,
    newline: NEWLINE,
  });
  const quoteError = errors.find(({ type }) => type === 'Quotes');
  if (quoteError) {
    const rowNumber = formatNumber((quoteError.row ?? 0) + 1);
    throw new Error(`Row ${rowNumber} has a stray quotation mark. Remove it and try again.`, {
      cause: quoteError,
    });
  }
  // In a file of one column, an unquoted comma is part of a name.
  const isSingleColumn = header
    ? header.cells.length === 1
    : errors.some(({ type }) => type === 'Delimiter');
  return isSingleColumn ? data.map((cells) => [cells.join(meta.delimiter)]) : data;
}

function readHeadedRow(cells: string[], { columnIndexes }: Header): Record<Field, string> {
  const readCell = (index?: number): string => (index === undefined ? '' : cleanCell(cells[index]));
  const id = readCell(columnIndexes.id);
  const name = readCell(columnIndexes.name);
  return {
    // A lone column may hold ids or names, whatever its heading.
    id: 'id' in columnIndexes ? id : name,
    name: name || id,
    country: readCell(columnIndexes.country),
    fuel: readCell(columnIndexes.fuel),
    capacity: readCell(columnIndexes.capacity),
  };
}

/** Takes the first cell that is not a number, such as a rank, for an id or a name. */
function readHeaderlessRow(cells: string[]): Record<Field, string> {
  const text = cells.map(cleanCell).find((cell) => cell !== '' && parseAmount(cell) === null) ?? '';
  return { id: text, name: text, country: '', fuel: '', capacity: '' };
}

/** The distinct rows of a CSV of plant ids or names. Throws a message for the user. */
export function readImportEntries(fileText: string): ImportEntry[] {
  if (fileText.includes('\0')) {
    throw new Error('This file is not UTF-8 text. In your spreadsheet, save it as “CSV UTF-8”.');
  }
  const text = fileText.replace(/\r\n?/g, NEWLINE).trimEnd();
  const header = findHeader(text.slice(0, HEADER_SEARCH_LENGTH));
  const headerName = header && readHeadedRow(header.cells, header).name;

  const entriesByContent = new Map<string, ImportEntry>();
  parseRows(text, header).forEach((cells, rowIndex) => {
    if (header && rowIndex <= header.rowIndex) return;
    const fields = header ? readHeadedRow(cells, header) : readHeaderlessRow(cells);
    if (fields.name === '' || fields.name === headerName || NOT_A_PLANT.test(fields.name)) return;
    const content = Object.values(fields).join('\n');
    if (entriesByContent.has(content)) return;
    if (entriesByContent.size === MAX_LIST_PLANTS) {
      throw new Error(
        `A list holds at most ${formatNumber(MAX_LIST_PLANTS)} plants, and this file has more rows. Split it first.`,
      );
    }
    entriesByContent.set(content, { rowNumber: rowIndex + 1, ...fields });
  });

  if (entriesByContent.size === 0) throw new Error('This file has no plant ids or names.');
  return [...entriesByContent.values()];
}

/** Whether the name of `entry` had bytes that are not UTF-8, which decode to U+FFFD. */
export const hasUndecodedName = (entry: ImportEntry): boolean => entry.name.includes('\uFFFD');
