import { useMemo, useState, type ReactElement } from 'react';
import type { Plant } from '../../../domain/model/plant';
import { compareSetProblem } from '../../../domain/saved/compare';
import { MAX_COMPARED } from '../../../domain/saved/items';
import { isAmong, withPlants } from '../../../domain/saved/plantRefs';
import { useCompareSet } from '../../services/compareSet';
import { useDataset } from '../../services/dataset/useDataset';
import { useToast } from '../shared/navigation/Toast';
import { useGoTo } from '../shared/navigation/useGoTo';
import { PlantCard } from '../shared/plant/PlantCard';
import { SaveToListSheet } from '../shared/saved/SaveToListSheet';
import { ShareSheet } from '../shared/share/ShareSheet';
import { ActionTile, ActionTiles } from '../shared/ui/ActionTiles';

export function PlantActions({ plant }: { plant: Plant }): ReactElement {
  const dataset = useDataset();
  const goTo = useGoTo();
  const [sheet, setSheet] = useState<'save' | 'share' | null>(null);
  const rows = useMemo(
    () => dataset.rowsOf([plant.id]).filter((row) => row !== undefined),
    [dataset, plant.id],
  );
  const close = (): void => setSheet(null);

  return (
    <ActionTiles>
      <CompareTile plant={plant} />
      <ActionTile
        icon="calculator-variant-outline"
        label="Calculator"
        onPress={() => goTo.screen('Calculator', { plantId: plant.id })}
      />
      <ActionTile
        icon="bookmark-plus-outline"
        label="Save"
        spokenLabel="Save to a list"
        onPress={() => setSheet('save')}
      />
      <ActionTile icon="share-variant-outline" label="Share" onPress={() => setSheet('share')} />
      {sheet === 'save' && <SaveToListSheet rows={rows} onClose={close} />}
      {sheet === 'share' && (
        <ShareSheet subject={plant.name} onClose={close}>
          <PlantCard plant={plant} />
        </ShareSheet>
      )}
    </ActionTiles>
  );
}

/** Adds the plant to the Compare set. Once it is there, leads to the comparison. */
function CompareTile({ plant }: { plant: Plant }): ReactElement {
  const dataset = useDataset();
  const goTo = useGoTo();
  const toast = useToast();
  const { plants, setPlants } = useCompareSet();
  const open = (): void => goTo.screen('Compare');

  function add(): void {
    const problem = compareSetProblem(plants);
    if (problem === null) setPlants(withPlants(dataset, plants, [plant]));
    toast(problem ?? `Added to Compare, ${plants.length + 1} of ${MAX_COMPARED}`, {
      label: 'Open',
      onPress: open,
    });
  }

  return isAmong(dataset, plants)(plant) ? (
    <ActionTile icon="check" label="Compare" spokenLabel="Open Compare" active onPress={open} />
  ) : (
    <ActionTile icon="scale-balance" label="Compare" spokenLabel="Add to Compare" onPress={add} />
  );
}
