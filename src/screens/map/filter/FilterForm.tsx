import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { CONTINENTS } from '../../../../domain/continents';
import type { Filter } from '../../../../domain/filter';
import { STATUS_LABELS, STATUSES } from '../../../../domain/plant';
import { toggled } from '../../../../domain/toggled';
import { useDataset } from '../../../services/dataset/useDataset';
import { space } from '../../../theme';
import { Chip, Chips } from '../../shared/Chip';
import { FuelChips } from '../../shared/FuelChips';
import { Icon } from '../../shared/Icon';
import { Muted } from '../../shared/Muted';
import { Group } from '../Group';
import { criteriaOf } from './criteria';
import { CriterionChips } from './CriterionChips';
import { RangeFields } from './RangeFields';
import { CAPACITY_RULE, YEAR_RULE } from './rangeRules';

interface FilterFormProps {
  filter: Filter;
  onChange(change: Partial<Filter>): void;
  onPickCountries(): void;
}

export function FilterForm({ filter, onChange, onPickCountries }: FilterFormProps): ReactElement {
  const { continents, statuses, commissionYear } = filter;
  const criteria = criteriaOf(useDataset(), filter);
  const chipsOf = (group: keyof Filter): ReactElement => (
    <CriterionChips criteria={criteria.filter((one) => one.group === group)} onChange={onChange} />
  );

  // The typed fields come last, so this keeps them above the keyboard.
  const form = useRef<BottomSheetScrollViewMethods>(null);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => form.current?.scrollToEnd());
    return () => subscription.remove();
  }, []);

  return (
    <BottomSheetScrollView
      ref={form}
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
              label={STATUS_LABELS[status]}
              selected={statuses.includes(status)}
              onPress={() => onChange({ statuses: toggled(statuses, status) })}
            />
          ))}
        </Chips>
      </Group>
      <Group title="Capacity">
        <RangeFields
          rule={CAPACITY_RULE}
          range={filter.capacityMw}
          onChange={(capacityMw) => onChange({ capacityMw })}
        />
      </Group>
      <Group title="Commissioned">
        <RangeFields
          rule={YEAR_RULE}
          range={commissionYear}
          onChange={(years) => onChange({ commissionYear: years })}
        />
        <Muted>Setting a year leaves out plants with no known year.</Muted>
      </Group>
    </BottomSheetScrollView>
  );
}

const styles = StyleSheet.create({ form: { gap: space.lg, padding: space.lg } });
