import * as fc from 'fast-check';
import { aPlant, createPlantWithUnits, datasetOf, IN } from '../../test/fixtures/plants';
import { STATUSES } from '../model/status';
import { DEFAULT_FILTER } from '../query/filter';
import { computeUndatedMw, describeHistoryGaps } from '../query/undated';
import { projectDataset } from '../timeline/projection';

const anyUnitYear = fc.option(fc.integer({ min: 1995, max: 2045 }));
const anyUnit = fc.record({
  status: fc.constantFrom(...STATUSES),
  capacityMw: fc.integer({ min: 1, max: 999 }),
  startYear: anyUnitYear,
  retiredYear: anyUnitYear,
  announcedYear: anyUnitYear,
});
const anyDatedPlants = fc
  .array(fc.array(anyUnit, { minLength: 1, maxLength: 3 }), { minLength: 10, maxLength: 30 })
  .map((sites) => sites.map((units, index) => createPlantWithUnits(units, { id: `${index}` })));
const anyYear = fc.integer({ min: 2000, max: 2050 });

test('a year’s projection is the same whichever years came before it', () => {
  fc.assert(
    fc.property(
      anyDatedPlants,
      fc.subarray([...STATUSES]),
      fc.array(anyYear, { minLength: 1, maxLength: 6 }),
      anyYear,
      (plants, statuses, earlierYears, lastYear) => {
        const project = (dataset, year) =>
          projectDataset(dataset, { ...DEFAULT_FILTER, statuses, year });
        const dataset = datasetOf(plants);
        earlierYears.forEach((year) => project(dataset, year));

        expect(project(dataset, lastYear).plants).toEqual(
          project(datasetOf(plants), lastYear).plants,
        );
      },
    ),
    { numRuns: 60 },
  );
});

test('the release year has exactly the operating MW of today', () => {
  fc.assert(
    fc.property(anyDatedPlants, (plants) => {
      const dataset = datasetOf(plants);
      const projection = projectDataset(dataset, { ...DEFAULT_FILTER, year: 2026 });
      expect(projection.plants.capacityMw).toEqual(dataset.plants.operatingMw);
    }),
    { numRuns: 30 },
  );
});

test('a plant that the outlook closes has its closing year', () => {
  const dataset = datasetOf([createPlantWithUnits([{ announcedYear: 2035 }])]);
  const projection = projectDataset(dataset, {
    ...DEFAULT_FILTER,
    statuses: ['retired'],
    year: 2040,
  });
  expect(projection.plantAt(0)).toMatchObject({ status: 'retired', retiredYear: 2035 });
});

test('undated MW are the filter’s built units that lack a start or a closing year', () => {
  const dataset = datasetOf([
    createPlantWithUnits([
      { capacityMw: 1, startYear: null },
      { capacityMw: 20, status: 'retired', retiredYear: null },
      { capacityMw: 300, startYear: 1990 },
      { capacityMw: 4000, status: 'construction', startYear: null },
    ]),
    aPlant({ name: 'Elsewhere', ...IN.china, commissionYear: null }),
  ]);
  expect(computeUndatedMw(dataset, { ...DEFAULT_FILTER, countryCodes: ['DEU'] })).toBe(21);
});

test.each([
  [['coal'], 2010, 0, 'Every listed unit is dated'],
  [['coal'], 2010, 500, 'Omits 500 MW undated'],
  [['gas'], 2018, 0, 'Omits oil and gas closed before 2020'],
  [[], 2019, 0, 'Every listed unit is dated'],
])('fuels %j in %d with %d MW undated read "%s"', (fuels, year, undatedMw, expectedText) => {
  expect(describeHistoryGaps(fuels, year, undatedMw)).toBe(expectedText);
});
