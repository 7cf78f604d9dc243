import { useState, type ReactElement } from 'react';
import type { Dataset } from '../../../../domain/dataset/dataset';
import { FUEL_PROFILES, FUELS, type Fuel } from '../../../../domain/model/fuels';
import { listTechnologies } from '../../../../domain/query/filterOptions';
import { FUEL_PHRASES, TECHNOLOGY_PHRASES } from '../../../../domain/search/synonyms';
import { oncePer } from '../../../../domain/util/memo';
import { useDataset } from '../../../services/dataset/useDataset';
import { Sheet } from '../navigation/Sheet';
import { Chip } from '../ui/Chip';
import { FuelIcon } from './FuelIcon';
import { OptionList, type PickerOption } from './OptionList';

/** Without `fuel`, it stands for all fuels. */
export interface FuelChoice {
  fuel?: Fuel;
  technology?: string;
}

interface FuelPickerProps extends FuelChoice {
  /** Lists the technologies after the fuels. */
  offersTechnologies?: boolean;
  /** `choice` has both keys, so that merging it into route params clears the earlier choice. */
  onChange(choice: FuelChoice): void;
}

type FuelOption = PickerOption & FuelChoice;

const ALL_FUELS = 'All fuels';

const FUEL_OPTIONS: FuelOption[] = [
  { code: '', name: ALL_FUELS },
  ...FUELS.map((fuel) => ({
    code: '',
    name: FUEL_PROFILES[fuel].label,
    aliases: FUEL_PHRASES[fuel],
    fuel,
  })),
];

const listTechnologyOptions = oncePer((dataset: Dataset): FuelOption[] => [
  ...FUEL_OPTIONS,
  ...FUEL_OPTIONS.flatMap((option) =>
    listTechnologies(dataset)
      .filter(({ fuels }) => option.fuel && fuels.includes(option.fuel))
      .map(({ name }) => ({
        ...option,
        name,
        aliases: TECHNOLOGY_PHRASES[name],
        caption: option.name,
        technology: name,
      })),
  ),
]);

export function formatFuelChoice({ fuel, technology }: FuelChoice): string {
  return technology ?? (fuel ? FUEL_PROFILES[fuel].label : ALL_FUELS);
}

/** A chip that names one fuel or technology, and opens the choice of another. */
export function FuelPicker(props: FuelPickerProps): ReactElement {
  const { fuel, technology, offersTechnologies = false, onChange } = props;
  const dataset = useDataset();
  const [isOpen, setIsOpen] = useState(false);
  const name = formatFuelChoice(props);
  return (
    <>
      <Chip
        role="button"
        label={name}
        spokenLabel={`Fuel: ${name}`}
        selected={fuel !== undefined}
        leading={fuel && <FuelIcon fuel={fuel} size={22} />}
        trailingIcon="menu-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="Fuel" tall onClose={() => setIsOpen(false)}>
          <OptionList
            noun="fuels"
            role="radio"
            options={offersTechnologies ? listTechnologyOptions(dataset) : FUEL_OPTIONS}
            isChosen={(option) => option.fuel === fuel && option.technology === technology}
            onPress={(option) => {
              setIsOpen(false);
              onChange({ fuel: option.fuel, technology: option.technology });
            }}
          />
        </Sheet>
      )}
    </>
  );
}
