import * as fc from 'fast-check';
import { createPlantWithUnits } from '../../test/fixtures/plants';
import { lifetimeCo2T } from '../emissions/emissions';
import { computeLifetimeByUnit } from '../emissions/lifetimeByUnit';

// Each unit has 500 MW, and so emits 2,190,000 t a year.
const computeIn2030 = (units) => computeLifetimeByUnit(createPlantWithUnits(units), 2030);

test('each unit counts from its own start', () => {
  expect(computeIn2030([{ startYear: 1990 }, { startYear: 2020 }])?.co2T).toBe(109_500_000);
});

test('a retired unit counts until it closed', () => {
  const units = [{ startYear: 2020 }, { status: 'retired', startYear: 1960, retiredYear: 2000 }];

  expect(computeIn2030(units)).toEqual({
    co2T: 109_500_000,
    retiredUnitCount: 1,
    undatedUnitCount: 0,
  });
});

test('a retired unit with no closing year is omitted and counted', () => {
  const units = [{ startYear: 1990 }, { startYear: 2020 }, { status: 'retired', startYear: 1960 }];

  expect(computeIn2030(units)).toEqual({
    co2T: 109_500_000,
    retiredUnitCount: 0,
    undatedUnitCount: 1,
  });
});

test('there is no separate sum where the commissioned units are of one age', () => {
  const units = [
    { startYear: 1990 },
    { startYear: 1990 },
    { status: 'construction', startYear: 2025 },
  ];

  expect(computeIn2030(units)).toBeNull();
});

test('without retired units the sum is at most the whole-plant figure', () => {
  const arbitraryUnit = fc.record({
    capacityMw: fc.integer({ min: 1, max: 1500 }),
    startYear: fc.integer({ min: 1900, max: 2050 }),
  });
  fc.assert(
    fc.property(fc.array(arbitraryUnit, { minLength: 1 }), (units) => {
      const wholePlantT = lifetimeCo2T(createPlantWithUnits(units), 2030)!;
      expect(computeIn2030(units)?.co2T ?? 0).toBeLessThanOrEqual(wholePlantT);
    }),
  );
});
