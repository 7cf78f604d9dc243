import * as fc from 'fast-check';
import { anyPlants, pairWithFilter } from '../../test/fixtures/anyPlants';
import { aPlant, datasetOf } from '../../test/fixtures/plants';
import { advanceNameIndex } from '../query/nameOrder';
import { selectRows } from '../query/selection';
import { sortRows, type SortKey } from '../query/sort';
import { fold } from '../util/fold';

describe('sorting plants', () => {
  const dataset = datasetOf([
    aPlant({ name: 'Zolling', capacityMw: 470, commissionYear: 1986 }),
    aPlant({ name: 'Łagisza', capacityMw: 460, commissionYear: null }),
    aPlant({ name: 'alpha', capacityMw: 600, commissionYear: 1986, fuel: 'wind' }),
    aPlant({
      name: '(Moorburg)',
      capacityMw: 1600,
      commissionYear: 2015,
      status: 'retired',
      retiredYear: 2021,
    }),
  ]);

  it.each<[SortKey, boolean, string]>([
    ['capacity', true, '(Moorburg) alpha Zolling Łagisza'],
    ['capacity', false, 'Łagisza Zolling alpha (Moorburg)'],
    ['co2', true, 'Zolling Łagisza alpha (Moorburg)'],
    ['co2', false, 'alpha Łagisza Zolling (Moorburg)'],
    ['age', true, 'alpha Zolling (Moorburg) Łagisza'],
    ['age', false, '(Moorburg) alpha Zolling Łagisza'],
    ['name', false, 'alpha Łagisza (Moorburg) Zolling'],
    ['name', true, 'Zolling (Moorburg) Łagisza alpha'],
  ])('by %s, descending %s, gives %s', (key, descending, names) => {
    const rows = sortRows(dataset, [0, 1, 2, 3], { key, descending });
    expect(rows.map((row) => dataset.plantAt(row).name).join(' ')).toBe(names);
  });

  it('by age uses the age at closure, and puts unbuilt plants last', () => {
    const mixed = datasetOf([
      aPlant({ name: 'Unbuilt', commissionYear: 2030, status: 'construction' }),
      aPlant({ name: 'Closed at 47', commissionYear: 1956, status: 'retired', retiredYear: 2003 }),
      aPlant({ name: 'Running for 57', commissionYear: 1970 }),
    ]);
    const rows = sortRows(mixed, [0, 1, 2], { key: 'age', descending: false }, 2027);
    expect(rows.map((row) => mixed.plantAt(row).name)).toEqual([
      'Closed at 47',
      'Running for 57',
      'Unbuilt',
    ]);
  });

  it('agrees with a plain sort of any selection', () => {
    fc.assert(
      fc.property(pairWithFilter(anyPlants.map(datasetOf)), ({ dataset: any, filter }) => {
        const rows = selectRows(any, filter);
        const { capacityMw } = any.plants;
        const nameOf = (row: number) => fold(any.plantAt(row).name);
        expect(sortRows(any, rows, { key: 'capacity', descending: true })).toEqual(
          [...rows].sort((a, b) => capacityMw[b] - capacityMw[a]),
        );
        expect(sortRows(any, rows, { key: 'name', descending: false }).map(nameOf)).toEqual(
          rows.map(nameOf).sort(),
        );
      }),
      { numRuns: 40 },
    );
  });
});

test('a selection of thousands is sorted by name through the partly built index', () => {
  const names = fc.sample(fc.stringMatching(/^[a-cé][a-c ]{0,4}[A-C]$/), 3000);
  const dataset = datasetOf(names.map((name) => aPlant({ name })));
  const rows = names.map((_, row) => row).filter((row) => row % 10 !== 0);
  const getFoldedName = (row: number) => fold(dataset.plantAt(row).name);
  advanceNameIndex(dataset);

  const sortedRows = sortRows(dataset, rows, { key: 'name', descending: false });

  expect(sortedRows.map(getFoldedName)).toEqual(rows.map(getFoldedName).sort());
});
