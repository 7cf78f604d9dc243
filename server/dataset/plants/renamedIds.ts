import type { DatasetContent } from '../../../domain/dataset/content';
import type { Dataset } from '../../../domain/dataset/dataset';
import { unpackText } from '../../../domain/dataset/textColumn';
import type { Plant } from '../../../domain/model/plant';
import { createNearbyFinder, distanceKm } from '../geo/geography';
import { groupBy } from '../util/collections';
import type { Draft } from './assemble';

/** Beyond this distance, a plant with the same name is a namesake. */
const SAME_NAME_KM = 10;
const SAME_POINT_KM = 0.05;

/** Tests of whether a nearby plant is the one that was removed, surest first. */
const MATCHERS: ((removed: Plant, candidate: Plant) => boolean)[] = [
  (a, b) => a.name === b.name && a.fuel === b.fuel,
  (a, b) => a.name === b.name && a.capacityMw === b.capacityMw,
  (a, b) =>
    a.fuel === b.fuel &&
    a.capacityMw === b.capacityMw &&
    distanceKm(a, b) <= SAME_POINT_KM &&
    !a.isLocationApproximate &&
    !b.isLocationApproximate,
];

/** The former ids that follow from the sources alone. One that two plants claim is left out. */
export function collectFormerIds(drafts: readonly Draft[]): Record<string, string> {
  const claims = drafts.flatMap(({ plant, formerIds }) => formerIds.map((id) => [id, plant.id]));
  const claimsByFormerId = [...groupBy(claims, ([formerId]) => formerId).values()];
  return Object.fromEntries(
    claimsByFormerId
      .filter(({ length }) => length === 1)
      .flat()
      .sort(),
  );
}

/**
 * Extends the content's `renamedIds` to the ids that the served dataset knows and the content does
 * not, so that saved items keep their plants. An id is followed only to a sole match nearby.
 */
export function findRenamedIds(served: Dataset, content: DatasetContent): Record<string, string> {
  const fuelsById = new Map(content.plants.map(({ id, fuel }) => [id, fuel]));
  const renamed = new Map(Object.entries(content.renamedIds));
  const findNearby = createNearbyFinder(content.plants);

  unpackText(served.ids).forEach((id, row) => {
    if (fuelsById.has(id)) return;
    const removed = served.plantAt(row);
    const presumedId = renamed.get(id);
    if (presumedId && fuelsById.get(presumedId) === removed.fuel) return;
    const candidates = findNearby(removed, SAME_NAME_KM);
    const [successor] =
      MATCHERS.map((isMatch) => candidates.filter((candidate) => isMatch(removed, candidate))).find(
        ({ length }) => length === 1,
      ) ?? [];
    if (successor) renamed.set(id, successor.id);
  });

  for (const [oldestId, id] of Object.entries(served.renamedIds)) {
    const currentId = fuelsById.has(id) ? id : renamed.get(id);
    if (currentId && !fuelsById.has(oldestId)) renamed.set(oldestId, currentId);
  }
  return Object.fromEntries([...renamed].sort());
}
