import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { plantTable } from '../../../../domain/export/plantTable';
import { formatCo2, formatNumber, formatPower } from '../../../../domain/format/format';
import { describeFilter } from '../../../../domain/query/criteria';
import { column, hairline, makeStyles, space, useMaxFontScale } from '../../../theme';
import { SaveToListSheet } from '../../shared/saved/SaveToListSheet';
import { useCsvExport } from '../../shared/share/useCsvExport';
import { Button } from '../../shared/ui/Button';
import { Muted } from '../../shared/ui/Muted';
import { useFilteredTotals, useMapFilter, useSelection } from '../useFiltered';

interface TableFooterProps {
  /** In the table's order. */
  rows: readonly number[];
  onShowMap(): void;
}

/** The table's totals, and what can be done with it. */
export function TableFooter({ rows, onShowMap }: TableFooterProps): ReactElement {
  const styles = useStyles();
  const maxFontScale = useMaxFontScale();
  const { dataset } = useSelection();
  const filter = useMapFilter();
  const title = describeFilter(dataset, filter);
  const { exportCsv, isExporting } = useCsvExport();
  const [saving, setSaving] = useState(false);
  const { capacityMw, annualCo2T } = useFilteredTotals();
  const totals = [
    [formatNumber(rows.length), rows.length === 1 ? 'Plant' : 'Plants'],
    [formatPower(capacityMw), 'Capacity'],
    [formatCo2(annualCo2T), 'Est. CO₂/year'],
  ];

  return (
    <View style={styles.footer}>
      <View style={styles.content}>
        <View accessible aria-live="polite" testID="table-totals" style={styles.line}>
          {totals.map(([value, label]) => (
            <View key={label}>
              <Text variant="titleSmall" maxFontSizeMultiplier={maxFontScale}>
                {value}
              </Text>
              <Muted maxFontSizeMultiplier={maxFontScale}>{label}</Muted>
            </View>
          ))}
        </View>
        <View style={styles.actions}>
          <Button
            maxFontSizeMultiplier={maxFontScale}
            compact
            disabled={rows.length === 0}
            onPress={() => setSaving(true)}
          >
            Save as list
          </Button>
          <Button
            maxFontSizeMultiplier={maxFontScale}
            compact
            loading={isExporting}
            disabled={rows.length === 0}
            onPress={() => exportCsv(title, plantTable(dataset, rows))}
          >
            Export CSV
          </Button>
          <Button
            maxFontSizeMultiplier={maxFontScale}
            mode="contained-tonal"
            icon="map-outline"
            accessibilityLabel="Show map"
            style={styles.last}
            onPress={onShowMap}
          >
            Map
          </Button>
        </View>
      </View>
      {saving && (
        <SaveToListSheet rows={rows} suggestedName={title} onClose={() => setSaving(false)} />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  footer: {
    backgroundColor: colors.surface,
    borderTopColor: colors.outlineVariant,
    borderTopWidth: hairline,
  },
  content: {
    ...column,
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.sm,
  },
  // The first button's label lines up with the totals above it.
  actions: { flexDirection: 'row', flexWrap: 'wrap', marginLeft: -space.sm },
  last: { marginLeft: 'auto' },
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: space.sm },
}));
