import { XMLParser } from 'fast-xml-parser';
import JSON5 from 'json5';
import type { HTMLElement } from 'node-html-parser';
import Papa from 'papaparse';
import { z } from 'zod';

export interface Reply {
  headers: Headers;
  bytes: Uint8Array;
}

export function unexpected(fault: string, cause?: unknown): Error {
  return new Error(`Unexpected reply: ${fault}`, { cause });
}

export function checked<Value>(data: unknown, schema: z.ZodType<Value>): Value {
  const result = schema.safeParse(data);
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues;
  throw unexpected(path.length > 0 ? `${path.join('.')}: ${message}` : message);
}

export function textOf({ bytes }: Reply, encoding = 'utf-8'): string {
  return new TextDecoder(encoding).decode(bytes);
}

/** The first group of the pattern, for data that sits inside a page. */
export function extract(text: string, pattern: RegExp, what: string): string {
  const found = pattern.exec(text);
  if (!found) throw unexpected(`it has no ${what}`);
  return found[1];
}

export function elementOf(page: HTMLElement, selector: string): HTMLElement {
  const element = page.querySelector(selector);
  if (!element) throw unexpected(`it has no ${selector}`);
  return element;
}

export function checkedJson<Value>(text: string, schema: z.ZodType<Value>): Value {
  let data: unknown;
  try {
    data = JSON.parse(text);
  } catch (error) {
    throw unexpected('it is not JSON', error);
  }
  return checked(data, schema);
}

/** Parses a JavaScript literal without evaluating it. */
export function parseJavaScriptLiteral<Value>(text: string, schema: z.ZodType<Value>): Value {
  let data: unknown;
  try {
    data = JSON5.parse(text);
  } catch (error) {
    throw unexpected('it is not a JavaScript literal', error);
  }
  return checked(data, schema);
}

export function jsonOf<Value>(reply: Reply, schema: z.ZodType<Value>): Value {
  return checkedJson(textOf(reply), schema);
}

const xmlParser = new XMLParser({
  ignoreDeclaration: true,
  ignorePiTags: true,
  parseTagValue: false,
  processEntities: false,
});

export function xmlOf<Value>(reply: Reply, schema: z.ZodType<Value>): Value {
  const text = textOf(reply);
  const document: object = xmlParser.parse(text);
  // The parser accepts a document that breaks off, which would silently lose fuels.
  if (!text.includes(`</${Object.keys(document)[0]}>`)) throw unexpected('it is not whole XML');
  return checked(document, schema);
}

/** An XML element that can occur any number of times. */
export function repeated<Value>(schema: z.ZodType<Value>): z.ZodType<Value[]> {
  return z.preprocess((value) => [value].flat(), z.array(schema)).default([]);
}

/** The rows of a CSV text, as objects keyed by its header. */
export function checkedCsv<Row>(text: string, rowSchema: z.ZodType<Row>): Row[] {
  const { data } = Papa.parse(text, { header: true, delimiter: ',', skipEmptyLines: 'greedy' });
  return checked(data, z.array(rowSchema));
}

/** As `checkedCsv`, but refuses a text whose first line lacks `heading`, such as an error page. */
export function parseCsvWithHeading<Row>(
  text: string,
  heading: string,
  rowSchema: z.ZodType<Row>,
): Row[] {
  const [firstLine] = text.split('\n', 1);
  if (!firstLine.includes(heading)) throw unexpected(`it has no heading "${heading}"`);
  return checkedCsv(text, rowSchema);
}
