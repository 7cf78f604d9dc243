import type { Dataset } from '../dataset/dataset';
import { textReader } from '../dataset/textColumn';
import { STATUSES } from '../model/status';
import type { FilterSpec, Scope } from '../query/filter';
import type { UnitCriteria } from '../timeline/unitSelection';
import { createLruCache } from '../util/lruCache';
import { oncePer } from '../util/memo';
import type { Portfolio } from './portfolio';
import { listStatusUnits } from './subsets';

const MAX_CACHED_SCOPES = 8;

const getCache = oncePer((_: Dataset) => createLruCache<Scope>(MAX_CACHED_SCOPES));

/** The plants at which the company holds a unit of the selected statuses, as a filter's scope. */
export function getCompanyScope(dataset: Dataset, name: string, criteria: UnitCriteria): Scope {
  // With a year, statuses are those of that year and not the listed ones.
  const statuses = criteria.year === null ? criteria.statuses : [...STATUSES];
  return getCache(dataset)(JSON.stringify([name, statuses]), () => {
    const rows = listStatusUnits(dataset, name, { statuses }).map(({ row }) => row);
    return { label: name, plantIds: [...new Set(rows)].map(textReader(dataset.ids)) };
  });
}

/** Selects the company's operating plants or, if it has none, the others. */
export function createCompanyFilter({ name, totals }: Portfolio): Partial<FilterSpec> {
  const scope = { kind: 'company', name } as const;
  if (totals.operating.plantCount > 0) return { scope };
  const statuses = STATUSES.filter((status) => status !== 'other' && totals[status].plantCount > 0);
  return { scope, statuses };
}
