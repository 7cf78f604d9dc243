import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { plantTable } from '../../../../domain/export/plantTable';
import { formatCo2, formatCount, formatNumber, formatPower } from '../../../../domain/format';
import { useDataset } from '../../../services/dataset/useDataset';
import { useSession } from '../../../services/session';
import { column, hairline, makeStyles, space } from '../../../theme';
import { Button } from '../../shared/Button';
import { Muted } from '../../shared/Muted';
import { useCsvExport } from '../../shared/useCsvExport';
import { titleOf } from '../filter/criteria';
import { useFilteredTotals } from '../useFiltered';

interface TableFooterProps {
  /** In the table's order. */
  rows: readonly number[];
  onShowMap(): void;
}

/** The table's totals, and what can be done with it. */
export function TableFooter({ rows, onShowMap }: TableFooterProps): ReactElement {
  const styles = useStyles();
  const dataset = useDataset();
  const filter = useSession((session) => session.filter);
  const title = titleOf(dataset, filter);
  const { exportCsv, isExporting } = useCsvExport();
  const { operatingCount, capacityMw, annualCo2T } = useFilteredTotals();
  const totals = [
    [
      formatCount(rows.length, 'plant'),
      operatingCount === rows.length
        ? 'All operating'
        : `${formatNumber(operatingCount)} operating`,
    ],
    [formatPower(capacityMw), 'Operating'],
    [formatCo2(annualCo2T), 'Est. CO₂/year'],
  ];

  return (
    <View style={styles.footer}>
      <View style={styles.content}>
        <View accessible aria-live="polite" testID="table-totals" style={styles.line}>
          {totals.map(([value, label]) => (
            <View key={label}>
              <Text variant="titleSmall">{value}</Text>
              <Muted>{label}</Muted>
            </View>
          ))}
        </View>
        <View style={styles.line}>
          <Button
            compact
            loading={isExporting}
            disabled={rows.length === 0}
            onPress={() => exportCsv(title, plantTable(dataset, rows))}
          >
            Export CSV
          </Button>
          <Button
            mode="contained-tonal"
            icon="map-outline"
            accessibilityLabel="Show map"
            onPress={onShowMap}
          >
            Map
          </Button>
        </View>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  footer: {
    backgroundColor: colors.surface,
    borderTopColor: colors.outlineVariant,
    borderTopWidth: hairline,
  },
  content: { ...column, gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.sm },
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: space.sm },
}));
