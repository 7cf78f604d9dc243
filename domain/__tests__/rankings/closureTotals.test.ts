import * as fc from 'fast-check';
import { arbitraryDatedDataset } from '../../../test/fixtures/datedPlants';
import { sumAmounts } from '../../query/plantAmounts';
import {
  getCoalPhaseOut,
  listCoalPlants,
  listRetiredCoalPlants,
  type CoalMeasure,
} from '../../rankings/coal';
import { groupRetirements, sumRetiringMw } from '../../rankings/retirementRows';
import {
  findRetirements,
  HORIZONS_YEARS,
  listDuePlants,
  sumDueMwByFuel,
  type RetirementQuery,
} from '../../rankings/retiringSoon';
import { sumOf } from '../../util/sum';

const YEAR = 2027;

const arbitraryQuery = fc.record<RetirementQuery>({
  basis: fc.constantFrom('estimated', 'announced'),
  horizonYears: fc.constantFrom(...HORIZONS_YEARS),
  fuels: fc.subarray(['coal', 'gas']),
  countryCodes: fc.subarray(['DEU', 'POL', 'CZE']),
});

describe('in Retiring Soon', () => {
  test.each([
    ['estimated', ['upcoming', 'past', 'longPast']],
    ['announced', ['upcoming']],
  ] as const)('the %s total equals the rows of %j', (basis, countedGroups) => {
    fc.assert(
      fc.property(arbitraryDatedDataset, arbitraryQuery, (dataset, query) => {
        const retirements = findRetirements(dataset, YEAR, { ...query, basis });
        const groups = groupRetirements(retirements, basis);
        const rows = countedGroups.flatMap((group) => groups[group]);
        expect(retirements).toMatchObject({
          retiringMw: expect.closeTo(sumRetiringMw(rows)),
          plantCount: new Set(rows.map(({ row }) => row)).size,
        });
      }),
    );
  });

  test('the bars add up to the total', () => {
    fc.assert(
      fc.property(arbitraryDatedDataset, arbitraryQuery, (dataset, query) => {
        const retirements = findRetirements(dataset, YEAR, query);
        const barsMw = sumOf(sumDueMwByFuel(dataset, retirements).flat(), (mw) => mw);
        expect(barsMw).toBeCloseTo(retirements.retiringMw);
      }),
    );
  });

  test('each bar equals the plants that it opens', () => {
    fc.assert(
      fc.property(arbitraryDatedDataset, arbitraryQuery, (dataset, query) => {
        const retirements = findRetirements(dataset, YEAR, query);
        const mwByFuel = sumDueMwByFuel(dataset, retirements);
        for (let year = retirements.firstYear; year <= retirements.lastYear; year++) {
          expect(sumOf(mwByFuel, (values) => values[year - retirements.firstYear])).toBeCloseTo(
            sumAmounts(listDuePlants(retirements, year, year)),
          );
        }
      }),
    );
  });
});

describe('in the coal phase-out', () => {
  test('each figure of each country equals the plants that it opens', () => {
    fc.assert(
      fc.property(arbitraryDatedDataset, (dataset) => {
        for (const { country, fleet } of getCoalPhaseOut(dataset, YEAR).countries) {
          const { retiredMwByYear, ...totals } = fleet;
          for (const [measure, mw] of Object.entries(totals)) {
            const plants = listCoalPlants(dataset, YEAR, measure as CoalMeasure, country.code);
            expect(mw).toBeCloseTo(sumAmounts(plants));
          }
          for (const [year, mw] of retiredMwByYear) {
            expect(mw).toBeCloseTo(sumAmounts(listRetiredCoalPlants(dataset, year, country.code)));
          }
        }
      }),
    );
  });

  test.each([
    ['retiringMw', 'estimated'],
    ['announcedMw', 'announced'],
  ] as const)('%s equals the %s total of Retiring Soon', (measure, basis) => {
    fc.assert(
      fc.property(arbitraryDatedDataset, (dataset) => {
        for (const { country, fleet } of getCoalPhaseOut(dataset, YEAR).countries) {
          const { retiringMw } = findRetirements(dataset, YEAR, {
            basis,
            horizonYears: 5,
            fuels: ['coal'],
            countryCodes: [country.code],
          });
          expect(fleet[measure]).toBeCloseTo(retiringMw);
        }
      }),
    );
  });
});
