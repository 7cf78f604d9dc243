import type { Dataset } from '../dataset/dataset';
import { textReader, type TextColumn } from '../dataset/textColumn';
import type { CompanyStake } from '../model/company';
import { DEFAULT_FILTER } from '../query/filter';
import { oncePer } from '../util/memo';
import { getCompanyTable } from './companyTable';
import { computeEquityTotals } from './equityTotals';

/** Every company once, groups and subsidiaries alike, as columns by company index. */
export interface CompanyList {
  count: number;
  /** A name is unique, and is the parameter of the company's route and filter scope. */
  names: TextColumn;
  /** Tab-separated short names, abbreviations and other spellings. */
  aliases: TextColumn;
  /** Operating capacity by equity share: the headline of the company's page. */
  capacityMw: Float64Array;
}

/** One end of a link between two companies. */
export interface LinkedCompany extends CompanyStake {
  company: number;
}

export const getCompanyList = oncePer((dataset: Dataset): CompanyList => {
  const { count, names, aliases } = getCompanyTable(dataset);
  const totals = computeEquityTotals(dataset, DEFAULT_FILTER, { skipsCoveredStakes: false });
  return { count, names, aliases, capacityMw: totals.capacityMw };
});

/** The companies with a stake in `company`, the largest first. None for the head of a group. */
export function listHolders(dataset: Dataset, company: number): LinkedCompany[] {
  return followLinks(dataset, company, 'company', 'holder');
}

/** The companies in which `company` itself has a stake. */
export function listSubsidiaries(dataset: Dataset, company: number): LinkedCompany[] {
  return followLinks(dataset, company, 'holder', 'company');
}

/** The name of the topmost company that controls `company` through majority stakes, if any does. */
export function findGroupName(dataset: Dataset, company: number): string | null {
  const controller = listHolders(dataset, company).find(({ sharePct }) => sharePct > 50);
  return controller ? (findGroupName(dataset, controller.company) ?? controller.name) : null;
}

type LinkEnd = 'company' | 'holder';

function followLinks(dataset: Dataset, start: number, from: LinkEnd, to: LinkEnd): LinkedCompany[] {
  const { names, links } = getCompanyTable(dataset);
  const readName = textReader(names);
  const starts = links[from];
  const linked: LinkedCompany[] = [];
  for (let index = starts.indexOf(start); index >= 0; index = starts.indexOf(start, index + 1)) {
    const company = links[to][index];
    const isAssumed = links.isAssumed[index] === 1;
    linked.push({ company, name: readName(company), sharePct: links.sharePct[index], isAssumed });
  }
  return linked.sort((a, b) => b.sharePct - a.sharePct);
}
