import * as fc from 'fast-check';
import { createPlantFromUnits, createFleet } from '../../../test/fixtures/fleets';
import { aPlant, datasetOf, IN } from '../../../test/fixtures/plants';
import type { Plant } from '../../model/plant';
import { getCoalPhaseOut } from '../../rankings/coal';
import { describeAnnouncement, groupRetirements } from '../../rankings/retirementRows';
import {
  DEFAULT_RETIREMENT_QUERY,
  findRetirements,
  type RetirementQuery,
} from '../../rankings/retiringSoon';
import { listAnnouncedClosures, estimateRetirement } from '../../timeline/retirement';
import { sumOf } from '../../util/sum';

const YEAR = 2027;

/** The start year of a coal unit with this many years left. */
const getStartYear = (years: number) => YEAR + years - 40;

function queryRetirements(plants: Plant[], overrides: Partial<RetirementQuery> = {}) {
  const query = { ...DEFAULT_RETIREMENT_QUERY, ...overrides };
  const retirements = findRetirements(datasetOf(plants), YEAR, query);
  return { ...retirements, ...groupRetirements(retirements, query.basis) };
}

describe('the estimate', () => {
  test.each([
    [-6, 5, 'neither'],
    [-5, 5, 'past'],
    [-1, 5, 'past'],
    [0, 5, 'upcoming'],
    [5, 5, 'upcoming'],
    [6, 5, 'neither'],
    [-5, 1, 'past'],
    [1, 1, 'upcoming'],
    [2, 1, 'neither'],
    [-6, 10, 'neither'],
    [10, 10, 'upcoming'],
    [11, 10, 'neither'],
  ])('puts %i years remaining, at a horizon of %i, in %s', (years, horizonYears, group) => {
    const { upcoming, past } = queryRetirements([aPlant({ commissionYear: getStartYear(years) })], {
      horizonYears,
    });
    const listed = [{ year: YEAR + years, retiringMw: 1000 }];
    expect(upcoming).toMatchObject(group === 'upcoming' ? listed : []);
    expect(past).toMatchObject(group === 'past' ? listed : []);
  });

  test('leaves out plants that are undated or not operating', () => {
    const plants = createFleet('AAA', [
      { commissionYear: null },
      { status: 'retired' },
      { status: 'mothballed' },
    ]);
    expect(queryRetirements(plants)).toMatchObject({ plantCount: 0, retiringMw: 0 });
    expect(plants.map((plant) => estimateRetirement(plant, YEAR))).toEqual([
      null,
      null,
      { year: 2030, yearsRemaining: 3 },
    ]);
  });

  test('counts only the units that reach their typical life', () => {
    const plant = createPlantFromUnits([
      { startYear: getStartYear(1) },
      { startYear: getStartYear(5), capacityMw: 20 },
      { startYear: getStartYear(6) },
      {},
    ]);
    expect(queryRetirements([plant])).toMatchObject({
      retiringMw: 120,
      upcoming: [{ year: 2028, lastYear: 2032, retiringMw: 120 }],
    });
  });

  test('lists a due unit at a plant that is too old for the list in a last group', () => {
    const plant = createPlantFromUnits([
      { startYear: getStartYear(-6) },
      { startYear: getStartYear(0), capacityMw: 20 },
    ]);
    expect(queryRetirements([plant])).toMatchObject({
      plantCount: 1,
      retiringMw: 20,
      upcoming: [],
      longPast: [{ year: 2027, retiringMw: 20 }],
    });
  });

  test('sorts by year and then MW, with plants announced to close later last in their year', () => {
    const plants = [
      { startYear: getStartYear(1), capacityMw: 900 },
      { startYear: getStartYear(0), capacityMw: 800, announcedYear: 2040 },
      { startYear: getStartYear(0), capacityMw: 100 },
      { startYear: getStartYear(0), capacityMw: 200 },
    ].map((unit) => createPlantFromUnits([unit]));
    const { upcoming } = queryRetirements(createFleet('AAA', plants));
    expect(upcoming.map(({ retiringMw }) => retiringMw)).toEqual([200, 100, 800, 900]);
  });

  test('takes each chosen country’s side of a binational dam, and lists the dam once', () => {
    const sharedWith = { countryCode: 'PRY', capacityMw: 250 };
    const plants = [aPlant({ ...IN.brazil, fuel: 'hydro', commissionYear: 1950, sharedWith })];
    expect(queryRetirements(plants, { countryCodes: ['PRY'] }).upcoming).toMatchObject([
      { retiringMw: 250 },
    ]);
    expect(queryRetirements(plants).upcoming).toMatchObject([{ retiringMw: 1000 }]);
    expect(queryRetirements(plants, { countryCodes: ['PRY'], fuels: ['coal'] }).upcoming).toEqual(
      [],
    );
  });
});

