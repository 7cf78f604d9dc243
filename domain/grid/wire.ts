import { z } from 'zod';
import { GRID_FUELS } from './fuels';

/** In UTC, such as "2025-05-01T09:00:00Z". An hour is named by its start. */
const instant = z.iso.datetime();
const fuel = z.enum(GRID_FUELS);
const mw = z.number().nonnegative();
const percent = z.number().min(0).max(100);

/** Direct CO₂ and renewable share of one hour's domestic generation. */
const figures = {
  carbonIntensityGPerKwh: z.number().nonnegative(),
  renewablePct: percent,
};

const country = {
  countryCode: z.string().length(3),
  countryName: z.string(),
  /** An IANA name. A country with several has that of its capital or main grid. */
  timeZone: z.string(),
  /** The part of the country that the figures cover, or null for all of it. */
  area: z.string().nullable(),
};

/** A label to show with every figure, such as "Simulated". */
const notice = z.string().nullable();

/** The latest complete hour. */
export const gridHeadlineSchema = z.object({
  /** When the server last got data from the source. */
  fetchedAt: instant,
  headlineHour: instant,
  ...figures,
  /** The share whose fuel the source does not name. */
  unknownPct: percent,
  mwByFuel: z.partialRecord(fuel, mw),
  /** Regions that run too late to be added to the others. */
  regionsLeftOut: z.array(z.string()),
  /** As of the reply. A reader that keeps the reply works it out again with `staleReason`. */
  stale: z.boolean(),
});

/** The reply of `GET /grid/{countryCode}`. */
export const gridSnapshotSchema = z.object({
  ...country,
  ...gridHeadlineSchema.shape,
  /** Hourly means of the 24 hours that end with the headline hour, oldest first. Gaps are left out. */
  points: z.array(z.object({ period: instant, fuel, mw })),
  /** Those of the 24 hours that are complete, oldest first. */
  hours: z.array(z.object({ period: instant, ...figures })),
  /** The factor given to the "thermal" series, or null if there is none. */
  thermalGPerKwh: z.number().nonnegative().nullable(),
  /** The publisher's short name. */
  source: z.string(),
  /** The line that the publisher's terms ask for. */
  credit: z.string(),
  /** A known weakness of this country's feed, as a sentence. */
  caveat: z.string().nullable(),
  notice,
});

/** An array without the entries that fail `entrySchema`, such as those with a fuel added later. */
function createLenientArraySchema<Entry>(entrySchema: z.ZodType<Entry>): z.ZodType<Entry[]> {
  return z
    .array(z.unknown())
    .transform((entries) => entries.flatMap((entry) => entrySchema.safeParse(entry).data ?? []));
}

/** The reply of `GET /grid`: every covered country, by name. `headline` is null until it has data. */
export const gridListSchema = z.object({
  countries: createLenientArraySchema(
    z.object({ ...country, headline: gridHeadlineSchema.nullable() }),
  ),
  notice,
});

export type GridHeadline = z.infer<typeof gridHeadlineSchema>;
export type GridSnapshot = z.infer<typeof gridSnapshotSchema>;
export type GridList = z.infer<typeof gridListSchema>;
export type GridListEntry = GridList['countries'][number];
