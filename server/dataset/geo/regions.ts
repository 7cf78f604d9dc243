import type { MultiPolygon, Polygon } from 'geojson';
import whichPolygon from 'which-polygon';
import type { Region } from '../../../domain/model/plant';
import { fold } from '../../../domain/util/fold';
import { groupBy } from '../util/collections';
import type { Point } from './countries';

/** A region, or one of the counties that make it up. */
export interface RegionArea {
  region: Region;
  /** The names and codes by which a source may refer to it. */
  aliases: string[];
  geometry: Polygon | MultiPolygon;
}

interface Site extends Point {
  countryCode: string;
  regionName: string | null;
  isLocationApproximate: boolean;
}

export type RegionFinder = (site: Site) => Region | null;

/** Coasts and borders are drawn roughly, so the search widens in these steps. */
const SEARCH_RADII_DEGREES = [0.02, 0.05, 0.1, 0.25];

const ADMINISTRATIVE_WORDS =
  /\b(autonomous|city|county|department|district|governorate|krai|oblast|of|prefecture|province|region|republic|state|the|voivodeship)\b| /g;

/** The id, such as USA-texas, follows from the name, so a new release of a plant list keeps it. */
export function createRegion(countryCode: string, name: string): Region {
  const slug = fold(name).replace(/[^a-z0-9]+/g, '-');
  return { id: `${countryCode}-${slug}`, name, countryCode };
}

/**
 * Sources spell a region in many ways, or name a county or nothing. A site therefore gets one of
 * `areas` in its own country: the one that its source names, unless an exact position contradicts
 * that, and otherwise the one at its position.
 */
export function createRegionFinder(areas: readonly RegionArea[]): RegionFinder {
  const areasByCountry = groupBy(areas, ({ region }) => region.countryCode);
  const finders = new Map(
    [...areasByCountry].map(([code, own]) => [code, createCountryFinder(own)]),
  );
  return (site) => finders.get(site.countryCode)?.(site) ?? null;
}

function getNameKey(name: string): string {
  return fold(name).replace(ADMINISTRATIVE_WORDS, '');
}

function includesRegion(regions: readonly Region[], { id }: Region): boolean {
  return regions.some((region) => region.id === id);
}

function createCountryFinder(areas: RegionArea[]): (site: Site) => Region | undefined {
  const polygonIndex = whichPolygon<Region>({
    type: 'FeatureCollection',
    features: areas.map(({ region, geometry }) => ({
      type: 'Feature',
      properties: region,
      geometry,
    })),
  });
  const entriesByKey = groupBy(
    areas.flatMap(({ region, aliases }) => aliases.map((alias) => ({ region, alias }))),
    ({ alias }) => getNameKey(alias),
  );

  // Thousands of sites share each spelling.
  const regionsBySpelling = new Map<string, Region[]>();

  function findNamedRegions(spelling: string): Region[] {
    const regions =
      regionsBySpelling.get(spelling) ??
      (entriesByKey.get(getNameKey(spelling)) ?? []).map(({ region }) => region);
    regionsBySpelling.set(spelling, regions);
    return regions;
  }

  return ({ lat, lon, regionName, isLocationApproximate }) => {
    const named = regionName === null ? [] : findNamedRegions(regionName);
    const isUnambiguous = named.length > 0 && named.every(({ id }) => id === named[0].id);
    if (isUnambiguous && isLocationApproximate) return named[0];

    const containing = polygonIndex([lon, lat]);
    if (containing && (named.length === 0 || includesRegion(named, containing))) return containing;

    const nearestFirst = SEARCH_RADII_DEGREES.flatMap((radius) =>
      polygonIndex.bbox([lon - radius, lat - radius, lon + radius, lat + radius]),
    );
    const trustsPosition = containing && !isLocationApproximate;
    return (
      nearestFirst.find((region) => includesRegion(named, region)) ??
      (trustsPosition ? containing : (named[0] ?? nearestFirst[0]))
    );
  };
}
