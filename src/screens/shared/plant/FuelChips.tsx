import type { ComponentProps, ReactElement } from 'react';
import { FUEL_PROFILES, FUELS, type Fuel } from '../../../../domain/model/fuels';
import { toggled } from '../../../../domain/util/toggled';
import { Chip, Chips } from '../ui/Chip';
import { FuelIcon } from './FuelIcon';

type FuelChipProps = { fuel: Fuel } & Omit<ComponentProps<typeof Chip>, 'label' | 'leading'>;

export function FuelChip({ fuel, ...props }: FuelChipProps): ReactElement {
  return (
    <Chip
      {...props}
      label={FUEL_PROFILES[fuel].label}
      leading={<FuelIcon fuel={fuel} size={22} />}
    />
  );
}

interface FuelChipsProps {
  chosen: readonly Fuel[];
  onChange(fuels: Fuel[]): void;
}

/** A choice of any of the fuels. */
export function FuelChips({ chosen, onChange }: FuelChipsProps): ReactElement {
  return (
    <Chips>
      {FUELS.map((fuel) => (
        <FuelChip
          key={fuel}
          fuel={fuel}
          selected={chosen.includes(fuel)}
          onPress={() => onChange(toggled(chosen, fuel))}
        />
      ))}
    </Chips>
  );
}
