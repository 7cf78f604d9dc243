import {
  GENERATION_FUELS,
  type GenerationFuel,
  type NationalStatistics,
} from '../../../domain/dataset/content';
import { groupBy, roundTo } from '../collections';
import { countryIn } from './record';
import type { TableReader } from './table';

export const EMBER_COLUMNS = {
  required: {
    country: ['ISO 3 code', 'Country code'],
    year: ['Year'],
    category: ['Category'],
    variable: ['Variable'],
    unit: ['Unit'],
    value: ['Value'],
  },
};

const FIRST_YEAR = 2000;
const CAPACITY = 'capacity in gw';
const GENERATION = 'electricity generation in twh';

interface Figure {
  countryCode: string;
  measure: string;
  fuel: GenerationFuel;
  year: number;
  value: number;
}

/** Each country's statistics, by code. Regions, aggregates and other measures are passed over. */
export async function readEmber(read: TableReader): Promise<Map<string, NationalStatistics>> {
  const figures = (await read(EMBER_COLUMNS)).flatMap((row): Figure | [] => {
    const measure = `${row.text('category')} in ${row.text('unit')}`.toLowerCase();
    if (measure !== CAPACITY && measure !== GENERATION) return [];
    const variable = row.requiredText('variable').toLowerCase().replace(' ', '_');
    const fuel = GENERATION_FUELS.find((name) => name === variable);
    if (!fuel || row.text('country') === null) return [];
    const year = row.requiredNumber('year');
    const value = row.number('value');
    if (value === null || year < FIRST_YEAR) return [];
    return { countryCode: countryIn(row, 'country'), measure, fuel, year, value };
  });
  const countries = groupBy(figures, (figure) => figure.countryCode);
  return new Map([...countries].map(([code, own]) => [code, statisticsOf(own)]));
}

function statisticsOf(figures: Figure[]): NationalStatistics {
  const capacity = figures.filter(({ measure }) => measure === CAPACITY);
  const generation = figures.filter(({ measure }) => measure === GENERATION);
  const capacityYear = reportedYears(capacity).at(-1) ?? null;
  const years = reportedYears(generation);
  const statistics: NationalStatistics = {
    capacityYear,
    capacityMw: {},
    years,
    generationTwh: {},
    capacityMwByYear: {},
  };

  for (const fuel of GENERATION_FUELS) {
    const valueIn = (series: Figure[], year: number | null): number | undefined =>
      series.find((figure) => figure.fuel === fuel && figure.year === year)?.value;
    const capacityGw = valueIn(capacity, capacityYear);
    if (capacityGw) statistics.capacityMw[fuel] = Math.round(capacityGw * 1000);
    const generationTwh = years.map((year) => {
      const twh = valueIn(generation, year);
      return twh === undefined ? null : roundTo(Math.max(0, twh), 2);
    });
    if (generationTwh.some(Boolean)) statistics.generationTwh[fuel] = generationTwh;
  }
  return statistics;
}

/** Ember writes 0 for a missing figure, so a year with nothing else was not reported. */
function reportedYears(figures: Figure[]): number[] {
  const years = figures.filter(({ value }) => value > 0).map(({ year }) => year);
  return [...new Set(years)].sort((a, b) => a - b);
}
