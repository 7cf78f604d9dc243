import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatMw } from '../../../../domain/format/format';
import { fuelAndPlaceOf } from '../../../../domain/format/plantWords';
import type { Plant } from '../../../../domain/model/plant';
import type { PlantRef } from '../../../../domain/saved/items';
import { useDataset } from '../../../services/dataset/useDataset';
import { PlantRow } from '../plant/PlantRow';
import { IconButton } from '../ui/Button';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

interface RemovableProps<Shown> {
  plant: Shown;
  onRemove(plant: PlantRef): void;
}

export const PLANT_GONE = 'Plant no longer in dataset';

export function RemoveButton({ plant, onRemove }: RemovableProps<PlantRef>): ReactElement {
  return (
    <IconButton
      icon="close"
      label={`Remove ${plant.name}`}
      size={20}
      style={styles.remove}
      onPress={() => onRemove(plant)}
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
export function MissingPlantRow(props: RemovableProps<PlantRef>): ReactElement {
  return (
    <ListRow
      testID="missing-plant"
      leading={<IconTile icon="database-off-outline" tone="caution" />}
      title={props.plant.name}
      subtitle={PLANT_GONE}
      trailing={<RemoveButton {...props} />}
    />
  );
}

const styles = StyleSheet.create({ remove: { marginHorizontal: 2 } });
