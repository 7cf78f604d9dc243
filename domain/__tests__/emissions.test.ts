import * as fc from 'fast-check';
import { aPlant } from '../../test/fixtures/plants';
import { impliedUnit } from '../dataset/implied';
import {
  annualCo2T,
  currentAnnualCo2T,
  equivalentsOf,
  lifetimeCo2ByUnitT,
  lifetimeCo2T,
} from '../emissions/emissions';

const ANNUAL_T = 4_380_000;
const unit = (capacityMw: number, commissionYear: number) =>
  impliedUnit({ capacityMw, commissionYear, status: 'operating' });

test('1,000 MW at half load and 1 t/MWh emits 4,380,000 t a year', () => {
  expect(annualCo2T(1000, { capacityFactor: 0.5, emissionFactor: 1 })).toBe(ANNUAL_T);
  expect(equivalentsOf(ANNUAL_T)).toEqual({ cars: 952_174, homes: 584_000, trees: 199_090_909 });
});

test.each(['mothballed', 'retired'] as const)('a %s plant has no current CO₂', (status) => {
  expect(currentAnnualCo2T(aPlant({ status }))).toBeNull();
});

test.each([
  ['runs to this year', { commissionYear: 1990 }, 37 * ANNUAL_T],
  [
    'stops at retirement',
    { commissionYear: 1990, status: 'retired', retiredYear: 2000 },
    10 * ANNUAL_T,
  ],
  ['is zero for a start in the future', { commissionYear: 2030 }, 0],
  ['is unknown without a commission year', { commissionYear: null }, null],
  ['is unknown for a plant that closed in an unknown year', { status: 'retired' }, null],
] as const)('lifetime CO₂ %s', (_rule, facts, expectedT) => {
  expect(lifetimeCo2T(aPlant(facts), 2027)).toBe(expectedT);
});

test('the unit-by-unit sum counts each unit from its own start, and is left out where they are of one age', () => {
  expect(lifetimeCo2ByUnitT(aPlant({ units: [unit(500, 1990), unit(500, 2020)] }), 2030)).toBe(
    25 * ANNUAL_T,
  );
  expect(
    lifetimeCo2ByUnitT(aPlant({ units: [unit(500, 1990), unit(500, 1990)] }), 2030),
  ).toBeNull();
});

test('the unit-by-unit sum lies between zero and the whole-plant figure', () => {
  const anyYear = fc.integer({ min: 1900, max: 2050 });
  const anyUnits = fc.array(fc.tuple(fc.integer({ min: 1, max: 1500 }), anyYear), { minLength: 1 });
  fc.assert(
    fc.property(anyUnits, anyYear, (sizes, year) => {
      const plant = aPlant({
        units: sizes.map(([mw, start]) => unit(mw, start)),
        capacityMw: sizes.reduce((sum, [mw]) => sum + mw, 0),
        commissionYear: Math.min(...sizes.map(([, start]) => start)),
      });
      const byUnitT = lifetimeCo2ByUnitT(plant, year) ?? 0;
      expect(byUnitT).toBeGreaterThanOrEqual(0);
      expect(byUnitT).toBeLessThanOrEqual(lifetimeCo2T(plant, year)!);
    }),
  );
});
