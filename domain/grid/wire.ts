import { z } from 'zod';
import { GRID_FUELS, type GridMix } from './fuels';

// A field with a default is absent from the responses that version 1.0.0 of the app has cached.

/** In UTC, such as "2025-05-01T09:00:00Z". An hour is named by its start. */
const instant = z.iso.datetime();
const fuel = z.enum(GRID_FUELS);
const mw = z.number().nonnegative();
const gPerKwh = z.number().nonnegative();
const percent = z.number().min(0).max(100);

/** Direct CO₂ and renewable share of one hour's domestic generation. */
const figures = { carbonIntensityGPerKwh: gPerKwh, renewablePct: percent };

const descriptionSchema = z.object({
  countryCode: z.string().length(3),
  countryName: z.string(),
  /** Such as "CAL" and "California". Both are null for a country. */
  zone: z.string().nullable().default(null),
  zoneName: z.string().nullable().default(null),
  /** An IANA name. A country with several has that of its capital or main grid. */
  timeZone: z.string(),
  /** The part of the country or zone that the figures cover, or null for all of it. */
  area: z.string().nullable(),
});

/** A label to show with every figure, such as "Simulated". */
const notice = z.string().nullable();

/** The latest complete and plausible hour. */
export const gridHeadlineSchema = z.object({
  /** When the server last got data from the source. */
  fetchedAt: instant,
  headlineHour: instant,
  /** The end of the headline hour, or the time of its last spot reading. */
  measuredUntil: instant.nullable().default(null),
  ...figures,
  /** The share whose fuel the source does not name. */
  unknownPct: percent,
  /** The feed has a large series that the server cannot classify, which the figures omit. */
  hasLargeUnknownSeries: z.boolean().default(false),
  mwByFuel: z.partialRecord(fuel, mw),
  /** Regions that run too late to be added to the others. */
  regionsLeftOut: z.array(z.string()),
  /** As of the response. A client that caches it recomputes this with `staleReasonOnDevice`. */
  stale: z.boolean(),
});

/** Consecutive hours that end with the headline hour, as whole numbers. Null is a gap. */
const hourlyFiguresSchema = z.object({
  firstHour: instant,
  carbonIntensityGPerKwh: z.array(gPerKwh.nullable()),
  renewablePct: z.array(percent.nullable()),
});

export const pointSchema = z.object({ period: instant, fuel, mw });

export const weekSchema = hourlyFiguresSchema.extend({
  mwByFuel: z.partialRecord(fuel, z.array(mw.nullable())),
});

/** The three hours of the local day with the lowest mean intensity over the last week. */
const usualHoursSchema = z.object({
  /** Local times, such as "11:00". The end can be past midnight. */
  startTime: z.string(),
  endTime: z.string(),
  carbonIntensityGPerKwh: gPerKwh,
  /** The mean of all 24 hours, for comparison. */
  dayMeanGPerKwh: gPerKwh,
  /** The length of the history that the means rest on. */
  dayCount: z.number().positive(),
});

const forecastSchema = z.object({
  /** g/kWh by the publisher's own method, or renewable output in % of load, which can pass 100. */
  measure: z.enum(['carbon_intensity', 'renewable_share_of_load']),
  source: z.string(),
  credit: z.string(),
  fetchedAt: instant,
  stepMinutes: z.number().positive(),
  /** Oldest first, stamped at the start of the period. Gaps are left out. */
  points: z.array(z.object({ period: instant, value: z.number().nonnegative() })),
});

/** The response of `GET /grid/{countryCode}` and `GET /grid/{countryCode}/{zone}`. */
export const gridSnapshotSchema = z.object({
  ...descriptionSchema.shape,
  ...gridHeadlineSchema.shape,
  /** Hourly means of the 24 hours that end with the headline hour, oldest first. Gaps are left out. */
  points: z.array(pointSchema),
  /** Those of the 24 hours that are complete, oldest first. */
  hours: z.array(z.object({ period: instant, ...figures })),
  week: weekSchema.nullable().default(null),
  /** Null until each hour of the day has three days of history. */
  usualCleanestHours: usualHoursSchema.nullable().default(null),
  /** Also null for a measure that is newer than this version. */
  forecast: forecastSchema.nullable().default(null).catch(null),
  /** The country's factor for each fuel in `points`. */
  emissionFactorsGPerKwh: z.partialRecord(fuel, gPerKwh).default({}),
  /** The factor given to the "thermal" series, or null if there is none. */
  thermalGPerKwh: gPerKwh.nullable(),
  /** The publisher's short name. */
  source: z.string(),
  /** The line that the publisher's terms ask for. */
  credit: z.string(),
  /** A known weakness of this grid's feed, as a sentence. */
  caveat: z.string().nullable(),
  notice,
});

/** Reads a fuel that is newer than this version as unknown fuel, so that totals stay correct. */
export const lenientFuelSchema = fuel.catch('other');

export const lenientMixSchema = z.record(z.string(), mw).transform((mwByName) => {
  const mix: GridMix = {};
  for (const [name, fuelMw] of Object.entries(mwByName)) {
    const knownFuel = lenientFuelSchema.parse(name);
    mix[knownFuel] = (mix[knownFuel] ?? 0) + fuelMw;
  }
  return mix;
});

/** An array without the entries that fail `entrySchema`. */
function createLenientArraySchema<Entry>(entrySchema: z.ZodType<Entry>): z.ZodType<Entry[]> {
  return z
    .array(z.unknown())
    .transform((entries) => entries.flatMap((entry) => entrySchema.safeParse(entry).data ?? []));
}

const entriesSchema = createLenientArraySchema(
  descriptionSchema.extend({
    /** Null until the grid has data. */
    headline: gridHeadlineSchema.extend({ mwByFuel: lenientMixSchema }).nullable(),
    /** The last 24 hours. */
    day: hourlyFiguresSchema.nullable().default(null),
    /** As in the snapshot. Absent until the grid has data. */
    source: z.string().optional(),
    credit: z.string().optional(),
  }),
);

/** The response of `GET /grid`: every covered country and zone, by name. */
export const gridListSchema = z.object({
  countries: entriesSchema,
  zones: entriesSchema.default([]),
  notice,
});

export type GridDescription = z.infer<typeof descriptionSchema>;
export type GridHeadline = z.infer<typeof gridHeadlineSchema>;
export type HourlyFigures = z.infer<typeof hourlyFiguresSchema>;
export type GridWeek = z.infer<typeof weekSchema>;
export type UsualHours = z.infer<typeof usualHoursSchema>;
export type GridForecast = z.infer<typeof forecastSchema>;
export type GridSnapshot = z.infer<typeof gridSnapshotSchema>;
export type GridList = z.infer<typeof gridListSchema>;
export type GridListEntry = GridList['countries'][number];
