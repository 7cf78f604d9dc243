import { useMemo, useState } from 'react';
import { containsSortedValue } from '../../../domain/dataset/columns';
import type { PlantMarker } from '../../../domain/map/markers';
import { createPlantMarker, PIN_RADIUS } from '../../../domain/map/plantMarker';
import type { Plant } from '../../../domain/model/plant';
import type { Filter } from '../../../domain/query/filter';
import { useDataset } from '../../services/dataset/useDataset';
import { useMapFilter, useSelection } from './useFiltered';

/** Within the filter, `plant` and `marker` have only the units that it selects. */
export interface SelectedPlant {
  plant: Plant;
  marker: PlantMarker;
  isInFilter: boolean;
}

/**
 * The selected plant, and a function that selects a row. A search can select a plant outside the
 * filter, but a later filter that leaves the plant out ends the selection.
 */
export function useSelectedPlant(): [SelectedPlant | null, (row: number | null) => void] {
  const dataset = useDataset();
  const filter = useMapFilter();
  const selection = useSelection();
  const [choice, setChoice] = useState<{ plantId: string; filter: Filter } | null>(null);

  const selected = useMemo(() => {
    const row = choice ? dataset.rowOf(choice.plantId) : undefined;
    if (row === undefined) return null;
    const isInFilter = containsSortedValue(selection.rows, row);
    const source = isInFilter ? selection.dataset : dataset;
    const marker = createPlantMarker(source, row, PIN_RADIUS);
    return { plant: source.plantAt(row), marker, isInFilter };
  }, [choice, dataset, selection]);

  if (selected && !selected.isInFilter && choice?.filter !== filter) setChoice(null);

  return [
    selected,
    (row) => setChoice(row === null ? null : { plantId: dataset.plantAt(row).id, filter }),
  ];
}
