import type { Company } from '../model/company';
import { toColumns } from './columns';
import type { Dictionary } from './Dictionary';
import type { Columns, CompanyLinkRow, DatasetFile } from './format';
import { joinCells, packText } from './textColumn';

export const NO_COMPANY_LINKS: Columns<CompanyLinkRow> = {
  company: [],
  holder: [],
  sharePct: [],
  isAssumed: [],
};

/** Encodes the aliases and holders of the companies in `names`, and adds those holders to it. */
export function encodeCompanyLinks(
  companies: readonly Company[],
  names: Dictionary<string>,
): Pick<DatasetFile, 'companyLinks' | 'companyAliases'> {
  const companiesByName = new Map(companies.map((company) => [company.name, company]));
  const visitedNames = new Set<string>();
  const links: CompanyLinkRow[] = [];

  function appendLinks(name: string): void {
    if (visitedNames.has(name)) return;
    visitedNames.add(name);
    const holders = companiesByName.get(name)?.holders ?? [];
    for (const holder of holders) appendLinks(holder.name);
    for (const { name: holderName, sharePct, isAssumed } of holders) {
      links.push({
        company: names.add(name),
        holder: names.add(holderName),
        sharePct,
        isAssumed: isAssumed ? 1 : 0,
      });
    }
  }

  // Depth-first order puts a holder's links first, and the file needs them last.
  [...names.values].forEach(appendLinks);
  return {
    companyLinks: toColumns(links.reverse(), {
      company: (link) => link.company,
      holder: (link) => link.holder,
      sharePct: (link) => link.sharePct,
      isAssumed: (link) => link.isAssumed,
    }),
    companyAliases: packText(
      names.values.map((name) => joinCells(companiesByName.get(name)?.aliases ?? [])),
    ),
  };
}
