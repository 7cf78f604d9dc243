import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatNumber, formatPct } from '../../../domain/format/format';
import type { GridDay } from '../../../domain/grid/day';
import { HOUR_MS } from '../../../domain/grid/time';
import type { WallClock } from '../../../domain/grid/wallClock';
import { space, useAppTheme } from '../../theme';
import { IntensityTile } from '../shared/grid/Intensity';
import { RowsCard } from '../shared/ui/Card';
import { ListRow } from '../shared/ui/ListRow';
import { Muted } from '../shared/ui/Muted';
import { Section } from '../shared/ui/Section';

interface CleanestHourProps {
  day: GridDay;
  clock: WallClock;
}

export function CleanestHour({ day, clock }: CleanestHourProps): ReactElement | null {
  const { cleanest } = day;
  if (!cleanest) return null;
  return (
    <Section title="Cleanest hour" caption="The least CO₂ per kWh in these 24 hours">
      <RowsCard>
        <ListRow
          testID="cleanest-hour"
          leading={<IntensityTile gPerKwh={cleanest.carbonIntensityGPerKwh} />}
          title={clock.hour(Date.parse(cleanest.period))}
          subtitle={`${formatPct(cleanest.renewablePct)} renewable`}
        />
        <Sparkline day={day} clock={clock} />
      </RowsCard>
    </Section>
  );
}

/** Shows where the cleanest hour lies in the day, and how much cleaner it is than the others. */
function Sparkline({ day: { hours, cleanest }, clock }: CleanestHourProps): ReactElement {
  const { colors } = useAppTheme();
  const intensities = hours.map(({ figures }) => figures?.carbonIntensityGPerKwh ?? 0);
  const highest = Math.max(...intensities);
  return (
    <View style={styles.sparkline}>
      <View aria-hidden style={styles.bars}>
        {hours.map(({ startMs, figures }, at) => (
          <View
            key={startMs}
            style={[
              styles.bar,
              figures && {
                height: `${(100 * intensities[at]) / (highest || 1)}%`,
                minHeight: 2,
                backgroundColor: figures === cleanest ? colors.primary : colors.outlineVariant,
              },
            ]}
          />
        ))}
      </View>
      <View style={styles.ends}>
        <Muted aria-hidden>{clock.time(hours[0].startMs)}</Muted>
        <Muted style={styles.peak}>Highest {formatNumber(highest)} g/kWh</Muted>
        <Muted aria-hidden>{clock.time(hours[hours.length - 1].startMs + HOUR_MS)}</Muted>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sparkline: { gap: space.xs, paddingHorizontal: space.lg, paddingVertical: space.md },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 2, height: 48 },
  bar: { flex: 1, borderRadius: 2 },
  ends: { flexDirection: 'row', gap: space.sm },
  peak: { flex: 1, textAlign: 'center' },
});
