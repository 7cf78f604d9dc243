import type { Dataset } from '../dataset/dataset';
import { textReader } from '../dataset/textColumn';
import type { Filter } from '../query/filter';
import { removeFloatNoise } from '../util/sum';
import { getCompanyTable } from './companyTable';
import { computeEquityTotals } from './equityTotals';

/** A group's equity share of the units that a filter selects. */
export interface RankedGroup {
  /** An index of the `CompanyTable`. */
  company: number;
  name: string;
  capacityMw: number;
  annualCo2T: number;
}

export type GroupMeasure = 'capacityMw' | 'annualCo2T';

/**
 * The groups with the largest equity share of what `filter` selects, at most `limit` of them.
 * Subsidiaries and joint ventures count in their holders and are not ranked, so no MW counts twice.
 */
export function rankGroups(
  dataset: Dataset,
  filter: Filter,
  measure: GroupMeasure,
  limit = Infinity,
): RankedGroup[] {
  const totals = computeEquityTotals(dataset, filter, { skipsCoveredStakes: true });
  const amounts = totals[measure];
  const candidates = listGroupHeads(dataset).filter((company) => amounts[company] > 0);
  // A typed array sorts natively, which spares Hermes a comparator call for each of 30,000 groups.
  const sortedAmounts = new Float64Array(candidates.map((company) => amounts[company])).sort();
  const minAmount = sortedAmounts[Math.max(0, sortedAmounts.length - limit)];
  const readName = textReader(getCompanyTable(dataset).names);
  return candidates
    .filter((company) => amounts[company] >= minAmount)
    .map((company) => ({
      company,
      name: readName(company),
      capacityMw: removeFloatNoise(totals.capacityMw[company]),
      annualCo2T: removeFloatNoise(totals.annualCo2T[company]),
    }))
    .sort((a, b) => b[measure] - a[measure] || b.capacityMw - a.capacityMw || a.company - b.company)
    .slice(0, limit);
}

/** The indexes of the companies that no other company holds. */
function listGroupHeads(dataset: Dataset): number[] {
  const { count, links } = getCompanyTable(dataset);
  const hasHolder = new Uint8Array(count);
  for (const company of links.company) hasHolder[company] = 1;
  const heads: number[] = [];
  for (let company = 0; company < count; company++) {
    if (!hasHolder[company]) heads.push(company);
  }
  return heads;
}
