import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { TotalMeasure } from '../../../../domain/citation/filterTotals';
import { formatCo2, formatNumber, formatPower } from '../../../../domain/format/format';
import { makeStyles, radius, space, TOUCH_TARGET, useMaxFontScale } from '../../../theme';
import { Muted } from '../../shared/ui/Muted';
import { Text } from '../../shared/ui/Text';
import { CitedTotal } from '../CitedTotal';
import { useFilteredTotals, useMapFilter } from '../useFiltered';

/** The sums of the table's rows. */
export function TableTotals(): ReactElement {
  const styles = useStyles();
  const { plantCount, capacityMw, annualCo2T, operatingCount } = useFilteredTotals();
  const co2Label = useMapFilter().year === null ? 'CO₂/yr' : 'CO₂/yr at today’s rates';
  return (
    <View aria-live="polite" testID="table-totals" style={styles.line}>
      <Total label={plantCount === 1 ? 'Plant' : 'Plants'} value={formatNumber(plantCount)} />
      <Total label="Capacity" value={formatPower(capacityMw)} measure="capacity" />
      {operatingCount > 0 ? (
        <Total label={co2Label} value={formatCo2(annualCo2T)} measure="co2" />
      ) : (
        <Total label={co2Label} value="–" />
      )}
    </View>
  );
}

interface TotalProps {
  label: string;
  value: string;
  measure?: TotalMeasure;
}

function Total({ label, value, measure }: TotalProps): ReactElement {
  const styles = useStyles();
  const maxFontScale = useMaxFontScale();
  return (
    <CitedTotal measure={measure} style={styles.total}>
      <Text variant="titleSmall" maxFontSizeMultiplier={maxFontScale}>
        {value}
      </Text>
      <Muted maxFontSizeMultiplier={maxFontScale} style={measure && styles.link}>
        {label}
      </Muted>
    </CitedTotal>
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
