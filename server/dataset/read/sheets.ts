import { gunzipSync } from 'node:zlib';
import Papa from 'papaparse';
import readWorkbook from 'read-excel-file/node';
import { messageOf } from '../../../domain/util/errors';

export interface FileFormat {
  /** An .xlsx workbook, or CSV, which may be gzipped (.gz). */
  file: string;
  /** For CSV that is not UTF-8. */
  encoding?: string;
  /** The sheets to read, for a workbook that also holds other tables. */
  sheets?: string[];
}

export interface Sheet {
  /** The file and, in a workbook, the sheet, as errors name them. */
  label: string;
  cells: unknown[][];
}

export async function readSheets(bytes: Buffer, format: FileFormat): Promise<Sheet[]> {
  try {
    return /\.xls.?$/i.test(format.file)
      ? await sheetsOf(bytes, format)
      : [parseCsv(bytes, format)];
  } catch (cause) {
    throw new Error(`${format.file} cannot be read: ${messageOf(cause)}`, { cause });
  }
}

async function sheetsOf(bytes: Buffer, { file, sheets }: FileFormat): Promise<Sheet[]> {
  const workbook = await readWorkbook(bytes);
  const missing = sheets?.find((name) => !workbook.some(({ sheet }) => sheet === name));
  if (missing) throw new Error(`it has no sheet "${missing}"`);
  return workbook
    .filter(({ sheet }) => sheets?.includes(sheet) ?? true)
    .map(({ sheet, data }) => ({ label: `${file}, sheet "${sheet}"`, cells: data }));
}

function parseCsv(bytes: Buffer, { file, encoding }: FileFormat): Sheet {
  const plain = /\.gz$/i.test(file) ? gunzipSync(bytes) : bytes;
  // Papa assumes one line ending for the whole file, and would merge the rows that use another.
  const text = new TextDecoder(encoding, { fatal: true }).decode(plain).replace(/\r\n?/g, '\n');
  const { data, errors } = Papa.parse<string[]>(text, { delimiter: commonestDelimiter });
  if (errors.length > 0) throw new Error(`${errors[0].message} in row ${(errors[0].row ?? 0) + 1}`);
  return { label: file, cells: data };
}

/** Papa's own guess looks at ten lines, and notes above the header mislead it. */
function commonestDelimiter(text: string): string {
  const lastLines = text.trimEnd().slice(-20_000).split('\n');
  const linesWith = (delimiter: string): number =>
    lastLines.filter((line) => line.includes(delimiter)).length;
  return ['\t', ';', ','].reduce((best, next) => (linesWith(next) > linesWith(best) ? next : best));
}
