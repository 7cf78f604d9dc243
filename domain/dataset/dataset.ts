import type { Plant } from '../plant';
import { accumulate } from './columns';
import type { CountryFacts, Source } from './content';
import { DATASET_FORMAT, type DatasetFile } from './format';
import { plantReader } from './plantReader';
import { findText, unpackText } from './textColumn';

/**
 * An open plant file. Work on many plants loops over the columns and passes rows around;
 * `plantAt` makes an object only for a plant that is shown. Rows change between versions, ids do
 * not. Unlike the file's, its `latSteps` and `lonSteps` are absolute.
 */
export interface Dataset extends DatasetFile {
  count: number;
  plantAt(row: number): Plant;
  /** Follows `renamedIds`. Undefined for a plant that this version does not have. */
  rowOf(id: string): number | undefined;
  /** As `rowOf` for each id, in one pass. */
  rowsOf(ids: readonly string[]): (number | undefined)[];
}

/** Up to this many ids, searching the pages for each is quicker than unpacking them all. */
const FEW_IDS = 8;

/** Opens the text of a plant file. Its checksum vouches for the values, so only the shape is checked. */
export function openDataset(text: string): Dataset {
  const file = JSON.parse(text) as DatasetFile;
  if (file?.format !== DATASET_FORMAT) {
    throw new Error(`The plant file has format ${file?.format}, not ${DATASET_FORMAT}`);
  }
  const count = file.plants.fuel.length;
  if (Object.values(file.plants).some((column) => column.length !== count)) {
    throw new Error('The columns of the plant file differ in length');
  }
  accumulate(file.plants.latSteps);
  accumulate(file.plants.lonSteps);

  const renamedIds = new Map(Object.entries(file.renamedIds));
  const currentId = (id: string): string => renamedIds.get(id) ?? id;
  const rowOf = (id: string): number | undefined => findText(file.ids, currentId(id));

  function rowsOf(ids: readonly string[]): (number | undefined)[] {
    if (ids.length <= FEW_IDS) return ids.map(rowOf);
    const rows = new Map<string, number | undefined>(ids.map((id) => [currentId(id), undefined]));
    unpackText(file.ids).forEach((id, row) => {
      if (rows.has(id)) rows.set(id, row);
    });
    return ids.map((id) => rows.get(currentId(id)));
  }

  return { ...file, count, plantAt: plantReader(file), rowOf, rowsOf };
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
export function citationOf(source: Source): string {
  return `${source.publisher}, ${source.title}, ${source.release}`;
}
