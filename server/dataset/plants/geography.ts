import { groupBy } from '../collections';
import { countryCodesAt, type Point } from '../countries';

const KM_PER_DEGREE = 111.2;

/** Borders are drawn roughly and many coordinates are approximate. */
const OVER_BORDER_KM = [5, 15, 30, 50];
const OFFSHORE_KM = [...OVER_BORDER_KM, 100, 150, 200];
const BEARINGS = Array.from({ length: 16 }, (_, step) => (step * Math.PI) / 8);

const kmPerDegreeLon = (lat: number): number => KM_PER_DEGREE * Math.cos((lat * Math.PI) / 180);
const wrapLon = (lon: number): number => ((lon + 540) % 360) - 180;

/** Treats the ground as flat, which is good for the tens of kilometres that matter here. */
export function distanceKm(a: Point, b: Point): number {
  const eastKm = wrapLon(a.lon - b.lon) * kmPerDegreeLon((a.lat + b.lat) / 2);
  return Math.hypot(eastKm, (a.lat - b.lat) * KM_PER_DEGREE);
}

/** Finds the items within a distance of a point. The distance is at most a degree of latitude. */
export function nearbyFinder<Item extends Point>(
  items: readonly Item[],
): (point: Point, withinKm: number) => Item[] {
  const bands = groupBy(items, ({ lat }) => Math.floor(lat));
  return (point, withinKm) => {
    const reach = withinKm / KM_PER_DEGREE;
    const touched = new Set([-reach, 0, reach].map((offset) => Math.floor(point.lat + offset)));
    return [...touched].flatMap(
      (band) => bands.get(band)?.filter((item) => distanceKm(item, point) <= withinKm) ?? [],
    );
  };
}

/**
 * The code for a plant that a source lists under `countryCode`: that of the country's territory if
 * it lies in one, and undefined if it lies far outside the country.
 */
export function placeIn(countryCode: string, point: Point): string | undefined {
  const here = countryCodesAt(point);
  // Hong Kong and Macao adjoin the mainland, so a rough coordinate can fall into them.
  if (here.includes(countryCode)) return countryCode === 'CHN' ? countryCode : here[0];
  const distancesKm = here.length === 0 ? OFFSHORE_KM : OVER_BORDER_KM;
  return isNear(countryCode, point, distancesKm) ? countryCode : undefined;
}

function isNear(countryCode: string, point: Point, distancesKm: number[]): boolean {
  return distancesKm.some((km) =>
    BEARINGS.some((bearing) =>
      countryCodesAt({
        lat: point.lat + (km * Math.cos(bearing)) / KM_PER_DEGREE,
        lon: wrapLon(point.lon + (km * Math.sin(bearing)) / kmPerDegreeLon(point.lat)),
      }).includes(countryCode),
    ),
  );
}
