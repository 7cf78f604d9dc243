import type { ReactElement } from 'react';
import { findPlantSources } from '../../../../domain/citation/totalBasis';
import { formatPower } from '../../../../domain/format/format';
import { FUEL_PROFILES } from '../../../../domain/model/fuels';
import type { NamedArea } from '../../../../domain/query/area';
import { createTrendTable } from '../../../../domain/rankings/areaTables';
import { computeTrendByDecade, computeTrendByYear } from '../../../../domain/rankings/trend';
import { useCurrentYear } from '../../../services/clock';
import { useDataset } from '../../../services/dataset/useDataset';
import { useAppTheme } from '../../../theme';
import { BarChart } from '../charts/BarChart';
import { inPowerUnits, yearStep } from '../charts/scales';
import type { Step } from '../charts/series';
import { ChartSection } from '../share/ChartSection';
import { Muted } from '../ui/Muted';

interface TrendChartProps {
  area: NamedArea;
  period: 'decade' | 'year';
}

/** A section with renewable capacity by when it was commissioned. */
export function TrendChart({ area, period }: TrendChartProps): ReactElement {
  const { colors } = useAppTheme();
  const dataset = useDataset();
  const currentYear = useCurrentYear();
  const trend =
    period === 'decade'
      ? computeTrendByDecade(dataset, area, currentYear)
      : computeTrendByYear(dataset, area);
  const { periods, fuels, undatedMw } = trend;
  const steps = periods.map(({ firstYear, isPartial }): Step => {
    const name = period === 'decade' ? `${firstYear}s` : String(firstYear);
    const label = isPartial ? `${name} (partial)` : name;
    return {
      ...(period === 'decade' ? { label, tick: name } : yearStep(firstYear, label)),
      isPartial,
    };
  });
  const series = fuels.map(({ fuel, capacityMw }) => ({
    key: fuel,
    label: FUEL_PROFILES[fuel].label,
    color: colors.fuel[fuel],
    values: capacityMw,
  }));
  // A few weeks of a year say little, while most of a decade says a lot.
  const initialStep = periods
    .map(
      ({ isPartial }, at) =>
        !(isPartial && period === 'year') && series.some(({ values }) => values[at]),
    )
    .lastIndexOf(true);

  return (
    <ChartSection
      title={`Renewables by ${period}`}
      caption={`Operating plants, by commission ${period}`}
      subject={area.name}
      getSources={() =>
        findPlantSources(dataset, { ...area.area, fuels: fuels.map(({ fuel }) => fuel) })
      }
      getTable={() => createTrendTable(dataset, area, trend)}
    >
      {series.length > 0 && (
        <BarChart
          label={`Renewable capacity by commission ${period}`}
          steps={steps}
          initialStep={initialStep}
          {...inPowerUnits(series)}
        />
      )}
      {undatedMw > 0 && (
        <Muted>{formatPower(undatedMw)} has no commission year and is not charted.</Muted>
      )}
      {series.length === 0 && undatedMw === 0 && <Muted>No renewable plant to chart.</Muted>}
    </ChartSection>
  );
}
