import type { Feature, MultiPolygon, Point, Polygon, Position } from 'geojson';
import polylabel from 'polylabel';
import { areaOf, flattenPolygon } from './flatten';

/** `zoom` is the first zoom level at which the name is shown, and its rank where names collide. */
export type Label = Feature<Point, { name: string; zoom: number }>;

export type Country = Feature<Polygon | MultiPolygon, { name: string }>;

export interface City {
  name: string;
  featureCode: string;
  population: number;
  loc: Point;
}

/** Where the atlas's name is out of date or clipped. */
const COUNTRY_NAMES: Record<string, string> = {
  'Bosnia and Herz.': 'Bosnia and Herzegovina',
  'Central African Rep.': 'Central African Republic',
  'Dem. Rep. Congo': 'DR Congo',
  'Dominican Rep.': 'Dominican Republic',
  'Eq. Guinea': 'Equatorial Guinea',
  eSwatini: 'Eswatini',
  'Faeroe Is.': 'Faroe Is.',
  Macedonia: 'North Macedonia',
  'S. Sudan': 'South Sudan',
  Turkey: 'Türkiye',
  'United States of America': 'United States',
  'W. Sahara': 'Western Sahara',
};

const SMALLEST_TOWN = 10_000;
const CAPITAL = 'PPLC';
/** GeoNames' codes for districts of a city and for places that no longer exist. */
const NOT_TOWNS = ['PPLX', 'PPLH', 'PPLQ', 'PPLW'];

function label(name: string, coordinates: Position, zoom: number): Label {
  return {
    type: 'Feature',
    geometry: { type: 'Point', coordinates },
    properties: { name, zoom: Math.round(zoom * 4) / 4 },
  };
}

export function polygonsOf({ geometry }: Feature<Polygon | MultiPolygon>): Position[][][] {
  const polygons = geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
  return polygons.map(flattenPolygon).filter((rings) => rings.length > 0);
}

/** A name in the middle of each country's largest part, shown once that part has room for it. */
export function countryLabels(countries: readonly Country[]): Label[] {
  return (
    countries
      // The areas with no ISO number are bases, reefs and buffer zones, and Kosovo.
      .filter(({ id, properties }) => id !== undefined || properties.name === 'Kosovo')
      .flatMap((country) => {
        const [largest] = polygonsOf(country).sort((a, b) => areaOf(b[0]) - areaOf(a[0]));
        if (!largest) return [];
        const { name } = country.properties;
        const [lon, lat] = polylabel(largest as [number, number][][], 0.05);
        const zoom = Math.min(6, 4.7 - Math.log2(areaOf(largest[0])) / 2);
        return label(COUNTRY_NAMES[name] ?? name, [lon, lat], zoom);
      })
  );
}

/** Each zoom level brings in towns about a third the size of the last one's. */
export function cityLabels(cities: readonly City[]): Label[] {
  return cities
    .filter(({ featureCode, population }) => featureCode === CAPITAL || population >= SMALLEST_TOWN)
    .filter(({ featureCode }) => !NOT_TOWNS.includes(featureCode))
    .map(({ name, loc, population, featureCode }) => {
      const zoom = Math.min(9, 4 + Math.log(2_500_000 / population) / Math.log(3.4));
      const promoted = featureCode === CAPITAL ? Math.min(6, zoom - 1) : zoom;
      return label(name, loc.coordinates, Math.max(2.5, promoted));
    });
}
