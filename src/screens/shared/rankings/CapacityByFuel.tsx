import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GROUP_PROFILES, type AmountByGroup } from '../../../../domain/dataset/fuelGroups';
import { formatPct } from '../../../../domain/format/format';
import type { Fuel, MwByFuel } from '../../../../domain/model/fuels';
import { listCapacityParts } from '../../../../domain/rankings/unlistedCapacity';
import { sharePct, sumOf } from '../../../../domain/util/sum';
import { listRow, space, tabular, useAppTheme } from '../../../theme';
import { RingChart } from '../charts/RingChart';
import { powerFormatFor } from '../charts/scales';
import { BatteryCoverageNote } from '../plant/BatteryCoverageNote';
import { FuelIcon } from '../plant/FuelIcon';
import { RowsCard } from '../ui/Card';
import { Muted } from '../ui/Muted';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';

interface CapacityByFuelProps {
  /** Of listed plants. */
  mwByFuel: MwByFuel;
  unlistedMwByGroup?: AmountByGroup;
  /** Called for a fuel that has listed plants. */
  onPressFuel?(fuel: Fuel): void;
}

const OTHER_RENEWABLES_FUEL = GROUP_PROFILES.other_renewables.mainFuel;

/** A card with a fleet's fuel mix as a ring, and a row for each fuel. Nothing for an empty fleet. */
export function CapacityByFuel(props: CapacityByFuelProps): ReactElement | null {
  const { mwByFuel, unlistedMwByGroup = {}, onPressFuel } = props;
  const { colors } = useAppTheme();
  const parts = listCapacityParts(mwByFuel, unlistedMwByGroup);
  if (parts.length === 0) return null;
  const fleetMw = sumOf(parts, ({ totalMw }) => totalMw);
  const format = powerFormatFor(fleetMw);
  const slices = parts.map(({ fuel, label, totalMw }) => ({
    key: label,
    label,
    color: colors.fuel[fuel ?? OTHER_RENEWABLES_FUEL],
    value: totalMw,
  }));

  return (
    <RowsCard>
      <View style={styles.ring}>
        <RingChart label="Capacity by fuel" slices={slices} format={format} />
      </View>
      {parts.map(({ fuel, label, listedMw, totalMw }) => (
        <Tappable
          key={label}
          testID={`fuel:${fuel ?? 'other_renewables'}`}
          style={styles.row}
          onPress={onPressFuel && fuel && listedMw > 0 ? () => onPressFuel(fuel) : undefined}
        >
          <FuelIcon fuel={fuel ?? OTHER_RENEWABLES_FUEL} size={24} />
          <View style={styles.label}>
            <View style={styles.line}>
              <Text variant="bodyMedium" style={styles.label}>
                {label}
              </Text>
              <Text variant="labelLarge" style={tabular}>
                {format(totalMw)}
              </Text>
              <Muted style={styles.share}>{formatPct(sharePct(totalMw, fleetMw))}</Muted>
            </View>
            {listedMw < totalMw && (
              <Muted>{`${listedMw > 0 ? format(listedMw) : 'None'} listed one by one`}</Muted>
            )}
          </View>
        </Tappable>
      ))}
      {mwByFuel.storage > 0 && <BatteryCoverageNote style={styles.note} />}
    </RowsCard>
  );
}

const styles = StyleSheet.create({
  ring: { padding: space.lg },
  row: { ...listRow, paddingVertical: space.sm },
  note: { paddingHorizontal: space.lg, paddingVertical: space.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  label: { flex: 1 },
  share: { ...tabular, minWidth: 36, textAlign: 'right' },
});
