import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Sizing } from '../../../domain/map/markers';
import type { Filter } from '../../../domain/query/filter';
import { useSession } from '../../services/session';
import { radius, space, useAppTheme } from '../../theme';
import { Segments } from '../shared/ui/Segments';
import { Floating, FloatingButton } from './Floating';
import { LegendSheet } from './LegendSheet';
import { OutlookButton } from './OutlookButton';
import { useMapFilter } from './useFiltered';

const SIZING_OPTIONS: { value: Sizing; label: string }[] = [
  { value: 'capacity', label: 'MW' },
  { value: 'co2', label: 'CO₂' },
];

export function MapTools({ onFit }: { onFit(filter: Filter): void }): ReactElement {
  const { colors } = useAppTheme();
  const filter = useMapFilter();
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
      <Floating round>
        <OutlookButton iconColor={colors.onSurface} />
      </Floating>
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
