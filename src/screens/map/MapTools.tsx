import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Sizing } from '../../../domain/map/markers';
import type { Filter } from '../../../domain/query/filter';
import { useSession } from '../../services/session';
import { radius, space } from '../../theme';
import { useGoTo } from '../shared/navigation/useGoTo';
import { Segments } from '../shared/ui/Segments';
import { Floating, FloatingButton } from './Floating';
import { LegendSheet } from './LegendSheet';
import { useMapFilter } from './useFiltered';

const SIZING_OPTIONS: { value: Sizing; label: string }[] = [
  { value: 'capacity', label: 'MW' },
  { value: 'co2', label: 'CO₂' },
];

export function MapTools({ onFit }: { onFit(filter: Filter): void }): ReactElement {
  const goTo = useGoTo();
  const filter = useMapFilter();
  const filterSpec = useSession((session) => session.map.filter);
  const sizing = useSession((session) => session.map.sizing);
  const changeMap = useSession((session) => session.changeMap);
  const [isLegendOpen, setIsLegendOpen] = useState(false);
  return (
    <View style={styles.row}>
      <Floating style={styles.sizing}>
        <Segments
          label="Size markers by"
          options={SIZING_OPTIONS}
          value={sizing}
          onChange={(value) => changeMap({ sizing: value })}
        />
      </Floating>
      <FloatingButton
        icon="chart-timeline-variant"
        label="Outlook for these plants"
        onPress={() => goTo.screen('Outlook', { filter: filterSpec })}
      />
      <FloatingButton
        icon="arrow-expand-all"
        label="Fit the map to these plants"
        onPress={() => onFit(filter)}
      />
      <FloatingButton
        icon="information-outline"
        label="Legend"
        onPress={() => setIsLegendOpen(true)}
      />
      {isLegendOpen && <LegendSheet onClose={() => setIsLegendOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm, pointerEvents: 'box-none' },
  sizing: { minWidth: 104, marginRight: 'auto', borderRadius: radius.md },
});
