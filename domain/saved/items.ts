import { z } from 'zod';
import { STATUSES } from '../model/status';

export const MIN_COMPARED = 2;
export const MAX_COMPARED = 4;

/** The name is kept so that a plant which leaves the dataset can still be told from the others. */
export const plantRefSchema = z.object({ id: z.string().min(1), name: z.string() });

const tonnes = z.number().nonnegative();

// A name's length is checked when it is typed, not here: a later Unicode may count differently.
const itemSchema = z.object({
  id: z.uuid(),
  name: z.string().min(1),
  createdAt: z.iso.datetime(),
  /** Version 1.0.0 stored it only for lists. */
  updatedAt: z.iso.datetime().optional(),
});

const listSchema = itemSchema.extend({
  kind: z.literal('list'),
  plants: z.array(plantRefSchema),
  updatedAt: z.iso.datetime(),
});

const comparisonSchema = itemSchema.extend({
  kind: z.literal('comparison'),
  plants: z.array(plantRefSchema).min(MIN_COMPARED).max(MAX_COMPARED),
});

/** Holds every figure that the Calculator shows, so that none changes with the dataset or the year. */
const calculationSchema = itemSchema.extend({
  kind: z.literal('calculation'),
  plant: plantRefSchema,
  datasetVersion: z.string(),
  status: z.enum(STATUSES),
  capacityMw: z.number().nonnegative(),
  capacityFactor: z.number().min(0).max(1),
  emissionFactor: z.number().nonnegative(),
  annualT: tonnes,
  yearsInService: z.int().nonnegative().nullable(),
  lifetimeT: tonnes.nullable(),
  lifetimeByUnitT: tonnes.nullable(),
  // Version 1.0.0 stored none of the following fields.
  /** The label of `annualT`, such as "Reported 2025". */
  basisLabel: z.string().optional(),
  /** The retired units that `lifetimeByUnitT` includes, and those it omits for lack of dates. */
  retiredUnitCount: z.int().nonnegative().optional(),
  undatedUnitCount: z.int().nonnegative().optional(),
});

export const savedItemSchema = z.discriminatedUnion('kind', [
  listSchema,
  comparisonSchema,
  calculationSchema,
]);

export type PlantRef = z.infer<typeof plantRefSchema>;
export type PlantList = z.infer<typeof listSchema>;
export type Comparison = z.infer<typeof comparisonSchema>;
export type Calculation = z.infer<typeof calculationSchema>;
export type SavedItem = z.infer<typeof savedItemSchema>;

export type Kind = SavedItem['kind'];
export type ItemOf<K extends Kind> = Extract<SavedItem, { kind: K }>;

/** What an item holds, without what it is given on being saved. */
export type Content<Item = SavedItem> = Item extends SavedItem
  ? Omit<Item, 'id' | 'name' | 'createdAt' | 'updatedAt'>
  : never;

export function plantsOf(item: SavedItem): PlantRef[] {
  return item.kind === 'calculation' ? [item.plant] : item.plants;
}

/** When `item` was last written, as an ISO timestamp. */
export function getUpdatedAt(item: SavedItem): string {
  return item.updatedAt ?? item.createdAt;
}

/** Stamps an edit. The stamp increases even if the clock goes back, since a restore compares them. */
export function stampEdit<Item extends SavedItem>(item: Item, now: Date): Item {
  const updatedAtMs = Math.max(now.getTime(), Date.parse(getUpdatedAt(item)) + 1);
  return { ...item, updatedAt: new Date(updatedAtMs).toISOString() };
}
