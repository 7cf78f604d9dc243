import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CONTINENTS } from '../../../../domain/model/continents';
import { STATUS_PROFILES } from '../../../../domain/model/status';
import { getAreaName } from '../../../../domain/query/area';
import { listCriteria } from '../../../../domain/query/criteria';
import type { Filter, FilterSpec } from '../../../../domain/query/filter';
import { listStatuses } from '../../../../domain/query/filterOptions';
import { toggled } from '../../../../domain/util/toggled';
import { useDataset } from '../../../services/dataset/useDataset';
import { space } from '../../../theme';
import { BatteryCoverageNote } from '../../shared/plant/BatteryCoverageNote';
import { FuelChips } from '../../shared/plant/FuelChips';
import { Chip, Chips } from '../../shared/ui/Chip';
import { FormScrollView } from '../../shared/ui/FormScrollView';
import { Icon } from '../../shared/ui/Icon';
import { Muted } from '../../shared/ui/Muted';
import { Group } from '../Group';
import { CriterionChips } from './CriterionChips';
import { PICKER_CONFIGS, type PickedGroup } from './FilterPicker';
import { RangeFields } from './RangeFields';
import { CAPACITY_RULE, YEAR_RULE } from './rangeRules';

interface FilterFormProps {
  filter: Filter;
  onChange(change: Partial<FilterSpec>): void;
  onPick(group: PickedGroup): void;
}

export function FilterForm({ filter, onChange, onPick }: FilterFormProps): ReactElement {
  const dataset = useDataset();
  const criteria = listCriteria(dataset, filter);

  const renderCriteria = (group: keyof Filter): ReactElement => (
    <CriterionChips criteria={criteria.filter((one) => one.group === group)} onChange={onChange} />
  );

  // The button comes first, so that it stays in place as chips are added and removed.
  const renderPickedGroup = (group: PickedGroup): ReactElement => (
    <Chips>
      <Chip
        role="button"
        label={`Choose ${PICKER_CONFIGS[group].title.toLowerCase()}`}
        leading={<Icon name="plus" />}
        onPress={() => onPick(group)}
      />
      {renderCriteria(group)}
    </Chips>
  );

  return (
    <FormScrollView contentContainerStyle={styles.form}>
      {filter.scope && (
        <Group title="Only plants of">
          <Chips>{renderCriteria('scope')}</Chips>
        </Group>
      )}
      <Group title="Status">
        <ToggleChips
          values={listStatuses(dataset)}
          chosen={filter.statuses}
          getLabel={(status) => STATUS_PROFILES[status].label}
          onChange={(statuses) => onChange({ statuses })}
        />
      </Group>
      <Group title="Continent">
        <ToggleChips
          values={CONTINENTS}
          chosen={filter.continents}
          getLabel={String}
          onChange={(continents) => onChange({ continents })}
        />
      </Group>
      {dataset.countryGroups.length > 0 && (
        <Group title="Group of countries">
          <ToggleChips
            values={dataset.countryGroups.map(({ id }) => id)}
            chosen={filter.countryGroupIds}
            getLabel={(id) => getAreaName(dataset, 'countryGroupIds', id)}
            onChange={(countryGroupIds) => onChange({ countryGroupIds })}
          />
        </Group>
      )}
      <Group title="Country">{renderPickedGroup('countryCodes')}</Group>
      {dataset.regions.length > 0 && (
        <Group title="State or province">{renderPickedGroup('regionIds')}</Group>
      )}
      <Group title="Fuel">
        <FuelChips chosen={filter.fuels} onChange={(fuels) => onChange({ fuels })} />
        {filter.fuels.includes('storage') && <BatteryCoverageNote />}
      </Group>
      <Group title="Technology">{renderPickedGroup('technologies')}</Group>
      <RangeFields
        rule={CAPACITY_RULE}
        range={filter.capacityMw}
        onChange={(capacityMw) => onChange({ capacityMw })}
      />
      <RangeFields
        rule={YEAR_RULE}
        range={filter.commissionYear}
        onChange={(commissionYear) => onChange({ commissionYear })}
      />
      <Muted>
        Status, technology and years select a plant’s units, and only their MW count. Years are
        commission years, and setting one leaves out units that have none. Ranges include both ends.
      </Muted>
    </FormScrollView>
  );
}

interface ToggleChipsProps<Value> {
  values: readonly Value[];
  chosen: readonly Value[];
  getLabel(value: Value): string;
  onChange(values: Value[]): void;
}

function ToggleChips<Value extends string>(props: ToggleChipsProps<Value>): ReactElement {
  const { values, chosen, getLabel, onChange } = props;
  return (
    <Chips>
      {values.map((value) => (
        <Chip
          key={value}
          label={getLabel(value)}
          selected={chosen.includes(value)}
          onPress={() => onChange(toggled(chosen, value))}
        />
      ))}
    </Chips>
  );
}

const styles = StyleSheet.create({ form: { gap: space.lg, padding: space.lg, paddingTop: 0 } });
