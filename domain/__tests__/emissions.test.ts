import { aPlant } from '../../test/fixtures/plants';
import { annualCo2T, currentAnnualCo2T, equivalentsOf, lifetimeCo2T } from '../emissions/emissions';

const ANNUAL_T = 4_380_000;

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
