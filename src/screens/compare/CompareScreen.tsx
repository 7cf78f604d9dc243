import { useState, type ReactElement } from 'react';
import { MIN_COMPARED, type Comparison } from '../../../domain/saved/items';
import { messageOf } from '../../../domain/util/errors';
import { useCompareSet } from '../../services/compareSet';
import { useSavedActions, useSavedItem } from '../../services/saved/useSaved';
import type { ScreenProps } from '../shared/navigation/routes';
import { useClearToastOnMount, useToast } from '../shared/navigation/Toast';
import { ItemGone, ItemHeading } from '../shared/saved/ItemPage';
import { Button } from '../shared/ui/Button';
import { Screen } from '../shared/ui/Screen';
import { SideBySide } from './SideBySide';

export function CompareScreen({ route }: ScreenProps<'Compare'>): ReactElement {
  const comparisonId = route.params?.comparisonId;
  const comparison = useSavedItem('comparison', comparisonId);
  const compareSet = useCompareSet();
  useClearToastOnMount();

  if (comparison) return <SavedComparison comparison={comparison} />;
  if (comparisonId !== undefined) return <ItemGone kind="comparison" />;
  return (
    <Screen>
      <SideBySide {...compareSet} />
    </Screen>
  );
}

/** Works on a copy, so that trying other plants alters neither what is saved nor the Compare set. */
function SavedComparison({ comparison }: { comparison: Comparison }): ReactElement {
  const { changePlants } = useSavedActions();
  const toast = useToast();
  const [plants, setPlants] = useState(comparison.plants);
  const isChanged = JSON.stringify(plants) !== JSON.stringify(comparison.plants);

  function saveChanges(): void {
    changePlants(comparison.id, () => plants).then(
      () => toast('Changes saved'),
      (error: unknown) => toast(messageOf(error)),
    );
  }

  return (
    <Screen>
      <ItemHeading item={comparison} />
      <SideBySide
        plants={plants}
        setPlants={setPlants}
        name={isChanged ? undefined : comparison.name}
      >
        {isChanged && (
          <Button mode="contained" disabled={plants.length < MIN_COMPARED} onPress={saveChanges}>
            Save changes
          </Button>
        )}
      </SideBySide>
    </Screen>
  );
}
