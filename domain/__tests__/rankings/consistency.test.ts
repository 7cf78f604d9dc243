import * as fc from 'fast-check';
import { anyPlants } from '../../../test/fixtures/anyPlants';
import { createYearlyStatistics } from '../../../test/fixtures/fleets';
import { aCountry, datasetOf, IN } from '../../../test/fixtures/plants';
import { readCsv } from '../../../test/readCsv';
import { GENERATION_FUELS } from '../../dataset/content';
import type { Dataset } from '../../dataset/dataset';
import { csvChunks } from '../../export/csv';
import { plantTable } from '../../export/plantTable';
import type { Table } from '../../export/table';
import { findArea, listAreas, WORLD, type NamedArea } from '../../query/area';
import { DEFAULT_FILTER, type Filter } from '../../query/filter';
import { selectPlants } from '../../query/selection';
import { RENEWABLE_FUELS } from '../../rankings/areaFigures';
import {
  getAreaFigures,
  getUnbuiltTotals,
  isWholeCountries,
  listAreaCountries,
  listRegionTotals,
} from '../../rankings/areas';
import { createCapacityTable, createHistoryTable } from '../../rankings/areaTables';
import { listComparableAreas } from '../../rankings/comparison';
import { getCountryRanking } from '../../rankings/countryRankings';
import { createAllCountriesTable, createCountryTable } from '../../rankings/countryTable';
import { MEASURES } from '../../rankings/measures';
import { computeTrendByDecade } from '../../rankings/trend';
import { listCapacityParts } from '../../rankings/unlistedCapacity';
import { getWorldTotals } from '../../rankings/world';
import { sumOf } from '../../util/sum';

const YEAR = 2027;
const COUNTRY_CODES = ['ARG', ...Object.values(IN).map(({ countryCode }) => countryCode)];

const anyAmounts = (max: number) =>
  fc.dictionary(fc.constantFrom(...GENERATION_FUELS), fc.integer({ min: 1, max }), { minKeys: 1 });

/** Its latest year can be too old to use. */
const anyStatistics = fc
  .dictionary(
    fc.constantFrom('2014', '2015', '2019', '2024', '2025'),
    fc.record({ twh: anyAmounts(500), mw: anyAmounts(10_000) }),
    { minKeys: 1 },
  )
  .map(createYearlyStatistics);

const anyDataset = fc
  .tuple(
    anyPlants,
    fc.tuple(...COUNTRY_CODES.map(() => fc.option(anyStatistics))),
    fc.subarray(COUNTRY_CODES, { minLength: 2 }),
  )
  .map(([plants, statistics, countryCodes]) =>
    datasetOf(plants, {
      countries: COUNTRY_CODES.map((code, index) =>
        aCountry({ code, national: statistics[index] }),
      ),
      countryGroups: [{ id: 'club', name: 'Club', countryCodes }],
    }),
  );

// Encoding a dataset costs more than checking it, so all properties share one seeded sample.
const DATASETS = fc.sample(anyDataset, 12);

const checkDatasets = (check: (dataset: Dataset) => void) => DATASETS.forEach(check);

function checkAreas(
  listCases: (dataset: Dataset) => NamedArea[],
  check: (dataset: Dataset, area: NamedArea) => void,
) {
  checkDatasets((dataset) => listCases(dataset).forEach((area) => check(dataset, area)));
}

const listCountryAreas = (dataset: Dataset) =>
  listAreas(dataset).filter(({ id }) => id.startsWith('country:'));

const exportRows = (table: Table) => readCsv([...csvChunks(table)].join(''));

const sumColumn = (rows: Record<string, string>[], column: string) =>
  sumOf(rows, (row) => Number(row[column]));

/** Matches the sums of the plant table that `filter` opens, whose CSV cells are rounded. */
function matchOpenedRows(dataset: Dataset, filter: Partial<Filter>) {
  const selection = selectPlants(dataset, { ...DEFAULT_FILTER, ...filter });
  const rows = exportRows(plantTable(selection.dataset, selection.rows));
  return {
    plantCount: rows.length,
    capacityMw: expect.closeTo(sumColumn(rows, 'capacityMw'), 1),
    annualCo2T: expect.closeTo(sumColumn(rows, 'annualCo2T'), -1),
  };
}

beforeEach(() => expect.hasAssertions());

describe('a total equals the sum of the rows that it opens:', () => {
  test('an area’s listed plants', () => {
    checkAreas(listAreas, (dataset, area) => {
      expect(getAreaFigures(dataset, area).listed).toMatchObject(
        matchOpenedRows(dataset, area.area),
      );
    });
  });

  test('each fuel of a country', () => {
    checkAreas(listCountryAreas, (dataset, area) => {
      const { listed, unlistedMwByGroup } = getAreaFigures(dataset, area);
      for (const { fuel, listedMw } of listCapacityParts(listed.mwByFuel, unlistedMwByGroup)) {
        if (fuel === null) continue;
        expect(listedMw).toEqual(
          matchOpenedRows(dataset, { ...area.area, fuels: [fuel] }).capacityMw,
        );
      }
    });
  });

  test('what is under construction and planned', () => {
    checkAreas(listAreas, (dataset, area) => {
      for (const totals of getUnbuiltTotals(dataset, area)) {
        expect(totals).toMatchObject(
          matchOpenedRows(dataset, { ...area.area, statuses: [totals.status] }),
        );
      }
    });
  });

  test('each region on a country’s page', () => {
    checkAreas(listCountryAreas, (dataset, area) => {
      for (const region of listRegionTotals(dataset, area)) {
        if (region.areaId === null) continue;
        expect(region).toMatchObject(
          matchOpenedRows(dataset, findArea(dataset, region.areaId)!.area),
        );
      }
    });
  });

  test('each continent in Stats', () => {
    checkDatasets((dataset) => {
      for (const totals of getWorldTotals(dataset).continents) {
        expect(totals).toMatchObject(matchOpenedRows(dataset, { continents: [totals.continent] }));
      }
    });
  });
});

