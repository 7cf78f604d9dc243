import type { z } from 'zod';

/** The value in `text`, or null if the text is missing, is not JSON or does not fit the schema. */
export function parseJson<Value>(text: string | null, schema: z.ZodType<Value>): Value | null {
  try {
    return text === null ? null : schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
