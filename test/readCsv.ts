import { parse } from 'papaparse';

/** The rows of an exported file, each by its columns' names. */
export function readCsv(text: string) {
  const dialect = { delimiter: ',', newline: '\r\n', header: true, skipEmptyLines: true } as const;
  const { data, errors } = parse<Record<string, string>>(text, dialect);
  if (errors.length > 0) throw new Error(errors[0].message);
  return data;
}
