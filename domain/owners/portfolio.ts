import type { CountryFacts } from '../dataset/content';
import type { Dataset } from '../dataset/dataset';
import { textReader } from '../dataset/textColumn';
import { getCo2TPerMw } from '../emissions/rates';
import { OPERATING } from '../model/status';
import { applySideFractions, computeSideFractions } from '../query/borderShares';
import type { FilterSpec } from '../query/filter';
import { computeTotals, type Totals } from '../query/totals';
import { holdingsOf, type Holding } from './holdings';
import { spellingsOf } from './spellings';

type Sums = Pick<Totals, 'operatingCount' | 'capacityMw' | 'annualCo2T'>;

/** All that a company holds, as an owner or as a parent. Every sum counts operating plants only. */
export interface Portfolio {
  name: string;
  spellings: string[];
  /** Operating, then mothballed, then retired, and the largest first within each. */
  holdings: Holding[];
  /** Each plant in full, however small the company's part. */
  whole: Totals;
  /** Its part of the plants for which the source states one. */
  byShare: Sums;
  /** The other plants, in full. */
  withoutShare: Sums;
  /** Whole plants, the country with the most MW first. A binational dam is split between its two. */
  countries: { country: CountryFacts; totals: Totals }[];
}

export function portfolioOf(dataset: Dataset, name: string): Portfolio {
  const { status, capacityMw } = dataset.plants;
  const spellings = spellingsOf(dataset, name);
  const holdings = holdingsOf(dataset, spellings);
  const operating = holdings.filter(({ row }) => status[row] === OPERATING);
  const rows = operating.map(({ row }) => row);
  const stated = operating.filter(({ sharePct }) => sharePct !== null);
  const unstated = operating.filter(({ sharePct }) => sharePct === null);
  return {
    name,
    spellings: spellings.map(textReader(dataset.companies)),
    holdings: holdings.sort(
      (a, b) => status[a.row] - status[b.row] || capacityMw[b.row] - capacityMw[a.row],
    ),
    whole: computeTotals(dataset, rows),
    byShare: sumsOf(dataset, stated),
    withoutShare: sumsOf(dataset, unstated),
    countries: countriesOf(dataset, rows),
  };
}

/** Shows the company's operating plants or, if it has none, the others. */
export function createCompanyFilter({ name, whole }: Portfolio): Partial<FilterSpec> {
  const scope = { kind: 'company', name } as const;
  return whole.operatingCount > 0 ? { scope } : { scope, statuses: [] };
}

function sumsOf(dataset: Dataset, holdings: Holding[]): Sums {
  const { capacityMw, factors } = dataset.plants;
  const ratesT = getCo2TPerMw(dataset);
  const sums = { operatingCount: holdings.length, capacityMw: 0, annualCo2T: 0 };
  for (const { row, sharePct } of holdings) {
    const mw = (capacityMw[row] * (sharePct ?? 100)) / 100;
    sums.capacityMw += mw;
    sums.annualCo2T += mw * ratesT[factors[row]];
  }
  return sums;
}

function countriesOf(dataset: Dataset, rows: number[]): Portfolio['countries'] {
  const sides = [
    ...rows.map((row) => ({ row, country: dataset.plants.country[row] })),
    ...dataset.borderShares.filter(({ row }) => rows.includes(row)),
  ].sort((a, b) => a.row - b.row);
  return [...new Set(sides.map((side) => side.country))]
    .map((at) => {
      const country = dataset.countries[at];
      const rowsThere = sides.filter((side) => side.country === at).map(({ row }) => row);
      const fractions = computeSideFractions(
        dataset,
        dataset.countries.map((other) => other === country),
      );
      return { country, totals: computeTotals(applySideFractions(dataset, fractions), rowsThere) };
    })
    .sort((a, b) => b.totals.capacityMw - a.totals.capacityMw);
}
