import { useState, type ReactElement } from 'react';
import type { Dataset } from '../../../../domain/dataset/dataset';
import { FUEL_PROFILES } from '../../../../domain/model/fuels';
import type { Filter, FilterSpec } from '../../../../domain/query/filter';
import { listRegions, listTechnologies } from '../../../../domain/query/filterOptions';
import { getAreaWeights, listSearchCountries } from '../../../../domain/search/areas';
import { TECHNOLOGY_PHRASES } from '../../../../domain/search/synonyms';
import { useDataset } from '../../../services/dataset/useDataset';
import { MultiPicker } from '../../shared/plant/MultiPicker';
import type { PickerOption } from '../../shared/plant/OptionList';

/** The groups of a filter that have too many values for chips. */
export type PickedGroup = 'countryCodes' | 'regionIds' | 'technologies';

interface PickerConfig {
  title: string;
  listOptions(dataset: Dataset, filter: Filter): readonly PickerOption[];
}

export const PICKER_CONFIGS: Record<PickedGroup, PickerConfig> = {
  countryCodes: { title: 'Countries', listOptions: listSearchCountries },
  regionIds: {
    title: 'Regions',
    listOptions: (dataset, filter) =>
      listRegions(dataset, filter).map(({ id, name, countryName }) => ({
        code: id,
        name,
        caption: countryName,
        weightMw: getAreaWeights(dataset).get(`region:${id}`),
      })),
  },
  technologies: {
    title: 'Technologies',
    listOptions: (dataset, filter) =>
      listTechnologies(dataset)
        .filter(
          ({ fuels }) =>
            filter.fuels.length === 0 || fuels.some((fuel) => filter.fuels.includes(fuel)),
        )
        .map(({ name, fuels }) => ({
          code: name,
          name,
          aliases: TECHNOLOGY_PHRASES[name],
          caption: fuels.map((fuel) => FUEL_PROFILES[fuel].label).join(', '),
        })),
  },
};

interface FilterPickerProps {
  group: PickedGroup;
  filter: Filter;
  onChange(change: Partial<FilterSpec>): void;
  onClose(): void;
}

/** Offers the values of `group` that fit the filter's countries or fuels. */
export function FilterPicker({
  group,
  filter,
  onChange,
  onClose,
}: FilterPickerProps): ReactElement {
  const dataset = useDataset();
  const { title, listOptions } = PICKER_CONFIGS[group];
  const [options] = useState(() => listOptions(dataset, filter));
  return (
    <MultiPicker
      title={title}
      options={options}
      chosen={filter[group]}
      onChange={(codes) => onChange({ [group]: codes })}
      onClose={onClose}
    />
  );
}
