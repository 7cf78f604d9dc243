import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatCo2, formatCount, formatPower } from '../../../domain/format/format';
import { STATUS_PROFILES, type Status } from '../../../domain/model/status';
import type { Totals } from '../../../domain/query/totals';
import { useSession } from '../../services/session';
import { makeStyles, space } from '../../theme';
import { FuelMixBar } from '../shared/plant/FuelMixBar';
import { Button } from '../shared/ui/Button';
import { Muted } from '../shared/ui/Muted';
import { Text } from '../shared/ui/Text';
import { CitedTotal } from './CitedTotal';
import { Floating } from './Floating';
import { YearSlider } from './timeline/YearSlider';
import { TotalsHeading } from './TotalsHeading';
import { useFilteredTotals, useMapFilter } from './useFiltered';

/** The filter's totals, its year, and the way to its table. */
export function MapSummary(): ReactElement {
  const styles = useStyles();
  const changeMap = useSession((session) => session.changeMap);
  const resetFilter = useSession((session) => session.resetFilter);
  const sizing = useSession((session) => session.map.sizing);
  const { statuses } = useMapFilter();
  const totals = useFilteredTotals();
  const hasPlants = totals.plantCount > 0;
  const measure = totals.operatingCount > 0 ? sizing : 'capacity';

  // The card grows upwards, so the parts that come and go are above the controls.
  return (
    <Floating style={styles.card}>
      <TotalsHeading />
      <View style={styles.row}>
        <CitedTotal
          measure={hasPlants ? measure : undefined}
          aria-live="polite"
          testID="map-summary"
          style={styles.figures}
        >
          {hasPlants ? (
            <>
              <View>
                <Text variant="titleSmall">{formatCount(totals.plantCount, 'plant')}</Text>
                <Muted style={styles.link}>
                  {measure === 'co2'
                    ? `${formatCo2(totals.annualCo2T)} CO₂ a year`
                    : formatCapacity(totals, statuses)}
                </Muted>
              </View>
              <FuelMixBar mwByFuel={totals.mwByFuel} height={6} />
            </>
          ) : (
            <Text variant="titleSmall">No plants match</Text>
          )}
        </CitedTotal>
        {hasPlants ? (
          <Button mode="contained-tonal" icon="table" onPress={() => changeMap({ mode: 'table' })}>
            Table
          </Button>
        ) : (
          <Button mode="contained-tonal" onPress={resetFilter}>
            Reset filters
          </Button>
        )}
      </View>
      <YearSlider />
    </Floating>
  );
}

/** A total of several statuses also gives its operating part, which is what other screens count. */
function formatCapacity({ capacityMw, operatingMw }: Totals, statuses: readonly Status[]): string {
  const total = formatPower(capacityMw);
  if (statuses.length === 1) return `${total} ${STATUS_PROFILES[statuses[0]].label.toLowerCase()}`;
  return operatingMw > 0 ? `${total}, ${formatPower(operatingMw)} operating` : total;
}

const useStyles = makeStyles(({ colors }) => ({
  card: { paddingTop: space.sm, paddingLeft: space.lg, paddingRight: space.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: 52 },
  figures: { flex: 1, gap: space.xs },
  link: { color: colors.primary },
}));
