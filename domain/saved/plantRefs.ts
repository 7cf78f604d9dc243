import type { Dataset } from '../dataset/dataset';
import { textReader } from '../dataset/textColumn';
import { STATUSES, type Status } from '../model/status';
import { computeTotals, type Totals } from '../query/totals';
import type { PlantRef } from './items';

export const PLANT_GONE = 'Plant no longer in dataset';

type Renames = Pick<Dataset, 'currentId'>;

export const refOf = ({ id, name }: PlantRef): PlantRef => ({ id, name });

export function refsAt(dataset: Dataset, rows: readonly number[]): PlantRef[] {
  const idAt = textReader(dataset.ids);
  const nameAt = textReader(dataset.names);
  return rows.map((row) => ({ id: idAt(row), name: nameAt(row) }));
}

/** Each plant once. Ids that a later dataset has mapped to one are the same plant. */
function distinctPlants(dataset: Renames, plants: readonly PlantRef[]): PlantRef[] {
  const seen = new Set<string>();
  return plants.filter((plant) => {
    const id = dataset.currentId(plant.id);
    return !seen.has(id) && seen.add(id);
  });
}

export function isAmong(
  dataset: Renames,
  plants: readonly PlantRef[],
): (plant: PlantRef) => boolean {
  const ids = new Set(plants.map((plant) => dataset.currentId(plant.id)));
  return (plant) => ids.has(dataset.currentId(plant.id));
}

export function withoutPlant(
  dataset: Renames,
  plants: readonly PlantRef[],
  unwanted: PlantRef,
): PlantRef[] {
  const isUnwanted = isAmong(dataset, [unwanted]);
  return plants.filter((plant) => !isUnwanted(plant));
}

/** Appends those of `added` that are not there yet. */
export function withPlants(
  dataset: Renames,
  plants: readonly PlantRef[],
  added: readonly PlantRef[],
): PlantRef[] {
  const isThere = isAmong(dataset, plants);
  const fresh = distinctPlants(dataset, added).filter((plant) => !isThere(plant));
  return [...plants, ...fresh.map(refOf)];
}

/** The index of `plant` in `plants`, under any of its ids, or -1. */
export function findPlantIndex(
  dataset: Renames,
  plants: readonly PlantRef[],
  plant: PlantRef,
): number {
  return plants.findIndex(isAmong(dataset, [plant]));
}

/** Inserts `plant` at `index`, unless `plants` has it already. */
export function insertPlant(
  dataset: Renames,
  plants: PlantRef[],
  plant: PlantRef,
  index: number,
): PlantRef[] {
  if (findPlantIndex(dataset, plants, plant) >= 0) return plants;
  return [...plants.slice(0, index), refOf(plant), ...plants.slice(index)];
}

export function replacePlant(
  dataset: Renames,
  plants: readonly PlantRef[],
  replaced: PlantRef,
  replacement: PlantRef,
): PlantRef[] {
  const replacedIndex = findPlantIndex(dataset, plants, replaced);
  return plants.map((plant, index) => (index === replacedIndex ? refOf(replacement) : plant));
}

/** Saved plants as the open dataset sees them. */
export interface Located {
  /** In the order of the saved plants. */
  rows: readonly number[];
  missing: PlantRef[];
}

/** Looks up several sets of plants at once, since each look-up may read every id in the dataset. */
export function locateAll(dataset: Dataset, sets: readonly (readonly PlantRef[])[]): Located[] {
  const ids = sets.flat().map(({ id }) => id);
  const rowById = new Map(dataset.rowsOf(ids).map((row, at) => [ids[at], row]));
  return sets.map((set) => {
    const plants = distinctPlants(dataset, set);
    return {
      rows: plants.flatMap(({ id }) => rowById.get(id) ?? []),
      missing: plants.filter(({ id }) => rowById.get(id) === undefined),
    };
  });
}

export function locate(dataset: Dataset, plants: readonly PlantRef[]): Located {
  return locateAll(dataset, [plants])[0];
}

export function totalsOfLocated(dataset: Dataset, { rows }: Located): Totals {
  return computeTotals(
    dataset,
    rows.filter((row) => dataset.plants.operatingMw[row] > 0),
  );
}

/** The statuses that a filter needs to show every located plant. */
export function listLocatedStatuses({ plants }: Dataset, { rows }: Located): Status[] {
  return STATUSES.filter((_, index) => rows.some((row) => plants.status[row] === index));
}
