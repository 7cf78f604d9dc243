import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { FUEL_PROFILES, FUELS } from '../../../domain/model/fuels';
import { STATUS_PROFILES } from '../../../domain/model/status';
import { listStatuses } from '../../../domain/query/filterOptions';
import { useDataset } from '../../services/dataset/useDataset';
import { space, useIsLargeText } from '../../theme';
import { Sheet } from '../shared/navigation/Sheet';
import { BatteryCoverageNote } from '../shared/plant/BatteryCoverageNote';
import { FuelIcon } from '../shared/plant/FuelIcon';
import { Muted } from '../shared/ui/Muted';
import { Text } from '../shared/ui/Text';
import { Group } from './Group';
import { DotSymbol, RingSymbol } from './LegendSymbols';

export function LegendSheet({ onClose }: { onClose(): void }): ReactElement {
  const statuses = listStatuses(useDataset());
  return (
    <Sheet title="Legend" onClose={onClose}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <Group title="Fuels">
          <View style={styles.keys}>
            {FUELS.map((fuel) => (
              <Key key={fuel} label={FUEL_PROFILES[fuel].label}>
                <FuelIcon fuel={fuel} size={24} />
              </Key>
            ))}
          </View>
          <BatteryCoverageNote />
        </Group>
        <Group title="Markers">
          <Entry symbol={<DotSymbol status="operating" />} title="One plant">
            The largest in view stand alone, with their names. Size shows MW or CO₂, on a scale that
            changes with the zoom.
          </Entry>
          <Entry symbol={<RingSymbol />} title="The other plants nearby">
            Sized by their total and split by fuel, with their number inside. Dashed if none is
            built yet. Tap to zoom in.
          </Entry>
        </Group>
        <Group title="Status">
          <View style={styles.keys}>
            {statuses.map((status) => (
              <Key key={status} label={STATUS_PROFILES[status].label}>
                <DotSymbol status={status} />
              </Key>
            ))}
          </View>
          <Muted>Only operating plants show until you choose another status in Filters.</Muted>
        </Group>
        <Muted>
          Map from Natural Earth, with towns from GeoNames (CC BY 4.0). Coasts, lakes and rivers are
          true to a few kilometres, and borders show who holds an area, not who has the right to it.
        </Muted>
      </ScrollView>
    </Sheet>
  );
}

function Key({ label, children }: { label: string; children: ReactNode }): ReactElement {
  const width = useIsLargeText() ? '100%' : '50%';
  return (
    <View style={[styles.entry, { width }]}>
      {children}
      <Text variant="bodyMedium" style={styles.words}>
        {label}
      </Text>
    </View>
  );
}

function Entry(props: { symbol: ReactNode; title: string; children: string }): ReactElement {
  return (
    <View accessible style={styles.entry}>
      {props.symbol}
      <View style={styles.words}>
        <Text variant="bodyMedium">{props.title}</Text>
        <Muted>{props.children}</Muted>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.lg, padding: space.lg, paddingTop: 0 },
  keys: { flexDirection: 'row', flexWrap: 'wrap' },
  entry: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: 6 },
  words: { flex: 1 },
});
