import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { CitedFigure } from '../../../../domain/citation/basis';
import { describeTotalCapacity, describeTotalCo2 } from '../../../../domain/citation/totalBasis';
import { formatCo2, formatNumber, formatPower } from '../../../../domain/format/format';
import { describeFilter } from '../../../../domain/query/criteria';
import { makeStyles, radius, space, TOUCH_TARGET, useMaxFontScale } from '../../../theme';
import { BasisSheet } from '../../shared/share/BasisSheet';
import { Muted } from '../../shared/ui/Muted';
import { Tappable } from '../../shared/ui/Tappable';
import { Text } from '../../shared/ui/Text';
import { useFilteredTotals, useMapFilter, useSelection } from '../useFiltered';

/** The sums of the table's rows. Today's capacity and CO₂ open their method and citation. */
export function TableTotals(): ReactElement {
  const styles = useStyles();
  const maxFontScale = useMaxFontScale();
  const filter = useMapFilter();
  const { dataset, rows } = useSelection();
  const { capacityMw, annualCo2T, operatingCount } = useFilteredTotals();
  const [openFigure, setOpenFigure] = useState<CitedFigure | null>(null);
  // Another year rests on the slider's assumptions, which these bases do not describe.
  const isToday = filter.year === null;
  const co2Label = isToday ? 'CO₂/yr' : 'CO₂/yr at today’s rates';

  function renderTotal(
    label: string,
    value: string,
    describeTotal?: typeof describeTotalCapacity,
  ): ReactElement {
    const openBasis =
      describeTotal && isToday
        ? () => {
            const subject = describeFilter(dataset, filter);
            setOpenFigure({ subject, label, value, basis: describeTotal(dataset, rows) });
          }
        : undefined;
    return (
      <Tappable style={styles.total} onPress={openBasis}>
        <Text variant="titleSmall" maxFontSizeMultiplier={maxFontScale}>
          {value}
        </Text>
        <Muted maxFontSizeMultiplier={maxFontScale} style={openBasis && styles.link}>
          {label}
        </Muted>
      </Tappable>
    );
  }

  return (
    <View aria-live="polite" testID="table-totals" style={styles.line}>
      {renderTotal(rows.length === 1 ? 'Plant' : 'Plants', formatNumber(rows.length))}
      {renderTotal('Capacity', formatPower(capacityMw), describeTotalCapacity)}
      {operatingCount > 0
        ? renderTotal(co2Label, formatCo2(annualCo2T), describeTotalCo2)
        : renderTotal(co2Label, '–')}
      {openFigure && <BasisSheet figure={openFigure} onClose={() => setOpenFigure(null)} />}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  line: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  total: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, borderRadius: radius.sm },
  link: { color: colors.primary },
}));
