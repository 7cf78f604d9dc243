import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import type { z } from 'zod';
import { messageOf } from '../../../domain/util/errors';
import { decodeText, parseSheets, type FileFormat, type Sheet } from './sheets';
import { parseTable, type Layout, type RowOf } from './table';

/** One file of a source. Every error names the file. */
export interface SourceFile {
  /** Reads the sheets that have `layout`, of those whose name matches `sheetPattern`. */
  readTable<Columns extends Layout>(
    layout: Columns,
    sheetPattern?: RegExp,
  ): Promise<RowOf<Columns>[]>;
  readJson<Value>(schema: z.ZodType<Value>): Promise<Value>;
}

export function openSourceFile(directory: string, format: FileFormat): SourceFile {
  const { file, encoding } = format;
  // A workbook takes seconds to parse and can hold several tables.
  let sheets: Promise<Sheet[]> | undefined;

  async function parseFile<Value>(parse: (bytes: Buffer) => Value): Promise<Awaited<Value>> {
    try {
      const bytes = await readFile(path.resolve(directory, file));
      return await parse(/\.gz$/i.test(file) ? gunzipSync(bytes) : bytes);
    } catch (cause) {
      throw new Error(`${file} cannot be read: ${messageOf(cause)}`, { cause });
    }
  }

  return {
    async readTable(layout, sheetPattern) {
      sheets ??= parseFile((bytes) => parseSheets(bytes, format));
      const matches = (await sheets).filter(({ name }) => sheetPattern?.test(name ?? '') ?? true);
      if (matches.length === 0)
        throw new Error(`${file} has no sheet that matches ${sheetPattern}`);
      return parseTable(matches, layout);
    },
    async readJson(schema) {
      const json = await parseFile((bytes): unknown => JSON.parse(decodeText(bytes, encoding)));
      const result = schema.safeParse(json);
      if (result.success) return result.data;
      const [issue] = result.error.issues;
      throw new Error(`${file}, at ${issue.path.join('.') || 'the root'}: ${issue.message}`);
    },
  };
}
