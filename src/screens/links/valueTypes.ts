import { z } from 'zod';
import { findCountry, type Dataset } from '../../../domain/dataset/dataset';
import { isGridId } from '../../../domain/grid/grids';
import type { Camera } from '../../../domain/map/markers';
import { MAX_ZOOM, MIN_ZOOM } from '../../../domain/map/markerSize';
import { FUELS } from '../../../domain/model/fuels';
import { findCompany } from '../../../domain/owners/companyTable';
import { findArea, type AreaId } from '../../../domain/query/area';
import { listComparableAreas } from '../../../domain/rankings/comparison';

/** How one value is written in a link, and how it is checked when it is read. */
export interface ValueType<Value> {
  /** Parses the percent-decoded text. */
  schema: z.ZodType<Value, string>;
  format: (value: Value) => string;
  /** Returns the part of `value` that `dataset` does not have, if any. */
  findMissing?: (dataset: Dataset, value: Value) => string | undefined;
}

const decimalSchema = z
  .string()
  .regex(/^-?\d+(\.\d+)?(e[+-]\d+)?$/)
  .transform(Number);

function createSplitSchema(separator: string): z.ZodType<string[], string> {
  return z.string().transform((text) => (text === '' ? [] : text.split(separator)));
}

export function defineEnum<const Values extends readonly string[]>(
  values: Values,
): ValueType<Values[number]> {
  return { schema: z.literal(values), format: String };
}

export function defineKeyEnum<Key extends string>(table: Record<Key, unknown>): ValueType<Key> {
  return defineEnum(Object.keys(table) as Key[]);
}

export function defineNumber(schema: z.ZodType<number, number>): ValueType<number> {
  return { schema: decimalSchema.pipe(schema), format: String };
}

/** A list of distinct items. */
export function defineList<Item>(
  item: ValueType<Item>,
  { separator = ',', maxLength = Infinity } = {},
): ValueType<Item[]> {
  return {
    schema: createSplitSchema(separator)
      .pipe(z.array(item.schema).max(maxLength))
      .refine((items) => new Set(items).size === items.length),
    format: (items) => items.map(item.format).join(separator),
    findMissing: (dataset, items) =>
      items.map((value) => item.findMissing?.(dataset, value)).find(Boolean),
  };
}

/** A list that its route holds as one comma-separated string. */
export function defineJoinedList<Item>(
  item: ValueType<Item>,
  maxLength?: number,
): ValueType<string> {
  const list = defineList(item, { maxLength });
  return {
    schema: list.schema.transform(list.format),
    format: String,
    findMissing: (dataset, text) => list.findMissing?.(dataset, list.schema.parse(text)),
  };
}

/** An id or name that the dataset must have. */
function defineReference<Id extends string = string>(
  isInDataset: (dataset: Dataset, id: Id) => boolean,
  pattern = /./,
): ValueType<Id> {
  return {
    schema: z
      .string()
      .regex(pattern)
      .transform((text) => text as Id),
    format: String,
    findMissing: (dataset, id) => (isInDataset(dataset, id) ? undefined : id),
  };
}

const hasArea = (dataset: Dataset, id: string): boolean => findArea(dataset, id) !== undefined;

export const BOOLEAN: ValueType<boolean> = { schema: z.stringbool(), format: String };
export const SAVED_ITEM_ID: ValueType<string> = { schema: z.uuid(), format: String };
export const FUEL = defineEnum(FUELS);

/** `rowOf` also resolves the ids of earlier releases. */
export const PLANT_ID = defineReference((dataset, id) => dataset.rowOf(id) !== undefined);
/** Not checked against the dataset, because Compare names a missing plant and shows the others. */
export const COMPARED_PLANT_ID: ValueType<string> = {
  schema: z.string().regex(/^\S{1,80}$/),
  format: String,
};
export const COMPANY_NAME = defineReference(
  (dataset, name) => findCompany(dataset, name) !== undefined,
);
export const TECHNOLOGY = defineReference(({ technologySets }, name) =>
  technologySets.some((names) => names.includes(name)),
);

export const AREA_ID = defineReference<AreaId>(hasArea);
export const MULTI_COUNTRY_AREA_ID = defineReference<AreaId>(hasArea, /^(world|continent|group)/);
export const COMPARABLE_AREA_ID = defineReference((dataset, areaId) =>
  listComparableAreas(dataset).some(({ id }) => id === areaId),
);
export const COUNTRY_CODE = defineReference((dataset, code) => hasArea(dataset, `country:${code}`));
export const COUNTRY_GROUP_ID = defineReference((dataset, id) => hasArea(dataset, `group:${id}`));
export const REGION_ID = defineReference((dataset, id) => hasArea(dataset, `region:${id}`));

/** Any country is accepted, because a newer server can cover more than `isGridId` knows. */
export const GRID_COUNTRY_CODE = defineReference(
  (dataset, code) => isGridId(code) || findCountry(dataset, code) !== undefined,
  /^[A-Z]{3}$/,
);

const roundTo = (value: number, digitCount: number): number => Number(value.toFixed(digitCount));

/** "latitude,longitude,zoom". */
export const CAMERA: ValueType<Camera> = {
  schema: createSplitSchema(',')
    .pipe(
      z.tuple([
        decimalSchema.pipe(z.number().min(-90).max(90)),
        decimalSchema.pipe(z.number().min(-180).max(180)),
        decimalSchema.pipe(z.number().min(MIN_ZOOM).max(MAX_ZOOM)),
      ]),
    )
    .transform(([lat, lon, zoom]) => ({ lat, lon, zoom })),
  format({ lat, lon, zoom }) {
    // A pan across the antimeridian can leave `lon` outside ±180.
    const wrappedLon = Math.abs(lon) <= 180 ? lon : lon - 360 * Math.round(lon / 360);
    return [roundTo(lat, 4), roundTo(wrappedLon, 4), roundTo(zoom, 2)].join();
  },
};
