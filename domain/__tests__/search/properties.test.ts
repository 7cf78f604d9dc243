import * as fc from 'fast-check';
import { anyPlants } from '../../../test/fixtures/anyPlants';
import { datasetOf } from '../../../test/fixtures/plants';
import { SEARCH_DATASET } from '../../../test/fixtures/searchDataset';
import { describeResults } from '../../../test/fixtures/searchResults';
import { isWithinEdits } from '../../search/engine/spelling';
import { matchNames } from '../../search/matchNames';
import { searchPlants } from '../../search/search';
import { fold } from '../../util/fold';

const createWord = (letters: string, minLength: number, maxLength: number) =>
  fc.string({ unit: fc.constantFrom(...letters), minLength, maxLength });
const shortQuery = createWord('ab1l峡 ', 0, 4);

/** The optimal string alignment distance, by the textbook table. */
function computeDistance(a: string, b: string) {
  const table = Array.from({ length: a.length + 1 }, (_, i) =>
    Array.from({ length: b.length + 1 }, (__, j) => i + j),
  );
  for (let i = 1; i <= a.length; i++) {
    for (let j = 1; j <= b.length; j++) {
      const isTransposed = i > 1 && j > 1 && a[i - 1] === b[j - 2] && a[i - 2] === b[j - 1];
      table[i][j] = Math.min(
        table[i - 1][j] + 1,
        table[i][j - 1] + 1,
        table[i - 1][j - 1] + (a[i - 1] === b[j - 1] ? 0 : 1),
        isTransposed ? table[i - 2][j - 2] + 1 : Infinity,
      );
    }
  }
  return table[a.length][b.length];
}

it('isWithinEdits agrees with the full distance table', () => {
  const word = createWord('abc', 0, 6);
  fc.assert(
    fc.property(word, word, fc.nat(2), (a, b, maxEdits) => {
      expect(isWithinEdits(a, b, maxEdits)).toBe(computeDistance(a, b) <= maxEdits);
    }),
    { numRuns: 2000 },
  );
});

it('finds a long word after any two edits', () => {
  const letters = 'abcdefghijklmnopqrstuvwxyz';
  const edit = fc.tuple(fc.nat(6), fc.nat(1), createWord(letters, 0, 1));
  fc.assert(
    fc.property(createWord(letters, 8, 12), edit, edit, (name, ...edits) => {
      const query = edits.reduce(
        (text, [index, deleteCount, insertion]) =>
          text.slice(0, index) + insertion + text.slice(index + deleteCount),
        name,
      );
      expect(matchNames([{ name }], query)).toEqual([{ name }]);
    }),
  );
});

it('finds every plant by each of its names', () => {
  fc.assert(
    fc.property(anyPlants, (plants) => {
      const dataset = datasetOf(plants);
      for (const { id, name, otherNames } of plants) {
        for (const query of [name, ...otherNames].filter((text) => fold(text) !== '')) {
          const rows = searchPlants(dataset, query, dataset.count).map(({ row }) => row);
          expect(rows).toContain(dataset.rowOf(id));
        }
      }
    }),
    { numRuns: 25 },
  );
});

it('a shorter list is the start of a longer one', () => {
  fc.assert(
    fc.property(anyPlants, shortQuery, fc.integer({ min: 1, max: 9 }), (plants, query, limit) => {
      const dataset = datasetOf(plants);
      const allMatches = searchPlants(dataset, query, 1000);
      expect(searchPlants(dataset, query, limit)).toEqual(allMatches.slice(0, limit));
    }),
    { numRuns: 50 },
  );
});

it('any text gives distinct results', () => {
  const word = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 6 }),
    fc.constantFrom('drax', 'coal', 'uk', 'texas', 'b', 'power', 'retired', 'constructor', 'st'),
  );
  fc.assert(
    fc.property(fc.array(word, { maxLength: 20 }), (words) => {
      const results = describeResults(SEARCH_DATASET, words.join(' '));
      expect([...new Set(results)]).toEqual(results);
    }),
  );
});
