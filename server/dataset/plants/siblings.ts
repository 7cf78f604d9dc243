import { groupBy } from '../collections';
import type { Draft } from './assemble';
import { distanceKm } from './geography';

/** Further apart than this, two plants share an id or a page by accident. */
const SITE_SPAN_KM = 25;

/** Links the plants of different fuels to which GEM gives one location id or one wiki page. */
export function linkSiblings(drafts: readonly Draft[]): void {
  const tracked = drafts.filter(({ plant }) => plant.url !== null);
  const sites = [
    ...groupBy(tracked, ({ records }) => records[0].siteId).values(),
    ...groupBy(tracked, ({ plant }) => plant.url).values(),
  ];
  for (const site of sites.filter(({ length }) => length > 1)) {
    const plants = site.map(({ plant }) => plant);
    for (const plant of plants) {
      const ids = plants
        .filter((other) => other.fuel !== plant.fuel && distanceKm(other, plant) <= SITE_SPAN_KM)
        .map(({ id }) => id);
      plant.siblingIds = [...new Set([...plant.siblingIds, ...ids])].sort();
    }
  }
}
