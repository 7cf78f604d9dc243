import { scaleLinear } from 'd3-scale';
import type {
  DatasetContent,
  GenerationFuel,
  NationalStatistics,
} from '../../domain/dataset/content';
import { yearsBetween } from '../../domain/rankings/trend';
import { MANIFEST } from '../../server/dataset/manifest';
import { getCredit } from '../../server/dataset/sources';
import { groupBy, roundTo } from '../../server/dataset/util/collections';
import { readSampleTable } from './readSampleTable';

/** A line of statistics.csv. */
type StatisticsRow = { country: string; fuel: GenerationFuel } & Record<
  `${'twh' | 'gw'}${number}`,
  number
>;

const LAST_YEAR = 2025;
const YEARS = yearsBetween(2000, LAST_YEAR);
const COLUMN_YEARS = { twh: yearsBetween(2000, LAST_YEAR, 5), gw: [2015, LAST_YEAR] };

/** Only a group whose members all have sample statistics gives true totals. */
const G7 = {
  id: 'g7',
  name: 'G7',
  countryCodes: ['CAN', 'DEU', 'FRA', 'GBR', 'ITA', 'JPN', 'USA'],
};

/** Adds national statistics after the build, so that the sample's plants keep their default factors. */
export function addSampleStatistics(content: DatasetContent): DatasetContent {
  const rowsByCountry = groupBy(
    readSampleTable<StatisticsRow>('statistics.csv'),
    (row) => row.country,
  );
  const credit = {
    ...getCredit(MANIFEST, 'ember'),
    note: 'Sample data: rounded figures of every fifth year, with straight lines in between.',
  };
  return {
    ...content,
    sources: [...content.sources, credit],
    countryGroups: [G7],
    countries: content.countries.map((country) => {
      const rows = rowsByCountry.get(country.code);
      return rows ? { ...country, national: createStatistics(rows) } : country;
    }),
  };
}

function createStatistics(rows: StatisticsRow[]): NationalStatistics {
  const mapFuels = <Value>(compute: (row: StatisticsRow) => Value): Record<string, Value> =>
    Object.fromEntries(rows.map((row) => [row.fuel, compute(row)]));
  const generation = {
    years: YEARS,
    generationTwh: mapFuels((row) => interpolateYears(row, 'twh').map((twh) => roundTo(twh, 2))),
  };
  const hasCapacity = rows.some((row) => row[`gw${LAST_YEAR}`]);
  if (!hasCapacity)
    return { ...generation, capacityYear: null, capacityMw: {}, capacityMwByYear: {} };
  return {
    ...generation,
    capacityYear: LAST_YEAR,
    capacityMw: mapFuels((row) => Math.round(row[`gw${LAST_YEAR}`] * 1000)),
    capacityMwByYear: mapFuels((row) =>
      interpolateYears(row, 'gw').map((gw) => Math.round(gw * 1000)),
    ),
  };
}

function interpolateYears(row: StatisticsRow, unit: keyof typeof COLUMN_YEARS): number[] {
  const columnYears = COLUMN_YEARS[unit];
  const values = columnYears.map((year) => row[`${unit}${year}`]);
  return YEARS.map(scaleLinear(columnYears, values).clamp(true));
}
