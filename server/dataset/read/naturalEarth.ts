import type { Position } from 'geojson';
import { z } from 'zod';
import { countryCodeOf } from '../geo/countries';
import { REGION_NAMES } from '../geo/regionNames';
import { createRegion, type RegionArea } from '../geo/regions';
import type { SourceFile } from '../table/sourceFile';
import type { SourceTotals } from './record';

const nameSchema = z.string().trim().nullable();

const propertiesSchema = z.object({
  iso_a2: z.string(),
  iso_3166_2: z.string(),
  name: nameSchema,
  name_en: nameSchema,
  name_alt: nameSchema,
  region: nameSchema,
  geonunit: nameSchema,
});

/** Checked in place, because an array schema would copy over a million positions. */
const ringSchema = z.custom<Position[]>(
  (ring) => Array.isArray(ring) && ring.flat().every(Number.isFinite),
  'expected positions of numbers',
);

const geometrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Polygon'), coordinates: z.array(ringSchema) }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(z.array(ringSchema)) }),
]);

const collectionSchema = z.object({
  features: z.array(z.object({ properties: propertiesSchema, geometry: geometrySchema })),
});

/** Where the file's areas are counties or municipalities, the property that names the level above. */
const PARENT_PROPERTIES: Partial<Record<string, 'region' | 'geonunit'>> = {
  BIH: 'region',
  ESP: 'region',
  FRA: 'region',
  GBR: 'geonunit',
  ITA: 'region',
  LVA: 'region',
  MLT: 'region',
  PHL: 'region',
  SVN: 'region',
  UGA: 'region',
};

const REDUNDANT_WORDS = /^(Emirate|Republic) of | (Prefecture|Community Development Council)$/;

/** Reads Natural Earth's states and provinces. */
export async function readRegionAreas(
  file: SourceFile,
): Promise<{ areas: RegionArea[]; totals: SourceTotals }> {
  const { features } = await file.readJson(collectionSchema);
  const areas = features.flatMap(({ properties, geometry }) => {
    const names = readNames(properties);
    return names ? { ...names, geometry } : [];
  });
  return { areas, totals: { areas: features.length } };
}

/** Null for an area without a name or a country. */
function readNames(
  properties: z.infer<typeof propertiesSchema>,
): Omit<RegionArea, 'geometry'> | null {
  // The file lists Crimea and Sevastopol under Russia, with Ukrainian codes. GEM follows the codes.
  const countryCode = properties.iso_3166_2.startsWith('UA-')
    ? 'UKR'
    : countryCodeOf(properties.iso_a2);
  if (!countryCode || !properties.name) return null;

  const parentProperty = PARENT_PROPERTIES[countryCode];
  const parentName = parentProperty && properties[parentProperty]?.replace(/ \(.*\)$/, '');
  const name =
    REGION_NAMES[countryCode]?.[parentName ?? properties.name] ??
    parentName ??
    properties.name_en?.replace(REDUNDANT_WORDS, '') ??
    properties.name;
  const aliases = [
    name,
    properties.name,
    properties.iso_3166_2,
    ...(properties.name_alt?.split('|') ?? []),
  ];
  return {
    region: createRegion(countryCode, name),
    aliases: parentName ? [...aliases, parentName] : aliases,
  };
}
