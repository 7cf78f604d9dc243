import type { ReactElement } from 'react';
import { formatMw } from '../../../domain/format';
import { FUEL_PROFILES } from '../../../domain/fuels';
import type { Plant } from '../../../domain/plant';
import { useGoTo } from '../navigation/useGoTo';
import { StatusBadge } from './Badge';
import { FuelIcon } from './FuelIcon';
import { ListRow, type ListRowProps } from './ListRow';

/** A plant in a list. Unless told otherwise, it shows its capacity and leads to its profile. */
export function PlantRow({
  plant,
  children,
  ...props
}: { plant: Plant } & Partial<ListRowProps>): ReactElement {
  const goTo = useGoTo();
  return (
    <ListRow
      testID="plant-row"
      leading={<FuelIcon fuel={plant.fuel} />}
      title={plant.name}
      subtitle={`${FUEL_PROFILES[plant.fuel].label} · ${plant.countryName}`}
      value={formatMw(plant.capacityMw)}
      onPress={() => goTo.plant(plant.id)}
      {...props}
    >
      <StatusBadge status={plant.status} />
      {children}
    </ListRow>
  );
}
