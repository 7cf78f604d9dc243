import { getCompanyScope } from '../../domain/owners/companyScope';
import type { Filter, FilterSpec, Scope } from '../../domain/query/filter';
import type { PlantList } from '../../domain/saved/items';
import { oncePer } from '../../domain/util/memo';
import { useDataset } from './dataset/useDataset';
import { useSavedItem } from './saved/useSaved';

const DELETED_LIST_SCOPE: Scope = { label: 'Deleted list', plantIds: [] };

const getListScope = oncePer(({ name, plants }: PlantList): Scope => ({
  label: name,
  plantIds: plants.map(({ id }) => id),
}));

function useScope(spec: FilterSpec): Scope | null {
  const ref = spec.scope;
  const dataset = useDataset();
  const list = useSavedItem('list', ref?.kind === 'list' ? ref.id : undefined);
  if (ref === null) return null;
  switch (ref.kind) {
    case 'list':
      return list ? getListScope(list) : DELETED_LIST_SCOPE;
    case 'company':
      return getCompanyScope(dataset, ref.name, spec);
  }
}

const latestFilters = new WeakMap<FilterSpec, Filter>();

/** Returns the same object while `scope` is the same, because `selectPlants` caches by identity. */
function getFilter(spec: FilterSpec, scope: Scope | null): Filter {
  const latest = latestFilters.get(spec);
  const filter = latest?.scope === scope ? latest : { ...spec, scope };
  latestFilters.set(spec, filter);
  return filter;
}

/** `spec` with its scope resolved to the plants that the list or company has now. */
export function useResolvedFilter(spec: FilterSpec): Filter {
  return getFilter(spec, useScope(spec));
}
