import { memo } from 'react';
import type { CitedSource } from '../../../domain/citation/basis';
import { formatCount, formatMw } from '../../../domain/format/format';
import type { GridDay } from '../../../domain/grid/day';
import { GRID_FUEL_PROFILES, type GridFuel } from '../../../domain/grid/fuels';
import type { WallClock } from '../../../domain/grid/wallClock';
import type { GridSnapshot } from '../../../domain/grid/wire';
import { useAppTheme } from '../../theme';
import { gridFuelColor } from '../../theme/gridColors';
import { AreaChart } from '../shared/charts/AreaChart';
import { ChartSection } from '../shared/share/ChartSection';
import { Muted } from '../shared/ui/Muted';

/** A layer's swings bend all those above it, so steady fuels lie lowest and the weather's on top. */
const LAYERS: Partial<Record<GridFuel, number>> = {
  nuclear: -2,
  geothermal: -1,
  biomass: -1,
  other_renewable: -1,
  waste: -1,
  wind: 1,
  solar: 2,
};

interface DayChartProps {
  snapshot: GridSnapshot;
  day: GridDay;
  clock: WallClock;
}

function describeFeed({ source, credit, fetchedAt }: GridSnapshot, clock: WallClock): CitedSource {
  const release = `fetched ${clock.dateAndTime(Date.parse(fetchedAt))}`;
  return { publisher: source, title: 'Generation by fuel', release, licence: credit };
}

export const DayChart = memo(function DayChart({ snapshot, day, clock }: DayChartProps) {
  const { scheme } = useAppTheme();
  const gapCount = day.hours.filter(({ figures }) => !figures).length;
  const steps = day.hours.map(({ startMs }) => {
    const time = clock.time(startMs);
    return { label: clock.hour(startMs), tick: parseInt(time, 10) % 6 === 0 ? time : null };
  });
  const series = [...day.series]
    .sort((a, b) => (LAYERS[a.fuel] ?? 0) - (LAYERS[b.fuel] ?? 0))
    .map(({ fuel, mw }) => ({
      key: fuel,
      label: GRID_FUEL_PROFILES[fuel].label,
      color: gridFuelColor(fuel, scheme),
      values: mw,
    }));

  return (
    <ChartSection
      title="24-hour mix"
      caption={`Hourly means, in ${clock.name}`}
      subject={snapshot.countryName}
      footnote={snapshot.caveat ?? undefined}
      getSources={() => [describeFeed(snapshot, clock)]}
    >
      <AreaChart
        label="Generation by fuel over 24 hours"
        steps={steps}
        series={series}
        unit="MW"
        format={formatMw}
      />
      {gapCount > 0 && (
        <Muted>No complete data for {formatCount(gapCount, 'hour')}, left blank.</Muted>
      )}
    </ChartSection>
  );
});