describe('announced closures', () => {
  const plant = createPlantFromUnits([
    { announcedYear: 2032 },
    { announcedYear: 2032 },
    { announcedYear: 2033 },
    { announcedYear: 2027 },
    { announcedYear: 2015 },
    { announcedYear: 2020, retiredYear: 2020, status: 'retired' },
    {},
  ]);

  test('are listed by year up to the horizon, with missed dates apart from the total', () => {
    expect(queryRetirements([plant], { basis: 'announced' })).toMatchObject({
      plantCount: 1,
      retiringMw: 300,
      upcoming: [
        { year: 2027, retiringMw: 100 },
        { year: 2032, retiringMw: 200 },
      ],
      past: [{ year: 2015, retiringMw: 100 }],
    });
  });

  test('have passed only once their year is over', () => {
    const closures = listAnnouncedClosures(plant, YEAR);
    expect(
      closures.map(({ year, capacityMw, hasPassed }) => [year, capacityMw, hasPassed]),
    ).toEqual([
      [2015, 100, true],
      [2027, 100, false],
      [2032, 200, false],
      [2033, 100, false],
    ]);
  });

  test('stand apart from missed dates and real closures in the coal panel', () => {
    expect(getCoalPhaseOut(datasetOf([plant]), YEAR).world).toMatchObject({
      operatingMw: 600,
      announcedMw: 300,
      announcedPassedMw: 100,
      retiredMwByYear: new Map([[2020, 100]]),
    });
  });
});

test.each([
  [[2038, 2042], 'Announced 2038 to 2042'],
  [[2030, null], '100 MW announced 2030'],
  [[2025], 'Announced 2025, date passed'],
  [[null], null],
])('units announced for %j read "%s"', (years, expectedText) => {
  const plant = createPlantFromUnits(years.map((announcedYear) => ({ announcedYear })));
  expect(describeAnnouncement(plant, YEAR)).toBe(expectedText);
});

test('a country has left coal when its last unit closed, and not while one is mothballed', () => {
  const createRetiredPlant = (retiredYear: number): Partial<Plant> => ({
    status: 'retired',
    retiredYear,
  });
  const dataset = datasetOf([
    ...createFleet('OUT', [createRetiredPlant(2024), createRetiredPlant(2012), { fuel: 'gas' }]),
    ...createFleet('IDL', [createRetiredPlant(2020), { status: 'mothballed' }]),
    ...createFleet('RUN', [createRetiredPlant(2025), {}]),
    ...createFleet('NON', [{ fuel: 'wind' }]),
  ]);
  const { countries, closureYears } = getCoalPhaseOut(dataset, YEAR);
  expect(countries.map(({ country, exitYear }) => [country.code, exitYear])).toEqual([
    ['RUN', null],
    ['IDL', null],
    ['OUT', 2024],
  ]);
  expect([closureYears[0], closureYears.at(-1)]).toEqual([2000, 2025]);
});

test('the coal panel and Retiring Soon both give the sum of the units that are 35 to 45 years old', () => {
  const anyUnit = fc.record({
    capacityMw: fc.integer({ min: 1, max: 1000 }),
    startYear: fc.option(fc.integer({ min: 1978, max: 1996 })),
    status: fc.constantFrom('operating', 'operating', 'mothballed', 'retired'),
  });
  fc.assert(
    fc.property(fc.array(fc.array(anyUnit, { minLength: 1, maxLength: 4 })), (sites) => {
      const plants = createFleet(
        'AAA',
        sites.map((units) => createPlantFromUnits(units)),
      );
      const due = sites
        .flat()
        .filter(
          ({ status, startYear }) =>
            status === 'operating' && startYear! >= 1982 && startYear! <= 1992,
        );
      const dueMw = sumOf(due, (unit) => unit.capacityMw);
      expect(queryRetirements(plants).retiringMw).toBe(dueMw);
      expect(getCoalPhaseOut(datasetOf(plants), YEAR).world.retiringMw).toBe(dueMw);
    }),
  );
});
