import type { CountryFacts } from '../dataset/content';
import type { Dataset } from '../dataset/dataset';
import { textReader } from '../dataset/textColumn';
import { forEachSide } from '../query/walk';
import {
  findGroupName,
  getCompanyList,
  listHolders,
  listSubsidiaries,
  type LinkedCompany,
} from './companyList';
import { findCompany, getCompanyTable } from './companyTable';
import {
  listHoldings,
  scaleHolding,
  sumHoldings,
  type Holding,
  type HoldingTotals,
} from './holdings';
import { SUBSETS, type SubsetId } from './subsets';

export interface Subsidiary extends LinkedCompany {
  /** The headline of its own page. */
  wholeMw: number;
  /** The part of `wholeMw` that counts for its holder. */
  capacityMw: number;
}

/** What a company holds, itself and through other companies, by equity share. */
export interface Portfolio {
  name: string;
  /** Null for the head of a group, and for a joint venture that no company controls. */
  groupName: string | null;
  holders: LinkedCompany[];
  operatingRows: number[];
  totals: Record<SubsetId, HoldingTotals>;
  /** Those with operating plants, the largest first. With `totals.direct` they make the total. */
  subsidiaries: Subsidiary[];
  /** The largest first. A binational dam is split between its two. */
  countries: { country: CountryFacts; totals: HoldingTotals }[];
}

/** Null if `dataset` has no company with this name or alias. */
export function computePortfolio(
  dataset: Dataset,
  nameOrAlias: string,
  currentYear: number,
): Portfolio | null {
  const company = findCompany(dataset, nameOrAlias);
  if (company === undefined) return null;
  const name = textReader(getCompanyTable(dataset).names)(company);
  const operating = listHoldings(dataset, name, SUBSETS.operating, currentYear);
  const totals = Object.entries(SUBSETS).map(([id, subset]) => [
    id,
    sumHoldings(dataset, listHoldings(dataset, name, subset, currentYear)),
  ]);
  return {
    name,
    groupName: findGroupName(dataset, company),
    holders: listHolders(dataset, company),
    operatingRows: operating.map(({ row }) => row),
    totals: Object.fromEntries(totals) as Portfolio['totals'],
    subsidiaries: rankSubsidiaries(dataset, company),
    countries: rankCountries(dataset, operating),
  };
}

function rankSubsidiaries(dataset: Dataset, company: number): Subsidiary[] {
  return listSubsidiaries(dataset, company)
    .map((subsidiary) => {
      const wholeMw = getCompanyList(dataset).capacityMw[subsidiary.company];
      return { ...subsidiary, wholeMw, capacityMw: (wholeMw * subsidiary.sharePct) / 100 };
    })
    .filter(({ capacityMw }) => capacityMw > 0)
    .sort((a, b) => b.capacityMw - a.capacityMw);
}

function rankCountries(dataset: Dataset, holdings: readonly Holding[]): Portfolio['countries'] {
  const holdingsByCountry = new Map<number, Holding[]>();
  const rows = holdings.map(({ row }) => row);
  let index = 0;
  forEachSide(dataset, rows, (row, country, fraction) => {
    index = rows.indexOf(row, index);
    const countryHoldings = holdingsByCountry.get(country) ?? [];
    countryHoldings.push(scaleHolding(holdings[index], fraction));
    holdingsByCountry.set(country, countryHoldings);
  });
  return [...holdingsByCountry]
    .map(([country, countryHoldings]) => ({
      country: dataset.countries[country],
      totals: sumHoldings(dataset, countryHoldings),
    }))
    .sort((a, b) => b.totals.capacityMw - a.totals.capacityMw);
}
