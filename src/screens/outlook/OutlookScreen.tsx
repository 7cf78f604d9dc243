import { useDeferredValue, useState, type ComponentType, type ReactElement } from 'react';
import { createOutlookTable } from '../../../domain/outlook/outlookTable';
import { LAST_YEAR } from '../../../domain/timeline/serviceYears';
import { useCurrentYear } from '../../services/clock';
import { useSavedItem } from '../../services/saved/useSaved';
import type { OutlookParams, ScreenProps } from '../shared/navigation/routes';
import { UnknownArea } from '../shared/plant/UnknownArea';
import { ItemGone } from '../shared/saved/ItemPage';
import { HeaderExport } from '../shared/share/HeaderExport';
import { EmptyState } from '../shared/ui/EmptyState';
import { Screen } from '../shared/ui/Screen';
import { Segments } from '../shared/ui/Segments';
import { CapacityView } from './CapacityView';
import { ChangesView } from './ChangesView';
import { Co2View } from './Co2View';
import { OutlookControls } from './OutlookControls';
import { OutlookHeadline } from './OutlookHeadline';
import { useOutlookScope } from './useOutlookScope';
import type { ViewProps } from './viewProps';

type View = NonNullable<OutlookParams['view']>;

const VIEW_OPTIONS: { value: View; label: string }[] = [
  { value: 'capacity', label: 'Capacity' },
  { value: 'changes', label: 'Added and closed' },
  { value: 'co2', label: 'CO₂' },
];

const VIEWS: Record<View, ComponentType<ViewProps>> = {
  capacity: CapacityView,
  changes: ChangesView,
  co2: Co2View,
};

export function OutlookScreen({ navigation, route }: ScreenProps<'Outlook'>): ReactElement {
  const params = route.params ?? {};
  const scope = useOutlookScope(params);
  const list = useSavedItem('list', params.listId);
  const [year, setYear] = useState(Math.min(useCurrentYear(), LAST_YEAR));
  const view = params.view ?? 'capacity';
  // The previous view stays until the next is ready, so the page keeps its scroll offset.
  const CurrentView = VIEWS[useDeferredValue(view)];

  if (params.listId !== undefined && !list) return <ItemGone kind="list" />;
  if (!scope) return <UnknownArea onShowWorld={() => navigation.setParams({ areaId: 'world' })} />;

  const hasPlants = scope.fleet.rows.length > 0;
  return (
    <Screen>
      <HeaderExport
        title={`Outlook ${scope.name}`}
        table={() => createOutlookTable(scope.fleet, scope.name)}
        disabled={!hasPlants}
      />
      <OutlookControls scope={scope} params={params} onChange={navigation.setParams} />
      {hasPlants ? (
        <>
          <OutlookHeadline scope={scope} />
          <Segments
            label="View"
            options={VIEW_OPTIONS}
            value={view}
            onChange={(value) => navigation.setParams({ view: value })}
          />
          <CurrentView scope={scope} year={year} onSelectYear={setYear} />
        </>
      ) : (
        <EmptyState
          icon="chart-timeline-variant"
          title="No plants to project"
          text="Try another fuel, or a wider choice of plants."
        />
      )}
    </Screen>
  );
}
