import type { ReactElement } from 'react';
import { findSources, NATIONAL_STATISTICS_SOURCE_ID } from '../../../domain/citation/basis';
import {
  GENERATION_FUELS,
  type CountryFacts,
  type GenerationFuel,
} from '../../../domain/dataset/content';
import { formatNumber } from '../../../domain/format/format';
import type { Fuel } from '../../../domain/model/fuels';
import { yearsBetween } from '../../../domain/rankings/trend';
import { useDataset } from '../../services/dataset/useDataset';
import { useAppTheme } from '../../theme';
import { AreaChart } from '../shared/charts/AreaChart';
import { yearStep } from '../shared/charts/scales';
import { ChartSection } from '../shared/share/ChartSection';

const GROUPS: Record<GenerationFuel, [label: string, colouredAs: Fuel]> = {
  coal: ['Coal', 'coal'],
  other_fossil: ['Other fossil', 'oil'],
  gas: ['Gas', 'gas'],
  nuclear: ['Nuclear', 'nuclear'],
  hydro: ['Hydro', 'hydro'],
  wind: ['Wind', 'wind'],
  solar: ['Solar', 'solar'],
  bioenergy: ['Bioenergy', 'biomass'],
  other_renewables: ['Other renewables', 'geothermal'],
};

const formatTwh = (twh: number): string =>
  `${formatNumber(twh, twh < 10 ? 2 : twh < 100 ? 1 : 0)} TWh`;

/** Nothing for a country that Ember has no generation for. */
export function GenerationChart({ country }: { country: CountryFacts }): ReactElement | null {
  const { colors } = useAppTheme();
  const dataset = useDataset();
  if (!country.national) return null;
  const { years: knownYears, generationTwh } = country.national;
  const groups = GENERATION_FUELS.filter((group) => generationTwh[group]?.some(Boolean));
  if (groups.length === 0) return null;

  const years = yearsBetween(knownYears[0], knownYears[knownYears.length - 1]);
  const series = groups.map((group) => {
    const [label, fuel] = GROUPS[group];
    const values = years.map((year) => generationTwh[group]?.[knownYears.indexOf(year)] ?? null);
    return { key: group, label, color: colors.fuel[fuel], values };
  });
  return (
    <ChartSection
      title="Generation by fuel"
      caption="Whole country, rooftop solar included (Ember)"
      subject={country.name}
      getSources={() => findSources(dataset, [NATIONAL_STATISTICS_SOURCE_ID])}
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
