import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CONTINENTS } from '../../../../domain/model/continents';
import { STATUS_PROFILES, STATUSES } from '../../../../domain/model/status';
import { listCriteria } from '../../../../domain/query/criteria';
import type { Filter, FilterSpec } from '../../../../domain/query/filter';
import { toggled } from '../../../../domain/util/toggled';
import { useDataset } from '../../../services/dataset/useDataset';
import { space } from '../../../theme';
import { FuelChips } from '../../shared/plant/FuelChips';
import { Chip, Chips } from '../../shared/ui/Chip';
import { Icon } from '../../shared/ui/Icon';
import { Muted } from '../../shared/ui/Muted';
import { Group } from '../Group';
import { CriterionChips } from './CriterionChips';
import { RangeFields } from './RangeFields';
import { CAPACITY_RULE, YEAR_RULE } from './rangeRules';
import { useKeyboardRoom } from './useKeyboardRoom';

interface FilterFormProps {
  filter: Filter;
  onChange(change: Partial<FilterSpec>): void;
  onPickCountries(): void;
}

export function FilterForm({ filter, onChange, onPickCountries }: FilterFormProps): ReactElement {
  const { continents, statuses } = filter;
  const criteria = listCriteria(useDataset(), filter);
  const chipsOf = (group: keyof Filter): ReactElement => (
    <CriterionChips criteria={criteria.filter((one) => one.group === group)} onChange={onChange} />
  );

  const { form, keyboardHeight, revealField, onFieldFocus } = useKeyboardRoom();

  return (
    <BottomSheetScrollView
      ref={form}
      onContentSizeChange={revealField}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.form}
    >
      {filter.scope && (
        <Group title="Only plants of">
          <Chips>{chipsOf('scope')}</Chips>
        </Group>
      )}
      <Group title="Continent">
        <Chips>
          {CONTINENTS.map((continent) => (
            <Chip
              key={continent}
              label={continent}
              selected={continents.includes(continent)}
              onPress={() => onChange({ continents: toggled(continents, continent) })}
            />
          ))}
        </Chips>
      </Group>
      <Group title="Country">
        <Chips>
          {chipsOf('countryCodes')}
          <Chip
            role="button"
            label="Choose countries"
            leading={<Icon name="plus" />}
            onPress={onPickCountries}
          />
        </Chips>
      </Group>
      <Group title="Fuel">
        <FuelChips chosen={filter.fuels} onChange={(fuels) => onChange({ fuels })} />
      </Group>
      <Group title="Status">
        <Chips>
          {STATUSES.map((status) => (
            <Chip
              key={status}
              label={STATUS_PROFILES[status].label}
              selected={statuses.includes(status)}
              onPress={() => onChange({ statuses: toggled(statuses, status) })}
            />
          ))}
        </Chips>
      </Group>
      <RangeFields
        rule={CAPACITY_RULE}
        range={filter.capacityMw}
        onChange={(capacityMw) => onChange({ capacityMw })}
        onFocus={onFieldFocus}
      />
      <RangeFields
        rule={YEAR_RULE}
        range={filter.commissionYear}
        onChange={(commissionYear) => onChange({ commissionYear })}
        onFocus={onFieldFocus}
      />
      <Muted style={{ marginBottom: keyboardHeight }}>
        Years are commission years, and setting one leaves out plants that have none. Ranges include
        both ends.
      </Muted>
    </BottomSheetScrollView>
  );
}

const styles = StyleSheet.create({ form: { gap: space.lg, padding: space.lg } });
