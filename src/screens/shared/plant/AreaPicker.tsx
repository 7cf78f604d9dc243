import { useState, type ReactElement } from 'react';
import type { Dataset } from '../../../../domain/dataset/dataset';
import { findArea, type AreaId, type NamedArea } from '../../../../domain/query/area';
import { listSearchAreas } from '../../../../domain/search/areas';
import { oncePer } from '../../../../domain/util/memo';
import { useDataset } from '../../../services/dataset/useDataset';
import { Sheet } from '../navigation/Sheet';
import { Chip } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import { OptionList, type PickerOption } from './OptionList';

interface AreaPickerProps {
  areaId: AreaId;
  onChange(areaId: AreaId): void;
}

/** The search also matches `code`, such as "GBR" or "eu". */
export function createAreaOption({
  id,
  name,
  caption,
  area,
}: NamedArea): PickerOption & { id: AreaId } {
  return { id, name, caption, code: area.countryCodes[0] ?? area.countryGroupIds[0] ?? '' };
}

/** These areas have their codes among their aliases. */
const listOptions = oncePer((dataset: Dataset) =>
  listSearchAreas(dataset).map((area) => ({ ...area, code: '' })),
);

/** A chip that names one area, and opens a choice of the world, a continent, group, country or region. */
export function AreaPicker({ areaId, onChange }: AreaPickerProps): ReactElement {
  const dataset = useDataset();
  const [isOpen, setIsOpen] = useState(false);
  const name = findArea(dataset, areaId)?.name ?? 'Unknown area';
  return (
    <>
      <Chip
        role="button"
        label={name}
        spokenLabel={`Area: ${name}`}
        selected={areaId !== 'world'}
        leading={<Icon name="earth" size={18} />}
        trailingIcon="menu-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="Area" tall onClose={() => setIsOpen(false)}>
          <OptionList
            noun="areas"
            role="radio"
            options={listOptions(dataset)}
            isChosen={({ id }) => id === areaId}
            onPress={({ id }) => {
              setIsOpen(false);
              onChange(id);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
