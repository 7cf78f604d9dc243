import { findSources } from '../citation/basis';
import { formatSourceName, type Dataset } from '../dataset/dataset';
import type { Plant } from '../model/plant';
import { tableOf, type Table } from './table';

/** One row for each year and source of the plant's CO₂ history. */
export function createCo2HistoryTable(dataset: Dataset, plant: Plant): Table {
  const rows = plant.co2History.flatMap((figure) =>
    findSources(dataset, [figure.sourceId]).map((source) => ({ ...figure, source })),
  );
  return tableOf(rows, {
    id: () => plant.id,
    name: () => plant.name,
    year: ({ year }) => year,
    co2T: ({ co2T }) => co2T,
    co2Basis: ({ basis }) => basis,
    co2Scope: ({ source }) => source.co2Scope ?? null,
    source: ({ source }) => formatSourceName(source),
    licence: ({ source }) => source.licence,
    datasetVersion: () => dataset.version,
  });
}
