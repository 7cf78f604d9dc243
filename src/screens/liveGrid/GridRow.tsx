import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatPct } from '../../../domain/format/format';
import { GRID_FUEL_PROFILES } from '../../../domain/grid/fuels';
import {
  describeArea,
  formatAge,
  sharesOf,
  staleReasonOnDevice,
} from '../../../domain/grid/headline';
import type { GridHeadline, GridListEntry } from '../../../domain/grid/wire';
import { radius, space, useAppTheme } from '../../theme';
import { gridFuelColor } from '../../theme/gridColors';
import { Cautions } from '../shared/grid/Cautions';
import { IntensityTile } from '../shared/grid/Intensity';
import { useGoTo } from '../shared/navigation/useGoTo';
import { MixBar } from '../shared/ui/Bars';
import { ListRow } from '../shared/ui/ListRow';
import { Muted } from '../shared/ui/Muted';

const FUELS_NAMED = 2;

interface GridRowProps {
  entry: GridListEntry;
  nowMs: number;
  lastRefreshFailed: boolean;
}

export const GridRow = memo(function GridRow({ entry, nowMs, lastRefreshFailed }: GridRowProps) {
  const { countryCode, countryName, area, headline } = entry;
  const goTo = useGoTo();
  const time = headline ? `As of ${formatAge(headline, nowMs)}` : 'No data yet';
  return (
    <ListRow
      testID="grid-row"
      leading={<IntensityTile gPerKwh={headline?.carbonIntensityGPerKwh ?? null} />}
      title={countryName}
      subtitle={time}
      value={headline ? formatPct(headline.renewablePct) : undefined}
      valueCaption="renewable"
      onPress={() => goTo.screen('CountryGrid', { countryCode })}
    >
      {headline && (
        <>
          <Mix headline={headline} area={describeArea(area, headline)} />
          <Cautions
            headline={headline}
            staleReason={staleReasonOnDevice(headline, nowMs, lastRefreshFailed)}
          />
        </>
      )}
    </ListRow>
  );
});

function Mix({ headline, area }: { headline: GridHeadline; area: string | null }): ReactElement {
  const { scheme } = useAppTheme();
  const parts = sharesOf(headline).map(({ fuel, pct }) => ({
    key: fuel,
    value: pct,
    color: gridFuelColor(fuel, scheme),
  }));
  return (
    <View style={styles.mix}>
      <MixBar parts={parts} />
      <View style={styles.fuels}>
        {parts.slice(0, FUELS_NAMED).map(({ key: fuel, value: pct, color }) => (
          <View key={fuel} style={styles.fuel}>
            <View style={[styles.dot, { backgroundColor: color }]} />
            <Muted>
              {GRID_FUEL_PROFILES[fuel].label} {formatPct(pct)}
            </Muted>
          </View>
        ))}
      </View>
      {area ? <Muted>{area}</Muted> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  mix: { gap: space.xs },
  fuels: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  fuel: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  dot: { width: 8, height: 8, borderRadius: radius.pill },
});
