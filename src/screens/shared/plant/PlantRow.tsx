import type { ReactElement } from 'react';
import { formatMw } from '../../../../domain/format/format';
import { fuelAndPlaceOf } from '../../../../domain/format/plantWords';
import type { Plant } from '../../../../domain/model/plant';
import { useDataset } from '../../../services/dataset/useDataset';
import { useGoTo } from '../navigation/useGoTo';
import { ListRow, type ListRowProps } from '../ui/ListRow';
import { FuelIcon } from './FuelIcon';
import { StatusBadge } from './StatusBadge';

/** A plant in a list. Unless told otherwise, it shows its capacity and leads to its profile. */
export function PlantRow({
  plant,
  children,
  ...props
}: { plant: Plant } & Partial<ListRowProps>): ReactElement {
  const goTo = useGoTo();
  const dataset = useDataset();
  return (
    <ListRow
      testID="plant-row"
      leading={<FuelIcon fuel={plant.fuel} />}
      title={plant.name}
      subtitle={fuelAndPlaceOf(dataset, plant)}
      value={formatMw(plant.capacityMw)}
      onPress={() => goTo.plant(plant.id)}
      {...props}
    >
      <StatusBadge status={plant.status} />
      {children}
    </ListRow>
  );
}
