import type { Dataset } from '../dataset/dataset';
import type { PlantRef } from './items';

type Renames = Pick<Dataset, 'renamedIds'>;

export const refOf = ({ id, name }: PlantRef): PlantRef => ({ id, name });

function currentIdOf({ renamedIds }: Renames, { id }: PlantRef): string {
  return Object.hasOwn(renamedIds, id) ? renamedIds[id] : id;
}

/** Each plant once. Ids that a later dataset has mapped to one are the same plant. */
export function distinctPlants(dataset: Renames, plants: readonly PlantRef[]): PlantRef[] {
  const seen = new Set<string>();
  return plants.filter((plant) => {
    const id = currentIdOf(dataset, plant);
    return !seen.has(id) && seen.add(id);
  });
}

export function withoutPlants(
  dataset: Renames,
  plants: readonly PlantRef[],
  unwanted: readonly PlantRef[],
): PlantRef[] {
  const ids = new Set(unwanted.map((plant) => currentIdOf(dataset, plant)));
  return plants.filter((plant) => !ids.has(currentIdOf(dataset, plant)));
}

/** Puts those of `added` that are not there yet at the end, or at position `at`. */
export function withPlants(
  dataset: Renames,
  plants: readonly PlantRef[],
  added: readonly PlantRef[],
  at = plants.length,
): PlantRef[] {
  const fresh = withoutPlants(dataset, distinctPlants(dataset, added), plants).map(refOf);
  return [...plants.slice(0, at), ...fresh, ...plants.slice(at)];
}

export function includesAll(
  dataset: Renames,
  plants: readonly PlantRef[],
  wanted: readonly PlantRef[],
): boolean {
  return withoutPlants(dataset, wanted, plants).length === 0;
}
