import Papa from 'papaparse';
import readWorkbook from 'read-excel-file/node';

export interface FileFormat {
  /** An .xlsx workbook, or CSV or JSON, which may be gzipped (.gz). */
  file: string;
  /** For text that is not UTF-8. */
  encoding?: string;
  /** The sheets to read, for a workbook that also holds other tables. */
  sheets?: string[];
}

export interface Sheet {
  /** Null for CSV. */
  name: string | null;
  /** The file and, in a workbook, the sheet, as errors name them. */
  label: string;
  cells: unknown[][];
}

export async function parseSheets(bytes: Buffer, format: FileFormat): Promise<Sheet[]> {
  return /\.xls.?$/i.test(format.file) ? parseWorkbook(bytes, format) : [parseCsv(bytes, format)];
}

export function decodeText(bytes: Buffer, encoding = 'utf-8'): string {
  try {
    return new TextDecoder(encoding, { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new Error(
      `it is not valid ${encoding}. Save it as ${encoding}, or set its "encoding" in ` +
        'server/dataset/manifest.ts, for example to "windows-1252" or "utf-16le"',
      { cause },
    );
  }
}

/**
 * read-excel-file recurses once for every 7 ms of parsing, so a slow machine needs a deep stack.
 * The scripts in package.json set `--stack-size` for that.
 */
async function parseWorkbook(bytes: Buffer, { file, sheets }: FileFormat): Promise<Sheet[]> {
  const workbook = await readWorkbook(bytes);
  const missing = sheets?.find((name) => !workbook.some(({ sheet }) => sheet === name));
  if (missing) throw new Error(`it has no sheet "${missing}"`);
  return workbook
    .filter(({ sheet }) => sheets?.includes(sheet) ?? true)
    .map(({ sheet, data }) => ({ name: sheet, label: `${file}, sheet "${sheet}"`, cells: data }));
}

function parseCsv(bytes: Buffer, { file, encoding }: FileFormat): Sheet {
  // Papa assumes one line ending for the whole file, and would merge the rows that use another.
  const text = decodeText(bytes, encoding).replace(/\r\n?/g, '\n');
  const { data, errors } = Papa.parse<string[]>(text, { delimiter: commonestDelimiter });
  if (errors.length > 0) throw new Error(`${errors[0].message} in row ${(errors[0].row ?? 0) + 1}`);
  return { name: null, label: file, cells: data };
}

/** Papa's own guess looks at ten lines, and notes above the header mislead it. */
function commonestDelimiter(text: string): string {
  const lastLines = text.trimEnd().slice(-20_000).split('\n');
  const linesWith = (delimiter: string): number =>
    lastLines.filter((line) => line.includes(delimiter)).length;
  return ['\t', ';', ','].reduce((best, next) => (linesWith(next) > linesWith(best) ? next : best));
}
