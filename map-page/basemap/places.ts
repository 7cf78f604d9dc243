import type { Feature, MultiPolygon, Point, Polygon, Position } from 'geojson';
import polylabel from 'polylabel';
import { xOf, yOf } from '../../domain/util/projection';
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
const FIRST_TOWN_ZOOM = 3;
const LAST_TOWN_ZOOM = 10;
/** A named town keeps others out of its own cell and those around it. */
const CELLS_PER_TILE = 9;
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

/**
 * Names a town from the first zoom at which no greater one is named near it. That fills the outback
 * as evenly as the Ruhr, and keeps suburbs from crowding out their city.
 */
export function cityLabels(cities: readonly City[]): Label[] {
  const towns = cities
    .filter((city) => weightOf(city) >= SMALLEST_TOWN && !NOT_TOWNS.includes(city.featureCode))
    .sort((a, b) => weightOf(b) - weightOf(a));

  const labels = new Map<City, Label>();
  for (let zoom = FIRST_TOWN_ZOOM; zoom <= LAST_TOWN_ZOOM; zoom++) {
    const leastWeight = 1_000_000 / 5 ** (zoom - FIRST_TOWN_ZOOM);
    const side = CELLS_PER_TILE * 2 ** zoom;
    const taken = new Set<number>();
    for (const town of towns.filter((one) => weightOf(one) >= leastWeight)) {
      const [lon, lat] = town.loc.coordinates;
      const cell = Math.floor(yOf(lat) * side) * side + Math.floor(xOf(lon) * side);
      if (!labels.has(town)) {
        if (taken.has(cell)) continue;
        labels.set(town, label(town.name, [lon, lat], zoom));
      }
      for (const row of [-side, 0, side])
        for (const step of [-1, 0, 1]) taken.add(cell + row + step);
    }
  }
  return [...labels.values()];
}

function weightOf({ population, featureCode }: City): number {
  return featureCode === CAPITAL ? 3 * population + SMALLEST_TOWN : population;
}
