import { aCountry, createPlantWithUnits, datasetOf, IN } from '../../../test/fixtures/plants';
import type { Unit } from '../../model/plant';
import { listChangedPlants } from '../../outlook/changes';
import { findCoalExit } from '../../outlook/coalExit';
import { applyShares, DEFAULT_ASSUMPTIONS, selectFleet, type Fleet } from '../../outlook/fleet';
import { getOutlook, getTotalCommittedCo2T } from '../../outlook/outlook';
import { sumFuels } from '../../outlook/years';
import { DEFAULT_FILTER } from '../../query/filter';

// The fixtures' release year is 2026, and their default unit is 500 MW of coal from 1990.
const UNIT_ANNUAL_CO2_T = 2_190_000;

function createFleet(units: Partial<Unit>[], assumptions = {}, coalPhaseOutYear = 2038) {
  const countries = [aCountry({ code: 'DEU', coalPhaseOutYear })];
  const dataset = datasetOf([createPlantWithUnits(units)], { countries });
  return selectFleet(dataset, DEFAULT_FILTER, { ...DEFAULT_ASSUMPTIONS, ...assumptions });
}

const getCapacityMw = (fleet: Fleet, year: number) => sumFuels(getOutlook(fleet).capacityMw, year);

describe('committed CO₂', () => {
  test.each<[string, Partial<Unit>, number]>([
    ['a unit until its typical life', { startYear: 2000 }, 14],
    ['a unit until its announced year', { startYear: 2000, announcedYear: 2028 }, 2],
    ['a unit past its typical life', { startYear: 1970 }, 5],
    ['a unit past its announced year', { startYear: 2000, announcedYear: 2024 }, 5],
    ['a unit under construction, past 2050 too', { status: 'construction', startYear: null }, 40],
    ['a planned unit', { status: 'planned', startYear: 2030 }, 0],
    ['a mothballed unit', { status: 'mothballed' }, 0],
  ])('of %s', (_, unit, expectedYears) => {
    expect(getTotalCommittedCo2T(createFleet([unit]))).toBe(expectedYears * UNIT_ANNUAL_CO2_T);
  });

  test('includes planned units on request', () => {
    const fleet = createFleet([{ status: 'planned', startYear: 2030 }], { includesPlanned: true });

    expect(getTotalCommittedCo2T(fleet)).toBe(87_600_000);
  });
});

test('a longer assumed life delays estimated closures but not announced ones', () => {
  const fleet = createFleet([{ capacityMw: 300 }, { announcedYear: 2030 }], {
    lifeChangeYears: 10,
  });

  expect([2029, 2030, 2039, 2040].map((year) => getCapacityMw(fleet, year))).toEqual([
    800, 300, 300, 0,
  ]);
});

test('equity shares scale each unit separately', () => {
  const fleet = applyShares(createFleet([{}, {}, {}]), [
    { row: 0, unitIndex: 0, fraction: 1 },
    { row: 0, unitIndex: 2, fraction: 0.25 },
  ]);

  expect(getCapacityMw(fleet, 2026)).toBe(625);
});

describe('the changes of a year', () => {
  test('omit undated and mothballed units from the release year', () => {
    const fleet = createFleet([{ startYear: null }, { status: 'mothballed' }]);

    expect(listChangedPlants(fleet, 2026)).toEqual({ added: [], closed: [] });
  });

  test('include the closure of a unit with no start year', () => {
    const fleet = createFleet([{ status: 'retired', startYear: null, retiredYear: 2020 }]);

    expect(listChangedPlants(fleet, 2020).closed).toMatchObject([{ amount: 500 }]);
  });

  test('tell estimated MW from announced MW', () => {
    const fleet = createFleet([{ capacityMw: 300 }, { startYear: 2010, announcedYear: 2030 }]);

    expect(listChangedPlants(fleet, 2030).closed).toEqual([
      { row: 0, amount: 800, estimatedAmount: 300 },
    ]);
  });
});

describe('the coal exit', () => {
  test('counts the units that run past the end of the target year', () => {
    const fleet = createFleet([{ announcedYear: 2038 }, { capacityMw: 300, announcedYear: 2039 }]);

    expect(findCoalExit(fleet)).toMatchObject({ year: 2038, runningPlants: [{ amount: 300 }] });
  });

  test('counts only today’s units if the target year has passed', () => {
    const fleet = createFleet(
      [{ capacityMw: 300 }, { status: 'retired', retiredYear: 2025 }],
      {},
      2022,
    );

    expect(findCoalExit(fleet)?.runningPlants).toMatchObject([{ amount: 300 }]);
  });

  test('is null for coal in several countries', () => {
    const plants = [IN.germany, IN.poland].map((location) =>
      createPlantWithUnits([{}], { ...location, name: location.countryName }),
    );
    const countries = ['DEU', 'POL'].map((code) => aCountry({ code, coalPhaseOutYear: 2038 }));

    expect(findCoalExit(selectFleet(datasetOf(plants, { countries }), DEFAULT_FILTER))).toBeNull();
  });
});
