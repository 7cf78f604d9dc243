import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatMw } from '../../../../domain/format/format';
import { fuelAndPlaceOf } from '../../../../domain/format/plantWords';
import type { Plant } from '../../../../domain/model/plant';
import type { PlantRef } from '../../../../domain/saved/items';
import { PLANT_GONE } from '../../../../domain/saved/plantRefs';
import { useDataset } from '../../../services/dataset/useDataset';
import { useMarkTransition } from '../navigation/DoubleTapGuard';
import { PlantRow } from '../plant/PlantRow';
import { IconButton } from '../ui/Button';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

interface RemovableProps<Shown> {
  plant: Shown;
  onRemove(plant: PlantRef): void;
}

export function RemoveButton({ plant, onRemove }: RemovableProps<PlantRef>): ReactElement {
  const markTransition = useMarkTransition();

  function handlePress(): void {
    // The next plant's button moves here, and a double tap must not press it.
    markTransition();
    onRemove(plant);
  }

  return (
    <IconButton
      icon="close"
      label={`Remove ${plant.name}`}
      size={20}
      style={styles.remove}
      onPress={handlePress}
    />
  );
}

/** The capacity goes under the name, which leaves room for the button on a narrow phone. */
export function RemovablePlantRow(props: RemovableProps<Plant>): ReactElement {
  const { plant } = props;
  const dataset = useDataset();
  return (
    <PlantRow
      plant={plant}
      subtitle={`${fuelAndPlaceOf(dataset, plant)} · ${formatMw(plant.capacityMw)}`}
      value={undefined}
      trailing={<RemoveButton {...props} />}
    />
  );
}

/** A saved plant that the open dataset lacks, under the name that it had. */
export function MissingPlantRow(props: { plant: PlantRef; trailing: ReactNode }): ReactElement {
  return (
    <ListRow
      testID="missing-plant"
      leading={<IconTile icon="database-off-outline" tone="caution" />}
      title={props.plant.name}
      subtitle={PLANT_GONE}
      trailing={props.trailing}
    />
  );
}

const styles = StyleSheet.create({ remove: { marginHorizontal: 2 } });
