import type { Basis } from '../../../../domain/citation/basis';
import type { Dataset } from '../../../../domain/dataset/dataset';
import { formatIntensity } from '../../../../domain/format/energy';
import { formatCo2, formatNumber, formatPct, formatPower } from '../../../../domain/format/format';
import type { NamedArea } from '../../../../domain/query/area';
import { describeCapacity, describeCo2 } from '../../../../domain/rankings/areaBasis';
import type { Country } from '../../../../domain/rankings/countries';
import type { RankingId } from '../../../../domain/rankings/countryRankings';
import {
  formatGenerationYear,
  formatMeasure,
  MEASURES,
  summarizeGeneration,
} from '../../../../domain/rankings/measures';
import { computePace } from '../../../../domain/rankings/pace';
import { formatScore } from '../../../../domain/rankings/transition';

/** How a ranking of countries is worded. */
interface RankingView {
  title: string;
  caption: string;
  formatValue(value: number): string;
  formatSubtitle(country: Country, dataset: Dataset): string | undefined;
  describeBasis(dataset: Dataset, area: NamedArea): Basis;
}

export const RANKING_VIEWS: Record<RankingId, RankingView> = {
  polluting: {
    title: 'Most polluting countries',
    caption: 'CO₂ a year from all of a country’s generation',
    formatValue: formatCo2,
    formatSubtitle: summarizeGeneration,
    describeBasis: describeCo2,
  },
  cleanest: {
    title: 'Cleanest countries',
    caption: 'CO₂ per kWh over a whole year',
    formatValue: formatIntensity,
    formatSubtitle: (country) =>
      `${formatMeasure(MEASURES.renewables, country.generation)} renewable in ${formatGenerationYear(country)}`,
    describeBasis: describeCo2,
  },
  transition: {
    title: 'Transition score',
    caption: 'Out of 100, based on capacity',
    formatValue: formatScore,
    formatSubtitle: ({ renewableSharePct, totalMw }) =>
      `${formatPct(renewableSharePct)} renewable · ${formatPower(totalMw)}`,
    describeBasis: describeCapacity,
  },
  pace: {
    title: 'Pace of change',
    caption: 'The fall in carbon intensity over ten years',
    formatValue: (fallGPerKwh) =>
      `${fallGPerKwh <= -0.5 ? '+' : ''}${formatNumber(-fallGPerKwh)} g/kWh`,
    formatSubtitle(country, dataset) {
      const pace = computePace(dataset, country);
      if (!pace) return undefined;
      return `${formatNumber(pace.startGPerKwh)} in ${pace.startYear}, ${formatNumber(pace.endGPerKwh)} in ${pace.endYear}`;
    },
    describeBasis: describeCo2,
  },
};
