import type { ReactElement } from 'react';
import { PLANT_GONE } from '../../../domain/saved/plantRefs';
import { usePlant } from '../../services/dataset/useDataset';
import type { ScreenProps } from '../shared/navigation/routes';
import { useGoTo } from '../shared/navigation/useGoTo';
import { MiniMap } from '../shared/plant/MiniMap';
import { BelowFold } from '../shared/ui/BelowFold';
import { EmptyState } from '../shared/ui/EmptyState';
import { Screen } from '../shared/ui/Screen';
import { PlantActions } from './PlantActions';
import { PlantCo2Chart } from './PlantCo2Chart';
import { PlantEmissions } from './PlantEmissions';
import { PlantFacts } from './PlantFacts';
import { PlantHeadline } from './PlantHeadline';
import { PlantSiblings } from './PlantSiblings';
import { PlantSource } from './PlantSource';
import { PlantTimeline } from './PlantTimeline';

export function PlantScreen({ route }: ScreenProps<'Plant'>): ReactElement {
  const goTo = useGoTo();
  const plant = usePlant(route.params.plantId);
  if (!plant) {
    return (
      <EmptyState
        icon="map-marker-question-outline"
        title={PLANT_GONE}
        text="The latest release does not list it. It may have been merged with another plant."
        action={{ label: 'Search the map', onPress: () => goTo.tab('Map') }}
      />
    );
  }

  return (
    <Screen>
      <PlantHeadline plant={plant} />
      <PlantActions plant={plant} />
      <PlantCo2Chart plant={plant} />
      <BelowFold>
        <MiniMap plant={plant} onPress={() => goTo.plantOnMap(plant.id)} />
        <PlantFacts plant={plant} />
        <PlantTimeline plant={plant} />
        <PlantEmissions plant={plant} />
        <PlantSiblings plant={plant} />
        <PlantSource plant={plant} />
      </BelowFold>
    </Screen>
  );
}
