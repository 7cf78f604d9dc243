import type { ReactElement } from 'react';
import { findPlantSources } from '../../../../domain/citation/totalBasis';
import {
  getCoalPhaseOut,
  listRetiredCoalPlants,
  type CountryCoal,
} from '../../../../domain/rankings/coal';
import { useCurrentYear } from '../../../services/clock';
import { useDataset } from '../../../services/dataset/useDataset';
import { useAppTheme } from '../../../theme';
import { yearStep } from '../charts/scales';
import { YearBarsCard } from './YearBarsCard';

/** The coal that one country or, without `coal`, the world retired each year. Null if none did. */
export function CoalClosures({ coal }: { coal?: CountryCoal }): ReactElement | null {
  const { colors } = useAppTheme();
  const dataset = useDataset();
  const { world, closureYears } = getCoalPhaseOut(dataset, useCurrentYear());
  const { retiredMwByYear } = coal?.fleet ?? world;
  const retiredMw = closureYears.map((year) => retiredMwByYear.get(year) ?? 0);
  const latestStep = retiredMw.map((mw) => mw > 0).lastIndexOf(true);
  if (latestStep < 0) return null;

  return (
    <YearBarsCard
      key={closureYears.length}
      label="Coal retired by year"
      subject={`${coal?.country.name ?? 'World'}, coal`}
      steps={closureYears.map((year) => yearStep(year, `Retired in ${year}`))}
      initialStep={latestStep}
      series={[{ key: 'coal', label: 'Coal retired', color: colors.fuel.coal, values: retiredMw }]}
      getSources={() => findPlantSources(dataset, { fuels: ['coal'], statuses: ['retired'] })}
      getPlants={(step) => listRetiredCoalPlants(dataset, closureYears[step], coal?.country.code)}
    />
  );
}
