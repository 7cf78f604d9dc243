import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { FUEL_PROFILES, FUELS } from '../../../domain/model/fuels';
import { space, useIsLargeText } from '../../theme';
import { Sheet } from '../shared/navigation/Sheet';
import { FuelIcon } from '../shared/plant/FuelIcon';
import { Muted } from '../shared/ui/Muted';
import { Group } from './Group';
import { DotSymbol, RingSymbol } from './LegendSymbols';

export function LegendSheet({ onClose }: { onClose(): void }): ReactElement {
  const entryWidth = useIsLargeText() ? '100%' : '50%';
  return (
    <Sheet title="Legend" onClose={onClose}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <Group title="Fuels">
          <View style={styles.fuels}>
            {FUELS.map((fuel) => (
              <View key={fuel} style={[styles.entry, { width: entryWidth }]}>
                <FuelIcon fuel={fuel} size={24} />
                <Text variant="bodyMedium" style={styles.words}>
                  {FUEL_PROFILES[fuel].label}
                </Text>
              </View>
            ))}
          </View>
        </Group>
        <Group title="Markers">
          <Entry symbol={<RingSymbol />} title="Group of plants">
            The ring shows each fuel’s share of their capacity. Tap it to zoom in.
          </Entry>
          <Entry symbol={<DotSymbol status="operating" />} title="Operating plant">
            The larger the dot, the larger its capacity.
          </Entry>
          <Entry symbol={<DotSymbol status="mothballed" />} title="Mothballed plant">
            Out of service, but not closed for good.
          </Entry>
          <Entry symbol={<DotSymbol status="retired" />} title="Retired plant">
            Choose a status in Filters to see these.
          </Entry>
        </Group>
        <Muted>
          Map from Natural Earth, with towns from GeoNames (CC BY 4.0). Coasts, lakes and rivers are
          true to a few kilometres, and borders show who holds an area, not who has the right to it.
        </Muted>
      </ScrollView>
    </Sheet>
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
  fuels: { flexDirection: 'row', flexWrap: 'wrap' },
  entry: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: 6 },
  words: { flex: 1 },
});
