import type { Plant } from '../../../domain/model/plant';
import { distanceKm } from '../geo/geography';
import type { UnitRecord } from '../read/record';
import { groupBy } from '../util/collections';

/** Further apart than this, two plants share an id or a page by accident. */
const SITE_SPAN_KM = 25;

/** Links the plants of different fuels that have one GEM location id, wiki page or EIA id. */
export function linkSiblings(drafts: readonly { plant: Plant; records: UnitRecord[] }[]): void {
  const withEiaId = drafts.filter(({ records }) => records[0].eiaIds.length > 0);
  const tracked = drafts.filter(({ plant }) => plant.url !== null);
  const sites = [
    ...groupBy(tracked, ({ records }) => records[0].siteId).values(),
    ...groupBy(tracked, ({ plant }) => plant.url).values(),
    ...groupBy(withEiaId, ({ records }) => records[0].eiaIds[0]).values(),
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
