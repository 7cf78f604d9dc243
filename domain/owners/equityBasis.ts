import { findSources, type Basis } from '../citation/basis';
import type { Dataset } from '../dataset/dataset';

const OWNERSHIP_SOURCE_ID = 'gem-owners';

export const EQUITY_METHOD =
  'Each unit is split between its owners by their stakes, followed up through project companies and joint ventures. A subsidiary that is listed, or that we linked to its group ourselves, counts in full. Where no stake is stated, the owners get equal parts, marked “assumed”.';

/** The basis of a company's part of a total, given the basis of the whole plants' total. */
export function describeEquityTotal(dataset: Dataset, wholeBasis: Basis): Basis {
  return {
    label: 'By equity share',
    method: `${wholeBasis.method} ${EQUITY_METHOD}`,
    sources: [...wholeBasis.sources, ...findSources(dataset, [OWNERSHIP_SOURCE_ID])],
  };
}
