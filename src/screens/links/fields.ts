import type { Dataset } from '../../../domain/dataset/dataset';
import type { LinkError } from '../shared/navigation/routes';
import type { ValueType } from './valueTypes';

export interface ParseContext {
  /** The link's percent-decoded path and query values, by key. */
  texts: ReadonlyMap<string, string>;
  dataset: Dataset;
  /** Fields append to it. */
  errors: LinkError[];
}

/** Maps one route param to one or more keys of a link. */
export interface Field<Value> {
  keys: string[];
  /** Undefined if the link has no valid value for the field. */
  parse: (context: ParseContext) => Value | undefined;
  format: (value: Value) => [key: string, text: string][];
}

/** One field for every param, so that a new param fails compilation until it has one. */
export type Fields<Params> = { [Name in keyof Required<Params>]: Field<NonNullable<Params[Name]>> };

export function defineField<Value>(key: string, type: ValueType<Value>): Field<Value> {
  return {
    keys: [key],
    format: (value) => [[key, type.format(value)]],
    parse({ texts, dataset, errors }) {
      const text = texts.get(key);
      if (text === undefined) return undefined;
      const result = type.schema.safeParse(text);
      if (!result.success) {
        errors.push({ kind: 'invalidValue', subject: `${key}=${text}` });
        return undefined;
      }
      const missing = type.findMissing?.(dataset, result.data);
      if (missing === undefined) return result.data;
      errors.push({ kind: 'notInDataset', subject: missing });
      return undefined;
    },
  };
}

/** An object of fields. A value that equals its entry in `defaults` is left out of the link. */
export function defineObject<Params extends object>(
  fields: Fields<Params>,
  defaults?: Params,
): Field<Params> {
  const entries = Object.entries(fields) as [keyof Params, Field<unknown>][];
  return {
    keys: entries.flatMap(([, field]) => field.keys),
    format: (params) =>
      entries.flatMap(([name, field]) => {
        const value = params[name] ?? null;
        const isDefault = JSON.stringify(value) === JSON.stringify(defaults?.[name] ?? null);
        return isDefault ? [] : field.format(value);
      }),
    parse(context) {
      const values = entries
        .map(([name, field]) => [name, field.parse(context)])
        .filter(([, value]) => value !== undefined);
      return values.length === 0 ? undefined : { ...defaults, ...Object.fromEntries(values) };
    },
  };
}
