import * as fc from 'fast-check';
import { pairWithFilter } from '../../test/fixtures/anyPlants';
import {
  ACME_COMPANIES,
  ACME_PLANTS,
  createCompany,
  createStakes,
} from '../../test/fixtures/companies';
import FORMAT_1_FILE from '../../test/fixtures/plantFileFormat1.json';
import { aPlant, createPlantWithUnits, datasetOf, IN } from '../../test/fixtures/plants';
import { openDataset, type Dataset } from '../dataset/dataset';
import { unpackText } from '../dataset/textColumn';
import { validateDataset } from '../dataset/validate';
import { STATUSES } from '../model/status';
import { COMPANY_BOARDS, createBoardFilter } from '../owners/companyBoards';
import { selectHoldings, sumHoldings } from '../owners/holdings';
import { computePortfolio } from '../owners/portfolio';
import { rankGroups } from '../owners/ranking';
import { splitShares } from '../owners/shares';
import { SUBSETS } from '../owners/subsets';
import { listAreas } from '../query/area';
import { DEFAULT_FILTER, type Filter } from '../query/filter';
import { selectPlants } from '../query/selection';
import { computeTotals } from '../query/totals';
import { sumOf } from '../util/sum';

const YEAR = 2027;

const ACME_DATASET = datasetOf(ACME_PLANTS, { companies: ACME_COMPANIES });

const sumMw = (items: { capacityMw: number }[]) => sumOf(items, ({ capacityMw }) => capacityMw);

function rankByMw(dataset: Dataset, filter: Partial<Filter> = {}) {
  const groups = rankGroups(dataset, { ...DEFAULT_FILTER, ...filter }, 'capacityMw');
  return groups.map(({ name, capacityMw }) => [name, capacityMw]);
}

test.each([
  ['unstated shares are equal', [null, null], [0.5, 0.5]],
  ['unstated shares take what the stated ones leave', [50, null, null], [0.5, 0.25, 0.25]],
  ['a stated share is not filled up', [40], [0.4]],
  ['shares over 100% in all are scaled down', [100, 100], [0.5, 0.5]],
])('%s', (_, sharePcts, expected) => {
  expect(splitShares(sharePcts)).toEqual(expected);
});

describe('a portfolio', () => {
  test('adds its share of subsidiaries and joint ventures to its own plants', () => {
    expect(computePortfolio(ACME_DATASET, 'Acme SA', YEAR)).toMatchObject({
      totals: {
        operating: { plantCount: 3, capacityMw: 900, annualCo2T: 3_504_000 },
        direct: { capacityMw: 300 },
        assumed: { capacityMw: 100 },
      },
      subsidiaries: [
        { name: 'Venture', capacityMw: 500 },
        { name: 'Brisa Ltda', capacityMw: 100 },
      ],
    });
  });

  test('separates announced closures from estimated ones', () => {
    expect(computePortfolio(ACME_DATASET, 'Acme SA', YEAR)?.totals).toMatchObject({
      announced: { capacityMw: 300 },
      aging: { capacityMw: 500 },
    });
  });

  test.each([
    [2030, 300, 0],
    [2031, 0, 300],
  ])(
    'in %i, a closure of 2030 is %i MW announced and %i MW overdue',
    (year, announcedMw, overdueMw) => {
      expect(computePortfolio(ACME_DATASET, 'Acme SA', year)?.totals).toMatchObject({
        announced: { capacityMw: announcedMw },
        overdue: { capacityMw: overdueMw },
      });
    },
  );

  test.each(['ASA', 'acme s.a.'])('is found as %s', (name) => {
    expect(computePortfolio(ACME_DATASET, name, YEAR)?.name).toBe('Acme SA');
  });

  test.each(['Acme', ''])('is not found by the partial name %j', (name) => {
    expect(computePortfolio(ACME_DATASET, name, YEAR)).toBeNull();
  });

  test.each([
    ['Brisa Ltda', 'Acme SA'],
    ['Venture', null],
  ])('of %s has the group %s', (name, expected) => {
    expect(computePortfolio(ACME_DATASET, name, YEAR)?.groupName).toBe(expected);
  });

  test('splits a binational dam between its countries', () => {
    const sharedWith = { countryCode: 'PRY', capacityMw: 400 };
    const dam = aPlant({ ...IN.brazil, sharedWith, owners: createStakes({ Acme: 50 }) });
    expect(computePortfolio(datasetOf([dam]), 'Acme', YEAR)?.countries).toMatchObject([
      { country: { code: 'BRA' }, totals: { capacityMw: 300 } },
      { country: { code: 'PRY' }, totals: { capacityMw: 200 } },
    ]);
  });
});

describe('a ranking', () => {
  test('has groups, and neither subsidiaries nor joint ventures', () => {
    expect(rankByMw(ACME_DATASET)).toEqual([
      ['Acme SA', 900],
      ['Rival', 600],
    ]);
  });

  test("gives a unit under construction to its own owner, not the plant's", () => {
    expect(rankByMw(ACME_DATASET, { statuses: ['construction'] })).toEqual([['Rival', 700]]);
  });
});

