import { useId } from 'react';
import { formatCount } from '../../../../domain/format/format';
import type { PlantRef } from '../../../../domain/saved/items';
import { findPlantIndex, insertPlant, withoutPlant } from '../../../../domain/saved/plantRefs';
import { messageOf } from '../../../../domain/util/errors';
import { useDataset } from '../../../services/dataset/useDataset';
import { useToast, useUndoToast } from '../navigation/Toast';

/** A list, a saved comparison or the Compare set. */
export interface EditablePlants {
  plants: readonly PlantRef[];
  /** `change` is given the current plants. Rejects with a message for the user. */
  changePlants(change: (plants: PlantRef[]) => PlantRef[]): Promise<unknown>;
}

/** Returns a function that removes a plant and offers Undo, or reports the failure. */
export function usePlantRemoval({
  plants,
  changePlants,
}: EditablePlants): (plant: PlantRef) => Promise<void> {
  const dataset = useDataset();
  const toast = useToast();
  const offerUndo = useUndoToast();
  const groupKey = useId();

  return async (plant) => {
    const index = findPlantIndex(dataset, plants, plant);
    try {
      await changePlants((current) => withoutPlant(dataset, current, plant));
    } catch (error) {
      return toast(messageOf(error));
    }
    offerUndo({
      groupKey,
      formatText: (count) => `Removed ${count === 1 ? plant.name : formatCount(count, 'plant')}`,
      undo: () => changePlants((current) => insertPlant(dataset, current, plant, index)),
    });
  };
}
