import type { ReactElement } from 'react';
import { computeCo2ByYear } from '../../../domain/citation/co2Series';
import { createCo2HistoryTable } from '../../../domain/export/co2HistoryTable';
import { formatCo2 } from '../../../domain/format/format';
import type { Co2Basis } from '../../../domain/model/factors';
import type { Plant } from '../../../domain/model/plant';
import { useDataset } from '../../services/dataset/useDataset';
import { useAppTheme } from '../../theme';
import { BarChart } from '../shared/charts/BarChart';
import type { Series } from '../shared/charts/series';
import { ChartSection } from '../shared/share/ChartSection';

const TITLE = 'CO₂ by year';
const MIN_FIGURE_COUNT = 2;

export function PlantCo2Chart({ plant }: { plant: Plant }): ReactElement | null {
  const dataset = useDataset();
  const { colors } = useAppTheme();
  const { co2History, fuel, name } = plant;
  if (co2History.length < MIN_FIGURE_COUNT) return null;

  const { years, series, sources, scopes } = computeCo2ByYear(dataset, co2History);
  const appearances: Record<Co2Basis, Pick<Series, 'color' | 'isDashed'>> = {
    reported: { color: colors.fuel[fuel] },
    estimated: { color: series[0].basis === 'estimated' ? colors.fuel[fuel] : colors.primary },
    modelled: { color: colors.fuel[fuel], isDashed: true },
  };
  const notes = plant.factors.isCo2Scaled ? [...scopes, 'Not scaled to today’s units.'] : scopes;
  const isInMegatonnes = co2History.some(({ co2T }) => co2T >= 1e6);

  return (
    <ChartSection
      title={TITLE}
      caption={notes.join('\n')}
      subject={name}
      getSources={() => sources}
      getTable={() => createCo2HistoryTable(dataset, plant)}
    >
      <BarChart
        grouped
        label={TITLE}
        steps={years.map((year) => ({ label: String(year) }))}
        series={series.map(({ basis, ...rest }) => ({
          key: basis,
          ...rest,
          ...appearances[basis],
        }))}
        unit={isInMegatonnes ? 'Mt' : 'kt'}
        valuesPerUnit={isInMegatonnes ? 1e6 : 1e3}
        format={formatCo2}
      />
    </ChartSection>
  );
}
