import { NO_COMPANY_LINKS } from '../dataset/companyLinks';
import type { Dataset } from '../dataset/dataset';
import type { Columns, CompanyLinkRow } from '../dataset/format';
import {
  findText,
  packText,
  ROWS_PER_PAGE,
  splitCells,
  unpackText,
  type TextColumn,
} from '../dataset/textColumn';
import { companyKey, foldLines } from '../util/fold';
import { oncePer } from '../util/memo';

/** Each company once. Its index is valid for one dataset, so routes and state keep its name. */
export interface CompanyTable {
  count: number;
  names: TextColumn;
  /** Tab-separated short names, abbreviations and other spellings. */
  aliases: TextColumn;
  links: Columns<CompanyLinkRow>;
  /** The company index of each row of `dataset.stakes`. */
  companyByStake: ArrayLike<number>;
}

export const getCompanyTable = oncePer((dataset: Dataset): CompanyTable => {
  const { companies: names, companyAliases: aliases, companyLinks: links, stakes } = dataset;
  if (!links || !aliases) return mergeSpellings(dataset);
  const count = Math.max(0, names.length - 1) * ROWS_PER_PAGE + unpackText(names.slice(-1)).length;
  return { count, names, aliases, links, companyByStake: stakes.company };
});

/** A file without links has the sources' spellings, which can differ in case and punctuation. */
function mergeSpellings({ companies, stakes }: Dataset): CompanyTable {
  const keys = unpackText(getKeyColumn(companies));
  const names: string[] = [];
  const indexByKey = new Map<string, number>();
  const companyBySpelling = unpackText(companies).map((spelling, index) => {
    const company = indexByKey.get(keys[index]) ?? names.push(spelling) - 1;
    indexByKey.set(keys[index], company);
    return company;
  });
  return {
    count: names.length,
    names: packText(names),
    aliases: packText(names.map(() => '')),
    links: NO_COMPANY_LINKS,
    companyByStake: Array.from(stakes.company, (spelling) => companyBySpelling[spelling]),
  };
}

/** The `companyKey` of every name. `foldLines` adds a line break at each end of a page. */
const getKeyColumn = oncePer((names: TextColumn): TextColumn =>
  names.map((page) => foldLines(page).split(' ').join('').slice(1, -1)),
);

/** The index of the company with this name in any spelling, or of the only one with this alias. */
export function findCompany(dataset: Dataset, name: string): number | undefined {
  const { names, aliases } = getCompanyTable(dataset);
  const key = companyKey(name);
  return findText(names, name) ?? findText(getKeyColumn(names), key) ?? findByAlias(aliases, key);
}

function findByAlias(aliases: TextColumn, key: string): number | undefined {
  const matches = unpackText(aliases).flatMap((line, company) =>
    splitCells(line).some((alias) => companyKey(alias) === key) ? company : [],
  );
  return matches.length === 1 ? matches[0] : undefined;
}
