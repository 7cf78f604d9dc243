import { useMemo } from 'react';
import { FUEL_PROFILES } from '../../../domain/model/fuels';
import {
  applyShares,
  LIFE_CHANGES_YEARS,
  selectFleet,
  type Fleet,
} from '../../../domain/outlook/fleet';
import { listHeldUnits } from '../../../domain/owners/heldUnits';
import { AREA_GROUPS, findArea } from '../../../domain/query/area';
import { listCriteria } from '../../../domain/query/criteria';
import { DEFAULT_FILTER_SPEC, type FilterSpec } from '../../../domain/query/filter';
import { useDataset } from '../../services/dataset/useDataset';
import { useResolvedFilter } from '../../services/useResolvedFilter';
import type { OutlookParams } from '../shared/navigation/routes';

export interface OutlookScope {
  /** Such as "World", "Coal, Poland" or "NTPC Ltd, by equity share". */
  name: string;
  fleet: Fleet;
}

/** The fleet that `params` describe. Null if the dataset does not have their area. */
export function useOutlookScope(params: OutlookParams): OutlookScope | null {
  const { areaId = 'world', companyName, listId, filter: mapSpec, fuel } = params;
  const dataset = useDataset();
  const area = findArea(dataset, areaId)?.area;
  const includesPlanned = params.includesPlanned ?? mapSpec?.statuses.includes('planned') ?? false;
  const lifeChangeYears = LIFE_CHANGES_YEARS.find((years) => years === params.lifeChangeYears) ?? 0;

  const spec = useMemo((): FilterSpec => {
    const { statuses, year } = DEFAULT_FILTER_SPEC;
    if (mapSpec) return { ...mapSpec, statuses, year };
    const scope = listId === undefined ? null : ({ kind: 'list', id: listId } as const);
    return { ...DEFAULT_FILTER_SPEC, ...area, fuels: fuel ? [fuel] : [], scope };
  }, [mapSpec, area, fuel, listId]);
  const filter = useResolvedFilter(spec);

  return useMemo(() => {
    if (!area) return null;
    const fleet = selectFleet(dataset, filter, { lifeChangeYears, includesPlanned });
    if (companyName === undefined) {
      const labels = listCriteria(dataset, filter).map(({ label }) => label);
      const isWorld = !filter.scope && AREA_GROUPS.every((group) => filter[group].length === 0);
      return { name: (isWorld ? [...labels, 'World'] : labels).join(', '), fleet };
    }
    const fuelLabels = filter.fuels.map((name) => FUEL_PROFILES[name].label);
    return {
      name: [companyName, ...fuelLabels, 'by equity share'].join(', '),
      fleet: applyShares(fleet, listHeldUnits(dataset, companyName)),
    };
  }, [dataset, area, filter, companyName, lifeChangeYears, includesPlanned]);
}