describe('in a file without company links', () => {
  const dataset = datasetOf([
    aPlant({
      name: 'Shared',
      owners: createStakes({ 'Acme SA': 50, Sub: 50 }),
      parents: createStakes({ 'Acme SA': 75, Rival: 25 }),
    }),
    aPlant({ name: 'Wholly owned', owners: createStakes({ 'ACMÉ, S.A.': null }) }),
  ]);

  test('parents are the groups, in any spelling', () => {
    expect(rankByMw(dataset)).toEqual([
      ['Acme SA', 1750],
      ['Rival', 250],
    ]);
  });

  test('an owner below a parent has its own portfolio', () => {
    expect(computePortfolio(dataset, 'Sub', YEAR)?.totals.operating.capacityMw).toBe(500);
  });

  test('every company of a format 1 file has a portfolio', () => {
    const released = openDataset(JSON.stringify(FORMAT_1_FILE));
    const names = unpackText(released.companies);
    expect(names).not.toEqual([]);
    expect(names.map((name) => computePortfolio(released, name, YEAR)?.name)).toEqual(names);
  });
});

test.each([
  ['a cycle', [createCompany('A', { B: 100 }), createCompany('B', { A: 100 })], /closes a cycle/],
  ['over 100% of a company', [createCompany('A', { B: 60, C: 60 })], /hold 120% of "A"/],
])('links with %s are invalid', (_, companies, message) => {
  const dataset = datasetOf([aPlant({ owners: createStakes({ A: 100 }) })], { companies });
  expect(() => validateDataset(dataset)).toThrow(message);
});

describe('for any owners and links', () => {
  const NAMES = ['A', 'B', 'C', 'D', 'E'];
  const anyStakes = fc.array(
    fc.record({
      name: fc.constantFrom(...NAMES),
      sharePct: fc.option(fc.integer({ min: 1, max: 100 }), { freq: 3 }),
    }),
    { maxLength: 3 },
  );
  const anyUnit = fc.record(
    {
      capacityMw: fc.integer({ min: 1, max: 1000 }),
      status: fc.constantFrom('operating', 'operating', ...STATUSES),
      owners: anyStakes,
    },
    { requiredKeys: ['capacityMw', 'status'] },
  );
  const anySite = fc.record({
    fuel: fc.constantFrom('coal', 'wind'),
    owners: anyStakes,
    parents: anyStakes,
    sharedWith: fc.option(fc.constant({ countryCode: 'PRY', capacityMw: 0.5 }), { freq: 2 }),
  });
  const anyOwnedPlants = fc
    .array(fc.tuple(fc.array(anyUnit, { minLength: 1, maxLength: 3 }), anySite), { minLength: 1 })
    .map((plants) =>
      plants.map(([units, site], index) =>
        createPlantWithUnits(units, { ...site, name: `P${index}` }),
      ),
    );
  // Only later names hold a company, so the links have no cycle.
  const anyCompanies = fc.tuple(
    ...NAMES.map((name, index) =>
      fc
        .tuple(fc.subarray(NAMES.slice(index + 1)), fc.integer({ min: 1, max: 100 }))
        .map(([holders, totalPct]) =>
          createCompany(
            name,
            Object.fromEntries(holders.map((holder) => [holder, totalPct / holders.length])),
          ),
        ),
    ),
  );
  const anyLinkedDataset = fc
    .tuple(anyOwnedPlants, anyCompanies)
    .map(([plants, companies]) => datasetOf(plants, { companies }));
  const anyDataset = fc.oneof(
    anyLinkedDataset,
    anyOwnedPlants.map((plants) => datasetOf(plants)),
  );

  test('the groups count no MW and no tonne twice', () => {
    fc.assert(
      fc.property(pairWithFilter(anyDataset), ({ dataset, filter }) => {
        const selection = selectPlants(dataset, filter);
        const totals = computeTotals(selection.dataset, selection.rows);
        const groups = rankGroups(dataset, filter, 'capacityMw');
        expect(sumMw(groups)).toBeLessThan(totals.capacityMw + 0.001);
        expect(sumOf(groups, ({ annualCo2T }) => annualCo2T)).toBeLessThan(totals.annualCo2T + 1);
      }),
    );
  });

  test("a group's figure on a board is the sum of the rows that it opens", () => {
    const anyBoard = fc.constantFrom(...Object.values(COMPANY_BOARDS));
    fc.assert(
      fc.property(anyLinkedDataset, anyBoard, (dataset, board) => {
        for (const area of listAreas(dataset)) {
          const criteria = { subset: SUBSETS[board.subset], fuel: board.fuel, area: area.area };
          for (const group of rankGroups(dataset, createBoardFilter(board, area), board.measure)) {
            const { holdings } = selectHoldings(dataset, group.name, criteria, YEAR);
            expect(sumHoldings(dataset, holdings)[board.measure]).toBeCloseTo(
              group[board.measure],
              1,
            );
          }
        }
      }),
      { numRuns: 40 },
    );
  });

  test('subsidiaries and countries each add up to the headline', () => {
    fc.assert(
      fc.property(anyLinkedDataset, (dataset) => {
        for (const portfolio of NAMES.flatMap(
          (name) => computePortfolio(dataset, name, YEAR) ?? [],
        )) {
          const { totals, subsidiaries, countries } = portfolio;
          expect(sumMw([...subsidiaries, totals.direct])).toBeCloseTo(totals.operating.capacityMw);
          expect(sumMw(countries.map((country) => country.totals))).toBeCloseTo(
            totals.operating.capacityMw,
          );
        }
      }),
      { numRuns: 40 },
    );
  });
});
