import type { Plant } from '../model/plant';
import type { CountryFacts, Source } from './content';
import { idFinder } from './idFinder';
import { createPlantReader } from './plantReader';
import { decodeTables, type DatasetTables } from './tables';

/**
 * An open plant file. Work on many plants loops over the columns and passes rows around;
 * `plantAt` makes an object only for a plant that is shown. Rows change between versions, ids do
 * not.
 */
export interface Dataset extends DatasetTables {
  count: number;
  /** In a projection, the fraction that was kept of each binational plant, by row. */
  sideFractions?: ReadonlyMap<number, number>;
  plantAt(row: number): Plant;
  /** The id that a plant of an earlier release has now. */
  currentId(id: string): string;
  /** Takes earlier ids too. Undefined for a plant that this version does not have. */
  rowOf(id: string): number | undefined;
  /** As `rowOf` for each id, in one pass. */
  rowsOf(ids: readonly string[]): (number | undefined)[];
}

/** Opens the text of a plant file. Pass a file that is new to the caller to `validateDataset` too. */
export function openDataset(text: string): Dataset {
  return createDataset(decodeTables(text));
}

export function createDataset(tables: DatasetTables): Dataset {
  const findRows = idFinder(tables.ids);
  const renamedIds = new Map(Object.entries(tables.renamedIds));
  const currentId = (id: string): string => renamedIds.get(id) ?? id;

  return {
    ...tables,
    count: tables.plants.kind.length,
    plantAt: createPlantReader(tables),
    currentId,
    rowOf: (id) => findRows([currentId(id)])[0],
    rowsOf: (ids) => findRows(ids.map(currentId)),
  };
}

export function findPlant(dataset: Dataset, id: string): Plant | undefined {
  const row = dataset.rowOf(id);
  return row === undefined ? undefined : dataset.plantAt(row);
}

export function findCountry(dataset: Dataset, code: string): CountryFacts | undefined {
  return dataset.countries.find((country) => country.code === code);
}

export function sourceOf(dataset: Dataset, plant: Plant): Source {
  const source = dataset.sources.find(({ id }) => id === plant.sourceId);
  if (!source) throw new Error(`The dataset has no source "${plant.sourceId}"`);
  return source;
}

/** Such as "Global Energy Monitor, Global Coal Plant Tracker, January 2026". */
export function formatSourceName(source: Pick<Source, 'publisher' | 'title' | 'release'>): string {
  return `${source.publisher}, ${source.title}, ${source.release}`;
}
