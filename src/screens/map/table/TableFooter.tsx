import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { plantTable } from '../../../../domain/export/plantTable';
import { describeFilter } from '../../../../domain/query/criteria';
import { useSession } from '../../../services/session';
import { column, hairline, makeStyles, space, useAppTheme, useMaxFontScale } from '../../../theme';
import { SaveToListSheet } from '../../shared/saved/SaveToListSheet';
import { useCsvExport } from '../../shared/share/useCsvExport';
import { Button } from '../../shared/ui/Button';
import { OutlookButton } from '../OutlookButton';
import { YearSlider } from '../timeline/YearSlider';
import { TotalsHeading } from '../TotalsHeading';
import { useMapFilter, useSelection } from '../useFiltered';
import { TableTotals } from './TableTotals';

interface TableFooterProps {
  /** In the table's order. */
  rows: readonly number[];
}

/** The table's totals, and what can be done with it. */
export function TableFooter({ rows }: TableFooterProps): ReactElement {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const maxFontScale = useMaxFontScale();
  const { dataset } = useSelection();
  const filter = useMapFilter();
  const title = describeFilter(dataset, filter);
  const { exportCsv, isExporting } = useCsvExport();
  const changeMap = useSession((session) => session.changeMap);
  const [saving, setSaving] = useState(false);

  return (
    <View style={styles.footer}>
      <View style={styles.content}>
        <TotalsHeading />
        <View style={styles.summary}>
          <TableTotals />
          <OutlookButton iconColor={colors.primary} />
        </View>
        <YearSlider />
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
            onPress={() => changeMap({ mode: 'map' })}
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
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.sm,
  },
  // The first button's label lines up with the totals above it.
  actions: { flexDirection: 'row', flexWrap: 'wrap', marginLeft: -space.sm },
  last: { marginLeft: 'auto' },
  summary: { flexDirection: 'row', alignItems: 'center', gap: space.md },
}));
