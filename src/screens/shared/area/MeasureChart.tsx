import type { ReactElement } from 'react';
import { WORLD, type NamedArea } from '../../../../domain/query/area';
import { MEASURE_BASES } from '../../../../domain/rankings/areaBasis';
import { createHistoryTable } from '../../../../domain/rankings/areaTables';
import {
  computeSeries,
  getGenerationHistory,
  listHistoryYears,
} from '../../../../domain/rankings/history';
import { MEASURES, type MeasureId } from '../../../../domain/rankings/measures';
import { useDataset } from '../../../services/dataset/useDataset';
import { useAppTheme } from '../../../theme';
import { LINE_COLORS } from '../../../theme/rankingColors';
import { LineChart } from '../charts/LineChart';
import { yearStep } from '../charts/scales';
import { ChartSection } from '../share/ChartSection';
import type { AreaProps } from './AreaPage';

interface MeasureChartProps {
  /** One to four, each with national statistics. */
  areas: readonly NamedArea[];
  measureId: MeasureId;
}

/** One line for each area, by year. */
export function MeasureChart({ areas, measureId }: MeasureChartProps): ReactElement {
  const { scheme } = useAppTheme();
  const dataset = useDataset();
  const { title, caption, unit, valuesPerUnit, compute, format } = MEASURES[measureId];
  const histories = areas.map((area) => getGenerationHistory(dataset, area));
  const years = listHistoryYears(histories);

  return (
    <ChartSection
      title={title}
      caption={caption}
      subject={areas.map(({ name }) => name).join(', ')}
      getSources={() => areas.flatMap((area) => MEASURE_BASES[measureId](dataset, area).sources)}
      getTable={() => createHistoryTable(dataset, areas)}
    >
      <LineChart
        label={`${title} since ${years[0]}`}
        steps={years.map((year) => yearStep(year))}
        series={areas.map(({ id, name }, index) => ({
          key: id,
          label: name,
          color: LINE_COLORS[scheme][index],
          values: computeSeries(histories[index], years, compute),
        }))}
        initialStep={years.indexOf(Math.max(...histories[0].keys()))}
        unit={unit}
        valuesPerUnit={valuesPerUnit}
        format={format}
      />
    </ChartSection>
  );
}

/** An area's carbon intensity beside the world's. Renders nothing without national statistics. */
export function IntensityChart({ area }: AreaProps): ReactElement | null {
  if (getGenerationHistory(useDataset(), area).size === 0) return null;
  return <MeasureChart areas={[...new Set([area, WORLD])]} measureId="intensity" />;
}
