import type { ReactElement } from 'react';
import { formatMw } from '../../../domain/format/format';
import type { GridDay } from '../../../domain/grid/day';
import { GRID_FUEL_PROFILES, type GridFuel } from '../../../domain/grid/fuels';
import { useAppTheme } from '../../theme';
import { gridFuelColor } from '../../theme/gridColors';
import { AreaChart } from '../shared/charts/AreaChart';
import type { ChartProps } from '../shared/charts/series';

/** A layer's variation shifts all those above it, so steady fuels are lowest and wind and solar on top. */
const STACK_ORDER: Partial<Record<GridFuel, number>> = {
  nuclear: -2,
  geothermal: -1,
  biomass: -1,
  other_renewable: -1,
  waste: -1,
  wind: 1,
  solar: 2,
};

interface MixChartProps extends Pick<ChartProps, 'label' | 'steps'> {
  fuelSeries: GridDay['series'];
}

export function MixChart({ label, steps, fuelSeries }: MixChartProps): ReactElement {
  const { scheme } = useAppTheme();
  const series = [...fuelSeries]
    .sort((a, b) => (STACK_ORDER[a.fuel] ?? 0) - (STACK_ORDER[b.fuel] ?? 0))
    .map(({ fuel, mw }) => ({
      key: fuel,
      label: GRID_FUEL_PROFILES[fuel].label,
      color: gridFuelColor(fuel, scheme),
      values: mw,
    }));
  return <AreaChart label={label} steps={steps} series={series} unit="MW" format={formatMw} />;
}
