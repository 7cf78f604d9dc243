import { useLayoutEffect, type ReactElement } from 'react';
import { findArea } from '../../../domain/query/area';
import { DEFAULT_FILTER } from '../../../domain/query/filter';
import { selectPlants } from '../../../domain/query/selection';
import { computeTotals } from '../../../domain/query/totals';
import { useDataset } from '../../services/dataset/useDataset';
import type { ScreenProps } from '../shared/navigation/routes';
import { CapacityByFuel } from '../shared/rankings/CapacityByFuel';
import { Screen } from '../shared/ui/Screen';

export function RegionScreen({ navigation, route }: ScreenProps<'Region'>): ReactElement {
  const { regionId } = route.params;
  const dataset = useDataset();
  const title = findArea(dataset, `region:${regionId}`)?.name;
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);
  const selection = selectPlants(dataset, { ...DEFAULT_FILTER, regionIds: [regionId] });
  return (
    <Screen>
      <CapacityByFuel mwByFuel={computeTotals(selection.dataset, selection.rows).mwByFuel} />
    </Screen>
  );
}
