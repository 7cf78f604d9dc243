import { useMemo, type ReactElement } from 'react';
import { findPlant, type Dataset } from '../../../domain/dataset/dataset';
import { checkCompareLimit } from '../../../domain/saved/compare';
import type { PlantRef } from '../../../domain/saved/items';
import { useDataset } from '../../services/dataset/useDataset';
import type { ScreenProps } from '../shared/navigation/routes';
import { SideBySide } from './SideBySide';

/** A plant that `dataset` does not have is named by its id. */
function parsePlantIds(dataset: Dataset, plantIds = ''): PlantRef[] {
  return plantIds
    .split(',')
    .filter(Boolean)
    .map((id) => ({ id, name: findPlant(dataset, id)?.name ?? id }));
}

/** The plants of a link. Edits change only the route's params, never the Compare set. */
export function LinkedComparison({ navigation, route }: ScreenProps<'Compare'>): ReactElement {
  const dataset = useDataset();
  const plantIds = route.params?.plantIds;
  const plants = useMemo(() => parsePlantIds(dataset, plantIds), [dataset, plantIds]);

  async function changePlants(change: (plants: PlantRef[]) => PlantRef[]): Promise<void> {
    // Undo can call this after later edits, or after the screen has closed.
    const { routes } = navigation.getState();
    const currentRoute = routes.find(({ key }) => key === route.key) as typeof route | undefined;
    if (!currentRoute) return;
    const currentPlants = parsePlantIds(dataset, currentRoute.params?.plantIds);
    const changedPlants = checkCompareLimit(change(currentPlants));
    navigation.setParams({ plantIds: changedPlants.map(({ id }) => id).join() });
  }

  return <SideBySide plants={plants} changePlants={changePlants} />;
}
