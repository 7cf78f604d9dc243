import * as fc from 'fast-check';
import { arbitraryDatedFilter, arbitraryDatedDataset } from '../../../test/fixtures/datedPlants';
import type { Dataset } from '../../dataset/dataset';
import { splitCapacity } from '../../outlook/beingBuilt';
import { CHANGE_KINDS, getChanges, listChangedPlants } from '../../outlook/changes';
import { LIFE_CHANGES_YEARS, selectFleet } from '../../outlook/fleet';
import {
  COMMITTED_STATUSES,
  getCommittedCo2T,
  getOutlook,
  listCommittedPlants,
} from '../../outlook/outlook';
import { getUndatedPlants } from '../../outlook/undatedPlants';
import { OUTLOOK_YEARS, sumFuels } from '../../outlook/years';
import { DEFAULT_FILTER, type Filter } from '../../query/filter';
import { sumAmounts } from '../../query/plantAmounts';
import { selectPlants } from '../../query/selection';
import { computeTotals } from '../../query/totals';
import { computeUndatedMw } from '../../query/undated';
import { OPEN_RANGE } from '../../util/range';
import { sumOf } from '../../util/sum';

const YEARS_FROM_RELEASE = OUTLOOK_YEARS.filter((year) => year >= 2026);

const arbitraryFleet = fc
  .tuple(
    arbitraryDatedDataset,
    arbitraryDatedFilter,
    fc.record({
      lifeChangeYears: fc.constantFrom(...LIFE_CHANGES_YEARS),
      includesPlanned: fc.boolean(),
    }),
  )
  .map((args) => selectFleet(...args));

function computeMapTotals(dataset: Dataset, filter: Filter) {
  const selection = selectPlants(dataset, filter);
  return computeTotals(selection.dataset, selection.rows);
}

function expectCloseValues(actual: number[], expected: number[], digits = 3) {
  expect(actual).toEqual(expected.map((value) => expect.closeTo(value, digits)));
}

describe('the outlook agrees with the year slider', () => {
  test('on capacity in every year', () => {
    fc.assert(
      fc.property(arbitraryDatedDataset, arbitraryDatedFilter, (dataset, filter) => {
        const { capacityMw } = getOutlook(selectFleet(dataset, filter));
        expectCloseValues(
          OUTLOOK_YEARS.map((year) => sumFuels(capacityMw, year)),
          OUTLOOK_YEARS.map((year) => computeMapTotals(dataset, { ...filter, year }).capacityMw),
        );
      }),
    );
  });

  test('on annual CO₂ from the release year on', () => {
    fc.assert(
      fc.property(arbitraryDatedDataset, arbitraryDatedFilter, (dataset, filter) => {
        const { annualCo2T } = getOutlook(selectFleet(dataset, filter));
        expectCloseValues(
          YEARS_FROM_RELEASE.map((year) => sumFuels(annualCo2T, year)),
          YEARS_FROM_RELEASE.map(
            (year) => computeMapTotals(dataset, { ...filter, year }).annualCo2T,
          ),
          0,
        );
      }),
    );
  });

  test('on capacity with planned units', () => {
    const filter: Filter = { ...DEFAULT_FILTER, statuses: ['operating', 'planned'] };
    fc.assert(
      fc.property(arbitraryDatedDataset, fc.constantFrom(...OUTLOOK_YEARS), (dataset, year) => {
        const fleet = selectFleet(dataset, filter, { lifeChangeYears: 0, includesPlanned: true });
        expect(sumFuels(getOutlook(fleet).capacityMw, year)).toBeCloseTo(
          computeMapTotals(dataset, { ...filter, year }).operatingMw,
        );
      }),
    );
  });

  test('on the undated MW', () => {
    fc.assert(
      fc.property(arbitraryDatedDataset, arbitraryDatedFilter, (dataset, anyFilter) => {
        const filter = { ...anyFilter, capacityMw: OPEN_RANGE };
        const { built } = getUndatedPlants(selectFleet(dataset, filter));
        expect(sumAmounts(built)).toBeCloseTo(computeUndatedMw(dataset, filter));
      }),
    );
  });
});

test('each year’s additions and closures equal the sum of their plants', () => {
  fc.assert(
    fc.property(arbitraryFleet, fc.constantFrom(...CHANGE_KINDS), (fleet, kind) => {
      const { datedMw, estimatedMw } = getChanges(fleet)[kind];
      expectCloseValues(
        OUTLOOK_YEARS.map((year) => sumFuels(datedMw, year) + sumFuels(estimatedMw, year)),
        OUTLOOK_YEARS.map((year) => sumAmounts(listChangedPlants(fleet, year)[kind])),
      );
    }),
  );
});

test('after the release, capacity changes by additions less closures', () => {
  fc.assert(
    fc.property(arbitraryDatedDataset, fc.integer({ min: 2027, max: 2050 }), (dataset, year) => {
      const fleet = selectFleet(dataset, DEFAULT_FILTER);
      const { capacityMw } = getOutlook(fleet);
      const { added, closed } = listChangedPlants(fleet, year);
      expect(sumFuels(capacityMw, year) - sumFuels(capacityMw, year - 1)).toBeCloseTo(
        sumAmounts(added) - sumAmounts(closed),
      );
    }),
  );
});

test('the committed CO₂ of each status equals the sum of its plants', () => {
  fc.assert(
    fc.property(arbitraryFleet, fc.constantFrom(...COMMITTED_STATUSES), (fleet, status) => {
      expect(getCommittedCo2T(fleet, status)).toBeCloseTo(
        sumAmounts(listCommittedPlants(fleet, status)),
      );
    }),
  );
});

describe('capacity under construction', () => {
  const arbitraryFilter = fc.subarray(['DEU', 'POL', 'CZE']).map((countryCodes): Filter => ({
    ...DEFAULT_FILTER,
    countryCodes,
    statuses: ['construction'],
  }));

  test.each(['fuel', 'country'] as const)('by %s adds up to the total', (kind) => {
    fc.assert(
      fc.property(arbitraryDatedDataset, arbitraryFilter, (dataset, filter) => {
        const parts = splitCapacity(dataset, filter, kind);
        expect(sumOf(parts, (part) => part.capacityMw)).toBeCloseTo(
          computeMapTotals(dataset, filter).capacityMw,
        );
      }),
    );
  });

  test('of each country equals the table that its row opens', () => {
    fc.assert(
      fc.property(arbitraryDatedDataset, arbitraryFilter, (dataset, filter) => {
        const parts = splitCapacity(dataset, filter, 'country').filter(
          (part) => part.kind === 'country',
        );
        expectCloseValues(
          parts.map((part) => part.capacityMw),
          parts.map(
            ({ countryCode }) =>
              computeMapTotals(dataset, { ...filter, countryCodes: [countryCode] }).capacityMw,
          ),
        );
      }),
    );
  });
});
