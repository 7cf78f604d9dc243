import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Plant } from '../../../domain/model/plant';
import type { PlantRef } from '../../../domain/saved/items';
import { space } from '../../theme';
import { PlantPicker } from '../shared/plant/PlantPicker';
import { PlantRow } from '../shared/plant/PlantRow';
import { MissingPlantRow } from '../shared/saved/RemovableRows';
import { IconButton } from '../shared/ui/Button';
import { RowsCard } from '../shared/ui/Card';
import { EmptyState } from '../shared/ui/EmptyState';

interface PlantSelectorProps {
  plant: Plant | undefined;
  /** Shown if the dataset has no `plant`. */
  savedPlant?: PlantRef;
  onSelect(plantId: string): void;
}

/** The plant of a calculation, and the picker that changes it. */
export function PlantSelector({ plant, savedPlant, onSelect }: PlantSelectorProps): ReactElement {
  const [isPicking, setIsPicking] = useState(false);
  const openPicker = (): void => setIsPicking(true);

  function selectPlant(plantId: string): void {
    setIsPicking(false);
    onSelect(plantId);
  }

  const changeButton = (
    <IconButton
      icon="swap-horizontal"
      label="Change plant"
      style={styles.change}
      onPress={openPicker}
    />
  );
  const row = plant ? (
    <PlantRow plant={plant} value={undefined} trailing={changeButton} />
  ) : (
    savedPlant && <MissingPlantRow plant={savedPlant} trailing={changeButton} />
  );

  return (
    <>
      {row ? (
        <RowsCard>{row}</RowsCard>
      ) : (
        <EmptyState
          icon="calculator-variant-outline"
          title="Estimate a plant’s CO₂"
          text="See what any plant emits in a year and over its life, and try your own factors."
          action={{ label: 'Choose a plant', onPress: openPicker }}
        />
      )}
      {isPicking && (
        <PlantPicker
          title="Choose a plant"
          rowFor={({ id }) => ({ onPress: () => selectPlant(id) })}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ change: { marginHorizontal: space.xs } });
