import type { ReactElement, ReactNode } from 'react';
import { getAreaFigures } from '../../../../domain/rankings/areas';
import { serializeAreaIds } from '../../../../domain/rankings/comparison';
import { useDataset } from '../../../services/dataset/useDataset';
import { useGoTo } from '../navigation/useGoTo';
import { ActionTile, ActionTiles } from '../ui/ActionTiles';
import type { AreaProps } from './AreaPage';

/** The ways onward from an area's page. `children` are further tiles, which follow the first. */
export function AreaTiles({ area, children }: AreaProps & { children?: ReactNode }): ReactElement {
  const goTo = useGoTo();
  const { listed, generationYear } = getAreaFigures(useDataset(), area);
  const mapFilter = listed.plantCount > 0 ? area.area : { ...area.area, statuses: [] };
  return (
    <ActionTiles>
      <ActionTile
        icon="map-outline"
        label="Map"
        spokenLabel="Show on map"
        onPress={() => goTo.filterOnMap(mapFilter)}
      />
      {children}
      {generationYear !== null && (
        <ActionTile
          icon="compare-horizontal"
          label="Compare"
          spokenLabel="Compare with others"
          onPress={() =>
            goTo.screen('CompareAreas', { areaIds: serializeAreaIds([area.id, 'world']) })
          }
        />
      )}
      <ActionTile
        icon="chart-timeline-variant"
        label="Outlook"
        onPress={() => goTo.screen('Outlook', { areaId: area.id })}
      />
    </ActionTiles>
  );
}
