import type { CitedSource } from '../citation/basis';
import { formatSourceName, type Dataset } from '../dataset/dataset';
import type { ExportColumns } from './table';

/** The last columns of a table computed from `sources`. `licence` follows the order of `source`. */
export function createCreditColumns(
  dataset: Dataset,
  sources: readonly CitedSource[] = dataset.sources,
): ExportColumns<unknown> {
  const citations = sources.map(formatSourceName).join('; ');
  const licences = sources.map(({ licence }) => licence).join('; ');
  return {
    source: () => citations,
    licence: () => licences,
    datasetVersion: () => dataset.version,
  };
}
