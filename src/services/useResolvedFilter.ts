import { getCompanyScope } from '../../domain/owners/companyScope';
import type { Filter, FilterSpec, Scope } from '../../domain/query/filter';
import type { PlantList } from '../../domain/saved/items';
import { oncePer } from '../../domain/util/memo';
import { useDataset } from './dataset/useDataset';
import type { SavedState } from './saved/savedStore';
import { useSaved, useSavedItem } from './saved/useSaved';

/** For a list that is not among the saved items, by the status of their store. */
const MISSING_LIST_SCOPES: Record<SavedState['status'], Scope> = {
  opening: { label: 'Saved list', plantIds: [] },
  open: { label: 'Deleted list', plantIds: [] },
  failed: { label: 'List could not be read', plantIds: [] },
};

const getListScope = oncePer(({ name, plants }: PlantList): Scope => ({
  label: name,
  plantIds: plants.map(({ id }) => id),
}));

function useScope(spec: FilterSpec): Scope | null {
  const ref = spec.scope;
  const dataset = useDataset();
  const list = useSavedItem('list', ref?.kind === 'list' ? ref.id : undefined);
  const storeStatus = useSaved(({ status }) => (ref?.kind === 'list' ? status : 'open'));
  if (ref === null) return null;
  switch (ref.kind) {
    case 'list':
      return list ? getListScope(list) : MISSING_LIST_SCOPES[storeStatus];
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
