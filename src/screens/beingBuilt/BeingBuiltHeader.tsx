import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { STATUS_PROFILES } from '../../../domain/model/status';
import { space } from '../../theme';
import type { BeingBuiltParams } from '../shared/navigation/routes';
import { AreaPicker } from '../shared/plant/AreaPicker';
import { FuelPicker } from '../shared/plant/FuelPicker';
import { ListIntro } from '../shared/rankings/ListIntro';
import { Chips } from '../shared/ui/Chip';
import { Muted } from '../shared/ui/Muted';
import { Segments } from '../shared/ui/Segments';

const STATUS_OPTIONS = (['construction', 'planned'] as const).map((value) => ({
  value,
  label: STATUS_PROFILES[value].label,
}));

const GROUP_OPTIONS = [
  { value: 'fuel', label: 'By fuel' },
  { value: 'country', label: 'By country' },
  { value: 'company', label: 'By company' },
] as const;

interface BeingBuiltHeaderProps {
  choices: BeingBuiltParams & Required<Omit<BeingBuiltParams, 'fuel'>>;
  /** What the rows cover, where that is not the whole total. */
  note: string | null;
  onChange(change: BeingBuiltParams): void;
  /** The headline figures. */
  children: ReactNode;
}

export function BeingBuiltHeader(props: BeingBuiltHeaderProps): ReactElement {
  const { choices, note, onChange, children } = props;
  return (
    <ListIntro>
      <View style={styles.group}>
        <Segments
          label="Status"
          options={STATUS_OPTIONS}
          value={choices.status}
          onChange={(status) => onChange({ status })}
        />
        <Chips>
          <AreaPicker areaId={choices.areaId} onChange={(areaId) => onChange({ areaId })} />
          <FuelPicker fuel={choices.fuel} onChange={({ fuel }) => onChange({ fuel })} />
        </Chips>
      </View>
      {children}
      <View style={styles.group}>
        <Segments
          label="Group by"
          options={GROUP_OPTIONS}
          value={choices.groupBy}
          onChange={(groupBy) => onChange({ groupBy })}
        />
        {note !== null && <Muted>{note}</Muted>}
      </View>
    </ListIntro>
  );
}

const styles = StyleSheet.create({ group: { gap: space.sm } });
