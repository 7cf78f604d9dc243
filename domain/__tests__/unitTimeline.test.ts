import { aPlant, createUnit } from '../../test/fixtures/plants';
import type { Unit } from '../model/plant';
import { findSiteOpeningYear, listMilestones } from '../timeline/milestones';
import { computeUnitTimeline } from '../timeline/unitTimeline';

const YEAR = 2027;

test.each<[Partial<Unit>, string, number[] | null, number[] | null]>([
  [{}, 'Since 1990', [1990, 2027], null],
  [{ announcedYear: 2030 }, 'Since 1990, closes 2030', [1990, 2027], [2027, 2030]],
  [{ announcedYear: 2025 }, 'Since 1990, was to close 2025', [1990, 2027], null],
  [{ startYear: null }, 'Start unknown', null, null],
  [{ status: 'retired', retiredYear: 2019 }, 'From 1990, retired 2019', [1990, 2019], null],
  [{ status: 'retired' }, 'From 1990, retired', null, null],
  [{ status: 'planned', startYear: 2031 }, 'Planned, expected 2031', null, [2031, 2035]],
])('a unit with %j reads "%s"', (overrides, datesText, pastSpan, futureSpan) => {
  const { rows } = computeUnitTimeline(aPlant({ units: [createUnit(overrides)] }), YEAR);

  expect(rows).toMatchObject([{ datesText, pastSpan, futureSpan }]);
});

test('an operating plant lists what is being built and planned', () => {
  const units = [
    createUnit(),
    createUnit({ status: 'construction', startYear: 2028 }),
    createUnit({ status: 'construction', startYear: 2029 }),
    createUnit({ status: 'planned', startYear: null }),
  ];

  expect(listMilestones(aPlant({ units }), YEAR).slice(0, 2)).toEqual([
    { label: 'Under construction', value: '1,000 MW', detail: 'Expected 2028 to 2029' },
    { label: 'Planned', value: '500 MW', detail: 'No start date yet' },
  ]);
});

test('announced dates that have passed are apart from those to come', () => {
  const units = [2025, 2030].map((announcedYear) => createUnit({ announcedYear }));

  expect(listMilestones(aPlant({ units }), YEAR)).toMatchObject([
    { label: 'Announced closure', value: '2030', detail: '500 MW' },
    { label: 'Announced date passed', value: '2025' },
    { label: 'Retirement estimate', value: '2030, in 3 years' },
  ]);
});

test.each([
  [1974, 1974],
  [2015, null],
])(
  'beside a plant of %d, the site of a 1990 plant has the opening year %s',
  (commissionYear, expected) => {
    expect(findSiteOpeningYear(aPlant(), [aPlant({ commissionYear })])).toBe(expected);
  },
);
