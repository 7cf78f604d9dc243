import {
  GENERATION_FUELS,
  type GenerationFuel,
  type NationalStatistics,
} from '../../../domain/dataset/content';
import { sumOf } from '../../../domain/util/sum';
import type { SourceFile } from '../table/sourceFile';
import { assertUniqueIds, type RowOf } from '../table/table';
import { groupBy, roundTo } from '../util/collections';
import { countryIn, type SourceTotals } from './record';

const COLUMNS = {
  required: {
    country: ['ISO 3 code'],
    year: ['Year'],
    source: ['Electricity source'],
    isAggregate: ['Is aggregated source'],
    generationTwh: ['Generation (TWh)'],
    capacityGw: ['Capacity (GW)'],
  },
};

const FIRST_YEAR = 2000;

type Measure = 'generationTwh' | 'capacityMw';

interface Figure extends Record<Measure, number | null> {
  countryCode: string;
  fuel: GenerationFuel;
  year: number;
}

/** Each country's statistics, by code. */
export async function readEmber(
  file: SourceFile,
): Promise<{ statistics: Map<string, NationalStatistics>; totals: SourceTotals }> {
  // Rows without a code are groups of countries.
  const rows = (await file.readTable(COLUMNS)).filter((row) => row.text('country') !== null);
  assertUniqueIds(
    rows,
    (row) => `${row.text('country')} ${row.text('year')} ${row.text('source')}`,
  );
  const figures = rows.flatMap((row) => readFigure(row) ?? []);
  const byCountry = groupBy(figures, (figure) => figure.countryCode);
  return {
    statistics: new Map([...byCountry].map(([code, own]) => [code, computeStatistics(own)])),
    totals: {
      rows: figures.length,
      countries: byCountry.size,
      'TWh over all years': sumOf(figures, (figure) => figure.generationTwh ?? 0),
      'MW over all years': sumOf(figures, (figure) => figure.capacityMw ?? 0),
    },
  };
}

/** Null for an aggregate such as "Fossil", for net imports and for a year before `FIRST_YEAR`. */
function readFigure(row: RowOf<typeof COLUMNS>): Figure | null {
  const source = row.requiredText('source');
  const sourceKey = source.toLowerCase().replace(' ', '_');
  const isAggregate = row.text('isAggregate')?.toLowerCase() === 'true';
  const year = row.requiredNumber('year');
  if (isAggregate || sourceKey === 'net_imports' || year < FIRST_YEAR) return null;

  const fuel =
    GENERATION_FUELS.find((name) => name === sourceKey) ?? row.fail(`unknown fuel "${source}"`);
  const generationTwh = row.number('generationTwh');
  const capacityGw = row.number('capacityGw', 0);
  return {
    countryCode: countryIn(row, 'country'),
    fuel,
    year,
    // Ember's estimates for the latest year can be negative.
    generationTwh: generationTwh === null ? null : roundTo(Math.max(0, generationTwh), 3),
    capacityMw: capacityGw === null ? null : Math.round(capacityGw * 1000),
  };
}

function computeStatistics(figures: Figure[]): NationalStatistics {
  const years = listReportedYears(figures, 'generationTwh');
  const capacityYear =
    listReportedYears(figures, 'capacityMw')
      .filter((year) => isCapacityComplete(figures, year))
      .at(-1) ?? null;
  const latestCapacities = figures.filter(
    ({ year, capacityMw }) => year === capacityYear && capacityMw,
  );
  return {
    capacityYear,
    capacityMw: Object.fromEntries(
      latestCapacities.map(({ fuel, capacityMw }) => [fuel, capacityMw]).sort(),
    ),
    years,
    generationTwh: collectSeries(figures, 'generationTwh', years),
    capacityMwByYear: collectSeries(figures, 'capacityMw', years),
  };
}

/** Ember's latest year can have the capacity of only some fuels. */
function isCapacityComplete(figures: Figure[], year: number): boolean {
  const reportedFuels = figures
    .filter((figure) => figure.year === year && figure.capacityMw !== null)
    .map(({ fuel }) => fuel);
  return figures
    .filter((figure) => figure.year === year - 1 && figure.capacityMw)
    .every(({ fuel }) => reportedFuels.includes(fuel));
}

/** Omits a fuel that has only zeros and gaps. */
function collectSeries(
  figures: Figure[],
  measure: Measure,
  years: number[],
): NationalStatistics['generationTwh'] {
  const seriesByFuel: NationalStatistics['generationTwh'] = {};
  for (const fuel of GENERATION_FUELS) {
    const own = figures.filter((figure) => figure.fuel === fuel);
    const series = years.map(
      (year) => own.find((figure) => figure.year === year)?.[measure] ?? null,
    );
    if (series.some(Boolean)) seriesByFuel[fuel] = series;
  }
  return seriesByFuel;
}

/** Ember writes 0 for a missing figure, so a year with nothing else was not reported. */
function listReportedYears(figures: Figure[], measure: Measure): number[] {
  const years = figures.filter((figure) => figure[measure]).map(({ year }) => year);
  return [...new Set(years)].sort((a, b) => a - b);
}
