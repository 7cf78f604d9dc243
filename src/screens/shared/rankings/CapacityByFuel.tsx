import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { formatPct } from '../../../../domain/format/format';
import { FUEL_PROFILES, rankFuels, type Fuel, type MwByFuel } from '../../../../domain/model/fuels';
import { sharePct, sumOf } from '../../../../domain/util/sum';
import { listRow, space, tabular, useAppTheme } from '../../../theme';
import { RingChart } from '../charts/RingChart';
import { powerFormatFor } from '../charts/scales';
import { BatteryCoverageNote } from '../plant/BatteryCoverageNote';
import { FuelIcon } from '../plant/FuelIcon';
import { RowsCard } from '../ui/Card';
import { Muted } from '../ui/Muted';
import { Tappable } from '../ui/Tappable';

interface CapacityByFuelProps {
  mwByFuel: MwByFuel;
  onPressFuel?(fuel: Fuel): void;
}

/** A card with a fleet's fuel mix as a ring, and a row for each fuel. Nothing for an empty fleet. */
export function CapacityByFuel({
  mwByFuel,
  onPressFuel,
}: CapacityByFuelProps): ReactElement | null {
  const { colors } = useAppTheme();
  const slices = rankFuels(mwByFuel).map(({ fuel, mw }) => ({
    key: fuel,
    label: FUEL_PROFILES[fuel].label,
    color: colors.fuel[fuel],
    value: mw,
  }));
  if (slices.length === 0) return null;
  const totalMw = sumOf(slices, ({ value }) => value);
  const format = powerFormatFor(totalMw);

  return (
    <RowsCard>
      <View style={styles.ring}>
        <RingChart label="Capacity by fuel" slices={slices} format={format} />
      </View>
      {slices.map(({ key: fuel, label, value: mw }) => (
        <Tappable
          key={fuel}
          testID={`fuel:${fuel}`}
          style={styles.row}
          onPress={onPressFuel && (() => onPressFuel(fuel))}
        >
          <FuelIcon fuel={fuel} size={24} />
          <Text variant="bodyMedium" style={styles.label}>
            {label}
          </Text>
          <Text variant="labelLarge" style={tabular}>
            {format(mw)}
          </Text>
          <Muted style={styles.share}>{formatPct(sharePct(mw, totalMw))}</Muted>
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
  label: { flex: 1 },
  share: { ...tabular, minWidth: 36, textAlign: 'right' },
});
