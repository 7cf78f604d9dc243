import * as fc from 'fast-check';
import { aPlant, datasetOf, IN } from '../../../test/fixtures/plants';
import { createReportedFactors } from '../../../test/fixtures/savedItems';
import { abbreviateNames, formatDistinctNames } from '../../saved/columnHeadings';
import { comparePlants } from '../../saved/compare';
import { describeListCo2 } from '../../saved/listBasis';

const getCells = (overrides) =>
  comparePlants([aPlant(overrides)], 2027).map(({ cells }) => cells[0]);

test.each([
  [{ status: 'construction', commissionYear: 2025 }, ['Not built', 'Not built', 'Not built']],
  [{ status: 'planned', commissionYear: 2031 }, ['Not built', 'Not built', 'Not built']],
  [{ status: 'retired', retiredYear: 2000 }, ['10 years', 'Not running', '43.8 Mt']],
  [{ commissionYear: null }, ['Unknown', '4.38 Mt', 'Unknown']],
])('the age, annual and lifetime cells of %j read %j', (overrides, expectedTexts) => {
  expect(getCells(overrides).map(({ text }) => text)).toEqual(['1,000 MW', ...expectedTexts]);
});

test.each([
  [{ factors: createReportedFactors() }, 'Reported 2025'],
  [{ factors: createReportedFactors({ co2Basis: 'modelled', co2Year: 2024 }) }, 'Modelled 2024'],
  [{}, 'Estimated'],
  [{ status: 'planned' }, null],
])('the annual cell names its basis (case %#)', (overrides, expectedLabel) => {
  expect(getCells(overrides)[2].basisLabel).toBe(expectedLabel);
});

describe('the CO₂ total of a list', () => {
  const dataset = datasetOf([
    aPlant({ name: 'Reported', capacityMw: 3000, factors: createReportedFactors() }),
    aPlant({ name: 'Estimated', capacityMw: 1000 }),
    aPlant({ name: 'Wind', fuel: 'wind' }),
  ]);

  test.each([
    [['reported', 'wind'], 'Reported'],
    [['estimated'], 'Estimated'],
    [['reported', 'estimated'], '75% reported'],
  ])('of %j is labelled "%s"', (ids, expectedLabel) => {
    const rows = dataset.rowsOf(ids).filter((row) => row !== undefined);

    expect(describeListCo2(dataset, rows).label).toBe(expectedLabel);
  });
});

describe('column headings', () => {
  test('of equal names get the fact that differs', () => {
    const name = 'Barry power station';
    const plants = [aPlant({ name }), aPlant({ name, fuel: 'gas' }), aPlant({ name, ...IN.india })];

    expect(formatDistinctNames(plants)).toEqual([
      'Barry Coal Germany',
      'Barry Gas',
      'Barry Coal India',
    ]);
  });

  test('of long, similar names keep the words that differ', () => {
    const names = [
      'Guazhou Anbei Area 2',
      'Guazhou Anbei Area 3',
      'Yumen Mahuang Area 2',
      'Yumen Mahuang Area 3',
    ];

    expect(abbreviateNames(names.map((name) => `Gansu Jiuquan ${name}`))).toEqual([
      ['Gansu…', 'Guazhou…', '2'],
      ['Gansu…', 'Guazhou…', '3'],
      ['Gansu…', 'Yumen…', '2'],
      ['Gansu…', 'Yumen…', '3'],
    ]);
  });

  test('of any four distinct names are distinct', () => {
    const arbitraryName = fc
      .array(fc.constantFrom('North', 'II'), { minLength: 1, maxLength: 7 })
      .map((words) => words.join(' '));
    fc.assert(
      fc.property(fc.uniqueArray(arbitraryName, { minLength: 4, maxLength: 4 }), (names) => {
        expect(new Set(abbreviateNames(names).map((lines) => lines.join(' '))).size).toBe(4);
      }),
      { numRuns: 1000 },
    );
  });
});
