import type { DatasetContent } from '../../../domain/dataset/content';
import type { Dataset } from '../../../domain/dataset/dataset';
import { unpackText } from '../../../domain/dataset/textColumn';
import type { Plant } from '../../../domain/model/plant';
import { groupBy } from '../collections';

/** Ways to know a plant of the same source and country again, surest first. */
const LIKENESSES: ((plant: Plant) => string)[] = [
  ({ name, fuel }) => `${name} ${fuel}`,
  ({ name }) => name,
  ({ lat, lon, capacityMw }) => `${Math.round(lat * 1e4)} ${Math.round(lon * 1e4)} ${capacityMw}`,
];

/**
 * Extends the content's `renamedIds` to the ids that the served dataset knows and the content does
 * not, so that saved items keep their plants. An id is followed only to a sole match among new ids.
 */
export function findRenamedIds(served: Dataset, content: DatasetContent): Record<string, string> {
  const ids = new Set(content.plants.map(({ id }) => id));
  const renamed = new Map(Object.entries(content.renamedIds));

  const servedIds = unpackText(served.ids);
  const servedIdSet = new Set(servedIds);
  const addedPlants = content.plants.filter(({ id }) => !servedIdSet.has(id));
  const removedPlants = servedIds.flatMap((id, row) => (ids.has(id) ? [] : served.plantAt(row)));
  for (const likenessOf of LIKENESSES) {
    const keyOf = (plant: Plant): string =>
      `${plant.sourceId} ${plant.countryCode} ${likenessOf(plant)}`;
    const candidates = groupBy(addedPlants, keyOf);
    for (const plant of removedPlants.filter(({ id }) => !renamed.has(id))) {
      const matches = candidates.get(keyOf(plant));
      if (matches?.length === 1) renamed.set(plant.id, matches[0].id);
    }
  }

  for (const [oldestId, id] of Object.entries(served.renamedIds)) {
    const currentId = ids.has(id) ? id : renamed.get(id);
    if (currentId && !ids.has(oldestId) && !renamed.has(oldestId)) renamed.set(oldestId, currentId);
  }
  return Object.fromEntries([...renamed].sort());
}
