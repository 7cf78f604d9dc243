import { groupBy } from '../util/collections';
import { countryCodesAt, type Point } from './countries';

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

/** Finds the items within a distance of a point, by way of a grid of one-degree cells. */
export function createNearbyFinder<Item extends Point>(
  items: readonly Item[],
): (point: Point, withinKm: number) => Item[] {
  const getCellKey = (lat: number, lon: number): number =>
    Math.floor(lat) * 360 + wrapLon(Math.floor(lon));
  const cells = groupBy(items, ({ lat, lon }) => getCellKey(lat, lon));
  return (point, withinKm) => {
    const latRadius = withinKm / KM_PER_DEGREE;
    const polewardLat = Math.min(Math.abs(point.lat) + latRadius, 89);
    const lonRadius = withinKm / kmPerDegreeLon(polewardLat);
    const isWithinRange = (item: Item): boolean =>
      Math.abs(item.lat - point.lat) <= latRadius && distanceKm(item, point) <= withinKm;
    const nearbyItems: Item[] = [];
    for (let lat = Math.floor(point.lat - latRadius); lat <= point.lat + latRadius; lat++) {
      for (let lon = Math.floor(point.lon - lonRadius); lon <= point.lon + lonRadius; lon++) {
        const cell = cells.get(getCellKey(lat, lon)) ?? [];
        nearbyItems.push(...cell.filter(isWithinRange));
      }
    }
    return nearbyItems;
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