describe('a total equals the sum of its parts:', () => {
  test('capacity and its fuels', () => {
    checkAreas(listAreas, (dataset, area) => {
      const fuelRows = exportRows(createCapacityTable(dataset, area));
      expect(sumColumn(fuelRows, 'totalMw')).toBeCloseTo(getAreaFigures(dataset, area).totalMw, 0);
    });
  });

  test('a country’s listed capacity and its regions', () => {
    checkAreas(listCountryAreas, (dataset, area) => {
      const regions = listRegionTotals(dataset, area);
      if (regions.length === 0) return;
      const { listed } = getAreaFigures(dataset, area);
      expect(sumOf(regions, ({ capacityMw }) => capacityMw)).toBeCloseTo(listed.capacityMw);
    });
  });

  test('a group, or the world, and its countries', () => {
    const listCases = (dataset: Dataset) => [WORLD, findArea(dataset, 'group:club')!];
    checkAreas(listCases, (dataset, area) => {
      const { totalMw, generation } = getAreaFigures(dataset, area);
      const members = listAreaCountries(dataset, area);
      const rows = exportRows(createCountryTable(dataset, members, 'polluting', YEAR));
      expect(sumColumn(rows, 'totalMw')).toBeCloseTo(totalMw, 0);
      expect(sumColumn(rows, 'annualCo2T')).toBeCloseTo(generation.co2T, -1);
    });
  });

  test('listed renewables and their decades, with the undated', () => {
    checkAreas(listAreas, (dataset, area) => {
      const { fuels, undatedMw } = computeTrendByDecade(dataset, area, YEAR);
      const datedMw = sumOf(
        fuels.flatMap(({ capacityMw }) => capacityMw),
        (mw) => mw ?? 0,
      );
      const { mwByFuel } = getAreaFigures(dataset, area).listed;
      expect(datedMw + undatedMw).toBeCloseTo(sumOf(RENEWABLE_FUELS, (fuel) => mwByFuel[fuel]));
    });
  });
});

describe('a figure is equal', () => {
  test('on a country’s page and in the CSV of every country', () => {
    checkDatasets((dataset) => {
      for (const row of exportRows(createAllCountriesTable(dataset, YEAR))) {
        const page = getAreaFigures(dataset, findArea(dataset, `country:${row.countryCode}`)!);
        expect(page).toMatchObject({
          totalMw: expect.closeTo(Number(row.totalMw), 1),
          coalMw: expect.closeTo(Number(row.coalMw), 1),
          renewableSharePct: expect.closeTo(Number(row.renewableCapacityPct), 1),
          generation: { co2T: expect.closeTo(Number(row.annualCo2T), -1) },
          listed: { plantCount: Number(row.listedPlantCount) },
        });
      }
    });
  });

  test.each([
    ['polluting', MEASURES.co2],
    ['cleanest', MEASURES.intensity],
  ] as const)('on the %s board and on the page that its row opens', (rankingId, { compute }) => {
    checkDatasets((dataset) => {
      for (const { areaId, value } of getCountryRanking(dataset, rankingId, YEAR)) {
        const page = getAreaFigures(dataset, findArea(dataset, areaId)!);
        expect(value).toBe(compute(page.generation));
      }
    });
  });

  test.each([
    ['transition', 'transitionScore'],
    ['pace', 'intensityFallGPerKwh'],
  ] as const)('in the %s ranking and in the CSV column %s', (rankingId, column) => {
    checkDatasets((dataset) => {
      const rows = exportRows(createAllCountriesTable(dataset, YEAR));
      for (const { code, rank, value } of getCountryRanking(dataset, rankingId, YEAR)) {
        const row = rows.find(({ countryCode }) => countryCode === code)!;
        expect([Number(row[`${rankingId}Rank`]), Number(row[column])]).toEqual([
          rank,
          expect.closeTo(value, 0),
        ]);
      }
    });
  });

  test('in a page’s headline and in the last year of a comparison', () => {
    checkAreas(listComparableAreas, (dataset, area) => {
      const lastRow = exportRows(createHistoryTable(dataset, [area])).at(-1)!;
      const { generation } = getAreaFigures(dataset, area);
      for (const { column, compute } of Object.values(MEASURES)) {
        expect(Number(lastRow[column])).toBeCloseTo(compute(generation)!);
      }
    });
  });

  test('in a region’s headline CO₂ and in its listed plants', () => {
    const listCases = (dataset: Dataset) =>
      listAreas(dataset).filter((area) => !isWholeCountries(area));
    checkAreas(listCases, (dataset, area) => {
      const { generation, listed } = getAreaFigures(dataset, area);
      expect(generation.co2T).toBeCloseTo(listed.annualCo2T, 0);
    });
  });
});
