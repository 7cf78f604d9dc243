import { z } from 'zod';
import { CONTINENTS } from '../model/continents';

const sourceSchema = z.object({
  id: z.string(),
  publisher: z.string(),
  title: z.string(),
  release: z.string(),
  licence: z.string(),
  licenceUrl: z.string().nullable(),
  url: z.string(),
  note: z.string(),
});

const seriesByFuelSchema = z.record(z.string(), z.array(z.number().nullable()));

const countrySchema = z.object({
  code: z.string().length(3),
  name: z.string(),
  continent: z.enum(CONTINENTS),
  coalPhaseOutYear: z.int().nullable(),
  national: z
    .object({
      capacityYear: z.int().nullable(),
      capacityMw: z.record(z.string(), z.number()),
      years: z.array(z.int()),
      generationTwh: seriesByFuelSchema,
      capacityMwByYear: seriesByFuelSchema,
    })
    .nullable(),
});

/** The fields of a plant file that are not columns. Added fields pass. */
export const headerSchema = z.object({
  version: z.string().min(1),
  publishedDate: z.iso.date(),
  notice: z.string().nullable(),
  sources: z.array(sourceSchema).min(1),
  missingSources: z.array(sourceSchema),
  countries: z.array(countrySchema).min(1),
  countryGroups: z.array(
    z.object({ id: z.string(), name: z.string(), countryCodes: z.array(z.string()) }),
  ),
  batteryCountryCodes: z.array(z.string()),
  renamedIds: z.record(z.string(), z.string()),
  urlPrefixes: z.array(z.string().nullable()),
  borderShares: z.array(z.object({ row: z.int(), country: z.int(), capacityMw: z.number() })),
  provenances: z.array(
    z.object({
      co2Year: z.int().nullable(),
      co2SourceId: z.string().nullable(),
      likelyRange: z.tuple([z.number(), z.number()]).nullable(),
    }),
  ),
  regions: z.array(z.object({ id: z.string(), name: z.string(), countryCode: z.string() })),
  technologySets: z.array(z.array(z.string())),
});
