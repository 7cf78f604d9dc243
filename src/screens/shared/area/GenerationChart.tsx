import type { ReactElement } from 'react';
import { GENERATION_FUELS } from '../../../../domain/dataset/content';
import { GROUP_PROFILES } from '../../../../domain/dataset/fuelGroups';
import { formatTwh } from '../../../../domain/format/energy';
import { describeGeneration } from '../../../../domain/rankings/areaBasis';
import { createHistoryTable } from '../../../../domain/rankings/areaTables';
import {
  computeSeries,
  getGenerationHistory,
  listHistoryYears,
} from '../../../../domain/rankings/history';
import { useDataset } from '../../../services/dataset/useDataset';
import { useAppTheme } from '../../../theme';
import { AreaChart } from '../charts/AreaChart';
import { yearStep } from '../charts/scales';
import { ChartSection } from '../share/ChartSection';
import type { AreaProps } from './AreaPage';

/** Renders nothing for an area without national statistics. */
export function GenerationChart({ area }: AreaProps): ReactElement | null {
  const { colors } = useAppTheme();
  const dataset = useDataset();
  const history = getGenerationHistory(dataset, area);
  if (history.size === 0) return null;

  const years = listHistoryYears([history]);
  const series = GENERATION_FUELS.map((group) => ({
    key: group,
    label: GROUP_PROFILES[group].label,
    color: colors.fuel[GROUP_PROFILES[group].mainFuel],
    values: computeSeries(history, years, ({ twhByGroup }) => twhByGroup[group] ?? 0),
  })).filter(({ values }) => values.some(Boolean));

  return (
    <ChartSection
      title="Generation by fuel"
      caption="All plants, rooftop solar included"
      subject={area.name}
      getSources={() => describeGeneration(dataset, area).sources}
      getTable={() => createHistoryTable(dataset, [area])}
    >
      <AreaChart
        label={`Generation by fuel since ${years[0]}`}
        steps={years.map((year) => yearStep(year))}
        series={series}
        unit="TWh"
        format={formatTwh}
      />
    </ChartSection>
  );
}
